import { createTestServices } from '../../../../testing/seeds';
import { listTables } from '../tables';

it('lists each table after the tables that it references', async () => {
  const { database } = await createTestServices();
  const references = await database.read((sql) =>
    sql.selectRows(
      'SELECT name AS child, "table" AS parent FROM sqlite_schema, pragma_foreign_key_list(name)',
    ),
  );

  const tableNames = (await database.read(listTables)).map(({ tableName }) => tableName);

  expect(references).toContainEqual({ child: 'expenses', parent: 'vehicles' });
  expect(
    references.filter(({ child, parent }) => tableNames.indexOf(child) <= tableNames.indexOf(parent)),
  ).toEqual([]);
});
