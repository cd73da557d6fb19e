import type { JournalDraft } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { formatRelativeDate, toCalendarDate } from '../dates';
import { formatSignerNames } from '../orders/signerNames';
import { joinDetails } from '../text';

/** The drafts of one order, which may have been deleted. */
export interface DraftGroup {
  orderId: string;
  /** Sorted by id, so that every device records them in the same order. */
  drafts: readonly JournalDraft[];
  performedTime: number;
}

export function buildDraftGroup(orderId: string, drafts: readonly JournalDraft[]): DraftGroup {
  return {
    orderId,
    drafts: [...drafts].sort((a, b) => (a.id < b.id ? -1 : 1)),
    performedTime: Math.max(...drafts.map(draft => Date.parse(draft.performedAt))),
  };
}

/** Formats as "Grace Whitfield · Today". */
export function describeDraftGroup({ drafts, performedTime }: DraftGroup, today: CalendarDate): string {
  const signerNames = [...new Set(drafts.map(draft => draft.signerName).filter(Boolean))].sort();
  return joinDetails(
    formatSignerNames(signerNames),
    formatRelativeDate(toCalendarDate(performedTime), today),
  );
}
