import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/common/calendarDate';

export interface DatePickerOptions {
  date: CalendarDate;
  maxDate?: CalendarDate;
}

export interface CalendarProps extends DatePickerOptions {
  accentColor: string;
  colorScheme: 'dark' | 'light';
  onChange: (date: CalendarDate) => void;
}

/** Android provides a dialog, which resolves to null when cancelled; iOS provides a view to embed. */
export type DatePicker =
  | { kind: 'dialog'; pickDate: (options: DatePickerOptions) => Promise<CalendarDate | null> }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };
