import { expect, test, type Page } from '@playwright/test';
import { buildArchive } from '../../testing/archives';
import { getControl, openApp, openTab, runDevAction, tapButton } from '../support/app';
import { downloadArchive, pickArchive } from '../support/archives';
import { captureScreen } from '../support/captureScreen';

/** Holds a long task at its next yield to the event loop after `yieldCount` yields. A yield is a timer without a delay. */
function pauseTask(page: Page, yieldCount: number) {
  return page.evaluate((remainingCount) => {
    const { setTimeout } = window;
    window.setTimeout = ((callback, delay) => {
      const isYield = delay === undefined;
      if (isYield) remainingCount -= 1;
      return isYield && remainingCount < 0 ? 0 : setTimeout(callback, delay);
    }) as typeof setTimeout;
  }, yieldCount);
}

for (const dataset of ['typical', 'extreme'] as const) {
  test(`export and restore with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await tapButton(page, 'Settings');
    const archive = await downloadArchive(page);
    await captureScreen(page, `export-ready-${dataset}`);
    await tapButton(page, 'Done');
    await pickArchive(page, archive);
    await expect(getControl(page, 'button', 'Replace my data')).toBeVisible();
    await captureScreen(page, `restore-preview-${dataset}`);
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Delete all data');
    await captureScreen(page, `delete-all-dialog-${dataset}`);
  });
}

test('export with a full storage', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Fill storage');
  await tapButton(page, 'Settings');
  await page.getByText('Only an export includes the photos').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-backup');
  await tapButton(page, 'Export all data');
  await captureScreen(page, 'export-failed');
  await runDevAction(page, 'Free storage');
  await tapButton(page, 'Export without photos');
  await captureScreen(page, 'export-without-photos');
});

test('restore from Onboarding', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'restore-onboarding');
  await pickArchive(page, Buffer.from(buildArchive().slice(0, -100)));
  await captureScreen(page, 'restore-truncated');
  await tapButton(page, 'Close');
  await pickArchive(page, Buffer.from(buildArchive({ files: {} })));
  await captureScreen(page, 'restore-preview-onboarding');
  await pauseTask(page, 1);
  await tapButton(page, 'Restore');
  await captureScreen(page, 'restore-progress');
});

test('progress of deleting all data', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Documents');
  await captureScreen(page, 'documents-unexported');
  await openTab(page, 'Dashboard');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete all data');
  await pauseTask(page, 1);
  await tapButton(page, 'Delete everything');
  await captureScreen(page, 'delete-all-progress');
});

test('photos of a lost database', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Lose the database');
  await openApp(page);
  await captureScreen(page, 'recovered-onboarding');
  await tapButton(page, 'Skip');
  await openTab(page, 'Documents');
  await captureScreen(page, 'recovered-documents');
  await tapButton(page, 'Review');
  await captureScreen(page, 'recovered-photos');
  await getControl(page, 'button', /^Photo \d/)
    .first()
    .tap();
  await captureScreen(page, 'recovered-photo');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete all');
  await tapButton(page, /^Delete \d+ photos/);
  await captureScreen(page, 'recovered-photos-empty');
});

test('damaged database', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Damage expenses');
  await openTab(page, 'Expenses');
  await captureScreen(page, 'damaged-list');
  await openTab(page, 'Dashboard');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Export all data');
  await captureScreen(page, 'damaged-export');
  await tapButton(page, 'Close');
  await page.getByText('Only an export includes the photos').scrollIntoViewIfNeeded();
  await captureScreen(page, 'damaged-settings');
});

// In a browser, the page keeps the height that it had when the navigator unmounted, so it cannot be resized.
for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`database error screen at width ${viewport.width}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    await runDevAction(page, 'Damage settings');
    await captureScreen(page, 'database-error', [viewport]);
    await pickArchive(page, Buffer.from(buildArchive()));
    await captureScreen(page, 'restore-preview-recovery', [viewport]);
    await tapButton(page, 'Replace my data');
    await captureScreen(page, 'restore-failed', [viewport]);
  });
}
