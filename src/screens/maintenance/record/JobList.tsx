import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { formatCount } from '../../../domain/common/text';
import { EMPTY_TYPED_JOB, setReminderSelected } from '../../../domain/maintenance/jobSelection';
import type { Reminder } from '../../../domain/maintenance/reminder';
import { SPACING } from '../../../theme/metrics';
import { ReminderJobRow } from './ReminderJobRow';
import { TypedJobRow } from './TypedJobRow';
import { useSelectedJobs, type RecordEditor } from './useRecordForm';

interface JobListProps {
  editor: RecordEditor;
  /** The reminders that a scanned invoice names. */
  suggestedIds: string[];
  onScan: () => void;
}

/** Further reminders are collapsed unless selected or suggested, which keeps the reading and the cost in view. */
const COLLAPSED_ROW_COUNT = 3;

export function JobList({ editor, suggestedIds, onScan }: JobListProps): ReactNode {
  const { form, data } = editor;
  const jobs = useSelectedJobs(editor);
  const { fields: typedJobs, append, remove } = useFieldArray({ control: form.control, name: 'typedJobs' });
  const [isExpanded, setIsExpanded] = useState(false);
  // A deselected row stays visible, so that a mistaken tap can be reversed.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const selectedIds = jobs.map(({ reminderId }) => reminderId);
  const pinnedIds = [...selectedIds, ...suggestedIds, ...toggledIds];
  const visibleChoices = data.choices.filter(
    ({ status }, index) =>
      isExpanded || index < COLLAPSED_ROW_COUNT || pinnedIds.includes(status.reminder.id),
  );
  const hiddenCount = data.choices.length - visibleChoices.length;

  function toggleReminder(reminder: Reminder): void {
    const selection = setReminderSelected(form.getValues(), reminder, !selectedIds.includes(reminder.id));
    // Replacing the whole array would remount the typed jobs' inputs.
    selection.typedJobs.forEach(({ unlinkedTitle }, index) =>
      form.setValue(`typedJobs.${index}.unlinkedTitle`, unlinkedTitle),
    );
    form.setValue('reminderIds', selection.reminderIds, { shouldDirty: true });
    form.clearErrors(['cost', 'category', 'odometer']);
    setToggledIds([...toggledIds, reminder.id]);
  }

  function addTypedJob(): void {
    append(EMPTY_TYPED_JOB, { focusName: `typedJobs.${typedJobs.length}.title` });
    form.clearErrors('cost');
  }

  return (
    <View>
      <SectionHeader
        title="What was done"
        trailing={<TextButton label="Scan receipt" icon="camera" onPress={onScan} />}
      />
      <ListGroup>
        {visibleChoices.map((choice) => {
          const { reminder } = choice.status;
          return (
            <ReminderJobRow
              key={reminder.id}
              editor={editor}
              choice={choice}
              isSelected={selectedIds.includes(reminder.id)}
              isSuggested={suggestedIds.includes(reminder.id)}
              onPress={() => toggleReminder(reminder)}
            />
          );
        })}
        {typedJobs.map(({ id }, index) => (
          <TypedJobRow
            key={id}
            editor={editor}
            index={index}
            job={jobs.find(({ typedIndex }) => typedIndex === index)}
            onRemove={() => remove(index)}
          />
        ))}
        <View style={styles.footer}>
          <TextButton
            label={data.choices.length + typedJobs.length > 0 ? 'Other job' : 'Add a job'}
            icon="plus"
            onPress={addTypedJob}
          />
          {hiddenCount > 0 && (
            <TextButton
              label={`${hiddenCount} more`}
              accessibilityLabel={`Show ${formatCount(hiddenCount, 'more reminder')}`}
              icon="chevron-down"
              color="textMuted"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.tiny,
  },
});
