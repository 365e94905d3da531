import type { Database } from '../db/database';
import { toCalendarDate, type CalendarDate } from '../domain/common/calendarDate';
import type { Adapters } from '../platform/adapters';

export interface Services extends Adapters {
  database: Database;
}

export function getToday({ clock }: Pick<Adapters, 'clock'>): CalendarDate {
  return toCalendarDate(clock.getNow());
}
