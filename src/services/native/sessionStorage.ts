import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SessionStorage } from '../services';
import { readSecret, removeSecret, writeSecret } from './keychain';

const SESSION_SECRET = 'app.inkroute.session';
/** The iOS keychain survives an uninstall and AsyncStorage does not, so a missing marker reveals a reinstall. */
const INSTALL_MARKER_KEY = 'installMarker';

export const sessionStorage: SessionStorage = {
  async readSession() {
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
      await removeSecret(SESSION_SECRET);
      return null;
    }
    const json = await readSecret(SESSION_SECRET);
    return json === null ? null : JSON.parse(json);
  },
  async writeSession(session) {
    await writeSecret(SESSION_SECRET, JSON.stringify(session));
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },
  clearSession: () => removeSecret(SESSION_SECRET),
};
