import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { hide } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import type { System } from '../system';

function logError(error: unknown): void {
  console.warn(error);
}

// `getInitialURL` returns the same URL for the life of the process.
let hasReadInitialUrl = false;

function subscribeToLinks(listener: (url: string) => void): () => void {
  if (!hasReadInitialUrl) {
    hasReadInitialUrl = true;
    Linking.getInitialURL()
      .then((url) => url && listener(url))
      .catch(logError);
  }
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export const deviceSystem: System = {
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToLinks,
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: hide,
  playSuccessHaptic: () => {
    notificationAsync(NotificationFeedbackType.Success).catch(logError);
  },
  logError,
};
