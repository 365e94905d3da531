import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { fillField, launchApp, pressButton, runInApp } from '../../testing/appDriver';
import { createTestServices, seedVehicle } from '../../testing/seeds';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedVehicle(services);
  await launchApp(services);
});

function pressAndroidBack() {
  return runInApp(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('in a form with unsaved changes', () => {
  beforeEach(async () => {
    await pressButton('Add fuel');
    await fillField('Amount', '60');
  });

  it('asks before discarding them', async () => {
    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('closes only the open dialog', async () => {
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
  });
});

describe('in Driving Mode', () => {
  beforeEach(() => pressButton('Driving Mode'));

  it('releases the session from the menu', async () => {
    await pressAndroidBack();

    expect(services.display).toMatchObject({ isKeptAwake: false, isRotationAllowed: false });
    expect(services.notificationScheduler.areBannersSuppressed).toBe(false);
  });

  it('returns from a panel to the menu', async () => {
    await pressButton('Checklist');

    await pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Exit' })).toBeOnTheScreen();
  });
});
