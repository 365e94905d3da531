import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Touchable } from '../../components/Touchable';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { capitalizeText } from '../../domain/common/text';
import { VEHICLE_PAINTS } from '../../domain/vehicles/drawing/paints';
import { VEHICLE_COLORS } from '../../domain/vehicles/vehicle';
import type { VehicleDetails, VehicleFields } from '../../domain/vehicles/vehicleForm';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export function VehicleColorField({
  control,
}: {
  control: Control<VehicleFields, unknown, VehicleDetails>;
}): ReactNode {
  const styles = useStyles();
  const { field } = useController({ control, name: 'color' });
  return (
    <FieldFrame label="Color">
      <Card>
        <View style={styles.preview}>
          <VehicleDrawing bodyType="sedan" color={field.value} width={150} />
        </View>
        <View role="radiogroup" aria-label="Color" style={styles.swatches}>
          {VEHICLE_COLORS.map((color) => (
            <Touchable
              key={color}
              role="radio"
              aria-checked={color === field.value}
              accessibilityLabel={capitalizeText(color)}
              onPress={() => field.onChange(color)}
              style={[styles.target, color === field.value && styles.selectedTarget]}
            >
              <View style={[styles.swatch, { backgroundColor: VEHICLE_PAINTS[color].base }]} />
            </Touchable>
          ))}
        </View>
      </Card>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: { alignItems: 'center', marginBottom: SPACING.small },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selectedTarget: { borderColor: palette.text },
  swatch: { flex: 1, borderRadius: RADIUS.pill },
}));
