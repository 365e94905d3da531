import { OdometerFormScreen } from '../../screens/odometer/OdometerFormScreen';
import { OdometerHistoryScreen } from '../../screens/odometer/OdometerHistoryScreen';
import type { ScreenDefinitions } from '../routes';

export type OdometerParams = {
  OdometerForm: { vehicleId: string; readingId?: string };
  OdometerHistory: { vehicleId: string };
};

export const ODOMETER_SCREENS: ScreenDefinitions<keyof OdometerParams> = {
  OdometerForm: { getComponent: () => OdometerFormScreen, isModal: true },
  OdometerHistory: { getComponent: () => OdometerHistoryScreen },
};
