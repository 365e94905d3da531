import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../testing/appDriver';
import { readTable, type TestServices } from '../../../../testing/seeds';
import { grantConsent } from '../../../services/chat/aiConsentService';
import { sendQuestion } from '../../../services/chat/chatService';
import { createChatServices, openChat, openSettings, QUESTION } from './chatDriver';

let services: TestServices;

beforeEach(async () => {
  services = await createChatServices();
});

it('says that chat is unavailable in a build without a server', async () => {
  await openChat({ ...services, chatClient: null });

  expect(screen.getByText('AI Chat is unavailable')).toBeOnTheScreen();
});

describe('without consent', () => {
  it.each(['Decline', 'Dismiss'])('returns to Settings and sends nothing after %s', async (buttonName) => {
    await openChat(services);

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: 'AI Chat, Consent not given' })).toBeOnTheScreen();
    expect(services.chatClient.requests).toEqual([]);
  });

  it('names the provider', async () => {
    await openChat(services);

    expect(screen.getByText(/AI service run by Example AI/)).toBeOnTheScreen();
  });

  it('shows the exact vehicle data that can be shared', async () => {
    await openChat(services);

    expect(screen.getByText('2019 Honda Civic, 44,600 km')).toBeOnTheScreen();
  });

  it('starts with vehicle sharing off', async () => {
    await openChat(services);

    expect(screen.getByRole('switch', { name: /^Share vehicle data/ })).not.toBeChecked();
  });

  it('sends a starter question with the vehicle once both are agreed to', async () => {
    await openChat(services);

    await pressControl('switch', 'Share vehicle data');
    await pressButton('Agree and continue');
    await pressButton('Why do my brakes squeal?');

    expect(services.chatClient.requests).toMatchObject([
      { messages: [{ text: 'Why do my brakes squeal?' }], vehicle: { model: 'Civic' } },
    ]);
  });

  it('keeps the sheet open when consent cannot be saved', async () => {
    await openChat(services);
    services.sqlFaults.failWrites();

    await pressButton('Agree and continue');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });
});

describe('with consent', () => {
  beforeEach(() => grantConsent(services, false));

  it('says that chat is off after revoking', async () => {
    await openChat(services);

    await pressButton('Revoke consent');

    expect(screen.getByText('AI Chat is off')).toBeOnTheScreen();
  });

  it.each([
    ['Delete history', 0],
    ['Keep history', 2],
  ])('offers "%s" after revoking', async (buttonName, expectedMessageCount) => {
    await sendQuestion(services, QUESTION);
    await openChat(services);

    await pressButton('Revoke consent');
    await pressButton(buttonName);

    expect(await readTable(services, 'chatMessages')).toHaveLength(expectedMessageCount);
  });

  it('changes vehicle sharing in Settings', async () => {
    await openSettings(services);

    await pressControl('switch', 'Share vehicle data');

    expect(await readTable(services, 'aiConsent')).toMatchObject([{ sharesVehicleData: 1 }]);
  });

  it('shows the date of consent in Settings', async () => {
    await openSettings(services);

    expect(screen.getByText('Consent given · Jan 8')).toBeOnTheScreen();
  });

  it('revokes consent in Settings', async () => {
    await openSettings(services);

    await pressButton('Revoke consent');

    expect(screen.getByText('Consent revoked · Jan 8')).toBeOnTheScreen();
  });
});
