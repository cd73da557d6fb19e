import type { ReactElement } from 'react';

import { Box, Icon, type IconName, Text, Touchable, type TouchableProps } from '../../components/ui';
import { type Tone, TONES } from '../../theme/colors';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';

interface EventChipProps extends TouchableProps {
  tone: Tone;
  text: string;
  /** Replaces text. */
  icon?: IconName;
}

/** A tinted block in a day column. The other props set its position and size. */
export function EventChip({ tone, text, icon, ...touchable }: EventChipProps): ReactElement {
  const { color, tint } = TONES[tone];
  return (
    <Touchable pr="xxs" pb="xxs" {...touchable}>
      <Box
        flex={1}
        pl="xxs"
        pt="xxs"
        borderRadius="small"
        borderLeftWidth={3}
        borderColor={color}
        bg={tint}
        overflow="hidden"
      >
        {icon ? (
          <Icon name={icon} size={15} color={color} />
        ) : (
          <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {text}
          </Text>
        )}
      </Box>
    </Touchable>
  );
}
