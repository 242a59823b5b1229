import { deviceAppSwitcher } from './app-switcher';

const mockWindow = { isProtected: false };

// As in the library, preventScreenCaptureAsync does nothing while its earlier call is in effect.
jest.mock('expo-screen-capture', () => {
  let isCapturePrevented = false;
  return {
    enableAppSwitcherProtectionAsync: async () => (mockWindow.isProtected = true),
    disableAppSwitcherProtectionAsync: async () => (mockWindow.isProtected = false),
    async preventScreenCaptureAsync() {
      mockWindow.isProtected ||= !isCapturePrevented;
      isCapturePrevented = true;
    },
    async allowScreenCaptureAsync() {
      mockWindow.isProtected = false;
      isCapturePrevented = false;
    },
  };
});

beforeEach(() => deviceAppSwitcher.setPreviewHidden(true));

test('hiding the preview protects the window', () => {
  expect(mockWindow.isProtected).toBe(true);
});

test('showing the preview removes the protection', async () => {
  await deviceAppSwitcher.setPreviewHidden(false);

  expect(mockWindow.isProtected).toBe(false);
});

test('a recreated window is protected again', async () => {
  mockWindow.isProtected = false;

  await deviceAppSwitcher.setPreviewHidden(true);

  expect(mockWindow.isProtected).toBe(true);
});
