import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import { listPresetReminders, PRESET_DISCLAIMER } from '../../domain/reminders/presets';
import type { ReminderDetails } from '../../domain/reminders/reminder';
import { toReminderFields, type ReminderFields } from '../../domain/reminders/reminderForm';
import type { Vehicle } from '../../domain/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { getMaintenanceIcon } from './reminderAppearance';

interface PresetChipsProps {
  form: UseFormReturn<ReminderFields, unknown, ReminderDetails>;
  vehicle: Vehicle;
}

/** Chips that fill the reminder form, apart from its notes, with a preset. */
export function PresetChips({ form, vehicle }: PresetChipsProps): ReactNode {
  const formatter = useFormatter();
  const presets = listPresetReminders(vehicle, useToday());
  const [selectedTitle, setSelectedTitle] = useState<string | null>(null);

  function applyPreset(title: string): void {
    const fields = toReminderFields(presets.find((preset) => preset.title === title) ?? {}, formatter);
    form.reset({ ...fields, notes: form.getValues('notes') }, { keepDefaultValues: true });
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
