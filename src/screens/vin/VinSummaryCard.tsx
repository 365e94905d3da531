import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { Tag, TagRow } from '../../components/Tag';
import { useAnnouncement } from '../../components/useAnnouncement';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { joinDetails } from '../../domain/common/text';
import { FUEL_TYPE_LABELS } from '../../domain/fuel/fuelType';
import type { VinDecode } from '../../domain/vin/decodeVin';
import { requiresCheckDigit } from '../../domain/vin/vinOrigin';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { formatDecodedVehicle } from './vinPresentation';

function describeCheckDigitMismatch(vin: string): string {
  return requiresCheckDigit(vin)
    ? 'A character is probably mistyped. Compare it with the label. You can still use this VIN.'
    : 'Many makers outside North America don’t use a check digit. You can still use this VIN.';
}

function VehicleIllustration({ isMotorcycle }: { isMotorcycle: boolean }): ReactNode {
  if (isMotorcycle) return <Icon name="motorcycle" color="textMuted" size={44} />;
  return <VehicleDrawing bodyType="sedan" color="silver" width={112} />;
}

/** The vehicle that a VIN names and the result of its checks, above `children`. */
export function VinSummaryCard({ decode, children }: { decode: VinDecode; children: ReactNode }): ReactNode {
  const { vin, modelYear, fuelType, checkDigitOk, isMotorcycle } = decode;
  const isNarrow = useIsNarrowLayout();
  const overline = joinDetails([modelYear?.toString(), fuelType && FUEL_TYPE_LABELS[fuelType]]);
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
          {!isNarrow && <VehicleIllustration isMotorcycle={isMotorcycle} />}
        </View>
        <TagRow>
          <Tag icon="check" color="success" label="Valid VIN" />
          {checkDigitOk ? (
            <Tag icon="check" color="success" label="Check digit OK" />
          ) : (
            <Tag icon="exclamation-triangle" color="warning" label="Check digit doesn’t match" />
          )}
        </TagRow>
        {!checkDigitOk && <Footnote text={describeCheckDigitMismatch(vin)} />}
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
