import { createSampleReceipts } from '../../../../dev/fakes/sampleReceipts';
import { createDraftPhoto } from '../../../../testing/documentSeeds';
import { createTestServices } from '../../../../testing/seeds';
import { readReceipt } from '../readReceipt';

const SAMPLES = createSampleReceipts('2027-01-07');

async function readText(text: string | null, countryCode = 'US') {
  const services = await createTestServices();
  services.region = { ...services.region, countryCode };
  services.textRecognizer.setText(text);
  return readReceipt(services, await createDraftPhoto(services), 'EUR');
}

it.each([
  ['fuel', { category: 'fuel', total: 64.71, quantity: 38.52, unitPrice: 1.68, isAmountVerified: true }],
  ['fuelWithShopItems', { category: 'fuel', total: 64.71, quantity: 38.52 }],
  ['charging', { fuel: 'electricity', total: 20.73, quantity: 42.3 }],
  ['parking', { category: 'parking', total: 7.5 }],
  ['workshop', { category: 'service', total: 164 }],
])('reads the %s sample of the dev panel', async (name, expectedFields) => {
  expect(await readText(SAMPLES[name])).toMatchObject({ ...expectedFields, date: '2027-01-07' });
});

it.each([
  ['US', '2027-01-02'],
  ['GB', '2026-02-01'],
])('reads a numeric date in the order of the region %s', async (countryCode, expectedDate) => {
  const text = `01/02/${expectedDate.slice(0, 4)} 08:12\nTOTAL 7.50`;

  expect(await readText(text, countryCode)).toMatchObject({ date: expectedDate });
});

it.each([
  ['a blurred photo', SAMPLES.blurred],
  ['a failed recognition', null],
])('returns no figures for %s', async (_description, text) => {
  expect(await readText(text)).toMatchObject({ total: null, quantity: null, date: null });
});
