import type { ReactNode } from 'react';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { createFormatter } from '../../domain/common/formatter';
import type { TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import {
  discardStagedArchive,
  pickAndStageArchive,
  type StagedArchive,
} from '../../services/backup/stageArchive';
import { RestorePreview } from './RestorePreview';
import { TaskOverlay } from './TaskOverlay';
import { useArchiveTask } from './useArchiveTask';

interface RestoreFlowProps {
  adapters: Adapters;
  /** Describes the data that the restore replaces. Omitted on a fresh install. */
  replacementWarning?: string;
  /** Applies the archive that the user confirmed. It must change nothing when it rejects. */
  onRestore: (archive: StagedArchive, monitor: TaskMonitor) => Promise<void>;
  /** Renders the control that starts the flow. */
  children: (startRestore: () => void) => ReactNode;
}

/** Picks an archive, validates it, shows its content and asks for confirmation. It needs no open database. */
export function RestoreFlow({
  adapters,
  replacementWarning,
  onRestore,
  children,
}: RestoreFlowProps): ReactNode {
  const { clock, region, system } = adapters;
  const staging = useArchiveTask(system, (monitor) => pickAndStageArchive(adapters, monitor));
  const restoring = useArchiveTask<never, [StagedArchive]>(system, async (monitor, archive) => {
    // `onRestore` discards the archive whatever its outcome, so the preview must not return.
    staging.closeTask();
    await onRestore(archive, monitor);
    return null;
  });
  const isConfirmed = restoring.state.status !== 'idle';
  const state = isConfirmed ? restoring.state : staging.state;

  function startRestore(): Promise<void> {
    restoring.closeTask();
    return staging.startTask();
  }

  function closeFlow(): void {
    if (state.status === 'succeeded') void discardStagedArchive(adapters, state.result);
    restoring.closeTask();
    staging.closeTask();
  }

  return (
    <>
      {children(startRestore)}
      <TaskOverlay
        accessibilityLabel="Restore from an export"
        state={state}
        icon={isConfirmed ? 'history' : 'file-archive'}
        progressTitle={isConfirmed ? 'Restoring your data' : 'Checking the export'}
        failureTitle="Couldn’t restore"
        getFailureActions={() => [{ label: 'Choose a file', onPress: startRestore }]}
        onClose={closeFlow}
      >
        {(archive) => (
          <RestorePreview
            archive={archive}
            formatter={createFormatter(region, toCalendarDate(clock.getNow()))}
            replacementWarning={replacementWarning}
            onConfirm={() => restoring.startTask(archive)}
            onCancel={closeFlow}
          />
        )}
      </TaskOverlay>
    </>
  );
}
