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
import type { ImportAnswers } from '../importAnswers';
import type { ParsedFile } from '../parseSourceFile';
import { truncateText, type ImportRow } from '../rows/importRow';
import { findDuplicates, type EntryIndex } from './duplicates';
import { findMostFrequent } from './findMostFrequent';
import type { ImportUnits } from './importUnits';
import { toVehicleKey, type SourceVehicle } from './sourceVehicles';

/** What the app holds before the import. */
export interface ImportContext {
  histories: VehicleHistory[];
  settings: Settings;
  today: CalendarDate;
}

export interface IndexedHistory extends VehicleHistory {
  entryIndex: EntryIndex;
}

/** The vehicle that the rows of `source` go to. */
export interface Target {
  source: SourceVehicle;
  /** Undefined for a new vehicle. */
  history?: IndexedHistory;
  /** Whether only a name or the active vehicle suggests `history`, so that the rows must also fit it. */
  isGuess?: boolean;
  /** What the file has that makes it necessary to ask the owner for the vehicle. */
  conflict?: string;
}

const MAX_SAMPLE_ROW_COUNT = 300;
/** This many stored entries with the date, amount and odometer of a row show that the file was imported before. */
const MIN_MATCHING_READING_COUNT = 3;

/** Returns at most `MAX_SAMPLE_ROW_COUNT` evenly spaced `rows`. */
function sampleRows(rows: ImportRow[]): ImportRow[] {
  const step = Math.ceil(rows.length / MAX_SAMPLE_ROW_COUNT);
  return rows.filter((_, index) => index % step === 0);
}

function hasRows({ entryIndex }: IndexedHistory, rows: ImportRow[]): boolean {
  const duplicates = [...findDuplicates(rows, entryIndex)];
  const readingCount = duplicates.filter(
    ({ odometer, amountHundredths }) => odometer && amountHundredths,
  ).length;
  return duplicates.length > rows.length / 2 || readingCount >= MIN_MATCHING_READING_COUNT;
}

/**
 * Returns the vehicle that the owner chose, else one that has the rows already, else one with the same VIN, plate or
 * name. A file that names no vehicle goes to the active one. Any other vehicle of the file is new.
 */
export function findTarget(
  source: SourceVehicle,
  { sourceVehicles, vehicleFields = {} }: ParsedFile,
  answers: ImportAnswers,
  { histories, settings }: { histories: IndexedHistory[]; settings: Settings },
): Target {
  const vehicleId = answers.vehicleIds?.get(source.name);
  if (vehicleId !== undefined)
    return { source, history: histories.find(({ vehicle }) => vehicle.id === vehicleId) };

  function findHistory(
    field: 'vin' | 'plate' | 'nickname',
    text: string | undefined,
  ): IndexedHistory | undefined {
    return histories.find(({ vehicle }) => text && toVehicleKey(vehicle[field] ?? '') === toVehicleKey(text));
  }

  const namedHistory =
    findHistory('vin', vehicleFields.vin) ??
    findHistory('plate', vehicleFields.plate) ??
    findHistory('nickname', source.name);
  const rows = sampleRows(source.rows);
  const importedHistory = [namedHistory, ...histories].find((history) => history && hasRows(history, rows));
  if (importedHistory) return { source, history: importedHistory };
  if (namedHistory) return { source, history: namedHistory, isGuess: true };

  const activeVehicle = findActiveVehicle(
    histories.map(({ vehicle }) => vehicle),
    settings.activeVehicleId,
  );
  if (!activeVehicle || sourceVehicles.length > 1) return { source };
  if (source.name) return { source, conflict: 'a name that none of your vehicles has.' };
  return { source, history: histories.find(({ vehicle }) => vehicle === activeVehicle), isGuess: true };
}

interface NewVehicleOptions {
  /** The file's description of the vehicle. Each invalid field is omitted. */
  vehicleFields?: Partial<VehicleFields>;
  units: ImportUnits;
  color: VehicleColor;
  fuelType: FuelType;
  today: CalendarDate;
}

export function createVehicleDetails(
  source: SourceVehicle,
  { vehicleFields = {}, units, color, fuelType, today }: NewVehicleOptions,
): VehicleDetails {
  const rows = sampleRows(source.rows);
  const defaultFields: VehicleFields = {
    nickname: truncateText(source.name || 'My car', MAX_NAME_LENGTH),
    vin: '',
    make: '',
    model: '',
    year: '',
    plate: '',
    odometer: '',
    color,
    bodyType: 'sedan',
    fuelType,
    odometerUnit: findMostFrequent(rows.map(units.distanceUnit.getRowUnit)) ?? units.distanceUnit.unit,
    currency: findMostFrequent(rows.map(units.currency.getRowUnit)) ?? units.currency.unit,
  };
  const schema = createVehicleSchema(getYear(today));
  const validFields = Object.entries(vehicleFields).filter(
    ([field, value]) => schema.safeParse({ ...defaultFields, [field]: value }).success,
  );
  return schema.parse({ ...defaultFields, ...Object.fromEntries(validFields) });
}
