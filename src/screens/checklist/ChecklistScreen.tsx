import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { describeProgress, getProgress, isRunComplete } from '../../domain/checklist/checklist';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { CurrentRun } from './CurrentRun';
import { EmptyChecklist } from './EmptyChecklist';
import { PastRuns } from './PastRuns';
import { useChecklistRun } from './useChecklistRun';

type Segment = 'current' | 'past';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'current', label: 'This trip' },
  { value: 'past', label: 'Past runs' },
];

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactNode {
  // The run keeps its vehicle when a connection or a notification activates another one.
  const [vehicle] = useState(useActiveVehicle());
  const { runAction, showSuccess } = useFeedback();
  const [segment, setSegment] = useState<Segment>('current');
  const run = useChecklistRun(vehicle?.id ?? null);
  const progress = getProgress(run.items);

  async function finishRun(): Promise<void> {
    // The screen still receives taps during its closing transition.
    if (!navigation.isFocused()) return;
    const { undoFinish } = await run.finishRun();
    showSuccess(
      isRunComplete(progress) ? 'Checklist complete' : `Saved as incomplete: ${describeProgress(progress)}`,
      { label: 'Undo', onPress: () => runAction(undoFinish) },
    );
    // When two calls overlap, the first one has closed the screen by now.
    if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <>
      <StackHeader
        title="Checklist"
        subtitle={vehicle && segment === 'past' ? 'All vehicles' : vehicle?.nickname}
        action={
          <IconButton
            icon="pen"
            accessibilityLabel="Edit checklist"
            onPress={() => navigation.navigate('ChecklistEditor')}
          />
        }
      />
      <SegmentedControl label="View" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
    </>
  );
  const footer = segment === 'current' && progress.itemCount > 0 && (
    <Button
      label="Finish"
      onPress={() => runAction(finishRun, 'The checklist couldn’t be saved. Try again.')}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      {segment === 'past' ? (
        <PastRuns onStartRun={() => setSegment('current')} />
      ) : (
        <QueryView query={run.templateQuery}>
          {(template) => (template.length === 0 ? <EmptyChecklist /> : <CurrentRun run={run} />)}
        </QueryView>
      )}
    </Screen>
  );
}
