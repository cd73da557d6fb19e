import { useQuery } from '@tanstack/react-query';

import type { JournalItem } from '../../domain/journal/journalItem';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { indexJournal } from '../../store/actions/journal';
import { selectJournalItems, selectOrderJournalItems } from '../../store/selectors/journal';

/** Returns every entry, or those of orderId, latest first. Returns null until they are loaded and indexed. */
export function useJournalItems(orderId?: string): readonly JournalItem[] | null {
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
      return isIndexed ? selectJournalItems(state) : null;
    }
    return isLoaded ? selectOrderJournalItems(state, orderId) : null;
  });
}
