import type { StatedUnits } from '../domain/common/unitNames';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { VehicleFields } from '../domain/vehicles/vehicleForm';
import type headerSynonyms from './data/headerSynonyms.json';

/** The meaning of a column. */
export type Field = Exclude<keyof typeof headerSynonyms, 'ignored'> | 'unitPriceCents';

/** The fields that can hold the quantity of a fill, in order of precedence. */
export const FILL_QUANTITY_FIELDS: Field[] = ['quantity', 'energy', 'weight'];

/** The column index of each field that a table has. */
export type ColumnMapping = Partial<Record<Field, number>>;

/** Returns one row's cell for `field`, or an empty string when the table lacks the field. */
export type FieldReader = (field: Field) => string;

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
  hasMissedFill?: boolean;
  isSecondaryFuel?: boolean;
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
  /** The indexes of the columns that could hold the total, besides the mapped one. */
  otherTotalIndexes: number[];
}

/** What every reader returns. */
export interface SourceFile {
  /** Null for a spreadsheet. */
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

/** Returns the non-empty cells of `field` in all `tables`. */
export function listFieldCells(tables: SourceTable[], field: Field): string[] {
  return tables.flatMap(({ rows, columns }) => listColumnCells(rows, columns[field]));
}

export function hasAnyField(columns: ColumnMapping, fields: Field[]): boolean {
  return fields.some((field) => columns[field] !== undefined);
}
