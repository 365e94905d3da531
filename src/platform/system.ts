export interface System {
  /** Calls `listener` whenever the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void;
  /** Calls `listener` with each URL that opens the app, and once with the one that launched it. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  hideSplashScreen: () => void;
  playSuccessHaptic: () => void;
  /** Writes a handled error to the device log. */
  logError: (error: unknown) => void;
}
