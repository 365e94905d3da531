import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { TextButtonProps } from '../../components/TextButton';
import { formatCount } from '../../domain/common/text';
import { isUnarchived } from '../../domain/vehicles/vehicle';
import { useAppState } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';

export function NoVehicleState({ message }: { message: string }): ReactNode {
  const navigation = useAppNavigation();
  const archivedCount = useAppState(
    ({ vehicles }) => vehicles.filter((vehicle) => !isUnarchived(vehicle)).length,
  );
  const archiveLink: TextButtonProps = {
    label: `See ${formatCount(archivedCount, 'archived vehicle')}`,
    icon: 'archive',
    onPress: () => navigation.navigate('Vehicles'),
  };
  return (
    <EmptyState
      picture="vehicle"
      title="No vehicle yet"
      message={message}
      action={{ label: 'Add vehicle', icon: 'plus', onPress: () => navigation.navigate('VehicleForm') }}
      link={archivedCount > 0 ? archiveLink : undefined}
    />
  );
}
