import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { RadialFill } from '../../components/GradientFill';
import { Tag, TagRow, type TagProps } from '../../components/Tag';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { VEHICLE_PAINTS } from '../../domain/vehicles/drawing/paints';
import { formatVehicleModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { useFuelLabels } from '../fuel/useFuelLabels';

interface VehicleCardProps {
  vehicle: Vehicle;
  isActive: boolean;
  reminderTag?: TagProps;
}

export function VehicleCard({ vehicle, isActive, reminderTag }: VehicleCardProps): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const { formatNumber } = useFormatter();
  const isSingleColumn = useIsSingleColumnLayout();
  const illustrationWidth = useIsNarrowLayout() ? 116 : 160;
  return (
    <Card isHighlighted={isActive}>
      <View style={styles.backdrop}>
        <RadialFill color={VEHICLE_PAINTS[vehicle.color].base} />
      </View>
      <View style={!isSingleColumn && styles.row}>
        <AppText variant="heading" numberOfLines={2} style={!isSingleColumn && styles.details}>
          {vehicle.nickname}
        </AppText>
        {isActive && <Tag label="Active" color="accentText" />}
        {vehicle.archivedAt !== null && <Tag label="Archived" color="textMuted" />}
      </View>
      <View style={[styles.row, styles.body]}>
        <View style={styles.details}>
          <AppText variant="caption" numberOfLines={2}>
            {formatVehicleModel(vehicle)}
          </AppText>
          {vehicle.odometer !== null && (
            <Figure value={formatNumber(vehicle.odometer)} unit={vehicle.odometerUnit} />
          )}
        </View>
        {!isSingleColumn && (
          <VehicleDrawing bodyType={vehicle.bodyType} color={vehicle.color} width={illustrationWidth} />
        )}
      </View>
      <TagRow>
        <Tag label={formatFuelType(vehicle.fuelType)} color="textMuted" />
        {vehicle.plate !== null && <Tag label={vehicle.plate} color="textMuted" />}
        {reminderTag && <Tag {...reminderTag} />}
      </TagRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: '-45%', bottom: '-55%', left: '30%', right: '-25%' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  body: { marginBottom: SPACING.medium },
  details: { flex: 1, gap: SPACING.medium },
});
