import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { LICENSE_PLATE_COLORS } from '../theme/palettes';
import { AppText } from './AppText';

/** A registration number on a white plate, as tall as a `Tag`. */
export function LicensePlate({ plate }: { plate: string }): ReactNode {
  return (
    <View style={styles.plate}>
      <AppText variant="label" numberOfLines={1} style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: LICENSE_PLATE_COLORS.border,
    backgroundColor: LICENSE_PLATE_COLORS.background,
  },
  text: { color: LICENSE_PLATE_COLORS.text },
});
