import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootRoutes } from '../types/navigation';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** A form slides up like a modal but stays a card, because a native modal would cover sheets and toasts. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};
