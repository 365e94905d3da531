import type { AudioDevice } from '../../domain/sound/audioOutputs';
import {
  DEFAULT_SOUND_SETTINGS,
  findOwnSoundId,
  getSelectedSoundId,
  type SoundId,
  type SoundSettings,
} from '../../domain/sound/soundSettings';
import type { SqlReader, SqlWriter } from '../database';
import { createPlaceholders, selectRow, upsertRow, type StoredRow } from '../rows';

const SOUND_SETTINGS_ROW_ID = 1;

export async function getSoundSettings(sql: SqlReader): Promise<SoundSettings> {
  const row = await selectRow<StoredRow<SoundSettings>>(
    sql,
    'SELECT source, builtinId, filePath, fileName, volume, isAutoPlayEnabled, opensDrivingMode FROM soundSettings',
  );
  return row
    ? {
        ...row,
        isAutoPlayEnabled: Boolean(row.isAutoPlayEnabled),
        opensDrivingMode: Boolean(row.opensDrivingMode),
      }
    : DEFAULT_SOUND_SETTINGS;
}

export async function updateSoundSettings(sql: SqlWriter, changes: Partial<SoundSettings>): Promise<void> {
  const settings = await getSoundSettings(sql);
  await upsertRow(sql, 'soundSettings', { id: SOUND_SETTINGS_ROW_ID, ...settings, ...changes });
}

/** A link to an archived vehicle is returned as no link. */
export async function listAudioDevices(sql: SqlReader): Promise<AudioDevice[]> {
  const rows = await sql.selectRows<StoredRow<AudioDevice>>(
    `SELECT name, isSelected, (SELECT id FROM vehicles WHERE id = vehicleId AND archivedAt IS NULL) AS vehicleId
     FROM audioDevices ORDER BY name COLLATE NOCASE`,
  );
  return rows.map((row) => ({ ...row, isSelected: Boolean(row.isSelected) }));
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

/** Links the device to a vehicle, or with null to none. A linked device joins a selection that is not empty. */
export function updateDeviceVehicle(sql: SqlWriter, name: string, vehicleId: string | null): Promise<void> {
  return sql.runStatement(
    `UPDATE audioDevices SET vehicleId = ?2,
       isSelected = isSelected OR (?2 IS NOT NULL AND EXISTS (SELECT 1 FROM audioDevices WHERE isSelected))
     WHERE name = ?1`,
    [name, vehicleId],
  );
}

/** Returns the stored sound id of each vehicle that has its own sound, by vehicle id. */
export async function listVehicleSounds(sql: SqlReader): Promise<Record<string, string>> {
  const rows = await sql.selectRows<{ vehicleId: string; soundId: string }>('SELECT * FROM vehicleSounds');
  return Object.fromEntries(rows.map(({ vehicleId, soundId }) => [vehicleId, soundId]));
}

/** Returns the vehicle's own sound, or else the selected one. */
export async function getVehicleSoundId(sql: SqlReader, vehicleId: string | null): Promise<SoundId> {
  const settings = await getSoundSettings(sql);
  const storedSoundId = vehicleId === null ? undefined : (await listVehicleSounds(sql))[vehicleId];
  return findOwnSoundId(settings, storedSoundId) ?? getSelectedSoundId(settings);
}

export function replaceVehicleSound(
  sql: SqlWriter,
  vehicleId: string,
  soundId: SoundId | null,
): Promise<void> {
  return soundId === null
    ? sql.runStatement('DELETE FROM vehicleSounds WHERE vehicleId = ?', [vehicleId])
    : sql.runStatement('REPLACE INTO vehicleSounds (vehicleId, soundId) VALUES (?, ?)', [vehicleId, soundId]);
}
