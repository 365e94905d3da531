import { useEffect, useRef, useState } from 'react';
import { reuseUnchangedValues } from '../../lib/structuralSharing';
import type { TaskMonitor } from '../../lib/taskMonitor';
import type { System } from '../../platform/system';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'succeeded'; result: Result };

export interface ArchiveTask<Result, Options extends unknown[] = []> {
  state: TaskState<Result>;
  /** Does nothing while the task is running. */
  startTask: (...options: Options) => Promise<void>;
  /** Aborts a running task, or dismisses the outcome of a finished one. */
  closeTask: () => void;
}

/** Tracks the progress and the outcome of `operation`. A result of null returns the task to idle. */
export function useArchiveTask<Result, Options extends unknown[] = []>(
  system: System,
  operation: (monitor: TaskMonitor, ...options: Options) => Promise<Result | null>,
): ArchiveTask<Result, Options> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  // A task reports thousands of steps, and only a new whole percentage needs a render.
  function showProgress(fraction: number): void {
    const nextState: TaskState<Result> = { status: 'running', fraction: Math.floor(fraction * 100) / 100 };
    setState((previousState) => reuseUnchangedValues(previousState, nextState));
  }

  async function startTask(...options: Options): Promise<void> {
    if (abortController.current) return;
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    showProgress(0);
    try {
      const result = await operation({ signal, onProgress: showProgress }, ...options);
      setState(result === null ? { status: 'idle' } : { status: 'succeeded', result });
    } catch (error) {
      if (!signal.aborted) system.logError(error);
      setState(signal.aborted ? { status: 'idle' } : { status: 'failed', error });
    } finally {
      abortController.current = null;
    }
  }

  function closeTask(): void {
    if (abortController.current) abortController.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, startTask, closeTask };
}
