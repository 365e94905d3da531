import { useState } from 'react';
import { findActiveVehicle, type Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useAppState } from '../../hooks/useAppState';
import { useSoundState } from '../sound/useSoundState';

/**
 * Returns the vehicle being driven: `initialVehicleId` or else the one that was active at the start, until a linked
 * car connects. While `isLocked`, as during an entry, such a connection takes no effect yet.
 */
export function useDrivingVehicle(initialVehicleId: string | null, isLocked: boolean): Vehicle | null {
  const activeVehicle = useActiveVehicle();
  const { lastConnection } = useSoundState();
  const [selection, setSelection] = useState({
    vehicleId: initialVehicleId ?? activeVehicle?.id,
    connection: lastConnection,
  });
  if (!isLocked && selection.connection !== lastConnection) {
    setSelection({ vehicleId: lastConnection?.vehicleId ?? selection.vehicleId, connection: lastConnection });
  }
  return useAppState(({ vehicles }) => findActiveVehicle(vehicles, selection.vehicleId ?? null));
}
