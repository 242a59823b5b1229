import Constants from 'expo-constants';
import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device-services';
import { getDevServerUrl } from './dev-server-url';
import { FakeIdentityProvider } from './services/fake-identity-provider';
import { FakeNotifications } from './services/fake-notifications';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

// A phone keeps its real services, except those that need credentials.
registerApp({
  ...createDeviceServices(getDevServerUrl(bundlerUrl.hostname)),
  identityProviders: [new FakeIdentityProvider('apple'), new FakeIdentityProvider('google')],
  notifications: new FakeNotifications(),
});
