import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppState } from '../hooks/useAppState';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ChecklistEditorScreen } from '../screens/checklist/ChecklistEditorScreen';
import { ChecklistItemFormScreen } from '../screens/checklist/ChecklistItemFormScreen';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen';
import { WidgetEditorScreen } from '../screens/dashboard/WidgetEditorScreen';
import { DocumentFormScreen } from '../screens/documents/DocumentFormScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { DrivingModeScreen } from '../screens/driving/DrivingModeScreen';
import { ExpenseFormScreen } from '../screens/expenses/form/ExpenseFormScreen';
import { loadImportScreen } from '../screens/import/loadImportScreen';
import { MarkDoneScreen } from '../screens/maintenance/MarkDoneScreen';
import { RecordFormScreen } from '../screens/maintenance/RecordFormScreen';
import { ReminderFormScreen } from '../screens/maintenance/ReminderFormScreen';
import { OdometerFormScreen } from '../screens/odometer/OdometerFormScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ConnectionSoundScreen } from '../screens/sound/ConnectionSoundScreen';
import { VehicleDetailScreen } from '../screens/vehicles/VehicleDetailScreen';
import { VehicleFormScreen } from '../screens/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { VinDecodeScreen } from '../screens/vin/VinDecodeScreen';
import { useColorSchemeName, usePalette } from '../theme/theme';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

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
      >
        <Stack.Group screenOptions={isMotionReduced ? { animation: 'none' } : {}}>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Import" getComponent={loadImportScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="ConnectionSound" component={ConnectionSoundScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="ChecklistEditor" component={ChecklistEditorScreen} />
          <Stack.Screen name="Vehicles" component={VehiclesScreen} />
          <Stack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
          <Stack.Screen name="VinDecode" component={VinDecodeScreen} />
          <Stack.Screen
            name="DocumentViewer"
            component={DocumentViewerScreen}
            getId={({ params }) => params.documentId}
          />
        </Stack.Group>
        <Stack.Group
          screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom', gestureEnabled: false }}
        >
          <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
          <Stack.Screen name="OdometerForm" component={OdometerFormScreen} />
          <Stack.Screen name="ChecklistItemForm" component={ChecklistItemFormScreen} />
          <Stack.Screen name="DrivingMode" component={DrivingModeScreen} />
          <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
          <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
          <Stack.Screen
            name="ReminderForm"
            component={ReminderFormScreen}
            getId={({ params }) => params.reminder?.id}
          />
          <Stack.Screen name="MarkDone" component={MarkDoneScreen} />
          <Stack.Screen name="RecordForm" component={RecordFormScreen} />
          <Stack.Screen name="DocumentForm" component={DocumentFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
