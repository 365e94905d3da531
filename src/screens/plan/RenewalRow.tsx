import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { CalendarDate } from '../../domain/common/calendarDate';
import type { Preset } from '../../domain/plan/presets';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useDatePicker } from '../common/useDatePicker';
import type { PlanControl } from './planControl';
import { PlanRow } from './PlanRow';

/** A renewal of the plan. It has no default date, so choosing its date is what selects it. */
export function RenewalRow({ control, preset }: { control: PlanControl; preset: Preset }): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { field: selectionField } = useController({ control, name: `rows.${preset.id}.isSelected` });
  const { field: dateField } = useController({ control, name: `rows.${preset.id}.dueDate` });
  const dueDate = dateField.value;
  const question = `${preset.title} next due`;

  function selectDate(date: CalendarDate): void {
    dateField.onChange(date);
    selectionField.onChange(true);
  }

  const { openPicker, pickerSheet } = useDatePicker({
    title: question,
    date: dueDate ?? today,
    onChange: selectDate,
  });

  return (
    <>
      <PlanRow
        title={preset.title}
        caption="Every year"
        isChecked={selectionField.value}
        onToggle={dueDate ? () => selectionField.onChange(!selectionField.value) : openPicker}
        answer={{
          label: question,
          text: dueDate ? formatDate(dueDate) : 'Add date',
          isAnswered: dueDate !== null,
          onPress: openPicker,
        }}
      />
      {pickerSheet}
    </>
  );
}
