import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Wordmark } from '../../components/Wordmark';
import { formatVehicleModel, type Vehicle } from '../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useFuelLabels } from '../fuel/useFuelLabels';
import { VehicleSwitcherSheet } from '../vehicles/VehicleSwitcherSheet';

function VehicleTitle({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { formatFuelType } = useFuelLabels();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`Switch vehicle, ${vehicle.nickname}`}
        onPress={() => setIsSwitcherOpen(true)}
      >
        <View style={styles.row}>
          <AppText variant="title" numberOfLines={1} style={styles.nickname}>
            {vehicle.nickname}
          </AppText>
          <Icon name="chevron-down" color="accentText" size={15} />
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {formatVehicleModel(vehicle) || formatFuelType(vehicle.fuelType)}
        </AppText>
      </Touchable>
      {isSwitcherOpen && <VehicleSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

export function DashboardHeader({ vehicle }: { vehicle: Vehicle | null }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.title}>{vehicle ? <VehicleTitle vehicle={vehicle} /> : <Wordmark />}</View>
      {vehicle && (
        <IconButton
          icon="th-large"
          accessibilityLabel="Edit widgets"
          onPress={() => navigation.navigate('WidgetEditor')}
        />
      )}
      <IconButton icon="cog" accessibilityLabel="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  nickname: { flexShrink: 1 },
});
