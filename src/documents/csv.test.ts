import { formatCsvRows } from './csv';

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1\n+1'])('keeps %p as text', text => {
  expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
});

it('leaves a negative amount a number', () => {
  expect(formatCsvRows([['-25.00']])).toBe('-25.00\r\n');
});
