import { buildVehicle } from '../../../../testing/builders';
import { seedDocument } from '../../../../testing/documentSeeds';
import { createTestServices, seedReminder, seedVehicle } from '../../../../testing/seeds';
import { SETUP_STEPS } from '../../../domain/dashboard/setup';
import { saveSoundSettings } from '../../../services/sound/soundSettingsService';
import { addVehicle } from '../../../services/vehicles/vehicleService';
import { findSetupProgress } from '../setupProgressQuery';

let services;
let vehicle;

beforeEach(async () => {
  services = await createTestServices();
  vehicle = await addVehicle(services, buildVehicle());
});

it.each([
  ['a reminder', () => seedReminder(services, vehicle), ['insuranceCard', 'sound']],
  ['an insurance document with its reminder', () => seedDocument(services, vehicle), ['plan', 'sound']],
  [
    'a sound setting',
    () => saveSoundSettings(services, { isAutoPlayEnabled: true }),
    ['plan', 'insuranceCard'],
  ],
  ['a registration document', () => seedDocument(services, vehicle, { type: 'registration' }), SETUP_STEPS],
  [
    'a reminder of another vehicle',
    async () => seedReminder(services, await seedVehicle(services)),
    SETUP_STEPS,
  ],
])('lists the steps that remain after %s', async (_name, seedData, expectedSteps) => {
  await seedData();

  const progress = await services.database.read((sql) => findSetupProgress(sql, vehicle));

  expect(progress.remainingSteps).toEqual(expectedSteps);
});
