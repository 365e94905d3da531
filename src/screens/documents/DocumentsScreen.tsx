import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useActiveVehicle } from '../../hooks/useAppState';
import { NoVehicleState } from '../common/NoVehicleState';
import { TabHeader } from '../common/TabHeader';
import { DocumentGrid } from './DocumentGrid';

export function DocumentsScreen(): ReactNode {
  const vehicle = useActiveVehicle();
  return (
    <Screen header={<TabHeader title="Documents" />} isScrollable={!vehicle} hasTabBar>
      {vehicle ? (
        <DocumentGrid key={vehicle.id} vehicle={vehicle} />
      ) : (
        <NoVehicleState message="Add a vehicle to keep photos of its papers here." />
      )}
    </Screen>
  );
}
