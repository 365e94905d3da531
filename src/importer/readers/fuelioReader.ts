import { isDateText } from '../../domain/common/dateText';
import { findUnits, type QuantityUnit } from '../../domain/common/unitNames';
import type { DistanceUnit } from '../../domain/common/units';
import { toKey } from '../../domain/common/words';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { FuelType } from '../../domain/fuel/fuelType';
import { toCode } from '../cells/codeCells';
import { parseSmallNumber } from '../cells/numberCells';
import { findColumnIndex, mapNamedColumns } from '../columns/headerNames';
import { getCell, type CsvRow, type SourceFile, type SourceRow, type SourceTable } from '../sourceFile';
import { createSkippedTable, createTable, type Section } from './sections';

const DISTANCE_UNITS: DistanceUnit[] = ['km', 'mi'];
const QUANTITY_UNITS: Record<number, QuantityUnit> = {
  0: 'liter',
  1: 'usGallon',
  2: 'ukGallon',
  4: 'kilogram',
};
/** By the hundreds of a fuel code. */
const FUEL_TYPES: Record<number, FuelType> = {
  1: 'petrol',
  2: 'diesel',
  3: 'other',
  4: 'other',
  5: 'other',
  6: 'electric',
};
/** The built-in cost types, whose names are translated. The owner's own types are matched by name. */
const COST_CATEGORIES: Record<number, ExpenseCategory> = {
  1: 'service',
  2: 'service',
  4: 'tax',
  5: 'parking',
  6: 'other',
  7: 'toll',
  8: 'other',
  9: 'other',
  31: 'insurance',
};
const SPENDING_SECTION_KEYS = ['log', 'costs'];
const LOG_COLUMNS = { date: 0, odometer: 1, quantity: 2, fullTank: 3, total: 4 };

/** Reads the cells of one section's rows by header name. */
interface CellReader {
  readText: (row: CsvRow | undefined, name: string) => string;
  /** Returns NaN for a missing cell. */
  readNumber: (row: CsvRow | undefined, name: string) => number;
}

interface FuelioVehicle extends Pick<SourceFile, 'vehicleFields'> {
  /** The properties that every row of the file shares. */
  rowDefaults: Pick<SourceRow, 'vehicleName' | 'distanceUnit'>;
  /** The unit of the first and of the second tank. */
  tankUnits: (QuantityUnit | undefined)[];
}

function createCellReader(section: Section | undefined): CellReader {
  const keys = section?.headers.map(toKey) ?? [];
  const readText: CellReader['readText'] = (row, name) => row?.cells[keys.indexOf(name.toLowerCase())] ?? '';
  return { readText, readNumber: (row, name) => parseSmallNumber(readText(row, name)) ?? NaN };
}

function hasHeaders({ headers }: Section, names: string[]): boolean {
  return names.every((name) => findColumnIndex(headers, name) !== undefined);
}

function isLogSection(section: Section): boolean {
  return (
    hasHeaders(section, ['Full', 'Price (optional)']) ||
    hasHeaders(section, ['Full', 'TankNumber']) ||
    (toKey(section.name) === 'log' && hasHeaders(section, ['Data', 'Full']))
  );
}

function isCostSection(section: Section): boolean {
  return hasHeaders(section, ['Cost', 'CostTypeID']);
}

function canHoldSpending({ name, headers, rows }: Section): boolean {
  const startsWithDatedRow = headers.length === 0 && rows[0]?.cells.some(isDateText) === true;
  return startsWithDatedRow || SPENDING_SECTION_KEYS.includes(toKey(name));
}

function readVehicle(sections: Section[]): FuelioVehicle {
  const section = sections.find((candidate) => hasHeaders(candidate, ['DistUnit']));
  const row = section?.rows[0];
  const { readText, readNumber } = createCellReader(section);
  const fuelTypes = ['Tank1Type', 'Tank2Type'].map(
    (name) => FUEL_TYPES[Math.floor(readNumber(row, name) / 100)],
  );
  const tankUnits = ['FuelUnit', 'FuelUnitTank2'].map((name, tankIndex) =>
    fuelTypes[tankIndex] === 'electric' ? 'kilowattHour' : QUANTITY_UNITS[readNumber(row, name)],
  );
  const odometerHeader = getCell(sections.find(isLogSection)?.headers ?? [], LOG_COLUMNS.odometer);
  return {
    rowDefaults: {
      vehicleName: readText(row, 'Name'),
      distanceUnit: DISTANCE_UNITS[readNumber(row, 'DistUnit')] ?? findUnits(odometerHeader).distanceUnit,
    },
    tankUnits,
    vehicleFields: {
      make: readText(row, 'Make'),
      model: readText(row, 'Model'),
      year: toCode(readText(row, 'Year')),
      plate: readText(row, 'Plate'),
      vin: readText(row, 'VIN'),
      fuelType: tankUnits[0] === 'kilogram' ? 'cng' : fuelTypes[0],
    },
  };
}

function readLog(section: Section, vehicle: FuelioVehicle): SourceTable {
  const { readNumber } = createCellReader(section);
  const rows = section.rows.map((row) => {
    const isSecondaryFuel = readNumber(row, 'TankNumber') === 2;
    return {
      ...row,
      ...vehicle.rowDefaults,
      category: 'fuel' as const,
      isSecondaryFuel,
      quantityUnit: vehicle.tankUnits[isSecondaryFuel ? 1 : 0],
      // Part of the interval was not driven on this fuel, so the interval must get no economy figure.
      hasMissedFill: readNumber(row, 'ExcludeDistance') > 0,
    };
  });
  const location = findColumnIndex(section.headers, 'City (optional)');
  const namedColumns = mapNamedColumns(section.headers);
  const unnamedColumns = Object.entries(LOG_COLUMNS).filter(
    ([, index]) => !Object.values(namedColumns).includes(index),
  );
  return createTable(section, rows, { ...Object.fromEntries(unnamedColumns), ...namedColumns, location });
}

function readCostTypeNames(sections: Section[]): Map<number, string> {
  const section = sections.find((candidate) => hasHeaders(candidate, ['CostTypeID', 'Name']));
  const { readText, readNumber } = createCellReader(section);
  return new Map(section?.rows.map((row) => [readNumber(row, 'CostTypeID'), readText(row, 'Name')]));
}

function readCosts(section: Section, vehicle: FuelioVehicle, typeNames: Map<number, string>): SourceTable {
  const { readNumber } = createCellReader(section);
  const typeIndex = findColumnIndex(section.headers, 'CostTypeID');

  function findSkipReason(row: CsvRow): string | undefined {
    if (readNumber(row, 'isTemplate') === 1) return 'It is a saved template, not spending.';
    return readNumber(row, 'isIncome') === 1 ? 'It is income, not spending.' : undefined;
  }

  const rows = section.rows.map((row) => {
    const typeId = readNumber(row, 'CostTypeID');
    return {
      ...vehicle.rowDefaults,
      lineNumber: row.lineNumber,
      cells: row.cells.map((cell, index) =>
        index === typeIndex ? (typeNames.get(typeId) ?? 'Other') : cell,
      ),
      category: COST_CATEGORIES[typeId],
      skipReason: findSkipReason(row),
    };
  });
  const total = findColumnIndex(section.headers, 'Cost');
  return createTable(section, rows, { ...mapNamedColumns(section.headers), total, category: typeIndex });
}

/** Returns null when `sections` are not from Fuelio. Sections that hold no spending are omitted. */
export function readFuelio(sections: Section[]): SourceFile | null {
  if (!sections.some((section) => isLogSection(section) || isCostSection(section))) return null;
  const vehicle = readVehicle(sections);
  const typeNames = readCostTypeNames(sections);
  const tables = sections.flatMap((section) => {
    if (isLogSection(section)) return [readLog(section, vehicle)];
    if (isCostSection(section)) return [readCosts(section, vehicle, typeNames)];
    return canHoldSpending(section)
      ? [createSkippedTable(section, 'Its section doesn’t have Fuelio’s header row.')]
      : [];
  });
  return { appName: 'Fuelio', tables, vehicleFields: vehicle.vehicleFields };
}
