import type { ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { Box, Row } from './Box';
import { Text } from './Text';

const BAR_AREA_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  bars: readonly { label: string; value: number }[];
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
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const description = bars.map(bar => `${bar.label}: ${formatValue(bar.value)}`).join(', ');
  return (
    <Row
      accessible
      role="img"
      aria-label={description}
      alignItems="flex-end"
      gap={bars.length > 6 ? 'xs' : 'm'}
    >
      {bars.map((bar, index) => (
        <Box key={index} flex={1} gap="xs">
          {showsValues && (
            <Text variant="micro" textAlign="center" numberOfLines={1}>
              {formatValue(bar.value)}
            </Text>
          )}
          <Box
            height={Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * BAR_AREA_HEIGHT)}
            borderTopLeftRadius="small"
            borderTopRightRadius="small"
            bg={index === highlightedIndex ? 'primary' : 'primarySoft'}
          />
          <Text variant="caption" textAlign="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {bar.label}
          </Text>
        </Box>
      ))}
    </Row>
  );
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
