import type { Page } from '@playwright/test';
import { fillField, tapButton } from './app';

const TOAST_DURATION_MS = 2500;

/** Shows "Dashboard saved" without scheduling its timeout, so that the result does not depend on test speed. */
export async function showPersistentToast(page: Page) {
  await page.evaluate((toastDurationMs) => {
    const scheduleTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number, ...handlerArguments: unknown[]) =>
        delayMs === toastDurationMs ? 0 : scheduleTimeout(handler, delayMs, ...handlerArguments),
    });
  }, TOAST_DURATION_MS);
  await tapButton(page, 'Edit widgets');
  await tapButton(page, 'Save');
  await page.getByRole('status').waitFor();
}

export async function openDiscardDialog(page: Page) {
  await tapButton(page, 'Add fuel');
  await fillField(page, 'Amount', '40');
  await tapButton(page, 'Close');
}
