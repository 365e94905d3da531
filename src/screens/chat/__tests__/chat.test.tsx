import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, fillField, pressButton, pressControl } from '../../../../testing/appDriver';
import type { TestServices } from '../../../../testing/seeds';
import { grantConsent, revokeConsent } from '../../../services/chat/aiConsentService';
import { sendQuestion } from '../../../services/chat/chatService';
import { createChatServices, openChat, QUESTION, REPLY, REPLY_DELAY_MS, sendMessage } from './chatDriver';

let services: TestServices;

beforeEach(async () => {
  services = await createChatServices();
  await grantConsent(services, false);
});

describe('the input', () => {
  beforeEach(() => openChat(services));

  it('allows 2,000 characters', async () => {
    await fillField('Message', '🚗'.repeat(2000));

    expect(screen.getByLabelText('Send')).toBeEnabled();
  });

  it('refuses 2,001 characters', async () => {
    await fillField('Message', 'a'.repeat(2001));

    expect(screen.getByText('2,001 / 2,000. Shorten it to send.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  it('is cleared once the question is stored', async () => {
    await sendMessage();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('keeps a question that cannot be stored', async () => {
    services.sqlFaults.failWrites();

    await sendMessage();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
  });
});

describe('a question', () => {
  beforeEach(() => openChat(services));

  async function sendMessageOffline() {
    services.chatClient.failureReason = 'offline';
    await sendMessage();
    services.chatClient.failureReason = null;
  }

  it('is marked failed offline', async () => {
    await sendMessageOffline();

    expect(screen.getByText('Failed. Check your connection.')).toBeOnTheScreen();
  });

  it('is answered on Retry once online', async () => {
    await sendMessageOffline();

    await pressButton('Retry');

    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('shows in its bubble that a VIN was removed', async () => {
    await sendMessage('WBA 3A5C5 1CF 256651 km 40000');

    expect(screen.getByText('[VIN] km 40000')).toBeOnTheScreen();
    expect(screen.getByText('VIN removed for your privacy')).toBeOnTheScreen();
  });

  it('has no notice when it is sent as typed', async () => {
    await sendMessage('Lexus RX450h 150000 service?');

    expect(screen.getByLabelText(/^You:/)).toHaveTextContent('Lexus RX450h 150000 service?');
  });
});

describe('a request in flight', () => {
  beforeEach(async () => {
    await openChat(services);
    services.chatClient.delayMs = REPLY_DELAY_MS;
    await sendMessage();
  });

  it('shows the typing indicator', () => {
    expect(screen.getByLabelText('Waiting for the answer')).toBeOnTheScreen();
  });

  it('replaces the typing indicator with the reply', async () => {
    await advanceTime(REPLY_DELAY_MS);

    expect(screen.queryByLabelText('Waiting for the answer')).not.toBeOnTheScreen();
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it.each(['Stop', 'Revoke consent'])('is aborted on %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(services.chatClient.abortCount).toBe(1);
  });
});

describe('a reply', () => {
  beforeEach(async () => {
    await openChat(services);
    await sendMessage();
  });

  it('has selectable text', () => {
    expect(screen.getByText(REPLY)).toHaveProp('selectable', true);
  });

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(REPLY);
  });
});

it('offers no report without consent', async () => {
  await sendQuestion(services, QUESTION);
  await revokeConsent(services);

  await openChat(services);

  expect(screen.queryByText('Report this answer', { includeHiddenElements: true })).toBeNull();
});

describe('the report sheet', () => {
  beforeEach(async () => {
    await sendQuestion(services, QUESTION);
    await openChat(services);
    await pressButton('Report this answer');
  });

  async function sendReport() {
    await pressControl('radio', 'Dangerous advice');
    await pressButton('Send report');
  }

  it('says what is sent', () => {
    expect(screen.getByText(/sends the whole answer and your reason .* for 30 days/)).toBeOnTheScreen();
  });

  it('requires a reason', () => {
    expect(screen.getByLabelText('Send report')).toBeDisabled();
  });

  it('sends the answer with the chosen reason', async () => {
    await sendReport();

    expect(services.chatClient.reports).toEqual([{ answer: REPLY, reason: 'unsafe' }]);
  });

  it('confirms a sent report', async () => {
    await sendReport();

    expect(screen.getByText('Report sent. Thank you.')).toBeOnTheScreen();
  });

  it('replaces the report action of a reported answer', async () => {
    await sendReport();

    expect(screen.getByText('Reported')).toBeOnTheScreen();
    expect(screen.queryByText('Report this answer')).not.toBeOnTheScreen();
  });

  it('sends nothing on Cancel', async () => {
    await pressControl('radio', 'Dangerous advice');

    await pressButton('Cancel');

    expect(services.chatClient.reports).toEqual([]);
  });

  it('aborts a report in flight on Cancel', async () => {
    services.chatClient.delayMs = REPLY_DELAY_MS;
    await sendReport();

    await pressButton('Cancel');

    expect(services.chatClient.abortCount).toBe(1);
  });

  it('stays open for another attempt when sending fails', async () => {
    services.chatClient.failureReason = 'offline';

    await sendReport();

    expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send report')).toBeEnabled();
  });
});
