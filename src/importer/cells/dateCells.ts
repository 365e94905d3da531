import { isDateText, parseDatesByOrder, type DatesByOrder } from '../../domain/common/dateText';
import { getCell, listColumnCells, type SourceTable } from '../sourceFile';
import { toCode } from './codeCells';

const SIX_DIGIT_PATTERN = /^(\d\d)(\d\d)(\d\d)(?:\.0+)?$/;
const SAMPLE_ROW_COUNT = 50;

/** Parses a date in every order. Six digits, such as `230516`, are three numbers of two digits each. */
export function parseDateCell(cell: string): DatesByOrder {
  return parseDatesByOrder(SIX_DIGIT_PATTERN.exec(cell)?.slice(1).join('-') ?? cell);
}

/** Returns whether `cell` is a date in any order. A number counts only when it has six or eight digits. */
export function isDateCell(cell: string): boolean {
  return /^\d{6}(\d\d)?$/.test(cell) ? Object.values(parseDateCell(cell)).some(Boolean) : isDateText(cell);
}

/** Returns the year with four digits, which makes the order of the joined date unambiguous. */
function expandYear(year: string): string {
  return /^\d\d?$/.test(year) ? (parseDateCell(`${year}-1-1`).yearFirst ?? '').slice(0, 4) : year;
}

/** Returns a function that gives the text of a row's date, from one column or from three. */
export function createDateReader({ columns, rows }: SourceTable): (cells: string[]) => string {
  if (columns.date === undefined) {
    return (cells) => {
      const [year = '', month, day] = [columns.year, columns.month, columns.day].map((index) =>
        toCode(getCell(cells, index)),
      );
      return [expandYear(year), month, day].filter(Boolean).join('-');
    };
  }
  const sampleCells = listColumnCells(rows.slice(0, SAMPLE_ROW_COUNT), columns.date);
  // A spreadsheet drops the leading zero of `050623`, and the remaining five digits would be read as a serial date.
  if (sampleCells.filter((cell) => SIX_DIGIT_PATTERN.test(cell)).length > sampleCells.length / 10)
    return (cells) => getCell(cells, columns.date).replace(/^\d{5}$/, '0$&');
  return (cells) => getCell(cells, columns.date);
}
