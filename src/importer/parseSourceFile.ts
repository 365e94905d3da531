import { addDays, type CalendarDate } from '../domain/common/calendarDate';
import type { DateOrder } from '../domain/common/dateText';
import type { ExpenseCategory } from '../domain/expenses/expense';
import type { ReportProgress } from '../lib/taskMonitor';
import { createCellParsers } from './cells/cellParsers';
import { createDateReader } from './cells/dateCells';
import { listColumnQuestions } from './columns/columnQuestions';
import {
  createDateSample,
  detectDateOrders,
  listDateQuestions,
  type DateOrderEvidence,
} from './columns/dateOrder';
import {
  collectSeparatorEvidence,
  detectDecimalSeparators,
  NUMBER_FIELDS,
  type SeparatorEvidence,
} from './columns/decimalSeparators';
import { applyAssignment, type ImportAnswers, type Question } from './importAnswers';
import { groupRowsByVehicle, type GroupedRows } from './plan/sourceVehicles';
import { createResultCache } from './resultCache';
import { mapInChunks } from './rowProgress';
import { createRowParser, type ParseOptions } from './rows/parseRows';
import type { SourceFile, SourceTable } from './sourceFile';

/** A file whose `tables` include the owner's column assignments. */
export interface ParsedFile extends SourceFile, GroupedRows {
  defaultCategory: ExpenseCategory;
  /** Null when no date depends on the order. */
  dateOrder: DateOrder | null;
  /** While there is an open question, `rows` are read with its most probable answer. */
  questions: Question[];
}

type FileParser = (answers: ImportAnswers, reportRows: ReportProgress) => Promise<ParsedFile>;

function assignColumns(tables: SourceTable[], { columnAssignments = [] }: ImportAnswers): SourceTable[] {
  return tables.map((table, index) => ({
    ...table,
    columns: columnAssignments
      .filter(({ tableIndex }) => tableIndex === index)
      .reduce(applyAssignment, table.columns),
  }));
}

/** Returns a function that converts the cells of `file` to values. It repeats only the steps that an answer affects. */
export function createFileParser(file: SourceFile, today: CalendarDate): FileParser {
  const parsers = createCellParsers();
  const getDateEvidence = createResultCache<DateOrderEvidence>();
  const getSeparatorEvidence = createResultCache<SeparatorEvidence>();
  const getRows = createResultCache<GroupedRows>();

  async function collectDateEvidence(
    tables: SourceTable[],
    reportRows: ReportProgress,
  ): Promise<DateOrderEvidence> {
    const dateCells = new Set<string>();
    for (const table of tables) {
      const readDate = createDateReader(table);
      table.rows.forEach(({ cells }) => dateCells.add(readDate(cells)));
    }
    const samples = await mapInChunks(
      [...dateCells],
      (cell) => createDateSample(cell, parsers.parseDate(cell), today),
      reportRows,
    );
    return detectDateOrders(samples.filter((sample) => sample !== null));
  }

  async function parseRows(
    tables: SourceTable[],
    options: ParseOptions,
    reportRows: ReportProgress,
  ): Promise<GroupedRows> {
    const results = [];
    for (const table of tables)
      results.push(await mapInChunks(table.rows, createRowParser(table, options, parsers), reportRows));
    return groupRowsByVehicle(results.flat());
  }

  return async (answers, reportRows) => {
    const tables = assignColumns(file.tables, answers);
    const mappings = tables.map(({ columns }) => columns);
    const dateEvidence = await getDateEvidence(
      mappings.map(({ date, day, month, year }) => [date, day, month, year]),
      () => collectDateEvidence(tables, reportRows),
    );
    const separatorEvidence = await getSeparatorEvidence(
      mappings.map((columns) => NUMBER_FIELDS.map((field) => columns[field])),
      () => collectSeparatorEvidence(tables, parsers, reportRows),
    );
    const { separators, questions: numberQuestions } = detectDecimalSeparators(separatorEvidence, answers);
    const dateOrder = dateEvidence.orders[0] ? (answers.dateOrder ?? dateEvidence.orders[0]) : null;
    const options: ParseOptions = {
      dateOrder: dateOrder ?? 'dayFirst',
      // An entry that was made in a time zone further east can be dated tomorrow.
      maxDate: addDays(today, 1),
      separators,
      defaultCategory: answers.defaultCategory ?? 'other',
      categoryCorrections: [...(answers.categories ?? [])],
      isOwnFormat: file.appName === 'Dashkeep',
    };
    const columnQuestions = tables.flatMap((table, tableIndex) =>
      listColumnQuestions(table, tableIndex, answers),
    );
    return {
      ...file,
      ...(await getRows([mappings, options], () => parseRows(tables, options, reportRows))),
      tables,
      defaultCategory: options.defaultCategory,
      dateOrder,
      questions: [...columnQuestions, ...listDateQuestions(dateEvidence, answers), ...numberQuestions],
    };
  };
}
