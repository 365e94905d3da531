import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { getGradientStops, VEHICLE_PAINTS } from '../domain/vehicles/drawing/paints';
import { CANVAS, type DrawingLayer } from '../domain/vehicles/drawing/shapes';
import { createVehicleLayers } from '../domain/vehicles/drawing/vehicleLayers';
import type { BodyType, VehicleColor } from '../domain/vehicles/vehicle';

interface VehicleDrawingProps {
  bodyType: BodyType;
  color: VehicleColor;
  /** The height is 0.42 times `width` for every body type. */
  width: number;
}

function renderGradients(color: VehicleColor, idPrefix: string): ReactElement[] {
  return Object.entries(getGradientStops(VEHICLE_PAINTS[color])).map(([name, stops]) => (
    <LinearGradient key={name} id={idPrefix + name} x1="0" y1="0" x2="0" y2="1">
      {stops.map((stop) => (
        <Stop key={stop.offset} offset={stop.offset} stopColor={stop.color} stopOpacity={stop.opacity ?? 1} />
      ))}
    </LinearGradient>
  ));
}

function renderLayer({ clipPath, shapes }: DrawingLayer, layerIndex: number, idPrefix: string): ReactNode {
  const paths = shapes.map(({ path, fill = 'none', gradient, ...strokeAndOpacity }, shapeIndex) => (
    <Path
      key={shapeIndex}
      d={path}
      fill={gradient ? `url(#${idPrefix}${gradient})` : fill}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...strokeAndOpacity}
    />
  ));
  if (!clipPath) return paths;
  return (
    <G key={layerIndex} clipPath={`url(#${idPrefix}clip${layerIndex})`}>
      {paths}
    </G>
  );
}

/** A decorative side view of a vehicle, hidden from screen readers. */
export function VehicleDrawing({ bodyType, color, width }: VehicleDrawingProps): ReactNode {
  const idPrefix = useId();
  const layers = createVehicleLayers(bodyType, color);
  const shadowRadius = bodyType === 'motorcycle' ? 180 : CANVAS.width / 2;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * CANVAS.height) / CANVAS.width}
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      >
        <Defs>
          {renderGradients(color, idPrefix)}
          <RadialGradient id={`${idPrefix}shadow`} cx="50%" cy="50%" r="50%">
            <Stop offset={0.5} stopColor="#000000" stopOpacity={0.55} />
            <Stop offset={1} stopColor="#000000" stopOpacity={0} />
          </RadialGradient>
          {layers.map(
            ({ clipPath }, layerIndex) =>
              clipPath && (
                <ClipPath key={layerIndex} id={`${idPrefix}clip${layerIndex}`}>
                  <Path d={clipPath} />
                </ClipPath>
              ),
          )}
        </Defs>
        <Ellipse
          cx={CANVAS.width / 2}
          cy={CANVAS.groundY}
          rx={shadowRadius}
          ry={11}
          fill={`url(#${idPrefix}shadow)`}
        />
        {layers.map((layer, layerIndex) => renderLayer(layer, layerIndex, idPrefix))}
      </Svg>
    </View>
  );
}
