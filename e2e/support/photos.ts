import { expect, type Page } from '@playwright/test';
import { tapButton } from './app';

/** Returns a 3:4 JPEG of an A4 page with 6-point text. */
export async function createPageJpeg(page: Page, pixelHeight: number) {
  const dataUrl = await page.evaluate((height) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: height * 0.75, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#F5F3EE';
    context.fillRect(0, 0, canvas.width, height);
    const pixelsPerPoint = height / 842;
    context.scale(pixelsPerPoint, pixelsPerPoint);
    context.fillStyle = '#1F2937';
    context.font = 'bold 24px sans-serif';
    context.fillText('Certificate of motor insurance', 48, 84);
    context.font = '6px sans-serif';
    const clause = 'Cover applies to domestic and commuting use by the policyholder. ';
    for (let y = 120; y < 790; y += 12) context.fillText(clause.repeat(3), 48, y);
    return canvas.toDataURL('image/jpeg');
  }, pixelHeight);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Taps the source button `label` and chooses `file`. */
async function pickFile(page: Page, label: string, file: { name: string; mimeType: string; buffer: Buffer }) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, label);
  await (await fileChooser).setFiles(file);
}

/** A form closes its source sheet once it has processed the picked file. */
function waitForSheetToClose(page: Page) {
  return expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 60_000 });
}

export function pickPhoto(page: Page, buffer: Buffer) {
  return pickFile(page, 'Choose photo', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function choosePhoto(page: Page, buffer: Buffer) {
  await pickPhoto(page, buffer);
  await waitForSheetToClose(page);
}

export async function choosePdf(page: Page, bytes: Uint8Array) {
  await pickFile(page, 'Choose file', {
    name: 'policy.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  });
  await waitForSheetToClose(page);
}
