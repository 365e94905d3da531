import { findUnits } from '../../domain/common/unitNames';
import { indexSynonyms, toKey } from '../../domain/common/words';
import { parseSmallNumber } from '../cells/numberCells';
import { findHeaderMeaning, isMoneyMeaning, mapNamedColumns } from '../columns/headerNames';
import valueSynonyms from '../data/valueSynonyms.json';
import {
  getCell,
  type ColumnMapping,
  type SourceFile,
  type SourceRow,
  type SourceTable,
} from '../sourceFile';
import { createSkippedTable, createTable, type Section } from './sections';
import { readTables } from './tableReader';

// Drivvo translates its headers, so columns are identified by their offset from the odometer column.
const FUEL_OFFSETS = [2, 7, 12];
const THREE_FUEL_COLUMN_COUNT = 17;
const NOTE_OFFSETS = { fuel: 27, expense: 8, service: 7 };

type SpendingKind = keyof typeof NOTE_OFFSETS;

const SECTION_KINDS_BY_KEY = indexSynonyms(valueSynonyms.drivvoSections);

/** Returns 1 for the web export, which has the vehicle's name in column 0, and 0 for the phone export. */
function getOdometerIndex({ headers }: Section): number {
  return findUnits(getCell(headers, 1)).distanceUnit || mapNamedColumns(headers).odometer === 1 ? 1 : 0;
}

/** Returns the index of the fuel name for each fuel that one refuelling row can hold. */
function listFuelIndexes(section: Section): number[] {
  const fuelIndexes = FUEL_OFFSETS.map((offset) => getOdometerIndex(section) + offset);
  const totalKeys = fuelIndexes.map((fuelIndex) => toKey(getCell(section.headers, fuelIndex + 2)));
  const [firstKey = ''] = totalKeys;
  return fuelIndexes.filter(
    (_, index) => index === 0 || (firstKey !== '' && totalKeys[index]?.startsWith(firstKey)),
  );
}

function findSectionKind(section: Section): SpendingKind | 'vehicle' | undefined {
  return listFuelIndexes(section).length > 1 ? 'fuel' : SECTION_KINDS_BY_KEY.get(toKey(section.name));
}

/** Returns false for a section whose columns were moved, and for a spreadsheet that merely has a title such as `# Service`. */
function hasDrivvoLayout(section: Section): boolean {
  const kind = findSectionKind(section);
  if (!kind || kind === 'vehicle') return false;
  // A table this wide repeats the total's header at each of `FUEL_OFFSETS`, in any language, unless columns were moved.
  const lacksFurtherFuels =
    section.headers.length >= THREE_FUEL_COLUMN_COUNT && listFuelIndexes(section).length === 1;
  if (kind === 'fuel' && lacksFurtherFuels) return false;

  const dateIndex = getOdometerIndex(section) + 1;
  const totalIndex = dateIndex + (kind === 'fuel' ? 3 : 1);
  const totalMeaning = findHeaderMeaning(getCell(section.headers, totalIndex));
  const { date = dateIndex } = mapNamedColumns(section.headers);
  return date === dateIndex && (totalMeaning === undefined || isMoneyMeaning(totalMeaning));
}

/** Decodes the web export's `%u010C`. */
function unescapeText(text: string): string {
  return text.replace(/%u([\da-f]{4})/gi, (_match, code: string) => String.fromCharCode(parseInt(code, 16)));
}

function readSpending(section: Section, kind: SpendingKind): SourceTable[] {
  const odometer = getOdometerIndex(section);
  const isWebExport = odometer === 1;
  const lastIndex = section.headers.findLastIndex(Boolean);
  const { vehicle, note, title, location } = mapNamedColumns(section.headers);
  const columns: ColumnMapping = {
    odometer,
    date: odometer + 1,
    vehicle: isWebExport ? 0 : vehicle,
    note: note ?? (isWebExport ? lastIndex - 1 : Math.min(NOTE_OFFSETS[kind], lastIndex)),
  };
  const rows: SourceRow[] = section.rows.map(({ lineNumber, cells }) => ({
    lineNumber,
    cells: isWebExport ? cells.map(unescapeText) : cells,
    category: kind === 'expense' ? undefined : kind,
  }));

  if (kind !== 'fuel') {
    const costColumns = { title, total: odometer + 2, category: odometer + 3, location: odometer + 4 };
    return [createTable(section, rows, { ...columns, ...costColumns })];
  }

  // The web export writes `gal` also when the volumes are liters.
  const headers = section.headers.map((header) =>
    isWebExport ? header.replace(/\s*\/\s*gal\b/i, '') : header,
  );
  return listFuelIndexes(section).map((fuelName, index) => {
    const fuelColumns = {
      fuelName,
      unitPrice: fuelName + 1,
      total: fuelName + 2,
      quantity: fuelName + 3,
      fullTank: fuelName + 4,
    };
    return createTable(
      { name: index === 0 ? section.name : getCell(headers, fuelName), headers },
      rows.filter(({ cells }) => index === 0 || parseSmallNumber(getCell(cells, fuelColumns.total))),
      { ...columns, ...fuelColumns, location },
    );
  });
}

/** Returns null when `sections` are not from Drivvo. */
export function readDrivvo(sections: Section[]): SourceFile | null {
  if (!sections.some(hasDrivvoLayout)) return null;
  const tables = sections.flatMap((section) => {
    const kind = findSectionKind(section);
    if (kind === 'vehicle') return [];
    if (!kind) return [createSkippedTable(section)];
    return hasDrivvoLayout(section) ? readSpending(section, kind) : readTables([section]).tables;
  });
  return { appName: 'Drivvo', tables };
}
