import type { RecognizedLine } from '../common/recognizedText';

export const MAX_LINE_COUNT = 600;
export const MAX_CHARACTER_COUNT = 12_000;

/** Separates the recognized lines of one row. */
const COLUMN_SEPARATOR = '\t';

/** Slopes up to about 7 degrees in each direction. */
const SLOPES = Array.from({ length: 25 }, (_, index) => (index - 12) / 100);
/** A slope that pairs each label with the next row's value aligns almost as many lines, so the flatter one wins. */
const SLOPE_PENALTY = 3;
const NEIGHBOR_COUNT = 6;

interface Box {
  text: string;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

function toBox({ text, frame: { left, top, width, height } }: RecognizedLine): Box {
  return { text, centerX: left + width / 2, centerY: top + height / 2, width, height };
}

function isSideBySide(first: Box, second: Box): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.centerX - second.centerX);
  return overlap < Math.min(first.width, second.width) / 2;
}

function getLevel(box: Box, slope: number): number {
  return box.centerY - slope * box.centerX;
}

/** Returns 1 for boxes centered on one row, falling to 0 at an offset of half their mean height. */
function getAlignment(first: Box, second: Box, slope: number): number {
  const offset = Math.abs(getLevel(first, slope) - getLevel(second, slope));
  const maxOffset = (first.height + second.height) / 4;
  return offset < maxOffset ? 1 - offset / maxOffset : 0;
}

/** Returns the slope of the printed rows in a tilted photo. `boxes` is sorted from top to bottom. */
function estimateSlope(boxes: Box[]): number {
  const pairs = boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1, index + 1 + NEIGHBOR_COUNT)
      .filter((neighbor) => isSideBySide(box, neighbor))
      .map((neighbor) => ({ box, neighbor })),
  );
  let best = { slope: 0, score: 0 };
  for (const slope of SLOPES) {
    const alignment = pairs.reduce((sum, { box, neighbor }) => sum + getAlignment(box, neighbor, slope), 0);
    const score = (1 + alignment) * (1 - SLOPE_PENALTY * Math.abs(slope));
    if (score > best.score) best = { slope, score };
  }
  return best.slope;
}

/**
 * Returns the text of each printed row, from top to bottom. A recognizer reports a label and its value as separate
 * lines, in any order. Input past a limit gives no rows, because a truncated receipt could give a wrong total.
 */
export function joinRows(lines: RecognizedLine[]): string[] {
  if (lines.length > MAX_LINE_COUNT) return [];
  if (lines.reduce((count, { text }) => count + text.length, 0) > MAX_CHARACTER_COUNT) return [];

  const boxes = lines.map(toBox).sort((first, second) => first.centerY - second.centerY);
  const slope = estimateSlope(boxes);
  boxes.sort((first, second) => getLevel(first, slope) - getLevel(second, slope));

  const rows: Box[][] = [];
  for (const box of boxes) {
    const row = rows.at(-1) ?? [];
    const isInRow =
      row.some((member) => getAlignment(member, box, slope) > 0) &&
      row.every((member) => isSideBySide(member, box));
    if (isInRow) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) =>
    row
      .sort((first, second) => first.centerX - second.centerX)
      .map(({ text }) => text.normalize('NFKC').replace(/\s{2,}/g, COLUMN_SEPARATOR))
      .join(COLUMN_SEPARATOR),
  );
}
