import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';

/** While the screen has focus, keeps the display awake, allows rotation and suppresses reminder banners. */
export function useDrivingSession(): void {
  const { display, notificationScheduler, system } = useServices();
  const themePreference = useAppState(({ settings }) => settings.theme);

  useFocusEffect(
    useCallback(() => {
      function setSessionActive(isActive: boolean): void {
        display.setKeptAwake(isActive).catch(system.logError);
        display.setRotationAllowed(isActive).catch(system.logError);
        // The iOS status bar follows the color scheme, and Driving Mode is dark in every theme.
        if (Platform.OS === 'ios') display.setColorScheme(isActive ? 'dark' : themePreference);
        notificationScheduler.setBannersSuppressed(isActive);
      }

      setSessionActive(true);
      return () => setSessionActive(false);
    }, [display, notificationScheduler, system, themePreference]),
  );
}
