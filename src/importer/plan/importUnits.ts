import type { CurrencyCode } from '../../domain/common/money';
import type { QuantityUnit } from '../../domain/common/unitNames';
import type { DistanceUnit } from '../../domain/common/units';
import { getFuelUnit, KILOGRAM, KILOWATT_HOUR, type FuelUnit } from '../../domain/fuel/fuelUnit';
import type { Settings } from '../../domain/settings/settings';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { ImportAnswers } from '../importAnswers';
import type { ImportRow } from '../rows/importRow';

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

function createSetting<Unit>(
  rows: ImportRow[],
  findStatedUnit: (row: ImportRow) => Unit | undefined,
  { answer, defaultUnit }: { answer: Unit | undefined; defaultUnit: Unit },
): UnitSetting<Unit> {
  const statedUnits = [...new Set(rows.map(findStatedUnit))];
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

/** Where the file names no unit, the default is that of the target `vehicle`, or else that of the `settings`. */
export function resolveUnits(
  rows: ImportRow[],
  answers: ImportAnswers,
  { vehicle, settings }: { vehicle: Vehicle | undefined; settings: Settings },
): ImportUnits {
  const hasGallons = rows.some(({ quantityUnit }) => quantityUnit === 'gallon');
  const hasKilograms = rows.some(({ quantityUnit }) => quantityUnit === 'kilogram');
  const distanceUnit = createSetting(
    rows.filter(({ odometer }) => odometer !== null),
    (row) => row.distanceUnit,
    {
      answer: answers.distanceUnit,
      defaultUnit: vehicle?.odometerUnit ?? (hasGallons ? 'mi' : settings.distanceUnit),
    },
  );

  function getDefaultQuantityUnit(): QuantityUnit {
    if (hasGallons)
      return settings.volumeUnit === 'ukGallon' || settings.economyUnit === 'ukMpg' ? 'ukGallon' : 'usGallon';
    if (vehicle?.fuelType === 'electric') return 'kilowattHour';
    // Beside rows in kilograms, the rows with no unit are the second fuel.
    if (vehicle?.fuelType === 'cng' && !hasKilograms) return 'kilogram';
    return distanceUnit.unit === 'km' && settings.distanceUnit === 'mi' ? 'liter' : settings.volumeUnit;
  }

  return {
    distanceUnit,
    quantityUnit: createSetting(
      rows.filter(({ quantity }) => quantity !== null),
      ({ quantityUnit }) => (quantityUnit === 'gallon' ? undefined : quantityUnit),
      { answer: answers.quantityUnit, defaultUnit: getDefaultQuantityUnit() },
    ),
    currency: createSetting(
      rows.filter(({ amountHundredths }) => amountHundredths !== null),
      (row) => row.currency,
      { answer: answers.currency, defaultUnit: vehicle?.currency ?? settings.currency },
    ),
  };
}

export function getRowFuelUnit(row: ImportRow, units: ImportUnits): FuelUnit {
  const unit = units.quantityUnit.getRowUnit(row);
  if (unit === 'kilowattHour') return KILOWATT_HOUR;
  return unit === 'kilogram' ? KILOGRAM : getFuelUnit('liters', unit);
}
