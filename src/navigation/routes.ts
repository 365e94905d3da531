import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ChecklistItem } from '../domain/checklist/checklist';
import type { CalendarDate } from '../domain/common/calendarDate';
import type { Widget } from '../domain/dashboard/widgets';
import type { VehicleDocument } from '../domain/documents/document';
import type { DocumentFields } from '../domain/documents/documentForm';
import type { Expense, ExpenseCategory } from '../domain/expenses/expense';
import type { ReportPeriod } from '../domain/expenses/reportPeriod';
import type { Reminder } from '../domain/maintenance/reminder';
import type { RecordWithCost } from '../domain/maintenance/serviceRecord';
import type { Vehicle } from '../domain/vehicles/vehicle';
import type { VehicleFields } from '../domain/vehicles/vehicleForm';
import type { VinDecode } from '../domain/vin/decodeVin';
import type { PhotoFailure } from '../services/documents/documentDraft';

export type ExpensesSegment = 'list' | 'summary' | 'fuel';
export type MaintenanceSegment = 'reminders' | 'history';

export type TabParams = {
  Dashboard: undefined;
  Maintenance: { segment: MaintenanceSegment } | undefined;
  /** The filters are parameters, so that a link from another screen resets them. */
  Expenses:
    | {
        segment?: ExpensesSegment;
        showsAllVehicles?: boolean;
        category?: ExpenseCategory;
        searchText?: string;
        period?: ReportPeriod;
      }
    | undefined;
  Documents: undefined;
};

/** A form receives the entity that it edits, so that it opens without a loading state. */
export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  About: undefined;
  Import: undefined;
  ConnectionSound: undefined;
  Checklist: undefined;
  ChecklistEditor: undefined;
  Chat: undefined;
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  /** `formVin` is the VIN in the open vehicle form, which then receives the result. */
  VinDecode: { formVin: string } | undefined;
  DocumentViewer: { documentId: string };

  VehicleForm: { vehicle?: Vehicle; decode?: VinDecode | null; recoveredFields?: VehicleFields } | undefined;
  DrivingMode: undefined;
  ChecklistItemForm: { item: ChecklistItem } | undefined;
  OdometerForm: { vehicle: Vehicle };
  WidgetEditor: { widgets: Widget[] };
  ExpenseForm: { vehicle: Vehicle; category?: ExpenseCategory; expense?: Expense };
  ReminderForm: { vehicle: Vehicle; reminder?: Reminder };
  MarkDone: { vehicle: Vehicle; reminder: Reminder; hasRecentReading: boolean };
  RecordForm: { vehicle: Vehicle; record?: RecordWithCost };
  DocumentForm: {
    vehicle: Vehicle;
    document?: VehicleDocument;
    /** The suggested expiry date of a renewal. */
    renewalDate?: CalendarDate;
    /** The state from before Android restarted the app while the picker is open. */
    recoveredFields?: DocumentFields;
    photoFailure?: PhotoFailure;
  };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation();
}
