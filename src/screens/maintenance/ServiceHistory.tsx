import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { listServiceVisits } from '../../db/maintenance/serviceRecordRepository';
import { getYear } from '../../domain/common/calendarDate';
import { joinDetails } from '../../domain/common/text';
import { formatVisitTitle, type ServiceVisit } from '../../domain/maintenance/serviceRecord';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { getMaintenanceIcon } from './reminderAppearance';

function RecordRow({ vehicle, record }: { vehicle: Vehicle; record: ServiceVisit }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDistance, formatMoney, formatDay } = useFormatter();
  return (
    <ListRow
      title={formatVisitTitle(record)}
      caption={joinDetails([
        formatDay(record.date),
        record.odometer !== null && formatDistance(record.odometer, vehicle.odometerUnit),
      ])}
      amount={record.cost ? formatMoney(record.cost) : undefined}
      icon={getMaintenanceIcon(formatVisitTitle(record))}
      color="service"
      trailing={null}
      onPress={() =>
        navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, serviceRecordId: record.id })
      }
    />
  );
}

export function ServiceHistory({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const vehicleId = vehicle.id;
  const { query, loadNextPage } = usePagedQuery(
    useCallback(
      (sql, page) => listServiceVisits(sql, { vehicleId, searchText }, page),
      [vehicleId, searchText],
    ),
  );

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      title="No matching service"
      message="Try another word from the title or the notes."
    />
  ) : (
    <EmptyState
      picture="serviceHistory"
      title="No service history yet"
      message="Work that you mark done is kept here. You can add earlier work too."
      action={{
        label: 'Add service record',
        icon: 'plus',
        onPress: () => navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id }),
      }}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search service history" onSearch={setSearchText} />
      </View>
      <QueryView query={query}>
        {(records) =>
          records.length === 0 ? (
            <ScreenScrollView>{emptyState}</ScreenScrollView>
          ) : (
            <SectionedList
              items={records}
              getItemKey={({ id }) => id}
              getSectionKey={({ date }) => String(getYear(date))}
              getSectionHeader={(year) => ({ title: year })}
              renderRow={(record) => <RecordRow vehicle={vehicle} record={record} />}
              scrollResetKey={searchText}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
});
