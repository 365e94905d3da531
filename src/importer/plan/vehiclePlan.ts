import { getCurrencyFractionDigits } from '../../domain/common/money';
import { convertDistance, type DistanceUnit } from '../../domain/common/units';
import { MAX_FILL_QUANTITY } from '../../domain/expenses/expense';
import { ENERGY_DEFINITIONS, type EnergyType, type StoredUnit } from '../../domain/fuel/energyType';
import { getMainEnergyType } from '../../domain/fuel/fuelType';
import type { HistoryEntry } from '../../domain/history/historyEntry';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { VehicleDetails } from '../../domain/vehicles/vehicleForm';
import type { ImportRow, PlannedEntry, SkippedRow } from '../rows/importRow';
import { findDuplicates } from './duplicates';
import { markMissedFills, markSecondaryFuels, sortOldestFirst } from './fillSequence';
import { getRowFuelUnit, type ImportUnits } from './importUnits';
import { isImplausibleJump, listSuspectReadings } from './suspectOdometers';

type EntryWithOdometer = PlannedEntry & { odometer: number };

/** What the import adds to one vehicle. */
export interface VehiclePlan {
  /** A stored vehicle, or the details of a new one. */
  target: Vehicle | VehicleDetails;
  /** Oldest first, including the duplicates. */
  entries: PlannedEntry[];
  newEntries: PlannedEntry[];
  duplicateCount: number;
  /** The readings that contradict the others. */
  suspectReadings: EntryWithOdometer[];
  /** The vehicle's current reading after the import. */
  odometer: number;
}

interface PlanOptions {
  target: VehiclePlan['target'];
  storedEntries: HistoryEntry[];
  skippedRows: SkippedRow[];
  units: ImportUnits;
  keepsSuspectOdometers: boolean;
}

function convertOdometer(odometer: number, sourceUnit: DistanceUnit, targetUnit: DistanceUnit): number {
  if (sourceUnit === targetUnit) return Math.round(odometer * 10) / 10;
  return Math.round(convertDistance(odometer, sourceUnit, targetUnit));
}

function getEnergyType(row: ImportRow, storedUnit: StoredUnit, mainType: EnergyType): EnergyType {
  if (row.quantity === null && !row.isSecondaryFuel) return mainType;
  if (storedUnit === 'kilowattHours') return 'electricity';
  if (storedUnit === 'kilograms') return 'cng';
  if (row.fuelKind === 'additive') return 'adblue';
  return row.isSecondaryFuel || ENERGY_DEFINITIONS[mainType].storedUnit !== storedUnit
    ? 'secondFuel'
    : mainType;
}

function convertRow(row: ImportRow, units: ImportUnits, target: VehiclePlan['target']): PlannedEntry {
  const currency = units.currency.getRowUnit(row);
  const amountStep = getCurrencyFractionDigits(currency) === 0 ? 100 : 1;
  const { storedUnit, storedQuantityPerUnit } = getRowFuelUnit(row, units);
  const quantity = row.quantity && row.quantity * storedQuantityPerUnit;
  const isTooLarge = quantity !== null && quantity > MAX_FILL_QUANTITY;
  return {
    ...row,
    currency,
    amountHundredths:
      row.amountHundredths && Math.max(1, Math.round(row.amountHundredths / amountStep)) * amountStep,
    odometer:
      row.odometer && convertOdometer(row.odometer, units.distanceUnit.getRowUnit(row), target.odometerUnit),
    energyType: row.category === 'fuel' ? getEnergyType(row, storedUnit, getMainEnergyType(target)) : null,
    quantity: isTooLarge ? null : quantity,
    warnings: isTooLarge
      ? [...row.warnings, `The fuel quantity ${row.quantity} is more than a tank holds, so it is left out.`]
      : row.warnings,
  };
}

function listSuspectEntries(
  readings: EntryWithOdometer[],
  { target, storedEntries }: PlanOptions,
): EntryWithOdometer[] {
  const lastStoredDate = storedEntries.findLast(({ odometer }) => odometer !== null)?.date;
  // With a single reading in the file, only the vehicle's own reading can contradict it.
  if (lastStoredDate && new Set(readings.map(({ odometer }) => odometer)).size === 1)
    return readings.filter((reading) =>
      isImplausibleJump(
        { date: lastStoredDate, odometer: target.odometer ?? 0 },
        reading,
        target.odometerUnit,
      ),
    );
  return listSuspectReadings(readings, target.odometerUnit);
}

function isStorable({ amountHundredths, title, odometer, quantity }: HistoryEntry): boolean {
  return amountHundredths !== null || title !== null || odometer !== null || quantity !== null;
}

export function planVehicleImport(rows: ImportRow[], options: PlanOptions): VehiclePlan {
  const { target, storedEntries, skippedRows, units, keepsSuspectOdometers } = options;
  const convertedEntries = markSecondaryFuels(rows).map((row) => convertRow(row, units, target));
  const orderedEntries = markMissedFills(sortOldestFirst(convertedEntries), skippedRows, target);

  const readings = orderedEntries.filter((entry): entry is EntryWithOdometer => entry.odometer !== null);
  const suspectReadings = listSuspectEntries(readings, options);
  const suspectEntries = new Set<PlannedEntry>(suspectReadings);
  const entries = orderedEntries.map((entry) =>
    suspectEntries.has(entry) && !keepsSuspectOdometers ? { ...entry, odometer: null } : entry,
  );

  const storableEntries = entries.filter(isStorable);
  const duplicates = findDuplicates(storableEntries, storedEntries);
  const newEntries = storableEntries.filter((entry) => !duplicates.has(entry));
  const odometer = newEntries
    .filter((entry) => !suspectEntries.has(entry))
    .reduce((highest, entry) => Math.max(highest, entry.odometer ?? 0), target.odometer ?? 0);
  return { target, entries, newEntries, duplicateCount: duplicates.size, suspectReadings, odometer };
}

export function countNewEntries(plans: VehiclePlan[]): number {
  return plans.reduce((count, { newEntries }) => count + newEntries.length, 0);
}
