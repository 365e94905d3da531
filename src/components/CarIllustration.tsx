import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { VehicleColor } from '../domain/vehicles/vehicle';
import { VEHICLE_PAINT_COLORS } from '../theme/palettes';

const BODY_PATH =
  'M6 50c0-9 2-17 7-19l20-4C47 15 60 8 82 8h16c16 0 29 8 44 20 24 2 43 7 50 13 3 3 4 9 3 15 0 3-2 5-6 5H13c-5 0-7-4-7-11z';
const SILL_PATH = 'M6 50h189v6c0 3-2 5-6 5H13c-5 0-7-4-7-11z';
const WINDOWS_PATH = 'M46 28c10-9 20-14 35-15v16zM86 13h12c12 0 22 6 34 17l-46-1z';
const BELTLINE_PATH = 'M20 36l150 2';
const HEADLIGHT_PATH = 'M178 38c6 1 11 3 14 6l-13-1z';
const TAILLIGHT_PATH = 'M8 37l11-1-2 5H7z';
const WHEEL_X_POSITIONS = [46, 156];

export function CarIllustration({ color, width }: { color: VehicleColor; width: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.38} viewBox="0 0 200 76">
        <Ellipse cx={100} cy={71} rx={94} ry={4} fill="#000000" opacity={0.28} />
        <Path d={BODY_PATH} fill={VEHICLE_PAINT_COLORS[color]} />
        <Path d={SILL_PATH} fill="#000000" opacity={0.2} />
        <Path d={WINDOWS_PATH} fill="#0D1527" opacity={0.85} />
        <Path d={BELTLINE_PATH} stroke="#FFFFFF" opacity={0.27} />
        <Path d={HEADLIGHT_PATH} fill="#FEF3C7" />
        <Path d={TAILLIGHT_PATH} fill="#EF4444" />
        {WHEEL_X_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={57} r={15} fill="#0A0F1C" />
            <Circle cx={x} cy={57} r={5.75} fill="none" stroke="#94A3B8" strokeWidth={5.5} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
