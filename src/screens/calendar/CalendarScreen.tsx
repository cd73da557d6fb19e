import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box, Card, IconButton, Screen } from '../../components/ui';
import { findFirstFreeSlot, getSlotTime } from '../../domain/calendar/freeSlots';
import { DAYS_PER_WEEK, getWeekStart } from '../../domain/calendar/week';
import { addCalendarDays, formatDate, toCalendarDate, toInstant } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectWeek } from '../../store/selectors/calendar';
import type { TabScreenProps } from '../../types/navigation';
import type { CalendarDate } from '../../types/records';
import { DaySheet } from './DaySheet';
import { SwipePager } from './SwipePager';
import { UntimedOrders } from './UntimedOrders';
import { WeekGrid } from './WeekGrid';
import { WeekHeader } from './WeekHeader';

/** "September 2027" fits beside the two arrows from this window width on, at the default text size. */
const FULL_MONTH_MIN_WIDTH = 360;
/** A week that spans two months is titled by the one that has its Wednesday, and so most of its days. */
const WEDNESDAY_INDEX = 3;

export function CalendarScreen({ navigation }: TabScreenProps<'Calendar'>): ReactElement {
  const now = useNow();
  const today = toCalendarDate(now);
  const { width, fontScale } = useWindowDimensions();
  const [weekOffset, setWeekOffset] = useState(0);
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const weekStart = addCalendarDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const days = useAppSelector(state => selectWeek(state, weekStart));
  const openDay = days.find(day => day.date === openDate);
  const monthPattern = width / fontScale < FULL_MONTH_MIN_WIDTH ? 'MMM yyyy' : 'MMMM yyyy';
  const moveWeek = useCallback((step: number) => setWeekOffset(offset => offset + step), []);

  function openOrder(orderId: string): void {
    setOpenDate(null);
    navigation.navigate('OrderDetail', { orderId });
  }

  function bookSlot(date: CalendarDate, minute: number): void {
    setOpenDate(null);
    navigation.navigate('OrderForm', { startsAt: toInstant(getSlotTime(date, minute)) });
  }

  const actions = (
    <>
      <IconButton icon="chevron-left" label="Previous week" onPress={() => moveWeek(-1)} />
      <IconButton icon="chevron-right" label="Next week" onPress={() => moveWeek(1)} />
    </>
  );
  return (
    <Screen
      title={formatDate(addCalendarDays(weekStart, WEDNESDAY_INDEX), monthPattern)}
      overline={describeWeek(weekStart, weekOffset)}
      navigationButton="none"
      isScrollable={false}
      actions={actions}
    >
      <SwipePager onSwipe={moveWeek}>
        <Box flex={1} px="l" pb="xl" gap="s">
          <WeekHeader
            days={days}
            today={today}
            onOpenDay={setOpenDate}
            onShowToday={() => setWeekOffset(0)}
          />
          <Card flex={1} p="none" gap="none" overflow="hidden">
            <UntimedOrders days={days} onOpenOrder={openOrder} onOpenDay={setOpenDate} />
            <WeekGrid days={days} now={now} onOpenOrder={openOrder} onBookSlot={bookSlot} />
          </Card>
        </Box>
      </SwipePager>
      {openDay && (
        <DaySheet
          day={openDay}
          onOpenOrder={openOrder}
          onBook={() => bookSlot(openDay.date, findFirstFreeSlot(openDay, now))}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Screen>
  );
}

function describeWeek(weekStart: CalendarDate, weekOffset: number): string {
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const relativeName = ['Last week', 'This week', 'Next week'][weekOffset + 1];
  return relativeName ?? `${formatDate(weekStart, 'MMM d')} – ${formatDate(weekEnd, 'MMM d')}`;
}
