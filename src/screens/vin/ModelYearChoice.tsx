import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { SPACING } from '../../theme/metrics';

interface ModelYearChoiceProps {
  decode: VinDecode;
  onSelect: (year: number) => void;
}

/** Offers both years that the VIN's year code can mean, and renders nothing when only one is possible. */
export function ModelYearChoice({ decode, onSelect }: ModelYearChoiceProps): ReactNode {
  const { modelYear, alternativeYear } = decode;
  if (alternativeYear === null) return null;
  const years = [modelYear, alternativeYear].map(String).sort();
  return (
    <View style={styles.choice}>
      <AppText variant="captionStrong">This VIN fits two model years</AppText>
      <SegmentedControl
        label="Model year"
        options={years.map((year) => ({ value: year, label: year }))}
        value={String(modelYear)}
        onChange={(year) => onSelect(Number(year))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACING.small } });
