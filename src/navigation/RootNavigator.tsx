import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppState } from '../hooks/useAppState';
import { WidgetEditorScreen } from '../screens/dashboard/WidgetEditorScreen';
import { ExpenseFormScreen } from '../screens/expenses/form/ExpenseFormScreen';
import { MarkDoneScreen } from '../screens/maintenance/MarkDoneScreen';
import { RecordFormScreen } from '../screens/maintenance/RecordFormScreen';
import { ReminderFormScreen } from '../screens/maintenance/ReminderFormScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { OdometerFormScreen } from '../screens/vehicles/OdometerFormScreen';
import { VehicleDetailScreen } from '../screens/vehicles/VehicleDetailScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { usePalette, useThemeName } from '../theme/theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

function useNavigationTheme(): Theme {
  const { background } = usePalette();
  return {
    ...DefaultTheme,
    dark: useThemeName() !== 'light',
    colors: { ...DefaultTheme.colors, background },
  };
}

export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useAppState(({ settings }) => settings.hasCompletedOnboarding);
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Group screenOptions={isMotionReduced ? { animation: 'none' } : {}}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Vehicles" component={VehiclesScreen} />
          <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
        </Stack.Group>
        <Stack.Group
          screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom', gestureEnabled: false }}
        >
          <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
          <Stack.Screen name="OdometerForm" component={OdometerFormScreen} />
          <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
          <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
          <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
          <Stack.Screen name="MarkDone" component={MarkDoneScreen} />
          <Stack.Screen name="RecordForm" component={RecordFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
