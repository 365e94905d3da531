import { expect, test } from '@playwright/test';
import { fillField, getControl, openApp, runDevAction, tapButton } from './support/app';
import { openVinDecoder, scanPhoto } from './support/vin';

test('adds a vehicle from a scanned label', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Read a blurred label');
  await openVinDecoder(page);

  await tapButton(page, 'Scan');
  await scanPhoto(page);
  await tapButton(page, '1HGCM82633A004352');
  await tapButton(page, 'Apply to vehicle');
  await tapButton(page, 'New vehicle');
  await fillField(page, 'Nickname', 'Coupe');
  await tapButton(page, 'Save vehicle');

  await expect(getControl(page, 'button', 'Coupe, 2003 Honda Accord')).toBeVisible();
});

test('focuses the VIN field for manual entry after a failed scan', async ({ page }) => {
  await openApp(page);
  await runDevAction(page, 'Fail recognition');
  await tapButton(page, 'Add your first vehicle');

  await tapButton(page, 'Scan VIN');
  await scanPhoto(page);
  await tapButton(page, 'Enter manually');

  await expect(getControl(page, 'textbox', 'VIN')).toBeFocused();
});
