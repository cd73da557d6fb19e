import { addCalendarDays, formatRelativeDate, getDayBounds, HOUR_MS, toCalendarDate } from './dates';

it('takes the local date of an instant that is already tomorrow in UTC', () => {
  expect(toCalendarDate('2027-01-01T05:00:00Z')).toBe('2026-12-31');
});

it('adds days across a daylight-saving change', () => {
  expect(addCalendarDays('2027-03-01', 15)).toBe('2027-03-16');
});

it('gives the day of a daylight-saving change 23 hours', () => {
  const { startTime, endTime } = getDayBounds('2027-03-14');

  expect(endTime - startTime).toBe(23 * HOUR_MS);
});

it.each([
  ['2027-01-21', 'Tomorrow'],
  ['2027-01-22', 'Fri, Jan 22'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('formats %s as %p on January 20, 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-20')).toBe(expected);
});
