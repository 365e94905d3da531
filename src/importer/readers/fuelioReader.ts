import { findUnits, type QuantityUnit } from '../../domain/common/unitNames';
import type { DistanceUnit } from '../../domain/common/units';
import { toKey } from '../../domain/common/words';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { EnergyType } from '../../domain/fuel/energyType';
import { memoizeByText } from '../cells/cellParsers';
import { toCode } from '../cells/codeCells';
import { isDateCell } from '../cells/dateCells';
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
/** The key is Fuelio's fuel code divided by 100: the codes 100 to 199, for example, are grades of petrol. */
const ENERGY_TYPES: Record<number, EnergyType> = {
  1: 'petrol',
  2: 'diesel',
  3: 'other',
  4: 'lpg',
  5: 'cng',
  6: 'electricity',
};
/** Fuelio translates the names of its built-in cost types, so they are matched by id. Other types are matched by name. */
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
  name: string;
  distanceUnit: DistanceUnit | undefined;
  /** The fuel and the unit of the first and of the second tank. */
  tanks: Pick<SourceRow, 'energyType' | 'quantityUnit'>[];
}

function createCellReader(section: Section | undefined): CellReader {
  const findIndex = memoizeByText((name) => findColumnIndex(section?.headers ?? [], name));
  const parseNumber = memoizeByText(parseSmallNumber);
  const readText: CellReader['readText'] = (row, name) => getCell(row?.cells ?? [], findIndex(name));
  return { readText, readNumber: (row, name) => parseNumber(readText(row, name)) ?? NaN };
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
  const startsWithDatedRow = headers.length === 0 && rows[0]?.cells.some(isDateCell) === true;
  return startsWithDatedRow || SPENDING_SECTION_KEYS.includes(toKey(name));
}

function readVehicle(sections: Section[]): FuelioVehicle {
  const section = sections.find((candidate) => hasHeaders(candidate, ['DistUnit']));
  const row = section?.rows[0];
  const { readText, readNumber } = createCellReader(section);
  const [firstType, secondType] = ['Tank1Type', 'Tank2Type'].map(
    (name) => ENERGY_TYPES[Math.floor(readNumber(row, name) / 100)],
  );
  const tanks: FuelioVehicle['tanks'] = [
    { energyType: firstType, quantityUnit: QUANTITY_UNITS[readNumber(row, 'FuelUnit')] },
    {
      energyType: secondType && secondType !== firstType ? secondType : 'secondFuel',
      quantityUnit: QUANTITY_UNITS[readNumber(row, 'FuelUnitTank2')],
    },
  ];
  const odometerHeader = getCell(sections.find(isLogSection)?.headers ?? [], LOG_COLUMNS.odometer);
  return {
    name: readText(row, 'Name'),
    distanceUnit: DISTANCE_UNITS[readNumber(row, 'DistUnit')] ?? findUnits(odometerHeader).distanceUnit,
    tanks,
    vehicleFields: {
      make: readText(row, 'Make'),
      model: readText(row, 'Model'),
      year: toCode(readText(row, 'Year')),
      plate: readText(row, 'Plate'),
      vin: readText(row, 'VIN'),
    },
  };
}

function readLog(section: Section, vehicle: FuelioVehicle): SourceTable {
  const { readNumber } = createCellReader(section);
  const rows = section.rows.map((row): SourceRow => {
    const tank = vehicle.tanks[readNumber(row, 'TankNumber') === 2 ? 1 : 0];
    return {
      lineNumber: row.lineNumber,
      cells: row.cells,
      vehicleName: vehicle.name,
      distanceUnit: vehicle.distanceUnit,
      category: 'fuel',
      energyType: tank?.energyType,
      quantityUnit: tank?.quantityUnit,
      // An excluded distance was not driven on this fuel, so the interval must get no economy figure.
      restartsEconomy: readNumber(row, 'ExcludeDistance') > 0,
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
      vehicleName: vehicle.name,
      distanceUnit: vehicle.distanceUnit,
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
