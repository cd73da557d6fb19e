import { applyChange } from '../domain/changes';
import type { Changeset, RecordType } from '../types/api';
import type { Row } from '../types/records';
import type { AccountStorage } from './AccountStorage';
import type { OutboxEntry } from './outbox';

/** The stored outbox entries in sequence order, indexed by the rows that they write. */
export class OutboxQueue {
  private entries: readonly OutboxEntry[];
  private readonly entriesByRowId = new Map<string, OutboxEntry[]>();
  /** Never decreases, so that a stale entry held by a screen or a request cannot match a newer one. */
  private lastSequence: number;

  constructor(private readonly storage: AccountStorage) {
    this.entries = storage.readOutbox();
    this.entries.forEach(entry => this.addToIndex(entry));
    this.lastSequence = this.entries.at(-1)?.sequence ?? 0;
  }

  /** The array keeps its identity until an entry changes. */
  listEntries(): readonly OutboxEntry[] {
    return this.entries;
  }

  listEntriesOfRow(rowId: string): readonly OutboxEntry[] {
    return this.entriesByRowId.get(rowId) ?? [];
  }

  applyPendingChanges(type: RecordType, id: string, confirmedRow: Row | undefined): Row | undefined {
    let row = confirmedRow;
    this.entriesByRowId.get(id)?.forEach(({ changeset }) => {
      for (const change of changeset.changes) {
        if (change.type === type && change.id === id) {
          row = applyChange(row, change, changeset.updatedAt);
        }
      }
    });
    return row;
  }

  findEntry(sequence: number): OutboxEntry | undefined {
    return this.entries.find(entry => entry.sequence === sequence);
  }

  appendEntry(label: string, changeset: Changeset): void {
    const entry: OutboxEntry = { sequence: this.lastSequence + 1, label, changeset, rejection: null };
    this.storage.writeOutboxEntry(entry);
    this.lastSequence = entry.sequence;
    this.entries = [...this.entries, entry];
    this.addToIndex(entry);
  }

  updateEntry(entry: OutboxEntry, values: Partial<Pick<OutboxEntry, 'changeset' | 'rejection'>>): void {
    const updatedEntry = { ...entry, ...values };
    this.storage.writeOutboxEntry(updatedEntry);
    this.entries = this.entries.map(other => (other === entry ? updatedEntry : other));
    this.removeFromIndex(entry);
    this.addToIndex(updatedEntry);
  }

  removeEntry(entry: OutboxEntry): void {
    this.storage.removeOutboxEntry(entry.sequence);
    this.entries = this.entries.filter(other => other !== entry);
    this.removeFromIndex(entry);
  }

  private addToIndex(entry: OutboxEntry): void {
    for (const rowId of new Set(entry.changeset.changes.map(change => change.id))) {
      const entries = [...this.listEntriesOfRow(rowId), entry].sort((a, b) => a.sequence - b.sequence);
      this.entriesByRowId.set(rowId, entries);
    }
  }

  private removeFromIndex(entry: OutboxEntry): void {
    for (const { id } of entry.changeset.changes) {
      const entries = this.listEntriesOfRow(id).filter(other => other !== entry);
      if (entries.length > 0) {
        this.entriesByRowId.set(id, entries);
      } else {
        this.entriesByRowId.delete(id);
      }
    }
  }
}
