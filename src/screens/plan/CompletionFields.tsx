import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { PickerButton } from '../../components/form/PickerButton';
import { TextField } from '../../components/form/TextField';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import { addMonths, getMonthStart, type CalendarDate } from '../../domain/common/calendarDate';
import type { DistanceUnit } from '../../domain/common/units';
import type { PresetId } from '../../domain/plan/presets';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import type { PlanControl } from './planControl';

interface MonthSheetProps {
  label: string;
  /** The number of months to offer, counting back from the current one. */
  monthCount: number;
  value: CalendarDate | null;
  /** Receives the first day of the month, so that a reminder is never due later than it should be. */
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

function MonthSheet({ monthCount, ...sheetProps }: MonthSheetProps): ReactNode {
  const { formatMonth } = useFormatter();
  const currentMonthStart = getMonthStart(useToday());
  const options = Array.from({ length: monthCount }, (_, index) => {
    const date = addMonths(currentMonthStart, -index);
    return { value: date, label: formatMonth(date, 'longWithYear') };
  });
  return <OptionSheet {...sheetProps} options={options} />;
}

interface CompletionFieldsProps extends Pick<MonthSheetProps, 'monthCount'> {
  control: PlanControl;
  name: 'lastService' | `rows.${PresetId}`;
  dateLabel: string;
  odometerLabel: string;
  sheetTitle: string;
  unit: DistanceUnit;
}

/** The month and the optional reading at which work was done. */
export function CompletionFields({
  control,
  name,
  dateLabel,
  odometerLabel,
  sheetTitle,
  monthCount,
  unit,
}: CompletionFieldsProps): ReactNode {
  const { formatMonth } = useFormatter();
  const {
    field: { ref: fieldRef, value: date, onChange },
    fieldState,
  } = useController({ control, name: `${name}.date` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The form focuses its first invalid field, which can be scrolled out of view.
  useImperativeHandle(fieldRef, () => ({ focus: () => setIsSheetOpen(true) }));

  return (
    <Columns>
      <FieldFrame label={dateLabel} error={fieldState.error?.message}>
        <PickerButton
          label={dateLabel}
          text={date && formatMonth(date, 'shortWithYear')}
          placeholder="Choose"
          icon="calendar-alt"
          isInvalid={fieldState.invalid}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <MonthSheet
            label={sheetTitle}
            monthCount={monthCount}
            value={date}
            onChange={onChange}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </FieldFrame>
      <TextField
        control={control}
        name={`${name}.odometer`}
        label={odometerLabel}
        suffix={unit}
        inputMode="numeric"
      />
    </Columns>
  );
}
