import type { CalendarDate } from '../../domain/common/calendarDate';
import { getCurrencyFractionDigits } from '../../domain/common/money';
import { convertDistance, type DistanceUnit } from '../../domain/common/units';
import { MAX_FILL_QUANTITY } from '../../domain/expenses/expense';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { VehicleDetails } from '../../domain/vehicles/vehicleForm';
import type { ReportProgress } from '../../lib/taskMonitor';
import { mapInChunks } from '../rowProgress';
import type { ImportRow, PlannedEntry } from '../rows/importRow';
import { findDuplicates } from './duplicates';
import { findFillGroup, resolveEnergyType, type FillGroup } from './fuelTypes';
import { getRowFuelUnit, type ImportUnits } from './importUnits';
import { checkReadings, type ReadingCheck } from './readingCheck';
import type { SourceVehicle } from './sourceVehicles';
import type { IndexedHistory } from './targetVehicle';

/** What the import adds to one vehicle. */
export interface VehiclePlan extends ReadingCheck {
  /** The name that the file gives the vehicle, or an empty string. */
  sourceName: string;
  /** A stored vehicle, or the details of a new one. */
  target: Vehicle | VehicleDetails;
  /** Oldest first, including the duplicates. */
  entries: PlannedEntry[];
  newEntries: PlannedEntry[];
  duplicateCount: number;
  fillGroups: FillGroup[];
}

interface PlanOptions extends Pick<VehiclePlan, 'target' | 'fillGroups'> {
  /** Undefined for a new vehicle. */
  history: IndexedHistory | undefined;
  units: ImportUnits;
  today: CalendarDate;
}

function convertRowDistance(distance: number, sourceUnit: DistanceUnit, targetUnit: DistanceUnit): number {
  if (sourceUnit === targetUnit) return Math.round(distance * 10) / 10;
  return Math.round(convertDistance(distance, sourceUnit, targetUnit));
}

/** Returns a function that converts a row to the units and the energy types of `target`. */
function createRowConverter({ target, fillGroups, units }: PlanOptions): (row: ImportRow) => PlannedEntry {
  const groups = fillGroups.map((group) => ({
    ...group,
    energyType: resolveEnergyType(group, fillGroups, target.fuelType),
  }));
  return (row) => {
    const currency = units.currency.getRowUnit(row);
    const distanceUnit = units.distanceUnit.getRowUnit(row);
    const amountStep = getCurrencyFractionDigits(currency) === 0 ? 100 : 1;
    const energyType =
      row.category === 'fuel' ? (findFillGroup(groups, row, units)?.energyType ?? null) : null;
    const quantity = row.quantity && row.quantity * getRowFuelUnit(row, units).storedQuantityPerUnit;
    const isTooLarge = quantity !== null && quantity > MAX_FILL_QUANTITY;
    // Economy needs the trip distance only for a fill that has no reading.
    const tripDistance = row.odometer === null ? row.tripDistance : null;
    return {
      lineNumber: row.lineNumber,
      date: row.date,
      category: row.category,
      hasDefaultCategory: row.hasDefaultCategory,
      amountHundredths:
        row.amountHundredths && Math.max(1, Math.round(row.amountHundredths / amountStep)) * amountStep,
      currency,
      odometer: row.odometer && convertRowDistance(row.odometer, distanceUnit, target.odometerUnit),
      isOdometerConfirmed: row.isOdometerConfirmed,
      tripDistance: tripDistance && convertDistance(tripDistance, distanceUnit, target.odometerUnit),
      energyType,
      quantity: isTooLarge ? null : quantity,
      // A charge counts as full only when the file says so, whereas a tank is usually filled up.
      isFullTank: row.isFullTank ?? energyType !== 'electricity',
      hasMissedFill: row.hasMissedFill || row.restartsEconomy,
      jobs: row.jobs,
      workshop: row.workshop,
      note: row.note,
      warnings: isTooLarge
        ? [...row.warnings, `The fuel quantity ${row.quantity} is more than a tank holds, so it is left out.`]
        : row.warnings,
    };
  };
}

/** It reports each row of `source` three times: when it is converted, compared with the history, and fitted. */
export async function planVehicleImport(
  source: SourceVehicle,
  options: PlanOptions,
  reportRows: ReportProgress,
): Promise<VehiclePlan> {
  const { target, fillGroups, history, today } = options;
  const entries = await mapInChunks(source.rows, createRowConverter(options), reportRows);
  const duplicates = history && findDuplicates(entries, history.entryIndex);
  const newEntries = duplicates?.size ? entries.filter((entry) => !duplicates.has(entry)) : entries;
  await reportRows(entries.length);
  const readingCheck = checkReadings(newEntries, history?.entries ?? [], target.odometerUnit, today);
  await reportRows(entries.length);
  const duplicateCount = entries.length - newEntries.length;
  return {
    ...readingCheck,
    sourceName: source.name,
    target,
    entries,
    newEntries,
    duplicateCount,
    fillGroups,
  };
}

export function countNewEntries(plans: VehiclePlan[]): number {
  return plans.reduce((count, { newEntries }) => count + newEntries.length, 0);
}
