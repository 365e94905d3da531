import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { Sheet } from '../../components/overlay/Sheet';
import { ScreenScrollView } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { listChecklistRunItems, listChecklistRuns } from '../../db/checklist/checklistRepository';
import {
  formatProgress,
  isRunComplete,
  type ChecklistRunItem,
  type ChecklistRunSummary,
} from '../../domain/checklist/checklist';
import { toCalendarDate, toCalendarMonth } from '../../domain/common/calendarDate';
import { joinDetails, joinLabels } from '../../domain/common/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useRuntime';
import { deleteChecklistRun } from '../../services/checklist/checklistService';
import { QueryView } from '../common/QueryView';
import { RunItemContent } from './RunItemContent';

interface RunDetails extends Pick<RowContentProps, 'title' | 'caption'> {
  id: string;
  items: ChecklistRunItem[];
}

function RunSheet({ id, title, caption, items, onClose }: RunDetails & { onClose: () => void }): ReactNode {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();

  async function confirmAndDeleteRun(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: 'Delete this run?',
      message: `This removes “${title}” from your past runs.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteChecklistRun(services, id);
    showSuccess('Run deleted');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{caption}</AppText>
      <ListGroup>
        {items.map((item) => (
          <View
            key={item.itemId}
            accessible
            role="checkbox"
            aria-checked={item.isChecked}
            aria-disabled
            aria-label={item.label}
          >
            <RunItemContent item={item} />
          </View>
        ))}
      </ListGroup>
      <Button
        label="Delete run"
        icon="trash"
        variant="secondary"
        onPress={() => runAction(confirmAndDeleteRun)}
      />
    </Sheet>
  );
}

export function PastRuns({ onStartRun }: { onStartRun: () => void }): ReactNode {
  const { database } = useServices();
  const { formatMonth, formatRelativeDate, formatTime } = useFormatter();
  const { runAction } = useFeedback();
  const { query, loadNextPage } = usePagedQuery(listChecklistRuns);
  const [openRun, setOpenRun] = useState<RunDetails | null>(null);

  function renderRun(run: ChecklistRunSummary): ReactNode {
    const isComplete = isRunComplete(run);
    const instant = new Date(run.finishedAt);
    const title = joinLabels([formatRelativeDate(toCalendarDate(instant)), formatTime(instant)]);
    const caption = joinDetails([
      isComplete ? 'Complete' : `Incomplete, ${formatProgress(run)}`,
      run.vehicleNickname,
    ]);

    async function openSheet(): Promise<void> {
      setOpenRun({
        id: run.id,
        title,
        caption,
        items: await database.read((sql) => listChecklistRunItems(sql, run.id)),
      });
    }

    return (
      <ListRow
        title={title}
        caption={caption}
        icon={isComplete ? 'check' : 'exclamation'}
        color={isComplete ? 'success' : 'warning'}
        onPress={() => runAction(openSheet)}
      />
    );
  }

  return (
    <>
      <QueryView query={query}>
        {(runs) =>
          runs.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                picture="checklistRuns"
                title="No past runs yet"
                message="Each checklist that you finish is kept here, as it was on the day."
                action={{ label: 'Start a run', onPress: onStartRun }}
              />
            </ScreenScrollView>
          ) : (
            <SectionedList
              items={runs}
              getItemKey={({ id }) => id}
              getSectionKey={({ finishedAt }) => toCalendarMonth(toCalendarDate(finishedAt))}
              getSectionHeader={(month) => ({ title: formatMonth(month, 'longWithYear') })}
              renderRow={renderRun}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
      {openRun && <RunSheet {...openRun} onClose={() => setOpenRun(null)} />}
    </>
  );
}
