import { useMemo } from 'react';

import type { JournalItem } from '../../domain/journal/journalItem';
import { useJournalDays } from './useJournalDays';

/** Returns every entry, latest first, or null until the journal is loaded and indexed. */
export function useJournalItems(): readonly JournalItem[] | null {
  const days = useJournalDays();
  return useMemo(() => days && days.flatMap(day => day.items), [days]);
}
