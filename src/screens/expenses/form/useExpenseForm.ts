import { useState } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import type { Attachment } from '../../../domain/attachments/attachment';
import type { Expense, ExpenseCategory } from '../../../domain/expenses/expense';
import {
  createBlankFields,
  toExpenseFields,
  type ExpenseFields,
  type FieldContext,
  type FigureName,
} from '../../../domain/expenses/expenseFields';
import { createExpenseSchema, type ExpenseValues } from '../../../domain/expenses/expenseForm';
import type { EnergyType } from '../../../domain/fuel/energyType';
import { recalculateFigures } from '../../../domain/fuel/fillFigures';
import type { RepeatInterval } from '../../../domain/recurring/recurringExpense';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useSettings, useToday, useVehicle } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

export type ExpenseControl = Control<ExpenseFields, unknown, ExpenseValues>;

/** The rows that the form loads. */
export interface ExpenseFormData {
  vehicle: Vehicle;
  lastEnergyType: EnergyType;
  storedExpense?: Expense;
  attachments: Attachment[];
  /** Preselected for a new recurring expense. */
  repeatInterval?: RepeatInterval;
}

/** The state that the parts of the expense form share. */
export interface ExpenseEditor {
  form: UseFormReturn<ExpenseFields, unknown, ExpenseValues>;
  context: FieldContext;
  initialFields: ExpenseFields;
  /** The vehicle that is selected in the form. */
  vehicle: Vehicle;
  storedExpense?: Expense;
  /** The id of the stored expense, or the one that a new expense is saved with. */
  expenseId: string;
  setFields: (changes: Partial<ExpenseFields>) => void;
  /** Updates the calculated figure after the figure `editedName`, or the currency, changed. */
  updateFigures: (editedName?: FigureName) => void;
}

export function useExpenseForm(data: ExpenseFormData, category: ExpenseCategory): ExpenseEditor {
  const { lastEnergyType, storedExpense, attachments, repeatInterval } = data;
  const { region, generateId } = useServices();
  const [expenseId] = useState(() => storedExpense?.id ?? generateId());
  const { volumeUnit } = useSettings();
  const formatter = useFormatter();
  const today = useToday();
  const context = { region, volumeUnit, formatter };
  const initialFields = {
    ...createBlankFields(data.vehicle, { date: today, category, energyType: lastEnergyType }),
    ...(storedExpense && toExpenseFields(storedExpense, context)),
    ...(repeatInterval && { repeat: { interval: repeatInterval, endDate: null } }),
    attachments,
  };
  const form = useSchemaForm(createExpenseSchema({ region, volumeUnit, storedExpense }), initialFields);
  const selectedVehicle = useVehicle(useWatch({ control: form.control, name: 'vehicleId' }));
  // A save updates the store and `data` one after the other. Preferring `data` renders the fields only once.
  const vehicle = selectedVehicle && selectedVehicle.id !== data.vehicle.id ? selectedVehicle : data.vehicle;

  function setFields(changes: Partial<ExpenseFields>): void {
    for (const name of Object.keys(changes) as (keyof ExpenseFields)[]) {
      // Only a field that already shows an error is validated, so that a correction removes the error.
      const shouldValidate = form.getFieldState(name).invalid;
      form.setValue(name, (changes as ExpenseFields)[name], { shouldDirty: true, shouldValidate });
    }
  }

  function updateFigures(editedName?: FigureName): void {
    setFields(recalculateFigures(form.getValues(), context, editedName));
  }

  return { form, context, initialFields, vehicle, storedExpense, expenseId, setFields, updateFigures };
}
