import { useState } from 'react';

export const PAGE_SIZE = 50;

interface PageLimit {
  /** The SQL LIMIT of the list's query. */
  rowLimit: number;
  /** Raises `rowLimit` by one page, unless `loadedRowCount` shows that the list is complete. */
  loadNextPage: (loadedRowCount: number) => void;
}

export function usePageLimit(): PageLimit {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  function loadNextPage(loadedRowCount: number): void {
    if (loadedRowCount >= rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return { rowLimit, loadNextPage };
}
