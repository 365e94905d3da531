/** The caller's side of a long task. */
export interface TaskMonitor {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/**
 * Adds `unitCount` bytes, rows or other units of work to the progress. It yields to the event loop on the first call
 * and after each time slice, and rejects once the task is aborted.
 */
export type ReportProgress = (unitCount: number) => Promise<void>;

// One slice and the step that overruns it must stay below 100 ms, above which a tap feels delayed.
const TIME_SLICE_MS = 30;

/**
 * Returns a function to await between the steps of a loop. File access and computation are synchronous, so rendering
 * and input wait until that function yields to the event loop, which it does when the current time slice has ended.
 */
export function createTimeSlicer(firstSliceMs = TIME_SLICE_MS): () => Promise<void> {
  let sliceEndTime = performance.now() + firstSliceMs;
  return async () => {
    if (performance.now() < sliceEndTime) return;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEndTime = performance.now() + TIME_SLICE_MS;
  };
}

export function createProgressReporter(
  { signal, onProgress }: TaskMonitor,
  totalUnitCount: number,
): ReportProgress {
  const yieldIfDue = createTimeSlicer(0);
  let processedUnitCount = 0;
  return async (unitCount) => {
    processedUnitCount += unitCount;
    onProgress(processedUnitCount < totalUnitCount ? processedUnitCount / totalUnitCount : 1);
    await yieldIfDue();
    if (signal.aborted) throw new Error(`Aborted after ${processedUnitCount} of ${totalUnitCount} units`);
  };
}

/** Sets the progress to 1 and yields to the event loop. It rejects if the task is aborted. */
export function reportCompletion(monitor: TaskMonitor): Promise<void> {
  return createProgressReporter(monitor, 1)(1);
}

/** Returns a monitor for a task that shows no progress and cannot be cancelled. */
export function createSilentMonitor(): TaskMonitor {
  return { signal: new AbortController().signal, onProgress: () => undefined };
}

/** Returns the monitor of one phase, whose progress covers `startFraction` to `endFraction` of the whole task. */
export function createPhaseMonitor(
  { signal, onProgress }: TaskMonitor,
  startFraction: number,
  endFraction: number,
): TaskMonitor {
  return {
    signal,
    onProgress: (fraction) => onProgress(startFraction * (1 - fraction) + endFraction * fraction),
  };
}
