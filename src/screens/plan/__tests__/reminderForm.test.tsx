import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  selectOption,
} from '../../../../testing/appDriver';
import { createTestServices, readTable, seedReminder, seedVehicle } from '../../../../testing/seeds';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

describe('a new reminder', () => {
  beforeEach(async () => {
    await launchApp(services);
    await pressButton('Quick add');
    await pressButton('Reminder');
  });

  it.each([
    ['Title', 'Oil at Joe’s'],
    ['Repeat (months)', '6'],
  ])('keeps the typed %s when a preset is tapped', async (label, text) => {
    await fillField(label, text);

    await pressControl('radio', 'Oil and filter');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('replaces the title of the previous preset', async () => {
    await pressControl('radio', 'Oil and filter');

    await pressControl('radio', 'Brake fluid');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Brake fluid');
  });

  it('asks for the real date of a renewal', async () => {
    await pressControl('radio', 'Insurance');

    await pressButton('Save reminder');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a due date.');
  });

  it('takes the expense category and document type of a renewal', async () => {
    await pressControl('radio', 'Insurance');
    await pickDate(services, 'Due date', '2027-03-20');

    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([
      { expenseCategory: 'insurance', documentType: 'insurance' },
    ]);
  });

  it('saves the chosen expense category', async () => {
    await fillField('Title', 'Vignette');
    await pickDate(services, 'Due date', '2027-03-20');

    await selectOption('Expense category', 'Tax');
    await pressButton('Save reminder');

    expect(await readTable(services, 'reminders')).toMatchObject([{ expenseCategory: 'tax' }]);
  });
});

it('keeps the distance repeat of an edited reminder that has no due odometer yet', async () => {
  await seedReminder(services, vehicle, { dueDate: '2027-01-22', repeatDistance: 10_000 });
  await launchApp(services);
  await openTab('Maintenance');
  await pressButton(/^Oil and filter,/);
  await pressButton(/^Edit/);

  await fillField('Notes', '0W-20');
  await pressButton('Save reminder');

  expect(await readTable(services, 'reminders')).toMatchObject([{ notes: '0W-20', repeatDistance: 10_000 }]);
});
