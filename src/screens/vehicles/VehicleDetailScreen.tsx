import { useCallback, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { DetailRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { listVehicleTotals } from '../../db/expenses/expenseQueries';
import { countVehicleRows } from '../../db/vehicles/vehicleRepository';
import { sumByCurrency } from '../../domain/common/money';
import { joinDetails } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useVehicle } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { useReminderTags } from './useReminderTags';
import { VehicleActions } from './VehicleActions';
import { VehicleCard } from './VehicleCard';

function VehicleStatistics({ vehicle: { id, vin, currency } }: { vehicle: Vehicle }): ReactNode {
  const { formatMoney, formatNumber } = useFormatter();
  const query = useQuery(
    useCallback(
      async (sql) => ({ counts: await countVehicleRows(sql, id), totals: await listVehicleTotals(sql, id) }),
      [id],
    ),
  );
  return (
    <QueryView query={query} isInline>
      {({ counts, totals }) => (
        <ListGroup>
          {vin !== null && <DetailRow label="VIN" value={vin} />}
          <DetailRow
            label="Total spent"
            value={joinDetails(sumByCurrency(totals, currency).map(formatMoney)) || 'Nothing yet'}
          />
          <DetailRow label="Expenses" value={formatNumber(counts.expenseCount)} />
          <DetailRow label="Service records" value={formatNumber(counts.serviceRecordCount)} />
          <DetailRow label="Documents" value={formatNumber(counts.documentCount)} />
        </ListGroup>
      )}
    </QueryView>
  );
}

export function VehicleDetailScreen({ navigation, route }: ScreenProps<'VehicleDetail'>): ReactNode {
  const vehicle = useVehicle(route.params.vehicleId);
  const isActive = useActiveVehicle() === vehicle;
  const reminderTags = useReminderTags();
  // The screen stays mounted during the transition that follows a deletion.
  if (!vehicle) return null;

  const editButton = (
    <IconButton
      icon="pen"
      accessibilityLabel="Edit vehicle"
      onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
    />
  );

  return (
    <Screen header={<StackHeader title="Vehicle" action={editButton} />}>
      <VehicleCard vehicle={vehicle} isActive={isActive} reminderTag={reminderTags.get(vehicle.id)} />
      <VehicleStatistics vehicle={vehicle} />
      <VehicleActions vehicle={vehicle} />
    </Screen>
  );
}
