import type { ReactNode } from 'react';
import type { Option } from '../../components/option';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { VehiclePicture } from './VehiclePicture';

const THUMBNAIL_WIDTH = 64;

/** A vehicle's picture in a row. It is hidden with large text, which needs the row's width. */
export function VehicleThumbnail({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const isSingleColumn = useIsSingleColumnLayout();
  return isSingleColumn ? null : <VehiclePicture vehicle={vehicle} width={THUMBNAIL_WIDTH} />;
}

export function createVehicleOption(vehicle: Vehicle): Option<string> {
  return { value: vehicle.id, label: vehicle.nickname, leading: <VehicleThumbnail vehicle={vehicle} /> };
}
