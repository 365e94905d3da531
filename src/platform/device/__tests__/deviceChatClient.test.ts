import { FakeSystem } from '../../../../dev/fakes/FakeSystem';
import { createDeviceChatClient } from '../deviceChatClient';

function createClient(serverUrl: string, providerName: string) {
  process.env.EXPO_PUBLIC_CHAT_SERVER_URL = serverUrl;
  process.env.EXPO_PUBLIC_CHAT_PROVIDER_NAME = providerName;
  const system = new FakeSystem();
  return { client: createDeviceChatClient(system), log: system.loggedErrors.join() };
}

it('names the provider of the build', () => {
  expect(createClient(' https://chat.example ', 'Example AI').client?.providerName).toBe('Example AI');
});

it('is unavailable, without an error, in a build that has no server address', () => {
  expect(createClient('', '')).toEqual({ client: null, log: '' });
});

it.each(['http://chat.example', 'chat.example'])('refuses the address %s', (serverUrl) => {
  expect(createClient(serverUrl, 'Example AI')).toEqual({
    client: null,
    log: expect.stringContaining('https'),
  });
});

it('refuses a build that does not name the provider', () => {
  expect(createClient('https://chat.example', ' ')).toEqual({
    client: null,
    log: expect.stringContaining('EXPO_PUBLIC_CHAT_PROVIDER_NAME'),
  });
});
