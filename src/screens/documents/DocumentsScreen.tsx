import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useActiveVehicle } from '../../hooks/useAppState';
import { RecoveredPhotosBanner } from '../backup/RecoveredPhotosBanner';
import { TabHeader } from '../common/TabHeader';
import { DocumentGrid } from './DocumentGrid';

export function DocumentsScreen(): ReactNode {
  const vehicle = useActiveVehicle();
  return (
    <Screen
      header={
        <>
          <TabHeader title="Documents" />
          <RecoveredPhotosBanner />
        </>
      }
      isScrollable={false}
      hasTabBar
    >
      <DocumentGrid key={vehicle?.id} vehicleId={vehicle?.id} />
    </Screen>
  );
}
