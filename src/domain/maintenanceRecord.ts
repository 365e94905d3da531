import type { CalendarDate } from './calendarDate';

/** Completed service work. Its cost is the expense whose `maintenanceRecordId` is this record's `id`. */
export interface MaintenanceRecord {
  id: string;
  vehicleId: string;
  reminderId: string | null;
  title: string;
  date: CalendarDate;
  odometer: number | null;
  notes: string | null;
}
