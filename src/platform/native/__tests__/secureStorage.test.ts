import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

it('returns a stored token', async () => {
  await secureStorage.setItem('key', 'token');

  expect(await secureStorage.getItem('key')).toBe('token');
});

it('returns null for a removed token', async () => {
  await secureStorage.setItem('key', 'token');

  await secureStorage.removeItem('key');

  expect(await secureStorage.getItem('key')).toBeNull();
});

it('keeps the token readable on a locked phone and out of backups', async () => {
  await secureStorage.setItem('key', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('key', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
