import { createPhaseMonitor, createProgressReporter, createTimeSlicer } from '../taskMonitor';

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  [29, 0],
  [30, 1],
])('after %i ms of work, waits for %i timers', (elapsedMs, expectedTimerCount) => {
  jest.useFakeTimers();
  const yieldIfDue = createTimeSlicer();
  jest.advanceTimersByTime(elapsedMs);

  void yieldIfDue();

  expect(jest.getTimerCount()).toBe(expectedTimerCount);
});

it('maps the progress of a phase into its part of the task', async () => {
  const monitor = { signal: new AbortController().signal, onProgress: jest.fn() };

  await createProgressReporter(createPhaseMonitor(monitor, 0.5, 1), 10)(5);

  expect(monitor.onProgress).toHaveBeenCalledWith(0.75);
});

it('rejects after an abort within the same time slice', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter({ signal: controller.signal, onProgress: jest.fn() }, 10);
  await reportProgress(1);

  controller.abort();

  await expect(reportProgress(1)).rejects.toThrow('Aborted');
});
