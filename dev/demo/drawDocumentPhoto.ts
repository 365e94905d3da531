import { getGlyphRows, GLYPH_WIDTH } from './bitmapFont';

export interface Paper {
  heading: string;
  /** At most four labels with their values. */
  fields: Record<string, string>;
  /** `0xRRGGBB` */
  paperColor: number;
  inkColor: number;
}

/** Indices into the image's palette. */
const COLOR = { table: 0, shadow: 1, paper: 2, ink: 3, text: 4 };

const PAPER_WIDTH = 216;
const PAPER_HEIGHT = 148;
const IMAGE_WIDTH = 768;
const IMAGE_HEIGHT = 640;
const PAPER_SCALE = 3;
const PAPER_ANGLE = 0.045;
const SHADOW_OFFSET = 3;
const BMP_HEADER_SIZE = 54;

/** Returns the paper's palette indices, row by row. */
function drawPaper({ heading, fields }: Paper): Uint8Array {
  const pixels = new Uint8Array(PAPER_WIDTH * PAPER_HEIGHT).fill(COLOR.paper);

  function fillRectangle(left: number, top: number, width: number, height: number, color: number): void {
    for (let y = top; y < top + height; y += 1)
      pixels.fill(color, y * PAPER_WIDTH + left, y * PAPER_WIDTH + left + width);
  }

  function drawText(text: string, left: number, top: number, color: number): void {
    [...text].forEach((character, characterIndex) => {
      const right = left + characterIndex * (GLYPH_WIDTH + 1) + GLYPH_WIDTH - 1;
      getGlyphRows(character).forEach((mask, rowIndex) => {
        for (let bit = 0; bit < GLYPH_WIDTH; bit += 1)
          if (mask & (1 << bit)) fillRectangle(right - bit, top + rowIndex, 1, 1, color);
      });
    });
  }

  function drawBarcode(): void {
    for (let left = 12; left < 120; left += 4)
      fillRectangle(left, 120, 1 + (heading.charCodeAt(left % heading.length) % 3), 16, COLOR.text);
  }

  fillRectangle(0, 0, PAPER_WIDTH, 27, COLOR.ink);
  drawText(heading, 12, 10, COLOR.paper);
  Object.entries(fields).forEach(([label, value], index) => {
    drawText(label, 12, 41 + index * 19, COLOR.ink);
    drawText(value, 90, 41 + index * 19, COLOR.text);
  });
  drawBarcode();
  return pixels;
}

function isOnPaper(x: number, y: number): boolean {
  return x >= 0 && x < PAPER_WIDTH && y >= 0 && y < PAPER_HEIGHT;
}

/** Returns the image's palette indices: `paperPixels`, enlarged and slightly rotated, on a table. */
function drawScene(paperPixels: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(IMAGE_WIDTH * IMAGE_HEIGHT).fill(COLOR.table);
  const cosine = Math.cos(PAPER_ANGLE) / PAPER_SCALE;
  const sine = Math.sin(PAPER_ANGLE) / PAPER_SCALE;
  for (let index = 0; index < pixels.length; index += 1) {
    const offsetX = (index % IMAGE_WIDTH) - IMAGE_WIDTH / 2;
    const offsetY = Math.floor(index / IMAGE_WIDTH) - IMAGE_HEIGHT / 2;
    const x = Math.floor(offsetX * cosine - offsetY * sine + PAPER_WIDTH / 2);
    const y = Math.floor(offsetX * sine + offsetY * cosine + PAPER_HEIGHT / 2);
    if (isOnPaper(x, y)) pixels[index] = paperPixels[y * PAPER_WIDTH + x] ?? COLOR.paper;
    else if (isOnPaper(x - SHADOW_OFFSET, y - SHADOW_OFFSET)) pixels[index] = COLOR.shadow;
  }
  return pixels;
}

/** Encodes an 8-bit BMP, the simplest format that iOS, Android and browsers all decode. */
function encodeBmp(pixels: Uint8Array, palette: number[]): Uint8Array {
  const pixelOffset = BMP_HEADER_SIZE + palette.length * 4;
  const bytes = new Uint8Array(pixelOffset + pixels.length);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, 0x424d); // "BM"
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, pixelOffset, true);
  view.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  view.setInt32(18, IMAGE_WIDTH, true);
  view.setInt32(22, -IMAGE_HEIGHT, true); // Negative for rows from top to bottom
  view.setUint16(26, 1, true); // Plane count
  view.setUint16(28, 8, true); // Bits per pixel
  view.setUint32(46, palette.length, true);
  palette.forEach((color, index) => view.setUint32(BMP_HEADER_SIZE + index * 4, color, true));
  bytes.set(pixels, pixelOffset);
  return bytes;
}

/** Returns an image file that resembles a photo of `paper` on a table. */
export function drawDocumentPhoto(paper: Paper): Uint8Array {
  const palette = [0x3b352d, 0x29241e, paper.paperColor, paper.inkColor, 0x1f2937];
  return encodeBmp(drawScene(drawPaper(paper)), palette);
}
