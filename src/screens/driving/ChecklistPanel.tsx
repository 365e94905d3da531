import { use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CheckIndicator } from '../../components/CheckRow';
import { ProgressBar } from '../../components/ProgressBar';
import {
  describeProgress,
  getProgress,
  isRunComplete,
  SUGGESTED_LABELS,
  type ChecklistRunItem,
} from '../../domain/checklist/checklist';
import { useServices } from '../../hooks/useRuntime';
import { addSuggestedItems } from '../../services/checklist/checklistService';
import { SPACING } from '../../theme/metrics';
import type { ChecklistRunDraft, FinishedRun } from '../checklist/useChecklistRun';
import { DrivingButton } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingMessage } from './DrivingMessage';
import { DrivingText } from './DrivingText';
import { TaskLayout } from './TaskLayout';
import { useDrivingAction } from './useDrivingAction';

function ItemButton({ item, onPress }: { item: ChecklistRunItem; onPress: () => void }): ReactNode {
  const { label, isChecked } = item;
  return (
    <DrivingButton
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.item}
    >
      <CheckIndicator role="checkbox" isChecked={isChecked} size={36} />
      <DrivingText size="caption" color={isChecked ? 'textMuted' : 'text'} style={styles.itemLabel}>
        {label}
      </DrivingText>
    </DrivingButton>
  );
}

function RunResult({
  finishedRun,
  onUndone,
  onClose,
}: {
  finishedRun: FinishedRun;
  onUndone: () => void;
  onClose: () => void;
}): ReactNode {
  const { progress, undoFinish } = finishedRun;
  const { error, runAction } = useDrivingAction();
  const isComplete = isRunComplete(progress);
  return (
    <DrivingMessage
      icon={isComplete ? 'check' : 'exclamation'}
      color={isComplete ? 'success' : 'warning'}
      title={describeProgress(progress)}
      message={error ?? (isComplete ? 'Ready to go' : 'Saved as incomplete')}
      secondaryAction={{
        label: 'Undo',
        onPress: () => runAction(() => undoFinish().then(onUndone), 'Couldn’t undo. It is still saved.'),
      }}
      primaryAction={{ label: 'Done', onPress: onClose }}
    />
  );
}

export function ChecklistPanel({ run, onClose }: { run: ChecklistRunDraft; onClose: () => void }): ReactNode {
  const services = useServices();
  const { gap } = use(DrivingLayoutContext);
  const { error, runAction } = useDrivingAction();
  const [finishedRun, setFinishedRun] = useState<FinishedRun | null>(null);
  const progress = getProgress(run.items);
  const backAction = { label: 'Back', onPress: onClose };

  async function finishRun(): Promise<void> {
    setFinishedRun(await run.finishRun());
    services.system.playSuccessHaptic();
  }

  if (finishedRun)
    return <RunResult finishedRun={finishedRun} onUndone={() => setFinishedRun(null)} onClose={onClose} />;
  if (run.templateQuery.status === 'loading') return null;
  if (run.templateQuery.status === 'failed') {
    return (
      <DrivingMessage
        icon="exclamation"
        color="danger"
        title="Couldn’t load it"
        message="Nothing was changed."
        secondaryAction={backAction}
        primaryAction={{ label: 'Retry', onPress: run.templateQuery.retryQuery }}
      />
    );
  }
  if (progress.itemCount === 0) {
    return (
      <DrivingMessage
        icon="clipboard-check"
        color={error ? 'danger' : 'success'}
        title="No items yet"
        message={error ?? `Start with ${SUGGESTED_LABELS.length} suggested checks. You can edit them later.`}
        secondaryAction={backAction}
        primaryAction={{
          label: 'Start',
          onPress: () => runAction(() => addSuggestedItems(services, SUGGESTED_LABELS)),
        }}
      />
    );
  }

  const summary = (
    <View accessible aria-live="polite" style={styles.summary}>
      <DrivingText size="caption" color={error ? 'danger' : undefined} style={styles.centeredText}>
        {error ?? 'Checklist'}
      </DrivingText>
      <DrivingText size="title" style={styles.centeredText}>
        {describeProgress(progress)}
      </DrivingText>
      <ProgressBar fraction={progress.checkedCount / progress.itemCount} />
    </View>
  );

  return (
    <TaskLayout
      summary={summary}
      secondaryAction={backAction}
      primaryAction={{ label: 'Finish', onPress: () => runAction(finishRun) }}
    >
      <ScrollView indicatorStyle="white" persistentScrollbar contentContainerStyle={{ gap }}>
        {run.items.map((item) => (
          <ItemButton key={item.itemId} item={item} onPress={() => run.toggleItem(item.itemId)} />
        ))}
      </ScrollView>
    </TaskLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.small, paddingHorizontal: SPACING.small },
  centeredText: { textAlign: 'center' },
  item: { flexDirection: 'row', gap: SPACING.large, paddingHorizontal: 20, paddingVertical: SPACING.medium },
  itemLabel: { flex: 1, minWidth: 0 },
});
