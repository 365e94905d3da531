import { RecurringExpenseFormScreen } from '../../screens/recurring/RecurringExpenseFormScreen';
import { RecurringExpensesScreen } from '../../screens/recurring/RecurringExpensesScreen';
import type { ScreenDefinitions } from '../routes';

export type RecurringParams = {
  /** Without `vehicleId`, lists the series of all vehicles. */
  RecurringExpenses: { vehicleId?: string };
  RecurringExpenseForm: { recurringExpenseId: string };
};

export const RECURRING_SCREENS: ScreenDefinitions<keyof RecurringParams> = {
  RecurringExpenses: { getComponent: () => RecurringExpensesScreen },
  RecurringExpenseForm: { getComponent: () => RecurringExpenseFormScreen, isModal: true },
};
