import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceAppSwitcher } from './app-switcher';

jest.mock('expo-screen-capture');

test("hiding the preview enables the platform's protection", async () => {
  await deviceAppSwitcher.setPreviewHidden(true);

  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test("showing the preview disables the platform's protection", async () => {
  await deviceAppSwitcher.setPreviewHidden(false);

  expect(
    Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync : allowScreenCaptureAsync,
  ).toHaveBeenCalled();
});
