import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow, type RowContentProps } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { isUnarchived, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useActiveVehicle } from '../../../hooks/useAppState';
import type { VehicleActions } from './useVehicleActions';

interface VehicleMenuSheetProps {
  vehicle: Vehicle;
  actions: VehicleActions;
  onEdit: () => void;
  onClose: () => void;
}

export function VehicleMenuSheet({ vehicle, actions, onEdit, onClose }: VehicleMenuSheetProps): ReactNode {
  const isActive = useActiveVehicle()?.id === vehicle.id;

  function renderRow(content: RowContentProps, action: () => unknown): ReactNode {
    return (
      <ListRow
        {...content}
        trailing={null}
        onPress={() => {
          onClose();
          action();
        }}
      />
    );
  }

  return (
    <Sheet title="Vehicle options" onClose={onClose}>
      <ListGroup>
        {renderRow({ title: 'Edit details', icon: 'pen' }, onEdit)}
        {isUnarchived(vehicle) &&
          !isActive &&
          renderRow({ title: 'Show on Dashboard', icon: 'tachometer-alt' }, actions.showOnDashboard)}
        {renderRow(
          {
            title: 'Share history as CSV',
            caption: 'For your own spreadsheet. It has every price and note.',
            icon: 'file-csv',
            color: 'info',
          },
          actions.shareCsv,
        )}
        {isUnarchived(vehicle)
          ? renderRow(
              {
                title: 'Archive vehicle',
                caption: 'Sold it? Keep its history.',
                icon: 'archive',
                color: 'textMuted',
              },
              actions.confirmAndArchive,
            )
          : renderRow(
              {
                title: 'Restore vehicle',
                caption: 'Its reminders start again.',
                icon: 'undo',
                color: 'success',
              },
              actions.restoreVehicle,
            )}
        {renderRow({ title: 'Delete vehicle', icon: 'trash', color: 'danger' }, actions.confirmAndDelete)}
      </ListGroup>
    </Sheet>
  );
}
