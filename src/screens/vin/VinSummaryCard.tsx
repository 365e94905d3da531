import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Tag, TagRow } from '../../components/Tag';
import { useAnnouncement } from '../../components/useAnnouncement';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { joinDetails } from '../../domain/common/text';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { requiresCheckDigit } from '../../domain/vin/vinOrigin';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { ModelYearChoice } from './ModelYearChoice';
import { formatDecodedVehicle } from './vinPresentation';

interface VinSummaryCardProps {
  decode: VinDecode;
  onSelectYear: (year: number) => void;
  children: ReactNode;
}

function describeUnverifiedCheckDigit({ vin, checkDigitOk }: VinDecode): string {
  if (checkDigitOk)
    return 'This VIN needs no check digit, so typos can’t be detected. Compare it with the label.';
  return requiresCheckDigit(vin)
    ? 'A character is probably mistyped. Compare it with the label. You can still use this VIN.'
    : 'Many makers outside North America don’t use a check digit. You can still use this VIN.';
}

/** The vehicle that a VIN names and the result of its checks, above `children`. */
export function VinSummaryCard({ decode, onSelectYear, children }: VinSummaryCardProps): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const { modelYear, fuelType, bodyType, checkDigitOk, isCheckDigitExpected } = decode;
  const isCheckDigitVerified = checkDigitOk && isCheckDigitExpected;
  const isNarrow = useIsNarrowLayout();
  const overline = joinDetails([modelYear?.toString(), fuelType && formatFuelType(fuelType)]);
  const title = formatDecodedVehicle({ ...decode, modelYear: null });
  useAnnouncement(`Valid VIN, ${title}`);

  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.header}>
          <View accessible style={styles.title}>
            {overline ? <AppText variant="label">{overline}</AppText> : null}
            <AppText variant="heading">{title}</AppText>
          </View>
          {!isNarrow && <VehicleDrawing bodyType={bodyType ?? 'sedan'} color="silver" width={112} />}
        </View>
        <TagRow>
          <Tag icon="check" color="success" label="Valid VIN" />
          {isCheckDigitVerified && <Tag icon="check" color="success" label="Check digit OK" />}
          {!checkDigitOk && (
            <Tag icon="exclamation-triangle" color="warning" label="Check digit doesn’t match" />
          )}
        </TagRow>
        {!isCheckDigitVerified && <Footnote text={describeUnverifiedCheckDigit(decode)} />}
        <ModelYearChoice decode={decode} onSelect={onSelectYear} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1, gap: 2 },
});
