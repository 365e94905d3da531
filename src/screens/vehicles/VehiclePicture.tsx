import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RadialFill } from '../../components/GradientFill';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { VEHICLE_PAINTS } from '../../domain/vehicles/drawing/paints';
import type { BodyType, Vehicle } from '../../domain/vehicles/vehicle';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Photo, usePhotoSource, type PhotoSource } from '../attachments/Photo';

const PHOTO_ASPECT_RATIO = 16 / 9;
const MAX_HERO_PHOTO_WIDTH = 400;

/** A vehicle that is not stored, as in a form or an export, passes `photoUri` instead of having its photo looked up. */
type PictureSource =
  { vehicle: Vehicle } | { vehicle: Pick<Vehicle, 'bodyType' | 'color'>; photoUri: string | null };

function useVehiclePhoto(source: PictureSource): PhotoSource | null {
  const { fileStore } = useServices();
  const photoUri = useAppState(({ vehiclePhotoPaths }) => {
    if ('photoUri' in source) return source.photoUri;
    const photoPath = vehiclePhotoPaths[source.vehicle.id];
    return photoPath ? fileStore.getDocumentUri(photoPath) : null;
  });
  return usePhotoSource(photoUri);
}

function VehiclePhoto({ photo, width }: { photo: PhotoSource; width: number }): ReactNode {
  const borderRadius = Math.min(RADIUS.card, width / 12);
  return (
    <Photo
      aria-hidden
      source={photo}
      contentFit="cover"
      style={{ width, height: width / PHOTO_ASPECT_RATIO, borderRadius }}
    />
  );
}

/** The owner's photo of a vehicle, or its drawing when there is no readable photo. It is hidden from screen readers. */
export function VehiclePicture({ width, ...source }: PictureSource & { width: number }): ReactNode {
  const photo = useVehiclePhoto(source);
  if (photo) return <VehiclePhoto photo={photo} width={width} />;
  return <VehicleDrawing bodyType={source.vehicle.bodyType} color={source.vehicle.color} width={width} />;
}

/** The blank part of the drawing above each roof, as a fraction of the drawing's width. */
const TOP_INSETS: Record<BodyType, number> = {
  sedan: 0.09,
  hatchback: 0.07,
  wagon: 0.07,
  suv: 0.04,
  pickup: 0.04,
  van: 0,
  motorcycle: 0,
};

interface HeroProps {
  maxDrawingWidth: number;
  /** Keeps the blank space above the roof, so that a change of body type does not move the content below. */
  hasFixedHeight?: boolean;
}

/** The large picture at the top of a screen. A photo fills the content's width, and a drawing has a glow in its color. */
export function VehicleHero({
  maxDrawingWidth,
  hasFixedHeight = false,
  ...source
}: PictureSource & HeroProps): ReactNode {
  const { bodyType, color } = source.vehicle;
  const photo = useVehiclePhoto(source);
  const contentWidth = useWindowDimensions().width - 2 * SPACING.large;
  const drawingWidth = Math.min(maxDrawingWidth, contentWidth - SPACING.large);
  return (
    <View style={styles.hero}>
      {photo ? (
        <VehiclePhoto photo={photo} width={Math.min(MAX_HERO_PHOTO_WIDTH, contentWidth)} />
      ) : (
        <>
          <RadialFill color={VEHICLE_PAINTS[color].base} />
          <View style={{ marginTop: hasFixedHeight ? 0 : -TOP_INSETS[bodyType] * drawingWidth }}>
            <VehicleDrawing bodyType={bodyType} color={color} width={drawingWidth} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginHorizontal: -SPACING.large, pointerEvents: 'none' },
});
