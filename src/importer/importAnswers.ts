import type { DateOrder } from '../domain/common/dateText';
import type { CurrencyCode } from '../domain/common/money';
import type { QuantityUnit } from '../domain/common/unitNames';
import type { DistanceUnit } from '../domain/common/units';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { DecimalSeparator } from './cells/numberCells';
import type { ColumnMapping, Field } from './sourceFile';

/** The owner's answers and corrections. They take precedence over what is detected. */
export interface ImportAnswers {
  /** The index of the workbook's sheet, or of the ZIP file's entry, to import. */
  sheetIndex?: number;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  distanceUnit?: DistanceUnit;
  quantityUnit?: QuantityUnit;
  currency?: CurrencyCode;
  /** The category of the rows that name none. */
  defaultCategory?: ExpenseCategory;
  /** The category for each `ImportRow.categoryText` that the owner corrected. */
  categories?: ReadonlyMap<string, ExpenseCategory>;
  /** In the order in which the owner made them. A later assignment overrides an earlier one. */
  columnAssignments?: ColumnAssignment[];
  /** The id of the target for each vehicle name of the file. Null is a new vehicle. */
  vehicleIds?: ReadonlyMap<string, string | null>;
}

export interface ColumnAssignment {
  tableIndex: number;
  field: Field;
  /** Undefined when the table does not have the field. */
  columnIndex: number | undefined;
}

/** An ambiguity that has no safe default. Nothing is imported until the owner has answered every question. */
export interface Question {
  prompt: string;
  /** What the file has that raises the question. It completes the sentence "The file has …". */
  example?: string;
  /** The `answers` of a choice include all earlier answers. */
  choices: { label: string; caption?: string; answers: ImportAnswers }[];
}

export function assignColumn(answers: ImportAnswers, assignment: ColumnAssignment): ImportAnswers {
  return { ...answers, columnAssignments: [...(answers.columnAssignments ?? []), assignment] };
}

export function assignVehicle(
  answers: ImportAnswers,
  sourceName: string,
  vehicleId: string | null,
): ImportAnswers {
  return { ...answers, vehicleIds: new Map(answers.vehicleIds).set(sourceName, vehicleId) };
}

/** A column has one field, so an assignment also removes the column's previous field. */
export function applyAssignment(
  columns: ColumnMapping,
  { field, columnIndex }: ColumnAssignment,
): ColumnMapping {
  const otherColumns = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherColumns), [field]: columnIndex };
}
