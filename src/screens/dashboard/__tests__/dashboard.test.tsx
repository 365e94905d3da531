import { screen } from '@testing-library/react-native';
import { FakeDevice } from '../../../../dev/fakes/FakeDevice';
import { launchApp, pressButton, pressControl, restartApp } from '../../../../testing/appDriver';
import { buildVehicle } from '../../../../testing/builders';
import { seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, readTable, seedReminder, seedVehicle } from '../../../../testing/seeds';
import { saveWidgets } from '../../../services/dashboard/widgetService';
import { saveSoundSettings } from '../../../services/sound/soundSettingsService';
import { addVehicle, saveVehicleFacts } from '../../../services/vehicles/vehicleService';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('opens the import from Onboarding, above the Dashboard', async () => {
  await launchApp(new FakeDevice());

  await pressButton('Import history');
  expect(screen.getByRole('heading', { name: 'Import history' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByText('No vehicle yet')).toBeOnTheScreen();
});

it('shows Good to know after its widget is switched on', async () => {
  await saveVehicleFacts(services, (await seedVehicle(services)).id, [
    { label: 'Engine oil', value: '0W-20' },
  ]);
  await launchApp(services);
  expect(screen.queryByText('0W-20')).toBeNull();

  await pressButton('Edit widgets');
  await pressControl('switch', 'Good to know');
  await pressButton('Save');

  expect(screen.getByText('0W-20')).toBeOnTheScreen();
});

describe.each([
  ['visible', true],
  ['hidden', false],
])('with the Vehicle widget %s', (_name, isVisible) => {
  beforeEach(async () => {
    await seedReminder(services, await seedVehicle(services, { nickname: 'Weekend' }), {
      dueDate: '2027-01-01',
    });
    const vehicle = await seedVehicle(services);
    await seedReminder(services, vehicle, { dueDate: '2027-01-10' });
    await seedReminder(services, vehicle, { dueDate: '2027-01-11' });
    await saveWidgets(services, [{ type: 'vehicle', isVisible }]);
    await launchApp(services);
  });

  it('shows how many reminders are due', () => {
    expect(screen.getByRole('button', { name: '2 due soon' })).toBeOnTheScreen();
  });

  it('switches to another vehicle that has an overdue reminder', async () => {
    await pressButton('Weekend: 1 overdue');

    expect(screen.getByRole('button', { name: 'Switch vehicle, Weekend' })).toBeOnTheScreen();
  });
});

it('does not attribute an overdue reminder of all vehicles to another vehicle', async () => {
  await seedVehicle(services, { nickname: 'Weekend' });
  await seedDocument(services, await seedVehicle(services), { vehicleId: null, expiryDate: '2027-01-01' });

  await launchApp(services);

  expect(screen.getByRole('button', { name: '1 overdue' })).toBeOnTheScreen();
  expect(screen.queryByText(/Weekend/)).toBeNull();
});

describe('the setup card', () => {
  let vehicle;

  beforeEach(async () => {
    vehicle = await addVehicle(services, buildVehicle());
  });

  it('removes a step when it is done', async () => {
    await launchApp(services);

    await pressButton('Pick a connection sound');
    await pressControl('radio', /^Marimba/);
    await pressButton('Back');

    expect(screen.getByText('Add the insurance card')).toBeOnTheScreen();
    expect(screen.queryByText('Pick a connection sound')).toBeNull();
  });

  it('replaces the Next reminder widget while there is no reminder', async () => {
    await launchApp(services);

    expect(screen.getByText('Set up its maintenance plan')).toBeOnTheScreen();
    expect(screen.queryByText('Next reminder')).toBeNull();
  });

  it('keeps the Next reminder widget for the reminder of a document', async () => {
    await seedDocument(services, vehicle);

    await launchApp(services);

    expect(screen.getByText('Next reminder')).toBeOnTheScreen();
  });

  it('opens the document form with the Insurance type', async () => {
    await launchApp(services);

    await pressButton('Add the insurance card');

    expect(screen.getByRole('radio', { name: 'Insurance' })).toBeChecked();
  });

  it('stays dismissed after a restart', async () => {
    await launchApp(services);

    await pressButton('Dismiss setup');
    await restartApp(services);

    expect(screen.queryByText('Get Daily ready')).toBeNull();
  });

  it('is dismissed when every step is done', async () => {
    await seedReminder(services, vehicle);
    await seedDocument(services, vehicle);
    await saveSoundSettings(services, { isAutoPlayEnabled: true });

    await launchApp(services);

    expect(await readTable(services, 'vehicles')).toMatchObject([{ setupDismissedAt: expect.any(String) }]);
  });
});
