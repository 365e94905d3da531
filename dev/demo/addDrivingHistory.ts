import {
  listChecklistItems,
  replaceChecklistRun,
  upsertChecklistItem,
} from '../../src/db/checklist/checklistRepository';
import {
  insertAudioDevices,
  updateDeviceVehicle,
  updateSoundSettings,
} from '../../src/db/sound/soundRepository';
import { SUGGESTED_LABELS } from '../../src/domain/checklist/checklist';
import { addDays, toCalendarDate, toLocalInstant } from '../../src/domain/common/calendarDate';
import type { Services } from '../../src/services/services';
import { FAKE_OUTPUTS } from '../fakes/FakeAudioRoute';
import type { DatasetName } from './loadDataset';

const PROFILES = {
  typical: {
    labels: SUGGESTED_LABELS.slice(0, 6),
    runCount: 7,
    deviceNames: [FAKE_OUTPUTS.carMedia.name, FAKE_OUTPUTS.earbuds.name],
  },
  extreme: {
    labels: [
      'Trailer coupling locked, breakaway cable attached and the jockey wheel wound up!',
      'Anhängerkupplungsverriegelungskontrolle',
      ...SUGGESTED_LABELS,
    ],
    runCount: 120,
    deviceNames: ['Mercedes-Benz MBUX Multimedia 48213 (rear cabin)', FAKE_OUTPUTS.carPlay.name],
  },
};

const DAYS_BETWEEN_RUNS = 6;

/** Adds a checklist with runs that end yesterday, and turns the connection sound on. */
export function addDrivingHistory(
  { clock, database, generateId }: Services,
  vehicleId: string | null,
  datasetName: DatasetName,
): Promise<void> {
  const { labels, runCount, deviceNames } = PROFILES[datasetName];
  const yesterday = addDays(toCalendarDate(clock.getNow()), -1);

  return database.write(async (sql) => {
    await updateSoundSettings(sql, { isAutoPlayEnabled: true });
    await insertAudioDevices(sql, deviceNames);
    await updateDeviceVehicle(sql, FAKE_OUTPUTS.carMedia.name, vehicleId);
    if ((await listChecklistItems(sql)).length === 0) {
      for (const label of labels) await upsertChecklistItem(sql, { id: generateId(), label });
    }

    const template = await listChecklistItems(sql);
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      const date = addDays(yesterday, -runIndex * DAYS_BETWEEN_RUNS);
      const finishedAt = toLocalInstant(date, 7 + (runIndex % 4)).toISOString();
      const uncheckedIndex = runIndex % 3 === 1 ? runIndex % template.length : null;
      const items = template.map(({ id, label }, index) => ({
        itemId: id,
        label,
        isChecked: index !== uncheckedIndex,
      }));
      await replaceChecklistRun(sql, {
        id: generateId(),
        vehicleId,
        startedAt: finishedAt,
        finishedAt,
        items,
      });
    }
  });
}
