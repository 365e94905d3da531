import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { useFillPalette } from '../../theme/theme';
import { AppText } from '../AppText';

export interface LegendItem {
  label: string;
  color: ColorName;
}

/** Names the colors of a chart. Screen readers skip it, so the chart's summary must contain the labels. */
export function ChartLegend({ items }: { items: LegendItem[] }): ReactNode {
  const palette = useFillPalette();
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, color }) => (
        <View key={color} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
          <AppText variant="small" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.medium,
    rowGap: SPACING.tiny,
    marginTop: SPACING.small,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
