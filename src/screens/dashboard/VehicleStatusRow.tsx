import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LicensePlate } from '../../components/LicensePlate';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useUnarchivedVehicles } from '../../hooks/useAppState';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useAppNavigation } from '../../navigation/routes';
import { DUE_STATE_COLORS } from '../maintenance/reminderAppearance';
import { listDueTags, useDueCounts, type DueCounts } from '../vehicles/useDueCounts';

/** Returns `Weekend: 1 overdue`, or the number of `vehicles` when there are several. */
function describeOverdueVehicles(vehicles: Vehicle[], dueCounts: Record<string, DueCounts>): string {
  if (vehicles.length > 1) return `${vehicles.length} other vehicles overdue`;
  return vehicles.map(({ id, nickname }) => `${nickname}: ${dueCounts[id]?.overdue} overdue`).join();
}

/** The plate, the vehicle's due counts, and a link to any other vehicle with an overdue reminder. */
export function VehicleStatusRow({ vehicle, plate }: { vehicle: Vehicle; plate: string | null }): ReactNode {
  const navigation = useAppNavigation();
  const saveSettings = useSaveSettings();
  const dueCounts = useDueCounts(vehicle.id);
  const dueTags = listDueTags(dueCounts[vehicle.id]);
  const overdueVehicles = useUnarchivedVehicles().filter(
    ({ id }) => id !== vehicle.id && dueCounts[id]?.overdue,
  );
  const overdueText = describeOverdueVehicles(overdueVehicles, dueCounts);

  function openReminders(): void {
    navigation.navigate('Tabs', { screen: 'Maintenance', params: { segment: 'reminders' } });
  }

  async function openOverdueVehicles(): Promise<void> {
    if (overdueVehicles.length > 1) return navigation.navigate('Vehicles');
    await saveSettings({ activeVehicleId: overdueVehicles[0]?.id });
  }

  // The row keeps its height while the counts load, so that the widgets below it do not move.
  const isLoaded = vehicle.id in dueCounts;
  if (isLoaded && plate === null && dueTags.length === 0 && overdueVehicles.length === 0) return null;
  return (
    <View style={styles.row}>
      {plate !== null && (
        <View style={styles.item}>
          <LicensePlate plate={plate} />
        </View>
      )}
      {dueTags.map((tag) => (
        <Touchable key={tag.label} accessibilityLabel={tag.label} onPress={openReminders} style={styles.item}>
          <Tag {...tag} />
        </Touchable>
      ))}
      {overdueVehicles.length > 0 && (
        <Touchable accessibilityLabel={overdueText} onPress={openOverdueVehicles} style={styles.item}>
          <Tag label={`${overdueText} ›`} color={DUE_STATE_COLORS.overdue} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the tags, and extend into the gaps above and below the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 34,
    marginVertical: -5,
  },
  item: { maxWidth: '100%', paddingVertical: 11, marginVertical: -5 },
});
