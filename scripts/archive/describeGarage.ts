import type { SqlReader } from '../../src/db/database';
import { listVehicleTotals } from '../../src/db/expenses/expenseQueries';
import { listFills } from '../../src/db/fuel/fillQueries';
import { selectValue, type StoredRow } from '../../src/db/rows';
import { countVehicleRows, listVehicles } from '../../src/db/vehicles/vehicleRepository';
import { MAX_DATE, MIN_DATE } from '../../src/domain/common/calendarDate';
import { sumByCurrency, toHundredths } from '../../src/domain/common/money';
import { listTankIntervals, sumConsumption } from '../../src/domain/fuel/fuelEconomy';
import { getMainEnergyType } from '../../src/domain/fuel/fuelType';
import type { Reminder } from '../../src/domain/maintenance/reminder';
import type { Vehicle } from '../../src/domain/vehicles/vehicle';

const ALL_DATES = { startDate: MIN_DATE, endDate: MAX_DATE };

function roundToHundredths(value: number): number {
  return toHundredths(value) / 100;
}

/** Returns the distance and the quantity of the main fuel over all intervals between full tanks. */
async function describeFuel(sql: SqlReader, vehicle: Vehicle): Promise<object | null> {
  const fills = await listFills(sql, vehicle, ALL_DATES);
  const intervals = listTankIntervals(
    fills.filter(({ energyType }) => energyType === getMainEnergyType(vehicle)),
  );
  if (intervals.length === 0) return null;
  const { distance, quantity } = sumConsumption(intervals);
  return { distance: roundToHundredths(distance), quantity: roundToHundredths(quantity) };
}

async function describeVehicle(sql: SqlReader, vehicle: Vehicle): Promise<object> {
  const { id, nickname, odometer, odometerUnit } = vehicle;
  const { serviceRecordCount, documentCount } = await countVehicleRows(sql, id);
  const totals = sumByCurrency(await listVehicleTotals(sql, id), vehicle.currency);
  const reminders = await sql.selectRows<StoredRow<Reminder>>(
    'SELECT * FROM reminders WHERE vehicleId = ? ORDER BY rowid',
    [id],
  );
  return {
    id,
    nickname,
    odometer,
    odometerUnit,
    // A free or unpriced fill is in no total, and is not counted.
    expenseCount: await selectValue(
      sql,
      'SELECT count(*) FROM expenses WHERE vehicleId = ? AND amountHundredths > 0',
      [id],
    ),
    totals: Object.fromEntries(
      totals.map(({ currency, amountHundredths }) => [currency, amountHundredths / 100]),
    ),
    serviceRecordCount,
    documentCount,
    fuel: await describeFuel(sql, vehicle),
    reminders: reminders.map(({ title, dueDate, dueOdometer, isDone }) =>
      [title, dueDate, dueOdometer, isDone ? 'done' : 'open'].join(' | '),
    ),
  };
}

/** Returns the main figures of each vehicle, for comparing a database with what its owner expects. */
export async function describeGarage(sql: SqlReader): Promise<{ vehicles: object[] }> {
  const vehicles = await listVehicles(sql);
  return { vehicles: await Promise.all(vehicles.map((vehicle) => describeVehicle(sql, vehicle))) };
}
