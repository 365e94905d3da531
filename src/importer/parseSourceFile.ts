import { addDays, type CalendarDate } from '../domain/common/calendarDate';
import type { DateOrder } from '../domain/common/dateText';
import type { ExpenseCategory } from '../domain/expenses/expense';
import { listColumnQuestions } from './columns/columnQuestions';
import { detectDateOrder } from './columns/dateOrder';
import { detectDecimalSeparators } from './columns/decimalSeparators';
import { applyAssignment, type ImportAnswers, type Question } from './importAnswers';
import type { ImportRow, SkippedRow } from './rows/importRow';
import { parseRows } from './rows/parseRows';
import type { SourceFile } from './sourceFile';

export interface ParsedFile extends SourceFile {
  isOwnFormat: boolean;
  defaultCategory: ExpenseCategory;
  /** Null when no date depends on the order. */
  dateOrder: DateOrder | null;
  /** Until there is none left, `rows` are provisional. */
  questions: Question[];
  rows: ImportRow[];
  skippedRows: SkippedRow[];
}

const MAX_VEHICLE_COUNT = 30;

function skipExcessVehicles(results: (ImportRow | SkippedRow)[]): (ImportRow | SkippedRow)[] {
  const vehicleNames = new Set<string>();
  return results.map((result) => {
    const { lineNumber, vehicleName } = result;
    if ('reason' in result) return result;
    if (vehicleNames.size < MAX_VEHICLE_COUNT) vehicleNames.add(vehicleName);
    if (vehicleNames.has(vehicleName)) return result;
    return {
      lineNumber,
      vehicleName,
      isFill: false,
      reason: `A file can have at most ${MAX_VEHICLE_COUNT} vehicles.`,
    };
  });
}

/** Converts the rows of `file` to rows. The result's `tables` include the owner's column assignments. */
export function parseSourceFile(file: SourceFile, answers: ImportAnswers, today: CalendarDate): ParsedFile {
  const tables = file.tables.map((table, index) => ({
    ...table,
    columns: (answers.columnAssignments ?? [])
      .filter(({ tableIndex }) => tableIndex === index)
      .reduce(applyAssignment, table.columns),
  }));
  const defaultCategory = answers.defaultCategory ?? 'other';
  const isOwnFormat = file.appName === 'Dashkeep';
  const { dateOrder, questions: dateQuestions } = detectDateOrder(tables, answers, today);
  const { separators, questions: numberQuestions } = detectDecimalSeparators(tables, answers);
  const columnQuestions = tables.flatMap((table, tableIndex) =>
    listColumnQuestions(table, tableIndex, answers),
  );
  const options = {
    dateOrder: dateOrder ?? 'dayFirst',
    // An entry from a time zone further east can be dated tomorrow.
    maxDate: addDays(today, 1),
    separators,
    defaultCategory,
    isOwnFormat,
  };
  const results = skipExcessVehicles(tables.flatMap((table) => parseRows(table, options)));

  return {
    ...file,
    tables,
    isOwnFormat,
    defaultCategory,
    dateOrder,
    questions: [...columnQuestions, ...dateQuestions, ...numberQuestions],
    rows: results.filter((result) => 'date' in result),
    skippedRows: results.filter((result) => 'reason' in result),
  };
}
