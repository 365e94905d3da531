import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useDialogs } from '../../../components/overlay/DialogProvider';
import { deleteExpenseRow } from '../../../db/expenses/expenseRepository';
import { findCost, type Expense, type ExpenseCategory } from '../../../domain/expenses/expense';
import {
  createExpenseSchema,
  QUANTITY_FRACTION_DIGITS,
  type ExpenseDetails,
  type ExpenseFields,
} from '../../../domain/expenses/expenseForm';
import {
  findDisplayQuantity,
  getFuelUnit,
  getStoredUnit,
  type FuelUnit,
} from '../../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useAppState, useSettings, useToday } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useRuntime';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { saveExpense } from '../../../services/expenses/expenseService';
import type { FormOutcome } from '../../common/FormScreen';
import { useOdometerChecks } from '../../odometer/useOdometerChecks';

export type ExpenseControl = Control<ExpenseFields, unknown, ExpenseDetails>;

export interface ExpenseFormProps {
  vehicle: Vehicle;
  category?: ExpenseCategory;
  expense?: Expense;
}

interface ExpenseForm {
  form: UseFormReturn<ExpenseFields, unknown, ExpenseDetails>;
  /** The vehicle that is selected in the form. */
  vehicle: Vehicle;
  fuelUnit: FuelUnit;
  selectVehicle: (vehicleId: string) => void;
  submitExpense: (details: ExpenseDetails) => Promise<FormOutcome>;
  confirmAndDeleteExpense: (storedExpense: Expense) => Promise<FormOutcome>;
}

export function useExpenseForm({
  vehicle: initialVehicle,
  category = 'fuel',
  expense,
}: ExpenseFormProps): ExpenseForm {
  const services = useServices();
  const vehicles = useAppState((state) => state.vehicles);
  const { volumeUnit } = useSettings();
  const today = useToday();
  const { formatAmountInput, formatDate, formatMoney, formatNumberInput } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkEntryReading } = useOdometerChecks();

  const storedCost = expense && findCost(expense);

  function getVehicle(vehicleId: string): Vehicle {
    return vehicles.find(({ id }) => id === vehicleId) ?? initialVehicle;
  }

  function getVehicleFuelUnit(vehicleId: string): FuelUnit {
    return getFuelUnit(
      getStoredUnit(getVehicle(vehicleId), vehicleId === expense?.vehicleId ? expense : undefined),
      volumeUnit,
    );
  }

  const form = useSchemaForm(
    createExpenseSchema({ region: services.region, getVehicleFuelUnit, storedExpense: expense }),
    {
      vehicleId: initialVehicle.id,
      date: expense?.date ?? today,
      category: expense?.category ?? category,
      amount: storedCost ? formatAmountInput(storedCost) : '',
      currency: expense?.currency ?? initialVehicle.currency,
      quantity: formatNumberInput(
        expense && findDisplayQuantity(expense, getVehicleFuelUnit(expense.vehicleId)),
        QUANTITY_FRACTION_DIGITS,
      ),
      odometer: formatNumberInput(expense?.odometer),
      isFullTank: expense?.isFullTank ?? true,
      hasMissedFill: expense?.hasMissedFill ?? false,
      note: expense?.note ?? '',
    },
  );
  const vehicle = getVehicle(useWatch({ control: form.control, name: 'vehicleId' }));

  function selectVehicle(vehicleId: string): void {
    const usesDefaultCurrency = !expense && form.getValues('currency') === vehicle.currency;
    if (usesDefaultCurrency) form.setValue('currency', getVehicle(vehicleId).currency);
    form.setValue('vehicleId', vehicleId, { shouldDirty: true });
  }

  async function submitExpense(details: ExpenseDetails): Promise<FormOutcome> {
    const check = await checkEntryReading(
      vehicle,
      details,
      vehicle.id === expense?.vehicleId ? expense : undefined,
    );
    if (!check) return 'cancelled';
    await saveExpense(services, { ...expense, ...details, ...check });
    showSuccess('Expense saved');
    return 'done';
  }

  async function confirmAndDeleteExpense(storedExpense: Expense): Promise<FormOutcome> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this expense?',
      message: `This removes ${storedCost ? formatMoney(storedCost) : 'the fill'} on ${formatDate(storedExpense.date)} from your list and totals.`,
      confirmLabel: 'Delete expense',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await services.database.write((sql) => deleteExpenseRow(sql, storedExpense.id));
    showSuccess('Expense deleted');
    return 'done';
  }

  return {
    form,
    vehicle,
    fuelUnit: getVehicleFuelUnit(vehicle.id),
    selectVehicle,
    submitExpense,
    confirmAndDeleteExpense,
  };
}
