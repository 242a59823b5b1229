import { Platform } from 'react-native';
import { GoogleOneTapSignIn, type OneTapSuccessData } from 'react-native-nitro-google-signin';
import { createGoogleSignIn } from './google-sign-in';

jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    checkPlayServices: jest.fn(),
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const nativeModule = jest.mocked(GoogleOneTapSignIn);
const clientIds = { webClientId: 'web', iosClientId: 'ios' };
const provider = createGoogleSignIn(clientIds)!;

beforeEach(() => {
  const data = { idToken: 'token', user: { name: 'Lena Hoffmann' } } as OneTapSuccessData;
  nativeModule.presentExplicitSignIn.mockResolvedValue({ type: 'success', data });
});

test('there is no provider without a web client id', () => {
  expect(createGoogleSignIn({ ...clientIds, webClientId: '' })).toBeNull();
});

test('only iOS needs the iOS client id', () => {
  const isAvailable = createGoogleSignIn({ ...clientIds, iosClientId: undefined }) !== null;

  expect(isAvailable).toBe(Platform.OS === 'android');
});

test('each attempt configures its own nonce', async () => {
  await provider.requestCredential('first');
  await provider.requestCredential('second');

  expect(nativeModule.configure).toHaveBeenLastCalledWith({ ...clientIds, nonce: 'second' });
});

test('the credential has the token and the name', async () => {
  expect(await provider.requestCredential('hash')).toEqual({
    identityToken: 'token',
    authorizationCode: null,
    name: 'Lena Hoffmann',
  });
});

test('a cancellation resolves to null', async () => {
  nativeModule.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await provider.requestCredential('hash')).toBeNull();
});

test('a device without a Google account is a failure', async () => {
  nativeModule.presentExplicitSignIn.mockResolvedValue({
    type: 'noSavedCredentialFound',
    data: null,
  });

  await expect(provider.requestCredential('hash')).rejects.toThrow('noSavedCredentialFound');
});
