import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useAppState } from './useAppState';
import { useServices } from './useRuntime';

/** Returns a function that keeps the display awake and allows rotation for a dark, full-screen view, or undoes that. */
export function useFullScreenDisplay(): (isFullScreen: boolean) => void {
  const { display, system } = useServices();
  const themePreference = useAppState(({ settings }) => settings.theme);

  return useCallback(
    (isFullScreen) => {
      display.setKeptAwake(isFullScreen).catch(system.logError);
      display.setRotationAllowed(isFullScreen).catch(system.logError);
      // The iOS status bar follows the color scheme, and the view is dark in every theme.
      if (Platform.OS === 'ios') display.setColorScheme(isFullScreen ? 'dark' : themePreference);
    },
    [display, system, themePreference],
  );
}
