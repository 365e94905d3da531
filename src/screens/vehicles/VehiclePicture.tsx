import type { ReactNode } from 'react';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';
import { RADIUS } from '../../theme/metrics';
import { Photo, usePhotoSource, type PhotoSource } from '../attachments/Photo';

const PHOTO_ASPECT_RATIO = 16 / 9;

export interface VehicleAppearance {
  vehicle: Pick<Vehicle, 'bodyType' | 'color'>;
  /** Null shows the drawing. */
  photo: PhotoSource | null;
}

/** Returns null when the stored vehicle has no photo, or when the file is missing or cannot be decoded. */
export function useVehiclePhoto(vehicleId: string): PhotoSource | null {
  const { fileStore } = useServices();
  const photoPath = useAppState(({ vehiclePhotoPaths }) => vehiclePhotoPaths[vehicleId]);
  return usePhotoSource(photoPath ? fileStore.getDocumentUri(photoPath) : null);
}

/** The picture of a vehicle that need not be stored. It is hidden from screen readers. */
export function PhotoOrDrawing({ vehicle, photo, width }: VehicleAppearance & { width: number }): ReactNode {
  if (!photo) return <VehicleDrawing bodyType={vehicle.bodyType} color={vehicle.color} width={width} />;
  const style = {
    width,
    height: width / PHOTO_ASPECT_RATIO,
    borderRadius: Math.min(RADIUS.card, width / 12),
  };
  return <Photo aria-hidden source={photo} contentFit="cover" style={style} />;
}

/** The owner's photo of a stored vehicle, or its drawing. */
export function VehiclePicture({ vehicle, width }: { vehicle: Vehicle; width: number }): ReactNode {
  const photo = useVehiclePhoto(vehicle.id);
  return <PhotoOrDrawing vehicle={vehicle} photo={photo} width={width} />;
}
