import type { ReactNode } from 'react';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { listWidgets } from '../../db/dashboard/widgetRepository';
import { arrangeWidgetRows, type Widget } from '../../domain/dashboard/widgets';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { NoVehicleState } from '../common/NoVehicleState';
import { QueryView } from '../common/QueryView';
import { DashboardHeader } from './DashboardHeader';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

function WidgetGrid({ widgets, vehicle }: { widgets: Widget[]; vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const rows = arrangeWidgetRows(widgets);
  if (rows.length === 0) {
    return (
      <EmptyState
        picture="widgets"
        title="All widgets are hidden"
        message="Choose what you want to see at a glance."
        action={{ label: 'Choose widgets', onPress: () => navigation.navigate('WidgetEditor') }}
      />
    );
  }
  return rows.map((types) => (
    <Columns key={types.join()} hasEqualHeights>
      {types.map((type) => {
        const { Component } = WIDGET_DEFINITIONS[type];
        return <Component key={type} vehicle={vehicle} />;
      })}
    </Columns>
  ));
}

export function DashboardScreen(): ReactNode {
  const vehicle = useActiveVehicle();
  const query = useQuery(listWidgets);
  return (
    <Screen header={<DashboardHeader vehicle={vehicle} />} hasTabBar>
      {vehicle ? (
        <QueryView query={query}>
          {(widgets) => <WidgetGrid key={vehicle.id} widgets={widgets} vehicle={vehicle} />}
        </QueryView>
      ) : (
        <NoVehicleState message="Add your car to see what is due and what it costs, at a glance." />
      )}
    </Screen>
  );
}
