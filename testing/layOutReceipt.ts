import type { RecognizedLine } from '../src/domain/common/recognizedText';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 20;
const ROW_PITCH = 30;

/** Returns the lines that a recognizer reports for monospaced `text`. Two spaces separate lines; `slope` tilts the rows. */
export function layOutReceipt(text: string, slope = 0): RecognizedLine[] {
  return text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map((match) => {
      const left = match.index * CHARACTER_WIDTH;
      const width = match[0].length * CHARACTER_WIDTH;
      const top = rowIndex * ROW_PITCH + slope * (left + width / 2);
      return { text: match[0], frame: { left, top, width, height: LINE_HEIGHT } };
    }),
  );
}
