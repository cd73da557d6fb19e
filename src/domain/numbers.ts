const DECIMAL_PATTERN = /^(\d*|\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/;
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** Parses a typed US number such as "1,250.5". Returns null for other text or too many decimals. */
export function parseDecimal(text: string, maxDecimalCount: number): number | null {
  const match = DECIMAL_PATTERN.exec(text.trim());
  const decimals = match?.[2]?.replace(/0+$/, '') ?? '';
  if (!match || !/\d/.test(text) || decimals.length > maxDecimalCount) {
    return null;
  }
  return Number(match[0].replaceAll(',', ''));
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) {
    sum += getValue(item);
  }
  return sum;
}

/** Formats as "320 KB" or "4.2 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(Math.round(kilobytes / 102.4) / 10)} MB`;
}
