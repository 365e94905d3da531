import { joinDetails } from '../../domain/common/text';
import { parseSmallNumber } from '../cells/numberCells';
import { assignColumn, type ImportAnswers, type Question } from '../importAnswers';
import {
  FILL_QUANTITY_FIELDS,
  getCell,
  hasAnyField,
  listColumnCells,
  type AmbiguousColumn,
  type Field,
  type SourceTable,
} from '../sourceFile';
import { classifyDistances, findUnitPriceField, hasDates, hasSmallValues, type Table } from './columnValues';

/** The fields that the owner can assign to a column. */
export const FIELD_LABELS: Partial<Record<Field, string>> = {
  date: 'Date',
  total: 'Total paid',
  unitPrice: 'Unit price',
  unitPriceCents: 'Unit price in pence or cents',
  quantity: 'Fuel quantity',
  energy: 'Energy in kWh',
  weight: 'Fuel weight in kg',
  odometer: 'Odometer',
  tripDistance: 'Trip distance',
  fullTank: 'Full tank',
  partialFill: 'Partial fill-up',
  missedFill: 'Missed fill-up',
  fuelName: 'Fuel type',
  category: 'Category',
  title: 'Description',
  location: 'Station or workshop',
  note: 'Note',
  currency: 'Currency code',
  vehicle: 'Vehicle name',
};

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 3;
const MAX_SAMPLE_CELL_LENGTH = 24;
/** The fraction by which rounding alone can make a total differ from unit price × quantity. */
const MAX_ROUNDING_DEVIATION = 0.02;

/** A field that the owner is asked for when no header names it and an unrecognized column could hold it. */
interface EssentialField {
  field: Field;
  /** The question is not asked when the table has one of these fields. */
  substitutes: Field[];
  canHoldField: (table: Table, columnIndex: number) => boolean;
}

function hasNumbers({ rows }: Table, columnIndex: number): boolean {
  return listColumnCells(rows, columnIndex).some((cell) => !cell.includes('%') && parseSmallNumber(cell));
}

/** In a table with a unit price and a quantity, only a column that equals their product can be the total. */
function canHoldTotal(table: Table, columnIndex: number): boolean {
  const priceIndex = table.columns.unitPrice ?? table.columns.unitPriceCents;
  if (priceIndex === undefined || !hasAnyField(table.columns, FILL_QUANTITY_FIELDS))
    return hasNumbers(table, columnIndex);
  return (
    findUnitPriceField(
      { ...table, columns: { ...table.columns, total: columnIndex } },
      priceIndex,
      MAX_ROUNDING_DEVIATION,
    ) !== undefined
  );
}

function canHoldOdometer(table: Table, columnIndex: number): boolean {
  return !hasSmallValues(table, columnIndex) && classifyDistances(table, columnIndex)[0] === 'odometer';
}

const ESSENTIAL_FIELDS: EssentialField[] = [
  { field: 'date', substitutes: ['day'], canHoldField: hasDates },
  { field: 'total', substitutes: [], canHoldField: canHoldTotal },
  { field: 'quantity', substitutes: ['energy', 'weight', 'serviceItems'], canHoldField: hasNumbers },
  { field: 'odometer', substitutes: ['tripDistance'], canHoldField: canHoldOdometer },
];

function listSampleCells({ rows }: SourceTable, columnIndex: number): string[] {
  return listColumnCells(rows.slice(0, SAMPLE_ROW_COUNT), columnIndex).slice(0, SAMPLE_CELL_COUNT);
}

/** Returns the header of a column and its first values. */
export function describeColumn(table: SourceTable, columnIndex: number): { label: string; caption: string } {
  return {
    label: getCell(table.headers, columnIndex) || `Column ${columnIndex + 1}`,
    caption: joinDetails(
      listSampleCells(table, columnIndex).map((cell) => cell.slice(0, MAX_SAMPLE_CELL_LENGTH)),
    ),
  };
}

/** Returns the indexes of the columns that the owner must choose between, or none when there is nothing to ask. */
function listCandidateIndexes(
  table: SourceTable,
  { field, substitutes, canHoldField }: EssentialField,
): number[] {
  const { columns, unknownColumnIndexes } = table;
  const alternativeIndexes = table.alternativeIndexes[field] ?? [];
  if (columns[field] !== undefined && alternativeIndexes.length > 0)
    return [columns[field], ...alternativeIndexes];
  if (hasAnyField(columns, [field, ...substitutes])) return [];
  const sample = { ...table, rows: table.rows.slice(0, SAMPLE_ROW_COUNT) };
  return unknownColumnIndexes.filter(
    (index) => !Object.values(columns).includes(index) && canHoldField(sample, index),
  );
}

/** `table.columns` must already include the assignments of `answers`. */
export function listColumnQuestions(
  table: SourceTable,
  tableIndex: number,
  answers: ImportAnswers,
): Question[] {
  const assignments = (answers.columnAssignments ?? []).filter(
    (assignment) => assignment.tableIndex === tableIndex,
  );

  function createAnswers(field: Field, columnIndex?: number): ImportAnswers {
    return assignColumn(answers, { tableIndex, field, columnIndex });
  }

  function createFieldQuestion(field: Field, columnIndexes: number[]): Question {
    return {
      prompt: `Which column has the ${FIELD_LABELS[field]?.toLowerCase()}?`,
      choices: [
        ...columnIndexes.map((index) => ({
          ...describeColumn(table, index),
          answers: createAnswers(field, index),
        })),
        { label: 'None of these', answers: createAnswers(field) },
      ],
    };
  }

  function createColumnQuestion({ columnIndex, fields }: AmbiguousColumn): Question {
    const { label, caption } = describeColumn(table, columnIndex);
    return {
      prompt: `What is in the column “${label}”?`,
      example: caption,
      choices: fields.map((field) => ({
        label: FIELD_LABELS[field] ?? field,
        answers: createAnswers(field, columnIndex),
      })),
    };
  }

  const fieldQuestions = ESSENTIAL_FIELDS.flatMap((essentialField) => {
    const isAnswered = assignments.some(({ field }) => field === essentialField.field);
    const columnIndexes = isAnswered ? [] : listCandidateIndexes(table, essentialField);
    return columnIndexes.length > 0 ? [createFieldQuestion(essentialField.field, columnIndexes)] : [];
  });
  const openColumns = table.ambiguousColumns.filter(
    ({ columnIndex }) => !assignments.some((assignment) => assignment.columnIndex === columnIndex),
  );
  return [...fieldQuestions, ...openColumns.map(createColumnQuestion)];
}
