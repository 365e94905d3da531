import { deleteVehicleRow } from '../db/vehicleRepository';
import type { Services } from './services';

/** Deletes the vehicle with its reminders, records, expenses and documents. */
export function deleteVehicle({ database }: Services, vehicleId: string): Promise<void> {
  return database.write((sql) => deleteVehicleRow(sql, vehicleId));
}
