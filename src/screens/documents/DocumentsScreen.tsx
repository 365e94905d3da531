import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useActiveVehicle } from '../../hooks/useAppState';
import { NoVehicleState } from '../common/NoVehicleState';
import { TabHeader } from '../common/TabHeader';

export function DocumentsScreen(): ReactNode {
  const vehicle = useActiveVehicle();
  return (
    <Screen header={<TabHeader title="Documents" />} hasTabBar>
      {vehicle ? (
        <EmptyState
          icon="folder-open"
          title="No documents yet"
          message="Photos of your papers stay on this phone."
        />
      ) : (
        <NoVehicleState message="Add a vehicle to keep photos of its papers here." />
      )}
    </Screen>
  );
}
