import { useDialogs } from '../../../components/overlay/DialogProvider';
import { findFillEconomy } from '../../../db/fuel/fillQueries';
import { formatList, joinDetails } from '../../../domain/common/text';
import { findCost, isIncompleteFill, type Expense } from '../../../domain/expenses/expense';
import type { ExpenseValues } from '../../../domain/expenses/expenseForm';
import { isAdditive } from '../../../domain/fuel/energyType';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useRuntime';
import { deleteExpense, saveExpense } from '../../../services/expenses/expenseService';
import type { FormOutcome } from '../../common/FormScreen';
import { getFuelTerms } from '../../fuel/fuelTerms';
import { useEconomyFormatter } from '../../fuel/useEconomyFormatter';
import { useOdometerChecks } from '../../odometer/useOdometerChecks';
import type { ExpenseEditor } from './useExpenseForm';

interface ExpenseActions {
  submitExpense: (values: ExpenseValues) => Promise<FormOutcome>;
  confirmAndDeleteExpense: (expense: Expense) => Promise<FormOutcome>;
}

export function useExpenseActions({ vehicle, storedExpense, expenseId }: ExpenseEditor): ExpenseActions {
  const services = useServices();
  const { formatDate, formatMoney } = useFormatter();
  const formatEconomy = useEconomyFormatter(vehicle);
  const { requestChoice, requestConfirmation } = useDialogs();
  const { showSuccess } = useFeedback();
  const { checkEntryReading } = useOdometerChecks();

  /** Asks when a fill that had only an amount is completed. Resolves to null when the owner cancels. */
  async function checkFullTank({
    energyType,
    quantity,
    odometer,
    isFullTank,
  }: ExpenseValues): Promise<boolean | null> {
    if (!energyType || isAdditive(energyType) || !storedExpense || !isIncompleteFill(storedExpense))
      return isFullTank;
    if ((quantity ?? odometer) === null || isFullTank !== storedExpense.isFullTank) return isFullTank;
    return requestChoice({
      title: getFuelTerms(energyType).fullFillQuestion,
      message: 'Your economy figure depends on the answer.',
      choices: [
        { label: 'Yes', value: true },
        { label: 'No', value: false, variant: 'secondary' },
      ],
    });
  }

  /** The expense is already stored, so a failure to read its economy is only logged. */
  async function describeEconomy(expense: Expense): Promise<string | null> {
    const economy = await services.database
      .read((sql) => findFillEconomy(sql, vehicle, expense))
      .catch(services.system.logError);
    if (!economy) return null;
    const text = formatList(economy.totals.map((total) => formatEconomy(total).text));
    return economy.isAverage ? `Average ${text}` : text;
  }

  async function submitExpense(values: ExpenseValues): Promise<FormOutcome> {
    const { attachments, repeat, ...details } = values;
    const storedEntry = vehicle.id === storedExpense?.vehicleId ? storedExpense : undefined;
    const readingCheck = await checkEntryReading(vehicle, details, storedEntry);
    const isFullTank = readingCheck && (await checkFullTank(values));
    if (isFullTank === null) return 'cancelled';

    const expense = { ...storedExpense, ...details, ...readingCheck, id: expenseId, isFullTank };
    const savedExpense = await saveExpense(services, expense, attachments, repeat);
    showSuccess(joinDetails(['Expense saved', await describeEconomy(savedExpense)]));
    return 'done';
  }

  async function confirmAndDeleteExpense(expense: Expense): Promise<FormOutcome> {
    const cost = findCost(expense);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this expense?',
      message: `This removes ${cost ? formatMoney(cost) : 'the entry'} on ${formatDate(expense.date)} from your list and totals.`,
      confirmLabel: 'Delete expense',
      isDestructive: true,
    });
    if (!isConfirmed) return 'cancelled';
    await deleteExpense(services, expense.id);
    showSuccess('Expense deleted');
    return 'done';
  }

  return { submitExpense, confirmAndDeleteExpense };
}
