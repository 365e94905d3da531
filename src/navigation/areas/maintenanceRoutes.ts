import { ReminderDetailScreen } from '../../screens/maintenance/detail/ReminderDetailScreen';
import { ServiceRecordFormScreen } from '../../screens/maintenance/record/ServiceRecordFormScreen';
import { ReminderFormScreen } from '../../screens/maintenance/ReminderFormScreen';
import type { ScreenDefinitions } from '../routes';

export type MaintenanceParams = {
  ReminderForm: { vehicleId: string; reminderId?: string };
  /** For a reminder that belongs to all vehicles, `vehicleId` is the vehicle that a job is logged for. */
  ReminderDetail: { vehicleId: string; reminderId: string };
  /** `serviceRecordId` edits a stored record. `reminderId` selects that reminder in a new one. */
  ServiceRecordForm: { vehicleId: string; serviceRecordId?: string; reminderId?: string };
};

export const MAINTENANCE_SCREENS: ScreenDefinitions<keyof MaintenanceParams> = {
  ReminderForm: {
    getComponent: () => ReminderFormScreen,
    isModal: true,
    getId: ({ params }) => params.reminderId,
  },
  ReminderDetail: { getComponent: () => ReminderDetailScreen, getId: ({ params }) => params.reminderId },
  ServiceRecordForm: { getComponent: () => ServiceRecordFormScreen, isModal: true },
};
