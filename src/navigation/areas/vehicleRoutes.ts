import type { VinDecode } from '../../domain/vin/decodeVin';
import { WidgetEditorScreen } from '../../screens/dashboard/WidgetEditorScreen';
import { VehicleFactsFormScreen } from '../../screens/vehicles/facts/VehicleFactsFormScreen';
import { VehicleFormScreen } from '../../screens/vehicles/form/VehicleFormScreen';
import { VehicleDetailScreen } from '../../screens/vehicles/profile/VehicleDetailScreen';
import { VehicleSectionScreen } from '../../screens/vehicles/profile/VehicleSectionScreen';
import { VehiclesScreen } from '../../screens/vehicles/VehiclesScreen';
import { VinDecodeScreen } from '../../screens/vin/VinDecodeScreen';
import type { ScreenDefinitions } from '../routes';

export type VehicleSection = 'reminders' | 'services' | 'expenses' | 'summary' | 'fuel' | 'documents';

export type VehicleParams = {
  Vehicles: undefined;
  VehicleDetail: { vehicleId: string };
  VehicleSection: { vehicleId: string; section: VehicleSection };
  VehicleForm: { vehicleId?: string; decode?: VinDecode | null } | undefined;
  /** `focusedLabel` names the suggested fact whose field gets the focus. */
  VehicleFactsForm: { vehicleId: string; focusedLabel?: string };
  /** `formVin` is the VIN in the open vehicle form, which then receives the result. */
  VinDecode: { formVin: string } | undefined;
  WidgetEditor: undefined;
};

export const VEHICLE_SCREENS: ScreenDefinitions<keyof VehicleParams> = {
  Vehicles: { getComponent: () => VehiclesScreen },
  VehicleDetail: { getComponent: () => VehicleDetailScreen },
  VehicleSection: { getComponent: () => VehicleSectionScreen },
  VehicleForm: { getComponent: () => VehicleFormScreen, isModal: true },
  VehicleFactsForm: { getComponent: () => VehicleFactsFormScreen, isModal: true },
  VinDecode: { getComponent: () => VinDecodeScreen },
  WidgetEditor: { getComponent: () => WidgetEditorScreen, isModal: true },
};
