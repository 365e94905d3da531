import { MAX_DATE, type CalendarDate } from '../../domain/common/calendarDate';
import { JOB_SEPARATOR, type StoredEntry, type VehicleHistory } from '../../domain/history/historyEntry';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { SqlReader } from '../database';
import type { StoredRow } from '../rows';
import { listVehicles } from '../vehicles/vehicleRepository';

type EntryRow = StoredRow<Omit<StoredEntry, 'jobs'>> & { jobs: string | null };

/** The JS thread converts all rows of a result at once, so a long history is read in pages of about this many expenses. */
const PAGE_EXPENSE_COUNT = 1000;

const PAGE_CONDITION = 'entry.vehicleId = ?1 AND entry.date > ?2 AND entry.date <= ?3';
const PAGE_QUERY = `
  SELECT id, date, category, jobs, workshop, amountHundredths, coalesce(currency, ?4) AS currency, odometer,
    isOdometerConfirmed, tripDistance, energyType, quantity, isFullTank, hasMissedFill, note, createdAt,
    importBatchId IS NOT NULL AS isImported, (SELECT mark FROM odometerMarks WHERE entryId = id) AS mark
  FROM (
    SELECT rowid AS position, id, date, odometer, isOdometerConfirmed, importBatchId, createdAt,
      category, NULL AS jobs, NULL AS workshop, amountHundredths, currency, note,
      tripDistance, energyType, quantity, isFullTank, hasMissedFill
    FROM expenses AS entry WHERE ${PAGE_CONDITION} AND serviceRecordId IS NULL
    UNION ALL
    SELECT entry.rowid, entry.id, entry.date, entry.odometer, entry.isOdometerConfirmed, entry.importBatchId,
      entry.createdAt, entry.category,
      (SELECT coalesce(group_concat(title, ?5 ORDER BY position), '') FROM serviceJobs WHERE serviceRecordId = entry.id),
      workshop, amountHundredths, currency, notes, NULL, NULL, NULL, 0, 0
    FROM serviceRecords AS entry LEFT JOIN expenses ON serviceRecordId = entry.id WHERE ${PAGE_CONDITION}
    UNION ALL
    SELECT rowid, id, date, odometer, isOdometerConfirmed, importBatchId, createdAt,
      'reading', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, 0
    FROM odometerReadings AS entry WHERE ${PAGE_CONDITION}
  )
  ORDER BY date, createdAt, position`;

function toEntry(row: EntryRow): StoredEntry {
  return {
    ...row,
    jobs: row.jobs?.split(JOB_SEPARATOR).filter(Boolean) ?? null,
    isOdometerConfirmed: Boolean(row.isOdometerConfirmed),
    isFullTank: Boolean(row.isFullTank),
    hasMissedFill: Boolean(row.hasMissedFill),
    isImported: Boolean(row.isImported),
  };
}

async function listPageEndDates(sql: SqlReader, vehicleId: string): Promise<CalendarDate[]> {
  const rows = await sql.selectRows<{ date: CalendarDate }>(
    `SELECT date FROM (SELECT date, row_number() OVER (ORDER BY date) AS rowNumber FROM expenses WHERE vehicleId = ?)
     WHERE rowNumber % ? = 0 ORDER BY date`,
    [vehicleId, PAGE_EXPENSE_COUNT],
  );
  return [...rows.map(({ date }) => date), MAX_DATE];
}

/** Returns all expenses, service records and manual readings of the vehicle, oldest first. */
export async function listHistoryEntries(sql: SqlReader, vehicle: Vehicle): Promise<StoredEntry[]> {
  const entries: StoredEntry[] = [];
  let previousEndDate = '';
  for (const endDate of await listPageEndDates(sql, vehicle.id)) {
    const parameters = [vehicle.id, previousEndDate, endDate, vehicle.currency, JOB_SEPARATOR];
    for (const row of await sql.selectRows<EntryRow>(PAGE_QUERY, parameters)) entries.push(toEntry(row));
    previousEndDate = endDate;
  }
  return entries;
}

export async function listVehicleHistories(sql: SqlReader): Promise<VehicleHistory[]> {
  const histories: VehicleHistory[] = [];
  for (const vehicle of await listVehicles(sql))
    histories.push({ vehicle, entries: await listHistoryEntries(sql, vehicle) });
  return histories;
}
