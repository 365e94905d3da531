import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../testing/appDriver';
import { createTestServices, seedReminder, seedVehicle } from '../../../../testing/seeds';

const INVOICE =
  'Northside Garage\n2027-01-05\nEngine oil 5W-30 60.00\nOil filter 24.00\nBrake fluid change 80.00\nTOTAL 164.00 EUR';

let services;

beforeEach(async () => {
  services = await createTestServices();
  const vehicle = await seedVehicle(services);
  await seedReminder(services, vehicle, { dueDate: '2027-01-10' });
  await seedReminder(services, vehicle, { title: 'Brake fluid' });
  await seedReminder(services, vehicle, { title: 'Spark plugs' });
  services.textRecognizer.setText(INVOICE);
  await launchApp(services);
  await pressButton('Mark done');
});

async function scanInvoice() {
  await pressButton('Scan receipt');
  await pressButton('Take photo');
}

it('fills and marks the total and the date', async () => {
  await scanInvoice();

  expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('164.00');
  expect(screen.getByLabelText('Date, Jan 5')).toBeOnTheScreen();
  expect(screen.getAllByText('From the receipt')).toHaveLength(2);
});

it('keeps a typed total and a chosen date', async () => {
  await fillField('Total cost', '150');
  await pickDate(services, 'Date', '2027-01-02');

  await scanInvoice();

  expect(screen.getByLabelText('Total cost')).toHaveDisplayValue('150');
  expect(screen.getByLabelText('Date, Jan 2')).toBeOnTheScreen();
});

it('suggests only the reminders that the invoice names', async () => {
  await scanInvoice();

  expect(screen.getByRole('checkbox', { name: /^Brake fluid.*On the receipt$/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Spark plugs' })).not.toBeChecked();
});

it('counts the photo in the service history', async () => {
  await scanInvoice();
  await pressButton('Save 2 jobs');

  await openTab('Maintenance');
  await pressControl('radio', 'Service history');

  expect(screen.getByRole('button', { name: /, 1 attachment$/ })).toBeOnTheScreen();
});

it('restores the form when the app ends behind the camera', async () => {
  await pressButton('Other job');
  await fillField('Job 1', 'Wiper blades');
  services.imagePicker.pickImage = () => new Promise(() => undefined);
  services.imagePicker.pendingImageBytes = services.imagePicker.nextImageBytes;
  await scanInvoice();

  await restartApp(services);

  expect(await screen.findByLabelText('Job 1')).toHaveDisplayValue('Wiper blades');
  expect(await screen.findByDisplayValue('164.00')).toBeOnTheScreen();
});
