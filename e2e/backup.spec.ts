import { expect, test } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { getControl, openApp, openTab, runDevAction, tapButton, tapRadio } from './support/app';
import { downloadArchive, pickArchive } from './support/archives';

function readContent(archive: Uint8Array) {
  const entries = unzipSync(archive);
  return {
    records: JSON.parse(strFromU8(entries['records.json']), (key, value) =>
      key === 'lastExportAt' ? null : value,
    ),
    files: JSON.parse(strFromU8(entries['dashkeep.json'])).files,
  };
}

test('an export brings back every record and photo after all data is deleted', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Settings');
  const archive = await downloadArchive(page);
  await tapButton(page, 'Done');
  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Delete everything');
  await expect(getControl(page, 'button', 'Skip')).toBeVisible();

  await pickArchive(page, archive);
  await tapButton(page, 'Restore');
  await expect(getControl(page, 'button', 'Switch vehicle')).toBeVisible();
  await page.goto('/');

  await tapButton(page, 'Settings');
  const restoredContent = readContent(await downloadArchive(page));
  expect(restoredContent).toEqual(readContent(archive));
  expect(restoredContent.files).not.toEqual([]);
});

test('a photo of a lost database can be added again after a later launch', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Lose the database');
  await expect(getControl(page, 'button', 'Skip')).toBeVisible();
  await openApp(page);
  await tapButton(page, 'Skip');
  await openTab(page, 'Documents');
  await tapButton(page, 'Review');

  await getControl(page, 'button', /^Photo \d/)
    .first()
    .tap();
  await tapButton(page, 'Add as a document');
  await tapRadio(page, 'Insurance');
  await tapButton(page, 'Save document');
  await tapButton(page, 'Back');

  await expect(getControl(page, 'button', 'Insurance').locator('img')).toBeVisible();
});
