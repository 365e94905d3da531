import { joinDetails } from '../../text';
import { isDateCell } from '../cells/dateCells';
import { parseNumberCell } from '../cells/numberCells';
import { assignColumn, type ImportAnswers, type Question } from '../importAnswers';
import { getCell, hasAnyField, listColumnCells, type Field, type SourceTable } from '../sourceFile';

/** The fields that the owner can assign to a column. */
export const FIELD_LABELS: Partial<Record<Field, string>> = {
  date: 'Date',
  total: 'Total paid',
  unitPrice: 'Price per unit',
  unitPriceCents: 'Price per unit, in pence or cents',
  quantity: 'Fuel quantity',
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

const SAMPLE_RECORD_COUNT = 50;
const SAMPLE_CELL_COUNT = 3;
const MAX_SAMPLE_CELL_LENGTH = 24;

/** The fields that are asked for when a table has none of `substitutes`, but an unknown column that fits. */
const ESSENTIAL_FIELDS: { field: Field; substitutes: Field[]; fitsCell: (cell: string) => unknown }[] = [
  { field: 'date', substitutes: ['day'], fitsCell: isDateCell },
  { field: 'total', substitutes: [], fitsCell: parseNumberCell },
  { field: 'quantity', substitutes: ['energy'], fitsCell: parseNumberCell },
  { field: 'odometer', substitutes: ['tripDistance'], fitsCell: parseNumberCell },
];

function listSampleCells({ records }: SourceTable, columnIndex: number): string[] {
  return listColumnCells(records.slice(0, SAMPLE_RECORD_COUNT), columnIndex).slice(0, SAMPLE_CELL_COUNT);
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

/** `table.columns` must already include the assignments of `answers`. */
export function listColumnQuestions(
  table: SourceTable,
  tableIndex: number,
  answers: ImportAnswers,
): Question[] {
  const assignments = (answers.columnAssignments ?? []).filter(
    (assignment) => assignment.tableIndex === tableIndex,
  );

  const meaningQuestions = table.ambiguousColumns
    .filter(({ columnIndex }) => !assignments.some((assignment) => assignment.columnIndex === columnIndex))
    .map(({ columnIndex, fields }) => {
      const { label, caption } = describeColumn(table, columnIndex);
      return {
        prompt: `What is in the column “${label}”?`,
        example: caption,
        choices: fields.map((field) => ({
          label: FIELD_LABELS[field] ?? field,
          answers: assignColumn(answers, { tableIndex, field, columnIndex }),
        })),
      };
    });

  const missingFieldQuestions = ESSENTIAL_FIELDS.flatMap(({ field, substitutes, fitsCell }) => {
    if (
      hasAnyField(table.columns, [field, ...substitutes]) ||
      assignments.some((assignment) => assignment.field === field)
    )
      return [];
    const choices = table.unknownColumnIndexes
      .filter(
        (index) =>
          !Object.values(table.columns).includes(index) && listSampleCells(table, index).some(fitsCell),
      )
      .map((columnIndex) => ({
        ...describeColumn(table, columnIndex),
        answers: assignColumn(answers, { tableIndex, field, columnIndex }),
      }));
    if (choices.length === 0) return [];
    const noColumnChoice = {
      label: 'None of these',
      answers: assignColumn(answers, { tableIndex, field, columnIndex: undefined }),
    };
    return [
      {
        prompt: `Which column has the ${FIELD_LABELS[field]?.toLowerCase()}?`,
        choices: [...choices, noColumnChoice],
      },
    ];
  });

  return [...missingFieldQuestions, ...meaningQuestions];
}
