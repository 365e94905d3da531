import type { PassingDates } from '../../domain/notifications/followUps';
import type { VehicleDueStatuses } from '../../domain/notifications/notificationPlan';
import type { SqlReader } from '../database';
import { findPassingDate } from '../odometer/readingQueries';

/** Returns the passing date of each open reminder that is overdue by distance. */
export async function listPassingDates(
  sql: SqlReader,
  vehicleStatuses: VehicleDueStatuses[],
): Promise<PassingDates> {
  const passingDates: PassingDates = new Map();
  for (const { vehicle, dueStatuses } of vehicleStatuses) {
    if (!vehicle) continue;
    for (const { reminder, remainingDistance } of dueStatuses) {
      if (reminder.isDone || reminder.dueOdometer === null || (remainingDistance ?? 0) >= 0) continue;
      passingDates.set(reminder.id, await findPassingDate(sql, vehicle.id, reminder.dueOdometer));
    }
  }
  return passingDates;
}
