import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {SecureStore} from '../DeviceServices';

async function getItem(key: string): Promise<string | null> {
  const credentials = await getGenericPassword({service: key});
  return credentials ? credentials.password : null;
}

async function setItem(key: string, value: string): Promise<void> {
  const result = await setGenericPassword(key, value, {
    service: key,
    // Readable by a token refresh on a locked device; never restored to another device.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword failed for key ${key}`);
  }
}

async function removeItem(key: string): Promise<void> {
  await resetGenericPassword({service: key});
}

export const secureStore: SecureStore = {getItem, setItem, removeItem};
