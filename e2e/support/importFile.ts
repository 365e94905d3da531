import type { Page } from '@playwright/test';
import { tapButton } from './app';

export async function openImportScreen(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Import history');
}

export async function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^(Choose a|Choose another|Import another) file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
