import { TODAY } from '../../../../testing/builders';
import { createTestServices, seedExpense, seedRecord, seedVehicle } from '../../../../testing/seeds';
import { addDays } from '../../../domain/common/calendarDate';
import { saveOdometerReading } from '../../../services/odometer/odometerService';
import { createPagedReader } from '../../paging';
import { listSourcedReadings } from '../odometerHistoryQuery';

it('returns each reading once when a page ends between equal readings', async () => {
  const services = await createTestServices();
  const vehicle = await seedVehicle(services, { odometer: null });
  for (const ageDays of [0, 1, 2]) {
    const reading = { date: addDays(TODAY, -ageDays), odometer: 44_000 - ageDays };
    await seedExpense(services, vehicle, reading);
    await seedRecord(services, vehicle, reading);
    await saveOdometerReading(services, vehicle.id, reading.odometer, false, reading.date);
  }
  const readRows = createPagedReader(
    (sql, page) => listSourcedReadings(sql, vehicle.id, page),
    services.database,
  );

  await services.database.read((sql) => readRows(sql, 4));
  const readings = await services.database.read((sql) => readRows(sql, 20));

  expect(readings).toHaveLength(9);
  expect(new Set(readings.map(({ id }) => id)).size).toBe(9);
});
