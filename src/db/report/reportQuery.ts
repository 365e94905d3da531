import type { CalendarDate } from '../../domain/common/calendarDate';
import type { OdometerReading } from '../../domain/odometer/odometer';
import {
  selectMaintenanceVisits,
  selectOpenReminders,
  type ServiceReport,
} from '../../domain/report/serviceReport';
import type { SqlReader } from '../database';
import { listDueStatuses } from '../maintenance/reminderRepository';
import { listAllVisits } from '../maintenance/serviceRecordRepository';
import { getVehicle } from '../vehicles/vehicleRepository';

async function selectIds(sql: SqlReader, query: string): Promise<string[]> {
  return (await sql.selectRows<{ id: string }>(query)).map(({ id }) => id);
}

export async function loadServiceReport(
  sql: SqlReader,
  vehicleId: string,
  today: CalendarDate,
): Promise<ServiceReport> {
  const vehicle = await getVehicle(sql, vehicleId);
  const reminders = (await listDueStatuses(sql, vehicle, today)).map(({ reminder }) => reminder);
  const documentReminderIds = await selectIds(
    sql,
    'SELECT reminderId AS id FROM documents WHERE reminderId IS NOT NULL',
  );
  const mistypedIds = new Set(
    await selectIds(sql, "SELECT entryId AS id FROM odometerMarks WHERE mark = 'mistyped'"),
  );
  const visits = selectMaintenanceVisits(await listAllVisits(sql, vehicleId), reminders);
  // With max() as its only aggregate, SQLite takes `odometer` from a row that has the month's last date.
  const readings = await sql.selectRows<OdometerReading>(
    `SELECT max(date) AS date, odometer FROM odometerHistory WHERE vehicleId = ? AND mark IS NOT 'mistyped'
     GROUP BY substr(date, 1, 7) ORDER BY 1`,
    [vehicleId],
  );
  return {
    vehicle,
    readings,
    visits: visits.map((visit) => (mistypedIds.has(visit.id) ? { ...visit, odometer: null } : visit)),
    openReminders: selectOpenReminders(reminders, documentReminderIds),
  };
}
