import type { SqlWriter } from '../../db/database';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { insertManualReadings } from '../../db/odometer/odometerRepository';
import type { ManualReading } from '../../domain/odometer/odometer';
import { getToday, type Services } from '../services';

/** Adds a manual reading for the current date, as part of the caller's transaction. */
export function writeCurrentReading(
  sql: SqlWriter,
  services: Services,
  details: Pick<ManualReading, 'vehicleId' | 'odometer' | 'isOdometerConfirmed'>,
): Promise<void> {
  const today = getToday(services);
  const reading = {
    ...details,
    id: services.generateId(),
    date: today,
    importBatchId: null,
    createdAt: services.clock.getNow().toISOString(),
  };
  return changeVehicleHistory(sql, { vehicleId: details.vehicleId, changeDate: today, today }, () =>
    insertManualReadings(sql, [reading]),
  );
}

export function saveOdometerReading(
  services: Services,
  vehicleId: string,
  odometer: number,
  isOdometerConfirmed = false,
): Promise<void> {
  return services.database.write((sql) =>
    writeCurrentReading(sql, services, { vehicleId, odometer, isOdometerConfirmed }),
  );
}
