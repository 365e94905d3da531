import { createTestServices, seedChecklistRun, seedVehicle } from '../../../../testing/seeds';
import { deleteVehicle } from '../../../services/vehicles/vehicleService';
import { FIRST_PAGE } from '../../paging';
import { findLastChecklistRun, listChecklistRuns } from '../checklistRepository';

it('finds the run that finished last', async () => {
  const services = await createTestServices();
  const { id: vehicleId } = await seedVehicle(services);
  for (const day of ['05', '07', '06'])
    await seedChecklistRun(services, vehicleId, `2027-01-${day}T08:00:00.000Z`);

  const lastRun = await services.database.read((sql) => findLastChecklistRun(sql, vehicleId));

  expect(lastRun?.finishedAt).toBe('2027-01-07T08:00:00.000Z');
});

it('keeps a run after its vehicle is deleted', async () => {
  const services = await createTestServices();
  const { id: vehicleId } = await seedVehicle(services);
  await seedChecklistRun(services, vehicleId, '2027-01-07T08:00:00.000Z');

  await deleteVehicle(services, vehicleId);

  expect(await services.database.read((sql) => listChecklistRuns(sql, FIRST_PAGE))).toMatchObject([
    { vehicleNickname: null, checkedCount: 1 },
  ]);
});
