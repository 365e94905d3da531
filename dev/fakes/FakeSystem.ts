import type { System } from '../../src/platform/system';

export class FakeSystem implements System {
  openSettingsCount = 0;
  hapticCount = 0;
  isSplashScreenHidden = false;
  readonly loggedErrors: unknown[] = [];
  private readonly foregroundListeners = new Set<() => void>();
  private readonly linkListeners = new Set<(url: string) => void>();

  emitLink(url: string): void {
    this.linkListeners.forEach((listener) => listener(url));
  }

  emitForeground(): void {
    this.foregroundListeners.forEach((listener) => listener());
  }

  readonly subscribeToForeground = (listener: () => void): (() => void) => {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  };

  readonly subscribeToLinks = (listener: (url: string) => void): (() => void) => {
    this.linkListeners.add(listener);
    return () => this.linkListeners.delete(listener);
  };

  readonly openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };

  readonly hideSplashScreen = (): void => {
    this.isSplashScreenHidden = true;
  };

  readonly playSuccessHaptic = (): void => {
    this.hapticCount += 1;
  };

  readonly logError = (error: unknown): void => {
    this.loggedErrors.push(error);
  };
}
