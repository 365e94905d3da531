import type { Page } from '@playwright/test';
import { tapButton } from './app';
import { choosePhoto, createPageJpeg } from './photos';

export async function openVinDecoder(page: Page) {
  await tapButton(page, 'Switch vehicle');
  await tapButton(page, 'Manage vehicles');
  await tapButton(page, 'Decode a VIN');
}

/** Chooses a photo in the open scan sheet. The dev panel sets the text that is read from it. */
export async function scanPhoto(page: Page) {
  await choosePhoto(page, await createPageJpeg(page, 80));
}
