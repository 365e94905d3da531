import type { SqlWriter } from '../../db/database';
import { insertExpenses } from '../../db/expenses/expenseRepository';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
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
import { assertFileSize } from '../../importer/importError';
import { countNewEntries, type VehiclePlan } from '../../importer/plan/vehiclePlan';
import { readSourceFile } from '../../importer/readSourceFile';
import type { SourceFile } from '../../importer/sourceFile';
import { createRecordExpense } from '../maintenance/serviceRecordService';
import { getToday, type Services } from '../services';

const ENTRIES_PER_PROGRESS_STEP = 500;

export interface PickedSourceFile {
  fileName: string;
  file: SourceFile;
}

interface ImportMonitor {
  /** Aborting it rolls the import back. */
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Resolves to null when the picker is cancelled, and rejects with `ImportError` when the file is refused. */
export async function pickSourceFile({
  documentPicker,
  fileStore,
  system,
}: Services): Promise<PickedSourceFile | null> {
  // Android providers report many different MIME types for CSV.
  const pickedFile = await documentPicker.pickFile('*/*');
  if (!pickedFile) return null;
  try {
    assertFileSize((await fileStore.findFileSize(pickedFile.uri)) ?? 0);
    return { fileName: pickedFile.name, file: readSourceFile(await fileStore.readBytes(pickedFile.uri)) };
  } finally {
    await fileStore.deleteFile(pickedFile.uri).catch(system.logError);
  }
}

async function insertEntries(
  sql: SqlWriter,
  { clock, generateId }: Services,
  vehicleId: string,
  entries: HistoryEntry[],
): Promise<void> {
  const createdAt = clock.getNow().toISOString();
  const records: ServiceRecord[] = [];
  const recordJobs: Pick<ServiceVisit, 'id' | 'jobs'>[] = [];
  const expenses: Expense[] = [];
  const readings: ManualReading[] = [];

  for (const entry of entries) {
    const { date, odometer, category, title, note, amountHundredths, currency } = entry;
    const common = {
      id: generateId(),
      vehicleId,
      date,
      odometer,
      isOdometerConfirmed: false,
      importBatchId: null,
      createdAt,
    };
    if (category === 'service') {
      const record = { ...common, category, workshop: null, notes: note };
      const cost = findCost(entry);
      records.push(record);
      if (title !== null) recordJobs.push({ id: record.id, jobs: [{ title, reminderId: null }] });
      if (cost) expenses.push(createRecordExpense(record, cost, generateId()));
    } else if (category !== 'reading') {
      const { energyType, quantity, isFullTank, hasMissedFill } = entry;
      const fill = { energyType, quantity, isFullTank, hasMissedFill };
      expenses.push({
        ...EMPTY_EXPENSE_DETAILS,
        ...common,
        ...fill,
        category,
        amountHundredths,
        currency,
        note,
      });
    } else if (odometer !== null) {
      readings.push({ ...common, odometer });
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
): Promise<Vehicle> {
  if ('id' in target) return target;
  const vehicle = {
    ...target,
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
    archivedAt: null,
    setupDismissedAt: null,
    importBatchId: null,
  };
  await insertVehicle(sql, vehicle);
  return vehicle;
}

/** Stores the new entries of `plans` in one transaction, and activates their first unarchived vehicle. */
export function importPlans(
  services: Services,
  plans: VehiclePlan[],
  { signal, onProgress }: ImportMonitor = {},
): Promise<void> {
  const totalCount = countNewEntries(plans);
  return services.database.write(async (sql) => {
    const vehicles: Vehicle[] = [];
    let insertedCount = 0;
    for (const { target, newEntries } of plans) {
      if (newEntries.length === 0) continue;
      const vehicle = await ensureVehicle(sql, services, target);
      vehicles.push(vehicle);
      const change = { vehicleId: vehicle.id, changeDate: MIN_DATE, today: getToday(services) };
      await changeVehicleHistory(sql, change, async () => {
        for (let startIndex = 0; startIndex < newEntries.length; startIndex += ENTRIES_PER_PROGRESS_STEP) {
          const entries = newEntries.slice(startIndex, startIndex + ENTRIES_PER_PROGRESS_STEP);
          await insertEntries(sql, services, vehicle.id, entries);
          insertedCount += entries.length;
          onProgress?.(insertedCount / totalCount);
          if (signal?.aborted)
            throw new Error(`Import aborted after ${insertedCount} of ${totalCount} entries`);
        }
      });
    }
    const activeVehicle = vehicles.find(isUnarchived);
    if (activeVehicle) await updateSettings(sql, { activeVehicleId: activeVehicle.id });
  });
}
