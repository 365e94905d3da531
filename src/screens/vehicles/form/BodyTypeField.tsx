import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { VehicleDrawing } from '../../../components/VehicleDrawing';
import { BODY_TYPE_LABELS, BODY_TYPES, type BodyType } from '../../../domain/vehicles/vehicle';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import type { VehicleForm } from './useVehicleForm';

/** A scrolling row of drawings, of which the selected one has the vehicle's color. */
export function BodyTypeField({ control }: Pick<VehicleForm, 'control'>): ReactNode {
  const styles = useStyles();
  const { field } = useController({ control, name: 'bodyType' });
  const color = useWatch({ control, name: 'color' });
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = BODY_TYPES.indexOf(field.value);

  // A stored vehicle or a decoded VIN can select an option that is out of view.
  useEffect(() => {
    const selectedCenter = (contentWidth * (selectedIndex + 0.5)) / BODY_TYPES.length;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [contentWidth, selectedIndex, windowWidth]);

  function renderOption(bodyType: BodyType): ReactNode {
    const isSelected = bodyType === field.value;
    return (
      <Touchable
        key={bodyType}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={BODY_TYPE_LABELS[bodyType]}
        onPress={() => field.onChange(bodyType)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <VehicleDrawing bodyType={bodyType} color={isSelected ? color : 'silver'} width={62} />
        <AppText variant="small" color={isSelected ? 'accentText' : 'textMuted'}>
          {BODY_TYPE_LABELS[bodyType]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Body type" style={styles.group}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={(width) => setContentWidth(width)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {BODY_TYPES.map(renderOption)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { marginHorizontal: -SPACING.large },
  content: { gap: 6, paddingHorizontal: SPACING.large },
  option: {
    alignItems: 'center',
    padding: 5,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedOption: { padding: 4, borderWidth: 2, borderColor: palette.accent },
}));
