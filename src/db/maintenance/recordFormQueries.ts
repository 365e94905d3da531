import type { Attachment } from '../../domain/attachments/attachment';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { ReminderChoice } from '../../domain/maintenance/planJobs';
import type { Reminder } from '../../domain/maintenance/reminder';
import { MAX_JOB_READING_OFFSET_DAYS } from '../../domain/maintenance/replayJobs';
import type { RecordFormContext } from '../../domain/maintenance/serviceRecordForm';
import { estimateOdometerAt, type VisitReadings } from '../../domain/maintenance/visitReading';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { listAttachments } from '../attachments/attachmentRepository';
import type { SqlReader } from '../database';
import { findDocumentByReminder } from '../documents/documentRepository';
import {
  findDistanceForecast,
  findLastReadingDate,
  findNearestOdometer,
  getNeighborRange,
  listReadings,
} from '../odometer/readingQueries';
import { getVehicle } from '../vehicles/vehicleRepository';
import { prepareReplayJobs } from './refreshDuePoints';
import { listDueStatuses } from './reminderRepository';
import { listReminderJobs } from './serviceJobRepository';
import { findServiceVisit } from './serviceRecordRepository';

export interface RecordFormData extends RecordFormContext {
  vehicle: Vehicle;
  /** One for each of `reminders`: the initially selected ones, then the open ones by urgency. */
  choices: ReminderChoice[];
  /** The reminder that the form was opened for. */
  initialReminder: Reminder | null;
  lastReadingDate: CalendarDate | null;
  attachments: Attachment[];
}

const MAX_WORKSHOP_COUNT = 200;

async function listChoices(
  sql: SqlReader,
  vehicle: Vehicle,
  selectedIds: (string | null | undefined)[],
  today: CalendarDate,
): Promise<ReminderChoice[]> {
  const statuses = await listDueStatuses(sql, vehicle, today);
  const selectedStatuses = statuses.filter(({ reminder }) => selectedIds.includes(reminder.id));
  const openStatuses = statuses.filter(
    ({ reminder }) => !reminder.isDone && !selectedIds.includes(reminder.id),
  );
  const vehicleJobs = await listReminderJobs(sql, vehicle.id);
  return Promise.all(
    [...selectedStatuses, ...openStatuses].map(async (status) => ({
      status,
      jobs: await prepareReplayJobs(sql, vehicle.id, status.reminder, vehicleJobs),
      document: await findDocumentByReminder(sql, status.reminder.id),
    })),
  );
}

/** Returns null when no record has `serviceRecordId`. */
export async function findRecordFormData(
  sql: SqlReader,
  {
    vehicleId,
    serviceRecordId,
    reminderId,
  }: { vehicleId: string; serviceRecordId?: string; reminderId?: string },
  today: CalendarDate,
): Promise<RecordFormData | null> {
  const storedVisit = serviceRecordId ? await findServiceVisit(sql, serviceRecordId) : null;
  if (serviceRecordId && !storedVisit) return null;
  const vehicle = await getVehicle(sql, storedVisit?.vehicleId ?? vehicleId);
  const selectedIds = storedVisit ? storedVisit.jobs.map((job) => job.reminderId) : [reminderId];
  const choices = await listChoices(sql, vehicle, selectedIds, today);
  const reminders = choices.map(({ status }) => status.reminder);
  return {
    vehicle,
    storedVisit,
    choices,
    reminders,
    initialReminder: reminders.find(({ id }) => id === reminderId) ?? null,
    lastReadingDate: await findLastReadingDate(sql, vehicle.id),
    attachments: serviceRecordId ? await listAttachments(sql, { serviceRecordId }) : [],
  };
}

/** The stored reading of `serviceRecordId` is left out of the nearest and the estimated one, since the form replaces it. */
export async function getVisitReadings(
  sql: SqlReader,
  vehicle: Vehicle,
  serviceRecordId: string,
  date: CalendarDate,
): Promise<VisitReadings> {
  const readings = await listReadings(sql, vehicle.id, await getNeighborRange(sql, vehicle.id, date));
  const ownReading = readings.find((reading) => reading.id === serviceRecordId && reading.date === date);
  const fittingReadings = readings.filter(({ id, mark }) => id !== serviceRecordId && mark !== 'mistyped');
  const previous = fittingReadings.findLast((reading) => reading.date <= date);
  const next = fittingReadings.find((reading) => reading.date > date) ?? null;
  // A forecast for today would ignore the readings of a vehicle that has had none for over a year.
  const forecast = previous && !next ? await findDistanceForecast(sql, vehicle, previous.date) : null;
  const canEstimate = previous !== undefined && next?.mark !== 'restart';
  return {
    nearestOdometer: await findNearestOdometer(
      sql,
      vehicle.id,
      date,
      MAX_JOB_READING_OFFSET_DAYS,
      serviceRecordId,
    ),
    estimatedOdometer: canEstimate
      ? estimateOdometerAt(date, previous, next, forecast?.dailyDistance ?? null)
      : null,
    mistypedOdometer: ownReading?.mark === 'mistyped' ? Number(ownReading.odometer.toFixed(1)) : null,
  };
}

/** Returns the workshops of all vehicles, the most recently visited first. */
export async function listWorkshops(sql: SqlReader): Promise<string[]> {
  const rows = await sql.selectRows<{ workshop: string }>(
    `SELECT workshop, max(date) AS lastDate FROM serviceRecords WHERE workshop IS NOT NULL
     GROUP BY workshop COLLATE NOCASE ORDER BY lastDate DESC LIMIT ?`,
    [MAX_WORKSHOP_COUNT],
  );
  return rows.map(({ workshop }) => workshop);
}
