import { reuseUnchangedValues } from '../lib/structuralSharing';
import type { Database, SqlReader } from './database';

export const PAGE_SIZE = 50;

/** One page of a list. A query continues either with `OFFSET rowOffset` or after the row `previousRowId`. */
export interface Page {
  rowLimit: number;
  rowOffset: number;
  /** Null for the first page. */
  previousRowId: string | null;
}

export const FIRST_PAGE: Page = { rowLimit: PAGE_SIZE, rowOffset: 0, previousRowId: null };

/** Returns `page.rowLimit` rows, or fewer at the end of the list. */
export type PageQuery<Row> = (sql: SqlReader, page: Page) => Promise<Row[]>;

/** Returns a function that reads the first `rowCount` rows of a list. It reads a row again only after a write. */
export function createPagedReader<Row extends { id: string }>(
  pageQuery: PageQuery<Row>,
  { getWriteCount }: Database,
): (sql: SqlReader, rowCount: number) => Promise<Row[]> {
  let rows: Row[] = [];
  let lastWriteCount = getWriteCount();

  return async (sql, rowCount) => {
    const writeCount = getWriteCount();
    const validRows = writeCount === lastWriteCount ? rows : [];
    const pageRows = await pageQuery(sql, {
      rowLimit: Math.max(0, rowCount - validRows.length),
      rowOffset: validRows.length,
      previousRowId: validRows.at(-1)?.id ?? null,
    });
    rows = reuseUnchangedValues(rows, [...validRows, ...pageRows]);
    lastWriteCount = writeCount;
    return rows;
  };
}
