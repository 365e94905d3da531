import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorSchemeName } from '../theme/theme';

/** Gives the status bar and Android's navigation buttons contrast against the current theme. */
export function SystemBars(): ReactNode {
  const contentStyle = useColorSchemeName() === 'light' ? 'dark' : 'light';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
