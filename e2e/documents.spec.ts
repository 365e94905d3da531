import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createPdf } from '../testing/pdfFiles';
import { getControl, openApp, openTab, pickDate, runDevAction, tapButton, tapRadio } from './support/app';
import { dispatchTouchPaths, dragElement, getCenter } from './support/gestures';
import { choosePdf, choosePhoto, createPageJpeg } from './support/photos';

const VIEWPORT_WIDTH = 390;
const PHOTO_HEIGHT = 400;

/** An APP1 segment with the EXIF orientation 6 (rotated by 90°) and the GPS latitude 48° N. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10064457869660000', // Marker, length, "Exif"
    '4d4d002a00000008', // TIFF header
    '000201120003000000010006000088250004000000010000002600000000', // Orientation, GPS IFD offset
    '000200010002000000024e00000000020005000000030000004400000000', // GPSLatitudeRef, GPSLatitude
    '000000300000000100000000000000010000000000000001', // Degrees, minutes, seconds
  ].join(''),
  'hex',
);

async function openDocuments(page: Page) {
  await openApp(page, 'typical');
  await openTab(page, 'Documents');
}

async function addInsurance(page: Page, jpeg: Buffer) {
  await tapButton(page, 'Add document');
  await choosePhoto(page, jpeg);
  await tapRadio(page, 'Insurance');
  await pickDate(page, 'Expiry date', '2027-01-15');
  await tapButton(page, 'Save document');
  await expect(getControl(page, 'button', 'Save document')).toBeHidden();
}

/** Opens the viewer, and returns the photo once it is decoded. */
async function openPhoto(page: Page, title: string) {
  await tapButton(page, title);
  const photo = getControl(page, 'img', `Photo of ${title}`);
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  return photo;
}

async function getScale(photo) {
  return (await photo.boundingBox()).width / VIEWPORT_WIDTH;
}

test('saves and shows an insurance photo and creates its reminder, offline and with no request', async ({
  page,
  context,
}) => {
  await openDocuments(page);
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));

  await addInsurance(page, await createPageJpeg(page, PHOTO_HEIGHT));

  await expect(await openPhoto(page, 'Insurance')).toHaveJSProperty('naturalHeight', PHOTO_HEIGHT);
  await tapButton(page, 'Back');
  await openTab(page, 'Maintenance');
  await expect(getControl(page, 'button', 'Insurance, Due soon, 7 days left')).toBeVisible();
  expect(requestedUrls.filter((url) => !url.startsWith('blob:'))).toEqual([]);
});

test('stores a photo upright and without its GPS data', async ({ page }) => {
  await openDocuments(page);
  const jpeg = await createPageJpeg(page, PHOTO_HEIGHT);

  await addInsurance(page, Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]));

  await expect(await openPhoto(page, 'Insurance')).toHaveJSProperty('naturalWidth', PHOTO_HEIGHT);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);
  const sharedContent = await readFile(await download.path(), 'latin1');
  expect(sharedContent).toContain('JFIF');
  expect(sharedContent).not.toContain('Exif');
});

test('zooms a photo by pinching', async ({ page }) => {
  await openDocuments(page);
  const photo = await openPhoto(page, 'Motor policy');
  const { x, y } = await getCenter(photo);

  await dispatchTouchPaths(page, [
    { start: { x: x - 30, y }, offset: { x: -120, y: 0 } },
    { start: { x: x + 30, y }, offset: { x: 120, y: 0 } },
  ]);

  await expect.poll(() => getScale(photo)).toBeGreaterThan(2);
  await expect(getControl(page, 'button', 'Zoom out')).toBeVisible();
});

test('zooms a photo in by a double tap, and out by the button', async ({ page }) => {
  await openDocuments(page);
  const photo = await openPhoto(page, 'Motor policy');
  const { x, y } = await getCenter(photo);

  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
  await expect.poll(() => getScale(photo)).toBeCloseTo(4);

  await tapButton(page, 'Zoom out');
  await expect.poll(() => getScale(photo)).toBeCloseTo(1);
});

test('swipes to the back of a license', async ({ page }) => {
  await openDocuments(page);

  await dragElement(await openPhoto(page, 'My license'), { x: -150, y: 0 });

  await expect(getControl(page, 'tab', 'Photo, 2 of 2')).toHaveAttribute('aria-selected', 'true');
});

test('rotates a photo by a quarter turn', async ({ page }) => {
  await openDocuments(page);
  await tapButton(page, 'Add document');
  await choosePhoto(page, await createPageJpeg(page, PHOTO_HEIGHT));
  await tapButton(page, 'Photo, 1 of 1');

  await tapButton(page, 'Rotate');

  await expect(getControl(page, 'img', 'Photo of Document')).toHaveJSProperty('naturalWidth', PHOTO_HEIGHT);
});

test('stores a PDF and shares it unchanged', async ({ page }) => {
  const bytes = await createPdf(3);
  await openDocuments(page);
  await tapButton(page, 'Add document');
  await choosePdf(page, bytes);
  await tapRadio(page, 'Insurance');
  await tapButton(page, 'Save document');
  await tapButton(page, 'Insurance, Insurance, No expiry, 3 pages');

  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Share')]);

  expect(await readFile(await download.path())).toEqual(Buffer.from(bytes));
});

test('mounts only the cards near the viewport in a grid of 500 documents', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Fill to 500 documents');
  await tapButton(page, '500 documents');
  await getControl(page, 'button', 'Document 500').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getControl(page, 'button', 'My license')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  expect(await page.locator('img').count()).toBeLessThan(40);
});
