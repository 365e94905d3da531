import type { SqlWriter } from '../../db/database';
import { deleteExpenseRow, findRecordExpense, upsertExpense } from '../../db/expenses/expenseRepository';
import { upsertReminder } from '../../db/maintenance/reminderRepository';
import {
  deleteMaintenanceRecord,
  upsertMaintenanceRecord,
} from '../../db/maintenance/serviceRecordRepository';
import { raiseOdometerForEntry } from '../../db/odometer/odometerRepository';
import { getVehicle, updateVehicle } from '../../db/vehicles/vehicleRepository';
import type { Money } from '../../domain/common/money';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../domain/expenses/expense';
import type { Reminder } from '../../domain/maintenance/reminder';
import { rollReminderForward } from '../../domain/maintenance/rollReminderForward';
import type {
  MaintenanceRecord,
  RecordDetails,
  RecordWithCost,
} from '../../domain/maintenance/serviceRecord';
import type { Services } from '../services';

/** What `undoCompletion` needs to reverse a `completeReminder` call. */
export interface Completion {
  record: RecordWithCost;
  previousReminder: Reminder;
  previousOdometer: number;
}

/** Returns the expense that holds the `cost` of `record`. */
export function createRecordExpense(
  record: MaintenanceRecord,
  cost: Money,
  { id, createdAt }: Pick<Expense, 'id' | 'createdAt'>,
): Expense {
  return {
    ...EMPTY_EXPENSE_DETAILS,
    ...cost,
    id,
    createdAt,
    vehicleId: record.vehicleId,
    date: record.date,
    category: 'service',
    odometer: record.odometer,
    note: record.title,
    maintenanceRecordId: record.id,
  };
}

async function writeRecord(
  sql: SqlWriter,
  { clock, generateId }: Services,
  { cost, ...record }: RecordWithCost,
): Promise<void> {
  await raiseOdometerForEntry(sql, 'maintenanceRecords', record);
  await upsertMaintenanceRecord(sql, record);

  const storedExpense = await findRecordExpense(sql, record.id);
  if (!cost) {
    if (storedExpense) await deleteExpenseRow(sql, storedExpense.id);
    return;
  }
  const identity = storedExpense ?? { id: generateId(), createdAt: clock.getNow().toISOString() };
  await upsertExpense(sql, createRecordExpense(record, cost, identity));
}

/** Inserts or replaces the record, and creates, updates or deletes the expense that holds its cost. */
export function saveMaintenanceRecord(services: Services, record: RecordWithCost): Promise<void> {
  return services.database.write((sql) => writeRecord(sql, services, record));
}

/** Creates the record of the work, and rolls the reminder forward or marks it done. */
export function completeReminder(
  services: Services,
  reminder: Reminder,
  details: RecordDetails,
): Promise<Completion> {
  const record = {
    ...details,
    id: services.generateId(),
    vehicleId: reminder.vehicleId,
    reminderId: reminder.id,
  };
  return services.database.write(async (sql) => {
    const vehicle = await getVehicle(sql, reminder.vehicleId);
    await writeRecord(sql, services, record);
    await upsertReminder(
      sql,
      rollReminderForward(reminder, { date: record.date, odometer: record.odometer ?? vehicle.odometer }),
    );
    return { record, previousReminder: reminder, previousOdometer: vehicle.odometer };
  });
}

export function undoCompletion(
  { database }: Services,
  { record, previousReminder, previousOdometer }: Completion,
): Promise<void> {
  return database.write(async (sql) => {
    await deleteMaintenanceRecord(sql, record.id);
    await upsertReminder(sql, previousReminder);
    const vehicle = await getVehicle(sql, record.vehicleId);
    if (vehicle.odometer === record.odometer)
      await updateVehicle(sql, vehicle.id, { odometer: previousOdometer });
  });
}
