import { test, type Page } from '@playwright/test';
import { fillField, getControl, openApp, openTab, pickDate, tapButton, tapRadio } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function addVehicle(page: Page) {
  await openApp(page);
  await tapButton(page, 'Add your first vehicle');
  await fillField(page, 'Nickname', 'Family');
  await tapButton(page, 'Save vehicle');
}

test('maintenance plan', async ({ page }) => {
  await addVehicle(page);
  await tapButton(page, 'Odometer');
  await captureScreen(page, 'odometer-history-empty');
  await tapButton(page, 'Back');
  await openTab(page, 'Maintenance');
  await captureScreen(page, 'plan-invitation');
  await tapButton(page, 'Set up maintenance plan');
  await tapButton(page, 'Add 3 reminders');
  await captureScreen(page, 'plan-month-sheet');
  await tapRadio(page, 'September 2026');
  await fillField(page, 'Odometer', '40k');
  await tapButton(page, 'Add 3 reminders');
  await captureScreen(page, 'plan-invalid');
  await fillField(page, 'Odometer', '40,600');
  await pickDate(page, 'Insurance next due', '2027-01-20');
  await getControl(page, 'heading', 'When was its last service?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan');
  await tapButton(page, 'I don’t know');
  await tapButton(page, /more jobs$/);
  await tapButton(page, 'Brake fluid last done');
  await captureScreen(page, 'plan-answer-sheet');
  await tapRadio(page, 'Another time');
  await captureScreen(page, 'plan-expanded');
});
