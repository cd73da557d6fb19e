import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { Box, Row } from './Box';
import { Amount, Text } from './Text';
import { Touchable } from './Touchable';

const BAR_AREA_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

interface Bar {
  label: string;
  value: number;
  onPress?(): void;
}

interface BarChartProps {
  bars: readonly Bar[];
  formatValue(value: number): string;
  highlightedIndex?: number;
  /** Prints each value above its bar. It needs room, so it suits few bars or short values. */
  showsValues?: boolean;
}

export function BarChart({
  bars,
  formatValue,
  highlightedIndex = bars.length - 1,
  showsValues,
}: BarChartProps): ReactElement {
  const maxValue = getMaxValue(bars);
  return (
    <Row alignItems="stretch" gap="xxs">
      {bars.map(({ label, value, onPress }, index) => (
        <BarColumn key={index} description={`${label}: ${formatValue(value)}`} onPress={onPress}>
          {showsValues && (
            <Text variant="micro" textAlign="center" numberOfLines={1} adjustsFontSizeToFit>
              {formatValue(value)}
            </Text>
          )}
          <Box
            height={Math.max(MIN_BAR_HEIGHT, (value / maxValue) * BAR_AREA_HEIGHT)}
            mx="xs"
            borderTopLeftRadius="small"
            borderTopRightRadius="small"
            bg={index === highlightedIndex ? 'primary' : 'primarySoft'}
          />
          <Text variant="caption" textAlign="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </BarColumn>
      ))}
    </Row>
  );
}

function BarColumn({
  description,
  onPress,
  children,
}: {
  description: string;
  onPress?(): void;
  children: ReactNode;
}): ReactElement {
  const column = {
    'aria-label': description,
    flex: 1,
    gap: 'xs',
    justifyContent: 'flex-end',
    children,
  } as const;
  return onPress ? (
    <Touchable {...column} onPress={() => onPress()} />
  ) : (
    <Box {...column} accessible role="img" />
  );
}

interface BarListProps {
  bars: readonly Required<Bar>[];
  formatValue(value: number): string;
  color: ColorName;
}

/** Labelled horizontal bars, scaled to the largest value. */
export function BarList({ bars, formatValue, color }: BarListProps): ReactElement {
  const maxValue = getMaxValue(bars);
  return (
    <Box>
      {bars.map(({ label, value, onPress }, index) => (
        <Touchable
          key={index}
          onPress={() => onPress()}
          minHeight={TOUCH_TARGET_SIZE}
          justifyContent="center"
          gap="xs"
          py="xs"
        >
          <Row>
            <Text color="textSecondary" flex={1} numberOfLines={1}>
              {label}
            </Text>
            <Amount variant="bodyStrong">{formatValue(value)}</Amount>
          </Row>
          <Box height={6} borderRadius="round" bg="surfaceMuted">
            <Box
              flex={1}
              width={`${(100 * value) / maxValue}%`}
              minWidth={6}
              borderRadius="round"
              bg={color}
            />
          </Box>
        </Touchable>
      ))}
    </Box>
  );
}

function getMaxValue(bars: readonly Bar[]): number {
  return Math.max(1, ...bars.map(bar => bar.value));
}

interface SegmentBarProps {
  segments: readonly { value: number; color: ColorName }[];
  /** Fills the bar when every value is zero. */
  emptyColor?: ColorName;
}

/** One bar divided in proportion to values. It is decorative: the figures stand beside it as text. */
export function SegmentBar({ segments, emptyColor = 'surfaceMuted' }: SegmentBarProps): ReactElement {
  const visibleSegments = segments.filter(segment => segment.value > 0);
  return (
    <Box
      aria-hidden
      flexDirection="row"
      gap="xxs"
      height={8}
      borderRadius="round"
      overflow="hidden"
      bg={visibleSegments.length > 0 ? 'transparent' : emptyColor}
    >
      {visibleSegments.map(segment => (
        <Box key={segment.color} flex={segment.value} minWidth={4} bg={segment.color} />
      ))}
    </Box>
  );
}
