import { test } from '@playwright/test';
import { openApp, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openDiscardDialog, showPersistentToast } from '../support/toast';

test('a toast with a screen, a dialog and a sheet', async ({ page }) => {
  await openApp(page, 'typical');
  await showPersistentToast(page);
  await captureScreen(page, 'toast-screen');
  await openDiscardDialog(page);
  await captureScreen(page, 'toast-dialog');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Quick add');
  await captureScreen(page, 'toast-sheet');
});
