import type { CalendarDate } from '../../domain/common/calendarDate';
import { compareUrgency, getDueStatus, type DueStatus } from '../../domain/maintenance/dueStatus';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { VehicleDueStatuses } from '../../domain/notifications/notificationPlan';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader, SqlWriter } from '../database';
import { findDistanceForecast } from '../odometer/readingQueries';
import { selectRow, selectValue, upsertRow, type StoredRow } from '../rows';
import { listVehicles } from '../vehicles/vehicleRepository';

function toReminder(row: StoredRow<Reminder>): Reminder {
  return { ...row, repeatsFromDueDate: Boolean(row.repeatsFromDueDate), isDone: Boolean(row.isDone) };
}

export async function findReminder(sql: SqlReader, reminderId: string): Promise<Reminder | null> {
  const row = await selectRow<StoredRow<Reminder>>(sql, 'SELECT * FROM reminders WHERE id = ?', [reminderId]);
  return row && toReminder(row);
}

/** Returns the vehicle's own reminders and those that belong to all vehicles. */
export async function listReminders(sql: SqlReader, vehicleId: string): Promise<Reminder[]> {
  const rows = await sql.selectRows<StoredRow<Reminder>>(
    'SELECT * FROM reminders WHERE vehicleId = ? OR vehicleId IS NULL ORDER BY title, id',
    [vehicleId],
  );
  return rows.map(toReminder);
}

/** Returns the vehicle's reminders with their due states, the most urgent first and the done ones last. */
export async function listDueStatuses(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<DueStatus[]> {
  const reminders = await listReminders(sql, vehicle.id);
  const forecast = await findDistanceForecast(sql, vehicle, today);
  return reminders
    .map((reminder) => getDueStatus(reminder, { vehicle, today, forecast }))
    .sort(compareUrgency);
}

/** Omits archived vehicles, whose reminders are stopped. */
export async function listDueStatusesByVehicle(
  sql: SqlReader,
  today: CalendarDate,
): Promise<VehicleDueStatuses[]> {
  const vehicles = (await listVehicles(sql)).filter(isUnarchived);
  return Promise.all(
    vehicles.map(async (vehicle) => ({ vehicle, dueStatuses: await listDueStatuses(sql, vehicle, today) })),
  );
}

/** Returns the reminders of every vehicle that are not done. */
export async function listOpenReminders(sql: SqlReader): Promise<Reminder[]> {
  return (await sql.selectRows<StoredRow<Reminder>>('SELECT * FROM reminders WHERE NOT isDone')).map(
    toReminder,
  );
}

export async function hasOpenReminder(sql: SqlReader): Promise<boolean> {
  return Boolean(await selectValue(sql, 'SELECT EXISTS (SELECT 1 FROM reminders WHERE NOT isDone)'));
}

export function upsertReminder(sql: SqlWriter, reminder: Reminder): Promise<void> {
  return upsertRow(sql, 'reminders', reminder);
}

export function deleteReminderRow(sql: SqlWriter, reminderId: string): Promise<void> {
  return sql.runStatement('DELETE FROM reminders WHERE id = ?', [reminderId]);
}
