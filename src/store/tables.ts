import { createAction } from '@reduxjs/toolkit';

import { listKeys } from '../domain/collections';
import type { RecordType } from '../types/api';
import type { Row, Rows } from '../types/records';
import { PersistentMap } from './PersistentMap';

/** The rows of one record type that are not deleted, with pending changes applied. */
export interface Table<TableRow extends object> {
  byId: PersistentMap<TableRow>;
  /** Keyed as PARENT_ID_GETTERS says. An array keeps its identity until one of its rows changes. */
  byParentId: PersistentMap<readonly TableRow[]>;
}

export type Tables = { [Type in RecordType]: Table<Rows[Type]> };

/** The new state of some rows of one type. A row that is undefined or deleted leaves the table. */
export interface TableUpdate {
  type: RecordType;
  rowsById: ReadonlyMap<string, Row | undefined>;
}

type ParentIdGetter<Type extends RecordType> = (row: Rows[Type]) => (string | null)[];

/** The ids under which each type is indexed. An invoice is under its company and, unless void, each of its orders. */
const PARENT_ID_GETTERS: { [Type in RecordType]: ParentIdGetter<Type> } = {
  profiles: () => [],
  companies: () => [],
  orders: row => [row.companyId],
  orderEvents: row => [row.orderId],
  orderFees: row => [row.orderId],
  attachments: row => [row.parentId],
  invoices: row => [row.companyId, ...(row.voidedAt === null ? row.lines.map(line => line.orderId) : [])],
  payments: row => [row.invoiceId],
  trips: row => [row.orderId],
  expenses: row => [row.orderId],
  mileageRates: () => [],
  checklistTemplates: () => [],
  journalRequirements: () => [],
  journalDrafts: row => [row.orderId],
  journalEntries: row => [row.orderId],
  journalVersions: row => [row.entryId],
  assistantMessages: () => [],
};

export const RECORD_TYPES = listKeys(PARENT_ID_GETTERS);

const NO_ROWS: readonly never[] = [];
const EMPTY_TABLE: Table<Row> = {
  byId: PersistentMap.createEmpty(),
  byParentId: PersistentMap.createEmpty(),
};
export const EMPTY_TABLES = Object.fromEntries(
  RECORD_TYPES.map((type): [RecordType, Table<Row>] => [type, EMPTY_TABLE]),
) as Tables;

export const rowsChanged = createAction<TableUpdate[]>('tables/rowsChanged');

export function updateTables(tables: Tables, updates: readonly TableUpdate[]): Tables {
  return updates.reduce(
    (result, { type, rowsById }) => ({ ...result, [type]: updateTable(type, result[type], rowsById) }),
    tables,
  );
}

/** Returns the rows whose parent is parentId, in no particular order. */
export function getChildRows<TableRow extends object>(
  table: Table<TableRow>,
  parentId: string,
): readonly TableRow[] {
  return table.byParentId.get(parentId) ?? NO_ROWS;
}

function updateTable<Type extends RecordType>(
  type: Type,
  table: Table<Rows[Type]>,
  rowsById: ReadonlyMap<string, Rows[Type] | undefined>,
): Table<Rows[Type]> {
  const getParentIds: ParentIdGetter<Type> = PARENT_ID_GETTERS[type];
  const rebuiltGroups = new Map<string, Rows[Type][]>();

  /** Returns the writable group of a parent, which starts as its rows that are not in this update. */
  function rebuildGroup(parentId: string): Rows[Type][] {
    let group = rebuiltGroups.get(parentId);
    if (!group) {
      group = table.byParentId.get(parentId)?.filter(child => !rowsById.has(child.id)) ?? [];
      rebuiltGroups.set(parentId, group);
    }
    return group;
  }

  const byId = table.byId.replaceEntries(rowsById.keys(), id => {
    const row = rowsById.get(id);
    const oldRow = table.byId.get(id);
    if (oldRow) {
      getParentIds(oldRow).forEach(parentId => parentId !== null && rebuildGroup(parentId));
    }
    if (!row || row.deletedAt !== null) {
      return undefined;
    }
    for (const parentId of getParentIds(row)) {
      const group = parentId === null ? null : rebuildGroup(parentId);
      if (group && group.at(-1) !== row) {
        group.push(row);
      }
    }
    return row;
  });
  const byParentId = table.byParentId.replaceEntries(rebuiltGroups.keys(), id => rebuiltGroups.get(id));
  return { byId, byParentId };
}
