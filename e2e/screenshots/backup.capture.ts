import { expect, test } from '@playwright/test';
import { buildArchive } from '../../testing/archives';
import { getControl, openApp, runDevAction, tapButton } from '../support/app';
import { downloadArchive, pickArchive } from '../support/archives';
import { captureScreen } from '../support/captureScreen';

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
});

test('restore from Onboarding', async ({ page }) => {
  // Each file takes one timer, so this archive keeps the progress on screen during the capture.
  const files = Object.fromEntries(
    Array.from({ length: 2000 }, (_, index) => [`photos/${index}.jpg`, new Uint8Array(100)]),
  );
  await openApp(page);
  await captureScreen(page, 'restore-onboarding');
  await pickArchive(page, Buffer.from(buildArchive({ files })));
  await captureScreen(page, 'restore-progress');
  await tapButton(page, 'Cancel');
  await pickArchive(page, Buffer.from(buildArchive().slice(0, -100)));
  await captureScreen(page, 'restore-truncated');
  await tapButton(page, 'Close');
  await pickArchive(page, Buffer.from(buildArchive({ files: {} })));
  await captureScreen(page, 'restore-preview-onboarding');
});

// In a browser, the page keeps the height that it had when the navigator unmounted, so it cannot be resized.
for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  test(`database error screen at width ${viewport.width}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    await runDevAction(page, 'Fail to open');
    await captureScreen(page, 'database-error', [viewport]);
    await pickArchive(page, Buffer.from(buildArchive()));
    await captureScreen(page, 'restore-preview-recovery', [viewport]);
    await tapButton(page, 'Replace my data');
    await captureScreen(page, 'restore-failed', [viewport]);
  });
}
