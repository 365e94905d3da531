import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { SwitchRow } from '../../components/SwitchRow';
import { joinLabels } from '../../domain/common/text';
import { formatVehicleModel } from '../../domain/vehicles/vehicle';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

interface VehicleSharingRowProps {
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The "Share vehicle data" switch, with the values that a request would contain. */
export function VehicleSharingRow(switchProps: VehicleSharingRowProps): ReactNode {
  const vehicle = useActiveVehicle();
  const { formatDistance } = useFormatter();
  const caption = vehicle
    ? joinLabels([
        formatVehicleModel(vehicle),
        vehicle.odometer !== null && formatDistance(vehicle.odometer, vehicle.odometerUnit),
      ])
    : 'Make, model, year and odometer, once you add a vehicle';
  return <SwitchRow title="Share vehicle data" caption={caption} color="info" {...switchProps} />;
}
