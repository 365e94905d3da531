import type { ReactNode } from 'react';
import type { CalendarProps } from '../../src/platform/datePicker';

export function BrowserCalendar({
  date,
  maxDate = '9999-12-31',
  colorScheme,
  onChange,
}: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      required
      defaultValue={date}
      min="1900-01-01"
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        boxSizing: 'border-box',
        width: '100%',
        padding: 14,
        border: 0,
        borderRadius: 12,
        font: '20px Barlow_500Medium',
      }}
    />
  );
}
