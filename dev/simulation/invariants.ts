import assert from 'node:assert/strict';

import { RECORD_TYPES, type Tables } from '../../src/store/tables';
import type { RecordSet } from '../../src/types/api';
import type { Row } from '../../src/types/records';
import type { History } from './History';

/** Asserts that a device shows exactly the server's rows that are not deleted. */
export function assertConverged(tables: Tables, records: RecordSet): void {
  for (const type of RECORD_TYPES) {
    const rows: Row[] = records[type];
    const expectedRows = new Map(rows.filter(row => row.deletedAt === null).map(row => [row.id, row]));
    assert.deepEqual({ [type]: new Map<string, Row>(tables[type].byId) }, { [type]: expectedRows });
  }
}

/** Asserts what must hold for the server's final records, whichever order the requests arrived in. */
export function assertServerInvariants(records: RecordSet, history: History): void {
  assert.deepEqual({ lostActions: [...history.unresolvedActions] }, { lostActions: [] });
  assertAcceptedChangesKept(records, history);
  assertNumbersSequential(records, history);
  for (const { id, deletedAt, uploadedAt } of records.attachments) {
    assert.ok(deletedAt !== null || uploadedAt !== null, `Attachment ${id} was never uploaded`);
  }
  const chargeIds = records.invoices
    .filter(invoice => invoice.voidedAt === null)
    .flatMap(invoice => invoice.lines.flatMap(line => line.chargeId ?? []));
  assert.equal(new Set(chargeIds).size, chargeIds.length, 'A charge is on two invoices');
}

function assertAcceptedChangesKept(records: RecordSet, { acceptedChanges, replacedNotes }: History): void {
  for (const { type, id, values } of acceptedChanges) {
    const row = records[type].find(other => other.id === id);
    assert.ok(row, `Accepted ${type} row ${id} is missing`);
    if ('notes' in row && typeof values.notes === 'string') {
      const replacedNote = replacedNotes.get(values.notes);
      assert.notEqual(
        row.notes,
        replacedNote,
        `${type} row ${id} lost "${values.notes}" to the note that it replaced`,
      );
    }
  }
}

function assertNumbersSequential(records: RecordSet, { pushReplies }: History): void {
  const numberReaders: Record<string, (recordSet: RecordSet) => [string, number][]> = {
    invoiceNumbers: ({ invoices }) => invoices.map(row => [row.id, Number(row.number?.replace('INV-', ''))]),
    journalSeqs: ({ journalEntries }) => journalEntries.map(row => [row.id, Number(row.seq)]),
  };
  for (const [name, readNumbers] of Object.entries(numberReaders)) {
    const numbersById = new Map(readNumbers(records));
    const numbers = [...numbersById.values()].sort((a, b) => a - b);
    assert.deepEqual({ [name]: numbers }, { [name]: numbers.map((_, index) => index + 1) });
    for (const [id, number] of pushReplies.flatMap(readNumbers)) {
      assert.equal(numbersById.get(id), number, `Row ${id} did not keep number ${number} of ${name}`);
    }
  }
}
