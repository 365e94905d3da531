import type { AudioDevice } from '../../domain/sound/audioOutputs';
import { DEFAULT_SOUND_SETTINGS, type SoundSettings } from '../../domain/sound/soundSettings';
import type { SqlReader, SqlWriter } from '../database';
import { createPlaceholders, selectRow, upsertRow, type StoredRow } from '../rows';

const SOUND_SETTINGS_ROW_ID = 1;

export async function getSoundSettings(sql: SqlReader): Promise<SoundSettings> {
  const row = await selectRow<StoredRow<SoundSettings>>(
    sql,
    'SELECT source, builtinId, filePath, fileName, volume, isAutoPlayEnabled FROM soundSettings',
  );
  return row ? { ...row, isAutoPlayEnabled: Boolean(row.isAutoPlayEnabled) } : DEFAULT_SOUND_SETTINGS;
}

export async function updateSoundSettings(sql: SqlWriter, changes: Partial<SoundSettings>): Promise<void> {
  const settings = await getSoundSettings(sql);
  await upsertRow(sql, 'soundSettings', { id: SOUND_SETTINGS_ROW_ID, ...settings, ...changes });
}

export async function listAudioDevices(sql: SqlReader): Promise<AudioDevice[]> {
  const rows = await sql.selectRows<StoredRow<AudioDevice>>(
    'SELECT * FROM audioDevices ORDER BY name COLLATE NOCASE',
  );
  return rows.map(({ name, isSelected }) => ({ name, isSelected: Boolean(isSelected) }));
}

/** A name that is already stored keeps its selection. */
export async function insertAudioDevices(sql: SqlWriter, names: string[]): Promise<void> {
  for (const name of names) {
    await sql.runStatement('INSERT OR IGNORE INTO audioDevices (name, isSelected) VALUES (?, 0)', [name]);
  }
}

/** Selects the devices in `names` and deselects all others. */
export function updateDeviceSelection(sql: SqlWriter, names: string[]): Promise<void> {
  return sql.runStatement(
    `UPDATE audioDevices SET isSelected = name IN (${createPlaceholders(names.length)})`,
    names,
  );
}
