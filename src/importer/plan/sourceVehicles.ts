import { normalizeText } from '../../domain/common/words';
import { memoizeByText } from '../cells/cellParsers';
import type { ImportRow, SkippedRow } from '../rows/importRow';
import { markMissedFills, sortOldestFirst } from './fillSequence';

const MAX_VEHICLE_COUNT = 30;

/** The rows of one vehicle of the file, oldest first. */
export interface SourceVehicle {
  name: string;
  rows: ImportRow[];
}

export interface GroupedRows {
  /** The rows of all vehicles, in file order. */
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  sourceVehicles: SourceVehicle[];
}

/** Returns the same key for names that differ only in letter case, spacing or a final period. */
export function toVehicleKey(name: string): string {
  return normalizeText(name, 'NFKC')
    .toLowerCase()
    .replace(/\s|\.$/g, '');
}

/** Groups `results` by vehicle name, and skips the rows of each vehicle past `MAX_VEHICLE_COUNT`. */
export function groupRowsByVehicle(results: (ImportRow | SkippedRow)[]): GroupedRows {
  const rows: ImportRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const vehiclesByKey = new Map<string, SourceVehicle>();
  const getKey = memoizeByText(toVehicleKey);
  const findVehicle = memoizeByText((name) => {
    if (!vehiclesByKey.has(getKey(name)) && vehiclesByKey.size < MAX_VEHICLE_COUNT)
      vehiclesByKey.set(getKey(name), { name, rows: [] });
    return vehiclesByKey.get(getKey(name));
  });

  for (const result of results) {
    if ('reason' in result) {
      skippedRows.push(result);
      continue;
    }
    const { lineNumber, vehicleName } = result;
    const vehicle = findVehicle(vehicleName);
    if (vehicle) {
      vehicle.rows.push(result);
      rows.push(result);
    } else {
      const reason = `A file can have at most ${MAX_VEHICLE_COUNT} vehicles.`;
      skippedRows.push({ lineNumber, vehicleName, reason, isFill: false });
    }
  }

  const sourceVehicles = [...vehiclesByKey].map(([key, vehicle]) => {
    const skippedFills = skippedRows.filter(
      ({ isFill, vehicleName }) => isFill && getKey(vehicleName) === key,
    );
    return { name: vehicle.name, rows: sortOldestFirst(markMissedFills(vehicle.rows, skippedFills)) };
  });
  return { rows, skippedRows, sourceVehicles };
}
