import type { Page } from '@playwright/test';
import { tapButton } from './app';

export async function openImportScreen(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Import history');
}

export async function chooseCsvFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^(Choose a|Choose another|Import another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
