import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppDispatch, AppStore, RootState } from '../store/store';
import { getChildRows } from '../store/tables';
import type { RecordType } from '../types/api';
import type { Rows } from '../types/records';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
/** For reading state inside an event handler. */
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns undefined when there is no id, or the row is deleted or has not been pulled yet. */
export function useRow<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): Rows[Type] | undefined {
  return useAppSelector(state => (id ? state.tables[type].byId.get(id) : undefined));
}

export function useChildRows<Type extends RecordType>(type: Type, parentId: string): readonly Rows[Type][] {
  return useAppSelector(state => getChildRows(state.tables[type], parentId));
}
