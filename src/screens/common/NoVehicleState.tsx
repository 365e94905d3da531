import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/routes';

export function NoVehicleState({ message }: { message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      picture="vehicle"
      title="No vehicle yet"
      message={message}
      action={{ label: 'Add vehicle', icon: 'plus', onPress: () => navigation.navigate('VehicleForm') }}
    />
  );
}
