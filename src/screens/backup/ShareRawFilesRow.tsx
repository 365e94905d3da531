import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import type { ArchiveScope } from '../../domain/backup/archivePaths';
import type { RecoveryServices } from '../../services/backup/rewriteDatabase';
import { shareRawFiles } from '../../services/backup/shareRawFiles';
import { getRetryActions } from './getRetryActions';
import { FILE_SHARING_PROPS, TaskOverlay } from './TaskOverlay';
import { useArchiveTask } from './useArchiveTask';

const TITLE = 'Share the raw files';

export function ShareRawFilesRow({ services }: { services: RecoveryServices }): ReactNode {
  const task = useArchiveTask<never, [scope?: ArchiveScope]>(services.system, async (monitor, scope) => {
    await shareRawFiles(services, monitor, scope);
    return null;
  });

  return (
    <>
      <ListRow
        title={TITLE}
        caption="A copy of the database and photos"
        icon="share-alt"
        color="success"
        onPress={task.startTask}
      />
      <TaskOverlay
        {...FILE_SHARING_PROPS}
        accessibilityLabel={TITLE}
        state={task.state}
        onClose={task.closeTask}
        getFailureActions={(error) => getRetryActions(error, 'Share', task.startTask)}
      />
    </>
  );
}
