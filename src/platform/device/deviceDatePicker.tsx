import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate, toLocalInstant, type CalendarDate } from '../../domain/common/calendarDate';
import type { CalendarProps, DatePicker, DatePickerOptions } from '../datePicker';

// Noon exists on every date; midnight is skipped by some daylight saving transitions.
const PICKER_HOUR = 12;

function toPickerDates({ date, maxDate }: DatePickerOptions): { value: Date; maximumDate?: Date } {
  return {
    value: toLocalInstant(date, PICKER_HOUR),
    maximumDate: maxDate ? toLocalInstant(maxDate, PICKER_HOUR) : undefined,
  };
}

function IosCalendar({ accentColor, colorScheme, onChange, ...options }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...toPickerDates(options)}
      mode="date"
      display="inline"
      accentColor={accentColor}
      themeVariant={colorScheme}
      onValueChange={(_event, instant) => onChange(toCalendarDate(instant))}
    />
  );
}

function pickAndroidDate(options: DatePickerOptions): Promise<CalendarDate | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...toPickerDates(options),
      mode: 'date',
      onValueChange: (_event, instant) => resolve(toCalendarDate(instant)),
      onDismiss: () => resolve(null),
    });
  });
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pickDate: pickAndroidDate }
    : { kind: 'inline', Calendar: IosCalendar };
