import { configure } from '@testing-library/react-native';

import { closeTestDevices } from './TestDevice';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(closeTestDevices);

// The first render of the app loads React Native's modules, which is slow without a cache.
configure({ asyncUtilTimeout: 30_000 });
