import { fillField, launchApp, pressButton } from '../../../../testing/appDriver';
import { createTestServices, seedVehicle } from '../../../../testing/seeds';
import type { Adapters } from '../../../platform/adapters';

export const QUESTION = 'Which oil?';
export const REPLY = 'Use 0W-20.';
export const REPLY_DELAY_MS = 2000;

export async function createChatServices() {
  const services = await createTestServices();
  services.chatClient.replyText = REPLY;
  await seedVehicle(services, { odometer: 44_600 });
  return services;
}

export async function openSettings(adapters: Adapters) {
  await launchApp(adapters);
  await pressButton('Settings');
}

export async function openChat(adapters: Adapters) {
  await openSettings(adapters);
  await pressButton('AI Chat');
}

export async function sendMessage(text = QUESTION) {
  await fillField('Message', text);
  await pressButton('Send');
}
