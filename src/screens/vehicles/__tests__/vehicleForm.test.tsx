import { act, renderHook, screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  selectOption,
} from '../../../../testing/appDriver';
import { createTestServices, readTable, seedVehicle } from '../../../../testing/seeds';
import { openVehiclePage, selectVehicleOption } from '../../../../testing/vehicleDriver';
import { VehicleDrawing } from '../../../components/VehicleDrawing';
import { RuntimeContext } from '../../../hooks/useRuntime';
import { createAppStore, reloadAppStore } from '../../../store/appStore';
import type { Runtime } from '../../../store/runtime';
import { Photo } from '../../attachments/Photo';
import { useDefaultColor } from '../form/useVehicleForm';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('a new vehicle', () => {
  beforeEach(async () => {
    await launchApp(services);
    await pressButton('Add vehicle');
    await fillField('Nickname', 'Family');
  });

  async function takePhoto() {
    await pressButton('Add photo');
    await pressButton('Take photo');
  }

  it('is stored with the selected body type and color', async () => {
    await pressControl('radio', 'SUV');
    await pressControl('radio', 'Red');
    await pressButton('Save vehicle');

    expect(await readTable(services, 'vehicles')).toMatchObject([{ bodyType: 'suv', color: 'red' }]);
  });

  it('shows its photo on the Dashboard after a restart', async () => {
    await takePhoto();
    await pressButton('Save vehicle');
    await restartApp(services);

    const [{ filePath }] = await readTable(services, 'attachments');
    expect(screen.UNSAFE_getByType(Photo).props.source.uri).toBe(services.fileStore.getDocumentUri(filePath));
  });

  it('shows its drawing when the photo file is missing', async () => {
    await takePhoto();
    await pressButton('Save vehicle');
    services.fileStore.files.clear();
    await restartApp(services);

    expect(screen.UNSAFE_getByType(VehicleDrawing).props).toMatchObject({
      bodyType: 'sedan',
      color: 'amber',
    });
  });

  it('keeps its input and the photo when Android ends the app behind the camera', async () => {
    services.imagePicker.pickImage = () => new Promise(() => undefined);
    await takePhoto();
    services.imagePicker.pendingImageBytes = Uint8Array.of(7);
    await restartApp(services);

    await pressButton('Save vehicle');

    const [vehicle] = await readTable(services, 'vehicles');
    expect(vehicle.nickname).toBe('Family');
    expect(await readTable(services, 'attachments')).toMatchObject([{ vehicleId: vehicle.id }]);
  });

  it('requires a nickname', async () => {
    await fillField('Nickname', '  ');
    await pressButton('Save vehicle');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a nickname.');
  });
});

it('changes nothing when the form is opened and saved ten times', async () => {
  const vehicle = await seedVehicle(services, { odometer: 100_001 });
  await openVehiclePage(services);

  for (let saveCount = 0; saveCount < 10; saveCount += 1) {
    await pressButton('Edit vehicle');
    await pressButton('Save vehicle');
  }

  expect(await readTable(services, 'vehicles')).toEqual([vehicle]);
});

describe('a change from 12,500 km to miles', () => {
  async function saveInMiles(odometerText) {
    await seedVehicle(services, { odometer: 12_500 });
    await openVehiclePage(services);
    await selectVehicleOption('Edit details');
    await fillField('Odometer', odometerText);
    await selectOption('Odometer unit', 'Miles');
    await pressButton('Save vehicle');
  }

  it.each([
    ['12500', 'Convert readings', /12,500 km into 7,767 mi/, 7767],
    ['12600', 'Convert readings', /12,600 km into 7,829 mi/, 7829],
    ['12500', 'Keep the numbers', /reads 12,500 mi/, 12_500],
    ['12600', 'Keep the numbers', /reads 12,600 mi/, 12_600],
  ])(
    'with %s typed, stores what the dialog states for "%s"',
    async (odometerText, choice, statement, odometer) => {
      await saveInMiles(odometerText);
      expect(screen.getByText(statement)).toBeOnTheScreen();

      await pressButton(choice);

      expect(await readTable(services, 'vehicles')).toMatchObject([
        { odometer: expect.closeTo(odometer, 0), odometerUnit: 'mi' },
      ]);
    },
  );
});

it('keeps the default color after a vehicle with that color is saved', async () => {
  const appStore = await createAppStore(services);
  const wrapper = ({ children }) => (
    <RuntimeContext value={{ appStore } as Runtime}>{children}</RuntimeContext>
  );
  const { result } = renderHook(useDefaultColor, { wrapper });

  await seedVehicle(services, { color: 'amber' });
  await act(() => reloadAppStore(appStore, services));

  expect(result.current).toBe('amber');
  expect(renderHook(useDefaultColor, { wrapper }).result.current).toBe('blue');
});
