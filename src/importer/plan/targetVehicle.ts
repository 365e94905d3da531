import { getYear, type CalendarDate } from '../../domain/common/calendarDate';
import { MAX_NAME_LENGTH } from '../../domain/common/fieldSchemas';
import type { FuelType } from '../../domain/fuel/fuelType';
import type { VehicleHistory } from '../../domain/history/historyEntry';
import type { Settings } from '../../domain/settings/settings';
import { findActiveVehicle, type VehicleColor } from '../../domain/vehicles/vehicle';
import {
  createVehicleSchema,
  type VehicleDetails,
  type VehicleFields,
} from '../../domain/vehicles/vehicleForm';
import { truncateText, type ImportRow } from '../rows/importRow';
import { findDuplicates } from './duplicates';
import { findMostFrequent } from './findMostFrequent';
import type { ImportUnits } from './importUnits';

/** What the app holds before the import. */
export interface ImportContext {
  histories: VehicleHistory[];
  settings: Settings;
  today: CalendarDate;
}

/** The rows of one vehicle of the file. */
export interface SourceVehicle {
  name: string;
  rows: ImportRow[];
}

/** Returns the same key for names that differ only in letter case, spacing or a final period. */
export function toVehicleKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s|\.$/g, '');
}

export function groupRowsByVehicle(rows: ImportRow[]): SourceVehicle[] {
  const vehiclesByKey = new Map<string, SourceVehicle>();
  for (const row of rows) {
    const key = toVehicleKey(row.vehicleName);
    const vehicle = vehiclesByKey.get(key) ?? { name: row.vehicleName, rows: [] };
    vehicle.rows.push(row);
    vehiclesByKey.set(key, vehicle);
  }
  return [...vehiclesByKey.values()];
}

/**
 * Returns the vehicle that has most of the rows already, else the one with the same name, else the active one
 * if the file has only one vehicle. Undefined means a new vehicle.
 */
export function findDefaultTarget(
  { name, rows }: SourceVehicle,
  { histories, settings }: ImportContext,
  isOnlyVehicle: boolean,
): VehicleHistory | undefined {
  const activeVehicle = findActiveVehicle(
    histories.map(({ vehicle }) => vehicle),
    settings.activeVehicleId,
  );
  return (
    histories.find(({ entries }) => findDuplicates(rows, entries).size > rows.length / 2) ??
    histories.find(({ vehicle }) => toVehicleKey(vehicle.nickname) === toVehicleKey(name)) ??
    histories.find(({ vehicle }) => isOnlyVehicle && vehicle === activeVehicle)
  );
}

interface NewVehicleOptions {
  /** The file's description of the vehicle. Each invalid field is omitted. */
  vehicleFields?: Partial<VehicleFields>;
  units: ImportUnits;
  color: VehicleColor;
  today: CalendarDate;
}

function inferFuelType(rows: ImportRow[], units: ImportUnits): FuelType {
  const quantityUnits = rows.filter(({ quantity }) => quantity !== null).map(units.quantityUnit.getRowUnit);
  const mainUnit = findMostFrequent(quantityUnits);
  if (mainUnit === 'kilogram') return 'cng';
  return mainUnit === 'kilowattHour' && new Set(quantityUnits).size === 1 ? 'electric' : 'petrol';
}

export function createVehicleDetails(
  { name, rows }: SourceVehicle,
  { vehicleFields = {}, units, color, today }: NewVehicleOptions,
): VehicleDetails {
  const defaultFields: VehicleFields = {
    nickname: truncateText(name || 'My car', MAX_NAME_LENGTH),
    vin: '',
    make: '',
    model: '',
    year: '',
    plate: '',
    odometer: '',
    color,
    bodyType: 'sedan',
    fuelType: inferFuelType(rows, units),
    odometerUnit: findMostFrequent(rows.map(units.distanceUnit.getRowUnit)) ?? units.distanceUnit.unit,
    currency: findMostFrequent(rows.map(units.currency.getRowUnit)) ?? units.currency.unit,
  };
  const schema = createVehicleSchema(getYear(today));
  const validFields = Object.entries(vehicleFields).filter(
    ([field, value]) => schema.safeParse({ ...defaultFields, [field]: value }).success,
  );
  return schema.parse({ ...defaultFields, ...Object.fromEntries(validFields) });
}
