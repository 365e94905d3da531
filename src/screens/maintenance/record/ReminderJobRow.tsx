import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { CheckIndicator } from '../../../components/CheckRow';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Tag, TagRow } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { joinLabels } from '../../../domain/common/text';
import { describeRemainder, formatRemainder } from '../../../domain/maintenance/dueDescription';
import { previewJob } from '../../../domain/maintenance/jobPreview';
import type { ReminderChoice } from '../../../domain/maintenance/planJobs';
import { isSameDuePoint } from '../../../domain/maintenance/reminder';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { DUE_STATE_COLORS } from '../reminderAppearance';
import { describePreview, JobCaption, joinCaptionParts, type CaptionParts } from './JobCaption';
import { useCompletion, type RecordEditor } from './useRecordForm';

interface ReminderJobRowProps {
  editor: RecordEditor;
  choice: ReminderChoice;
  isSelected: boolean;
  isSuggested: boolean;
  onPress: () => void;
}

/** A reminder's checkbox. Its caption is the next due point while it is selected, and otherwise what remains. */
export function ReminderJobRow({
  editor,
  choice,
  isSelected,
  isSuggested,
  onPress,
}: ReminderJobRowProps): ReactNode {
  const { status, jobs, document } = choice;
  const { reminder, state } = status;
  const formatter = useFormatter();
  const completion = useCompletion(editor);
  const unit = editor.vehicle.odometerUnit;
  const storedJob = editor.data.storedVisit?.jobs.find(({ reminderId }) => reminderId === reminder.id);
  const { title } = storedJob ?? reminder;
  // The index in the form's `linkedJobs`, while the title field is visible.
  const [renamedIndex, setRenamedIndex] = useState<number | null>(null);

  function startRenaming(): void {
    setRenamedIndex(
      editor.form.getValues('linkedJobs').findIndex(({ reminderId }) => reminderId === reminder.id),
    );
  }

  /** Discards an edited title, because an error in the hidden field would block saving. */
  function toggleSelection(): void {
    if (renamedIndex !== null) editor.form.resetField(`linkedJobs.${renamedIndex}.title`);
    setRenamedIndex(null);
    onPress();
  }

  function describeRenewal(): CaptionParts {
    // The reminder stays due after a job, so the date of the last one guards against logging a renewal twice.
    const lastJob = jobs.findLast(({ serviceRecordId }) => serviceRecordId !== completion.serviceRecordId);
    const lastJobText = lastJob ? ` Last logged on ${formatter.formatDate(lastJob.date)}.` : '';
    return { prefix: `Follows the document’s expiry date.${lastJobText}` };
  }

  function describeJob(): CaptionParts {
    if (document) return describeRenewal();
    const preview = previewJob(reminder, jobs, completion);
    const isFollowed = jobs.some(
      ({ serviceRecordId, replacedDuePoint }) =>
        serviceRecordId === completion.serviceRecordId && replacedDuePoint !== null,
    );
    const isUnmoved = !isFollowed && preview !== 'needsReading' && isSameDuePoint(preview, reminder);
    return describePreview(preview, unit, formatter, isUnmoved ? 'Stays due' : 'Next');
  }

  function describeStatus(): CaptionParts {
    if (storedJob) return { prefix: 'Saving takes it off this record' };
    const remainder = describeRemainder(status, unit, formatter);
    const text = formatRemainder(remainder);
    return state === 'upcoming' ? { prefix: text } : { prefix: '', value: text };
  }

  const caption = isSelected ? describeJob() : describeStatus();
  return (
    <View>
      <View style={styles.header}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          accessibilityLabel={joinLabels([title, joinCaptionParts(caption), isSuggested && 'On the receipt'])}
          onPress={toggleSelection}
          style={styles.row}
        >
          <CheckIndicator role="checkbox" isChecked={isSelected} size={26} />
          <View style={styles.body}>
            <TagRow>
              <AppText variant="strong" style={styles.title}>
                {title}
              </AppText>
              {isSuggested && <Tag label="On the receipt" color="info" />}
            </TagRow>
            <JobCaption {...caption} color={isSelected ? 'success' : DUE_STATE_COLORS[state]} />
          </View>
        </Touchable>
        {storedJob && isSelected && renamedIndex === null && (
          <IconButton
            icon="pen"
            variant="plain"
            accessibilityLabel={`Rename ${title}`}
            onPress={startRenaming}
          />
        )}
      </View>
      {renamedIndex !== null && (
        <View style={styles.titleField}>
          <TextField
            control={editor.form.control}
            name={`linkedJobs.${renamedIndex}.title`}
            label="Title"
            hint="The reminder keeps its own title."
            autoFocus
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.tiny },
  titleField: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.medium },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: 11,
  },
  body: { flex: 1 },
  title: { flexShrink: 1 },
});
