import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { listDueStatuses } from '../../db/maintenance/reminderRepository';
import { DUE_STATE_LABELS, type DueStatus } from '../../domain/maintenance/dueStatus';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useNotificationStatus } from '../../hooks/useNotificationStatus';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { PlanInvitation } from '../plan/PlanInvitation';
import { ReminderCard } from './ReminderCard';

function NotificationsOffBanner(): ReactNode {
  const { areNotificationsOff, isPermissionDenied, enableNotifications } = useNotificationStatus();
  if (!areNotificationsOff) return null;
  return (
    <View style={styles.item}>
      <Banner
        icon="bell-slash"
        color="warning"
        title="Notifications off"
        message="Reminders only show here."
        action={{ label: isPermissionDenied ? 'Open Settings' : 'Turn on', onPress: enableNotifications }}
      />
    </View>
  );
}

function DueStatusList({ vehicle, statuses }: { vehicle: Vehicle; statuses: DueStatus[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenList
      data={statuses}
      keyExtractor={({ reminder }) => reminder.id}
      ListHeaderComponent={NotificationsOffBanner}
      ListFooterComponent={
        <Button
          label="Add reminder"
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('ReminderForm', { vehicleId: vehicle.id })}
        />
      }
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {item.state !== statuses[index - 1]?.state && (
            <SectionHeader title={DUE_STATE_LABELS[item.state]} />
          )}
          <ReminderCard vehicle={vehicle} status={item} />
        </View>
      )}
    />
  );
}

export function ReminderList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const today = useToday();
  const query = useQuery(useCallback((sql) => listDueStatuses(sql, vehicle, today), [vehicle, today]));
  return (
    <QueryView query={query}>
      {(statuses) =>
        statuses.length === 0 ? (
          <PlanInvitation vehicle={vehicle} />
        ) : (
          <DueStatusList vehicle={vehicle} statuses={statuses} />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.small, paddingBottom: SPACING.medium },
});
