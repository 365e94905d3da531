import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTabVehicle } from '../../hooks/useTabVehicle';
import { RecoveredPhotosBanner } from '../backup/RecoveredPhotosBanner';
import { TabHeader } from '../common/TabHeader';
import { DocumentGrid } from './DocumentGrid';

export function DocumentsScreen(): ReactNode {
  const vehicle = useTabVehicle();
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
