import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Box, Icon, Row, Text, Touchable } from '../../components/ui';
import type { MinuteSpan } from '../../domain/calendar/columnLayout';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import { MAX_GRID_FONT_SCALE, MINUTE_HEIGHT } from './gridMetrics';

/** Room for the label of the hour at the top edge. */
const VERTICAL_PADDING = 14;
const DEFAULT_TOP_MINUTE = 8 * 60;
/** Starting any earlier would push the working day out of view. */
const EARLIEST_TOP_MINUTE = 6 * 60;
/** A block with fewer minutes than this in view counts as out of view. */
const MIN_VISIBLE_MINUTES = 15;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface HourScrollViewProps {
  blocks: readonly MinuteSpan[];
  children: ReactNode;
}

/** Scrolls the hours. It starts at the morning's first block, and counts the blocks above and below the view. */
export function HourScrollView({ blocks, children }: HourScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const isLaidOut = viewHeight > 0;
  const initialMinute = Math.min(
    DEFAULT_TOP_MINUTE,
    getFirstHourStart(blocks.filter(block => block.startMinute >= EARLIEST_TOP_MINUTE)),
  );
  useEffect(() => {
    if (isLaidOut) {
      scrollRef.current?.scrollTo({ y: initialMinute * MINUTE_HEIGHT, animated: false });
    }
  }, [isLaidOut, initialMinute]);

  const topMinute = (scrollOffset - VERTICAL_PADDING) / MINUTE_HEIGHT;
  const bottomMinute = topMinute + viewHeight / MINUTE_HEIGHT;
  const earlierBlocks = blocks.filter(block => block.endMinute - MIN_VISIBLE_MINUTES < topMinute);
  const laterBlocks = blocks.filter(block => block.startMinute + MIN_VISIBLE_MINUTES > bottomMinute);
  const scrollToFirst = (targets: MinuteSpan[]): void =>
    scrollRef.current?.scrollTo({ y: getFirstHourStart(targets) * MINUTE_HEIGHT });
  return (
    <Box flex={1} onLayout={event => setViewHeight(event.nativeEvent.layout.height)}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={event => setScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {earlierBlocks.length > 0 && (
        <OverflowButton
          edge="top"
          count={earlierBlocks.length}
          onPress={() => scrollToFirst(earlierBlocks)}
        />
      )}
      {isLaidOut && laterBlocks.length > 0 && (
        <OverflowButton edge="bottom" count={laterBlocks.length} onPress={() => scrollToFirst(laterBlocks)} />
      )}
    </Box>
  );
}

/** Returns the minute of the full hour in which the earliest block starts, or Infinity for no blocks. */
function getFirstHourStart(blocks: readonly MinuteSpan[]): number {
  return Math.floor(Math.min(...blocks.map(block => block.startMinute)) / 60) * 60;
}

function OverflowButton({
  edge,
  count,
  onPress,
}: {
  edge: 'top' | 'bottom';
  count: number;
  onPress(): void;
}): ReactElement {
  const isTop = edge === 'top';
  return (
    <Touchable
      onPress={onPress}
      position="absolute"
      left={0}
      top={isTop ? 0 : undefined}
      bottom={isTop ? undefined : 0}
      minHeight={TOUCH_TARGET_SIZE}
      px="s"
      justifyContent="center"
    >
      <Row gap="xs" px="s" py="xs" borderRadius="round" bg="feature">
        <Icon name={isTop ? 'arrow-upward' : 'arrow-downward'} size={14} color="featureAccent" />
        <Text variant="micro" color="onFeature" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {count} {isTop ? 'earlier' : 'later'}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: VERTICAL_PADDING } });
