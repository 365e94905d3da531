import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import type { ReminderDetails } from '../../domain/maintenance/reminder';
import { toReminderFields, type ReminderFields } from '../../domain/maintenance/reminderForm';
import { listPresetReminders, PRESET_DISCLAIMER } from '../../domain/plan/presets';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { getMaintenanceIcon } from '../maintenance/reminderAppearance';

interface PresetChipsProps {
  form: UseFormReturn<ReminderFields, unknown, ReminderDetails>;
  vehicle: Vehicle;
}

/** Chips that fill the reminder form with a preset. Notes and due limits that the owner entered are kept. */
export function PresetChips({ form, vehicle }: PresetChipsProps): ReactNode {
  const formatter = useFormatter();
  const presets = listPresetReminders(vehicle, useToday());
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);

  function getPresetFields(title: string | null): ReminderFields {
    const fields = toReminderFields(presets.find((preset) => preset.title === title) ?? {}, formatter);
    return vehicle.odometer === null ? { ...fields, dueOdometer: '' } : fields;
  }

  function applyPreset(title: string): void {
    const { dueDate, dueOdometer, notes } = form.getValues();
    const previousFields = getPresetFields(selectedTitle);
    const fields = { ...getPresetFields(title), notes };
    if (dueDate && dueDate !== previousFields.dueDate) fields.dueDate = dueDate;
    if (dueOdometer && dueOdometer !== previousFields.dueOdometer) fields.dueOdometer = dueOdometer;
    form.reset(fields, { keepDefaultValues: true });
    setSelectedTitle(title);
  }

  return (
    <>
      <ChipGroup
        label="Presets"
        options={presets.map(({ title }) => ({
          value: title,
          label: title,
          icon: getMaintenanceIcon(title),
          color: 'info',
        }))}
        value={selectedTitle}
        onChange={applyPreset}
      />
      {selectedTitle !== null && <Footnote text={PRESET_DISCLAIMER} />}
    </>
  );
}
