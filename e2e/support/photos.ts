import { expect, type Page } from '@playwright/test';
import { getControl, tapButton } from './app';

/** Returns a JPEG of an A4 page of 6-point text, with the pixel count of a phone's camera. */
export async function createCameraJpeg(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
    const context = canvas.getContext('2d')!;
    const pixelsPerPoint = canvas.height / 842;
    context.fillStyle = '#F5F3EE';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#1F2937';
    context.font = `bold ${24 * pixelsPerPoint}px sans-serif`;
    context.fillText('Certificate of motor insurance', 240, 400);
    context.font = `${6 * pixelsPerPoint}px sans-serif`;
    const clause = 'Cover applies to social, domestic and commuting use by the policyholder. ';
    for (let line = 1; line <= 36; line += 1)
      context.fillText(`${line}. ${clause.repeat(2)}`, 240, 520 + line * 88, 2520);
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Chooses `buffer` as the photo of the open document form. */
export async function choosePhoto(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getControl(page, 'button', 'Choose photo')).toBeEnabled({ timeout: 60_000 });
}
