import { DefaultTheme, findFocusedRoute, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { useAppState } from '../hooks/useAppState';
import { useColorSchemeName, usePalette } from '../theme/theme';
import { APP_SCREENS } from './areas/appRoutes';
import { DOCUMENT_SCREENS } from './areas/documentRoutes';
import { DRIVING_SCREENS } from './areas/drivingRoutes';
import { EXPENSE_SCREENS } from './areas/expenseRoutes';
import { IMPORT_SCREENS } from './areas/importRoutes';
import { MAINTENANCE_SCREENS } from './areas/maintenanceRoutes';
import { ODOMETER_SCREENS } from './areas/odometerRoutes';
import { PLAN_SCREENS } from './areas/planRoutes';
import { RECURRING_SCREENS } from './areas/recurringRoutes';
import { REPORT_SCREENS } from './areas/reportRoutes';
import { VEHICLE_SCREENS } from './areas/vehicleRoutes';
import type { ScreenDefinition, ScreenDefinitions, StackParams } from './routes';

const Stack = createStackNavigator<StackParams>();

const SCREENS: ScreenDefinitions<keyof StackParams> = {
  ...APP_SCREENS,
  ...DOCUMENT_SCREENS,
  ...DRIVING_SCREENS,
  ...EXPENSE_SCREENS,
  ...IMPORT_SCREENS,
  ...MAINTENANCE_SCREENS,
  ...ODOMETER_SCREENS,
  ...RECURRING_SCREENS,
  ...PLAN_SCREENS,
  ...REPORT_SCREENS,
  ...VEHICLE_SCREENS,
};
const SCREEN_NAMES = Object.keys(SCREENS) as (keyof StackParams)[];

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
  // A detached screen and its lists would be attached and laid out again while the form closes.
  detachPreviousScreen: false,
};

function renderScreen<Name extends keyof StackParams>(name: Name, isMotionReduced: boolean): ReactNode {
  const { getComponent, getId, isModal }: ScreenDefinition<Name> = SCREENS[name];
  const options = isModal ? MODAL_OPTIONS : {};
  return (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      getId={getId}
      options={isMotionReduced ? { ...options, animation: 'none' } : options}
    />
  );
}

function useNavigationTheme(): Theme {
  const { background } = usePalette();
  return {
    ...DefaultTheme,
    dark: useColorSchemeName() === 'dark',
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
        layout={({ state, children }) => (
          <>
            {children}
            <DoubleTapGuard key={findFocusedRoute(state)?.key} />
          </>
        )}
      >
        {SCREEN_NAMES.map((name) => renderScreen(name, isMotionReduced))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
