import type { CalendarDate } from '../../types/records';
import { DAYS_PER_WEEK } from '../calendar/week';
import { addCalendarDays, formatDate } from '../dates';
import { type DateRange, getPeriod } from './dateRange';

/** More bars than this cannot be labelled or tapped on a narrow phone. */
const MAX_PERIOD_COUNT = 5;

interface ChartPeriod {
  label: string;
  range: DateRange;
}

interface Granularity {
  labelPattern: string;
  getEndDate(startDate: CalendarDate): CalendarDate;
}

/** Finest first. */
const GRANULARITIES: Granularity[] = [
  { labelPattern: 'MMM d', getEndDate: date => addCalendarDays(date, DAYS_PER_WEEK - 1) },
  { labelPattern: 'MMM', getEndDate: date => getPeriod('month', date).endDate },
  { labelPattern: 'QQQ', getEndDate: date => getPeriod('quarter', date).endDate },
  { labelPattern: 'yyyy', getEndDate: date => getPeriod('year', date).endDate },
];

/** Splits range into the shortest periods that fit in a chart. Returns none for a range of too many years. */
export function listChartPeriods(range: DateRange): ChartPeriod[] {
  const candidates = GRANULARITIES.map(granularity => listFirstPeriods(range, granularity));
  return candidates.find(periods => periods.at(-1)?.range.endDate === range.endDate) ?? [];
}

function listFirstPeriods(range: DateRange, { labelPattern, getEndDate }: Granularity): ChartPeriod[] {
  const periods: ChartPeriod[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate && periods.length < MAX_PERIOD_COUNT) {
    const fullEndDate = getEndDate(startDate);
    const endDate = fullEndDate < range.endDate ? fullEndDate : range.endDate;
    periods.push({ label: formatDate(startDate, labelPattern), range: { startDate, endDate } });
    startDate = addCalendarDays(endDate, 1);
  }
  return periods;
}
