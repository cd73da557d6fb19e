import { getLastDayToCancel } from './appointment';

it.each([
  ['2026-03-02', '2026-03-05'],
  ['2026-07-02', '2026-07-07'],
  ['2026-10-09', '2026-10-14'],
  ['2026-12-30', '2027-01-04'],
])('gives a loan signed on %s until %s to cancel', (signingDate, expectedDate) => {
  expect(getLastDayToCancel(signingDate)).toBe(expectedDate);
});
