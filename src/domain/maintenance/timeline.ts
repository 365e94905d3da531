import type { OdometerMark } from '../odometer/odometer';
import type { ServiceVisit } from './serviceRecord';

export interface TimelineDetails {
  attachmentCount: number;
  odometerMark: OdometerMark | null;
  /** The number of times that the odometer restarted up to the visit's date. */
  restartCount: number;
}

export type TimelineVisit = ServiceVisit & TimelineDetails;

function findFittingOdometer({ odometer, odometerMark }: TimelineVisit): number | null {
  return odometer === null || odometerMark === 'mistyped' ? null : Math.round(odometer);
}

/** Returns null unless both visits have a fitting reading of the same odometer, and the readings differ. */
export function findDistanceBetween(earlierVisit: TimelineVisit, visit: TimelineVisit): number | null {
  const startOdometer = findFittingOdometer(earlierVisit);
  const endOdometer = findFittingOdometer(visit);
  if (startOdometer === null || endOdometer === null || earlierVisit.restartCount !== visit.restartCount)
    return null;
  return endOdometer > startOdometer ? endOdometer - startOdometer : null;
}
