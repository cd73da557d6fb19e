import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const WIFI = { type: 'wifi', isConnected: true, details: { strength: 80 } };

function countReportedChanges(...states) {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(emitState);
  return listener.mock.calls.length;
}

it('reports a move from Wi-Fi to cellular', () => {
  expect(countReportedChanges(WIFI, { type: 'cellular', isConnected: true })).toBe(1);
});

it('ignores a change of signal strength', () => {
  expect(countReportedChanges(WIFI, { ...WIFI, details: { strength: 40 } })).toBe(0);
});
