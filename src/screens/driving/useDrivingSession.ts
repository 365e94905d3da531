import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../hooks/useRuntime';

/** While the screen has focus, keeps the display awake, allows rotation and suppresses reminder banners. */
export function useDrivingSession(): void {
  const { display, notificationScheduler, system } = useServices();

  useFocusEffect(
    useCallback(() => {
      function setSessionActive(isActive: boolean): void {
        display.setKeptAwake(isActive).catch(system.logError);
        display.setRotationAllowed(isActive).catch(system.logError);
        notificationScheduler.setBannersSuppressed(isActive);
      }

      setSessionActive(true);
      return () => setSessionActive(false);
    }, [display, notificationScheduler, system]),
  );
}
