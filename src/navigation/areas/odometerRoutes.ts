import { OdometerFormScreen } from '../../screens/odometer/OdometerFormScreen';
import type { ScreenDefinitions } from '../routes';

export type OdometerParams = {
  OdometerForm: { vehicleId: string };
};

export const ODOMETER_SCREENS: ScreenDefinitions<keyof OdometerParams> = {
  OdometerForm: { getComponent: () => OdometerFormScreen, isModal: true },
};
