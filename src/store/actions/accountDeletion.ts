import { ApiError } from '../../services/api';
import type { AppThunk } from '../store';

/** Resolves once the server has deleted the account, also when an earlier request did and its reply was lost. */
export function deleteAccountOnServer(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) =>
    api.deleteAccount().catch((error: unknown) => {
      if (!(error instanceof ApiError && error.body.code === 'account_deleted')) {
        throw error;
      }
    });
}
