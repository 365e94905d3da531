import type { StatedUnits } from '../../domain/common/unitNames';
import type { HistoryEntry } from '../../domain/history/historyEntry';

/** A row of any format, in the units of the file. Its `energyType` is null unless the file names the fuel. */
export interface ImportRow extends Omit<HistoryEntry, 'currency' | 'isFullTank'>, StatedUnits {
  lineNumber: number;
  /** An empty string when the file names no vehicle. */
  vehicleName: string;
  /** Undefined when the file does not say whether a fill was full. */
  isFullTank: boolean | undefined;
  /** Whether the file gives no economy for the interval before this fill, although no fill was missed in it. */
  restartsEconomy: boolean;
  /** The text from which `category` was guessed, or an empty string when it is no guess. */
  categoryText: string;
  /** Whether nothing in the row indicates its `category`. */
  hasDefaultCategory: boolean;
  /** Describes each value that was omitted or changed. */
  warnings: string[];
}

export interface SkippedRow {
  lineNumber: number;
  reason: string;
  vehicleName: string;
  /** Whether the row has a fuel quantity. The next fill is then marked as following a missed one. */
  isFill: boolean;
}

/** A row in the units that the app stores. */
export type PlannedEntry = HistoryEntry & Pick<ImportRow, 'lineNumber' | 'warnings' | 'hasDefaultCategory'>;

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A high surrogate at the end would be half of a character, so it is removed too.
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns the text of a cell for use in a warning or a skip reason. */
export function quoteCell(cell: string): string {
  return `“${truncateText(cell, 40)}”`;
}
