import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AccountApi } from '../services/api';
import type { Services } from '../services/services';
import type { FileTransfers } from '../sync/FileTransfers';
import type { Replica } from '../sync/Replica';
import type { SyncEngine } from '../sync/SyncEngine';
import { reduceSyncState, type SyncState } from './syncSlice';
import { reduceTables, type Tables } from './tables';

export interface RootState {
  tables: Tables;
  sync: SyncState;
}

/** The third argument of every thunk. */
export interface ThunkContext {
  services: Services;
  api: AccountApi;
  replica: Replica;
  syncEngine: SyncEngine;
  fileTransfers: FileTransfers;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store of one signed-in account. */
export function createStore(context: ThunkContext): AppStore {
  return configureStore({
    reducer: { tables: reduceTables, sync: reduceSyncState },
    // Tables are Maps with tens of thousands of rows, which these development checks would walk on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
}
