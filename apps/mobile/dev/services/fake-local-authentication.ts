import type { LocalAuthentication } from '@/services/local-authentication';

/** A device without a passcode, so that the app does not lock, until `hasPasscode` is set. */
export class FakeLocalAuthentication implements LocalAuthentication {
  hasPasscode = false;
  promptCount = 0;
  private resolvePrompt: ((isAuthenticated: boolean) => void) | null = null;

  async isAvailable(): Promise<boolean> {
    return this.hasPasscode;
  }

  authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
    });
  }

  answerPrompt(isAuthenticated: boolean): void {
    if (!this.resolvePrompt) {
      throw new Error('no prompt is open');
    }
    this.resolvePrompt(isAuthenticated);
    this.resolvePrompt = null;
  }
}
