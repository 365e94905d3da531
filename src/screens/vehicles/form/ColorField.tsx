import { useId, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Circle, Defs, LinearGradient, Stop, Svg } from 'react-native-svg';
import { Touchable } from '../../../components/Touchable';
import { capitalizeText } from '../../../domain/common/text';
import { VEHICLE_PAINTS } from '../../../domain/vehicles/drawing/paints';
import { VEHICLE_COLORS, type VehicleColor } from '../../../domain/vehicles/vehicle';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { useIsNarrowLayout } from '../../../theme/useScaledWidth';
import type { VehicleForm } from './useVehicleForm';

const SWATCH_RADIUS = 17;

function Swatch({ color }: { color: VehicleColor }): ReactNode {
  const gradientId = useId();
  const { light, base, dark } = VEHICLE_PAINTS[color];
  return (
    <Svg width={2 * SWATCH_RADIUS} height={2 * SWATCH_RADIUS}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={light} />
          <Stop offset={0.5} stopColor={base} />
          <Stop offset={1} stopColor={dark} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={SWATCH_RADIUS}
        cy={SWATCH_RADIUS}
        r={SWATCH_RADIUS - 0.5}
        fill={`url(#${gradientId})`}
        stroke={dark}
        strokeOpacity={0.4}
      />
    </Svg>
  );
}

export function ColorField({ control }: Pick<VehicleForm, 'control'>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { field } = useController({ control, name: 'color' });
  return (
    <View role="radiogroup" aria-label="Color" style={[styles.group, isNarrow && styles.narrowGroup]}>
      {VEHICLE_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === field.value}
          accessibilityLabel={capitalizeText(color)}
          onPress={() => field.onChange(color)}
          style={[styles.option, color === field.value && styles.selectedOption]}
        >
          <Swatch color={color} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The negative margin lets the seven touch targets fit a window that is 320 wide.
  narrowGroup: { marginHorizontal: -10 },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedOption: { borderWidth: 2, borderColor: palette.text },
}));
