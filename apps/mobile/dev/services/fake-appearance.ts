import type { Appearance, ThemePreference } from '@/services/appearance';

export class FakeAppearance implements Appearance {
  theme: ThemePreference = 'system';

  setTheme(theme: ThemePreference): void {
    this.theme = theme;
  }
}
