import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import type { Formatter } from '../../domain/common/formatter';
import { joinLabels } from '../../domain/common/text';
import { formatVehicleModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

interface VehicleSharingRowProps {
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function describeSharedData(vehicle: Vehicle | null, { formatDistance }: Formatter): string {
  if (!vehicle) return 'Make, model, year and odometer, once you add a vehicle';
  const reading = vehicle.odometer !== null && formatDistance(vehicle.odometer, vehicle.odometerUnit);
  return (
    joinLabels([formatVehicleModel(vehicle), reading]) ||
    'Make, model, year and odometer, once you enter them'
  );
}

/** The "Share vehicle data" switch, with the values that a request would contain. */
export function VehicleSharingRow(switchProps: VehicleSharingRowProps): ReactNode {
  const caption = describeSharedData(useActiveVehicle(), useFormatter());
  return <SwitchRow title="Share vehicle data" caption={caption} color="info" {...switchProps} />;
}
