import { formatVehicleModel, isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { assignVehicle, type ImportAnswers, type Question } from '../importAnswers';
import { quoteCell } from '../rows/importRow';
import { countForeignFills } from './fuelTypes';
import type { VehiclePlan } from './vehiclePlan';

export const NEW_VEHICLE_CHOICE = { label: 'New vehicle', caption: 'Added from this file' };

/** Describes what in the file does not fit the stored vehicle of `plan`. Returns undefined when everything fits. */
export function findConflict({ target, contradictsHistory, fillGroups }: VehiclePlan): string | undefined {
  if (contradictsHistory) return `odometer readings that don’t fit those of ${target.nickname}.`;
  const fillCount = fillGroups.reduce((count, group) => count + group.fillCount, 0);
  if (countForeignFills(fillGroups, target.fuelType) <= fillCount / 2) return undefined;
  return `another fuel than ${target.nickname} uses.`;
}

export function createVehicleQuestion(
  sourceName: string,
  conflict: string,
  vehicles: Vehicle[],
  answers: ImportAnswers,
): Question {
  return {
    prompt: sourceName ? `Which vehicle is ${quoteCell(sourceName)}?` : 'Which vehicle is this file for?',
    example: conflict,
    choices: [
      { ...NEW_VEHICLE_CHOICE, answers: assignVehicle(answers, sourceName, null) },
      ...vehicles.filter(isUnarchived).map((vehicle) => ({
        label: vehicle.nickname,
        caption: formatVehicleModel(vehicle),
        answers: assignVehicle(answers, sourceName, vehicle.id),
      })),
    ],
  };
}
