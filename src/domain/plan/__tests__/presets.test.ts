import { buildVehicle, TODAY } from '../../../../testing/builders';
import { FUEL_TYPES } from '../../fuel/fuelType';
import { suggestPresetDetails } from '../presetReminders';
import { findPresetId, listPresets } from '../presets';

function listTitles(vehicle) {
  return listPresets(buildVehicle(vehicle)).map(({ title }) => title);
}

it.each([
  [{ fuelType: 'electric' }, 'Oil and filter'],
  [{ fuelType: 'electric' }, 'Spark plugs'],
  [{ fuelType: 'electric' }, 'Timing belt'],
  [{ fuelType: 'diesel' }, 'Spark plugs'],
  [{ bodyType: 'sedan' }, 'Chain care'],
  [{ bodyType: 'motorcycle' }, 'Wiper blades'],
  [{ bodyType: 'motorcycle', fuelType: 'electric' }, 'Valve clearance'],
])('does not offer %j the preset %s', (vehicle, title) => {
  expect(listTitles(vehicle)).not.toContain(title);
});

it.each([
  [{ fuelType: 'pluginHybrid' }, 'Oil and filter'],
  [{ fuelType: 'pluginHybrid' }, 'Battery coolant check'],
  [{ fuelType: 'lpg' }, 'Spark plugs'],
  [{ fuelType: 'diesel' }, 'Fuel filter'],
  [{ bodyType: 'motorcycle' }, 'Chain care'],
])('offers %j the preset %s', (vehicle, title) => {
  expect(listTitles(vehicle)).toContain(title);
});

it('recognizes each preset by its own title', () => {
  const presets = ['sedan', 'motorcycle'].flatMap((bodyType) =>
    FUEL_TYPES.flatMap((fuelType) => listPresets(buildVehicle({ bodyType, fuelType }))),
  );

  expect(presets.filter(({ id, title }) => findPresetId(title) !== id)).toEqual([]);
});

it('counts a round interval in the unit of the vehicle from today', () => {
  const vehicle = buildVehicle({ odometer: 20_000, odometerUnit: 'mi' });

  expect(suggestPresetDetails(listPresets(vehicle)[0], vehicle, TODAY)).toMatchObject({
    title: 'Oil and filter',
    dueOdometer: 26_000,
    dueDate: '2028-01-08',
  });
});
