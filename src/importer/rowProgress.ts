import { createProgressReporter, type ReportProgress, type TaskMonitor } from '../lib/taskMonitor';

const CHUNK_ROW_COUNT = 1000;

/** Returns a reporter that counts rows. It reports once per `CHUNK_ROW_COUNT` rows, so a short file shows no progress. */
export function createRowReporter(monitor: TaskMonitor, totalRowCount: number): ReportProgress {
  const reportProgress = createProgressReporter(monitor, totalRowCount);
  let unreportedRowCount = 0;
  return async (rowCount) => {
    unreportedRowCount += rowCount;
    if (unreportedRowCount < CHUNK_ROW_COUNT) return;
    await reportProgress(unreportedRowCount);
    unreportedRowCount = 0;
  };
}

export function splitIntoChunks<Row>(rows: Row[], chunkLength: number): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / chunkLength) }, (_, index) =>
    rows.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/** Returns `rows.map(mapRow)`, and calls `reportRows` after each chunk so that the JS thread is not blocked. */
export async function mapInChunks<Row, Result>(
  rows: Row[],
  mapRow: (row: Row) => Result,
  reportRows: ReportProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(rows, CHUNK_ROW_COUNT)) {
    results.push(...chunk.map(mapRow));
    await reportRows(chunk.length);
  }
  return results;
}
