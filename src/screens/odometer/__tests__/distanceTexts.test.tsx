import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../../../../testing/appDriver';
import { createTestServices, seedExpense, seedReminder, seedVehicle } from '../../../../testing/seeds';

const ZERO_DISTANCE_PATTERN = /(^|[^\d,])0 (km|mi)\b/;

const REMINDER_SCREENS = {
  'the Dashboard': async () => undefined,
  'the reminder list': () => openTab('Maintenance'),
  'the reminder page': async () => {
    await openTab('Maintenance');
    await pressButton(/^Oil and filter,/);
  },
};

const VEHICLE_SCREENS = {
  'the odometer form': () => pressButton('Update odometer'),
  'the vehicle switcher': () => pressButton(/^Switch vehicle/),
  'the vehicle list': async () => {
    await pressButton(/^Switch vehicle/);
    await pressButton('Manage vehicles');
  },
  'the vehicle page': async () => {
    await VEHICLE_SCREENS['the vehicle list']();
    await pressButton(/^Daily,/);
  },
};

let services;

beforeEach(async () => {
  services = await createTestServices();
});

/** Counts the texts and accessibility labels that match `pattern` on the screen that `openScreen` opens. */
async function countMatches(openScreen, pattern) {
  await launchApp(services);
  await openScreen();
  return screen.queryAllByText(pattern).length + screen.queryAllByLabelText(pattern).length;
}

it.each(Object.entries({ ...REMINDER_SCREENS, ...VEHICLE_SCREENS }))(
  '%s shows no "0 km" for a vehicle without a reading',
  async (_, openScreen) => {
    await seedReminder(services, await seedVehicle(services, { odometer: null }), { dueOdometer: 45_000 });

    expect(await countMatches(openScreen, ZERO_DISTANCE_PATTERN)).toBe(0);
  },
);

describe.each(Object.entries(REMINDER_SCREENS))('%s', (_, openScreen) => {
  it('shows no "0 mi over" for a reading 0.4 mi past due', async () => {
    const vehicle = await seedVehicle(services, { odometer: 45_000.4, odometerUnit: 'mi' });
    await seedReminder(services, vehicle, { dueOdometer: 45_000 });

    expect(await countMatches(openScreen, ZERO_DISTANCE_PATTERN)).toBe(0);
  });

  it('says how far past due a vehicle with a stale reading probably is', async () => {
    const vehicle = await seedVehicle(services, { odometer: 44_600 });
    await seedExpense(services, vehicle, { date: '2026-12-19', odometer: 43_800 });
    await seedReminder(services, vehicle, { dueOdometer: 45_000 });
    services.clock.advanceDays(55);

    expect(await countMatches(openScreen, /Probably 1,800 km over/)).toBeGreaterThan(0);
  });
});
