import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { LicensePlate } from '../../../components/LicensePlate';
import { ListGroup } from '../../../components/ListGroup';
import { DetailRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { getVehicleProfile } from '../../../db/vehicles/vehicleProfileQuery';
import { toCalendarDate } from '../../../domain/common/calendarDate';
import { formatVehicleModel, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useToday, useVehicle } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
import { QueryView } from '../../common/QueryView';
import { StackHeader } from '../../common/StackHeader';
import { useFuelLabels } from '../../fuel/useFuelLabels';
import { VehicleFactList } from '../facts/VehicleFactList';
import { VehicleHero } from '../VehicleHero';
import { useVehiclePhoto } from '../VehiclePicture';
import { FigureGrid } from './FigureGrid';
import { SectionLinks } from './SectionLinks';
import { useVehicleActions } from './useVehicleActions';
import { VehicleMenuSheet } from './VehicleMenuSheet';

function VehicleIdentity({ vehicle, onEdit }: { vehicle: Vehicle; onEdit: () => void }): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const photo = useVehiclePhoto(vehicle.id);
  return (
    <View style={styles.identity}>
      <Touchable accessibilityLabel="Edit vehicle" onPress={onEdit}>
        <VehicleHero vehicle={vehicle} photo={photo} maxDrawingWidth={320} />
      </Touchable>
      <View style={styles.modelRow}>
        <AppText variant="strong" style={styles.centeredText}>
          {formatVehicleModel(vehicle) || formatFuelType(vehicle.fuelType)}
        </AppText>
        {vehicle.plate !== null && (
          <View style={styles.plate}>
            <LicensePlate plate={vehicle.plate} />
          </View>
        )}
      </View>
    </View>
  );
}

function VehiclePage({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const { formatFuelType } = useFuelLabels();
  const actions = useVehicleActions(vehicle);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const today = useToday();
  const query = useQuery(useCallback((sql) => getVehicleProfile(sql, vehicle, today), [vehicle, today]));

  function openForm(): void {
    navigation.navigate('VehicleForm', { vehicleId: vehicle.id });
  }

  const menuButton = (
    <IconButton icon="ellipsis-h" accessibilityLabel="Vehicle options" onPress={() => setIsMenuOpen(true)} />
  );

  return (
    <Screen header={<StackHeader title={vehicle.nickname} action={menuButton} />}>
      <VehicleIdentity vehicle={vehicle} onEdit={openForm} />
      {vehicle.archivedAt !== null && (
        <Banner
          icon="archive"
          color="info"
          title={`Archived on ${formatDate(toCalendarDate(vehicle.archivedAt))}`}
          message="Its history is all here."
          action={{ label: 'Restore', onPress: actions.restoreVehicle }}
        />
      )}
      <QueryView query={query} isInline>
        {({ figures, facts, overview }) => (
          <>
            <FigureGrid vehicle={vehicle} figures={figures} />
            <VehicleFactList vehicle={vehicle} facts={facts} />
            <SectionLinks vehicle={vehicle} overview={overview} />
            <ListGroup>
              <DetailRow label="Fuel type" value={formatFuelType(vehicle.fuelType)} />
              {vehicle.vin !== null && <DetailRow label="VIN" value={vehicle.vin} />}
            </ListGroup>
          </>
        )}
      </QueryView>
      {isMenuOpen && (
        <VehicleMenuSheet
          vehicle={vehicle}
          actions={actions}
          onEdit={openForm}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>): ReactNode {
  const vehicle = useVehicle(route.params.vehicleId);
  // The screen stays mounted during the transition that follows a deletion.
  return vehicle && <VehiclePage vehicle={vehicle} />;
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.small },
  modelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  centeredText: { flexShrink: 1, textAlign: 'center' },
  plate: { maxWidth: '100%' },
});
