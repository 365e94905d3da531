import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RadialFill } from '../../components/GradientFill';
import { VEHICLE_PAINTS } from '../../domain/vehicles/drawing/paints';
import type { BodyType } from '../../domain/vehicles/vehicle';
import { SPACING } from '../../theme/metrics';
import { PhotoOrDrawing, type VehicleAppearance } from './VehiclePicture';

// Limits the picture in a short window, so that the content below it stays in view.
const MAX_WIDTH_PER_WINDOW_HEIGHT = 0.43;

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

interface VehicleHeroProps extends VehicleAppearance {
  maxDrawingWidth: number;
  /** Keeps the blank space above the roof, so that a change of body type does not move the content below. */
  hasFixedHeight?: boolean;
}

/** The large picture at the top of a screen. A drawing has a glow in the vehicle's color. */
export function VehicleHero({
  vehicle,
  photo,
  maxDrawingWidth,
  hasFixedHeight = false,
}: VehicleHeroProps): ReactNode {
  const windowSize = useWindowDimensions();
  const maxWidth = Math.min(
    windowSize.width - 2 * SPACING.large,
    windowSize.height * MAX_WIDTH_PER_WINDOW_HEIGHT,
  );
  const width = photo ? maxWidth : Math.min(maxWidth, maxDrawingWidth);
  const topInset = photo || hasFixedHeight ? 0 : TOP_INSETS[vehicle.bodyType] * width;
  return (
    <View style={styles.hero}>
      {!photo && <RadialFill color={VEHICLE_PAINTS[vehicle.color].base} />}
      <View style={{ marginTop: -topInset }}>
        <PhotoOrDrawing vehicle={vehicle} photo={photo} width={width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginHorizontal: -SPACING.large, pointerEvents: 'none' },
});
