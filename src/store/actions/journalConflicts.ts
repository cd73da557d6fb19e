import { createRebaser } from '../../domain/journal/conflicts';
import type { OutboxEntry } from '../../sync/outbox';
import type { AppThunk } from '../store';

/** Queues a rejected journal change again, as new entries or on the new head, with the amendments that it holds up. */
export function keepConflictingText(rejectedEntry: OutboxEntry): AppThunk {
  return (_dispatch, getState, { replica }) => {
    const { journalVersions, attachments } = getState().tables;
    const rebaseChanges = createRebaser(journalVersions.byParentId, attachments.byId);
    const entryIds = new Set(listJournalEntryIds(rejectedEntry));
    for (const outboxEntry of replica.getOutbox()) {
      if (listJournalEntryIds(outboxEntry).some(entryId => entryIds.has(entryId))) {
        replica.replaceEntry(outboxEntry, rebaseChanges(outboxEntry.changeset.changes));
      }
    }
  };
}

function listJournalEntryIds({ changeset }: OutboxEntry): string[] {
  return changeset.changes
    .filter(change => change.type === 'journalVersions')
    .map(change => String(change.values.entryId));
}
