import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pickDate, pressButton } from '../../../../testing/appDriver';
import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { saveOdometerReading } from '../../../services/odometer/odometerService';

const BREAK_TITLE = 'Odometer replaced or corrected';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await seedVehicle(services, { odometer: null });
});

async function openHistory(odometersByDate = {}) {
  for (const [date, odometer] of Object.entries(odometersByDate))
    await saveOdometerReading(services, vehicle.id, odometer, false, date);
  await launchApp(services);
  await pressButton(/^Odometer,/);
}

async function addReading(text, date) {
  await pressButton('Add reading');
  await fillField('Odometer', text);
  if (date) await pickDate(services, 'Date', date);
  await pressButton('Save reading');
}

/** After a change to the list, the order is that of FlashList's recycled cells. */
function listRowLabels() {
  return screen.getAllByRole('button', { name: /^[\d,]+ km,/ }).map(({ props }) => props.accessibilityLabel);
}

it('lists each reading with its source and the distance since the one before', async () => {
  await seedRecord(services, vehicle, { date: '2026-12-01', odometer: 43_000 });
  await seedExpense(services, vehicle, { odometer: 44_200 });

  await openHistory({ '2026-11-01': 42_000 });

  expect(listRowLabels()).toEqual([
    '44,200 km, +1,200 km, Today · Fuel',
    '43,000 km, +1,000 km, Dec 1 · Service',
    '42,000 km, Nov 1 · Entered by you',
  ]);
});

it.each([
  ['an expense', seedExpense, 'Edit expense'],
  ['a service record', seedRecord, /^Edit (service|record)/],
])('opens the form of %s from its reading', async (_, seedEntry, title) => {
  await seedEntry(services, vehicle, { odometer: 44_200 });
  await openHistory();

  await pressButton(/^44,200 km/);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

it('returns to the empty state when the only reading is deleted', async () => {
  await openHistory({ '2026-11-01': 42_000 });
  await pressButton(/^42,000 km/);

  await pressButton('Delete');
  await pressButton('Delete reading');

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

describe('after 42,000, 43,000, 44,000 and a confirmed 4,410', () => {
  beforeEach(async () => {
    await openHistory({ '2026-11-16': 42_000, '2026-12-11': 43_000, '2027-01-05': 44_000 });
    await addReading('4410');
    await pressButton('Lower it');
  });

  it('keeps the history and marks the typo when 44,100 follows', async () => {
    await addReading('44100');

    expect(listRowLabels()).toEqual(
      expect.arrayContaining([
        '44,100 km, +100 km, Today · Entered by you',
        '4,410 km, Today · Entered by you, Looks mistyped',
        '44,000 km, +1,000 km, Jan 5 · Entered by you',
        '43,000 km, +1,000 km, Dec 11 · Entered by you',
        '42,000 km, Nov 16 · Entered by you',
      ]),
    );
  });

  it('keeps the forecast when 44,100 follows', async () => {
    await addReading('44100');

    expect(screen.getByText('Today · about 40 km a day')).toBeOnTheScreen();
  });

  it('shows a break that no distance spans when 4,500 follows', async () => {
    await addReading('4500');

    expect(screen.getByText(BREAK_TITLE)).toBeOnTheScreen();
    expect(listRowLabels()).toEqual(
      expect.arrayContaining([
        '4,500 km, +90 km, Today · Entered by you',
        '4,410 km, Today · Entered by you',
      ]),
    );
  });

  it('removes the break when the typo is corrected', async () => {
    await pressButton(/^4,410 km/);

    await fillField('Odometer', '44100');
    await pressButton('Save reading');

    expect(screen.queryByText(BREAK_TITLE)).toBeNull();
    expect(listRowLabels()).toContain('44,100 km, +100 km, Today · Entered by you');
  });
});

it('asks about 41,000 on 5 November when it read 39,600 on 10 November', async () => {
  await openHistory({ '2026-11-10': 39_600, '2027-01-05': 44_000 });

  await addReading('41000', '2026-11-05');

  expect(screen.getByText('The odometer read only 39,600 km on Nov 10, 2026.')).toBeOnTheScreen();
});

it('asks nothing about the readings that follow an entry dated a year ahead', async () => {
  await seedExpense(services, vehicle, { date: '2028-01-06', odometer: 44_050 });
  await openHistory({ '2027-01-05': 44_000 });

  await addReading('44100');
  await addReading('44200');

  expect(listRowLabels()).toEqual(
    expect.arrayContaining([
      '44,050 km, Jan 6 · Fuel, Looks mistyped',
      '44,200 km, +100 km, Today · Entered by you',
    ]),
  );
});
