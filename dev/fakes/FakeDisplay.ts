import type { ThemePreference } from '../../src/domain/settings/settings';
import type { Display } from '../../src/platform/display';

export class FakeDisplay implements Display {
  colorScheme: ThemePreference = 'system';
  isKeptAwake = false;
  isRotationAllowed = false;

  setColorScheme(preference: ThemePreference): void {
    this.colorScheme = preference;
  }

  async setKeptAwake(isKeptAwake: boolean): Promise<void> {
    this.isKeptAwake = isKeptAwake;
  }

  async setRotationAllowed(isAllowed: boolean): Promise<void> {
    this.isRotationAllowed = isAllowed;
  }
}
