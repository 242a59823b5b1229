import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface AppSwitcher {
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

export const deviceAppSwitcher: AppSwitcher = {
  async setPreviewHidden(isHidden) {
    if (Platform.OS === 'ios') {
      return isHidden
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync();
    }
    // Android hides the preview through FLAG_SECURE, which also blocks screenshots. The library
    // skips a repeated preventScreenCaptureAsync, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isHidden) {
      await preventScreenCaptureAsync();
    }
  },
};
