import { parseFlag } from '../cells/codeCells';
import { hasAnyField, listDistinctCells, type SourceTable } from '../sourceFile';
import { quoteCell, type ImportRow } from './importRow';
import type { RowContext } from './rowContext';

type FillFlags = Pick<ImportRow, 'isFullTank' | 'hasMissedFill' | 'restartsEconomy'>;

export const NO_FILL_FLAGS: FillFlags = { isFullTank: false, hasMissedFill: false, restartsEconomy: false };

/** Returns whether a fill without a mark is full: not if `table` marks full tanks, and yes if it marks partial fills. */
export function findUnmarkedFullTank(table: SourceTable): boolean | undefined {
  if (listDistinctCells([table], ['fullTank']).some((cell) => parseFlag(cell) === 'yes')) return false;
  return hasAnyField(table.columns, ['partialFill']) ? true : undefined;
}

export function isMarked(cell: string, { parsers }: RowContext): boolean {
  return cell !== '' && parsers.parseFlag(cell) !== 'no';
}

export function readFillFlags(context: RowContext, isUnmarkedFull: boolean | undefined): FillFlags {
  const { cells, parsers, warnings } = context;
  const fullFlag = cells.fullTank ? parsers.parseFlag(cells.fullTank) : undefined;
  const hasMissedFill = isMarked(cells.missedFill, context);
  const restartsEconomy = fullFlag === 'restart';
  const unknownCell =
    (!fullFlag && cells.fullTank) ||
    (cells.partialFill && !parsers.parseFlag(cells.partialFill) && cells.partialFill);
  // A full tank that is read as partial only merges two intervals, whereas the reverse gives a wrong economy figure.
  if (unknownCell)
    warnings.push(
      `${quoteCell(unknownCell)} doesn’t say whether the tank was full, so it counts as a partial fill-up.`,
    );
  if (unknownCell || fullFlag === 'no' || fullFlag === 'partial' || isMarked(cells.partialFill, context))
    return { isFullTank: false, hasMissedFill, restartsEconomy };
  return { isFullTank: fullFlag ? true : isUnmarkedFull, hasMissedFill, restartsEconomy };
}
