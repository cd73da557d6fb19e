import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Box, Card, Text } from '../../components/ui';
import type { Confirmation } from '../../store/actions/orderImport';
import { useAppTheme } from '../../theme/theme';
import { getConfirmationName } from './ConfirmationButton';

const SKELETON_LABEL_WIDTHS = [72, 60, 116, 44];

/** A spinner above the outline of the form that is about to be filled in. */
export function ReadingProgress({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { colors } = useAppTheme();
  const title = `Reading ${getConfirmationName(confirmation)}`;
  return (
    <Box accessible role="progressbar" aria-label={title} gap="l">
      <Card flexDirection="row" alignItems="center">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Box flex={1}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">This takes a few seconds.</Text>
        </Box>
      </Card>
      {SKELETON_LABEL_WIDTHS.map(width => (
        <Box key={width} gap="s">
          <Box width={width} height={10} borderRadius="round" bg="border" />
          <Box height={48} borderRadius="input" bg="surfaceMuted" />
        </Box>
      ))}
    </Box>
  );
}
