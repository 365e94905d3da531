import { use, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { listDueStatuses } from '../../db/maintenance/reminderRepository';
import { describeRemainder, formatRemainder } from '../../domain/maintenance/dueDescription';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getTint } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { getMaintenanceIcon } from '../maintenance/reminderAppearance';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingText } from './DrivingText';

/** The vehicle's most urgent reminder, if it is due soon or overdue. It has no action. */
export function DrivingReminder({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { isCompact, isLandscape } = use(DrivingLayoutContext);
  const palette = usePalette();
  const formatter = useFormatter();
  const today = useToday();
  const query = useQuery(useCallback((sql) => listDueStatuses(sql, vehicle, today), [vehicle, today]));
  const status = query.status === 'loaded' ? query.data[0] : undefined;
  if (!status || !['overdue', 'dueSoon'].includes(status.state)) return null;

  const { title } = status.reminder;
  const color = status.state === 'overdue' ? 'danger' : 'warning';
  const remainder = describeRemainder(status, vehicle.odometerUnit, formatter);
  return (
    <View
      accessible
      style={[
        styles.row,
        !isCompact && !isLandscape && styles.tallRow,
        { backgroundColor: getTint(palette[color]) },
      ]}
    >
      <View style={isLandscape ? styles.landscapeIcon : styles.icon}>
        <Icon name={getMaintenanceIcon(title)} color={color} size={isLandscape ? 26 : 34} />
      </View>
      <View style={[styles.text, isLandscape && styles.landscapeText]}>
        <DrivingText size="caption" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </DrivingText>
        <DrivingText size="caption" color={color}>
          {formatRemainder(remainder)}
        </DrivingText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.small,
    paddingRight: SPACING.large,
    borderRadius: RADIUS.card,
  },
  tallRow: { paddingVertical: SPACING.medium },
  icon: { width: '30%', alignItems: 'center' },
  landscapeIcon: { paddingHorizontal: SPACING.large },
  text: { flex: 1 },
  landscapeText: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.large },
  title: { flexShrink: 1 },
});
