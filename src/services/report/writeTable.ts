import { joinDetails } from '../../domain/common/text';
import type { ReportProgress } from '../../lib/taskMonitor';
import { getLineHeight, PAGE_MARGIN, type PageWriter, type TextLine } from './PageWriter';

const CELL_PADDING = 7;
const COLUMN_GAP = 12;
const SECTION_GAP = 24;
const HEADING_HEIGHT = 20;
const DATE_WIDTH = 78;
const ODOMETER_WIDTH = 78;
const PRICE_WIDTH = 96;

export interface TableRow {
  date: string | null;
  odometer: string | null;
  title: string;
  /** Paragraphs below the title. */
  details?: (string | null)[];
  price?: string | null;
}

interface Cell {
  lines: TextLine[];
  x: number;
  alignment?: 'right';
}

function layOutRow(writer: PageWriter, row: TableRow, hasPrices: boolean): Cell[] {
  const odometerX = PAGE_MARGIN + DATE_WIDTH + COLUMN_GAP;
  const titleX = odometerX + ODOMETER_WIDTH + COLUMN_GAP;
  const rightX = PAGE_MARGIN + writer.contentWidth;
  const titleWidth = rightX - titleX - (hasPrices ? PRICE_WIDTH + COLUMN_GAP : 0);
  // Without its line breaks, even a note of the maximum length leaves a row far shorter than a page.
  const detailLines = (row.details ?? []).flatMap((text) =>
    writer.breakLines(text && joinDetails(text.split(/\s*\n\s*/)), 'caption', titleWidth),
  );
  return [
    { lines: writer.breakLines(row.date, 'body', DATE_WIDTH), x: PAGE_MARGIN },
    { lines: writer.breakLines(row.odometer, 'body', ODOMETER_WIDTH), x: odometerX },
    { lines: [...writer.breakLines(row.title, 'strong', titleWidth), ...detailLines], x: titleX },
    { lines: writer.breakLines(row.price ?? null, 'body', PRICE_WIDTH), x: rightX, alignment: 'right' },
  ];
}

function getRowHeight(cells: Cell[]): number {
  const cellHeights = cells.map(({ lines }) => lines.reduce((sum, line) => sum + getLineHeight(line), 0));
  return Math.max(...cellHeights) + 2 * CELL_PADDING;
}

/** Writes `rows` under `heading`, which repeats on each page. No row is split across pages. It reports one unit a row. */
export async function writeTable(
  writer: PageWriter,
  heading: string,
  rows: TableRow[],
  reportProgress: ReportProgress,
): Promise<void> {
  const hasPrices = rows.some(({ price }) => price);
  for (const [index, row] of rows.entries()) {
    const cells = layOutRow(writer, row, hasPrices);
    const rowHeight = getRowHeight(cells);
    if (index === 0) writer.cursorY -= SECTION_GAP;
    const needsNewPage = rowHeight + HEADING_HEIGHT > writer.freeHeight;
    if (needsNewPage) writer.addPage();
    if (needsNewPage || index === 0) {
      writer.drawLines([{ text: heading.toUpperCase(), styleName: 'label' }], PAGE_MARGIN, writer.cursorY);
      writer.cursorY -= HEADING_HEIGHT;
    }

    writer.drawRule(writer.cursorY);
    for (const { lines, x, alignment } of cells)
      writer.drawLines(lines, x, writer.cursorY - CELL_PADDING, alignment);
    writer.cursorY -= rowHeight;
    await reportProgress(1);
  }
}
