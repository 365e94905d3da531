import type { SqlWriter } from '../../db/database';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import {
  deleteManualReadingRow,
  findManualReading,
  insertManualReadings,
} from '../../db/odometer/odometerRepository';
import { updateRow } from '../../db/rows';
import { getEarlierDate } from '../../domain/common/calendarDate';
import type { ManualReading } from '../../domain/odometer/odometer';
import { getToday, type Services } from '../services';

type ReadingDetails = Pick<ManualReading, 'date' | 'odometer' | 'isOdometerConfirmed'>;

function writeReading(
  sql: SqlWriter,
  services: Services,
  vehicleId: string,
  details: ReadingDetails,
): Promise<void> {
  const reading = {
    ...details,
    id: services.generateId(),
    vehicleId,
    importBatchId: null,
    createdAt: services.clock.getNow().toISOString(),
  };
  return changeVehicleHistory(sql, { vehicleId, changeDate: details.date, today: getToday(services) }, () =>
    insertManualReadings(sql, [reading]),
  );
}

/** Adds a manual reading for the current date, as part of the caller's transaction. */
export function writeCurrentReading(
  sql: SqlWriter,
  services: Services,
  { vehicleId, ...details }: Pick<ManualReading, 'vehicleId' | 'odometer' | 'isOdometerConfirmed'>,
): Promise<void> {
  return writeReading(sql, services, vehicleId, { ...details, date: getToday(services) });
}

/** Adds a manual reading. */
export function saveOdometerReading(
  services: Services,
  vehicleId: string,
  odometer: number,
  isOdometerConfirmed = false,
  date = getToday(services),
): Promise<void> {
  return services.database.write((sql) =>
    writeReading(sql, services, vehicleId, { date, odometer, isOdometerConfirmed }),
  );
}

export function editOdometerReading(
  services: Services,
  readingId: string,
  details: ReadingDetails,
): Promise<void> {
  return services.database.write(async (sql) => {
    const reading = await findManualReading(sql, readingId);
    if (!reading) throw new Error(`No manual reading has id ${readingId}`);
    const changeDate = getEarlierDate(reading.date, details.date);
    const change = { vehicleId: reading.vehicleId, changeDate, today: getToday(services) };
    await changeVehicleHistory(sql, change, () => updateRow(sql, 'odometerReadings', readingId, details));
  });
}

export function deleteOdometerReading(services: Services, readingId: string): Promise<void> {
  return services.database.write(async (sql) => {
    const reading = await findManualReading(sql, readingId);
    if (!reading) return;
    const change = { vehicleId: reading.vehicleId, changeDate: reading.date, today: getToday(services) };
    await changeVehicleHistory(sql, change, () => deleteManualReadingRow(sql, readingId));
  });
}
