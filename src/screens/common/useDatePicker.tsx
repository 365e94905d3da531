import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlay/Sheet';
import type { CalendarDate } from '../../domain/common/calendarDate';
import { useServices } from '../../hooks/useRuntime';
import type { CalendarProps, DatePickerOptions } from '../../platform/datePicker';
import { useColorSchemeName, usePalette } from '../../theme/theme';

interface DateRequest extends DatePickerOptions {
  title: string;
  onChange: (date: CalendarDate) => void;
}

interface DatePickerControl {
  openPicker: () => Promise<void>;
  /** The caller renders this. It is empty while closed, and where the picker is a system dialog. */
  pickerSheet: ReactNode;
}

interface CalendarSheetProps extends DateRequest {
  Calendar: ComponentType<CalendarProps>;
  onClose: () => void;
}

// The iOS calendar also reports a change when its month wheel turns, so the choice needs a confirmation.
function CalendarSheet({ title, Calendar, date, maxDate, onChange, onClose }: CalendarSheetProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useColorSchemeName();
  const [draftDate, setDraftDate] = useState(date);

  function confirmDate(): void {
    onChange(draftDate);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} hasOwnGestures>
      <View style={styles.calendar}>
        <Calendar
          date={draftDate}
          maxDate={maxDate}
          accentColor={palette.accentText}
          colorScheme={colorScheme}
          onChange={setDraftDate}
        />
      </View>
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}

export function useDatePicker({ title, onChange, ...options }: DateRequest): DatePickerControl {
  const { datePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openPicker(): Promise<void> {
    if (datePicker.kind === 'inline') return setIsSheetOpen(true);
    const pickedDate = await datePicker.pickDate(options);
    if (pickedDate) onChange(pickedDate);
  }

  const pickerSheet = isSheetOpen && datePicker.kind === 'inline' && (
    <CalendarSheet
      {...options}
      title={title}
      Calendar={datePicker.Calendar}
      onChange={onChange}
      onClose={() => setIsSheetOpen(false)}
    />
  );
  return { openPicker, pickerSheet };
}

const styles = StyleSheet.create({
  calendar: { alignItems: 'center' },
});
