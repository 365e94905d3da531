import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { VehicleHero } from '../../vehicles/VehicleHero';
import { useVehiclePhoto } from '../../vehicles/VehiclePicture';
import { VehicleStatusRow } from '../VehicleStatusRow';
import type { WidgetProps } from './widgetProps';

export function VehicleWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const photo = useVehiclePhoto(vehicle.id);
  return (
    <View style={styles.widget}>
      <Touchable
        accessibilityLabel="Vehicle details"
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      >
        <VehicleHero vehicle={vehicle} photo={photo} maxDrawingWidth={336} />
      </Touchable>
      <VehicleStatusRow vehicle={vehicle} plate={vehicle.plate} />
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { width: '100%', gap: 10 },
});
