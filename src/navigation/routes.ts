import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Expense, ExpenseCategory } from '../domain/expenses/expense';
import type { RecordWithCost } from '../domain/maintenanceRecord';
import type { Reminder } from '../domain/reminders/reminder';
import type { Vehicle } from '../domain/vehicle';
import type { Widget } from '../domain/widgets';

export type ExpensesSegment = 'list' | 'summary' | 'fuel';
export type MaintenanceSegment = 'reminders' | 'history';

export type TabParams = {
  Dashboard: undefined;
  Maintenance: { segment: MaintenanceSegment } | undefined;
  Expenses: { segment?: ExpensesSegment; showsAllVehicles?: boolean } | undefined;
  Documents: undefined;
};

/** A form receives the entity that it edits, so that it opens without a loading state. */
export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  About: undefined;
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };

  VehicleForm: { vehicle?: Vehicle } | undefined;
  OdometerForm: { vehicle: Vehicle };
  WidgetEditor: { widgets: Widget[] };
  ExpenseForm: { vehicle: Vehicle; category?: ExpenseCategory; expense?: Expense };
  ReminderForm: { vehicle: Vehicle; reminder?: Reminder };
  MarkDone: { vehicle: Vehicle; reminder: Reminder };
  RecordForm: { vehicle: Vehicle; record?: RecordWithCost };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation();
}
