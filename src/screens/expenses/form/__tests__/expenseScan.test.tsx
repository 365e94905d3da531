import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, restartApp } from '../../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle } from '../../../../../testing/seeds';

const FUEL_RECEIPT = 'CITY FUEL\n2027-01-06\nUnleaded 38.52 L x 1.680 EUR/L 64.71\nTOTAL EUR 64.71';
const WORKSHOP_INVOICE = 'HILL WORKSHOP\n2027-01-06\nOil change 89.00\nLabor 60.00\nTOTAL EUR 149.00';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
  await pressButton('Add fuel');
});

async function scanText(text) {
  services.textRecognizer.setText(text);
  await pressButton('Scan receipt');
  await pressButton('Take photo');
}

it('saves the scanned figures with the photo', async () => {
  await scanText(FUEL_RECEIPT);

  await pressButton('Save expense');

  const [expense] = await readTable(services, 'expenses');
  expect(expense).toMatchObject({ amountHundredths: 6471, quantity: 38.52, date: '2027-01-06' });
  expect(await readTable(services, 'attachments')).toMatchObject([{ expenseId: expense.id }]);
});

it('says that the scanned figures add up', async () => {
  await scanText(FUEL_RECEIPT);

  expect(screen.getByText('38.52 L × 1.680 adds up')).toBeOnTheScreen();
});

it('marks the scanned fields that were not edited since', async () => {
  await scanText(FUEL_RECEIPT);

  await fillField('Volume', '38');

  expect(screen.getAllByText('From the receipt')).toHaveLength(3);
});

it('finishes a scan after the app was ended behind the camera', async () => {
  await fillField('Odometer', '44500');
  services.imagePicker.pickImage = () => new Promise(() => undefined);
  services.imagePicker.pendingImageBytes = services.imagePicker.nextImageBytes;
  await scanText(FUEL_RECEIPT);

  await restartApp(services);

  expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('44500');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('64.71');
});

it('continues a workshop invoice in Log service, with its photo and the typed reading', async () => {
  await fillField('Odometer', '43900');
  await scanText(WORKSHOP_INVOICE);

  await pressButton('Log service');
  await pressButton(/^Save/);

  const [record] = await readTable(services, 'serviceRecords');
  expect(record).toMatchObject({ date: '2027-01-06', odometer: 43_900 });
  expect(await readTable(services, 'attachments')).toMatchObject([{ serviceRecordId: record.id }]);
});
