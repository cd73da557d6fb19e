// A stand-in for react-native-keychain.
export const secretsByService = new Map<string, string>();

export const fakeKeychain = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }: { service: string }) =>
      secretsByService.has(service) && { password: secretsByService.get(service) },
  ),
  setGenericPassword: jest.fn(
    async (_username: string, password: string, { service }: { service: string }) => {
      secretsByService.set(service, password);
      return { service };
    },
  ),
  resetGenericPassword: async ({ service }: { service: string }) => secretsByService.delete(service),
};
