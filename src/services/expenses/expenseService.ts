import { moveAttachmentsToRecord, replaceAttachments } from '../../db/attachments/attachmentRepository';
import type { SqlWriter } from '../../db/database';
import { deleteExpenseRow, findExpense, upsertExpense } from '../../db/expenses/expenseRepository';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { upsertServiceRecord } from '../../db/maintenance/serviceRecordRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { getEarlierDate } from '../../domain/common/calendarDate';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../domain/expenses/expense';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import { NO_REPEAT } from '../../domain/recurring/repeat';
import { deleteWithAttachments, writeWithAttachments } from '../attachments/attachmentService';
import { startRecurringExpense } from '../recurring/recurringExpenseService';
import { getToday, type Services } from '../services';

type RequiredExpenseField = 'vehicleId' | 'date' | 'category' | 'amountHundredths' | 'currency';

/** Stores a Service expense as the cost of a new service record without jobs, which takes its reading and note. */
async function addServiceRecordFor(
  sql: SqlWriter,
  { generateId }: Services,
  expense: Expense,
): Promise<Expense> {
  const { vehicleId, date, odometer, isOdometerConfirmed, category, note, importBatchId, createdAt } =
    expense;
  const id = generateId();
  await upsertServiceRecord(sql, {
    id,
    vehicleId,
    date,
    odometer,
    isOdometerConfirmed,
    category,
    workshop: null,
    notes: note,
    importBatchId,
    createdAt,
  });
  return { ...expense, odometer: null, isOdometerConfirmed: false, note: null, serviceRecordId: id };
}

/**
 * Inserts the expense, or replaces the one with its `id`. A fill without an `energyType` gets the vehicle's main one.
 * The cost of a stored service record is changed with `saveServiceRecord` instead. Omitting `attachments` keeps them.
 */
export function saveExpense(
  services: Services,
  details: Pick<Expense, RequiredExpenseField> & Partial<Expense>,
  attachments?: Attachment[],
  repeat = NO_REPEAT,
): Promise<Expense> {
  const { clock, generateId } = services;
  const today = getToday(services);
  return writeWithAttachments(services, attachments, async (sql) => {
    const vehicle = await getVehicle(sql, details.vehicleId);
    let expense: Expense = {
      id: generateId(),
      createdAt: clock.getNow().toISOString(),
      ...EMPTY_EXPENSE_DETAILS,
      ...details,
      energyType: details.category === 'fuel' ? (details.energyType ?? getMainEnergyType(vehicle)) : null,
    };
    const storedExpense = await findExpense(sql, expense.id);
    const changeDate = getEarlierDate(expense.date, storedExpense?.date);

    async function writeExpense(): Promise<void> {
      if (expense.category === 'service') expense = await addServiceRecordFor(sql, services, expense);
      await upsertExpense(sql, expense);
    }

    const change = { vehicleId: vehicle.id, previousVehicleId: storedExpense?.vehicleId, changeDate, today };
    await changeVehicleHistory(sql, change, writeExpense);
    const { id: expenseId, serviceRecordId } = expense;
    if (serviceRecordId) await moveAttachmentsToRecord(sql, expenseId, serviceRecordId);
    await replaceAttachments(sql, serviceRecordId ? { serviceRecordId } : { expenseId }, attachments);
    await startRecurringExpense(sql, services, expense, repeat);
    return expense;
  });
}

/** Does nothing when the expense is already deleted. */
export function deleteExpense(services: Services, expenseId: string): Promise<void> {
  return deleteWithAttachments(services, async (sql) => {
    const expense = await findExpense(sql, expenseId);
    if (!expense) return;
    const change = { vehicleId: expense.vehicleId, changeDate: expense.date, today: getToday(services) };
    await changeVehicleHistory(sql, change, () => deleteExpenseRow(sql, expenseId));
  });
}
