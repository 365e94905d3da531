import { test } from '@playwright/test';
import {
  fillField,
  getControl,
  openApp,
  openTab,
  pickDate,
  runDevAction,
  tapButton,
  tapRadio,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto, createPageJpeg } from '../support/photos';

test('reminder page, Log service and history', async ({ page }) => {
  await openApp(page, 'typical');
  await tapButton(page, 'Next reminder');
  await captureScreen(page, 'reminder-page');
  await tapButton(page, 'Mark done');
  await getControl(page, 'checkbox', 'Tire rotation').tap();
  await fillField(page, 'Odometer', '44900');
  await fillField(page, 'Total cost', '164.00');
  await getControl(page, 'textbox', 'Workshop').tap();
  await captureScreen(page, 'log-service');
  await tapRadio(page, 'Northside Garage');
  await tapButton(page, 'Other job');
  await fillField(page, 'Job 1', 'Wheel alignment');
  await getControl(page, 'checkbox', 'Remind me next time').tap();
  await fillField(page, 'Repeat (months)', '24');
  await captureScreen(page, 'log-service-new-job');
  await tapButton(page, 'Save 3 jobs');
  await captureScreen(page, 'reminder-page-after-job');
  await tapButton(page, 'Back');
  await openTab(page, 'Maintenance');
  await tapRadio(page, 'Service history');
  await captureScreen(page, 'service-timeline');
});

test('search, edit and delete', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Maintenance');
  await tapRadio(page, 'Service history');
  await tapButton(page, 'Search');
  await fillField(page, 'Search service history', 'oil');
  await captureScreen(page, 'service-search');
  await getControl(page, 'button', /^Oil and filter, 118/).tap();
  await captureScreen(page, 'record-form');
  await tapButton(page, 'Rename Oil and filter');
  await captureScreen(page, 'record-rename');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'record-delete-dialog');
});

test('a back-dated visit with a renewal', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Deny notifications');
  await tapButton(page, 'Switch vehicle');
  await tapRadio(page, 'Weekend');
  await openTab(page, 'Maintenance');
  await captureScreen(page, 'reminders-notifications-off');
  await tapButton(page, 'Mark done: Tire rotation');
  await pickDate(page, 'Date', '2026-12-18');
  await getControl(page, 'checkbox', 'Insurance').tap();
  await fillField(page, 'Total cost', '680');
  await tapButton(page, 'Save 2 jobs');
  await captureScreen(page, 'log-service-invalid');
  await tapButton(page, 'Use the estimate');
  await tapButton(page, 'Save 2 jobs');
  await captureScreen(page, 'log-service-category-dialog');
});

test('the reminder of a document', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Maintenance');
  await tapButton(page, 'Motor policy');
  await captureScreen(page, 'reminder-page-document');
  await tapButton(page, 'Remind me later');
  await captureScreen(page, 'reminder-snooze');
});

test('long texts and large numbers', async ({ page }) => {
  await openApp(page, 'extreme');
  await openTab(page, 'Maintenance');
  await tapRadio(page, 'Service history');
  await captureScreen(page, 'service-timeline-extreme');
  await openTab(page, 'Dashboard');
  await tapButton(page, 'Next reminder');
  await captureScreen(page, 'reminder-page-extreme');
  await tapButton(page, 'Mark done');
  await captureScreen(page, 'log-service-extreme');
});

test('a done reminder', async ({ page }) => {
  await openApp(page, 'typical');
  await openTab(page, 'Maintenance');
  await tapButton(page, 'Add reminder');
  await fillField(page, 'Title', 'Airbag recall');
  await pickDate(page, 'Due date', '2027-01-09');
  await tapButton(page, 'Save reminder');
  await tapButton(page, 'Airbag recall');
  await tapButton(page, 'Mark done');
  await fillField(page, 'Total cost', '50');
  await tapButton(page, 'Mark done');
  await captureScreen(page, 'reminder-page-done');
  await tapButton(page, 'Reopen');
  await captureScreen(page, 'reminder-reopen-dialog');
});

test('a scanned invoice', async ({ page }) => {
  await openApp(page, 'typical');
  await runDevAction(page, 'Read a workshop invoice');
  await tapButton(page, 'Mark done');
  await tapButton(page, 'Scan receipt');
  await choosePhoto(page, await createPageJpeg(page, 800));
  await page.getByText('Read from your receipt').waitFor();
  await captureScreen(page, 'log-service-scanned');
});
