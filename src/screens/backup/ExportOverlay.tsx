import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen } from '../../components/Screen';
import { TaskProgress } from '../../components/TaskProgress';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ArchiveScope } from '../../domain/backup/archivePaths';
import { formatCount, joinDetails } from '../../domain/common/text';
import { useServices } from '../../hooks/useRuntime';
import type { ExportedArchive } from '../../services/backup/exportArchive';
import { ZIP_MIME_TYPE } from '../../services/backup/sharedZipFile';
import { formatFileSize } from './archiveMessages';
import { getRetryActions } from './getRetryActions';
import { TaskFailure } from './TaskFailure';
import { useArchiveTask, type ArchiveTask } from './useArchiveTask';

interface ExportResultProps {
  archive: ExportedArchive;
  shareTask: ArchiveTask<void>;
  onClose: () => void;
}

const RESULT_TITLE = 'Your export is ready';

// The share sheet does not report whether the file was saved, so this step cannot claim that it was.
function ExportResult({ archive, shareTask, onClose }: ExportResultProps): ReactNode {
  useAnnouncement(RESULT_TITLE);
  return (
    <Screen
      footer={
        <>
          <Button label="Done" onPress={onClose} />
          <Button label="Share again" icon="share-alt" variant="secondary" onPress={shareTask.startTask} />
        </>
      }
    >
      <EmptyState
        icon="check"
        color="success"
        title={RESULT_TITLE}
        message="Make sure it’s saved somewhere private, other than this phone."
      />
      {shareTask.state.status === 'failed' && (
        <Banner
          icon="exclamation-circle"
          color="danger"
          title="Couldn’t share the file"
          message="Export your data again."
        />
      )}
      {archive.omitsPhotos && (
        <Banner
          icon="image"
          color="warning"
          title="Photos and PDFs aren’t included"
          message="The file holds all your records. Your photos stay on this phone."
        />
      )}
      {archive.missingPhotoCount > 0 && (
        <Banner
          icon="image"
          color="warning"
          title={formatCount(archive.missingPhotoCount, 'missing photo')}
          message="Photos that are missing from this phone can’t be exported."
        />
      )}
      <ListGroup>
        <RowContent
          icon="file-archive"
          title={archive.fileName}
          caption={joinDetails([formatFileSize(archive.size), 'No password'])}
        />
      </ListGroup>
    </Screen>
  );
}

export function ExportOverlay({
  task,
}: {
  task: ArchiveTask<ExportedArchive, [scope?: ArchiveScope]>;
}): ReactNode {
  const { state, startTask, closeTask } = task;
  const { fileSharer, system } = useServices();
  const shareTask = useArchiveTask(system, async () => {
    if (state.status === 'succeeded') await fileSharer.shareFile(state.result.uri, ZIP_MIME_TYPE);
  });

  function closeOverlay(): void {
    shareTask.closeTask();
    closeTask();
  }

  if (state.status === 'idle') return null;
  return (
    <Overlay accessibilityLabel="Export all data" onClose={closeOverlay}>
      {state.status === 'running' && (
        <TaskProgress
          icon="file-export"
          title="Exporting your data"
          fraction={state.fraction}
          onCancel={closeOverlay}
        />
      )}
      {state.status === 'failed' && (
        <TaskFailure
          title="Couldn’t export"
          error={state.error}
          actions={getRetryActions(state.error, 'Export', startTask)}
          onClose={closeOverlay}
        />
      )}
      {state.status === 'succeeded' && (
        <ExportResult archive={state.result} shareTask={shareTask} onClose={closeOverlay} />
      )}
    </Overlay>
  );
}
