import type { ExpenseCategory } from '../../domain/expenses/expense';
import { ExpenseFormScreen } from '../../screens/expenses/form/ExpenseFormScreen';
import type { ScreenDefinitions } from '../routes';

export type ExpenseParams = {
  /** `startsScan` opens Scan receipt together with the form. */
  ExpenseForm: { vehicleId: string; category?: ExpenseCategory; expenseId?: string; startsScan?: boolean };
};

export const EXPENSE_SCREENS: ScreenDefinitions<keyof ExpenseParams> = {
  ExpenseForm: { getComponent: () => ExpenseFormScreen, isModal: true },
};
