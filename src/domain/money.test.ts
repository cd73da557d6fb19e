import { formatShortMoney, parseMoney } from './money';

it.each([
  ['$1,250', 125000],
  ['1250.5', 125050],
  [' 125 ', 12500],
  ['$ 125.', 12500],
  ['.5', 50],
  ['19.99', 1999],
  ['0', 0],
])('parses %p as %p cents', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

it.each(['12,50', '1.250,00', '12.345', '-5', '1e3', '$', '.', ''])('does not parse %p', text => {
  expect(parseMoney(text)).toBeNull();
});

it.each([
  [125000, '$1,250'],
  [12550, '$125.50'],
])('formats %p cents as %p', (cents, expected) => {
  expect(formatShortMoney(cents)).toBe(expected);
});
