import { listChartPeriods } from './chartPeriods';
import { describeRange, getPeriod, getPreviousPeriod, moveRangeBound } from './dateRange';

it.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-09-30', '2026-07-01', '2026-09-30'],
  ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
] as const)('finds the %s of %s', (unit, date, startDate, endDate) => {
  expect(getPeriod(unit, date)).toEqual({ startDate, endDate });
});

it.each([
  ['month', 'December 2026'],
  ['quarter', 'Q4 2026'],
  ['year', '2026'],
] as const)('names the %s before January 2027 "%s"', (unit, expectedName) => {
  expect(describeRange(getPreviousPeriod(unit, '2027-01-20'))).toBe(expectedName);
});

it('names any other range by its dates', () => {
  expect(describeRange({ startDate: '2026-01-01', endDate: '2026-01-30' })).toBe(
    'Jan 1, 2026 – Jan 30, 2026',
  );
});

it('moves the end along with a start that passes it', () => {
  const range = moveRangeBound(getPeriod('month', '2026-03-01'), 'startDate', '2026-05-04');

  expect(range).toEqual({ startDate: '2026-05-04', endDate: '2026-05-04' });
});

describe('the chart', () => {
  it.each([
    ['2026-03-01', '2026-03-31', ['Mar 1', 'Mar 8', 'Mar 15', 'Mar 22', 'Mar 29']],
    ['2026-10-01', '2026-12-31', ['Oct', 'Nov', 'Dec']],
    ['2026-01-01', '2026-12-31', ['Q1', 'Q2', 'Q3', 'Q4']],
    ['2024-06-01', '2026-12-31', ['2024', '2025', '2026']],
    ['2000-01-01', '2100-12-31', []],
  ])('of %s to %s has the bars %p', (startDate, endDate, expectedLabels) => {
    expect(listChartPeriods({ startDate, endDate }).map(period => period.label)).toEqual(expectedLabels);
  });

  it('cuts its first and last period at the ends of the range', () => {
    const periods = listChartPeriods({ startDate: '2026-01-10', endDate: '2026-02-20' });

    expect(periods.map(period => period.range)).toEqual([
      { startDate: '2026-01-10', endDate: '2026-01-31' },
      { startDate: '2026-02-01', endDate: '2026-02-20' },
    ]);
  });
});
