import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { listDueStatuses } from '../../db/maintenance/reminderRepository';
import { DUE_STATE_LABELS, type DueStatus } from '../../domain/maintenance/dueStatus';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { PlanInvitation } from '../plan/PlanInvitation';
import { ActionBar } from './ActionBar';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { ReminderCard } from './ReminderCard';

function ListHeader({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const routeParams = { vehicleId: vehicle.id };
  return (
    <View style={styles.header}>
      {isUnarchived(vehicle) ? (
        <NotificationsOffBanner />
      ) : (
        <Banner
          icon="archive"
          color="info"
          title="Archived"
          message="These reminders send no notifications."
        />
      )}
      <ActionBar>
        <TextButton
          label="Add reminder"
          icon="plus"
          onPress={() => navigation.navigate('ReminderForm', routeParams)}
        />
        <TextButton
          label="Maintenance plan"
          icon="tasks"
          onPress={() => navigation.navigate('MaintenancePlan', routeParams)}
        />
      </ActionBar>
    </View>
  );
}

function DueStatusList({ vehicle, statuses }: { vehicle: Vehicle; statuses: DueStatus[] }): ReactNode {
  return (
    <ScreenList
      data={statuses}
      keyExtractor={({ reminder }) => reminder.id}
      ListHeaderComponent={<ListHeader vehicle={vehicle} />}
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
  header: { gap: SPACING.small },
  item: { gap: SPACING.small, paddingBottom: SPACING.medium },
});
