import { expect, test as base, type Page } from '@playwright/test';
import { createTemporarySchema, type TemporarySchema } from '../dev/chat/createTemporarySchema';
import { sendCompletion } from '../dev/chat/FakeModelProvider';
import { startLocalServer, type LocalServer } from '../dev/chat/startLocalServer';
import { fillField, getControl, getToast, openApp, tapButton } from './support/app';
import { dragElement } from './support/gestures';

/** A test that uses `chatServer` gets the real server, in a PostgreSQL schema of its own. */
const test = base.extend<{
  chatServer: LocalServer & { logLines: string[]; databaseClient: TemporarySchema['client'] };
}>({
  chatServer: async ({ page }, runTest) => {
    const { client, databaseUrl, dropSchema } = await createTemporarySchema();
    const logLines: string[] = [];
    const server = await startLocalServer({ DATABASE_URL: databaseUrl }, (line) => logLines.push(line));
    await runTest({ ...server, logLines, databaseClient: client });
    // The shutdown would wait for the page's open connections.
    await page.context().close();
    await server.stopServer();
    await dropSchema();
  },
});

/** Without `server`, the app has the fake client. */
async function openChat(page: Page, server?: LocalServer) {
  await openApp(page, undefined, `&chat=${server?.port ?? ''}`);
  await tapButton(page, 'Skip');
  await tapButton(page, 'Settings');
  await tapButton(page, 'AI Chat');
}

async function sendMessage(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await tapButton(page, 'Send');
}

test('returns to Settings and contacts no server when consent is declined', async ({ page, chatServer }) => {
  await openChat(page, chatServer);

  await tapButton(page, 'Decline');

  await expect(getControl(page, 'button', 'AI Chat, Consent not given')).toBeVisible();
  expect(chatServer.logLines).toEqual([]);

  // Shows that the empty log is not the result of a wrong address.
  await tapButton(page, 'AI Chat');
  await tapButton(page, 'Agree and continue');
  await tapButton(page, 'Why do my brakes squeal?');
  await expect.poll(() => chatServer.logLines.join()).toContain('"method":"POST"');
});

test('marks a message failed offline, and Retry succeeds once online', async ({
  page,
  context,
  chatServer,
}) => {
  await openChat(page, chatServer);
  await tapButton(page, 'Agree and continue');
  await context.setOffline(true);

  await sendMessage(page, 'My brakes squeal');
  await expect(page.getByText('Failed. Check your connection.')).toBeVisible();
  await context.setOffline(false);
  await tapButton(page, 'Retry');

  await expect(page.getByRole('article')).toHaveText(['My brakes squeal', /surface rust/]);
  expect(chatServer.provider.requests).toHaveLength(1);
});

test('aborts the model request when consent is revoked', async ({ page, chatServer }) => {
  await openChat(page, chatServer);
  await tapButton(page, 'Agree and continue');
  const [providerResponse] = await Promise.all([
    chatServer.provider.interceptNextResponse(),
    sendMessage(page, 'My brakes squeal'),
  ]);

  await tapButton(page, 'Revoke consent');

  await expect.poll(() => providerResponse.closed).toBe(true);
  expect(chatServer.logLines.join()).toContain('client_disconnected');
});

test('stores a reported answer on the server', async ({ page, chatServer }) => {
  await openChat(page, chatServer);
  await tapButton(page, 'Agree and continue');
  await sendMessage(page, 'My brakes squeal');

  await tapButton(page, 'Report this answer');
  await getControl(page, 'radio', 'Dangerous advice').tap();
  await tapButton(page, 'Send report');

  await expect(getToast(page, 'Report sent. Thank you.')).toBeVisible();
  const { rows } = await chatServer.databaseClient.query('SELECT reason, answer FROM reports');
  expect(rows).toEqual([{ reason: 'unsafe', answer: expect.stringContaining('surface rust') }]);
});

test('shows the start of a reply that is taller than the screen', async ({ page, chatServer }) => {
  chatServer.provider.sendResponse = (response) => sendCompletion(response, { content: 'Step\n'.repeat(80) });
  await openChat(page, chatServer);
  await tapButton(page, 'Agree and continue');

  await sendMessage(page, 'How do I change a tire?');

  const bannerBox = await getControl(page, 'button', 'Revoke consent').boundingBox();
  await expect(async () => {
    const replyBox = await page.getByRole('article', { name: /^AI:/ }).boundingBox();
    expect(replyBox!.y).toBeGreaterThan(bannerBox!.y);
    expect(replyBox!.y).toBeLessThan(bannerBox!.y + 100);
  }).toPass({ timeout: 15_000 });
});

test('returns to Settings when the consent sheet is swiped away', async ({ page }) => {
  await openChat(page);
  await getControl(page, 'button', 'Decline').tap({ trial: true });

  await dragElement(getControl(page, 'heading', 'Before you ask'), { x: 0, y: 400 });

  await expect(getControl(page, 'button', 'AI Chat, Consent not given')).toBeVisible();
});
