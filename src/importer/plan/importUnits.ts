import type { CurrencyCode } from '../../domain/common/money';
import { findUnits, type QuantityUnit } from '../../domain/common/unitNames';
import type { DistanceUnit } from '../../domain/common/units';
import { getFuelUnit, KILOGRAM, KILOWATT_HOUR, type FuelUnit } from '../../domain/fuel/fuelUnit';
import type { Settings } from '../../domain/settings/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { ImportAnswers } from '../importAnswers';
import type { ParsedFile } from '../parseSourceFile';
import type { ImportRow } from '../rows/importRow';
import { findMostFrequent } from './findMostFrequent';

/** One unit of the file, which the owner can correct. */
interface UnitSetting<Unit> {
  unit: Unit;
  /**
   * `stated`: the file names one unit for all rows, and `unit` replaces it.
   * `assumed`: `unit` applies to the rows that name none.
   * `unused`: no row needs a unit, or each row names its own.
   */
  status: 'stated' | 'assumed' | 'unused';
  /** Whether `unit` is assumed, and the owner has not chosen it. */
  needsConfirmation: boolean;
  getRowUnit: (row: ImportRow) => Unit;
}

export interface ImportUnits {
  distanceUnit: UnitSetting<DistanceUnit>;
  quantityUnit: UnitSetting<QuantityUnit>;
  currency: UnitSetting<CurrencyCode>;
}

/** The distinct units that the rows state for the values that they have. Undefined stands for rows that state none. */
type StatedUnitSets = { [Kind in keyof ImportUnits]: Set<ImportRow[Kind]> };

const FUEL_UNITS: Record<QuantityUnit, FuelUnit> = {
  liter: getFuelUnit('liters', 'liter'),
  usGallon: getFuelUnit('liters', 'usGallon'),
  ukGallon: getFuelUnit('liters', 'ukGallon'),
  kilowattHour: KILOWATT_HOUR,
  kilogram: KILOGRAM,
};

function collectStatedUnits(rows: ImportRow[]): StatedUnitSets {
  const units: StatedUnitSets = { distanceUnit: new Set(), quantityUnit: new Set(), currency: new Set() };
  rows.forEach((row) => {
    if (row.odometer || row.tripDistance) units.distanceUnit.add(row.distanceUnit);
    if (row.quantity) units.quantityUnit.add(row.quantityUnit);
    if (row.amountHundredths) units.currency.add(row.currency);
  });
  return units;
}

function createSetting<Unit>(
  statedUnits: (Unit | undefined)[],
  findStatedUnit: (row: ImportRow) => Unit | undefined,
  { answer, defaultUnit }: { answer: Unit | undefined; defaultUnit: Unit },
): UnitSetting<Unit> {
  const onlyUnit = statedUnits.length === 1 ? statedUnits[0] : undefined;
  const unit = answer ?? onlyUnit ?? defaultUnit;
  if (onlyUnit) return { unit, status: 'stated', needsConfirmation: false, getRowUnit: () => unit };
  const isAssumed = statedUnits.includes(undefined);
  return {
    unit,
    status: isAssumed ? 'assumed' : 'unused',
    needsConfirmation: isAssumed && answer === undefined,
    getRowUnit: (row) => findStatedUnit(row) ?? unit,
  };
}

/** A plain `gallon` can be the US or the UK gallon, so it counts as no stated unit. */
function toExactUnit(unit: ImportRow['quantityUnit']): QuantityUnit | undefined {
  return unit === 'gallon' ? undefined : unit;
}

/**
 * Returns the currency for the amounts without one, if the file suggests it. Owners often type a currency sign on only
 * some amounts. In a currency column, however, apps leave the home currency blank and name only the foreign ones.
 */
function findFileCurrency(
  { tables, rows }: ParsedFile,
  statedCurrencies: StatedUnitSets['currency'],
): CurrencyCode | undefined {
  if (statedCurrencies.size < 2 || !statedCurrencies.has(undefined)) return undefined;
  const currencies = rows.map(({ currency }) => currency);
  const hasCurrencyColumn = tables.some(({ columns }) => columns.currency !== undefined);
  return findMostFrequent(hasCurrencyColumn ? currencies : currencies.filter(Boolean));
}

/** Where the file names no unit, the default is that of the target `vehicle`, or else that of the `settings`. */
export function resolveUnits(
  file: ParsedFile,
  answers: ImportAnswers,
  { vehicle, settings }: { vehicle: Vehicle | undefined; settings: Settings },
): ImportUnits {
  const statedUnits = collectStatedUnits(file.rows);
  const hasGallons = statedUnits.quantityUnit.has('gallon');
  // A column that is not imported, such as `miles / day`, still shows the unit in which the owner counts.
  const headerUnit = findUnits(file.tables.flatMap(({ headers }) => headers).join(' ')).distanceUnit;
  const distanceUnit = createSetting([...statedUnits.distanceUnit], (row) => row.distanceUnit, {
    answer: answers.distanceUnit,
    defaultUnit: vehicle?.odometerUnit ?? headerUnit ?? (hasGallons ? 'mi' : settings.distanceUnit),
  });

  function getDefaultQuantityUnit(): QuantityUnit {
    if (hasGallons)
      return settings.volumeUnit === 'ukGallon' || settings.economyUnit === 'ukMpg' ? 'ukGallon' : 'usGallon';
    if (vehicle?.fuelType === 'electric') return 'kilowattHour';
    // When some rows state kilograms, the rows without a unit are the vehicle's liquid fuel.
    if (vehicle?.fuelType === 'cng' && !statedUnits.quantityUnit.has('kilogram')) return 'kilogram';
    return distanceUnit.unit === 'km' && settings.distanceUnit === 'mi' ? 'liter' : settings.volumeUnit;
  }

  return {
    distanceUnit,
    quantityUnit: createSetting(
      [...statedUnits.quantityUnit].map(toExactUnit),
      (row) => toExactUnit(row.quantityUnit),
      {
        answer: answers.quantityUnit,
        defaultUnit: getDefaultQuantityUnit(),
      },
    ),
    currency: createSetting([...statedUnits.currency], (row) => row.currency, {
      answer: answers.currency,
      defaultUnit: findFileCurrency(file, statedUnits.currency) ?? vehicle?.currency ?? settings.currency,
    }),
  };
}

export function getRowFuelUnit(row: ImportRow, units: ImportUnits): FuelUnit {
  return FUEL_UNITS[units.quantityUnit.getRowUnit(row)];
}
