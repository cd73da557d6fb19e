import { countTripsInPeriod, describeRatePeriod, getRatePeriod, isRateOutdated } from './rateHistory';

const RATES = ['2026-07-01', '2026-01-01', '2024-06-01', '2024-01-01'].map(effectiveFrom => ({
  effectiveFrom,
  centsPerMile: 70,
}));

it('describes the dates that each rate covers', () => {
  expect(RATES.map(rate => describeRatePeriod(getRatePeriod(RATES, rate)))).toEqual([
    'From Jul 1, 2026',
    'Jan 1 – Jun 30, 2026',
    'Jun 1, 2024 – Dec 31, 2025',
    'Through May 31, 2024',
  ]);
});

it('counts the trips on the first and the last day of a period', () => {
  const trips = ['2025-12-31', '2026-01-01', '2026-06-30', '2026-07-01'].map(date => ({ date }));

  expect(countTripsInPeriod(trips, { firstDate: '2026-01-01', lastDate: '2026-06-30' })).toBe(2);
});

it('is outdated from the first day of the next year', () => {
  expect(isRateOutdated(RATES, '2026-12-31')).toBe(false);
  expect(isRateOutdated(RATES, '2027-01-01')).toBe(true);
});
