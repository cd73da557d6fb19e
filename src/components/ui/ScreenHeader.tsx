import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Box, Row } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** A small line above a large title. */
  overline?: string;
  /** "back" suits a pushed screen and "close" a form. "none" suits a tab, and makes the title large. */
  navigationButton?: 'back' | 'close' | 'none';
  /** IconButtons on the right. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  navigationButton = 'back',
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row px="l" py="s" minHeight={64}>
      {navigationButton !== 'none' && <NavigationButton kind={navigationButton} />}
      <Box flex={1}>
        {Boolean(overline) && (
          <Text variant="captionStrong" color="textSecondary">
            {overline}
          </Text>
        )}
        {title !== '' && (
          <Text
            role="heading"
            variant={navigationButton === 'none' ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Box>
      <Row gap="s">{actions}</Row>
    </Row>
  );
}

function NavigationButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const navigation = useNavigation();
  return kind === 'back' ? (
    <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
  ) : (
    <IconButton icon="close" label="Close" onPress={navigation.goBack} />
  );
}
