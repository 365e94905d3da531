import type { StatedUnits } from '../domain/common/unitNames';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { EnergyType } from '../domain/fuel/energyType';
import type { VehicleFields } from '../domain/vehicles/vehicleForm';
import type headerSynonyms from './data/headerSynonyms.json';

/** The meaning of a column. */
export type Field = Exclude<keyof typeof headerSynonyms, 'ignored'> | 'unitPriceCents';

/** The fields that can hold the quantity of a fill, in order of precedence. */
export const FILL_QUANTITY_FIELDS: Field[] = ['quantity', 'energy', 'weight'];

/** A table has dates when it has one of these fields. `day` is mapped only together with `month` and `year`. */
export const DATE_FIELDS: Field[] = ['date', 'day'];

/** The column index of each field that a table has. */
export type ColumnMapping = Partial<Record<Field, number>>;

export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  lineNumber: number;
  cells: string[];
}

/** A data row, with what its reader knows from outside the mapped columns. */
export interface SourceRow extends CsvRow, StatedUnits {
  skipReason?: string;
  vehicleName?: string;
  category?: ExpenseCategory;
  restartsEconomy?: boolean;
  energyType?: EnergyType;
}

/** A column whose values fit several meanings. `SourceTable.columns` maps it to the first. */
export interface AmbiguousColumn {
  columnIndex: number;
  fields: Field[];
}

export interface SourceTable {
  /** The name of the section, or an empty string. */
  name: string;
  headers: string[];
  rows: SourceRow[];
  columns: ColumnMapping;
  ambiguousColumns: AmbiguousColumn[];
  /** The indexes of the columns whose header is not recognized. */
  unknownColumnIndexes: number[];
  /** For a mapped field, the indexes of the other columns that could hold it. */
  alternativeIndexes: Partial<Record<Field, number[]>>;
}

/** The tables of one CSV file or one sheet of a workbook. */
export interface SourceFile {
  /** The name of the workbook's sheet or of the ZIP file's entry. */
  sheetName?: string;
  /** The app that wrote the file, or null for an owner's own spreadsheet. */
  appName: string | null;
  tables: SourceTable[];
  /** The description of the file's only vehicle, not yet validated. */
  vehicleFields?: Partial<VehicleFields>;
}

export function getCell(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

/** Returns the non-empty cells of a column. */
export function listColumnCells(rows: CsvRow[], columnIndex: number | undefined): string[] {
  return rows.map(({ cells }) => getCell(cells, columnIndex)).filter(Boolean);
}

/** Returns the distinct non-empty cells of `fields` in all `tables`. */
export function listDistinctCells(tables: SourceTable[], fields: Field[]): string[] {
  const distinctCells = new Set<string>();
  for (const { rows, columns } of tables) {
    for (const columnIndex of fields.flatMap((field) => columns[field] ?? []))
      rows.forEach(({ cells }) => distinctCells.add(cells[columnIndex] ?? ''));
  }
  distinctCells.delete('');
  return [...distinctCells];
}

export function countSourceRows({ tables }: SourceFile): number {
  return tables.reduce((count, { rows }) => count + rows.length, 0);
}

export function hasAnyField(columns: ColumnMapping, fields: Field[]): boolean {
  return fields.some((field) => columns[field] !== undefined);
}
