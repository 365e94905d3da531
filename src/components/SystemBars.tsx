import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useColorSchemeName } from '../theme/theme';

/**
 * Gives Android's status bar and navigation buttons contrast against the current theme. The iOS 27 SDK ignores
 * `StatusBar`, so app.json lets the iOS status bar follow `Display.setColorScheme` instead.
 */
export function SystemBars(): ReactNode {
  const contentStyle = useColorSchemeName() === 'light' ? 'dark' : 'light';
  if (Platform.OS === 'ios') return null;
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
