import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ChipGroup } from '../../components/ChipGroup';
import { Footnote } from '../../components/Footnote';
import type { ReminderDetails } from '../../domain/maintenance/reminder';
import { toReminderFields, type ReminderFields } from '../../domain/maintenance/reminderForm';
import { suggestPresetDetails } from '../../domain/plan/presetReminders';
import { listPresets, type Preset, type PresetId } from '../../domain/plan/presets';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { getMaintenanceIcon } from '../maintenance/reminderAppearance';

interface PresetChipsProps {
  form: UseFormReturn<ReminderFields, unknown, ReminderDetails>;
  vehicle: Vehicle;
}

const SERVICE_NOTE =
  'These are typical intervals, counted from today. You can edit them, and your owner’s manual comes first.';
const RENEWAL_NOTE = 'Take the due date from your papers.';

/** The fields whose value a preset keeps once the owner has entered one. */
const TYPED_FIELD_NAMES = [
  'title',
  'dueDate',
  'dueOdometer',
  'repeatMonths',
  'repeatDistance',
  'notes',
] as const;

function isCommon({ isPreselected, renewal }: Preset): boolean {
  return Boolean(isPreselected || renewal);
}

/** Chips that fill the reminder form with a preset, except for the values that the owner entered. */
export function PresetChips({ form, vehicle }: PresetChipsProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const presets = listPresets(vehicle).sort(
    (first, second) => Number(isCommon(second)) - Number(isCommon(first)),
  );
  const [selectedPreset, setSelectedPreset] = useState<Preset>();

  function getPresetFields(preset: Preset | undefined): ReminderFields {
    return toReminderFields(preset ? suggestPresetDetails(preset, vehicle, today) : {}, formatter);
  }

  function applyPreset(presetId: PresetId): void {
    const preset = presets.find(({ id }) => id === presetId);
    const values = form.getValues();
    const previousFields = getPresetFields(selectedPreset);
    const typedEntries = TYPED_FIELD_NAMES.filter(
      (name) => values[name]?.trim() && values[name] !== previousFields[name],
    ).map((name) => [name, values[name]] as const);
    form.reset(
      { ...getPresetFields(preset), ...Object.fromEntries(typedEntries) },
      { keepDefaultValues: true },
    );
    setSelectedPreset(preset);
  }

  return (
    <>
      <ChipGroup
        label="Presets"
        options={presets.map(({ id, title }) => ({
          value: id,
          label: title,
          icon: getMaintenanceIcon(title),
          color: 'info',
        }))}
        value={selectedPreset?.id ?? null}
        onChange={applyPreset}
      />
      {selectedPreset && <Footnote text={selectedPreset.renewal ? RENEWAL_NOTE : SERVICE_NOTE} />}
    </>
  );
}
