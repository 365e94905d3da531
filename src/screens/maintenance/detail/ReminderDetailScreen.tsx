import { useCallback, useEffect, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { findReminderOverview, type ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import { useToday } from '../../../hooks/useAppState';
import { useQuery } from '../../../hooks/useQuery';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../common/QueryView';
import { StackHeader } from '../../common/StackHeader';
import { OdometerReviewBanner } from '../OdometerReviewBanner';
import { EarlierJobs } from './EarlierJobs';
import { ReminderActions } from './ReminderActions';
import { ReminderFacts } from './ReminderFacts';
import { ReminderGauge } from './ReminderGauge';

export function ReminderDetailScreen({ navigation, route }: ScreenProps<'ReminderDetail'>): ReactNode {
  const { vehicleId, reminderId } = route.params;
  const today = useToday();
  const query = useQuery(
    useCallback(
      (sql) => findReminderOverview(sql, vehicleId, reminderId, today),
      [vehicleId, reminderId, today],
    ),
  );
  const overview = query.status === 'loaded' ? query.data : undefined;
  const isDeleted = overview === null;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function openForm({ vehicle, document }: ReminderOverview): void {
    if (document) navigation.navigate('DocumentForm', { vehicleId: vehicle.id, documentId: document.id });
    else navigation.navigate('ReminderForm', { vehicleId: vehicle.id, reminderId });
  }

  const editButton = overview && (
    <IconButton
      icon="pen"
      accessibilityLabel={overview.document ? 'Edit document' : 'Edit reminder'}
      onPress={() => openForm(overview)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={overview?.status.reminder.title ?? ''} action={editButton} />}
      footer={overview && <ReminderActions {...overview} />}
    >
      <QueryView query={query}>
        {(data) =>
          data && (
            <>
              <ReminderGauge {...data} />
              {data.status.needsOdometerReview && (
                <OdometerReviewBanner vehicleId={data.vehicle.id} reminderId={reminderId} />
              )}
              <ReminderFacts {...data} />
              <EarlierJobs visits={data.visits} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
