import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, pickDate, pressButton, selectCalendarDate } from '../../../../testing/appDriver';
import { createTestServices, seedVehicle } from '../../../../testing/seeds';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
  await pressButton('Add fuel');
});

it('shows the picked date', async () => {
  await pickDate(services, 'Date', '2027-01-07');

  expect(screen.getByRole('button', { name: 'Date, Yesterday' })).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  it('keeps the date when the sheet is closed without Done', async () => {
    await pressButton('Date, Today');
    await selectCalendarDate('2027-01-07');

    await pressButton('Dismiss');

    expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
  });
} else {
  it('keeps the date when the dialog is cancelled', async () => {
    services.datePicker.nextDate = null;

    await pressButton('Date, Today');

    expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
  });
}
