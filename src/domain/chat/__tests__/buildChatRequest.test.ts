import { buildVehicle } from '../../../../testing/builders';
import { buildChatRequest, type ChatRequestSources } from '../buildChatRequest';
import type { ChatMessage } from '../chat';

const VIN = '1HGCM82633A004352';
const CONSENT = { isGranted: true, sharesVehicleData: false, grantedAt: null, revokedAt: null };
const SHARING_CONSENT = { ...CONSENT, sharesVehicleData: true };

function buildRequest(texts: string[], overrides: Partial<ChatRequestSources> = {}) {
  return buildChatRequest({
    consent: CONSENT,
    history: texts.map((text) => ({ role: 'user', text, isExcludedFromContext: false }) as ChatMessage),
    activeVehicle: buildVehicle({ vin: VIN, plate: 'B-DK 2019', odometer: 44_600.4 }),
    storedVins: [VIN],
    ...overrides,
  });
}

it('throws without consent', () => {
  expect(() => buildRequest(['Hello'], { consent: { ...CONSENT, isGranted: false } })).toThrow('consent');
});

it('has no vehicle unless it is shared', () => {
  expect(buildRequest(['Hello'])).toStrictEqual({ messages: [{ role: 'user', text: 'Hello' }] });
});

it('shares only the make, model, year and odometer, as the consent sheet shows them', () => {
  expect(buildRequest(['Hello'], { consent: SHARING_CONSENT }).vehicle).toStrictEqual({
    make: 'Honda',
    model: 'Civic',
    year: 2019,
    odometer: 44_600,
    odometerUnit: 'km',
  });
});

it('has no odometer for a vehicle without a reading', () => {
  const activeVehicle = buildVehicle({ odometer: null });

  const { vehicle } = buildRequest(['Hello'], { consent: SHARING_CONSENT, activeVehicle });

  expect(vehicle).toStrictEqual({ make: 'Honda', model: 'Civic', year: 2019 });
});

it('has no vehicle when sharing is on and none exists', () => {
  expect(buildRequest(['Hello'], { consent: SHARING_CONSENT, activeVehicle: null }).vehicle).toBeUndefined();
});

it('redacts a VIN that was entered as the model', () => {
  const activeVehicle = buildVehicle({ model: `Accord ${VIN}` });

  expect(buildRequest(['Hello'], { consent: SHARING_CONSENT, activeVehicle }).vehicle?.model).toBe(
    'Accord [VIN]',
  );
});

it('takes the last 20 messages', () => {
  const texts = Array.from({ length: 21 }, (_, index) => `Message ${index}`);

  expect(buildRequest(texts).messages.map(({ text }) => text)).toEqual(texts.slice(1));
});

it('shortens a message to 2,000 characters without splitting a surrogate pair', () => {
  const prefix = 'a'.repeat(1999);

  expect(buildRequest([`${prefix}🚗🚗`]).messages[0].text).toBe(`${prefix}🚗`);
});

it('leaves no part of a VIN that crosses the length limit', () => {
  const prefix = '.'.repeat(1990);

  expect(buildRequest([prefix + VIN]).messages[0].text).toBe(`${prefix}[VIN]`);
});
