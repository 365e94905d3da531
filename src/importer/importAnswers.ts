import type { DateOrder } from '../domain/common/dateText';
import type { CurrencyCode } from '../domain/common/money';
import type { QuantityUnit } from '../domain/common/unitNames';
import type { DistanceUnit } from '../domain/common/units';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { DecimalSeparator } from './cells/numberCells';
import type { ColumnMapping, Field } from './sourceFile';

/** The owner's answers and corrections. They take precedence over what is detected. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  distanceUnit?: DistanceUnit;
  quantityUnit?: QuantityUnit;
  currency?: CurrencyCode;
  /** The category of the rows that name none. */
  defaultCategory?: ExpenseCategory;
  keepsSuspectOdometers?: boolean;
  /** In the order given; a later one takes precedence. */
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

/** An ambiguity that has no safe default. Nothing is imported until it is answered. */
export interface Question {
  prompt: string;
  /** Values from the file. */
  example?: string;
  /** The `answers` of a choice include all earlier answers. */
  choices: { label: string; caption?: string; answers: ImportAnswers }[];
}

export function assignColumn(answers: ImportAnswers, assignment: ColumnAssignment): ImportAnswers {
  return { ...answers, columnAssignments: [...(answers.columnAssignments ?? []), assignment] };
}

/** A column has one field, so an assignment also removes the column's previous field. */
export function applyAssignment(
  columns: ColumnMapping,
  { field, columnIndex }: ColumnAssignment,
): ColumnMapping {
  const otherColumns = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherColumns), [field]: columnIndex };
}
