import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Row, Text } from '../../components/ui';
import { type CalendarDay, getMinuteOfDay } from '../../domain/calendar/week';
import { toCalendarDate } from '../../domain/dates';
import { DayColumn, type GridActions } from './DayColumn';
import { GUTTER_WIDTH, HOUR_HEIGHT, MAX_GRID_FONT_SCALE, MINUTE_HEIGHT } from './gridMetrics';
import { HourScrollView } from './HourScrollView';

const HOUR_LABELS = Array.from({ length: 24 }, (_, hour) => `${hour % 12 || 12}${hour < 12 ? 'a' : 'p'}`);
/** The height of the row that is centred on an hour line or on the current time. */
const LINE_ROW_HEIGHT = 20;

interface WeekGridProps extends GridActions {
  days: readonly CalendarDay[];
  now: number;
}

/** All 24 hours of seven days. */
export function WeekGrid({ days, now, ...actions }: WeekGridProps): ReactElement {
  return (
    <HourScrollView blocks={days.flatMap(day => day.blocks)}>
      <Box flexDirection="row" height={HOUR_LABELS.length * HOUR_HEIGHT}>
        <HourLines />
        <Box width={GUTTER_WIDTH} />
        {days.map((day, index) => (
          <DayColumn key={index} day={day} {...actions} />
        ))}
        <CurrentTimeLine days={days} now={now} />
      </Box>
    </HourScrollView>
  );
}

const HourLines = memo(function HourLinesContent(): ReactElement[] {
  return HOUR_LABELS.map((label, hour) => (
    <Row key={label} aria-hidden gap="none" top={hour * HOUR_HEIGHT} style={styles.line}>
      <Box width={GUTTER_WIDTH} pr="xs">
        <Text variant="micro" textAlign="right" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {label}
        </Text>
      </Box>
      <Box flex={1} height={1} bg="border" />
    </Row>
  ));
});

function CurrentTimeLine({ days, now }: Pick<WeekGridProps, 'days' | 'now'>): ReactElement | null {
  const today = toCalendarDate(now);
  if (days.every(day => day.date !== today)) {
    return null;
  }
  return (
    <Row aria-hidden gap="none" top={getMinuteOfDay(now) * MINUTE_HEIGHT} style={styles.line}>
      <Box width={GUTTER_WIDTH} />
      {days.map(({ date }) => (
        <Box key={date} flex={1} height={date === today ? 3 : 1} bg="primary" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LINE_ROW_HEIGHT,
    marginTop: -LINE_ROW_HEIGHT / 2,
    pointerEvents: 'none',
  },
});
