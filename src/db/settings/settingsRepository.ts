import type { Settings } from '../../domain/settings/settings';
import type { SqlReader, SqlWriter } from '../database';
import { insertRows, selectRow, updateRow, type StoredRow } from '../rows';

const SETTINGS_ROW_ID = 1;

export async function hasSettings(sql: SqlReader): Promise<boolean> {
  return (await selectRow(sql, 'SELECT id FROM settings')) !== null;
}

/** Inserts `defaults` unless the settings row exists. */
export async function initializeSettings(sql: SqlWriter, defaults: Settings): Promise<void> {
  if (await hasSettings(sql)) return;
  await insertRows(sql, 'settings', [{ id: SETTINGS_ROW_ID, ...defaults }]);
}

export async function getSettings(sql: SqlReader): Promise<Settings> {
  const row = await selectRow<StoredRow<Settings>>(sql, 'SELECT * FROM settings');
  if (!row) throw new Error('The settings table is empty; initializeSettings must run first');
  return {
    ...row,
    areNotificationsEnabled: Boolean(row.areNotificationsEnabled),
    hasCompletedOnboarding: Boolean(row.hasCompletedOnboarding),
  };
}

export function updateSettings(sql: SqlWriter, changes: Partial<Settings>): Promise<void> {
  return updateRow(sql, 'settings', SETTINGS_ROW_ID, changes);
}
