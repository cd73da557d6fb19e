import { parseDecimal } from './numbers';

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** Parses typed dollars such as "$1,250" into cents. Returns null when text is not an amount. */
export function parseMoney(text: string): number | null {
  const dollars = parseDecimal(text.trim().replace(/^\$/, ''), 2);
  return dollars === null ? null : Math.round(dollars * 100);
}

/** Formats as "$1,250.00". */
export function formatMoney(cents: number): string {
  return currencyFormat.format(cents / 100);
}

/** Formats as "$1,250", keeping the cents only when there are some. */
export function formatShortMoney(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** Formats as "1250.00", for a form field or a spreadsheet cell. */
export function formatPlainMoney(cents: number): string {
  return (cents / 100).toFixed(2);
}
