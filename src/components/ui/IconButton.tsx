import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const FILLS = { outlined: 'surface', muted: 'surfaceMuted', plain: 'transparent' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof FILLS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      width={TOUCH_TARGET_SIZE}
      height={TOUCH_TARGET_SIZE}
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      borderWidth={variant === 'outlined' ? 1 : 0}
      borderColor="border"
      bg={FILLS[variant]}
      opacity={isDisabled ? 0.45 : 1}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
