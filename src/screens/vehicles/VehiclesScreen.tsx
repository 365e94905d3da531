import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { isUnarchived, type Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useAppState } from '../../hooks/useAppState';
import type { ScreenProps } from '../../navigation/routes';
import { NoVehicleState } from '../common/NoVehicleState';
import { StackHeader } from '../common/StackHeader';
import { useDeleteVehicle } from './useDeleteVehicle';
import { useDueCounts } from './useDueCounts';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  const vehicles = useAppState((state) => state.vehicles);
  const activeVehicle = useActiveVehicle();
  const dueCounts = useDueCounts(activeVehicle?.id);
  const confirmAndDeleteVehicle = useDeleteVehicle();
  const archivedVehicles = vehicles.filter((vehicle) => !isUnarchived(vehicle));

  function renderVehicle(vehicle: Vehicle): ReactNode {
    return (
      <SwipeToDelete
        key={vehicle.id}
        itemName={vehicle.nickname}
        onDelete={() => confirmAndDeleteVehicle(vehicle)}
      >
        <VehicleCard
          vehicle={vehicle}
          isActive={vehicle.id === activeVehicle?.id}
          dueCounts={dueCounts[vehicle.id]}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      </SwipeToDelete>
    );
  }

  const addButton = (
    <IconButton
      icon="plus"
      accessibilityLabel="Add vehicle"
      onPress={() => navigation.navigate('VehicleForm')}
    />
  );

  return (
    <Screen header={<StackHeader title="Vehicles" action={vehicles.length > 0 && addButton} />}>
      {vehicles.length === 0 && (
        <NoVehicleState message="Add each car, van or motorcycle that you look after." />
      )}
      {vehicles.filter(isUnarchived).map(renderVehicle)}
      <ListGroup>
        <ListRow
          icon="barcode"
          title="Decode a VIN"
          caption="Works without a connection"
          onPress={() => navigation.navigate('VinDecode')}
        />
      </ListGroup>
      {archivedVehicles.length > 0 && <SectionHeader title="Archived" />}
      {archivedVehicles.map(renderVehicle)}
      {vehicles.length > 0 && <Footnote text="Tap a vehicle for its details. Swipe left to delete it." />}
    </Screen>
  );
}
