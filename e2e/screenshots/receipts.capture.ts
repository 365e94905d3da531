import { test, type Page } from '@playwright/test';
import { openApp, runDevAction, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto, createPageJpeg } from '../support/photos';

async function openScanSheet(page: Page, sampleLabel: string) {
  await openApp(page, 'typical');
  await runDevAction(page, sampleLabel);
  await tapButton(page, 'Quick add');
  await tapButton(page, 'Scan receipt');
}

test('a readable receipt', async ({ page }) => {
  await openScanSheet(page, 'Read a parking ticket');
  await captureScreen(page, 'receipt-sheet');
  await choosePhoto(page, await createPageJpeg(page, 400));
  await captureScreen(page, 'receipt-read');
});

test('an unreadable receipt', async ({ page }) => {
  await openScanSheet(page, 'Read a blurred receipt');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapButton(page, 'Take photo')]);
  await captureScreen(page, 'receipt-progress');
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPageJpeg(page, 400),
  });
  await page.getByText('Couldn’t read the figures').waitFor();
  await captureScreen(page, 'receipt-unreadable');
});
