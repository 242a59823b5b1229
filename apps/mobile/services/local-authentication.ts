import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface LocalAuthentication {
  /** Whether the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt, which falls back to the passcode. Resolves to true on success. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<boolean>;
}

export const deviceLocalAuthentication: LocalAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) >= SecurityLevel.SECRET,

  async authenticateUser(prompt) {
    const result = await authenticateAsync({ ...prompt, disableDeviceFallback: false });
    return result.success;
  },
};
