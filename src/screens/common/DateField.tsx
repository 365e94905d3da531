import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { FieldBinding } from '../../components/form/fieldBinding';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { IconButton } from '../../components/IconButton';
import type { CalendarDate } from '../../domain/common/calendarDate';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useDatePicker } from './useDatePicker';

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
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const date: CalendarDate | null = field.value;
  const { openPicker, pickerSheet } = useDatePicker({
    title: label,
    date: date ?? today,
    maxDate,
    onChange: field.onChange,
  });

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
      {pickerSheet}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
});
