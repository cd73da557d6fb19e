import { useToast } from '../../components/common';
import { useAppDispatch } from '../../hooks/useStore';
import type { AppThunk } from '../../store/store';

/** Deletes a record, and returns the function that undoes it. */
export type DeleteAction = AppThunk<() => void>;

export type RecordNoun = 'trip' | 'expense';

const DELETED_MESSAGES: Record<RecordNoun, string> = { trip: 'Trip deleted', expense: 'Expense deleted' };

/** Returns a function that runs a DeleteAction and offers Undo. It throws when the action does. */
export function useDeleteRecord(noun: RecordNoun): (action: DeleteAction) => void {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return action => showToast({ message: DELETED_MESSAGES[noun], onUndo: dispatch(action) });
}
