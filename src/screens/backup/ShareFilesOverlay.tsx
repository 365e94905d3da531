import type { ReactNode } from 'react';
import type { ButtonProps } from '../../components/Button';
import { Overlay } from '../../components/overlay/Overlay';
import { TaskProgress } from '../../components/TaskProgress';
import { TaskFailure } from './TaskFailure';
import type { ArchiveTask } from './useArchiveTask';

interface ShareFilesOverlayProps {
  title: string;
  task: ArchiveTask<never>;
  getFailureActions: (error: unknown) => ButtonProps[];
}

/** The progress and the failure of a task that writes stored files to a ZIP file and shares it. */
export function ShareFilesOverlay({
  title,
  task: { state, closeTask },
  getFailureActions,
}: ShareFilesOverlayProps): ReactNode {
  if (state.status === 'idle') return null;
  return (
    <Overlay accessibilityLabel={title} onClose={closeTask}>
      {state.status === 'running' && (
        <TaskProgress
          icon="file-archive"
          title="Packing your files"
          fraction={state.fraction}
          onCancel={closeTask}
        />
      )}
      {state.status === 'failed' && (
        <TaskFailure
          title="Couldn’t share the files"
          error={state.error}
          actions={getFailureActions(state.error)}
          onClose={closeTask}
        />
      )}
    </Overlay>
  );
}
