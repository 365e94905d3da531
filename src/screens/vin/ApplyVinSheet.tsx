import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { formatVehicleModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { VehiclePicture } from '../vehicles/VehiclePicture';

interface ApplyVinSheetProps {
  vehicles: Vehicle[];
  /** Receives no vehicle for a new one. */
  onSelect: (vehicle?: Vehicle) => void;
  onClose: () => void;
}

export function ApplyVinSheet({ vehicles, onSelect, onClose }: ApplyVinSheetProps): ReactNode {
  return (
    <Sheet title="Which vehicle?" onClose={onClose}>
      <AppText color="textMuted">You can check the details before they’re saved.</AppText>
      <ListGroup>
        <ListRow title="New vehicle" icon="plus" onPress={() => onSelect()} />
      </ListGroup>
      <ListGroup>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            title={vehicle.nickname}
            caption={formatVehicleModel(vehicle)}
            leading={<VehiclePicture vehicle={vehicle} width={64} />}
            onPress={() => onSelect(vehicle)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
