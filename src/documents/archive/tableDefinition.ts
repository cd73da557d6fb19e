import { lightFormat } from 'date-fns';

import type { Table, Tables } from '../../store/tables';
import type { RecordType } from '../../types/api';
import type { Instant, Rows } from '../../types/records';
import type { CsvCell } from '../csv';

/** The cell of each column, by heading. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell | undefined>;

/** How one record type is exported: its rows in order, and the CSV columns that come before the row id. */
interface TableDefinition<Row> {
  fileName: string;
  listRows(): readonly Row[];
  columns: CsvColumns<Row>;
}

export type TableDefinitions<Type extends RecordType> = { [Key in Type]: TableDefinition<Rows[Key]> };

/** Returns the rows in ascending order of a key, which is computed once for each row. */
export function sortRows<Row extends object>(table: Table<Row>, getKey: (row: Row) => number): Row[] {
  return Array.from(table.byId.values(), row => ({ row, key: getKey(row) }))
    .sort((a, b) => a.key - b.key)
    .map(({ row }) => row);
}

/** Formats in the phone's zone, in a form that spreadsheets read as a date and time. */
export function formatTimeCell(instant: Instant | null): CsvCell {
  return instant && lightFormat(instant, 'yyyy-MM-dd HH:mm');
}

export function formatBooleanCell(value: boolean): CsvCell {
  return value ? 'Yes' : 'No';
}

/** The columns that name the order of a row. */
export function buildOrderColumns({ orders }: Tables): CsvColumns<{ orderId: string | null }> {
  return {
    'Order file number': row => orders.byId.get(row.orderId ?? '')?.fileNumber,
    'Order ID': row => row.orderId,
  };
}

/** Returns columns whose cells come from a related row, and are empty when that row is missing. */
export function joinColumns<Row, RelatedRow>(
  columns: CsvColumns<RelatedRow>,
  findRelatedRow: (row: Row) => RelatedRow | null | undefined,
): CsvColumns<Row> {
  const joinedColumns: CsvColumns<Row> = {};
  for (const [heading, getCell] of Object.entries(columns)) {
    joinedColumns[heading] = row => {
      const relatedRow = findRelatedRow(row);
      return relatedRow ? getCell(relatedRow) : null;
    };
  }
  return joinedColumns;
}
