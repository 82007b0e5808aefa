import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import {secureStore} from './secureStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

it('returns the stored value', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({password: 'secret'});

  expect(await secureStore.getItem('tokens')).toBe('secret');
});

it('returns null for a missing key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secureStore.getItem('tokens')).toBeNull();
});

it('stores a value for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({service: 'tokens'});

  await secureStore.setItem('tokens', 'secret');

  expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'secret', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keystore refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStore.setItem('tokens', 'secret')).rejects.toThrow(
    'setGenericPassword failed for key tokens',
  );
});

it('removes only the given key', async () => {
  await secureStore.removeItem('tokens');

  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'tokens'});
});
