import isEqual from 'fast-deep-equal';

import type { Change, RecordType } from '../types/api';
import type { Rows, RowValues } from '../types/records';
import { toInstant } from './dates';

/** The server merges these order fields as a unit, so a change that has one must have all. */
const SCHEDULE_FIELDS = ['status', 'startsAt', 'appointmentDate'];

/** Creates a row. It changes nothing if a row with that id exists and is not deleted. */
export function createRow<Type extends RecordType>(type: Type, id: string, values: RowValues<Type>): Change {
  return { type, id, operation: 'create', values };
}

/**
 * Sets the values that differ from row, so that edits to other fields on other devices survive.
 * A form passes the row as it was when the form opened.
 */
export function updateRow<Type extends RecordType>(
  type: Type,
  row: RowValues<Type> & { id: string },
  values: Partial<RowValues<Type>>,
): Change {
  const oldValues: Record<string, unknown> = row;
  const newValues: Record<string, unknown> = { ...row, ...values };
  const fields = Object.keys(values).filter(field => !isEqual(oldValues[field], newValues[field]));
  if (type === 'orders' && fields.some(field => SCHEDULE_FIELDS.includes(field))) {
    fields.push(...SCHEDULE_FIELDS);
  }
  const changedValues = Object.fromEntries(fields.map(field => [field, newValues[field]]));
  return { type, id: row.id, operation: 'update', values: changedValues };
}

/** Sets values on a row with a derived id, whether or not another device has created it. */
export function upsertRow<Type extends RecordType>(
  type: Type,
  id: string,
  initialValues: RowValues<Type>,
  values: Partial<RowValues<Type>> = initialValues,
): Change[] {
  return [createRow(type, id, initialValues), { type, id, operation: 'update', values }];
}

export function deleteRow(type: RecordType, id: string, now: number): Change {
  return { type, id, operation: 'update', values: { deletedAt: toInstant(now) } };
}

export function restoreRow(type: RecordType, id: string): Change {
  return { type, id, operation: 'update', values: { deletedAt: null } };
}

const UNASSIGNED_VALUES: { [Type in RecordType]?: Partial<Rows[Type]> } = {
  attachments: { uploadedAt: null },
  invoices: { number: null, emailedAt: null },
  journalEntries: { seq: null },
};

/** Returns row as it reads once change is accepted. An update of a missing row leaves it missing. */
export function applyChange<Row extends Rows[RecordType]>(
  row: Row | undefined,
  change: Change,
  updatedAt: string,
): Row | undefined {
  if (change.operation === 'update') {
    return row && { ...row, ...change.values, updatedAt };
  }
  if (row) {
    return row.deletedAt === null ? row : { ...row, deletedAt: null, ...change.values, updatedAt };
  }
  const metadata = { id: change.id, createdAt: updatedAt, updatedAt, deletedAt: null, syncVersion: 0 };
  // The contract types change.values loosely; createRow guarantees that it holds every other field.
  return { ...metadata, ...UNASSIGNED_VALUES[change.type], ...change.values } as Row;
}
