import type { ReactElement } from 'react';

import { type Tone, TONES } from '../../theme/colors';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  onPress?(): void;
  /** Shown in place of the chevron of a pressable banner. */
  actionLabel?: string;
}

export function Banner({ tone, icon, title, message, onPress, actionLabel }: BannerProps): ReactElement {
  const { color, tint } = TONES[tone];
  const content = (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="m"
      p="m"
      minHeight={TOUCH_TARGET_SIZE}
      borderRadius="button"
      bg={tint}
    >
      <Icon name={icon} color={color} />
      <Box flex={1}>
        <Text variant="smallButton" color={color}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color={color}>
            {message}
          </Text>
        )}
      </Box>
      {onPress && !actionLabel && <Icon name="chevron-right" color={color} />}
      {onPress && Boolean(actionLabel) && (
        <Text variant="captionStrong" color={color}>
          {actionLabel}
        </Text>
      )}
    </Box>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
