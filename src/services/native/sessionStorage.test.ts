import AsyncStorage from '@react-native-async-storage/async-storage';

import { fakeKeychain, secretsByService } from '../../../dev/testing/native/fakeKeychain';
import { sessionStorage } from './sessionStorage';

const SESSION = { token: 'secret-token', ownerId: 'owner' };

beforeEach(() => sessionStorage.writeSession(SESSION));

it('returns the stored session', async () => {
  expect(await sessionStorage.readSession()).toEqual(SESSION);
});

it('keeps the token out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(SESSION.token);
});

it('returns no session after it is cleared', async () => {
  await sessionStorage.clearSession();

  expect(await sessionStorage.readSession()).toBeNull();
});

it('removes the session of an earlier installation', async () => {
  await AsyncStorage.clear();

  expect(await sessionStorage.readSession()).toBeNull();
  expect(secretsByService.size).toBe(0);
});

it('keeps the session when the install marker cannot be read', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk error'));

  await expect(sessionStorage.readSession()).rejects.toThrow('disk error');

  expect(await sessionStorage.readSession()).toEqual(SESSION);
});

it('does not report a locked keychain as signed out', async () => {
  fakeKeychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));

  await expect(sessionStorage.readSession()).rejects.toThrow('locked');
});
