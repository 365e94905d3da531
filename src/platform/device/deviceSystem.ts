import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import type { System } from '../system';

function logError(error: unknown): void {
  console.warn(error);
}

export const deviceSystem: System = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: hide,
  playSuccessHaptic: () => {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
  logError,
};
