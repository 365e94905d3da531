import { buildVehicle, TODAY } from '../../../../testing/builders';
import { listPresetReminders } from '../presets';

it.each([
  ['electric', 'Oil and filter'],
  ['electric', 'Spark plugs'],
  ['diesel', 'Spark plugs'],
])('offers a %s vehicle no %s preset', (fuelType, title) => {
  expect(listPresetReminders(buildVehicle({ fuelType }), TODAY).map((preset) => preset.title)).not.toContain(
    title,
  );
});

it('counts a round interval in the unit of the vehicle from today', () => {
  const [preset] = listPresetReminders(buildVehicle({ odometer: 20_000, odometerUnit: 'mi' }), TODAY);

  expect(preset).toMatchObject({ title: 'Oil and filter', dueOdometer: 26_000, dueDate: '2028-01-08' });
});
