import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckIndicator } from '../../../components/CheckRow';
import { Columns } from '../../../components/Columns';
import { FieldMessage } from '../../../components/form/FieldFrame';
import { TextBox } from '../../../components/form/TextBox';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { joinLabels } from '../../../domain/common/text';
import { createJobReminder } from '../../../domain/maintenance/jobPreview';
import type { SelectedJob } from '../../../domain/maintenance/jobSelection';
import { jobRepeatSchema } from '../../../domain/maintenance/serviceRecordForm';
import { findPresetId, listPresets } from '../../../domain/plan/presets';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { describePreview, JobCaption } from './JobCaption';
import { useCompletion, type RecordEditor } from './useRecordForm';

interface TypedJobProps {
  editor: RecordEditor;
  /** The index in the form's `typedJobs`. */
  index: number;
}

function RepeatFields({ editor, index }: TypedJobProps): ReactNode {
  const {
    form: { control },
    vehicle,
  } = editor;
  const formatter = useFormatter();
  const completion = useCompletion(editor);
  const [title, repeatMonths, repeatDistance] = useWatch({
    control,
    name: [
      `typedJobs.${index}.title`,
      `typedJobs.${index}.repeatMonths`,
      `typedJobs.${index}.repeatDistance`,
    ],
  });
  const repeat = jobRepeatSchema.safeParse({ repeatMonths, repeatDistance }).data;
  const preview = repeat && createJobReminder({ id: '', vehicleId: vehicle.id, title }, repeat, completion);
  const fieldProps = { control, placeholder: 'Optional', inputMode: 'numeric' } as const;

  return (
    <View style={styles.repeat}>
      <Columns>
        <TextField {...fieldProps} name={`typedJobs.${index}.repeatMonths`} label="Repeat (months)" />
        <TextField
          {...fieldProps}
          name={`typedJobs.${index}.repeatDistance`}
          label={`Repeat (${vehicle.odometerUnit})`}
        />
      </Columns>
      {preview && <JobCaption {...describePreview(preview, vehicle.odometerUnit, formatter)} />}
    </View>
  );
}

function NextTimeFields({ editor, index, title }: TypedJobProps & { title: string }): ReactNode {
  const {
    field: { value: isChecked, onChange },
  } = useController({ control: editor.form.control, name: `typedJobs.${index}.createsReminder` });

  /** A job that the maintenance plan knows starts with its typical interval. */
  function toggleReminder(): void {
    const { form, vehicle } = editor;
    const { repeatMonths, repeatDistance } = form.getValues(`typedJobs.${index}`);
    const presetId = findPresetId(title);
    const preset = listPresets(vehicle).find(({ id }) => id === presetId);
    if (preset && repeatMonths === '' && repeatDistance === '') {
      form.setValue(`typedJobs.${index}.repeatMonths`, String(preset.months ?? ''));
      form.setValue(
        `typedJobs.${index}.repeatDistance`,
        String(preset.distance?.[vehicle.odometerUnit] ?? ''),
      );
    }
    onChange(!isChecked);
  }

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        accessibilityLabel={joinLabels(['Remind me next time', title])}
        onPress={toggleReminder}
        style={styles.toggle}
      >
        <CheckIndicator role="checkbox" isChecked={isChecked} size={20} />
        <AppText variant="captionStrong" style={styles.grow}>
          Remind me next time
        </AppText>
      </Touchable>
      {isChecked && <RepeatFields editor={editor} index={index} />}
    </>
  );
}

/** `job` is what the typed title resolves to, and is undefined while the title is blank. */
export function TypedJobRow({
  editor,
  index,
  job,
  onRemove,
}: TypedJobProps & { job?: SelectedJob; onRemove: () => void }): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: editor.form.control, name: `typedJobs.${index}.title` });
  const label = `Job ${index + 1}`;

  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <View style={styles.grow}>
          <TextBox
            ref={ref}
            label={label}
            placeholder="What was done?"
            value={value}
            isInvalid={error !== undefined}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
        <IconButton
          icon="times"
          variant="plain"
          accessibilityLabel={`Remove ${label.toLowerCase()}`}
          onPress={onRemove}
        />
      </View>
      <FieldMessage
        error={error?.message}
        hint={job?.reminderId ? 'Its reminder is ticked above.' : undefined}
      />
      {job?.canCreateReminder && <NextTimeFields editor={editor} index={index} title={job.title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.tiny, paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.medium },
  grow: { flex: 1 },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: -SPACING.small,
  },
  repeat: { gap: SPACING.small, paddingTop: SPACING.tiny },
});
