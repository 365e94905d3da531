import type { DatesByOrder } from '../../domain/common/dateText';
import { findUnits, isUnitWord, type StatedUnits } from '../../domain/common/unitNames';
import { splitWords } from '../../domain/common/words';
import type { ExpenseCategory } from '../../domain/expenses/expense';
import type { EnergyType } from '../../domain/fuel/energyType';
import {
  findNamedCategory,
  findNamedEnergyType,
  parseCategoryCell,
  type CategoryCell,
} from './categoryCells';
import { parseFlag, type Flag } from './codeCells';
import { parseDateCell } from './dateCells';
import { isBlankCell, parseNumberCell, type NumberCell } from './numberCells';

/** Parsers that remember their results, because cells repeat within a file and each answer parses the file again. */
export interface CellParsers {
  parseDate: (cell: string) => DatesByOrder;
  parseNumber: (cell: string) => NumberCell | null;
  parseFlag: (cell: string) => Flag | undefined;
  parseCategory: (cell: string) => CategoryCell;
  findCategory: (text: string) => ExpenseCategory | undefined;
  findEnergyType: (text: string) => EnergyType | undefined;
  findUnits: (text: string) => StatedUnits;
  isUnitCell: (cell: string) => boolean;
}

export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const storedResult = results.get(text);
    if (storedResult !== undefined || results.has(text)) return storedResult as Result;
    const result = compute(text);
    results.set(text, result);
    return result;
  };
}

export function createCellParsers(): CellParsers {
  return {
    parseDate: memoizeByText(parseDateCell),
    parseNumber: memoizeByText(parseNumberCell),
    parseFlag: memoizeByText(parseFlag),
    parseCategory: memoizeByText(parseCategoryCell),
    findCategory: memoizeByText(findNamedCategory),
    findEnergyType: memoizeByText(findNamedEnergyType),
    findUnits: memoizeByText(findUnits),
    isUnitCell: memoizeByText((cell) => isBlankCell(cell) || splitWords(cell).some(isUnitWord)),
  };
}
