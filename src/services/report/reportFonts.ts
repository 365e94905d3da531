import { PDFArray, PDFDict, PDFName, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import fontMetrics from '../../data/generated/reportFonts.json';
import type { FontWeight } from '../../domain/report/printableText';

interface Glyph {
  id: number;
  codePoints: number[];
  advanceWidth: number;
}

/**
 * Adds a font that has no file until `attachFontFile`. pdf-lib reads its metrics through the fontkit interface, which is
 * implemented here on a generated table, because the fontkit library would add 0.5 MB to the app.
 */
export async function addFont(pdf: PDFDocument, weight: FontWeight): Promise<PDFFont> {
  const { glyphIds, advanceWidths, ...metrics } = fontMetrics.fonts[weight];
  const glyphs = new Map<string, Glyph>(
    [...fontMetrics.characters].map((character, index) => [
      character,
      {
        id: glyphIds[index] ?? 0,
        codePoints: [character.charCodeAt(0)],
        advanceWidth: advanceWidths[index] ?? 0,
      },
    ]),
  );
  pdf.registerFontkit({
    create: () => ({
      ...metrics,
      characterSet: [...glyphs.values()].flatMap(({ codePoints }) => codePoints),
      glyphForCodePoint: (codePoint) => glyphs.get(String.fromCodePoint(codePoint)) ?? null,
      layout: (text) => ({ glyphs: [...text].flatMap((character) => glyphs.get(character) ?? []) }),
      createSubset: () => {
        throw new Error('createSubset is not implemented; call embedFont with subset: false');
      },
    }),
  });
  return pdf.embedFont(new Uint8Array(), { subset: false });
}

/**
 * Stores `fontBytes` uncompressed as the TrueType file of `font`, after its last use. pdf-lib would compress the file in
 * one step, which blocks the JavaScript thread for about 200 ms without a JIT.
 */
export async function attachFontFile(
  { context }: PDFDocument,
  font: PDFFont,
  fontBytes: Uint8Array,
): Promise<void> {
  await font.embed();
  context
    .lookup(font.ref, PDFDict)
    .lookup(PDFName.of('DescendantFonts'), PDFArray)
    .lookup(0, PDFDict)
    .lookup(PDFName.of('FontDescriptor'), PDFDict)
    .set(PDFName.of('FontFile2'), context.register(context.stream(fontBytes, { Length1: fontBytes.length })));
}
