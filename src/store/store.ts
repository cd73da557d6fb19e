import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AccountApi } from '../services/api';
import type { Services } from '../services/services';
import type { FileCleaner } from '../sync/FileCleaner';
import type { FileTransfers } from '../sync/FileTransfers';
import type { Replica } from '../sync/Replica';
import type { SyncEngine } from '../sync/SyncEngine';
import { EMPTY_SUMMARIES, type Summaries, updateSummaries } from './summaries';
import { INITIAL_SYNC_STATE, syncStateChanged, type SyncState } from './syncSlice';
import { EMPTY_TABLES, rowsChanged, type Tables, updateTables } from './tables';

export interface RootState {
  tables: Tables;
  summaries: Summaries;
  sync: SyncState;
}

/** The third argument of every thunk. */
export interface ThunkContext {
  services: Services;
  api: AccountApi;
  replica: Replica;
  syncEngine: SyncEngine;
  fileCleaner: FileCleaner;
  fileTransfers: FileTransfers;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const INITIAL_STATE: RootState = {
  tables: EMPTY_TABLES,
  summaries: EMPTY_SUMMARIES,
  sync: INITIAL_SYNC_STATE,
};

/** A plain reducer: Immer's proxies cost hundreds of milliseconds on a bulk load. */
function reduceState(state = INITIAL_STATE, action: UnknownAction): RootState {
  if (rowsChanged.match(action)) {
    const tables = updateTables(state.tables, action.payload);
    return {
      ...state,
      tables,
      summaries: updateSummaries(state.summaries, state.tables, tables, action.payload),
    };
  }
  return syncStateChanged.match(action) ? { ...state, sync: { ...state.sync, ...action.payload } } : state;
}

/** Creates the store of one signed-in account. */
export function createStore(context: ThunkContext): AppStore {
  return configureStore({
    reducer: reduceState,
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
