import { test } from '@playwright/test';
import { fillField, getControl, openApp, runDevAction, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { openVinDecoder, scanPhoto } from '../support/vin';

const INPUTS = {
  invalid: '1HGCM82633AOO435I',
  'unknown-maker': 'ZZZAB12C4DE123456',
  europe: 'WDD2052371F123456',
  'two-years': 'WVWZZZ1JZWW123456',
  'chance-check-digit': 'VF3CCHMZ6GT123408',
  pickup: '1FT7W2BT0KE123456',
  motorcycle: '1HD1FC416AB123456',
  valid: '1HGCM82633A004352',
};

test('VIN decoder', async ({ page }) => {
  await openApp(page, 'extreme');
  await openVinDecoder(page);
  await captureScreen(page, 'vin-empty');
  for (const [name, vin] of Object.entries(INPUTS)) {
    await fillField(page, 'VIN', vin);
    await captureScreen(page, `vin-${name}`);
  }
  await tapButton(page, 'Apply to vehicle');
  await captureScreen(page, 'vin-apply-sheet');
  await getControl(page, 'button', 'Dismiss').tap({ position: { x: 8, y: 8 } });
  await tapButton(page, 'Clear VIN');
  await captureScreen(page, 'vin-recent');
  await tapButton(page, 'Clear recent');
  await captureScreen(page, 'vin-clear-dialog');
});

test('VIN scan in the vehicle form', async ({ page }) => {
  await openApp(page);
  await runDevAction(page, 'Read a blurred label');
  await tapButton(page, 'Add your first vehicle');
  await fillField(page, 'VIN', '1HGCM8263');
  await tapButton(page, 'Decode');
  await captureScreen(page, 'vin-form-invalid');
  await tapButton(page, 'Scan VIN');
  await captureScreen(page, 'vin-scan');
  await scanPhoto(page);
  await captureScreen(page, 'vin-scan-candidates');
  await tapButton(page, INPUTS.valid);
  await captureScreen(page, 'vin-form-decoded');
});

test('VIN conflicts in the vehicle form', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Add your first vehicle');
  await fillField(page, 'Nickname', 'Daily');
  await fillField(page, 'Make', 'Mercedes-Benz');
  await fillField(page, 'Model', 'E 220 d All-Terrain 4MATIC');
  await fillField(page, 'Year', '2019');
  await fillField(page, 'VIN', INPUTS['two-years']);
  await tapButton(page, 'Decode');
  await captureScreen(page, 'vin-conflicts');
  await tapButton(page, 'Use selected');
  await captureScreen(page, 'vin-form-two-years');
  await tapButton(page, 'Save vehicle');
  await openVinDecoder(page);
  await fillField(page, 'VIN', INPUTS['two-years']);
  await captureScreen(page, 'vin-duplicate');
});

for (const [name, devAction] of [
  ['no-candidate', 'Read no VIN'],
  ['failed', 'Fail recognition'],
  ['denied', 'Deny camera'],
]) {
  test(`VIN scan: ${name}`, async ({ page }) => {
    await openApp(page);
    await runDevAction(page, devAction);
    await tapButton(page, 'Add your first vehicle');
    await tapButton(page, 'Scan VIN');
    await (name === 'denied' ? tapButton(page, 'Take photo') : scanPhoto(page));
    await captureScreen(page, `vin-scan-${name}`);
  });
}
