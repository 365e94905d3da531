import { useCallback, useMemo, useState } from 'react';
import { createPagedReader, PAGE_SIZE, type PageQuery } from '../db/paging';
import { useQuery, type QueryState } from './useQuery';
import { useServices } from './useRuntime';

export interface PagedQuery<Row> {
  /** The rows of all loaded pages. */
  query: QueryState<Row[]>;
  /** Does nothing while a page is loading, or at the end of the list. */
  loadNextPage: () => void;
}

/**
 * A `useQuery` for a long list. After a write it reloads all loaded rows, so that the list keeps its scroll position.
 * `pageQuery` must be memoized; a new function starts again from the first page.
 */
export function usePagedQuery<Row extends { id: string }>(pageQuery: PageQuery<Row>): PagedQuery<Row> {
  const { database } = useServices();
  const readRows = useMemo(() => createPagedReader(pageQuery, database), [pageQuery, database]);
  const [request, setRequest] = useState({ pageQuery, rowCount: PAGE_SIZE });
  const rowCount = request.pageQuery === pageQuery ? request.rowCount : PAGE_SIZE;
  const query = useQuery(useCallback((sql) => readRows(sql, rowCount), [readRows, rowCount]));
  const hasNextPage = query.status === 'loaded' && query.data.length === rowCount;

  function loadNextPage(): void {
    if (hasNextPage) setRequest({ pageQuery, rowCount: rowCount + PAGE_SIZE });
  }

  return { query, loadNextPage };
}
