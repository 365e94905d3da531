import type { ServiceJob, ServiceRecord, ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, upsertRow, type StoredRow } from '../rows';
import { JOB_TITLES } from './serviceJobRepository';

export interface VisitRow extends StoredRow<ServiceRecord> {
  jobsJson: string;
  amountHundredths: number | null;
  currency: string | null;
}

export const VISIT_COLUMNS = `record.*, expense.amountHundredths, expense.currency, (
    SELECT json_group_array(json_object('title', title, 'reminderId', reminderId) ORDER BY position)
    FROM serviceJobs WHERE serviceRecordId = record.id
  ) AS jobsJson`;

export const VISIT_TABLES =
  'serviceRecords AS record LEFT JOIN expenses AS expense ON expense.serviceRecordId = record.id';

const SELECT_VISITS = `SELECT ${VISIT_COLUMNS} FROM ${VISIT_TABLES}`;

const SELECT_REMINDER_VISITS = `${SELECT_VISITS}
  JOIN serviceJobs AS job ON job.serviceRecordId = record.id WHERE job.reminderId = ?`;

/** An SQL expression for the searchable text of the service record that is aliased `record`. */
export const RECORD_SEARCH_TEXT = `concat_ws(' ', ${JOB_TITLES}, record.workshop, record.notes)`;

export const NEWEST_FIRST = 'ORDER BY record.date DESC, record.odometer DESC, record.rowid DESC';

export function toVisit({ amountHundredths, currency, jobsJson, ...record }: VisitRow): ServiceVisit {
  return {
    ...record,
    isOdometerConfirmed: Boolean(record.isOdometerConfirmed),
    jobs: JSON.parse(jobsJson) as ServiceJob[],
    cost: amountHundredths && currency ? { amountHundredths, currency } : null,
  };
}

export function insertServiceRecords(sql: SqlWriter, records: ServiceRecord[]): Promise<void> {
  return insertRows(sql, 'serviceRecords', records);
}

export function upsertServiceRecord(sql: SqlWriter, record: ServiceRecord): Promise<void> {
  return upsertRow(sql, 'serviceRecords', record);
}

/** The deletion cascades to the record's jobs and to its cost expense. */
export function deleteServiceRecordRow(sql: SqlWriter, recordId: string): Promise<void> {
  return sql.runStatement('DELETE FROM serviceRecords WHERE id = ?', [recordId]);
}

export async function findServiceVisit(sql: SqlReader, recordId: string): Promise<ServiceVisit | null> {
  const row = await selectRow<VisitRow>(sql, `${SELECT_VISITS} WHERE record.id = ?`, [recordId]);
  return row && toVisit(row);
}

/** Returns the visits that have a job for the reminder, the newest first. */
export async function listReminderVisits(sql: SqlReader, reminderId: string): Promise<ServiceVisit[]> {
  const rows = await sql.selectRows<VisitRow>(`${SELECT_REMINDER_VISITS} ${NEWEST_FIRST}`, [reminderId]);
  return rows.map(toVisit);
}

/** Returns the latest visit with a job that the reminder follows. */
export async function findCompletingVisit(sql: SqlReader, reminderId: string): Promise<ServiceVisit | null> {
  const row = await selectRow<VisitRow>(
    sql,
    `${SELECT_REMINDER_VISITS} AND coalesce(job.replacedDueDate, job.replacedDueOdometer) IS NOT NULL
     ${NEWEST_FIRST} LIMIT 1`,
    [reminderId],
  );
  return row && toVisit(row);
}

/** Returns every visit of the vehicle, the newest first. */
export async function listAllVisits(sql: SqlReader, vehicleId: string): Promise<ServiceVisit[]> {
  const rows = await sql.selectRows<VisitRow>(
    `${SELECT_VISITS} WHERE record.vehicleId = ? ORDER BY record.date DESC, record.odometer DESC`,
    [vehicleId],
  );
  return rows.map(toVisit);
}
