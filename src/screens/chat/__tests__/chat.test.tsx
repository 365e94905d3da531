import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, fillField, launchApp, pressButton, pressControl } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import type { Adapters } from '../../../platform/adapters';
import { grantConsent } from '../../../services/chat/aiConsentService';
import { sendQuestion } from '../../../services/chat/chatService';

const QUESTION = 'Which oil?';
const REPLY = 'Use 0W-20.';
const REPLY_DELAY_MS = 2000;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.chatClient.replyText = REPLY;
  await seedVehicle(services, { odometer: 44_600 });
});

async function openSettings(adapters: Adapters = services) {
  await launchApp(adapters);
  await pressButton('Settings');
}

async function openChat(adapters?: Adapters) {
  await openSettings(adapters);
  await pressButton('AI Chat');
}

async function sendMessage(text = QUESTION) {
  await fillField('Message', text);
  await pressButton('Send');
}

it('says that chat is unavailable in a build without a server', async () => {
  await openChat({ ...services, chatClient: null });

  expect(screen.getByText('AI Chat is unavailable')).toBeOnTheScreen();
});

describe('without consent', () => {
  it.each(['Decline', 'Dismiss'])('returns to Settings and sends nothing after %s', async (buttonName) => {
    await openChat();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'AI Chat, Consent not given' })).toBeOnTheScreen();
    expect(services.chatClient.requests).toEqual([]);
  });

  it('names the provider, and shows the exact vehicle data with sharing off', async () => {
    await openChat();

    expect(screen.getByText(/AI service run by Example AI/)).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: 'Share vehicle data, 2019 Honda Civic, 44,600 km' }),
    ).not.toBeChecked();
  });

  it('sends a starter question with the vehicle once both are agreed to', async () => {
    await openChat();

    await pressControl('switch', 'Share vehicle data');
    await pressButton('Agree and continue');
    await pressButton('Why do my brakes squeal?');

    expect(services.chatClient.requests).toMatchObject([
      { messages: [{ text: 'Why do my brakes squeal?' }], vehicle: { model: 'Civic' } },
    ]);
  });

  it('keeps the sheet open when consent cannot be saved', async () => {
    await openChat();
    services.sqlFaults.failWrites();

    await pressButton('Agree and continue');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });
});

describe('with consent', () => {
  beforeEach(() => grantConsent(services, false));

  it('marks a message failed offline, and Retry succeeds once online', async () => {
    await openChat();
    services.chatClient.failureReason = 'offline';
    await sendMessage();
    expect(screen.getByText('Failed. Check your connection.')).toBeOnTheScreen();

    services.chatClient.failureReason = null;
    await pressButton('Retry');

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('replaces the typing indicator with the reply', async () => {
    await openChat();
    services.chatClient.delayMs = REPLY_DELAY_MS;
    await sendMessage();
    expect(screen.getByLabelText('Waiting for the answer')).toBeOnTheScreen();

    await advanceTime(REPLY_DELAY_MS);

    expect(screen.queryByLabelText('Waiting for the answer')).not.toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it('lets the text of a reply be selected', async () => {
    await openChat();

    await sendMessage();

    expect(screen.getByText(REPLY)).toHaveProp('selectable', true);
  });

  it('announces a reply to screen readers', async () => {
    await openChat();

    await sendMessage();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(REPLY);
  });

  it('allows 2,000 characters and refuses 2,001', async () => {
    await openChat();
    await fillField('Message', '🚗'.repeat(2000));
    expect(screen.getByLabelText('Send')).toBeEnabled();

    await fillField('Message', 'a'.repeat(2001));

    expect(screen.getByText('2,001 / 2,000. Shorten it to send.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('clears the input only once the question is stored', async () => {
    await openChat();
    services.sqlFaults.failWrites();
    await sendMessage();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);

    services.sqlFaults.clearFault();
    await pressButton('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it.each(['Stop', 'Revoke consent'])('aborts the request in flight on %s', async (buttonName) => {
    await openChat();
    services.chatClient.delayMs = REPLY_DELAY_MS;
    await sendMessage();

    await pressButton(buttonName);

    expect(services.chatClient.abortCount).toBe(1);
  });

  it.each([
    ['Delete history', 0],
    ['Keep history', 2],
  ])('offers "%s" after revoking', async (buttonName, expectedMessageCount) => {
    await sendQuestion(services, QUESTION);
    await openChat();

    await pressButton('Revoke consent');
    await pressButton(buttonName);

    expect(screen.getByText('AI Chat is off')).toBeOnTheScreen();
    expect(await readTable(services, 'chatMessages')).toHaveLength(expectedMessageCount);
  });

  it('changes vehicle sharing in Settings', async () => {
    await openSettings();

    await pressControl('switch', 'Share vehicle data');

    expect(await readTable(services, 'aiConsent')).toMatchObject([{ sharesVehicleData: 1 }]);
  });

  it('shows the consent status in Settings', async () => {
    await openSettings();
    expect(screen.getByText('Consent given · Jan 8')).toBeOnTheScreen();

    await pressButton('Revoke consent');

    expect(screen.getByText('Consent revoked · Jan 8')).toBeOnTheScreen();
  });
});
