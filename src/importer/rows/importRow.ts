import type { StatedUnits } from '../../domain/common/unitNames';
import type { HistoryEntry } from '../../domain/history/historyEntry';
import type valueSynonyms from '../data/valueSynonyms.json';

/** A remark for the owner about one line of the file. */
export interface RowNotice {
  lineNumber: number;
  reason: string;
}

/** A row of any format, in the units of the file. */
export interface ImportRow extends Omit<HistoryEntry, 'currency' | 'energyType'>, StatedUnits {
  lineNumber: number;
  /** An empty string when the file names no vehicle. */
  vehicleName: string;
  /** Whether the file marks this fill as one of a second tank. */
  isSecondaryFuel: boolean;
  /** Undefined for petrol, diesel and unnamed fuels. */
  fuelKind: keyof typeof valueSynonyms.fuelKinds | undefined;
  /** Whether nothing in the row indicates its `category`. */
  hasDefaultCategory: boolean;
  /** Describes each value that was omitted or changed. */
  warnings: string[];
}

export interface SkippedRow extends RowNotice {
  vehicleName: string;
  /** Whether the row has a fuel quantity, which the economy of its interval now lacks. */
  isFill: boolean;
}

/** A row in the units that the app stores. */
export type PlannedEntry = HistoryEntry & Pick<ImportRow, 'lineNumber' | 'warnings'>;

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut must not leave half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns the text of a cell for use in a `RowNotice`. */
export function quoteCell(cell: string): string {
  return `“${truncateText(cell, 40)}”`;
}
