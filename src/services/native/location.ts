import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Coordinates } from '../services';

/** Resolves to null when the permission is denied, location is turned off or the phone has no fix. */
export async function getPosition(): Promise<Coordinates | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) {
    return null;
  }
  return getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }).then(
    ({ coords: { latitude, longitude } }) => ({ latitude, longitude }),
    () => null,
  );
}
