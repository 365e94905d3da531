import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFullScreenDisplay } from '../../hooks/useFullScreenDisplay';
import { useServices } from '../../hooks/useRuntime';

/** While the screen has focus, keeps the display awake, allows rotation and suppresses reminder banners. */
export function useDrivingSession(): void {
  const { notificationScheduler } = useServices();
  const setFullScreen = useFullScreenDisplay();

  useFocusEffect(
    useCallback(() => {
      function setSessionActive(isActive: boolean): void {
        setFullScreen(isActive);
        notificationScheduler.setBannersSuppressed(isActive);
      }

      setSessionActive(true);
      return () => setSessionActive(false);
    }, [notificationScheduler, setFullScreen]),
  );
}
