import { replaceAttachments } from '../../db/attachments/attachmentRepository';
import type { SqlWriter } from '../../db/database';
import { changeVehicleHistory } from '../../db/history/changeVehicleHistory';
import { scaleDistances } from '../../db/odometer/odometerRepository';
import { stopRecurringExpenses } from '../../db/recurring/recurringExpenseRepository';
import { updateSettings } from '../../db/settings/settingsRepository';
import { replaceVehicleFacts } from '../../db/vehicles/vehicleFactRepository';
import {
  deleteVehicleRow,
  getVehicle,
  insertVehicle,
  listVehicles,
  updateVehicle,
} from '../../db/vehicles/vehicleRepository';
import type { Attachment } from '../../domain/attachments/attachment';
import { MIN_DATE } from '../../domain/common/calendarDate';
import { convertDistance, type DistanceUnit } from '../../domain/common/units';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { VehicleFact } from '../../domain/vehicles/vehicleFacts';
import type { VehicleDetails } from '../../domain/vehicles/vehicleForm';
import { deleteWithAttachments, writeWithAttachments } from '../attachments/attachmentService';
import { writeCurrentReading } from '../odometer/odometerService';
import { getToday, type Services } from '../services';

async function convertVehicleDistances(
  sql: SqlWriter,
  vehicle: Vehicle,
  odometerUnit: DistanceUnit,
): Promise<void> {
  if (vehicle.odometerUnit === odometerUnit) return;
  await scaleDistances(sql, vehicle.id, convertDistance(1, vehicle.odometerUnit, odometerUnit));
  await updateVehicle(sql, vehicle.id, { odometerUnit });
}

/** Stores a new vehicle and makes it the active one. `attachments` holds its photo, if it has one. */
export function addVehicle(
  services: Services,
  details: VehicleDetails,
  attachments?: Attachment[],
): Promise<Vehicle> {
  const { clock, generateId } = services;
  const vehicle: Vehicle = {
    ...details,
    id: generateId(),
    createdAt: clock.getNow().toISOString(),
    archivedAt: null,
    setupDismissedAt: null,
    importBatchId: null,
  };
  return writeWithAttachments(services, attachments, async (sql) => {
    await insertVehicle(sql, vehicle);
    await replaceAttachments(sql, { vehicleId: vehicle.id }, attachments);
    const { id: vehicleId, odometer } = vehicle;
    if (odometer !== null)
      await writeCurrentReading(sql, services, { vehicleId, odometer, isOdometerConfirmed: false });
    await updateSettings(sql, { activeVehicleId: vehicle.id });
    return vehicle;
  });
}

interface VehicleEditOptions {
  /** Whether the stored distances, and `details.odometer` with them, are converted to `details.odometerUnit`. */
  convertsDistances: boolean;
  isOdometerConfirmed?: boolean;
  /** Replaces the vehicle's photo. An empty list removes it. */
  attachments?: Attachment[];
}

/** Updates the vehicle. Unless `details.odometer` is null, it is added to the history as a new reading. */
export function editVehicle(
  services: Services,
  vehicleId: string,
  { odometer, ...details }: VehicleDetails,
  { convertsDistances, isOdometerConfirmed = false, attachments }: VehicleEditOptions,
): Promise<void> {
  return writeWithAttachments(services, attachments, async (sql) => {
    const storedVehicle = await getVehicle(sql, vehicleId);
    await replaceAttachments(sql, { vehicleId }, attachments);
    if (odometer !== null)
      await writeCurrentReading(sql, services, { vehicleId, odometer, isOdometerConfirmed });
    if (convertsDistances) await convertVehicleDistances(sql, storedVehicle, details.odometerUnit);
    // The limit of 2,000 km a day depends on the unit, so a new unit can change which readings fit.
    const today = getToday(services);
    const changeDate = details.odometerUnit === storedVehicle.odometerUnit ? today : MIN_DATE;
    await changeVehicleHistory(sql, { vehicleId, changeDate, today }, () =>
      // Without `importBatchId`, undoing the import that created the vehicle keeps it and the owner's edits.
      updateVehicle(sql, vehicleId, { ...details, importBatchId: null }),
    );
  });
}

/** Sets the default unit, and converts every vehicle's distances to it. */
export function convertAllVehicles({ database }: Services, distanceUnit: DistanceUnit): Promise<void> {
  return database.write(async (sql) => {
    await updateSettings(sql, { distanceUnit });
    for (const vehicle of await listVehicles(sql)) await convertVehicleDistances(sql, vehicle, distanceUnit);
  });
}

/** Replaces the vehicle's "Good to know" list with `facts`, which are in display order. */
export function saveVehicleFacts(
  { database }: Services,
  vehicleId: string,
  facts: VehicleFact[],
): Promise<void> {
  return database.write((sql) => replaceVehicleFacts(sql, vehicleId, facts));
}

export function dismissVehicleSetup({ clock, database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) =>
    updateVehicle(sql, vehicleId, { setupDismissedAt: clock.getNow().toISOString() }),
  );
}

/** Also stops the vehicle's recurring expenses, which stay stopped after `unarchiveVehicle`. */
export function archiveVehicle(services: Services, vehicleId: string): Promise<void> {
  return services.database.write(async (sql) => {
    await stopRecurringExpenses(sql, vehicleId, getToday(services));
    await updateVehicle(sql, vehicleId, { archivedAt: services.clock.getNow().toISOString() });
  });
}

export function unarchiveVehicle({ database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) => updateVehicle(sql, vehicleId, { archivedAt: null }));
}

/** Deletes the vehicle with its reminders, records, expenses, documents and their attachments. */
export function deleteVehicle(services: Services, vehicleId: string): Promise<void> {
  return deleteWithAttachments(services, (sql) => deleteVehicleRow(sql, vehicleId));
}
