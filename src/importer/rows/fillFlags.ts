import { parseFlag } from '../cells/codeCells';
import {
  listFieldCells,
  type Field,
  type FieldReader,
  type SourceRow,
  type SourceTable,
} from '../sourceFile';
import { quoteCell, type ImportRow } from './importRow';

type FillFlags = Pick<ImportRow, 'isFullTank' | 'hasMissedFill' | 'isSecondaryFuel' | 'warnings'>;

export const NO_FILL_FLAGS: FillFlags = {
  isFullTank: false,
  hasMissedFill: false,
  isSecondaryFuel: false,
  warnings: [],
};

/** Returns whether `table` marks its full tanks, so that a blank cell is a partial fill. */
export function hasFullTankMarks(table: SourceTable): boolean {
  return listFieldCells([table], 'fullTank').some((cell) => parseFlag(cell) === 'yes');
}

export function readFillFlags(row: SourceRow, readCell: FieldReader, isBlankPartial: boolean): FillFlags {
  const fullFlag = parseFlag(readCell('fullTank')) ?? (isBlankPartial ? 'no' : 'yes');
  // A full tank that is read as partial only merges two intervals, whereas the reverse gives a wrong figure.
  const unknownCell = [readCell('fullTank'), readCell('partialFill')].find(
    (cell) => cell && !parseFlag(cell),
  );
  const isMarked = (field: Field): boolean => readCell(field) !== '' && parseFlag(readCell(field)) !== 'no';
  return {
    isFullTank: !unknownCell && fullFlag !== 'no' && fullFlag !== 'partial' && !isMarked('partialFill'),
    hasMissedFill: row.hasMissedFill === true || fullFlag === 'restart' || isMarked('missedFill'),
    isSecondaryFuel: row.isSecondaryFuel ?? isMarked('secondaryFuel'),
    warnings: unknownCell
      ? [
          `${quoteCell(unknownCell)} doesn’t say whether the tank was full, so it counts as a partial fill-up.`,
        ]
      : [],
  };
}
