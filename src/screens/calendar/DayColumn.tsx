import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';

import { Box, Icon } from '../../components/ui';
import { findSlotStart, SLOT_MINUTES } from '../../domain/calendar/freeSlots';
import type { CalendarBlock, CalendarDay } from '../../domain/calendar/week';
import { formatDate, formatTime, toInstant } from '../../domain/dates';
import { ORDER_STATUS_LABELS } from '../../domain/orders/orderStatus';
import { formatSignerNames, getSigningName } from '../../domain/orders/signerNames';
import { getInitials, joinDetails } from '../../domain/text';
import type { CalendarDate } from '../../types/records';
import { ORDER_STATUS_STYLES } from '../orders/OrderStatusBadge';
import { EventChip } from './EventChip';
import { MINUTE_HEIGHT } from './gridMetrics';

export interface GridActions {
  onOpenOrder(orderId: string): void;
  onBookSlot(date: CalendarDate, minute: number): void;
}

export function DayColumn({
  day,
  onOpenOrder,
  onBookSlot,
}: { day: CalendarDay } & GridActions): ReactElement {
  return (
    <Box flex={1}>
      <FreeSlots day={day} onPress={minute => onBookSlot(day.date, minute)} />
      {day.blocks.map(block => (
        <BlockChip
          key={`${block.kind}:${block.summary.order.id}`}
          block={block}
          onPress={() => onOpenOrder(block.summary.order.id)}
        />
      ))}
    </Box>
  );
}

/** One touch area for all 24 hours. Screen readers skip it, and book from the day's sheet. */
function FreeSlots({ day, onPress }: { day: CalendarDay; onPress(minute: number): void }): ReactElement {
  // A quick tap calls onPressIn and onPress without a render between them, so onPress cannot read the state.
  const slotStartRef = useRef(0);
  const [highlightedMinute, setHighlightedMinute] = useState<number | null>(null);

  function highlightSlot({ nativeEvent }: GestureResponderEvent): void {
    slotStartRef.current = findSlotStart(day, nativeEvent.locationY / MINUTE_HEIGHT);
    setHighlightedMinute(slotStartRef.current);
  }

  return (
    <>
      {highlightedMinute !== null && (
        <Box
          top={highlightedMinute * MINUTE_HEIGHT}
          height={SLOT_MINUTES * MINUTE_HEIGHT}
          borderRadius="small"
          bg="primaryTint"
          alignItems="center"
          justifyContent="center"
        >
          <Icon name="add" color="primary" />
        </Box>
      )}
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPressIn={highlightSlot}
        onPressOut={() => setHighlightedMinute(null)}
        onPress={() => onPress(slotStartRef.current)}
      />
    </>
  );
}

function BlockChip({ block, onPress }: { block: CalendarBlock; onPress(): void }): ReactElement {
  const { summary, startTime, startMinute, endMinute, columnIndex, columnCount } = block;
  const isDeadline = block.kind === 'deadline';
  const signingName = getSigningName(summary.order.signerNames);
  return (
    <EventChip
      aria-label={joinDetails(
        formatSignerNames(summary.order.signerNames),
        isDeadline ? 'Documents due' : ORDER_STATUS_LABELS[summary.status],
        `${formatDate(toInstant(startTime), 'EEEE')} at ${formatTime(startTime)}`,
      )}
      tone={isDeadline ? 'warning' : ORDER_STATUS_STYLES[summary.status].tone}
      text={columnCount === 1 ? signingName : getInitials(signingName)}
      icon={isDeadline ? 'local-shipping' : undefined}
      onPress={onPress}
      position="absolute"
      top={startMinute * MINUTE_HEIGHT}
      height={(endMinute - startMinute) * MINUTE_HEIGHT}
      left={`${(100 * columnIndex) / columnCount}%`}
      width={`${100 / columnCount}%`}
    />
  );
}
