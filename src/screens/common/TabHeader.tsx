import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useActiveVehicle } from '../../hooks/useAppState';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { VehiclePicture } from '../vehicles/VehiclePicture';
import { VehicleSwitcherSheet, type AllVehiclesOption } from '../vehicles/VehicleSwitcherSheet';

/** A tab's title and the vehicle switcher. */
export function TabHeader({
  title,
  allVehiclesOption,
}: {
  title: string;
  allVehiclesOption?: AllVehiclesOption;
}): ReactNode {
  const styles = useStyles();
  const vehicle = useActiveVehicle();
  const isNarrow = useIsNarrowLayout();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const selectionLabel = allVehiclesOption?.isSelected ? 'All vehicles' : (vehicle?.nickname ?? 'Vehicles');

  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={isNarrow ? 'heading' : 'title'}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {title}
      </AppText>
      <Touchable
        accessibilityLabel={`Switch vehicle, ${selectionLabel}`}
        onPress={() => setIsSwitcherOpen(true)}
        style={styles.switcher}
      >
        {vehicle && !allVehiclesOption?.isSelected && !isNarrow ? (
          <VehiclePicture vehicle={vehicle} width={44} />
        ) : (
          <Icon name="car-side" color="accentText" size={14} />
        )}
        <AppText
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.selection}
        >
          {selectionLabel}
        </AppText>
        <Icon name="chevron-down" color="textMuted" size={11} />
      </Touchable>
      {isSwitcherOpen && (
        <VehicleSwitcherSheet
          allVehiclesOption={allVehiclesOption}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.medium,
  },
  switcher: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selection: { flexShrink: 1 },
}));
