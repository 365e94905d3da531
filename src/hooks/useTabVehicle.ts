import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { Vehicle } from '../domain/vehicles/vehicle';
import { useActiveVehicle } from './useAppState';

/**
 * Returns the active vehicle for a tab. Nearly every save changes its `odometer`, so a tab without focus receives that
 * change only on its next focus, when its queries reload too.
 */
export function useTabVehicle(): Vehicle | null {
  const latestVehicle = useActiveVehicle();
  const isFocused = useIsFocused();
  const [vehicle, setVehicle] = useState(latestVehicle);
  const hasSameDetails = shallow({ ...vehicle, odometer: null }, { ...latestVehicle, odometer: null });
  if (vehicle !== latestVehicle && (isFocused || !hasSameDetails)) setVehicle(latestVehicle);
  return vehicle;
}
