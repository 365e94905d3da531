import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { splitVin, type VinSections } from '../../domain/vin/vinFormat';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';

const SECTIONS: { name: keyof VinSections; label: string; color: ColorName }[] = [
  { name: 'maker', label: 'Maker', color: 'accentText' },
  { name: 'descriptor', label: 'Model', color: 'info' },
  { name: 'checkDigit', label: 'Check', color: 'success' },
  { name: 'yearCode', label: 'Year', color: 'insurance' },
  { name: 'plant', label: 'Plant', color: 'toll' },
  { name: 'serial', label: 'Serial', color: 'textMuted' },
];

export function VinBreakdown({ vin, hasYear }: { vin: string; hasYear: boolean }): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrowLayout();
  const sections = splitVin(vin);
  return (
    <View style={styles.row}>
      {SECTIONS.map(({ name, label, color }) => (
        <View key={name} accessible style={styles.section}>
          <AppText variant={isNarrow ? 'captionStrong' : 'subheading'} style={!isNarrow && styles.spacedText}>
            {sections[name]}
          </AppText>
          <View style={[styles.underline, { backgroundColor: palette[color] }]} />
          <AppText variant="small" color={color}>
            {name === 'yearCode' && !hasYear ? 'Other' : label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tiny, rowGap: SPACING.small },
  section: { flexGrow: 1, alignItems: 'center', gap: SPACING.tiny },
  spacedText: { letterSpacing: 1 },
  underline: { alignSelf: 'stretch', height: 3, borderRadius: RADIUS.pill },
});
