import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { RadialFill } from '../../components/GradientFill';
import { LicensePlate } from '../../components/LicensePlate';
import { Tag, TagRow, type TagProps } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import { VEHICLE_PAINTS } from '../../domain/vehicles/drawing/paints';
import { formatVehicleModel, isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { listDueTags, type DueCounts } from './useDueCounts';
import { VehiclePicture } from './VehiclePicture';

interface VehicleCardProps {
  vehicle: Vehicle;
  isActive: boolean;
  /** Undefined for an archived vehicle, and while the counts load. */
  dueCounts: DueCounts | undefined;
  onPress: () => void;
}

function listStatusTags(vehicle: Vehicle, dueCounts: DueCounts | undefined): TagProps[] {
  if (!isUnarchived(vehicle)) return [{ label: 'Archived', color: 'textMuted' }];
  const dueTags = listDueTags(dueCounts);
  return dueCounts && dueTags.length === 0 ? [{ label: 'No reminders yet', color: 'textMuted' }] : dueTags;
}

export function VehicleCard({ vehicle, isActive, dueCounts, onPress }: VehicleCardProps): ReactNode {
  const { formatNumber, formatOdometer } = useFormatter();
  const isStacked = useIsSingleColumnLayout();
  const pictureWidth = useIsNarrowLayout() && !isStacked ? 132 : 192;
  const modelText = formatVehicleModel(vehicle);
  const tags = listStatusTags(vehicle, dueCounts);
  const label = joinLabels([
    vehicle.nickname,
    modelText,
    formatOdometer(vehicle),
    isActive && 'Active',
    vehicle.plate,
    ...tags.map((tag) => tag.label),
  ]);

  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <Card isHighlighted={isActive}>
        <View style={isStacked ? styles.stackedGlow : styles.glow}>
          <RadialFill color={VEHICLE_PAINTS[vehicle.color].base} />
        </View>
        <View style={[styles.body, isStacked ? styles.stack : styles.row]}>
          <View style={!isStacked && styles.details}>
            <AppText variant="heading" numberOfLines={2}>
              {vehicle.nickname}
            </AppText>
            {modelText ? (
              <AppText variant="caption" numberOfLines={2} style={styles.model}>
                {modelText}
              </AppText>
            ) : null}
            {vehicle.odometer !== null && (
              <Figure value={formatNumber(vehicle.odometer)} unit={vehicle.odometerUnit} maxFontSize={24} />
            )}
          </View>
          <VehiclePicture vehicle={vehicle} width={pictureWidth} />
        </View>
        <TagRow>
          {vehicle.plate !== null && <LicensePlate plate={vehicle.plate} />}
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
          {isActive && (
            <View style={!isStacked && styles.activeTag}>
              <Tag label="Active" color="accentText" icon="check" />
            </View>
          )}
        </TagRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: '-45%', bottom: '-55%', left: '20%', right: '-30%' },
  stackedGlow: { position: 'absolute', top: -60, left: -80, width: 380, height: 240 },
  body: { gap: SPACING.tiny, marginBottom: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { flexDirection: 'column-reverse' },
  details: { flex: 1 },
  model: { marginBottom: SPACING.small },
  activeTag: { marginLeft: 'auto' },
});
