import type { VinDecode } from '../../domain/vin/decodeVin';
import { WidgetEditorScreen } from '../../screens/dashboard/WidgetEditorScreen';
import { VehicleDetailScreen } from '../../screens/vehicles/VehicleDetailScreen';
import { VehicleFormScreen } from '../../screens/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../../screens/vehicles/VehiclesScreen';
import { VinDecodeScreen } from '../../screens/vin/VinDecodeScreen';
import type { ScreenDefinitions } from '../routes';

export type VehicleParams = {
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleForm: { vehicleId?: string; decode?: VinDecode | null } | undefined;
  /** `formVin` is the VIN in the open vehicle form, which then receives the result. */
  VinDecode: { formVin: string } | undefined;
  WidgetEditor: undefined;
};

export const VEHICLE_SCREENS: ScreenDefinitions<keyof VehicleParams> = {
  Vehicles: { getComponent: () => VehiclesScreen },
  VehicleDetail: { getComponent: () => VehicleDetailScreen },
  VehicleForm: { getComponent: () => VehicleFormScreen, isModal: true },
  VinDecode: { getComponent: () => VinDecodeScreen },
  WidgetEditor: { getComponent: () => WidgetEditorScreen, isModal: true },
};
