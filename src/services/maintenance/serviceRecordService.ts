import { listAttachments, replaceAttachments } from '../../db/attachments/attachmentRepository';
import type { SqlWriter } from '../../db/database';
import { deleteExpenseRow, findRecordExpense, upsertExpense } from '../../db/expenses/expenseRepository';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { deleteReminderRow, upsertReminder } from '../../db/maintenance/reminderRepository';
import { replaceJobs } from '../../db/maintenance/serviceJobRepository';
import {
  deleteServiceRecordRow,
  findServiceVisit,
  upsertServiceRecord,
} from '../../db/maintenance/serviceRecordRepository';
import { getVehicle } from '../../db/vehicles/vehicleRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { getEarlierDate, type CalendarDate } from '../../domain/common/calendarDate';
import type { Money } from '../../domain/common/money';
import { joinDetails } from '../../domain/common/text';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../domain/expenses/expense';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { Reminder } from '../../domain/maintenance/reminder';
import {
  isPlainExpense,
  type ServiceRecord,
  type ServiceVisit,
} from '../../domain/maintenance/serviceRecord';
import { deleteWithAttachments, writeWithAttachments } from '../attachments/attachmentService';
import { getToday, type Services } from '../services';

/** Returns the expense that holds the `cost` of `record`. */
export function createRecordExpense(record: ServiceRecord, cost: Money, expenseId: string): Expense {
  const { id: serviceRecordId, vehicleId, date, category, importBatchId, createdAt } = record;
  return {
    ...EMPTY_EXPENSE_DETAILS,
    ...cost,
    id: expenseId,
    serviceRecordId,
    vehicleId,
    date,
    category,
    importBatchId,
    createdAt,
  };
}

/** Returns a visit on `date` that has no job, reading or cost yet. */
export function createEmptyVisit(
  { clock, generateId }: Services,
  vehicleId: string,
  date: CalendarDate,
): ServiceVisit {
  return {
    id: generateId(),
    vehicleId,
    date,
    odometer: null,
    isOdometerConfirmed: false,
    category: 'service',
    workshop: null,
    notes: null,
    importBatchId: null,
    createdAt: clock.getNow().toISOString(),
    jobs: [],
    cost: null,
  };
}

/** Writes `visit` and its linked expense, which keeps its id and its recurring expense. */
async function writeVisit(
  sql: SqlWriter,
  { generateId }: Services,
  visit: ServiceVisit,
  attachments?: Attachment[],
): Promise<void> {
  const { jobs, cost, ...record } = visit;
  const storedExpense = await findRecordExpense(sql, record.id);
  await upsertServiceRecord(sql, record);
  await replaceJobs(sql, [{ id: record.id, jobs }]);
  await replaceAttachments(sql, { serviceRecordId: record.id }, attachments);
  if (cost) {
    const expense = createRecordExpense(record, cost, storedExpense?.id ?? generateId());
    await upsertExpense(sql, { ...expense, recurringExpenseId: storedExpense?.recurringExpenseId ?? null });
  } else if (storedExpense) {
    await deleteExpenseRow(sql, storedExpense.id);
  }
}

/** Replaces `record` by an expense that takes over its reading, texts and attachments. */
async function writePlainExpense(
  sql: SqlWriter,
  { generateId }: Services,
  record: ServiceRecord,
  cost: Money,
  attachments?: Attachment[],
): Promise<void> {
  const storedExpense = await findRecordExpense(sql, record.id);
  const expenseId = storedExpense?.id ?? generateId();
  await upsertExpense(sql, {
    ...createRecordExpense(record, cost, expenseId),
    serviceRecordId: null,
    recurringExpenseId: storedExpense?.recurringExpenseId ?? null,
    odometer: record.odometer,
    isOdometerConfirmed: record.isOdometerConfirmed,
    note: joinDetails([record.workshop, record.notes]) || null,
    energyType:
      record.category === 'fuel' ? getMainEnergyType(await getVehicle(sql, record.vehicleId)) : null,
  });
  await replaceAttachments(
    sql,
    { expenseId },
    attachments ?? (await listAttachments(sql, { serviceRecordId: record.id })),
  );
  await deleteServiceRecordRow(sql, record.id);
}

/**
 * Inserts or replaces the visit with its jobs and its cost, and moves the reminders that the jobs complete.
 * The jobs may refer to `newReminders`, which are inserted in the same transaction.
 */
export function saveServiceRecord(
  services: Services,
  visit: ServiceVisit,
  attachments?: Attachment[],
  newReminders: Reminder[] = [],
): Promise<void> {
  return writeWithAttachments(services, attachments, async (sql) => {
    const storedVisit = await findServiceVisit(sql, visit.id);
    const change = {
      vehicleId: visit.vehicleId,
      previousVehicleId: storedVisit?.vehicleId,
      changeDate: getEarlierDate(visit.date, storedVisit?.date),
      today: getToday(services),
    };
    await changeVehicleHistory(sql, change, async () => {
      for (const reminder of newReminders) await upsertReminder(sql, reminder);
      if (visit.cost && isPlainExpense(visit))
        await writePlainExpense(sql, services, visit, visit.cost, attachments);
      else await writeVisit(sql, services, visit, attachments);
    });
  });
}

/**
 * Deletes the visit and its cost, and restores the due points that its jobs replaced.
 * Undo passes the `newReminderIds` that were saved with the visit, which are then deleted too.
 */
export function deleteServiceRecord(
  services: Services,
  recordId: string,
  newReminderIds: string[] = [],
): Promise<void> {
  return deleteWithAttachments(services, async (sql) => {
    const visit = await findServiceVisit(sql, recordId);
    if (!visit) return;
    for (const reminderId of newReminderIds) await deleteReminderRow(sql, reminderId);
    const change = { vehicleId: visit.vehicleId, changeDate: visit.date, today: getToday(services) };
    await changeVehicleHistory(sql, change, () => deleteServiceRecordRow(sql, recordId));
  });
}
