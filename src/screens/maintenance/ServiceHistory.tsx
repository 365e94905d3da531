import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import {
  hasServiceRecord,
  listTimelineVisits,
  listYearTotals,
} from '../../db/maintenance/serviceHistoryQueries';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { ActionBar } from './ActionBar';
import { Timeline } from './history/Timeline';

interface HistoryToolbarProps {
  vehicleId: string;
  onSearch: (searchText: string) => void;
}

function HistoryToolbar({ vehicleId, onSearch }: HistoryToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch(): void {
    setIsSearching(false);
    onSearch('');
  }

  if (isSearching) {
    return (
      <View style={styles.searchBar}>
        <View style={styles.searchField}>
          <SearchField label="Search service history" autoFocus onSearch={onSearch} />
        </View>
        <IconButton icon="times" accessibilityLabel="Close search" onPress={closeSearch} />
      </View>
    );
  }
  return (
    <ActionBar>
      <TextButton
        label="Log service"
        icon="plus"
        onPress={() => navigation.navigate('ServiceRecordForm', { vehicleId })}
      />
      <TextButton
        label="Report"
        accessibilityLabel="Service report"
        icon="file-pdf"
        onPress={() => navigation.navigate('ServiceReport', { vehicleId })}
      />
      <TextButton label="Search" icon="search" onPress={() => setIsSearching(true)} />
    </ActionBar>
  );
}

function EmptyHistory({ vehicleId }: { vehicleId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        picture="serviceHistory"
        title="No service history yet"
        message="Work that you mark done is kept here. You can add earlier work too."
        action={{
          label: 'Log service',
          icon: 'plus',
          onPress: () => navigation.navigate('ServiceRecordForm', { vehicleId }),
        }}
      />
    </ScreenScrollView>
  );
}

function SearchableHistory({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const vehicleId = vehicle.id;
  const totalsQuery = useQuery(
    useCallback((sql) => listYearTotals(sql, { vehicleId, searchText }), [vehicleId, searchText]),
  );
  const { query, loadNextPage } = usePagedQuery(
    useCallback(
      (sql, page) => listTimelineVisits(sql, { vehicleId, searchText }, page),
      [vehicleId, searchText],
    ),
  );

  return (
    <>
      <View style={styles.toolbar}>
        <HistoryToolbar vehicleId={vehicleId} onSearch={setSearchText} />
      </View>
      <QueryView query={query}>
        {(visits) =>
          visits.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon="search"
                title="No matching service"
                message="Try another word from a job, the workshop or the notes."
              />
            </ScreenScrollView>
          ) : (
            <Timeline
              vehicle={vehicle}
              visits={visits}
              totals={totalsQuery.status === 'loaded' ? totalsQuery.data : []}
              scrollResetKey={searchText}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
    </>
  );
}

/** Fills a `Screen` that is not scrollable. */
export function ServiceHistory({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const vehicleId = vehicle.id;
  const query = useQuery(useCallback((sql) => hasServiceRecord(sql, vehicleId), [vehicleId]));
  return (
    <QueryView query={query}>
      {(hasRecord) =>
        hasRecord ? <SearchableHistory vehicle={vehicle} /> : <EmptyHistory vehicleId={vehicleId} />
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.large },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingBottom: SPACING.medium,
  },
  searchField: { flex: 1 },
});
