import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ArchiveScope } from '../../domain/backup/archivePaths';
import { formatCount, joinDetails } from '../../domain/common/text';
import { useServices } from '../../hooks/useRuntime';
import type { ExportedArchive } from '../../services/backup/exportArchive';
import { ZIP_MIME_TYPE } from '../../services/backup/sharedZipFile';
import { formatFileSize } from './archiveMessages';
import { getRetryActions } from './getRetryActions';
import { TaskOverlay } from './TaskOverlay';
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

  return (
    <TaskOverlay
      accessibilityLabel="Export all data"
      state={state}
      icon="file-export"
      progressTitle="Exporting your data"
      failureTitle="Couldn’t export"
      getFailureActions={(error) => getRetryActions(error, 'Export', startTask)}
      onClose={closeOverlay}
    >
      {(archive) => <ExportResult archive={archive} shareTask={shareTask} onClose={closeOverlay} />}
    </TaskOverlay>
  );
}
