import Constants from 'expo-constants';
import { Platform, TurboModuleRegistry } from 'react-native';

import { canShowMap, getApiUrl } from './buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => jest.restoreAllMocks());

it('uses the host of Metro in a debug build', () => {
  Constants.expoConfig.extra = { apiUrl: '' };
  const scriptURL = 'http://192.168.1.20:8081/index.bundle?platform=ios';
  jest.spyOn(TurboModuleRegistry.getEnforcing('SourceCode'), 'getConstants').mockReturnValue({ scriptURL });

  expect(getApiUrl()).toBe('http://192.168.1.20:8080');
});

it('uses the configured address, without its trailing slash, in a release build', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Constants.expoConfig.extra = { apiUrl: 'https://api.inkroute.test/' };

  expect(getApiUrl()).toBe('https://api.inkroute.test');
});

it.each(['', 'http://api.inkroute.test'])('refuses the address "%s" in a release build', apiUrl => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  Constants.expoConfig.extra = { apiUrl };

  expect(getApiUrl).toThrow('INKROUTE_API_URL');
});

it.each([
  ['ios', false, true],
  ['android', false, false],
  ['android', true, true],
])('on %s with hasGoogleMapsKey %s, canShowMap is %s', (platform, hasGoogleMapsKey, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Constants.expoConfig.extra = { hasGoogleMapsKey };

  expect(canShowMap()).toBe(expected);
});
