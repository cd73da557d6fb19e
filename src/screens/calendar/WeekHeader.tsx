import type { ReactElement } from 'react';

import { Box, Icon, Row, Text, Touchable } from '../../components/ui';
import { describeHoliday } from '../../domain/calendar/holidays';
import { type CalendarDay, isBooked } from '../../domain/calendar/week';
import { formatDate } from '../../domain/dates';
import { formatShortMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { getOrderValueCents } from '../../domain/orders/orderSummary';
import { formatCount, joinDetails } from '../../domain/text';
import type { ColorName } from '../../theme/colors';
import { TOUCH_TARGET_SIZE } from '../../theme/theme';
import type { CalendarDate } from '../../types/records';
import { GUTTER_WIDTH, MAX_GRID_FONT_SCALE } from './gridMetrics';

interface WeekHeaderProps {
  days: readonly CalendarDay[];
  today: CalendarDate;
  onOpenDay(date: CalendarDate): void;
  onShowToday(): void;
}

/** The dates above the grid's columns, with the week's holidays and what is booked in it. */
export function WeekHeader({ days, today, onOpenDay, onShowToday }: WeekHeaderProps): ReactElement {
  const orders = days.flatMap(day => day.orders).filter(isBooked);
  return (
    <Box gap="xs">
      <Row gap="none">
        <Box width={GUTTER_WIDTH} alignItems="flex-end">
          {days.every(day => day.date !== today) && <TodayButton onPress={onShowToday} />}
        </Box>
        {days.map(day => (
          <DayButton
            key={day.date}
            day={day}
            isToday={day.date === today}
            onPress={() => onOpenDay(day.date)}
          />
        ))}
      </Row>
      <Row flexWrap="wrap" justifyContent="space-between" rowGap="none" px="xs">
        {days.map(
          ({ date, holiday }) =>
            holiday && (
              <Row key={date} gap="xs" flexShrink={1}>
                <Icon name="flag" size={16} color="danger" />
                <Text variant="captionStrong" color="danger" flexShrink={1}>
                  {joinDetails(formatDate(date, 'EEE'), describeHoliday(holiday))}
                </Text>
              </Row>
            ),
        )}
        <Text variant="caption">
          {orders.length === 0
            ? 'Nothing booked. Tap a time to add a signing.'
            : joinDetails(
                formatCount(orders.length, 'signing'),
                formatShortMoney(sumBy(orders, getOrderValueCents)),
              )}
        </Text>
      </Row>
    </Box>
  );
}

function TodayButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable
      aria-label="Go to today"
      onPress={onPress}
      width={TOUCH_TARGET_SIZE}
      minHeight={TOUCH_TARGET_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name="today" color="primary" />
      <Text variant="micro" color="primary" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        Today
      </Text>
    </Touchable>
  );
}

function DayButton({
  day,
  isToday,
  onPress,
}: {
  day: CalendarDay;
  isToday: boolean;
  onPress(): void;
}): ReactElement {
  const { fill, content } = getDayColors(isToday, day.holiday !== undefined);
  const signingCount = formatCount(day.orders.filter(isBooked).length, 'signing');
  return (
    <Touchable
      aria-label={joinDetails(formatDate(day.date, 'EEEE, MMMM d'), isToday && 'Today', signingCount)}
      onPress={onPress}
      flex={1}
      alignItems="center"
      gap="xxs"
      py="xxs"
    >
      <Text variant="label" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(day.date, 'EEEEE')}
      </Text>
      <Box width={32} height={32} borderRadius="round" bg={fill} alignItems="center" justifyContent="center">
        <Text variant="smallButton" color={content} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {formatDate(day.date, 'd')}
        </Text>
      </Box>
    </Touchable>
  );
}

function getDayColors(isToday: boolean, isHoliday: boolean): { fill: ColorName; content: ColorName } {
  if (isToday) {
    return { fill: 'primary', content: 'onPrimary' };
  }
  return isHoliday ? { fill: 'dangerTint', content: 'danger' } : { fill: 'background', content: 'text' };
}
