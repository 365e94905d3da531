import { test } from '@playwright/test';
import { createPdf } from '../../testing/pdfFiles';
import { getControl, openApp, openTab, pickDate, runDevAction, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePdf, choosePhoto, createPageJpeg } from '../support/photos';

for (const dataset of ['typical', 'extreme'] as const) {
  test(`documents with the ${dataset} dataset`, async ({ page }) => {
    await openApp(page, dataset);
    await page.setViewportSize({ width: 320, height: 568 });
    await getControl(page, 'button', '4 documents').scrollIntoViewIfNeeded();
    await captureScreen(page, `document-widget-${dataset}`);
    await openTab(page, 'Documents');
    await captureScreen(page, `document-grid-${dataset}`);
    await tapButton(page, /, Insurance, Expire/);
    await captureScreen(page, `document-viewer-${dataset}`);
    await tapButton(page, 'Delete');
    await captureScreen(page, `document-delete-dialog-${dataset}`);
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Edit document');
    await captureScreen(page, `document-edit-${dataset}`);
  });
}

test('document form', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Switch vehicle');
  await tapRadio(page, 'Family');
  await openTab(page, 'Documents');
  await captureScreen(page, 'document-grid-empty');
  await tapButton(page, 'Add document');
  await captureScreen(page, 'document-form-empty');
  await runDevAction(page, 'Deny camera');
  await tapButton(page, 'Take photo');
  await captureScreen(page, 'document-form-permission-denied');
  await runDevAction(page, 'Fill storage');
  await tapButton(page, 'Choose photo');
  await captureScreen(page, 'document-form-storage-full');
  await runDevAction(page, 'Free storage');
  await tapButton(page, 'Save document');
  await captureScreen(page, 'document-form-invalid');
  await choosePhoto(page, await createPageJpeg(page, 4000));
  await tapRadio(page, 'Insurance');
  await pickDate(page, 'Expiry date', '2028-01-20');
  await captureScreen(page, 'document-form-filled');
  await tapButton(page, 'Save document');
  await tapButton(page, 'Insurance');
  await page.waitForTimeout(1000);
  await tapButton(page, 'Zoom in');
  await captureScreen(page, 'document-viewer-zoomed');
});

test('document pages', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Documents');
  await tapButton(page, 'Motor policy');
  await tapButton(page, 'Show');
  await captureScreen(page, 'document-show');
  await tapButton(page, 'Stop showing');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await openTab(page, 'PDF');
  await captureScreen(page, 'document-viewer-pdf');
  await tapButton(page, 'Edit document');
  await choosePdf(page, await createPdf(1, { userPassword: '1985', ownerPassword: 'insurer' }));
  await captureScreen(page, 'document-form-locked-pdf');
  await tapButton(page, 'Photo, 1 of 2');
  await captureScreen(page, 'attachment-editor');
});

test('missing photos', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Delete photo files');
  await openTab(page, 'Documents');
  await captureScreen(page, 'document-grid-missing');
  await tapButton(page, 'Motor policy');
  await captureScreen(page, 'document-viewer-missing');
});

test('document renewal', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Maintenance');
  await tapButton(page, 'Mark done: Motor policy');
  await tapButton(page, 'Mark done');
  await captureScreen(page, 'document-renewal-dialog');
  await tapButton(page, 'Enter new expiry date');
  await captureScreen(page, 'document-renewal-form');
});
