import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { tapButton } from './app';

/** Exports from Settings, and returns the bytes that the browser downloads in place of the share sheet. */
export async function downloadArchive(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await tapButton(page, 'Export all data');
  return readFile(await (await pendingDownload).path());
}

export async function pickArchive(page: Page, buffer: Buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Restore from an export');
  await (await pendingChooser).setFiles({ name: 'dashkeep.zip', mimeType: 'application/zip', buffer });
}
