import { createTestServices } from '../../../../testing/seeds';

it('reads the latest readings in index order, without sorting the whole history', async () => {
  const { database } = await createTestServices();

  const steps = await database.read((sql) =>
    sql.selectRows<{ detail: string }>(
      "EXPLAIN QUERY PLAN SELECT * FROM odometerHistory WHERE vehicleId = 'id' ORDER BY date DESC LIMIT 1",
    ),
  );

  expect(steps.map(({ detail }) => detail)).not.toContain('USE TEMP B-TREE FOR ORDER BY');
});
