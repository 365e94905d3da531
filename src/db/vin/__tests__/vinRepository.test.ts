import { createTestServices, readTable } from '../../../../testing/seeds';
import { listRecentVins, upsertRecentVin } from '../vinRepository';

const VINS = Array.from({ length: 11 }, (_, index) => `1HGCM82633A0043${10 + index}`);

async function seedRecentVins(vins: string[]) {
  const services = await createTestServices();
  for (const vin of vins) {
    await services.database.write((sql) =>
      upsertRecentVin(sql, { vin, decodedAt: '2027-01-08T12:00:00.000Z' }),
    );
  }
  return services;
}

it('moves a repeated VIN to the top', async () => {
  const { database } = await seedRecentVins([VINS[0], VINS[1], VINS[0]]);

  expect(await database.read(listRecentVins)).toMatchObject([{ vin: VINS[0] }, { vin: VINS[1] }]);
});

it('stores only the ten newest VINs', async () => {
  const rows = await readTable(await seedRecentVins(VINS), 'vinDecodes');

  expect(rows.map(({ vin }) => vin)).toEqual(VINS.slice(1));
});
