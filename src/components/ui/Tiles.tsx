import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';

import type { ColorName, Tone } from '../../theme/colors';
import { Box } from './Box';
import { CARD_SURFACE } from './Card';
import { type IconName, IconTile } from './Icon';
import { Amount, Text } from './Text';
import { Touchable } from './Touchable';

/** Lays its children out in equal columns. Tiles in it also get equal heights. */
export function Columns({ minHeight, children }: { minHeight?: number; children: ReactNode }): ReactElement {
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <Box flexDirection="row" minHeight={minHeight} gap={columns.length > 2 ? 's' : 'm'}>
      {columns.map(column => (
        <Box key={column.key} flex={1}>
          {column}
        </Box>
      ))}
    </Box>
  );
}

interface StatTileProps {
  label: string;
  value: string;
  detail?: string;
  detailColor?: ColorName;
  onPress?(): void;
}

export function StatTile({
  label,
  value,
  detail,
  detailColor = 'textSecondary',
  onPress,
}: StatTileProps): ReactElement {
  const tile = (
    <Box {...CARD_SURFACE} flexGrow={1} p="m">
      <Text variant="label">{label}</Text>
      <Amount variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Amount>
      {Boolean(detail) && (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      )}
    </Box>
  );
  return onPress ? (
    <Touchable flexGrow={1} onPress={() => onPress()}>
      {tile}
    </Touchable>
  ) : (
    tile
  );
}

export interface ActionTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
}

export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactElement {
  return (
    <Touchable
      {...CARD_SURFACE}
      flexGrow={1}
      alignItems="center"
      gap="s"
      py="m"
      px="xxs"
      onPress={() => onPress()}
    >
      <IconTile name={icon} tone={tone} />
      <Text variant="captionStrong" textAlign="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}
