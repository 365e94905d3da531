import { rgb, type PDFDocument, type PDFFont, type PDFPage, type RGB } from '@cantoo/pdf-lib';
import { toPrintableText, wrapText, type FontWeight } from '../../domain/report/printableText';

export const PAGE_MARGIN = 48;
const FOOTER_HEIGHT = 24;
const ACCENT_BAR_HEIGHT = 10;
const LINE_HEIGHT_FACTOR = 1.35;

/** `hexColor` is `#RRGGBB`. */
export function toPdfColor(hexColor: string): RGB {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(
    (index) => parseInt(hexColor.slice(index, index + 2), 16) / 255,
  );
  return rgb(red, green, blue);
}

export const PAGE_COLORS = {
  text: toPdfColor('#111827'),
  textMuted: toPdfColor('#566174'),
  accent: toPdfColor('#F59E0B'),
  accentText: toPdfColor('#9E4506'),
  rule: toPdfColor('#DDE1E9'),
};

const TEXT_STYLES = {
  title: { weight: 'bold', size: 28, color: PAGE_COLORS.text },
  label: { weight: 'bold', size: 10.5, color: PAGE_COLORS.accentText },
  lead: { weight: 'medium', size: 13, color: PAGE_COLORS.text },
  body: { weight: 'medium', size: 11, color: PAGE_COLORS.text },
  strong: { weight: 'bold', size: 11, color: PAGE_COLORS.text },
  caption: { weight: 'medium', size: 9.5, color: PAGE_COLORS.textMuted },
} as const;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** One line of text that the font can draw. */
export interface TextLine {
  text: string;
  styleName: TextStyleName;
}

export function getLineHeight({ styleName }: TextLine): number {
  return TEXT_STYLES[styleName].size * LINE_HEIGHT_FACTOR;
}

/** Fills the pages of a PDF from top to bottom. Lengths are in points, and y is measured from a page's bottom edge. */
export class PageWriter {
  page: PDFPage;
  /** The top of the free space on `page`. */
  cursorY = 0;
  readonly contentWidth: number;
  /** The texts that were left out because the font cannot draw them. */
  readonly omittedTexts = new Set<string>();
  /** The pages that this writer added, as opposed to those copied from a receipt. */
  readonly ownPages: PDFPage[] = [];

  constructor(
    readonly pdf: PDFDocument,
    private readonly fonts: Record<FontWeight, PDFFont>,
    private readonly pageSize: [number, number],
  ) {
    this.contentWidth = pageSize[0] - 2 * PAGE_MARGIN;
    this.page = this.addPage();
  }

  get freeHeight(): number {
    return this.cursorY - PAGE_MARGIN - FOOTER_HEIGHT;
  }

  addPage(): PDFPage {
    const [width, height] = this.pageSize;
    this.page = this.pdf.addPage(this.pageSize);
    this.page.drawRectangle({
      x: 0,
      y: height - ACCENT_BAR_HEIGHT,
      width,
      height: ACCENT_BAR_HEIGHT,
      color: PAGE_COLORS.accent,
    });
    this.cursorY = height - PAGE_MARGIN;
    this.ownPages.push(this.page);
    return this.page;
  }

  measureLine({ text, styleName }: TextLine): number {
    const { weight, size } = TEXT_STYLES[styleName];
    return this.fonts[weight].widthOfTextAtSize(text, size);
  }

  /** Returns the lines of `input` at `maxWidth`, without blank ones. */
  breakLines(input: string | null, styleName: TextStyleName, maxWidth: number): TextLine[] {
    if (!input) return [];
    const { text, omittedTexts } = toPrintableText(input);
    for (const omittedText of omittedTexts) this.omittedTexts.add(omittedText);
    return wrapText(text, (line) => this.measureLine({ text: line, styleName }) <= maxWidth)
      .filter((line) => line.trim() !== '')
      .map((line) => ({ text: line, styleName }));
  }

  /** Draws `lines` downwards from `topY`, and returns the y below them. `x` is their left or right edge. */
  drawLines(lines: TextLine[], x: number, topY: number, alignment: 'left' | 'right' = 'left'): number {
    let y = topY;
    for (const line of lines) {
      const { weight, size, color } = TEXT_STYLES[line.styleName];
      const leftX = alignment === 'right' ? x - this.measureLine(line) : x;
      this.page.drawText(line.text, { x: leftX, y: y - size, font: this.fonts[weight], size, color });
      y -= getLineHeight(line);
    }
    return y;
  }

  /** Draws `text` at the cursor, and moves the cursor below it. */
  writeParagraph(text: string | null, styleName: TextStyleName, maxWidth = this.contentWidth): void {
    this.cursorY = this.drawLines(this.breakLines(text, styleName, maxWidth), PAGE_MARGIN, this.cursorY);
  }

  drawRule(y: number): void {
    this.page.drawLine({
      start: { x: PAGE_MARGIN, y },
      end: { x: PAGE_MARGIN + this.contentWidth, y },
      thickness: 0.75,
      color: PAGE_COLORS.rule,
    });
  }
}
