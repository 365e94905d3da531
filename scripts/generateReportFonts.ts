// Writes the glyph ids and widths of the service report's fonts. Usage: npm run generate:fonts
import { create as parseFont, type Font } from '@cantoo/fontkit';
import { writeFileSync } from 'node:fs';
import { readFontFile } from '../dev/fakes/readFontFile';

const fonts = {
  medium: parseFont(readFontFile('medium')) as Font,
  bold: parseFont(readFontFile('bold')) as Font,
};
// Glyph 0 is the box that stands for a missing character.
const codePoints = fonts.medium.characterSet.filter(
  (codePoint) =>
    codePoint >= 0x20 && Object.values(fonts).every((font) => font.glyphForCodePoint(codePoint)?.id),
);

function describeFont(font: Font): object {
  const { postscriptName, unitsPerEm, ascent, descent, italicAngle, capHeight, xHeight } = font;
  const { minX, minY, maxX, maxY, width, height } = font.bbox;
  const glyphs = codePoints.map((codePoint) => font.glyphForCodePoint(codePoint));
  return {
    postscriptName,
    unitsPerEm,
    ascent,
    descent,
    italicAngle,
    capHeight,
    xHeight,
    bbox: { minX, minY, maxX, maxY, width, height },
    glyphIds: glyphs.map((glyph) => glyph?.id),
    advanceWidths: glyphs.map((glyph) => glyph?.advanceWidth),
  };
}

const metrics = {
  characters: String.fromCodePoint(...codePoints),
  fonts: { medium: describeFont(fonts.medium), bold: describeFont(fonts.bold) },
};
writeFileSync('src/data/generated/reportFonts.json', `${JSON.stringify(metrics)}\n`);
