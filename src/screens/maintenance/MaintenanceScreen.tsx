import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTabVehicle } from '../../hooks/useTabVehicle';
import type { MaintenanceSegment, TabParams } from '../../navigation/routes';
import { NoVehicleState } from '../common/NoVehicleState';
import { TabHeader } from '../common/TabHeader';
import { ReminderList } from './ReminderList';
import { ServiceHistory } from './ServiceHistory';

const SEGMENT_OPTIONS: Option<MaintenanceSegment>[] = [
  { value: 'reminders', label: 'Reminders' },
  { value: 'history', label: 'Service history' },
];

export function MaintenanceScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Maintenance'>): ReactNode {
  const vehicle = useTabVehicle();
  const segment = route.params?.segment ?? 'reminders';
  const Content = segment === 'reminders' ? ReminderList : ServiceHistory;

  const header = (
    <>
      <TabHeader title="Maintenance" />
      {vehicle && (
        <SegmentedControl
          label="View"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      )}
    </>
  );

  return (
    <Screen header={header} isScrollable={!vehicle} hasTabBar>
      {vehicle ? (
        <Content key={vehicle.id} vehicle={vehicle} />
      ) : (
        <NoVehicleState message="Add a vehicle to be reminded of its services and renewals." />
      )}
    </Screen>
  );
}
