import { describeHoliday, findHoliday } from './holidays';

it.each([
  ['2027-01-18', false],
  ['2026-07-04', false],
  ['2026-07-03', true],
  ['2027-12-31', true],
])('finds a holiday on %s, with isObserved %p', (date, isObserved) => {
  expect(findHoliday(date)).toMatchObject({ date, isObserved });
});

it('finds none on an ordinary day', () => {
  expect(findHoliday('2027-01-20')).toBeUndefined();
});

it.each([
  ['2027-01-18', 'Martin Luther King Jr. Day'],
  ['2027-02-15', 'Presidents’ Day'],
  ['2027-06-18', 'Juneteenth (observed)'],
  ['2027-09-06', 'Labor Day'],
])('describes %s as %s', (date, expectedName) => {
  expect(describeHoliday(findHoliday(date)!)).toBe(expectedName);
});
