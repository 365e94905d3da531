import { MaintenancePlanScreen } from '../../screens/plan/MaintenancePlanScreen';
import type { ScreenDefinitions } from '../routes';

export type PlanParams = {
  MaintenancePlan: { vehicleId: string };
};

export const PLAN_SCREENS: ScreenDefinitions<keyof PlanParams> = {
  MaintenancePlan: { getComponent: () => MaintenancePlanScreen, isModal: true },
};
