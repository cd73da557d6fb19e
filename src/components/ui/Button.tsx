import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { TOUCH_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', content: 'text' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  plain: { fill: 'transparent', content: 'primary' },
  danger: { fill: 'dangerTint', content: 'danger' },
  featureAccent: { fill: 'featureAccent', content: 'onFeatureAccent' },
  featureMuted: { fill: 'featureOverlay', content: 'onFeature' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a Row with its siblings. */
  isFlexible?: boolean;
  /** Replaces label for screen readers when several buttons on a screen share it. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isBusy || isDisabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      flexGrow={isFlexible ? 1 : 0}
      gap="s"
      minHeight={size === 'large' ? 52 : TOUCH_TARGET_SIZE}
      px={size === 'large' ? 'l' : 'm'}
      py="xs"
      bg={fill}
      borderRadius={size === 'large' ? 'button' : 'input'}
      borderWidth={variant === 'secondary' ? 1 : 0}
      borderColor="border"
      opacity={isDisabled ? 0.45 : 1}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={size === 'large' ? 'button' : 'smallButton'}
        color={content}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
