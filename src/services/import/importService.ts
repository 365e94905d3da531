import type { SqlWriter } from '../../db/database';
import { insertExpenses } from '../../db/expenses/expenseRepository';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { insertImportBatch } from '../../db/import/importBatchRepository';
import { replaceJobs } from '../../db/maintenance/serviceJobRepository';
import { insertServiceRecords } from '../../db/maintenance/serviceRecordRepository';
import { insertManualReadings } from '../../db/odometer/odometerRepository';
import { updateSettings } from '../../db/settings/settingsRepository';
import { insertVehicle } from '../../db/vehicles/vehicleRepository';
import { MIN_DATE } from '../../domain/common/calendarDate';
import { EMPTY_EXPENSE_DETAILS, findCost, type Expense } from '../../domain/expenses/expense';
import type { HistoryEntry } from '../../domain/history/historyEntry';
import type { ServiceRecord, ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { ManualReading } from '../../domain/odometer/odometer';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { countNewEntries, type VehiclePlan } from '../../importer/plan/vehiclePlan';
import { splitIntoChunks } from '../../importer/rowProgress';
import { createProgressReporter, type TaskMonitor } from '../../lib/taskMonitor';
import { createRecordExpense } from '../maintenance/serviceRecordService';
import { getToday, type Services } from '../services';

const ENTRIES_PER_PROGRESS_STEP = 500;
// `changeVehicleHistory` fits all changed readings in one synchronous step, so a very long log is stored in several parts.
const ENTRIES_PER_HISTORY_CHANGE = 2500;

async function insertEntries(
  sql: SqlWriter,
  { clock, generateId }: Services,
  { vehicleId, importBatchId }: Pick<Expense, 'vehicleId' | 'importBatchId'>,
  entries: HistoryEntry[],
): Promise<void> {
  const createdAt = clock.getNow().toISOString();
  const records: ServiceRecord[] = [];
  const recordJobs: Pick<ServiceVisit, 'id' | 'jobs'>[] = [];
  const expenses: Expense[] = [];
  const readings: ManualReading[] = [];

  for (const entry of entries) {
    const {
      date,
      odometer,
      isOdometerConfirmed,
      category,
      jobs,
      workshop,
      note,
      amountHundredths,
      currency,
    } = entry;
    const common = {
      id: generateId(),
      vehicleId,
      date,
      odometer,
      isOdometerConfirmed,
      importBatchId,
      createdAt,
    };
    if (category === 'reading') {
      if (odometer !== null) readings.push({ ...common, odometer });
    } else if (jobs) {
      const record = { ...common, category, workshop, notes: note };
      const cost = findCost(entry);
      records.push(record);
      recordJobs.push({ id: record.id, jobs: jobs.map((title) => ({ title, reminderId: null })) });
      if (cost) expenses.push(createRecordExpense(record, cost, generateId()));
    } else {
      const { energyType, quantity, tripDistance, isFullTank, hasMissedFill } = entry;
      const fill = { energyType, quantity, tripDistance, isFullTank, hasMissedFill };
      expenses.push({
        ...EMPTY_EXPENSE_DETAILS,
        ...common,
        ...fill,
        category,
        amountHundredths,
        currency,
        note,
      });
    }
  }

  await insertServiceRecords(sql, records);
  await replaceJobs(sql, recordJobs);
  await insertExpenses(sql, expenses);
  await insertManualReadings(sql, readings);
}

async function ensureVehicle(
  sql: SqlWriter,
  { clock, generateId }: Services,
  target: VehiclePlan['target'],
  importBatchId: string,
): Promise<Vehicle> {
  if ('id' in target) return target;
  const vehicle = {
    ...target,
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
    archivedAt: null,
    setupDismissedAt: null,
    importBatchId,
  };
  await insertVehicle(sql, vehicle);
  return vehicle;
}

/**
 * Stores the new entries of `plans` in one transaction, which aborting `monitor` rolls back. It activates their first
 * unarchived vehicle, and resolves to the id that `undoImport` takes.
 */
export function importPlans(
  services: Services,
  fileName: string,
  plans: VehiclePlan[],
  monitor: TaskMonitor,
): Promise<string> {
  const reportEntries = createProgressReporter(monitor, countNewEntries(plans));
  const importBatchId = services.generateId();
  return services.database.write(async (sql) => {
    await insertImportBatch(sql, {
      id: importBatchId,
      fileName,
      importedAt: services.clock.getNow().toISOString(),
    });
    const vehicles: Vehicle[] = [];
    for (const { target, newEntries } of plans) {
      if (newEntries.length === 0) continue;
      const vehicle = await ensureVehicle(sql, services, target, importBatchId);
      vehicles.push(vehicle);
      const origin = { vehicleId: vehicle.id, importBatchId };
      for (const changedEntries of splitIntoChunks(newEntries, ENTRIES_PER_HISTORY_CHANGE)) {
        const change = {
          vehicleId: vehicle.id,
          changeDate: changedEntries[0]?.date ?? MIN_DATE,
          today: getToday(services),
        };
        await changeVehicleHistory(sql, change, async () => {
          for (const entries of splitIntoChunks(changedEntries, ENTRIES_PER_PROGRESS_STEP)) {
            await insertEntries(sql, services, origin, entries);
            await reportEntries(entries.length);
          }
        });
      }
    }
    const activeVehicle = vehicles.find(isUnarchived);
    if (activeVehicle) await updateSettings(sql, { activeVehicleId: activeVehicle.id });
    return importBatchId;
  });
}
