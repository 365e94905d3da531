import type { CalendarDate } from '../../domain/common/calendarDate';
import type { SqlWriter } from '../database';
import { listEnteredDuePoints, refreshDuePoints } from '../maintenance/refreshDuePoints';
import { refreshOdometer } from '../odometer/refreshOdometer';
import { getVehicle } from '../vehicles/vehicleRepository';

export interface HistoryChange {
  vehicleId: string;
  /** The vehicle of the stored entry. An entry that moves to another vehicle changes both histories. */
  previousVehicleId?: string;
  /** The earliest date of an entry that is added, changed or deleted, before or after the change. */
  changeDate: CalendarDate;
  today: CalendarDate;
}

/**
 * Runs `writeEntries`, then recomputes everything that is derived from the vehicle's history: the marks of its readings,
 * its current reading and the due points of its reminders. Every write to a reading or a job must run inside it.
 */
export async function changeVehicleHistory(
  sql: SqlWriter,
  { vehicleId, previousVehicleId = vehicleId, changeDate, today }: HistoryChange,
  writeEntries: () => Promise<void>,
): Promise<void> {
  const enteredDuePoints = await listEnteredDuePoints(sql, vehicleId);
  if (previousVehicleId === vehicleId) await writeEntries();
  else await changeVehicleHistory(sql, { vehicleId: previousVehicleId, changeDate, today }, writeEntries);
  await refreshOdometer(sql, await getVehicle(sql, vehicleId), changeDate, today);
  await refreshDuePoints(sql, vehicleId, enteredDuePoints);
}
