import { useCallback, type ReactNode } from 'react';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { findSetupProgress } from '../../db/dashboard/setupProgressQuery';
import { listWidgets } from '../../db/dashboard/widgetRepository';
import type { SetupProgress } from '../../domain/dashboard/setup';
import { arrangeWidgetRows, type Widget, type WidgetType } from '../../domain/dashboard/widgets';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useQuery } from '../../hooks/useQuery';
import { useTabVehicle } from '../../hooks/useTabVehicle';
import { useAppNavigation } from '../../navigation/routes';
import { NoVehicleState } from '../common/NoVehicleState';
import { QueryView } from '../common/QueryView';
import { DashboardHeader } from './DashboardHeader';
import { SetupCard } from './SetupCard';
import { VehicleStatusRow } from './VehicleStatusRow';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

interface DashboardLayout {
  widgets: Widget[];
  setupProgress: SetupProgress | null;
}

function WidgetRows({ types, vehicle }: { types: WidgetType[]; vehicle: Vehicle }): ReactNode {
  return arrangeWidgetRows(types).map((rowTypes) => (
    <Columns key={rowTypes.join()} hasEqualHeights>
      {rowTypes.map((type) => {
        const Component = WIDGET_DEFINITIONS[type].getComponent();
        return <Component key={type} vehicle={vehicle} />;
      })}
    </Columns>
  ));
}

function DashboardContent({
  widgets,
  setupProgress,
  vehicle,
}: DashboardLayout & { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const visibleTypes = widgets.filter(({ isVisible }) => isVisible).map(({ type }) => type);
  // Without a reminder, the Next reminder widget would repeat the setup card's first step.
  const types = visibleTypes.filter(
    (type) => type !== 'nextReminder' || !setupProgress || setupProgress.hasReminder,
  );
  // A leading Vehicle widget continues the header, so the setup card follows it.
  const setupCardIndex = types[0] === 'vehicle' ? 1 : 0;

  return (
    <>
      {!types.includes('vehicle') && <VehicleStatusRow vehicle={vehicle} plate={null} />}
      <WidgetRows types={types.slice(0, setupCardIndex)} vehicle={vehicle} />
      {setupProgress && <SetupCard vehicle={vehicle} progress={setupProgress} />}
      <WidgetRows types={types.slice(setupCardIndex)} vehicle={vehicle} />
      {visibleTypes.length === 0 && (
        <EmptyState
          picture="widgets"
          title="All widgets are hidden"
          message="Choose what you want to see at a glance."
          action={{ label: 'Choose widgets', onPress: () => navigation.navigate('WidgetEditor') }}
        />
      )}
    </>
  );
}

function VehicleDashboard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { id, setupDismissedAt } = vehicle;
  const query = useQuery<DashboardLayout>(
    useCallback(
      async (sql) => ({
        widgets: await listWidgets(sql),
        setupProgress: await findSetupProgress(sql, { id, setupDismissedAt }),
      }),
      [id, setupDismissedAt],
    ),
  );
  return (
    <QueryView query={query}>{(layout) => <DashboardContent {...layout} vehicle={vehicle} />}</QueryView>
  );
}

export function DashboardScreen(): ReactNode {
  const vehicle = useTabVehicle();
  return (
    <Screen header={<DashboardHeader vehicle={vehicle} />} hasTabBar>
      {vehicle ? (
        <VehicleDashboard key={vehicle.id} vehicle={vehicle} />
      ) : (
        <NoVehicleState message="Add your car to see what is due and what it costs, at a glance." />
      )}
    </Screen>
  );
}
