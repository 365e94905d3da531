import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { MaintenanceScreen } from '../screens/maintenance/MaintenanceScreen';
import { useNotificationTaps } from '../screens/notifications/useNotificationTaps';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';
import { useFormRecovery } from './useFormRecovery';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useNotificationTaps();
  useExternalNavigation();
  useFormRecovery();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" getComponent={() => DashboardScreen} />
      <Tab.Screen name="Maintenance" getComponent={() => MaintenanceScreen} />
      <Tab.Screen name="Expenses" getComponent={() => ExpensesScreen} />
      <Tab.Screen name="Documents" getComponent={() => DocumentsScreen} />
    </Tab.Navigator>
  );
}
