import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { Box, Row } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  /** Text and badges on the right. */
  trailing?: ReactNode;
  /** A badge beside the subtitle. trailing then stands beside the title, which leaves the title more room. */
  badge?: ReactNode;
}

export interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** A control on the right, outside the row's own touch area. */
  action?: ReactNode;
}

export const ROW_LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  py: 'm',
  minHeight: 52,
} as const;

export function RowContent({
  title,
  subtitle,
  titleColor = 'text',
  subtitleColor = 'textSecondary',
  leading,
  trailing,
  badge,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading}
      <Box flex={1} py="xxs">
        <Row gap="s" alignItems="flex-start">
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2} flex={1} minWidth={0}>
            {title}
          </Text>
          {Boolean(badge) && trailing}
        </Row>
        {Boolean(subtitle || badge) && (
          <Row gap="s">
            <Text variant="caption" color={subtitleColor} numberOfLines={2} flex={1} minWidth={0}>
              {subtitle}
            </Text>
            {badge}
          </Row>
        )}
      </Box>
      {Boolean(trailing) && !badge && (
        <Box alignItems="flex-end" gap="xxs">
          {trailing}
        </Box>
      )}
    </>
  );
}

/** A row with two lines. A pressable row with nothing on its right shows a chevron. */
export function ListRow({ onPress, action, ...content }: ListRowProps): ReactElement {
  const chevron = !action && <Icon name="chevron-right" color="textSecondary" />;
  return (
    <Row gap="s">
      {onPress ? (
        <Touchable {...ROW_LAYOUT} flex={1} onPress={() => onPress()}>
          <RowContent {...content} trailing={content.trailing ?? chevron} />
        </Touchable>
      ) : (
        <Box {...ROW_LAYOUT} flex={1}>
          <RowContent {...content} />
        </Box>
      )}
      {action}
    </Row>
  );
}

/** A label on the left and its value on the right. */
export function KeyValueRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row py="m" alignItems="flex-start" gap="l">
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" textAlign="right" flex={1}>
        {value}
      </Text>
    </Row>
  );
}
