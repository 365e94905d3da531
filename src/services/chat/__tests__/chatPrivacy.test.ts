import fc from 'fast-check';
import { createTestServices, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { listChatMessages } from '../../../db/chat/chatMessageRepository';
import { insertRows } from '../../../db/rows';
import { VIN_CHARACTERS } from '../../../domain/vin/vinFormat';
import { grantConsent, revokeConsent, setVehicleSharing } from '../aiConsentService';
import { retryQuestion, sendQuestion } from '../chatService';

const vinArbitrary = fc.string({ unit: fc.constantFrom(...VIN_CHARACTERS), minLength: 17, maxLength: 17 });

/** For each character of a VIN: its case, and the separator that follows it. */
const spellingArbitrary = fc.array(
  fc.record({
    isLowercase: fc.boolean(),
    separator: fc.constantFrom('', '', '', ' ', '  ', '-', '.', '\n', '\u00A0'),
  }),
  { minLength: 17, maxLength: 17 },
);

it('sends no stored VIN, however it is typed', async () => {
  const property = fc.asyncProperty(
    fc.tuple(vinArbitrary, vinArbitrary, vinArbitrary),
    spellingArbitrary,
    fc.string(),
    async (vins, spelling, adjacentText) => {
      const services = await createTestServices();
      await seedVehicle(services, { vin: vins[0] });
      await seedVehicle(services, { vin: vins[1], model: vins[1] });
      await services.database.write((sql) =>
        insertRows(sql, 'vinDecodes', [{ vin: vins[2], decodedAt: '' }]),
      );
      await grantConsent(services, true);
      const typedVins = vins.map((vin) =>
        spelling
          .map(
            ({ isLowercase, separator }, index) => (isLowercase ? vin.toLowerCase() : vin)[index] + separator,
          )
          .join(''),
      );
      services.chatClient.replyText = typedVins.join(' or ');

      await sendQuestion(services, typedVins.join(adjacentText));
      await sendQuestion(services, 'Which oil?');

      const sentCharacters = services.chatClient.requests
        .flatMap(({ messages, vehicle }) => [vehicle?.model, ...messages.map(({ text }) => text)])
        .join('')
        .toUpperCase()
        .replace(/[^A-Z\d]/g, '');
      expect(services.chatClient.requests).toHaveLength(2);
      expect(sentCharacters).not.toMatch(new RegExp(vins.join('|')));
    },
  );

  await fc.assert(property, { numRuns: 60 });
});

type Permission = 'none' | 'messages' | 'vehicle';
type Step = (services: TestServices, permission: Permission) => Promise<Permission>;

function createSendStep(isOffline: boolean): Step {
  return async (services, permission) => {
    services.chatClient.failureReason = isOffline ? 'offline' : null;
    await sendQuestion(services, 'Which oil?');
    return permission;
  };
}

function createSharingStep(isOn: boolean): Step {
  return async (services, permission) => {
    await (permission === 'none' ? grantConsent : setVehicleSharing)(services, isOn);
    return isOn ? 'vehicle' : 'messages';
  };
}

/** Each step returns what the owner permits after it. */
const STEPS: Record<string, Step> = {
  send: createSendStep(false),
  sendOffline: createSendStep(true),
  shareVehicle: createSharingStep(true),
  shareMessagesOnly: createSharingStep(false),
  revoke: async (services) => {
    await revokeConsent(services);
    return 'none';
  },
  retry: async (services, permission) => {
    const messages = await services.database.read((sql) => listChatMessages(sql, 100));
    const question = messages.find(({ status }) => status === 'failed');
    services.chatClient.failureReason = null;
    if (question) await retryQuestion(services, question);
    return permission;
  },
};

it('sends only what the owner currently permits, after any sequence of actions', async () => {
  const stepNamesArbitrary = fc.array(fc.constantFrom(...Object.keys(STEPS)), {
    minLength: 20,
    maxLength: 30,
  });
  const property = fc.asyncProperty(stepNamesArbitrary, async (stepNames) => {
    const services = await createTestServices();
    await seedVehicle(services);
    let permission: Permission = 'none';

    for (const stepName of stepNames) {
      // A model quotes the vehicle data that it receives.
      services.chatClient.replyText = permission === 'vehicle' ? 'For a 2019 Honda Civic: 0W-20' : '0W-20';
      permission = await STEPS[stepName](services, permission);

      const requests = services.chatClient.requests.splice(0);
      if (permission === 'none') expect(requests).toEqual([]);
      for (const request of requests) {
        expect(/Honda|Civic|2019|44000/.test(JSON.stringify(request))).toBe(permission === 'vehicle');
      }
    }
  });

  await fc.assert(property, { numRuns: 60 });
});
