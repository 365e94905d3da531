import type { Page } from '@playwright/test';
import { tapButton } from './app';

export async function importSound(page: Page, name: string, buffer: Buffer) {
  const pendingChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^(Import a sound|Replace your sound)/);
  await (await pendingChooser).setFiles({ name, mimeType: 'audio/wav', buffer });
}

export async function openSoundSettings(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Connection sound');
}
