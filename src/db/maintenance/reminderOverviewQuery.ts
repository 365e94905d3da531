import type { CalendarDate } from '../../domain/common/calendarDate';
import type { VehicleDocument } from '../../domain/documents/document';
import { getDueStatus, type DueStatus } from '../../domain/maintenance/dueStatus';
import type { ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import { findDocumentByReminder } from '../documents/documentRepository';
import { findLastReadingDate } from '../odometer/readingQueries';
import { getVehicle } from '../vehicles/vehicleRepository';
import { findReminder, getDueContext } from './reminderRepository';
import { listReminderVisits } from './serviceRecordRepository';

export interface ReminderOverview {
  vehicle: Vehicle;
  status: DueStatus;
  lastReadingDate: CalendarDate | null;
  /** The document whose expiry date the reminder follows. */
  document: VehicleDocument | null;
  /** The newest first. */
  visits: ServiceVisit[];
}

export async function findReminderOverview(
  sql: SqlReader,
  vehicleId: string,
  reminderId: string,
  today: CalendarDate,
): Promise<ReminderOverview | null> {
  const reminder = await findReminder(sql, reminderId);
  if (!reminder) return null;
  const vehicle = await getVehicle(sql, reminder.vehicleId ?? vehicleId);
  return {
    vehicle,
    status: getDueStatus(reminder, await getDueContext(sql, vehicle, today)),
    lastReadingDate: await findLastReadingDate(sql, vehicle.id),
    document: await findDocumentByReminder(sql, reminderId),
    visits: await listReminderVisits(sql, reminderId),
  };
}
