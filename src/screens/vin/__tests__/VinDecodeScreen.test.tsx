import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, pressControl, restartApp } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle, type TestServices } from '../../../../testing/seeds';
import { openVinDecoder } from '../../../../testing/vinDriver';

const ACCORD_VIN = '1HGCM82633A004352';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services, { nickname: 'Daily', make: null, model: null, year: null });
  await launchApp(services);
  await openVinDecoder();
});

it('shows every field as soon as the VIN is complete', async () => {
  await fillField('VIN', ACCORD_VIN);

  const expectedTexts = [
    'Valid VIN',
    'Check digit OK',
    'CM826',
    'Honda (1HG)',
    'Accord',
    '2003',
    'Gasoline',
    'North America',
    'United States',
    'A',
    '004352',
  ];
  for (const text of expectedTexts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

it('counts the characters of an incomplete VIN without an error', async () => {
  await fillField('VIN', '1HG CM8');

  expect(screen.getByText('6/17')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('names the length when an incomplete VIN is decoded', async () => {
  await fillField('VIN', '1HG CM8');

  await pressButton('Decode');

  expect(screen.getByRole('alert')).toHaveTextContent('A VIN has 17 characters. This one has 6.');
});

it('names an invalid character, and offers nothing to apply', async () => {
  await fillField('VIN', '1HGCM82633AO04352');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid character: “O”/);
  expect(screen.queryByRole('button', { name: 'Apply to vehicle' })).toBeNull();
});

it('lets an unknown maker’s VIN be applied despite its check digit', async () => {
  await fillField('VIN', 'ZZZAB12CZDE123456');

  expect(screen.getByText('Manufacturer unknown')).toBeOnTheScreen();
  expect(screen.getByText('Check digit doesn’t match')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply to vehicle' })).toBeEnabled();
});

it('applies to an existing vehicle', async () => {
  await fillField('VIN', ACCORD_VIN);

  await pressButton('Apply to vehicle');
  await pressButton('Daily');
  await pressButton('Save vehicle');

  expect(await readTable(services, 'vehicles')).toMatchObject([
    { nickname: 'Daily', vin: ACCORD_VIN, model: 'Accord', year: 2003 },
  ]);
});

it('applies to a new vehicle', async () => {
  await fillField('VIN', ACCORD_VIN);

  await pressButton('Apply to vehicle');
  await pressButton('New vehicle');
  await fillField('Nickname', 'Weekend');
  await pressButton('Save vehicle');

  expect(screen.getByRole('button', { name: /^Weekend, 2003 Honda Accord/ })).toBeOnTheScreen();
});

it('applies the model year that the owner selects', async () => {
  await fillField('VIN', 'WVWZZZ1JZWW123456');

  await pressControl('radio', '2028');
  await pressButton('Apply to vehicle');
  await pressButton('New vehicle');

  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2028');
});

it('reopens a recent VIN after a restart', async () => {
  await fillField('VIN', ACCORD_VIN);
  await restartApp(services);
  await openVinDecoder();

  await pressButton(`2003 Honda Accord, ${ACCORD_VIN}`);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue(ACCORD_VIN);
});

it('clears the recent VINs', async () => {
  await fillField('VIN', ACCORD_VIN);
  await pressButton('Clear VIN');

  await pressButton('Clear recent');
  await pressButton('Clear');

  expect(screen.getByText('Type or scan a VIN')).toBeOnTheScreen();
});

it('shows the result when the recent list cannot be written', async () => {
  services.sqlFaults.failWrites();

  await fillField('VIN', ACCORD_VIN);

  expect(screen.getByText('Honda Accord')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t add this VIN to your recent ones.')).toBeOnTheScreen();
});
