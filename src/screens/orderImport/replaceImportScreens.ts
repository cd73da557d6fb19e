import { CommonActions, type NavigationAction, type NavigationState } from '@react-navigation/native';

import type { RootRoutes } from '../../types/navigation';

/** Returns the action that replaces NewOrder and the screens above it with the form, so that Back skips them. */
export function replaceImportScreens(
  params: RootRoutes['ImportedOrder'],
): (state: NavigationState) => NavigationAction {
  return state => {
    const index = state.routes.map(route => route.name).lastIndexOf('NewOrder');
    const routes = [...state.routes.slice(0, index), { name: 'ImportedOrder', params }];
    return CommonActions.reset({ ...state, routes, index });
  };
}
