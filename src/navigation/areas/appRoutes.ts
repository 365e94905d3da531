import type { NavigatorScreenParams } from '@react-navigation/native';
import { RecoveredPhotosScreen } from '../../screens/backup/RecoveredPhotosScreen';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenDefinitions, TabParams } from '../routes';
import { TabNavigator } from '../TabNavigator';

export type AppParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  About: undefined;
  RecoveredPhotos: undefined;
  Chat: undefined;
};

export const APP_SCREENS: ScreenDefinitions<keyof AppParams> = {
  Onboarding: { getComponent: () => OnboardingScreen },
  Tabs: { getComponent: () => TabNavigator },
  Settings: { getComponent: () => SettingsScreen },
  About: { getComponent: () => AboutScreen },
  RecoveredPhotos: { getComponent: () => RecoveredPhotosScreen },
  Chat: { getComponent: () => ChatScreen },
};
