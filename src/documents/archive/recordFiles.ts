import type { RootState } from '../../store/store';
import type { RecordType } from '../../types/api';
import { formatCsv, formatCsvRows } from '../csv';
import { defineAccountTables } from './accountTables';
import { defineJournalTables } from './journalTables';
import { defineMoneyTables } from './moneyTables';
import { defineOrderTables } from './orderTables';
import type { TableDefinitions } from './tableDefinition';

const ROWS_PER_CHUNK = 25;

/** A text file whose chunks are formatted on demand, so that it is never in memory as a whole. */
export interface ChunkedTextFile {
  path: string;
  chunks: (() => string)[];
}

/** Returns the CSV file and the JSON file of one record type. The JSON holds the rows as stored, one on each line. */
export function buildRecordFiles<Type extends RecordType>(state: RootState, type: Type): ChunkedTextFile[] {
  const definitions: TableDefinitions<RecordType> = {
    ...defineOrderTables(state),
    ...defineMoneyTables(state),
    ...defineJournalTables(state),
    ...defineAccountTables(state),
  };
  const { fileName, listRows, columns } = definitions[type];
  const cellGetters = Object.values(columns);
  const rows = listRows();
  const csvChunks = [() => formatCsv([[...Object.keys(columns), 'ID']])];
  const jsonChunks = [() => '['];
  for (let index = 0; index < rows.length; index += ROWS_PER_CHUNK) {
    const batch = rows.slice(index, index + ROWS_PER_CHUNK);
    const separator = index === 0 ? '\n' : ',\n';
    csvChunks.push(() =>
      formatCsvRows(batch.map(row => [...cellGetters.map(getCell => getCell(row) ?? null), row.id])),
    );
    jsonChunks.push(() => separator + batch.map(row => JSON.stringify(row)).join(',\n'));
  }
  jsonChunks.push(() => '\n]\n');
  return [
    { path: `csv/${fileName}.csv`, chunks: csvChunks },
    { path: `json/${fileName}.json`, chunks: jsonChunks },
  ];
}
