import { configure } from '@testing-library/react-native';

import { clearFakeFileSystem } from './native/fakeFileSystem';
import { closeTestDevices } from './TestDevice';

jest.mock('@dr.pogodin/react-native-fs', () => require('./native/fakeFileSystem').fakeFileSystem);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keychain', () => require('./native/fakeKeychain').fakeKeychain);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(closeTestDevices);
afterEach(clearFakeFileSystem);

// The first render of the app loads React Native's modules, which is slow without a cache.
configure({ asyncUtilTimeout: 30_000 });
