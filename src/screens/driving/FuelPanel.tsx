import type { ReactNode } from 'react';
import { getCurrencyFractionDigits } from '../../domain/common/money';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { getCategoryAppearance } from '../expenses/categoryAppearance';
import { AmountDisplay } from './AmountDisplay';
import { DrivingMessage } from './DrivingMessage';
import { Keypad } from './Keypad';
import { TaskLayout } from './TaskLayout';
import { useFuelEntry } from './useFuelEntry';

function VehicleFuelPanel({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactNode {
  const { formatMoney } = useFormatter();
  const { amountText, error, isUndone, savedAmount, pressKey, saveEntry, undoEntry } = useFuelEntry(vehicle);
  const { label } = getCategoryAppearance('fuel', getStoredUnit(vehicle));

  if (savedAmount) {
    return (
      <DrivingMessage
        icon={error ? 'exclamation' : 'check'}
        color={error ? 'danger' : 'success'}
        title={formatMoney(savedAmount)}
        message={error ?? `${label} logged for ${vehicle.nickname}`}
        secondaryAction={{ label: 'Undo', onPress: undoEntry }}
        primaryAction={{ label: 'Done', onPress: onClose }}
      />
    );
  }

  const caption = isUndone ? 'Entry removed' : `${label} for ${vehicle.nickname}`;
  return (
    <TaskLayout
      summary={
        <AmountDisplay caption={caption} error={error} amountText={amountText} currency={vehicle.currency} />
      }
      secondaryAction={{ label: 'Cancel', onPress: onClose }}
      primaryAction={{ label: 'Save', onPress: saveEntry }}
    >
      <Keypad allowsFraction={getCurrencyFractionDigits(vehicle.currency) > 0} onKeyPress={pressKey} />
    </TaskLayout>
  );
}

export function FuelPanel({ vehicle, onClose }: { vehicle: Vehicle | null; onClose: () => void }): ReactNode {
  if (vehicle) return <VehicleFuelPanel key={vehicle.id} vehicle={vehicle} onClose={onClose} />;
  return (
    <DrivingMessage
      icon="car"
      color="accent"
      title="No vehicle yet"
      message="Fuel is logged for a vehicle. Add one on the Dashboard when you’re parked."
      primaryAction={{ label: 'Back', onPress: onClose }}
    />
  );
}
