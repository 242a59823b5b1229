import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceLocalAuthentication } from './local-authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const prompt = { promptMessage: 'Unlock Salbei', cancelLabel: 'Cancel' };

test.each([
  { level: 'NONE', expected: false },
  { level: 'SECRET', expected: true },
  { level: 'BIOMETRIC_STRONG', expected: true },
] as const)('isAvailable is $expected at security level $level', async ({ level, expected }) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await deviceLocalAuthentication.isAvailable()).toBe(expected);
});

test('the prompt falls back to the device passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceLocalAuthentication.authenticateUser(prompt)).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ ...prompt, disableDeviceFallback: false });
});

test('a cancelled prompt does not authenticate the user', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceLocalAuthentication.authenticateUser(prompt)).toBe(false);
});
