import type { SqlConnection } from '../../src/platform/sqlConnection';

/** Opens the connection once and ignores `close`, so that an in-memory database survives an app restart. */
export function keepConnectionOpen(
  openConnection: () => Promise<SqlConnection>,
): () => Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  return async () => {
    connection ??= await openConnection();
    return { ...connection, close: async () => undefined };
  };
}
