import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import type { SpendingSummary } from '../../domain/expenses/spendingSummary';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { getCategoryAppearance } from './categoryAppearance';

export function CategoryBreakdown({
  summary,
  vehicle,
}: {
  summary: SpendingSummary;
  vehicle: Vehicle | null;
}): ReactNode {
  const { formatAmount } = useFormatter();
  return (
    <Card>
      <SectionHeader title="By category" />
      {summary.categoryTotals.map((total) => {
        const { label, color } = getCategoryAppearance(total.category, vehicle && getStoredUnit(vehicle));
        const fraction = total.amountHundredths / summary.total.amountHundredths;
        return (
          <View key={total.category} accessible style={styles.category}>
            <View style={styles.labels}>
              <AppText variant="strong">{label}</AppText>
              <AppText variant="caption" style={styles.share}>
                {fraction < 0.01 ? '<1' : Math.round(fraction * 100)}%
              </AppText>
              <AppText variant="strong">{formatAmount(total)}</AppText>
            </View>
            <ProgressBar fraction={fraction} color={color} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  category: { gap: 5, marginTop: SPACING.medium },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small },
  share: { flexGrow: 1 },
});
