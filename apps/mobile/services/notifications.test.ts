import { Platform } from 'react-native';
import { deviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  AndroidImportance: { DEFAULT: 'default importance' },
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-notifications');
const tapResponse = { notification: { request: { content: { data: { invoice_id: 'abc' } } } } };

afterEach(() =>
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

test('a message that arrives while the app is open shows a banner', async () => {
  await deviceNotifications.configurePresentation('Updates');

  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('only Android gets a channel', async () => {
  await deviceNotifications.configurePresentation('Updates');

  const channel = ['default', { name: 'Updates', importance: 'default importance' }];
  expect(nativeModule.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [channel] : [],
  );
});

test.each([
  { canAskAgain: true, expectedCount: 1 },
  { canAskAgain: false, expectedCount: 0 },
])(
  'requestPermission prompts $expectedCount times when canAskAgain is $canAskAgain',
  async ({ canAskAgain, expectedCount }) => {
    nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    await deviceNotifications.requestPermission();

    expect(nativeModule.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('no push token is requested without permission', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await deviceNotifications.getPushToken()).toBeNull();
  expect(nativeModule.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the push token is the native token with its platform', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native' });

  expect(await deviceNotifications.getPushToken()).toEqual({
    platform: Platform.OS,
    token: 'native',
  });
});

test('the tap that launched the app is reported and then cleared', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ invoice_id: 'abc' });
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const listener = jest.fn();
  deviceNotifications.subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

  expect(listener).toHaveBeenCalledWith({ invoice_id: 'abc' });
});
