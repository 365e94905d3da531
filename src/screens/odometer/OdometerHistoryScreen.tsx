import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroupCell } from '../../components/ListGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { listSourcedReadings } from '../../db/odometer/odometerHistoryQuery';
import { getYear } from '../../domain/common/calendarDate';
import { addDistances, type ListedReading } from '../../domain/odometer/odometerHistory';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useVehicle } from '../../hooks/useAppState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { OdometerSummaryCard } from './OdometerSummaryCard';
import { ReadingRow } from './ReadingRow';

function isSameYear(reading: ListedReading, neighbor: ListedReading | undefined): boolean {
  return neighbor !== undefined && getYear(neighbor.date) === getYear(reading.date);
}

interface ReadingListProps {
  vehicle: Vehicle;
  readings: ListedReading[];
  onEndReached: () => void;
}

/** One card of rows a year. A restart also ends a card. */
function ReadingList({ vehicle, readings, onEndReached }: ReadingListProps): ReactNode {
  return (
    <ScreenList
      data={readings}
      keyExtractor={({ source, id }) => `${source}:${id}`}
      onEndReached={onEndReached}
      ListHeaderComponent={<OdometerSummaryCard vehicle={vehicle} />}
      renderItem={({ item, index }) => {
        const startsYear = !isSameYear(item, readings[index - 1]);
        const isRestart = item.mark === 'restart';
        return (
          <View>
            {startsYear && (
              <View style={styles.header}>
                <SectionHeader title={String(getYear(item.date))} />
              </View>
            )}
            <ListGroupCell
              isFirst={startsYear || readings[index - 1]?.mark === 'restart'}
              isLast={isRestart || !isSameYear(item, readings[index + 1])}
            >
              <ReadingRow vehicle={vehicle} reading={item} />
            </ListGroupCell>
            {isRestart && (
              <View style={styles.restart}>
                <Banner
                  icon="unlink"
                  color="info"
                  title="Odometer replaced or corrected"
                  message="No distance is counted across this break."
                />
              </View>
            )}
          </View>
        );
      }}
    />
  );
}

export function OdometerHistoryScreen({ navigation, route }: ScreenProps<'OdometerHistory'>): ReactNode {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const { query, loadNextPage } = usePagedQuery(
    useCallback((sql, page) => listSourcedReadings(sql, vehicleId, page), [vehicleId]),
  );

  function openForm(): void {
    navigation.navigate('OdometerForm', { vehicleId });
  }

  const addButton = vehicle && <IconButton icon="plus" accessibilityLabel="Add reading" onPress={openForm} />;
  return (
    <Screen
      header={<StackHeader title="Odometer history" subtitle={vehicle?.nickname} action={addButton} />}
      isScrollable={false}
    >
      {vehicle && (
        <QueryView query={query}>
          {(readings) =>
            readings.length > 0 ? (
              <ReadingList vehicle={vehicle} readings={addDistances(readings)} onEndReached={loadNextPage} />
            ) : (
              <ScreenScrollView>
                <EmptyState
                  picture="odometer"
                  title="No readings yet"
                  message="Readings that you enter here, with fuel or with a service appear in one history."
                  action={{ label: 'Add the first reading', icon: 'plus', onPress: openForm }}
                />
              </ScreenScrollView>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.medium, paddingBottom: SPACING.small },
  restart: { paddingVertical: SPACING.medium },
});
