import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula. A plain negative amount is a number and stays one. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Returns CSV lines, each ending in CRLF, so that chunks can be concatenated. */
export function formatCsvRows(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Returns a whole CSV file. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
