import { createSequenceNumberSchema, getNextSequenceNumber } from './invoiceNumbering';

const INVOICES = [{ number: 'INV-10000' }, { number: 'INV-9999' }, { number: null }];

it('follows the highest assigned number', () => {
  expect(getNextSequenceNumber(INVOICES, 1)).toBe(10001);
});

it('starts at a raised minimum', () => {
  expect(getNextSequenceNumber(INVOICES, 20000)).toBe(20000);
});

it.each(['1200', ' 1,200 ', 'inv-1200', '01200'])('reads %p as 1200', text => {
  expect(createSequenceNumberSchema(42).parse(text)).toBe(1200);
});

it.each([
  ['41', 'Numbers only go up. Enter 42 or higher'],
  ['50.5', 'Enter a whole number'],
  ['', 'Enter a whole number'],
])('refuses %p', (text, message) => {
  expect(createSequenceNumberSchema(42).safeParse(text).error?.issues[0]?.message).toBe(message);
});
