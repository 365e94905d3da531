import { screen } from '@testing-library/react-native';
import { fillField, getTab, launchApp, pressButton, pressButtonTwice } from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle } from '../../../../testing/seeds';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
});

describe('with an amount typed into the expense form', () => {
  beforeEach(async () => {
    await pressButton('Add fuel');
    await fillField('Amount', '40');
  });

  it('saves once for a double tap', async () => {
    await pressButtonTwice('Save expense');

    expect(await readTable(services, 'expenses')).toHaveLength(1);
  });

  it('confirms a save with a toast and a haptic', async () => {
    await pressButton('Save expense');

    expect(screen.getByText('Expense saved')).toBeOnTheScreen();
    expect(services.system.hapticCount).toBe(1);
  });

  it('shows the reason for invalid input', async () => {
    await fillField('Volume', '501');

    await pressButton('Save expense');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter at most 500 L.');
  });

  it('keeps the input of a failed save for the next attempt', async () => {
    services.sqlFaults.failWrites();
    await pressButton('Save expense');
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);

    services.sqlFaults.clearFault();
    await pressButton('Save expense');

    expect(await readTable(services, 'expenses')).toMatchObject([{ amountHundredths: 4000 }]);
  });

  it('keeps the input when leaving is cancelled', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  });

  it('closes when the changes are discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });
});

it('closes an unchanged form without a question', async () => {
  await pressButton('Add fuel');

  await pressButton('Close');

  expect(getTab('Dashboard')).toBeOnTheScreen();
});

it.each([
  ['Fuel', 'Amount', 'Odometer'],
  ['Fuel', 'Odometer', 'Amount'],
  ['Reminder', 'Title', 'Notes'],
  ['Log service', 'Total cost', 'Notes'],
])('in the %s form, typing in %s does not render %s again', async (actionLabel, typedLabel, otherLabel) => {
  await pressButton('Quick add');
  await pressButton(actionLabel);
  const initialProps = screen.getByLabelText(otherLabel).props;

  await fillField(typedLabel, '4');

  expect(screen.getByLabelText(otherLabel).props).toBe(initialProps);
});
