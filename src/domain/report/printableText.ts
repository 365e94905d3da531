import fontMetrics from '../../data/generated/reportFonts.json';

export type FontWeight = keyof typeof fontMetrics.fonts;

/** Stands for characters that the font does not have. */
export const OMISSION_MARK = '[…]';

const FONT_CHARACTERS = new Set([...fontMetrics.characters, '\n']);

export interface PrintableText {
  text: string;
  /** The runs of characters that `OMISSION_MARK` replaced. */
  omittedTexts: string[];
}

/** Converts `input` to characters that the report's font has, and line breaks. */
export function toPrintableText(input: string): PrintableText {
  const normalizedText = input
    .normalize('NFC')
    .replace(/[\r\u00AD\u200B-\u200F\uFE0F]/g, '')
    .replace(/[^\S\n]/g, ' ');
  const omittedTexts: string[] = [];
  let text = '';
  let isOmitting = false;
  for (const character of normalizedText) {
    const isPrintable = FONT_CHARACTERS.has(character);
    if (isPrintable) text += character;
    else if (isOmitting) omittedTexts.push(omittedTexts.pop() + character);
    else {
      text += OMISSION_MARK;
      omittedTexts.push(character);
    }
    isOmitting = !isPrintable;
  }
  return { text, omittedTexts };
}

/** Breaks `text` into lines for which `fitsLine` is true: between words, and inside a word that is longer than a line. */
export function wrapText(text: string, fitsLine: (line: string) => boolean): string[] {
  return text.split('\n').flatMap((paragraph) => {
    if (fitsLine(paragraph)) return paragraph;
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.match(/\s*\S+/g) ?? []) {
      for (const part of fitsLine(word) ? [word] : [...word]) {
        if (fitsLine(line + part)) line += part;
        else {
          lines.push(line);
          line = part.trimStart();
        }
      }
    }
    return [...lines, line];
  });
}
