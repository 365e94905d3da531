import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { RepeatInterval } from '../../domain/recurring/recurringExpense';
import { ExpenseFormScreen } from '../../screens/expenses/form/ExpenseFormScreen';
import type { ScreenDefinitions } from '../routes';

export type ExpenseParams = {
  /** `startsScan` opens Scan receipt together with the form. */
  ExpenseForm: {
    vehicleId: string;
    category?: ExpenseCategory;
    expenseId?: string;
    startsScan?: boolean;
    repeatInterval?: RepeatInterval;
  };
};

export const EXPENSE_SCREENS: ScreenDefinitions<keyof ExpenseParams> = {
  ExpenseForm: { getComponent: () => ExpenseFormScreen, isModal: true },
};
