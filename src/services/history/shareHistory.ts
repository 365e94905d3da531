import { listHistoryEntries } from '../../db/history/historyQuery';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { listFileNameWords, SHARED_FILE_DIRECTORY } from '../../domain/common/storedFiles';
import type { VolumeUnit } from '../../domain/common/units';
import { createHistoryCsv } from '../../domain/history/historyCsv';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import type { Services } from '../services';

/** Opens the share sheet with a CSV file of the vehicle's history. Resolves to false when it has no history. */
export async function shareHistory(
  { clock, database, fileSharer, fileStore, region }: Services,
  vehicle: Vehicle,
  volumeUnit: VolumeUnit,
): Promise<boolean> {
  const entries = await database.read((sql) => listHistoryEntries(sql, vehicle));
  // The reading that was entered with the vehicle is not yet a history.
  if (entries.length <= 1 && entries.every(({ category }) => category === 'reading')) return false;

  const nameParts = [...listFileNameWords(vehicle.nickname), 'history', toCalendarDate(clock.getNow())];
  const uri = fileStore.getCacheUri(`${SHARED_FILE_DIRECTORY}/${nameParts.join('-')}.csv`);
  const text = createHistoryCsv(entries, { vehicle, volumeUnit, region });
  await fileStore.writeBytes(uri, new TextEncoder().encode(text));
  await fileSharer.shareFile(uri, 'text/csv');
  return true;
}
