// Reads the settings that Gradle and Xcode embed from app.config.js.
import Constants from 'expo-constants';
import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8080;

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the server's address. A debug build defaults to Metro's host; a release build requires HTTPS. */
export function getApiUrl(): string {
  const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`A release build needs an https:// address in INKROUTE_API_URL, got "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '') || `http://${getMetroHost()}:${DEVELOPMENT_API_PORT}`;
}

/** Google's map view crashes an Android build that has no API key. Apple's needs none. */
export function canShowMap(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function getMetroHost(): string {
  const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
  return new URL(scriptURL).hostname;
}
