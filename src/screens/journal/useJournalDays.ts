import { useQuery } from '@tanstack/react-query';

import type { JournalDay } from '../../domain/journal/journalDays';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { indexJournal } from '../../store/actions/journal';
import { selectJournalDays, selectOrderJournalDays } from '../../store/selectors/journal';

/** Returns every entry, or those of orderId, latest first. Returns null until they are loaded and indexed. */
export function useJournalDays(orderId?: string): readonly JournalDay[] | null {
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => state.sync.isJournalLoaded);
  const { isSuccess: isIndexed } = useQuery({
    queryKey: ['journalIndex'],
    queryFn: ({ signal }) => dispatch(indexJournal(signal)).then(() => null),
    enabled: isLoaded && orderId === undefined,
    staleTime: Infinity,
  });
  return useAppSelector(state => {
    if (orderId === undefined) {
      return isIndexed ? selectJournalDays(state) : null;
    }
    return isLoaded ? selectOrderJournalDays(state, orderId) : null;
  });
}
