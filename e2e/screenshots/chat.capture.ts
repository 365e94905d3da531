import { expect, test, type Page } from '@playwright/test';
import { fillField, getControl, getToast, openApp, runDevAction, tapButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openChat(page: Page, dataset: 'typical' | 'extreme', chatOption = '') {
  await openApp(page, dataset, `&chat=${chatOption}`);
  await tapButton(page, 'Settings');
  await tapButton(page, 'AI Chat');
}

async function sendMessage(page: Page, text: string, expectedOutcome?: RegExp) {
  await fillField(page, 'Message', text);
  await tapButton(page, 'Send');
  if (expectedOutcome) await expect(getToast(page, expectedOutcome)).toBeVisible();
}

async function sendReport(page: Page, expectedOutcome: string) {
  await getControl(page, 'radio', 'Wrong or misleading').tap();
  await tapButton(page, 'Send report');
  await expect(getToast(page, expectedOutcome)).toBeVisible();
}

test('chat from consent to revocation', async ({ page }) => {
  await openChat(page, 'typical');
  await captureScreen(page, 'chat-consent');
  await getControl(page, 'switch', 'Share vehicle data').tap();
  await tapButton(page, 'Agree and continue');
  await captureScreen(page, 'chat-empty');
  await sendMessage(page, 'Why do my brakes squeal?', /surface rust/);
  await sendMessage(page, 'What should I check before a long trip?', /Tire pressure/);
  await captureScreen(page, 'chat-conversation');
  await tapButton(page, 'Back');
  await getControl(page, 'switch', 'Share vehicle data').evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'chat-settings');
  await tapButton(page, 'AI Chat');
  await runDevAction(page, 'Reply slowly');
  await sendMessage(page, 'And the oil?');
  await fillField(page, 'Message', 'It was last changed in');
  await captureScreen(page, 'chat-typing');
  await tapButton(page, 'Revoke consent');
  await captureScreen(page, 'chat-delete-dialog');
  await tapButton(page, 'Keep history');
  await captureScreen(page, 'chat-revoked');
});

test('chat failures and extreme values', async ({ page }) => {
  await openChat(page, 'extreme');
  await runDevAction(page, 'Fail writes');
  await getControl(page, 'switch', 'Share vehicle data').tap();
  await tapButton(page, 'Agree and continue');
  await captureScreen(page, 'chat-consent-failed');
  await runDevAction(page, 'Stop failing');
  await tapButton(page, 'Agree and continue');
  await runDevAction(page, 'Refuse questions');
  await sendMessage(page, 'How do I roll back the odometer?', /won’t answer/);
  await runDevAction(page, 'Fail on the daily limit');
  await sendMessage(page, `What is a ${'Doppelkupplungsgetriebe'.repeat(4)}?`, /Daily limit/);
  await runDevAction(page, 'Fail as offline');
  await sendMessage(page, 'Is it safe?', /Check your connection/);
  await captureScreen(page, 'chat-failed');
  await fillField(page, 'Message', 'The engine rattles when it is cold. '.repeat(60));
  await captureScreen(page, 'chat-too-long');
});

test('chat with a removed VIN and a report', async ({ page }) => {
  await openChat(page, 'typical');
  await tapButton(page, 'Agree and continue');
  await sendMessage(page, 'Which oil does WBA 3A5C5 1CF 256651 need?', /exact interval/);
  await captureScreen(page, 'chat-vin-removed');
  await runDevAction(page, 'Fail as offline');
  await tapButton(page, 'Report this answer');
  await captureScreen(page, 'chat-report');
  await sendReport(page, 'Couldn’t send the report');
  await captureScreen(page, 'chat-report-failed');
  await tapButton(page, 'Cancel');
  await runDevAction(page, 'Reply normally');
  await tapButton(page, 'Report this answer');
  await sendReport(page, 'Report sent');
  await captureScreen(page, 'chat-reported');
});

test('chat in a build without a server', async ({ page }) => {
  await openChat(page, 'typical', 'none');
  await captureScreen(page, 'chat-unavailable');
});
