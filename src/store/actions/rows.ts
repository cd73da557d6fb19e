import { deleteRow, restoreRow } from '../../domain/changes';
import type { RecordType } from '../../types/api';
import type { AppThunk } from '../store';

/** Deletes rows, and returns the function that undoes it. noun is the user's word for them. */
export function deleteRows(type: RecordType, ids: string[], noun: string): AppThunk<() => void> {
  return (_dispatch, _getState, { replica, services }) => {
    replica.commit(
      `Deleted ${noun}`,
      ids.map(id => deleteRow(type, id, services.clock.now())),
    );
    return () =>
      replica.commit(
        `Restored ${noun}`,
        ids.map(id => restoreRow(type, id)),
      );
  };
}
