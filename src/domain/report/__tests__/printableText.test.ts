import { create as parseFont } from '@cantoo/fontkit';
import { readFontFile } from '../../../../dev/fakes/readFontFile';
import fontMetrics from '../../../data/generated/reportFonts.json';
import { toPrintableText, wrapText } from '../printableText';

it.each([
  ['a narrow no-break space', '44\u202F600 km', '44 600 km'],
  ['a decomposed accent', 'Re\u0301vision', 'Révision'],
  ['an emoji', 'Done 👍🏽!', 'Done […]!'],
])('converts %s', (_description, input, expectedText) => {
  expect(toPrintableText(input).text).toBe(expectedText);
});

it.each([
  ['between words', 'oil and filter', ['oil and', 'filter']],
  ['inside a word that is longer than a line', 'transmission', ['transmis', 'sion']],
])('wraps %s', (_description, text, expectedLines) => {
  expect(wrapText(text, (line) => line.length <= 8)).toEqual(expectedLines);
});

it.each(['medium', 'bold'])('has the glyph ids of the bundled %s font', (weight) => {
  const font = parseFont(readFontFile(weight));

  const glyphIds = [...fontMetrics.characters].map(
    (character) => font.glyphForCodePoint(character.codePointAt(0)).id,
  );

  expect(fontMetrics.fonts[weight].glyphIds).toEqual(glyphIds);
});
