import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

type SecretName = 'app.inkroute.session' | 'app.inkroute.storageKey';

/** Resolves to null only when the keychain has no such item. A locked or failing keychain rejects. */
export async function readSecret(service: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

/** The secret never leaves this device, and reading it needs no prompt. */
export async function writeSecret(service: SecretName, secret: string): Promise<void> {
  const result = await setGenericPassword(service, secret, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store ${service}`);
  }
}

export async function removeSecret(service: SecretName): Promise<void> {
  await resetGenericPassword({ service });
}
