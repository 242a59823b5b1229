import type { AppSwitcher } from '@/services/app-switcher';

export class FakeAppSwitcher implements AppSwitcher {
  isPreviewHidden = false;

  async setPreviewHidden(isHidden: boolean): Promise<void> {
    this.isPreviewHidden = isHidden;
  }
}
