import type { CalendarDate } from '../../domain/common/calendarDate';
import { parseDateText, type DateOrder } from '../../domain/common/dateText';
import { createKeywordMatcher } from '../../domain/common/words';
import { EXPENSE_CATEGORY_LABELS, type ExpenseCategory } from '../../domain/expenses/expense';
import { unescapeFormula } from '../../domain/history/csvFormula';
import { toCode } from '../cells/codeCells';
import { parseSmallNumber } from '../cells/numberCells';
import type { DecimalSeparators } from '../columns/decimalSeparators';
import valueSynonyms from '../data/valueSynonyms.json';
import { getCell, type Field, type FieldReader, type SourceRow, type SourceTable } from '../sourceFile';
import { hasFullTankMarks, NO_FILL_FLAGS, readFillFlags } from './fillFlags';
import { quoteCell, type ImportRow, type SkippedRow } from './importRow';
import { findRowCategory, findTableCategory } from './rowCategory';
import { readRowNumbers, selectQuantityField } from './rowNumbers';
import { readDescription, readRowText } from './rowText';
import { createUnitReader } from './rowUnits';

interface ParseOptions {
  dateOrder: DateOrder;
  maxDate: CalendarDate;
  separators: DecimalSeparators;
  defaultCategory: ExpenseCategory;
  /** Dashkeep's own files distinguish a plain service expense from a service record by the title. */
  isOwnFormat: boolean;
}

const matchFuelKind = createKeywordMatcher(valueSynonyms.fuelKinds);

function readDateText(readCell: FieldReader): string {
  return (
    readCell('date') ||
    (['year', 'month', 'day'] as const)
      .map((field) => toCode(readCell(field)))
      .filter(Boolean)
      .join('-')
  );
}

/** Returns one row, or the reason to skip it, for each row of `table`. */
export function parseRows(table: SourceTable, options: ParseOptions): (ImportRow | SkippedRow)[] {
  const tableCategory = findTableCategory(table);
  const isBlankPartial = hasFullTankMarks(table);
  const readUnits = createUnitReader(table);

  function parseRow(row: SourceRow): ImportRow | SkippedRow {
    const readCell = (field: Field): string => getCell(row.cells, table.columns[field]);
    const origin = {
      lineNumber: row.lineNumber,
      vehicleName: unescapeFormula(readCell('vehicle')) || (row.vehicleName ?? ''),
    };

    function skipRow(reason: string): SkippedRow {
      return {
        ...origin,
        reason,
        isFill: Boolean(parseSmallNumber(readCell(selectQuantityField(readCell)))),
      };
    }

    if (row.skipReason) return skipRow(row.skipReason);
    const dateText = readDateText(readCell);
    const date = parseDateText(dateText, readCell('date') ? options.dateOrder : 'yearFirst');
    if (!date) return skipRow(dateText ? `${quoteCell(dateText)} isn’t a date.` : 'It has no date.');
    if (date > options.maxDate) return skipRow(`The date ${quoteCell(dateText)} is in the future.`);

    const numbers = readRowNumbers(readCell, options.separators);
    if ('skipReason' in numbers) return skipRow(numbers.skipReason);
    const { amountHundredths, odometer, quantity } = numbers;

    const namedCategory = row.category ?? findRowCategory(readCell, numbers, tableCategory);
    if (namedCategory === 'income') return skipRow('It is income, not spending.');
    const description = readDescription(readCell, namedCategory ?? options.defaultCategory);
    const hasOnlyOdometer = amountHundredths === null && !namedCategory && !description && !readCell('note');
    const category = hasOnlyOdometer ? 'reading' : (namedCategory ?? options.defaultCategory);
    const isFill = category === 'fuel';
    const isEmpty =
      odometer === null &&
      (category === 'reading' || (isFill && amountHundredths === null && quantity === null));
    if (isEmpty) return skipRow('It has no price and no odometer.');

    // An expense must have an amount, so any other row without one is kept as a service record without cost.
    const isServiceWork = category === 'service' && (description !== '' || !options.isOwnFormat);
    const isServiceRecord = !isFill && category !== 'reading' && (isServiceWork || amountHundredths === null);
    const text = readRowText(readCell, {
      description,
      defaultTitle: isServiceRecord ? EXPENSE_CATEGORY_LABELS[category] : null,
    });
    const flags = isFill ? readFillFlags(row, readCell, isBlankPartial) : NO_FILL_FLAGS;
    const fuelKind = isFill ? matchFuelKind(readCell('fuelName') || readCell('category')) : undefined;

    return {
      ...origin,
      ...text,
      ...flags,
      ...readUnits(row, readCell, fuelKind),
      date,
      category: isServiceRecord ? 'service' : category,
      hasDefaultCategory: !namedCategory && amountHundredths !== null,
      amountHundredths,
      odometer,
      quantity: isFill ? (quantity ?? numbers.impliedQuantity) : null,
      fuelKind,
      warnings: [...numbers.warnings, ...flags.warnings, ...text.warnings],
    };
  }

  return table.rows.map(parseRow);
}
