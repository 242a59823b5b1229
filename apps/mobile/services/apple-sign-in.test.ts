import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createAppleSignIn } from './apple-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

function createProvider(platform: 'ios' | 'android') {
  const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
  const provider = createAppleSignIn();
  replacedProperty.restore();
  return provider;
}

function requestCredential() {
  return createProvider('ios')!.requestCredential('hash');
}

function mockFailure(code: string) {
  jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('Android has no Apple provider', () => {
  expect(createProvider('android')).toBeNull();
});

test.each([
  [{ givenName: 'Lena', familyName: 'Hoffmann' }, 'Lena Hoffmann'],
  [{ givenName: null, familyName: null }, null],
])('the credential for the nonce hash has the name of %j', async (fullName, name) => {
  const tokens = { identityToken: 'token', authorizationCode: 'code' };
  jest
    .mocked(signInAsync)
    .mockResolvedValue({ ...tokens, fullName } as AppleAuthenticationCredential);

  expect(await requestCredential()).toEqual({ ...tokens, name });
  expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: 'hash' }));
});

test('a cancellation resolves to null', async () => {
  mockFailure('ERR_REQUEST_CANCELED');

  expect(await requestCredential()).toBeNull();
});

test('any other error is passed on', async () => {
  mockFailure('ERR_REQUEST_FAILED');

  await expect(requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
});
