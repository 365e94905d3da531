import { isDateText } from '../../domain/common/dateText';
import { joinDetails } from '../../domain/common/text';
import { parseSmallNumber } from '../cells/numberCells';
import { assignColumn, type ImportAnswers, type Question } from '../importAnswers';
import {
  getCell,
  hasAnyField,
  listColumnCells,
  type AmbiguousColumn,
  type Field,
  type SourceTable,
} from '../sourceFile';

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
  category: 'Category',
  title: 'Description',
  note: 'Note',
  currency: 'Currency code',
  vehicle: 'Vehicle name',
};

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CELL_COUNT = 3;
const MAX_SAMPLE_CELL_LENGTH = 24;

interface EssentialField {
  field: Field;
  /** The fields that make it unnecessary. */
  substitutes: Field[];
  fitsCell: (cell: string) => boolean;
}

function isNonZeroNumber(cell: string): boolean {
  return Boolean(parseSmallNumber(cell));
}

const ESSENTIAL_FIELDS: EssentialField[] = [
  { field: 'date', substitutes: ['day'], fitsCell: isDateText },
  { field: 'total', substitutes: [], fitsCell: isNonZeroNumber },
  { field: 'quantity', substitutes: ['energy', 'weight'], fitsCell: isNonZeroNumber },
  { field: 'odometer', substitutes: ['tripDistance'], fitsCell: isNonZeroNumber },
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

/** Returns the columns between which the owner must choose for a field; none when the field is settled. */
function listCandidateIndexes(
  table: SourceTable,
  { field, substitutes, fitsCell }: EssentialField,
): number[] {
  const { columns, otherTotalIndexes, unknownColumnIndexes } = table;
  if (field === 'total' && columns.total !== undefined && otherTotalIndexes.length > 0)
    return [columns.total, ...otherTotalIndexes];
  if (hasAnyField(columns, [field, ...substitutes])) return [];
  return unknownColumnIndexes.filter(
    (index) => !Object.values(columns).includes(index) && listSampleCells(table, index).some(fitsCell),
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
