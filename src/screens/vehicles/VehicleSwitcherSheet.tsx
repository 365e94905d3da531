import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { IconBadge } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { formatVehicleModel } from '../../domain/vehicles/vehicle';
import { useActiveVehicle, useUnarchivedVehicles } from '../../hooks/useAppState';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useAppNavigation } from '../../navigation/routes';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import { listDueTags, useDueCounts } from './useDueCounts';
import { VehiclePicture } from './VehiclePicture';

export interface AllVehiclesOption {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

interface VehicleSwitcherSheetProps {
  allVehiclesOption?: AllVehiclesOption;
  onClose: () => void;
}

export function VehicleSwitcherSheet({ allVehiclesOption, onClose }: VehicleSwitcherSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const vehicles = useUnarchivedVehicles();
  const activeVehicle = useActiveVehicle();
  const dueCounts = useDueCounts(activeVehicle?.id);
  const saveSettings = useSaveSettings();
  // With large text, a picture would leave too little width for whole words.
  const hasPictures = !useIsSingleColumnLayout();
  const pictureWidth = useIsNarrowLayout() ? 64 : 96;

  async function selectVehicle(activeVehicleId: string): Promise<void> {
    onClose();
    allVehiclesOption?.onChange(false);
    await saveSettings({ activeVehicleId });
  }

  function selectAllVehicles(): void {
    onClose();
    allVehiclesOption?.onChange(true);
  }

  function openScreen(name: 'Vehicles' | 'VehicleForm'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet title="Your vehicles" onClose={onClose}>
      <ListGroup>
        {vehicles.map((vehicle) => (
          <CheckRow
            key={vehicle.id}
            role="radio"
            title={vehicle.nickname}
            caption={formatVehicleModel(vehicle)}
            tag={listDueTags(dueCounts[vehicle.id])[0]}
            leading={hasPictures && <VehiclePicture vehicle={vehicle} width={pictureWidth} />}
            isChecked={vehicle.id === activeVehicle?.id && !allVehiclesOption?.isSelected}
            onPress={() => selectVehicle(vehicle.id)}
          />
        ))}
        {allVehiclesOption && (
          <CheckRow
            role="radio"
            title="All vehicles"
            leading={
              hasPictures && (
                <View style={[styles.badge, { width: pictureWidth }]}>
                  <IconBadge icon="car-side" color="accentText" />
                </View>
              )
            }
            isChecked={allVehiclesOption.isSelected}
            onPress={selectAllVehicles}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Manage vehicles"
          icon="warehouse"
          color="info"
          onPress={() => openScreen('Vehicles')}
        />
        <ListRow title="Add vehicle" icon="plus" onPress={() => openScreen('VehicleForm')} />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
});
