import { useState, type ComponentType, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { FieldBinding } from '../../components/form/fieldBinding';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlay/Sheet';
import type { CalendarDate } from '../../domain/common/calendarDate';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import type { CalendarProps, DatePickerOptions } from '../../platform/datePicker';
import { useColorSchemeName, usePalette } from '../../theme/theme';

interface CalendarSheetProps extends DatePickerOptions {
  title: string;
  Calendar: ComponentType<CalendarProps>;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

// The iOS calendar also reports a change when its month wheel turns, so the choice needs a confirmation.
export function CalendarSheet({
  title,
  Calendar,
  date,
  maxDate,
  onChange,
  onClose,
}: CalendarSheetProps): ReactNode {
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

type DateFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, CalendarDate | null> & {
  label: string;
  hint?: string;
  maxDate?: CalendarDate;
  /** Adds a button that clears the date. */
  isOptional?: boolean;
};

/** A form field that opens the platform's date picker. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxDate,
  isOptional = false,
}: DateFieldProps<Input, Output>): ReactNode {
  const { datePicker } = useServices();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date: CalendarDate | null = field.value;
  const options = { date: date ?? today, maxDate };

  async function openPicker(): Promise<void> {
    if (datePicker.kind === 'inline') return setIsSheetOpen(true);
    const pickedDate = await datePicker.pickDate(options);
    if (pickedDate) field.onChange(pickedDate);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <PickerButton
            label={label}
            text={date && formatRelativeDate(date)}
            placeholder={isOptional ? 'Optional' : 'Choose'}
            icon="calendar-alt"
            isInvalid={fieldState.invalid}
            onPress={openPicker}
          />
        </View>
        {isOptional && date !== null && (
          <IconButton
            icon="times"
            variant="plain"
            accessibilityLabel={`Clear ${label.toLowerCase()}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      {isSheetOpen && datePicker.kind === 'inline' && (
        <CalendarSheet
          {...options}
          title={label}
          Calendar={datePicker.Calendar}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
  calendar: { alignItems: 'center' },
});
