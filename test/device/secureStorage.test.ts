import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/device/expo/auth';
import { fileContents } from '@test/fakes/device/fakeFileSystem';

jest.mock('expo-file-system', () => require('@test/fakes/device/fakeFileSystem'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  fileContents.clear();
});

it('stores a value that is readable in the background and excluded from backups', async () => {
  await secureStorage.setItem('accessToken', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('reads the stored value', async () => {
  await secureStorage.setItem('accessToken', 'stored-token');

  expect(await secureStorage.getItem('accessToken')).toBe('stored-token');
});

it('discards a value that an earlier installation left in the keychain', async () => {
  expect(await secureStorage.getItem('accessToken')).toBeNull();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('accessToken', expect.anything());
});

it('deletes the stored value', async () => {
  await secureStorage.removeItem('accessToken');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('accessToken', expect.anything());
});
