import { VIN_LENGTH } from './vinFormat';

/** 17 consecutive letters and digits of a recognized text. */
export interface TextWindow {
  text: string;
  /** The number of spaces, hyphens and line breaks that were removed from `text`. */
  splitCount: number;
  /** Whether `text` starts or ends in the middle of a word. */
  hasEdgeInsideWord: boolean;
  /** Whether the label "VIN" precedes `text`. */
  followsLabel: boolean;
}

const MAX_SPLIT_COUNT = 6;

// A word may have an extra X at either end, because the `*` around a stamped VIN is often read as X.
// It may also start with an extra I, which a VIN barcode adds to mark an import.
const START_OF_WORD = /(^|[^A-Z0-9]|VIN)[IX]?$/;
const END_OF_WORD = /^X?([^A-Z0-9]|$)/;
const VIN_LABEL = /V\W?[I1L]\W?N\W{0,4}[IX]?$/;
const CONTEXT_LENGTH = 12;

/**
 * Returns each run of 17 letters and digits in `recognizedText` that starts or ends at a word boundary.
 * A run may span whitespace and hyphens, but no other punctuation.
 */
export function listTextWindows(recognizedText: string): TextWindow[] {
  const text = recognizedText.toUpperCase();
  const offsets = [...text.matchAll(/[A-Z0-9]/g)].map(({ index }) => index);

  return offsets.flatMap((startOffset, index) => {
    const lastOffset = offsets[index + VIN_LENGTH - 1];
    if (lastOffset === undefined) return [];
    const textBefore = text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset);
    const startsWord = START_OF_WORD.test(textBefore);
    const endsWord = END_OF_WORD.test(text.slice(lastOffset + 1, lastOffset + CONTEXT_LENGTH));
    if (!startsWord && !endsWord) return [];

    const parts = text.slice(startOffset, lastOffset + 1).split(/[\s-]+/);
    const textWindow = {
      text: parts.join(''),
      splitCount: parts.length - 1,
      hasEdgeInsideWord: !startsWord || !endsWord,
      followsLabel: VIN_LABEL.test(textBefore),
    };
    return textWindow.text.length === VIN_LENGTH && textWindow.splitCount <= MAX_SPLIT_COUNT
      ? [textWindow]
      : [];
  });
}
