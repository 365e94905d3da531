import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { FAKE_OUTPUTS } from '../../../../dev/fakes/FakeAudioRoute';
import {
  advanceTime,
  launchApp,
  openTab,
  pressButton,
  pressButtonTwice,
  pressControl,
  runInApp,
} from '../../../../testing/appDriver';
import { seedChecklist } from '../../../../testing/seedChecklist';
import {
  createTestServices,
  readTable,
  seedReminder,
  seedSettings,
  seedVehicle,
  type TestServices,
} from '../../../../testing/seeds';
import type { Vehicle } from '../../../domain/vehicles/vehicle';

const ACTIVE_SESSION = { isKeptAwake: true, isRotationAllowed: true, areBannersSuppressed: true };
const RELEASED_SESSION = { isKeptAwake: false, isRotationAllowed: false, areBannersSuppressed: false };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices('2027-01-08T09:41');
});

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

async function openWithoutVehicle() {
  await launchApp(services);
  await pressButtons('Settings', 'Driving Mode');
}

async function openWithVehicle(overrides?: Partial<Vehicle>) {
  await seedVehicle(services, overrides);
  await launchApp(services);
  await pressButton('Driving Mode');
}

function getSessionState() {
  const { isKeptAwake, isRotationAllowed } = services.display;
  return {
    isKeptAwake,
    isRotationAllowed,
    areBannersSuppressed: services.notificationScheduler.areBannersSuppressed,
  };
}

describe('the session', () => {
  it.each(['Log fuel', 'Checklist'])('stays active in %s', async (buttonName) => {
    await openWithVehicle();

    await pressButton(buttonName);

    expect(getSessionState()).toEqual(ACTIVE_SESSION);
  });

  it('is released by Exit', async () => {
    await openWithoutVehicle();

    await pressButton('Exit');

    expect(getSessionState()).toEqual(RELEASED_SESSION);
  });

  it('is released when the app unmounts', async () => {
    await openWithoutVehicle();

    screen.unmount();

    expect(getSessionState()).toEqual(RELEASED_SESSION);
  });

  it('is released when a tapped notification opens its reminder', async () => {
    const reminder = await seedReminder(services, await seedVehicle(services));
    await launchApp(services);
    await pressButton('Driving Mode');

    await runInApp(() => services.notificationScheduler.emitTap(reminder.id));

    expect(getSessionState()).toEqual(RELEASED_SESSION);
  });
});

describe('the color scheme of the iOS status bar', () => {
  beforeEach(async () => {
    await seedSettings(services, { theme: 'light' });
    await openWithoutVehicle();
  });

  it('is dark in the light theme', () => {
    expect(services.display.colorScheme).toBe('dark');
  });

  it('is restored by Exit', async () => {
    await pressButton('Exit');

    expect(services.display.colorScheme).toBe('light');
  });
});

describe('the menu', () => {
  beforeEach(openWithoutVehicle);

  it('has only its four buttons', () => {
    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(['Play sound', 'Log fuel, No vehicle yet', 'Checklist, When parked', 'Exit']);
  });

  it('plays the connection sound without a lead-in', async () => {
    await pressButton('Play sound');

    expect(services.soundPlayer.playedSounds).toMatchObject([{ builtinId: 'welcome', hasLeadIn: false }]);
  });

  it('reports a sound that fails', async () => {
    await pressButton('Play sound');

    await runInApp(() => services.soundPlayer.finishPlayback('unplayable'));

    expect(screen.getByText('Couldn’t play it')).toBeOnTheScreen();
  });

  it('shows that the car is connected', async () => {
    await runInApp(() => services.audioRoute.connectOutputs(FAKE_OUTPUTS.carMedia));

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('updates its clock', async () => {
    services.clock.setNow('2027-01-08T09:42');

    await advanceTime(1000);

    expect(screen.getByText('9:42')).toBeOnTheScreen();
  });

  it('explains why fuel cannot be logged without a vehicle', async () => {
    await pressButton('Log fuel');

    expect(screen.getByText(/^Fuel is logged for a vehicle/)).toBeOnTheScreen();
  });
});

describe('the fuel keypad', () => {
  it('saves the amount as a fill of today that is not assumed to be full', async () => {
    await openWithVehicle();

    await pressButtons('Log fuel', '6', '4', 'Decimal point', '1', '9', 'Backspace', 'Save');

    expect(screen.getByRole('heading', { name: '64.10 EUR' })).toBeOnTheScreen();
    expect(await readTable(services, 'expenses')).toMatchObject([
      { category: 'fuel', amountHundredths: 6410, currency: 'EUR', date: '2027-01-08', isFullTank: 0 },
    ]);
  });

  it('has no text input', async () => {
    await openWithVehicle();

    await pressButton('Log fuel');

    expect(screen.UNSAFE_queryAllByType(TextInput)).toEqual([]);
  });

  it('saves once after a double tap', async () => {
    await openWithVehicle();
    await pressButtons('Log fuel', '5');

    await pressButtonTwice('Save');

    expect(await readTable(services, 'expenses')).toHaveLength(1);
  });

  it('deletes the expense on Undo', async () => {
    await openWithVehicle();

    await pressButtons('Log fuel', '5', 'Save', 'Undo');

    expect(await readTable(services, 'expenses')).toEqual([]);
  });

  it('creates an entry that asks for its volume and odometer', async () => {
    await openWithVehicle();

    await pressButtons('Log fuel', '5', 'Save', 'Done', 'Exit');
    await openTab('Expenses');

    expect(screen.getByText('Add volume and odometer')).toBeOnTheScreen();
  });

  it.each([
    ['', 'Enter an amount.'],
    ['1000001', 'Enter an amount of at most 1 million.'],
  ])('rejects the amount "%s"', async (keys, expectedMessage) => {
    await openWithVehicle();

    await pressButtons('Log fuel', ...keys, 'Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the amount when saving fails', async () => {
    await openWithVehicle();
    services.sqlFaults.failWrites();

    await pressButtons('Log fuel', '5', '2', 'Save');

    expect(screen.getByText('Couldn’t save. Try again.')).toBeOnTheScreen();
    expect(screen.getByText('52')).toBeOnTheScreen();
  });

  it('disables the decimal key for a currency without minor units', async () => {
    await openWithVehicle({ currency: 'JPY' });

    await pressButton('Log fuel');

    expect(screen.getByRole('button', { name: 'Decimal point' })).toBeDisabled();
  });

  it('logs charging for an electric vehicle', async () => {
    await openWithVehicle({ fuelType: 'electric' });

    await pressButtons('Log charging', '9', 'Save');

    expect(screen.getByText('Charging logged for Daily')).toBeOnTheScreen();
  });
});

describe('the checklist', () => {
  async function checkFirstItem() {
    await seedChecklist(services);
    await openWithoutVehicle();
    await pressButton('Checklist');
    await pressControl('checkbox', 'Tires');
  }

  it('saves an incomplete run', async () => {
    await checkFirstItem();

    await pressButton('Finish');

    expect(screen.getByText('Saved as incomplete')).toBeOnTheScreen();
    expect(await readTable(services, 'checklistRuns')).toMatchObject([{ isComplete: 0 }]);
  });

  it('resumes after a return to the menu', async () => {
    await checkFirstItem();

    await pressButtons('Back', 'Checklist');

    expect(screen.getByText('1 of 3 checked')).toBeOnTheScreen();
  });

  it('saves a started run on Exit', async () => {
    await checkFirstItem();

    await pressButtons('Back', 'Exit');

    expect(await readTable(services, 'checklistRuns')).toMatchObject([{ isComplete: 0 }]);
  });

  it('starts a separate run after Finish', async () => {
    await checkFirstItem();

    await pressButtons('Finish', 'Done', 'Checklist', 'Finish');

    expect(screen.getByText('0 of 3 checked')).toBeOnTheScreen();
    expect(await readTable(services, 'checklistRuns')).toHaveLength(2);
  });

  it('starts from the suggested list when the template is empty', async () => {
    await openWithoutVehicle();

    await pressButtons('Checklist', 'Start');

    expect(screen.getByText('0 of 8 checked')).toBeOnTheScreen();
  });
});
