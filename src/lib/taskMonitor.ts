/** The caller's side of a long task. */
export interface TaskMonitor {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Adds `byteCount` to the progress and yields to the event loop. Rejects once the task is aborted. */
export type ReportProgress = (byteCount: number) => Promise<void>;

export function createProgressReporter(
  { signal, onProgress }: TaskMonitor,
  totalByteCount: number,
): ReportProgress {
  let processedByteCount = 0;
  return async (byteCount) => {
    processedByteCount += byteCount;
    onProgress(processedByteCount < totalByteCount ? processedByteCount / totalByteCount : 1);
    // File access is synchronous, so rendering and the Cancel button depend on this timer.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) throw new Error(`Aborted after ${processedByteCount} of ${totalByteCount} bytes`);
  };
}
