import type { ThemePreference } from '../domain/settings/settings';

export interface Display {
  /** Applies to the system's own views, such as date dialogs, share sheets and the iOS status bar. */
  setColorScheme: (preference: ThemePreference) => void;
  /** Prevents or allows dimming and auto-lock. It does not change the brightness setting. */
  setKeptAwake: (isKeptAwake: boolean) => Promise<void>;
  /** False locks the app to portrait, as it is at launch. */
  setRotationAllowed: (isAllowed: boolean) => Promise<void>;
}
