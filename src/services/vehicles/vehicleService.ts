import type { SqlWriter } from '../../db/database';
import {
  deleteManualReadingsAbove,
  insertManualReadings,
  scaleDistances,
} from '../../db/odometer/odometerRepository';
import { updateSettings } from '../../db/settings/settingsRepository';
import { getVehicle, insertVehicle, listVehicles, updateVehicle } from '../../db/vehicles/vehicleRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { convertDistance, type DistanceUnit } from '../../domain/common/units';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { VehicleDetails } from '../../domain/vehicles/vehicleForm';
import type { Services } from '../services';

/** Sets the current reading. A lower one is a correction, so it replaces the manual readings above it. */
async function writeManualReading(
  sql: SqlWriter,
  { clock, generateId }: Services,
  vehicleId: string,
  odometer: number,
): Promise<void> {
  await deleteManualReadingsAbove(sql, vehicleId, odometer);
  await updateVehicle(sql, vehicleId, { odometer });
  // An odometer of 0 means that none was entered.
  if (odometer === 0) return;
  await insertManualReadings(sql, [
    { id: generateId(), vehicleId, date: toCalendarDate(clock.getNow()), odometer },
  ]);
}

async function convertVehicleDistances(
  sql: SqlWriter,
  vehicle: Vehicle,
  odometerUnit: DistanceUnit,
): Promise<void> {
  if (vehicle.odometerUnit === odometerUnit) return;
  await scaleDistances(sql, vehicle.id, convertDistance(1, vehicle.odometerUnit, odometerUnit));
  await updateVehicle(sql, vehicle.id, { odometerUnit });
}

/** Stores a new vehicle and makes it the active one. */
export function addVehicle(services: Services, details: VehicleDetails): Promise<Vehicle> {
  const { clock, database, generateId } = services;
  const vehicle: Vehicle = {
    ...details,
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
    archivedAt: null,
  };
  return database.write(async (sql) => {
    await insertVehicle(sql, vehicle);
    await writeManualReading(sql, services, vehicle.id, vehicle.odometer);
    await updateSettings(sql, { activeVehicleId: vehicle.id });
    return vehicle;
  });
}

/** `details.odometer` is in `details.odometerUnit`. `convertsDistances` converts the stored history to that unit. */
export function editVehicle(
  services: Services,
  vehicleId: string,
  { odometer, ...details }: VehicleDetails,
  { convertsDistances }: { convertsDistances: boolean },
): Promise<void> {
  return services.database.write(async (sql) => {
    if (convertsDistances)
      await convertVehicleDistances(sql, await getVehicle(sql, vehicleId), details.odometerUnit);
    await updateVehicle(sql, vehicleId, details);
    const storedVehicle = await getVehicle(sql, vehicleId);
    if (odometer !== storedVehicle.odometer) await writeManualReading(sql, services, vehicleId, odometer);
  });
}

export function saveOdometerReading(services: Services, vehicleId: string, odometer: number): Promise<void> {
  return services.database.write((sql) => writeManualReading(sql, services, vehicleId, odometer));
}

/** Sets the default unit, and converts every vehicle's distances to it. */
export function convertAllVehicles({ database }: Services, distanceUnit: DistanceUnit): Promise<void> {
  return database.write(async (sql) => {
    await updateSettings(sql, { distanceUnit });
    for (const vehicle of await listVehicles(sql)) await convertVehicleDistances(sql, vehicle, distanceUnit);
  });
}

export function archiveVehicle({ clock, database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) => updateVehicle(sql, vehicleId, { archivedAt: clock.getNow().toISOString() }));
}

export function unarchiveVehicle({ database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) => updateVehicle(sql, vehicleId, { archivedAt: null }));
}
