import { useCallback, type ReactNode } from 'react';
import { listVehicleFacts } from '../../../db/vehicles/vehicleFactRepository';
import { useQuery } from '../../../hooks/useQuery';
import { VehicleFactList } from '../../vehicles/facts/VehicleFactList';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function VehicleFactsWidget({ vehicle }: WidgetProps): ReactNode {
  const query = useQuery(useCallback((sql) => listVehicleFacts(sql, vehicle.id), [vehicle.id]));
  return (
    <WidgetQueryView query={query} placeholderHeight={140}>
      {(facts) => <VehicleFactList vehicle={vehicle} facts={facts} />}
    </WidgetQueryView>
  );
}
