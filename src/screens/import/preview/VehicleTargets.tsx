import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { DetailRow } from '../../../components/ListRow';
import type { Option } from '../../../components/option';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectRow } from '../../../components/SelectRow';
import { joinDetails } from '../../../domain/common/text';
import { formatVehicleModel, isUnarchived } from '../../../domain/vehicles/vehicle';
import { useAppState } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { assignVehicle } from '../../../importer/importAnswers';
import { NEW_VEHICLE_CHOICE } from '../../../importer/plan/vehicleQuestion';
import { useFuelLabels } from '../../fuel/useFuelLabels';
import type { CorrectionProps } from './correctionProps';

const NEW_VEHICLE_OPTION: Option<string> = {
  value: 'new',
  ...NEW_VEHICLE_CHOICE,
};

export function VehicleTargets({ preview: { plans, answers }, onChange }: CorrectionProps): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const { formatDistance } = useFormatter();
  const vehicleOptions = useAppState(({ vehicles }) => vehicles).map((vehicle) => ({
    value: vehicle.id,
    label: vehicle.nickname,
    caption: joinDetails([formatVehicleModel(vehicle), !isUnarchived(vehicle) && 'Archived']),
  }));

  function selectTarget(sourceName: string, value: string): void {
    const vehicleId = value === NEW_VEHICLE_OPTION.value ? null : value;
    onChange(assignVehicle(answers, sourceName, vehicleId));
  }

  if (plans.length === 0) return null;
  return (
    <>
      <SectionHeader title="Import into" />
      {plans.map(({ sourceName, target, odometer }) => (
        <ListGroup key={sourceName}>
          <SelectRow
            label={sourceName ? `“${sourceName}”` : 'Vehicle'}
            icon="car-side"
            options={[...vehicleOptions, NEW_VEHICLE_OPTION]}
            value={'id' in target ? target.id : NEW_VEHICLE_OPTION.value}
            onChange={(value) => selectTarget(sourceName, value)}
          />
          {!('id' in target) && <DetailRow label="Fuel type" value={formatFuelType(target.fuelType)} />}
          {odometer !== null && (
            <DetailRow
              label={odometer === target.odometer ? 'Odometer stays at' : 'Odometer becomes'}
              value={formatDistance(odometer, target.odometerUnit)}
            />
          )}
        </ListGroup>
      ))}
    </>
  );
}
