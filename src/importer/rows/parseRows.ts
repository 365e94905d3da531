import type { CalendarDate } from '../../domain/common/calendarDate';
import type { DateOrder } from '../../domain/common/dateText';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../domain/expenses/expense';
import { unescapeFormula } from '../../domain/history/csvFormula';
import type { CellParsers } from '../cells/cellParsers';
import { createDateReader } from '../cells/dateCells';
import { getSmallValue } from '../cells/numberCells';
import type { DecimalSeparators } from '../columns/decimalSeparators';
import type { SourceRow, SourceTable } from '../sourceFile';
import { findUnmarkedFullTank, isMarked, NO_FILL_FLAGS, readFillFlags } from './fillFlags';
import { quoteCell, type ImportRow, type SkippedRow } from './importRow';
import { findRowCategory, findTableCategory } from './rowCategory';
import { createContextReader, type RowContext } from './rowContext';
import { isFreeCell, readRowNumbers, selectQuantityField, type RowNumbers } from './rowNumbers';
import { listDescriptions, readExpenseText, readRecordText } from './rowText';
import { createUnitReader } from './rowUnits';

export interface ParseOptions {
  dateOrder: DateOrder;
  maxDate: CalendarDate;
  separators: DecimalSeparators;
  defaultCategory: ExpenseCategory;
  /** Pairs of an `ImportRow.categoryText` and the category that the owner chose for it. */
  categoryCorrections: [string, ExpenseCategory][];
  /** In Dashkeep's own files, a row of any category with jobs or a workshop is a service record, and 0 means free. */
  isOwnFormat: boolean;
}

/** What a row becomes, and its text. */
type RowKind = Pick<ImportRow, 'category' | 'categoryText' | 'hasDefaultCategory'> & {
  text: Pick<ImportRow, 'jobs' | 'workshop' | 'note'>;
};

/** A service record without a cost keeps one of these categories, which stand for a renewal. */
const RENEWAL_CATEGORIES: ExpenseCategory[] = ['insurance', 'tax'];

function readVehicleName(row: SourceRow, { cells }: RowContext): string {
  return cells.vehicle ? unescapeFormula(cells.vehicle) : (row.vehicleName ?? '');
}

function skipRow(row: SourceRow, context: RowContext, reason: string): SkippedRow {
  const quantity = getSmallValue(context.parsers.parseNumber(context.cells[selectQuantityField(context)]));
  return {
    lineNumber: row.lineNumber,
    vehicleName: readVehicleName(row, context),
    reason,
    isFill: Boolean(quantity),
  };
}

/** Returns a function that converts a row of `table` to its values, or to the reason to skip it. */
export function createRowParser(
  table: SourceTable,
  options: ParseOptions,
  parsers: CellParsers,
): (row: SourceRow) => ImportRow | SkippedRow {
  const tableCategory = findTableCategory(table);
  const isUnmarkedFull = findUnmarkedFullTank(table);
  const categoryCorrections = new Map(options.categoryCorrections);
  const readContext = createContextReader(table.columns, parsers);
  const readDate = createDateReader(table);
  const readUnits = createUnitReader(table);

  function readKind(row: SourceRow, context: RowContext, numbers: RowNumbers): RowKind {
    const match = row.category ? undefined : findRowCategory(context, numbers, tableCategory);
    const categoryText = match?.categoryText ?? '';
    const namedCategory = row.category ?? categoryCorrections.get(categoryText) ?? match?.category;
    const descriptions = namedCategory === 'reading' ? [] : listDescriptions(context);
    const hasCost = Boolean(numbers.amountHundredths);
    const hasDefaultCategory = !namedCategory && hasCost;
    const hasOnlyOdometer = !hasCost && descriptions.length === 0 && !context.cells.note;
    const category = namedCategory ?? (hasOnlyOdometer ? 'reading' : options.defaultCategory);

    // Only a fill can be an expense without a cost, so any other row without one is kept as a service record.
    const isOwnRecord = options.isOwnFormat && Boolean(context.cells.title || context.cells.location);
    if (category === 'fuel' || category === 'reading' || (hasCost && category !== 'service' && !isOwnRecord))
      return { category, categoryText, hasDefaultCategory, text: readExpenseText(context, descriptions) };
    const keepsCategory = hasCost || category === 'service' || RENEWAL_CATEGORIES.includes(category);
    const jobs =
      keepsCategory || descriptions.length > 0 ? descriptions : [EXPENSE_CATEGORY_LABELS[category]];
    return {
      category: keepsCategory ? category : 'service',
      categoryText,
      hasDefaultCategory,
      text: readRecordText(context, jobs),
    };
  }

  return (row) => {
    const context = readContext(row.cells);
    if (row.skipReason) return skipRow(row, context, row.skipReason);
    const dateText = readDate(row.cells);
    const date = parsers.parseDate(dateText)[options.dateOrder];
    if (!date)
      return skipRow(row, context, dateText ? `${quoteCell(dateText)} isn’t a date.` : 'It has no date.');
    if (date > options.maxDate)
      return skipRow(row, context, `The date ${quoteCell(dateText)} is in the future.`);
    const numbers = readRowNumbers(context, options.separators);
    if ('skipReason' in numbers) return skipRow(row, context, numbers.skipReason);
    const { skipReason } = parsers.parseCategory(context.cells.category);
    if (skipReason && !row.category) return skipRow(row, context, skipReason);

    const { amountHundredths, odometer, quantity, tripDistance } = numbers;
    const { category, categoryText, hasDefaultCategory, text } = readKind(row, context, numbers);
    const isFill = category === 'fuel';
    const units = readUnits(row, context, numbers.unitText);
    // Other apps write 0 for a price that was not entered. Only charging is often really free.
    const isFree =
      isFill &&
      amountHundredths === 0 &&
      (options.isOwnFormat || units.quantityUnit === 'kilowattHour' || isFreeCell(context.cells.total));
    const isEmptyFill = isFill && !amountHundredths && !quantity && !tripDistance && !options.isOwnFormat;
    if (odometer === null && (category === 'reading' || isEmptyFill))
      return skipRow(row, context, 'It has no price and no odometer.');

    const flags = isFill ? readFillFlags(context, isUnmarkedFull) : NO_FILL_FLAGS;
    // The properties are listed one by one because spreading objects into a literal is several times slower.
    return {
      lineNumber: row.lineNumber,
      vehicleName: readVehicleName(row, context),
      date,
      category,
      categoryText,
      hasDefaultCategory,
      amountHundredths: isFree ? 0 : amountHundredths || null,
      currency: units.currency,
      odometer,
      isOdometerConfirmed: isMarked(context.cells.odometerConfirmed, context),
      distanceUnit: units.distanceUnit,
      tripDistance: isFill ? tripDistance : null,
      energyType: isFill ? units.energyType : null,
      quantity: isFill ? (quantity ?? numbers.impliedQuantity) : null,
      quantityUnit: units.quantityUnit,
      isFullTank: flags.isFullTank,
      hasMissedFill: flags.hasMissedFill,
      restartsEconomy: flags.restartsEconomy || row.restartsEconomy === true,
      jobs: text.jobs,
      workshop: text.workshop,
      note: text.note,
      warnings: context.warnings,
    };
  };
}
