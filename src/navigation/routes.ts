import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { ReportPeriod } from '../domain/expenses/reportPeriod';
import type { AppParams } from './areas/appRoutes';
import type { DocumentParams } from './areas/documentRoutes';
import type { DrivingParams } from './areas/drivingRoutes';
import type { ExpenseParams } from './areas/expenseRoutes';
import type { ImportParams } from './areas/importRoutes';
import type { MaintenanceParams } from './areas/maintenanceRoutes';
import type { OdometerParams } from './areas/odometerRoutes';
import type { PlanParams } from './areas/planRoutes';
import type { RecurringParams } from './areas/recurringRoutes';
import type { ReportParams } from './areas/reportRoutes';
import type { VehicleParams } from './areas/vehicleRoutes';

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

/** A route carries the ids of stored rows, never the rows, which can change while its screen is open. */
export type StackParams = AppParams &
  DocumentParams &
  DrivingParams &
  ExpenseParams &
  ImportParams &
  MaintenanceParams &
  OdometerParams &
  RecurringParams &
  PlanParams &
  ReportParams &
  VehicleParams;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export interface ScreenDefinition<Name extends keyof StackParams> {
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** A modal screen slides up from the bottom and has no back gesture. */
  isModal?: boolean;
  /** Routes with different ids are separate screens in the stack. */
  getId?: (route: { params: Readonly<StackParams[Name]> }) => string | undefined;
}

export type ScreenDefinitions<Names extends keyof StackParams> = { [Name in Names]: ScreenDefinition<Name> };

export function useAppNavigation(): StackNavigationProp<StackParams> {
  return useNavigation();
}
