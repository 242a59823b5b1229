import type { LocalAuthentication } from '@/services/local-authentication';
import { previewSettingKeys } from '../preview-settings';

/** Asks in the browser's confirmation dialog. */
export const fakeBrowserAuthentication: LocalAuthentication = {
  isAvailable: async () => localStorage.getItem(previewSettingKeys.hasPasscode) !== null,
  authenticateUser: async ({ promptMessage }) => window.confirm(promptMessage),
};
