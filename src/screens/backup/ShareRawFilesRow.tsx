import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Overlay } from '../../components/overlay/Overlay';
import { TaskProgress } from '../../components/TaskProgress';
import type { Adapters } from '../../platform/adapters';
import { shareRawFiles } from '../../services/backup/unreadableDatabase';
import { TaskFailure } from './TaskFailure';
import { useArchiveTask } from './useArchiveTask';

const TITLE = 'Share the raw files';

export function ShareRawFilesRow({ adapters }: { adapters: Adapters }): ReactNode {
  const { state, startTask, closeTask } = useArchiveTask(adapters.system, async (monitor) => {
    await shareRawFiles(adapters, monitor);
    return null;
  });

  return (
    <>
      <ListRow
        title={TITLE}
        caption="A copy of the database and photos"
        icon="share-alt"
        color="success"
        onPress={startTask}
      />
      {state.status !== 'idle' && (
        <Overlay accessibilityLabel={TITLE} onClose={closeTask}>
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
              retryLabel="Try again"
              onRetry={startTask}
              onClose={closeTask}
            />
          )}
        </Overlay>
      )}
    </>
  );
}
