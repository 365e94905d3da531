import { MAX_DATE, type CalendarDate } from '../../domain/common/calendarDate';
import { fitReadings } from '../../domain/odometer/fitReadings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlWriter } from '../database';
import { insertRows } from '../rows';
import { updateVehicle } from '../vehicles/vehicleRepository';
import { getNeighborRange, listReadings } from './readingQueries';

/** Recomputes the marks and the current reading of `vehicle`, after its readings changed on or after `changeDate`. */
export async function refreshOdometer(
  sql: SqlWriter,
  vehicle: Vehicle,
  changeDate: CalendarDate,
  today: CalendarDate,
): Promise<void> {
  // The marks from `markDate` on can change, and they depend on the readings from `startDate` on.
  const { startDate: markDate } = await getNeighborRange(sql, vehicle.id, changeDate);
  const { startDate } = await getNeighborRange(sql, vehicle.id, markDate);
  const readings = await listReadings(sql, vehicle.id, { startDate, endDate: MAX_DATE });
  const { fittingReadings, marks } = fitReadings(readings, vehicle.odometerUnit, today);

  const markRows = readings.flatMap(({ id, date }) => {
    const mark = marks.get(id);
    return mark && date >= markDate ? { entryId: id, vehicleId: vehicle.id, date, mark } : [];
  });
  await sql.runStatement('DELETE FROM odometerMarks WHERE vehicleId = ? AND date >= ?', [
    vehicle.id,
    markDate,
  ]);
  await insertRows(sql, 'odometerMarks', markRows);
  await updateVehicle(sql, vehicle.id, { odometer: fittingReadings.at(-1)?.odometer ?? null });
}
