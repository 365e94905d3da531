import type { BodyType, VehicleColor } from '../vehicle';
import { createCarLayers } from './carLayers';
import { CAR_OUTLINES } from './carOutlines';
import { createMotorcycleLayers } from './motorcycleLayers';
import { VEHICLE_PAINTS } from './paints';
import type { DrawingLayer } from './shapes';

/** Returns the side view of a vehicle on `CANVAS`, in drawing order and without its ground shadow. */
export function createVehicleLayers(bodyType: BodyType, color: VehicleColor): DrawingLayer[] {
  const paint = VEHICLE_PAINTS[color];
  return bodyType === 'motorcycle'
    ? createMotorcycleLayers(paint)
    : createCarLayers(CAR_OUTLINES[bodyType], paint);
}
