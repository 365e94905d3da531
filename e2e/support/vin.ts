import type { Page } from '@playwright/test';
import { tapButton } from './app';
import { createPageJpeg, pickPhoto } from './photos';

export async function openVinDecoder(page: Page) {
  await tapButton(page, 'Switch vehicle');
  await tapButton(page, 'Manage vehicles');
  await tapButton(page, 'Decode a VIN');
}

/** Chooses a photo in the scan sheet, which stays open. The dev panel sets the text that is read from it. */
export async function scanPhoto(page: Page) {
  await pickPhoto(page, await createPageJpeg(page, 80));
}
