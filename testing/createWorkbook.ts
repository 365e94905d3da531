import { strToU8, zipSync } from 'fflate';

export type WorkbookCell = string | number | Date | null;

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const MILLISECONDS_PER_DAY = 86_400_000;
/** Style 1 has the built-in number format 14, which is a date. */
const STYLES_XML = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

/** Returns a compressed .xlsx file with shared strings, as Excel writes it. A row can have 26 cells. */
export function createWorkbook(rowsBySheetName: Record<string, WorkbookCell[][]>): Uint8Array {
  const stringIndexes = new Map<string, number>();

  function formatCell(cell: WorkbookCell, address: string): string {
    if (cell === null) return `<c r="${address}" s="0"/>`;
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (cell instanceof Date)
      return `<c r="${address}" s="1"><v>${(cell.getTime() - SERIAL_EPOCH) / MILLISECONDS_PER_DAY}</v></c>`;
    if (!stringIndexes.has(cell)) stringIndexes.set(cell, stringIndexes.size);
    return `<c r="${address}" t="s"><v>${stringIndexes.get(cell)}</v></c>`;
  }

  function formatRow(cells: WorkbookCell[], rowIndex: number): string {
    const cellsXml = cells.map((cell, index) =>
      formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return cells.length > 0
      ? `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`
      : `<row r="${rowIndex + 1}"/>`;
  }

  const parts: Record<string, string> = { 'xl/styles.xml': STYLES_XML };
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
    relationshipsXml += `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_URL}/worksheet" Target="${path}"/>`;
    parts[`xl/${path}`] = `<worksheet><sheetData>${rows.map(formatRow).join('')}</sheetData></worksheet>`;
  });
  const stringsXml = [...stringIndexes.keys()].map(
    (text) => `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`,
  );
  parts['xl/workbook.xml'] =
    `<workbook xmlns:r="${RELATIONSHIPS_URL}"><sheets>${sheetsXml}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationshipsXml}</Relationships>`;
  parts['xl/sharedStrings.xml'] = `<sst>${stringsXml.join('')}</sst>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
