import { buildDraftGroup } from '../../domain/journal/draftGroup';
import type { JournalDraft } from '../../types/api';
import type { RootState } from '../store';
import { createAppSelector } from './createAppSelector';

const NO_DRAFTS: readonly JournalDraft[] = [];

/** Latest first. A draft that was recorded is left out, even while a pending check-in creates it again. */
export const selectDraftGroups = createAppSelector(
  [state => state.tables.journalDrafts, state => state.tables.journalEntries],
  (draftTable, entryTable) =>
    Array.from(draftTable.byParentId, ([orderId, drafts]) =>
      buildDraftGroup(
        orderId,
        drafts.filter(draft => !entryTable.byId.has(draft.id)),
      ),
    )
      .filter(group => group.drafts.length > 0)
      .sort((a, b) => b.performedTime - a.performedTime),
);

export function selectOrderDrafts(state: RootState, orderId: string): readonly JournalDraft[] {
  return selectDraftGroups(state).find(group => group.orderId === orderId)?.drafts ?? NO_DRAFTS;
}
