import { MarkDoneScreen } from '../../screens/maintenance/MarkDoneScreen';
import { ReminderFormScreen } from '../../screens/maintenance/ReminderFormScreen';
import { ServiceRecordFormScreen } from '../../screens/maintenance/ServiceRecordFormScreen';
import type { ScreenDefinitions } from '../routes';

export type MaintenanceParams = {
  ReminderForm: { vehicleId: string; reminderId?: string };
  MarkDone: { vehicleId: string; reminderId: string };
  ServiceRecordForm: { vehicleId: string; serviceRecordId?: string };
};

export const MAINTENANCE_SCREENS: ScreenDefinitions<keyof MaintenanceParams> = {
  ReminderForm: {
    getComponent: () => ReminderFormScreen,
    isModal: true,
    getId: ({ params }) => params.reminderId,
  },
  MarkDone: { getComponent: () => MarkDoneScreen, isModal: true },
  ServiceRecordForm: { getComponent: () => ServiceRecordFormScreen, isModal: true },
};
