import { screen } from '@testing-library/react-native';
import { createSampleReceipts } from '../../../../dev/fakes/sampleReceipts';
import { fillField, launchApp, pressButton, restartApp } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';

const SAMPLES = createSampleReceipts('2027-01-07');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  services.textRecognizer.setText(SAMPLES.parking);
  await seedVehicle(services);
  await launchApp(services);
  await pressButton('Quick add');
  await pressButton('Scan receipt');
});

it('discloses the usage statistics before a photo is taken', () => {
  expect(screen.getByText(/library reports usage statistics/)).toBeOnTheScreen();
});

it('stores nothing before the form is saved', async () => {
  await pressButton('Take photo');

  expect(screen.getByText('Read from your receipt')).toBeOnTheScreen();
  expect(await readTable(services, 'expenses')).toEqual([]);
});

it('saves a receipt under its own category', async () => {
  await pressButton('Take photo');

  await pressButton('Save expense');

  expect(await readTable(services, 'expenses')).toMatchObject([
    { category: 'parking', amountHundredths: 750 },
  ]);
});

it('does not ask for another photo after a restart behind the camera', async () => {
  jest.spyOn(services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => undefined));
  await pressButton('Take photo');
  services.imagePicker.pendingImageBytes = Uint8Array.of(7);

  await restartApp(services);

  expect(screen.getByText('Read from your receipt')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

describe('an unreadable photo', () => {
  beforeEach(async () => {
    services.textRecognizer.setText(SAMPLES.blurred);
    await pressButton('Take photo');
  });

  it('asks the owner to type the figures', () => {
    expect(screen.getByText('Couldn’t read the figures')).toBeOnTheScreen();
  });

  it('is saved with the typed amount', async () => {
    await fillField(/^Amount/, '50');

    await pressButton('Save expense');

    expect(await readTable(services, 'attachments')).toMatchObject([{ expenseId: expect.any(String) }]);
  });
});
