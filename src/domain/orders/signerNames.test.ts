import { formatSignerNames, getSigningName, parseSignerNames } from './signerNames';

it.each([
  ['Priya Raman,  Arjun Raman ', ['Priya Raman', 'Arjun Raman']],
  ['Ada & Emeka Okafor', ['Ada Okafor', 'Emeka Okafor']],
  ['Ada Okafor and Tom Becker', ['Ada Okafor', 'Tom Becker']],
  ['Tom Becker, Jr., and Mei Lin', ['Tom Becker Jr.', 'Mei Lin']],
  ['Sandy Anderson', ['Sandy Anderson']],
  [' , ', []],
])('parses %p', (text, expected) => {
  expect(parseSignerNames(text)).toEqual(expected);
});

it('states a shared surname once', () => {
  expect(formatSignerNames(['Ada Okafor', 'Emeka Okafor'])).toBe('Ada & Emeka Okafor');
});

it('names a signing by the surname, not the suffix', () => {
  expect(getSigningName(['Tom Becker Jr.'])).toBe('Becker');
});
