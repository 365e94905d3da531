import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { ListGroup } from '../../components/ListGroup';
import type { Option } from '../../components/option';
import { OptionList } from '../../components/OptionList';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ReminderDetails, ReminderKind } from '../../domain/maintenance/reminder';
import type { ReminderFields } from '../../domain/maintenance/reminderForm';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { DateField } from '../common/DateField';

interface ReminderLimitFieldsProps {
  control: Control<ReminderFields, unknown, ReminderDetails>;
  vehicle: Vehicle;
  /** Shows the distance repeat also for the Date type. */
  hasPendingDistanceRepeat: boolean;
}

const KIND_OPTIONS: Option<ReminderKind>[] = [
  { value: 'date', label: 'Date', caption: 'Insurance, tax, inspection', icon: 'calendar-alt' },
  { value: 'odometer', label: 'Odometer', caption: 'Tires, spark plugs, belts', icon: 'road' },
  { value: 'both', label: 'Both', caption: 'Whichever comes first', icon: 'random' },
];

/** The reminder's type, and the due and repeat fields that belong to it. */
export function ReminderLimitFields({
  control,
  vehicle,
  hasPendingDistanceRepeat,
}: ReminderLimitFieldsProps): ReactNode {
  const { formatDistance } = useFormatter();
  const { field: kindField } = useController({ control, name: 'kind' });
  const repeatsByDate = useWatch({ control, name: 'repeatMonths', compute: (text) => text.trim() !== '' });
  // On a small phone, the list would push the due fields out of view.
  const KindSelector = useIsNarrowLayout() ? SegmentedControl : OptionList;
  const hasDate = kindField.value !== 'odometer';
  const hasDistance = kindField.value !== 'date';
  const unit = vehicle.odometerUnit;
  const repeatDistanceField = (
    <TextField
      control={control}
      name="repeatDistance"
      label={`Repeat (${unit})`}
      placeholder="Never"
      hint={hasDistance ? undefined : 'Counts from the next time you mark this done.'}
      inputMode="numeric"
    />
  );

  return (
    <>
      <FieldFrame label="Type">
        <KindSelector
          label="Type"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </FieldFrame>
      {hasDate && (
        <Columns>
          <DateField control={control} name="dueDate" label="Due date" />
          <TextField
            control={control}
            name="repeatMonths"
            label="Repeat (months)"
            placeholder="Never"
            inputMode="numeric"
          />
        </Columns>
      )}
      {hasDistance && (
        <Columns>
          <TextField
            control={control}
            name="dueOdometer"
            label="Due odometer"
            suffix={unit}
            hint={vehicle.odometer === null ? undefined : `Now ${formatDistance(vehicle.odometer, unit)}`}
            inputMode="numeric"
          />
          {repeatDistanceField}
        </Columns>
      )}
      {!hasDistance && hasPendingDistanceRepeat && repeatDistanceField}
      {hasDate && repeatsByDate && (
        <ListGroup>
          <SwitchField
            control={control}
            name="repeatsFromDueDate"
            title="Keep the same date"
            caption="For renewals: counts from the due date, even if you renew early."
          />
        </ListGroup>
      )}
    </>
  );
}
