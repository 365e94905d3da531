import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runInApp,
  selectOption,
} from '../../../../testing/appDriver';
import {
  createTestServices,
  readTable,
  seedExpense,
  seedRecord,
  seedReminder,
  seedVehicle,
} from '../../../../testing/seeds';

const OIL = { dueDate: '2027-04-04', dueOdometer: 44_400, repeatMonths: 12, repeatDistance: 10_000 };
const BRAKE_FLUID = { title: 'Brake fluid', dueDate: '2026-12-01', repeatMonths: 24 };
const INSURANCE = {
  title: 'Insurance',
  dueDate: '2027-01-10',
  repeatMonths: 12,
  expenseCategory: 'insurance',
};

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services);
});

/** Opens Mark done for the most urgent of `reminders`. */
async function openMarkDone(...reminders) {
  for (const reminder of reminders) await seedReminder(services, vehicle, reminder);
  await launchApp(services);
  await pressButton('Mark done');
}

async function typeJob(title) {
  await pressButton('Other job');
  await fillField('Job 1', title);
}

function readAffectedTables() {
  return Promise.all(
    ['vehicles', 'reminders', 'serviceRecords', 'expenses'].map((table) => readTable(services, table)),
  );
}

describe('an invoice with four jobs', () => {
  let initialRows;

  beforeEach(async () => {
    await openMarkDone(BRAKE_FLUID, OIL, { title: 'Recall' });
    initialRows = await readAffectedTables();
    await pressControl('checkbox', 'Oil and filter');
    await pressControl('checkbox', 'Recall');
    await typeJob('Wiper blades');
    await pressControl('checkbox', 'Remind me next time');
    await fillField('Repeat (months)', '6');
    await fillField('Odometer', '44,900');
    await fillField('Total cost', '164');
    await pressButton('Save 4 jobs');
  });

  it('moves every reminder and stores one expense', async () => {
    expect(await readTable(services, 'reminders')).toMatchObject([
      { dueDate: '2029-01-08' },
      { dueDate: '2028-01-08', dueOdometer: 54_900 },
      { isDone: 1 },
      { title: 'Wiper blades', dueDate: '2027-07-08', dueEntryDate: null },
    ]);
    expect(await readTable(services, 'expenses')).toMatchObject([{ amountHundredths: 16_400 }]);
  });

  it('is reversed by one Undo', async () => {
    await pressButton('Undo');

    expect(await readAffectedTables()).toEqual(initialRows);
  });
});

it('shows the next due point of a selected reminder', async () => {
  await openMarkDone(OIL);

  await fillField('Odometer', '44900');

  expect(screen.getByText('Next at 54,900 km or Jan 8, 2028')).toBeOnTheScreen();
});

it('selects and moves the overdue reminder whose title is typed', async () => {
  await seedReminder(services, vehicle, BRAKE_FLUID);
  await launchApp(services);
  await openTab('Maintenance');
  await pressControl('radio', 'Service history');
  await pressButton('Log service');

  await typeJob('brake fluid');

  expect(screen.getByRole('checkbox', { name: 'Brake fluid' })).toBeChecked();
  await pressButton('Save 1 job');
  expect(await readTable(services, 'reminders')).toMatchObject([{ dueDate: '2029-01-08' }]);
});

it('suggests the typical interval for Remind me next time', async () => {
  await openMarkDone(OIL);
  await typeJob('Tire rotation');

  await pressControl('checkbox', 'Remind me next time');

  expect(screen.getByText('Next at 54,000 km')).toBeOnTheScreen();
});

it('keeps the second typed job when the first is removed', async () => {
  await openMarkDone(OIL);
  await typeJob('Wax');
  await pressButton('Other job');
  await fillField('Job 2', 'Polish');

  await pressButton('Remove job 1');
  await pressButton('Save 2 jobs');

  expect(await readTable(services, 'serviceJobs')).toMatchObject([
    { title: 'Oil and filter' },
    { title: 'Polish' },
  ]);
});

it('suggests an earlier workshop', async () => {
  await seedRecord(services, vehicle, { workshop: 'Northside Garage' });
  await openMarkDone(OIL);

  await runInApp(() => fireEvent(screen.getByLabelText('Workshop'), 'focus'));
  await pressControl('radio', 'Northside Garage');

  expect(screen.getByLabelText('Workshop')).toHaveDisplayValue('Northside Garage');
});

describe('a year after the last reading', () => {
  beforeEach(async () => {
    await seedExpense(services, vehicle, { date: '2026-09-30', odometer: 40_000 });
    services.clock.advanceDays(365);
    await openMarkDone(OIL);
  });

  it('asks for a reading', async () => {
    await pressButton('Mark done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the odometer reading.');
  });

  it('offers the estimate', async () => {
    await pressButton('Use the estimate, 58,600 km');
    await pressButton('Mark done');

    expect(await readTable(services, 'reminders')).toMatchObject([{ dueOdometer: 68_600 }]);
  });
});

describe('back-dating', () => {
  beforeEach(() => openMarkDone(OIL));

  it('clears the prefilled reading', async () => {
    await pickDate(services, 'Date', '2026-08-08');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('');
  });

  it('names the nearest reading that the repeat counts from', async () => {
    await pickDate(services, 'Date', '2027-01-05');

    expect(screen.getByText('Counts from 44,000 km')).toBeOnTheScreen();
  });

  it('keeps a typed reading', async () => {
    await fillField('Odometer', '39000');

    await pickDate(services, 'Date', '2026-08-08');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('39000');
  });

  it('says that work before the current interval moves nothing', async () => {
    await pickDate(services, 'Date', '2025-08-08');

    expect(screen.getByText('Stays due at 44,400 km or Apr 4')).toBeOnTheScreen();
  });
});

describe('the cost of an insurance renewal', () => {
  beforeEach(async () => {
    await openMarkDone(INSURANCE, OIL);
    await fillField('Total cost', '620');
  });

  it('counts under Insurance', async () => {
    await pressButton('Mark done');

    expect(await readTable(services, 'expenses')).toMatchObject([{ category: 'insurance' }]);
  });

  it('can count under another category', async () => {
    await selectOption('Category', 'Other');
    await pressButton('Mark done');

    expect(await readTable(services, 'expenses')).toMatchObject([{ category: 'other' }]);
  });

  it('asks for the category together with a workshop job', async () => {
    await pressControl('checkbox', 'Oil and filter');
    await pressButton('Save 2 jobs');

    expect(screen.getByText('What does 620.00 EUR count under?')).toBeOnTheScreen();
    await pressButton('Insurance');
    expect(await readTable(services, 'expenses')).toMatchObject([{ category: 'insurance' }]);
  });
});
