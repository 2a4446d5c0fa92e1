import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from './expoSecureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores items for this device only, readable by background tasks', async () => {
  await expoSecureStore.setItem('session', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects a failed read, so that it is not taken for a missing item', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain is locked'));

  await expect(expoSecureStore.getItem('session')).rejects.toThrow('keychain is locked');
});
