import { createRebaser } from '../../domain/journal/conflicts';
import type { OutboxEntry } from '../../sync/outbox';
import type { AppThunk } from '../store';
import type { Tables } from '../tables';
import { discardRejectedEntry } from './sync';

/** Queues a rejected journal change again, as new entries or on the new head, with the amendments that it holds up. */
export function keepConflictingText(rejectedEntry: OutboxEntry): AppThunk {
  return (dispatch, getState) => dispatch(rebaseOutbox(rejectedEntry, getState().tables.journalVersions));
}

/**
 * Discards a rejected journal change. The amendments written on top of a discarded amendment move to the new head
 * now, while it is still known which fields each of them changed. Those of a discarded entry may not suit the other
 * device's entry, so they are left for the server to reject and the user to decide on.
 */
export function discardConflictingText(rejectedEntry: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    const versionTable = getState().tables.journalVersions;
    dispatch(discardRejectedEntry(rejectedEntry));
    if (!rejectedEntry.changeset.changes.some(change => change.type === 'journalEntries')) {
      dispatch(rebaseOutbox(rejectedEntry, versionTable));
    }
  };
}

/** Rebuilds every pending version of the journal entries that rejectedEntry writes to. */
function rebaseOutbox(rejectedEntry: OutboxEntry, versionTable: Tables['journalVersions']): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const rebaseChanges = createRebaser(versionTable.byParentId, getState().tables.attachments.byId);
    const entryIds = new Set(listJournalEntryIds(rejectedEntry));
    // Rebasing can refuse a version, so every changeset is rebuilt before the first is replaced.
    replica
      .getOutbox()
      .filter(outboxEntry => listJournalEntryIds(outboxEntry).some(entryId => entryIds.has(entryId)))
      .map(outboxEntry => ({ outboxEntry, changes: rebaseChanges(outboxEntry.changeset.changes) }))
      .forEach(({ outboxEntry, changes }) => replica.replaceEntry(outboxEntry, changes));
  };
}

function listJournalEntryIds({ changeset }: OutboxEntry): string[] {
  return changeset.changes
    .filter(change => change.type === 'journalVersions')
    .map(change => String(change.values.entryId));
}
