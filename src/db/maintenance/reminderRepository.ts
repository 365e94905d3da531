import type { CalendarDate } from '../../domain/common/calendarDate';
import {
  compareUrgency,
  createDateOnlyContext,
  getDueStatus,
  type DueContext,
  type DueStatus,
} from '../../domain/maintenance/dueStatus';
import type { Reminder } from '../../domain/maintenance/reminder';
import type { VehicleDueStatuses } from '../../domain/notifications/notificationPlan';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader, SqlWriter } from '../database';
import { findDistanceForecast, findLastRestartDate } from '../odometer/readingQueries';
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

export async function getDueContext(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<DueContext> {
  return {
    vehicle,
    today,
    forecast: await findDistanceForecast(sql, vehicle, today),
    restartDate: await findLastRestartDate(sql, vehicle.id),
  };
}

/** Returns the vehicle's reminders with their due states, the most urgent first and the done ones last. */
export async function listDueStatuses(
  sql: SqlReader,
  vehicle: Vehicle,
  today: CalendarDate,
): Promise<DueStatus[]> {
  const reminders = await listReminders(sql, vehicle.id);
  const context = await getDueContext(sql, vehicle, today);
  return reminders.map((reminder) => getDueStatus(reminder, context)).sort(compareUrgency);
}

/** Groups the open reminders by vehicle. It omits archived vehicles, whose reminders are stopped. */
export async function listDueStatusesByVehicle(
  sql: SqlReader,
  today: CalendarDate,
): Promise<VehicleDueStatuses[]> {
  const vehicles = (await listVehicles(sql)).filter(isUnarchived);
  const reminders = await listOpenReminders(sql);
  return Promise.all(
    [null, ...vehicles].map(async (vehicle) => {
      const context = vehicle ? await getDueContext(sql, vehicle, today) : createDateOnlyContext(today);
      const dueStatuses = reminders
        .filter(({ vehicleId }) => vehicleId === (vehicle?.id ?? null))
        .map((reminder) => getDueStatus(reminder, context))
        .sort(compareUrgency);
      return { vehicle, dueStatuses };
    }),
  );
}

/** Returns the reminders of every vehicle that are not done. */
export async function listOpenReminders(sql: SqlReader): Promise<Reminder[]> {
  return (
    await sql.selectRows<StoredRow<Reminder>>('SELECT * FROM reminders WHERE NOT isDone ORDER BY title, id')
  ).map(toReminder);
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
