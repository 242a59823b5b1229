import { setItemAsync } from 'expo-secure-store';
import { deviceSecureStore } from './secure-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));

test('a value is stored for this device only', async () => {
  await deviceSecureStore.setItem('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this device only',
  });
});
