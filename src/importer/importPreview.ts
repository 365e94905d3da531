import { VEHICLE_COLORS } from '../domain/vehicles/vehicle';
import type { ImportAnswers } from './importAnswers';
import { parseSourceFile, type ParsedFile } from './parseSourceFile';
import { resolveUnits, type ImportUnits } from './plan/importUnits';
import {
  createVehicleDetails,
  findDefaultTarget,
  groupRowsByVehicle,
  toVehicleKey,
  type ImportContext,
} from './plan/targetVehicle';
import { planVehicleImport, type VehiclePlan } from './plan/vehiclePlan';
import type { SourceFile } from './sourceFile';

export interface ImportPreview extends ParsedFile {
  units: ImportUnits;
  keepsSuspectOdometers: boolean;
  /** One for each vehicle of the file. */
  plans: (VehiclePlan & { sourceName: string })[];
}

/** Returns everything that importing `file` with `answers` would do. */
export function createImportPreview(
  file: SourceFile,
  answers: ImportAnswers,
  context: ImportContext,
): ImportPreview {
  const { histories, settings, today } = context;
  const parsedFile = parseSourceFile(file, answers, today);
  const sourceVehicles = groupRowsByVehicle(parsedFile.rows);
  const targets = sourceVehicles.map((source) => {
    const vehicleId = answers.vehicleIds?.get(source.name);
    if (vehicleId === undefined) return findDefaultTarget(source, context, sourceVehicles.length === 1);
    return histories.find(({ vehicle }) => vehicle.id === vehicleId);
  });
  const units = resolveUnits(parsedFile.rows, answers, { vehicle: targets.find(Boolean)?.vehicle, settings });
  // The app has already accepted the readings of its own files.
  const keepsSuspectOdometers = answers.keepsSuspectOdometers ?? parsedFile.isOwnFormat;

  const plans = sourceVehicles.map((source, index) => {
    const color = VEHICLE_COLORS[(histories.length + index) % VEHICLE_COLORS.length] ?? 'amber';
    const plan = planVehicleImport(source.rows, {
      target:
        targets[index]?.vehicle ??
        createVehicleDetails(source, { vehicleFields: file.vehicleFields, units, color, today }),
      storedEntries: targets[index]?.entries ?? [],
      skippedRows: parsedFile.skippedRows.filter(
        ({ vehicleName }) => toVehicleKey(vehicleName) === toVehicleKey(source.name),
      ),
      units,
      keepsSuspectOdometers,
    });
    return { ...plan, sourceName: source.name };
  });
  return { ...parsedFile, units, keepsSuspectOdometers, plans };
}
