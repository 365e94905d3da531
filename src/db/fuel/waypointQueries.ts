import type { DateRange } from '../../domain/common/calendarDate';
import { mergeWaypoints } from '../../domain/fuel/costPerDistance';
import { ENERGY_TYPES, isAdditive } from '../../domain/fuel/energyType';
import type { Fill, Waypoint } from '../../domain/fuel/fill';
import type { SqlReader } from '../database';
import type { StoredRow } from '../rows';

type Entry = Pick<Waypoint, 'id' | 'date' | 'createdAt'>;

const ADDITIVE_LIST = ENERGY_TYPES.filter(isAdditive)
  .map((energyType) => `'${energyType}'`)
  .join(', ');

/** The SQL condition for an expense that bought fuel or a charge. */
export const IS_FUEL_FILL = `category = 'fuel' AND energyType NOT IN (${ADDITIVE_LIST})`;

const MARKED_IDS = 'SELECT entryId FROM odometerMarks WHERE vehicleId = ?1 AND mark';

export function listRestarts(sql: SqlReader, vehicleId: string): Promise<Entry[]> {
  return sql.selectRows(
    `SELECT id, date, createdAt FROM odometerHistory WHERE id IN (${MARKED_IDS} = 'restart')`,
    [vehicleId],
  );
}

/** On the date of a restart, the entry order decides which odometer `entry` was read from. */
export function countRestarts(restarts: Entry[], entry: Entry): number {
  return restarts.filter(
    ({ id, date, createdAt }) =>
      id === entry.id || date < entry.date || (date === entry.date && createdAt < entry.createdAt),
  ).length;
}

/** Returns the fills by date, then in entry order. */
export async function listFillsInRange(sql: SqlReader, vehicleId: string, range: DateRange): Promise<Fill[]> {
  const restarts = await listRestarts(sql, vehicleId);
  const rows = await sql.selectRows<StoredRow<Omit<Fill, 'restartCount'>>>(
    `SELECT id, date, createdAt, iif(id IN (${MARKED_IDS} = 'mistyped'), NULL, odometer) AS odometer,
       energyType, quantity, tripDistance, isFullTank, hasMissedFill, amountHundredths, currency
     FROM expenses WHERE vehicleId = ?1 AND ${IS_FUEL_FILL} AND date BETWEEN ?2 AND ?3 ORDER BY date, rowid`,
    [vehicleId, range.startDate, range.endDate],
  );
  // Spreading each of thousands of rows would take longer than the calculations that use them.
  return rows.map((row) => ({
    id: row.id,
    date: row.date,
    createdAt: row.createdAt,
    odometer: row.odometer,
    restartCount: countRestarts(restarts, row),
    energyType: row.energyType,
    quantity: row.quantity,
    tripDistance: row.tripDistance,
    isFullTank: Boolean(row.isFullTank),
    hasMissedFill: Boolean(row.hasMissedFill),
    amountHundredths: row.amountHundredths,
    currency: row.currency,
  }));
}

/** Returns those of `fills` that are in `range` together with all other fitting readings, in driving order. */
export async function listWaypoints(
  sql: SqlReader,
  vehicleId: string,
  range: DateRange,
  fills: Fill[],
): Promise<Waypoint[]> {
  const restarts = await listRestarts(sql, vehicleId);
  const readings = await sql.selectRows<Omit<Waypoint, 'restartCount'>>(
    `SELECT id, date, createdAt, odometer FROM odometerHistory AS reading
     WHERE vehicleId = ? AND date BETWEEN ? AND ? AND mark IS NOT 'mistyped'
       AND NOT EXISTS (SELECT 1 FROM expenses WHERE id = reading.id AND ${IS_FUEL_FILL})`,
    [vehicleId, range.startDate, range.endDate],
  );
  return mergeWaypoints(
    fills.filter(({ date }) => date >= range.startDate && date <= range.endDate),
    readings.map((reading) => ({ ...reading, restartCount: countRestarts(restarts, reading) })),
  );
}
