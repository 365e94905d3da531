import type { SqlValue } from '../platform/sqlConnection';
import type { SqlReader, SqlWriter } from './database';

// Column names equal the domain types' property names. Table and column names are interpolated into SQL
// here, so they must come from source code or from the schema, never from input.

/** `Entity` as SQLite returns it, with booleans as 0 or 1. */
export type StoredRow<Entity> = { [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key] };

/** An SQL expression for a WHERE clause, with the values of its `?` placeholders. */
export interface SqlCondition {
  condition: string;
  parameters: string[];
}

type Storable<Entity> = { [Key in keyof Entity]: SqlValue | boolean };

// Well below SQLITE_MAX_VARIABLE_NUMBER, which is 32766.
const MAX_PARAMETERS_PER_STATEMENT = 4000;

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

function listColumns<Entity extends object>(entity: Entity): (keyof Entity & string)[] {
  return Object.keys(entity) as (keyof Entity & string)[];
}

/** Returns `?, ?, ?` for a `count` of 3. */
export function createPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(', ');
}

export async function selectRow<Row>(
  sql: SqlReader,
  query: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await sql.selectRows<Row>(query, parameters);
  return row ?? null;
}

/** Returns the first column of the first row, or null when there is no row. */
export async function selectValue<Value extends SqlValue>(
  sql: SqlReader,
  query: string,
  parameters?: SqlValue[],
): Promise<Value | null> {
  const row = await selectRow<Record<string, Value>>(sql, query, parameters);
  return Object.values(row ?? {})[0] ?? null;
}

/** Inserts `entities` in batches. They must all have the same properties. */
export async function insertRows<Entity extends Storable<Entity>>(
  sql: SqlWriter,
  table: string,
  entities: Entity[],
): Promise<void> {
  if (!entities[0]) return;
  const columns = listColumns(entities[0]);
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;
  const batchSize = Math.floor(MAX_PARAMETERS_PER_STATEMENT / columns.length);

  for (let startIndex = 0; startIndex < entities.length; startIndex += batchSize) {
    const batch = entities.slice(startIndex, startIndex + batchSize);
    await sql.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => rowPlaceholders).join(', ')}`,
      batch.flatMap((entity) => columns.map((column) => toSqlValue(entity[column]))),
    );
  }
}

/** Inserts `entity`, or updates the row with its `id`. Unlike REPLACE, it triggers no delete cascade. */
export function upsertRow<Entity extends Storable<Entity> & { id: SqlValue }>(
  sql: SqlWriter,
  table: string,
  entity: Entity,
): Promise<void> {
  const columns = listColumns(entity);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return sql.runStatement(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${createPlaceholders(columns.length)})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    columns.map((column) => toSqlValue(entity[column])),
  );
}

export function updateRow(
  sql: SqlWriter,
  table: string,
  id: SqlValue,
  changes: Record<string, SqlValue | boolean>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return sql.runStatement(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes).map(toSqlValue),
    id,
  ]);
}
