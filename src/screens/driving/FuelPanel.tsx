import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { getCurrencyFractionDigits } from '../../domain/common/money';
import { getMainEnergyType, listEnergyTypes } from '../../domain/fuel/fuelType';
import { getStoredUnit } from '../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { getCategoryAppearance } from '../expenses/categoryAppearance';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { AmountDisplay } from './AmountDisplay';
import { DrivingButton } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingMessage } from './DrivingMessage';
import { Keypad } from './Keypad';
import { TaskLayout } from './TaskLayout';
import { useFuelEntry } from './useFuelEntry';

function VehicleFuelPanel({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactNode {
  const { formatMoney } = useFormatter();
  const {
    energyType,
    selectEnergyType,
    amountText,
    error,
    isUndone,
    savedAmount,
    pressKey,
    saveEntry,
    undoEntry,
  } = useFuelEntry(vehicle);
  const { formatEnergyType } = useFuelLabels();
  const { isLandscape } = use(DrivingLayoutContext);
  const energyTypes = listEnergyTypes(vehicle);
  const nextEnergyType = energyTypes[energyTypes.indexOf(energyType) + 1] ?? getMainEnergyType(vehicle);
  const hasChoice = energyTypes.length > 1;
  const label = hasChoice
    ? formatEnergyType(energyType)
    : getCategoryAppearance('fuel', getStoredUnit(vehicle)).label;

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
  const display = (
    <AmountDisplay caption={caption} error={error} amountText={amountText} currency={vehicle.currency} />
  );
  const displayWithSwitch = (
    <View style={[styles.summary, !isLandscape && styles.portraitSummary]}>
      <View style={!isLandscape && styles.portraitDisplay}>{display}</View>
      <DrivingButton
        accessibilityLabel={`Switch to ${formatEnergyType(nextEnergyType)}`}
        onPress={() => selectEnergyType(nextEnergyType)}
      >
        <Icon name="exchange-alt" color="accent" size={28} />
      </DrivingButton>
    </View>
  );
  return (
    <TaskLayout
      summary={hasChoice && !error ? displayWithSwitch : display}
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

const styles = StyleSheet.create({
  summary: { gap: SPACING.small },
  portraitSummary: { flexDirection: 'row', alignItems: 'center' },
  portraitDisplay: { flex: 1 },
});
