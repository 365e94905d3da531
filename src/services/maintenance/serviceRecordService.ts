import { replaceAttachments } from '../../db/attachments/attachmentRepository';
import type { SqlWriter } from '../../db/database';
import { deleteExpenseRow, findRecordExpense, upsertExpense } from '../../db/expenses/expenseRepository';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { replaceJobs } from '../../db/maintenance/serviceJobRepository';
import {
  deleteServiceRecordRow,
  findServiceVisit,
  upsertServiceRecord,
} from '../../db/maintenance/serviceRecordRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { getEarlierDate, type CalendarDate } from '../../domain/common/calendarDate';
import type { Money } from '../../domain/common/money';
import { EMPTY_EXPENSE_DETAILS, type Expense } from '../../domain/expenses/expense';
import type { ServiceRecord, ServiceVisit } from '../../domain/maintenance/serviceRecord';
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

async function writeCost(
  sql: SqlWriter,
  { generateId }: Services,
  record: ServiceRecord,
  cost: Money | null,
): Promise<void> {
  const storedExpense = await findRecordExpense(sql, record.id);
  if (cost) await upsertExpense(sql, createRecordExpense(record, cost, storedExpense?.id ?? generateId()));
  else if (storedExpense) await deleteExpenseRow(sql, storedExpense.id);
}

/** Inserts or replaces the visit with its jobs and its cost, and moves the reminders that the jobs complete. */
export function saveServiceRecord(
  services: Services,
  visit: ServiceVisit,
  attachments?: Attachment[],
): Promise<void> {
  const { jobs, cost, ...record } = visit;
  return writeWithAttachments(services, attachments, async (sql) => {
    const storedVisit = await findServiceVisit(sql, record.id);
    const changeDate = getEarlierDate(record.date, storedVisit?.date);
    await changeVehicleHistory(
      sql,
      { vehicleId: record.vehicleId, changeDate, today: getToday(services) },
      async () => {
        await upsertServiceRecord(sql, record);
        await replaceJobs(sql, [{ id: record.id, jobs }]);
        await writeCost(sql, services, record, cost);
        await replaceAttachments(sql, { serviceRecordId: record.id }, attachments);
      },
    );
  });
}

/** Deletes the visit and its cost, and restores the due points that its jobs replaced. */
export function deleteServiceRecord(services: Services, recordId: string): Promise<void> {
  return deleteWithAttachments(services, async (sql) => {
    const visit = await findServiceVisit(sql, recordId);
    if (!visit) return;
    const change = { vehicleId: visit.vehicleId, changeDate: visit.date, today: getToday(services) };
    await changeVehicleHistory(sql, change, () => deleteServiceRecordRow(sql, recordId));
  });
}
