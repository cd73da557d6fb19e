import { applyChange } from '../../src/domain/changes';
import { findCompanyByName } from '../../src/domain/companies/company';
import { toInstant } from '../../src/domain/dates';
import { summarizeInvoice } from '../../src/domain/invoices/invoiceSummary';
import { ApiError } from '../../src/services/api';
import type { LocalFile } from '../../src/services/files';
import { RECORD_TYPES } from '../../src/store/tables';
import type {
  Change,
  Changeset,
  ErrorCode,
  PushResult,
  RecordSet,
  RecordType,
  Session,
  SyncPage,
} from '../../src/types/api';
import type { Row, Rows } from '../../src/types/records';
import { buildProfile } from '../testing/rowBuilders';

export const MEMORY_SESSION: Session = {
  token: 'fixed-token',
  ownerId: '00000000-0000-4000-8000-000000000001',
  email: 'dana@inkroute.test',
};

interface StoredRow {
  type: RecordType;
  row: Row;
  fieldUpdatedAt: Record<string, number>;
}

/**
 * The two sync routes for one owner, in memory. It has the merge and the conflicts between two devices, and none
 * of the schema validation. e2e/sync-contract.spec.ts holds it to the same results as the real server.
 */
export class MemoryServer {
  readonly changeListeners = new Set<() => void>();
  readonly uploadedFiles = new Map<string, LocalFile>();
  readonly emailedPdfsBySendId = new Map<string, LocalFile>();
  private rows = new Map<string, StoredRow>();
  private readonly acceptedIds = new Set<string>();
  private syncVersion = 1;

  constructor(readonly getTime: () => number = Date.now) {
    const row = buildProfile({
      id: MEMORY_SESSION.ownerId,
      authSubject: MEMORY_SESSION.email,
      displayName: '',
      onboardedAt: null,
    });
    this.rows.set(`profiles:${row.id}`, { type: 'profiles', row, fieldUpdatedAt: {} });
  }

  listRows<Type extends RecordType>(type: Type): Rows[Type][] {
    const rows = [...this.rows.values()].filter(
      stored => stored.type === type && stored.row.deletedAt === null,
    );
    return rows.map(stored => stored.row as Rows[Type]);
  }

  pullRecords(cursor: string): SyncPage {
    this.checkCursor(cursor);
    const result = this.readRecords(({ row }) => row.syncVersion > Number(cursor));
    return { ...result, cursor: String(this.syncVersion), hasMore: false };
  }

  pushChangeset({ id, updatedAt, changes }: Changeset, cursor: string): PushResult {
    this.checkCursor(cursor);
    if (!this.acceptedIds.has(id)) {
      const previousRows = new Map(this.rows);
      try {
        changes.forEach(change => this.mergeChange(change, Math.min(Date.parse(updatedAt), this.getTime())));
        changes.forEach(change => this.checkConflicts(change));
      } catch (error) {
        this.rows = previousRows;
        throw error;
      }
      this.acceptedIds.add(id);
      this.syncVersion += 1;
      this.changeListeners.forEach(listener => listener());
    }
    return this.readRecords(({ type, row }) =>
      changes.some(change => change.type === type && change.id === row.id),
    );
  }

  private mergeChange(change: Change, stamp: number): void {
    const key = `${change.type}:${change.id}`;
    const stored = this.rows.get(key);
    if (change.operation === 'create' && stored?.row.deletedAt === null) {
      return;
    }
    const fieldUpdatedAt = { ...stored?.fieldUpdatedAt };
    const winningValues = Object.entries(change.values).filter(
      ([field]) => stamp >= (fieldUpdatedAt[field] ?? 0),
    );
    const updatedAt = toInstant(Math.max(stamp, stored ? Date.parse(stored.row.updatedAt) : 0));
    const merged = applyChange(
      stored?.row,
      { ...change, values: Object.fromEntries(winningValues) },
      updatedAt,
    );
    if (!merged) {
      throw createRejection('missing_reference', change);
    }
    if (stored) {
      winningValues.forEach(([field]) => (fieldUpdatedAt[field] = stamp));
    }
    const row = {
      ...merged,
      ...(!stored && getAssignedNumber(change.type, this.listRows(change.type).length + 1)),
      syncVersion: this.syncVersion + 1,
    };
    this.rows.set(key, { type: change.type, row, fieldUpdatedAt });
  }

  private checkConflicts(change: Change): void {
    const { id, type, values } = change;
    if (type === 'companies' && typeof values.name === 'string') {
      const existing = findCompanyByName(
        this.listRows(type).filter(company => company.id !== id),
        values.name,
      );
      if (existing) {
        throw createRejection('duplicate_company', change, existing.id);
      }
    }
    if (type === 'invoices') {
      const chargeIds = this.listRows(type).flatMap(invoice =>
        invoice.voidedAt ? [] : invoice.lines.flatMap(line => line.chargeId ?? []),
      );
      if (new Set(chargeIds).size < chargeIds.length) {
        throw createRejection('charge_already_invoiced', change);
      }
    }
    if (type === 'payments') {
      const invoice = this.listRows('invoices').find(row => row.id === values.invoiceId);
      const summary =
        invoice &&
        summarizeInvoice(
          invoice,
          this.listRows(type).filter(row => row.invoiceId === invoice.id),
        );
      if (summary && summary.paidCents > summary.totalCents) {
        throw createRejection('payment_exceeds_balance', change, summary.invoice.id);
      }
    }
    if (type === 'journalVersions') {
      const existing = this.listRows(type).find(
        row => row.id !== id && row.entryId === values.entryId && row.version === values.version,
      );
      if (existing) {
        throw createRejection('journal_version_conflict', change, existing.entryId);
      }
    }
  }

  private checkCursor(cursor: string): void {
    if (Number(cursor) > this.syncVersion) {
      throw new ApiError(409, {
        code: 'cursor_ahead',
        message: `cursor ${cursor} is ahead of ${this.syncVersion}`,
      });
    }
  }

  private readRecords(isIncluded: (stored: StoredRow) => boolean): PushResult {
    const included = [...this.rows.values()].filter(isIncluded);
    const arrays = RECORD_TYPES.map(type => [
      type,
      included.filter(stored => stored.type === type).map(stored => stored.row),
    ]);
    const records: RecordSet = JSON.parse(JSON.stringify(Object.fromEntries(arrays)));
    return { records, serverTime: toInstant(this.getTime()) };
  }
}

/** Returns the field that the server sets on the row that brings a table to rowCount rows. */
export function getAssignedNumber(type: RecordType, rowCount: number): object {
  if (type === 'invoices') {
    return { number: `INV-${String(rowCount).padStart(4, '0')}` };
  }
  return type === 'journalEntries' ? { seq: rowCount } : {};
}

function createRejection(code: ErrorCode, change: Change, existingId?: string): ApiError {
  return new ApiError(422, {
    code,
    message: `${change.type} row ${change.id} was rejected`,
    recordId: change.id,
    existingId,
  });
}
