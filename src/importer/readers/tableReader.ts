import { splitWords } from '../../domain/common/words';
import { toCode } from '../cells/codeCells';
import { detectColumns } from '../columns/detectColumns';
import { findColumnIndex } from '../columns/headerNames';
import tableLayouts from '../data/tableLayouts.json';
import valueSynonyms from '../data/valueSynonyms.json';
import {
  getCell,
  hasAnyField,
  type ColumnMapping,
  type Field,
  type SourceFile,
  type SourceTable,
} from '../sourceFile';
import { createSkippedTable, type Section } from './sections';

/** What header synonyms cannot express about one app's table. */
interface TableLayout {
  appName: string;
  /** A table has this layout when it has all of these headers. */
  headers: string[];
  /** The header of each field whose name has another meaning in other files. */
  fields?: Partial<Record<Field, string>>;
  /** The word for each numeric code of a field. */
  codes?: Partial<Record<Field, Record<string, string>>>;
}

const TABLE_LAYOUTS: TableLayout[] = tableLayouts;

function findLayout({ headers }: Section): TableLayout | undefined {
  return TABLE_LAYOUTS.find((layout) =>
    layout.headers.every((name) => findColumnIndex(headers, name) !== undefined),
  );
}

function decodeCells(cells: string[], columns: ColumnMapping, codes: TableLayout['codes'] = {}): string[] {
  const decodedCells = [...cells];
  for (const [field, words] of Object.entries(codes)) {
    const columnIndex = columns[field as Field];
    const code = toCode(getCell(cells, columnIndex));
    if (columnIndex !== undefined && /^\d+$/.test(code)) decodedCells[columnIndex] = words[code] ?? code;
  }
  return decodedCells;
}

function readSection(section: Section, sectionIndex: number): SourceTable {
  const { name, headers, rows } = section;
  const layout = findLayout(section);
  const knownColumns = Object.entries(layout?.fields ?? {}).map(
    ([field, header]) => [field, findColumnIndex(headers, header)] as const,
  );
  const detection = detectColumns(headers, rows, Object.fromEntries(knownColumns));

  const isIncome = valueSynonyms.incomeTitles.includes(splitWords(name).at(-1) ?? '');
  const isUndated = sectionIndex > 0 && !hasAnyField(detection.columns, ['date', 'day']);
  if (isIncome || isUndated) return createSkippedTable(section);

  return {
    ...detection,
    name,
    headers,
    rows: rows.map(({ lineNumber, cells }) => ({
      lineNumber,
      cells: decodeCells(cells, detection.columns, layout?.codes),
      // An unquoted delimiter has shifted the cells, so none of them can be trusted.
      skipReason: cells.slice(headers.length).some(Boolean)
        ? 'It has more values than the header has columns.'
        : undefined,
    })),
  };
}

/** Reads tables of any origin by their header names. */
export function readTables(sections: Section[]): SourceFile {
  return {
    appName: sections.map(findLayout).find(Boolean)?.appName ?? null,
    tables: sections.map(readSection),
  };
}
