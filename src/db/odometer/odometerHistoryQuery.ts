import type { SourcedReading } from '../../domain/odometer/odometerHistory';
import type { SqlReader } from '../database';
import type { Page } from '../paging';
import type { StoredRow } from '../rows';
import { READING_COLUMNS, toReading } from './readingQueries';

/** Returns one page of readings, the mistyped ones too, the latest day first. */
export async function listSourcedReadings(
  sql: SqlReader,
  vehicleId: string,
  { rowLimit, rowOffset }: Page,
): Promise<SourcedReading[]> {
  const rows = await sql.selectRows<StoredRow<SourcedReading>>(
    `SELECT reading.*, category, energyType
     FROM (
       SELECT ${READING_COLUMNS} FROM odometerHistory WHERE vehicleId = ?
       ORDER BY date DESC, odometer DESC LIMIT ? OFFSET ?
     ) AS reading LEFT JOIN expenses ON source = 'expense' AND expenses.id = reading.id`,
    [vehicleId, rowLimit, rowOffset],
  );
  return rows.map((row) => ({ ...row, ...toReading(row) }));
}
