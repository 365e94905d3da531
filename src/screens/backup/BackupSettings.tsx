import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { exportArchive } from '../../services/backup/exportArchive';
import { ExportOverlay } from './ExportOverlay';
import { RestoreFlow } from './RestoreFlow';
import { useArchiveTask } from './useArchiveTask';
import { useDeleteAllData } from './useDeleteAllData';
import { useRestoreArchive } from './useRestoreArchive';

function useLastExportCaption(): string {
  const { lastExportAt } = useSettings();
  const { formatRelativeDate } = useFormatter();
  return lastExportAt ? `Last export: ${formatRelativeDate(toCalendarDate(lastExportAt))}` : 'Never exported';
}

/** The Settings rows that export, restore and delete all data. */
export function BackupSettings(): ReactNode {
  const services = useServices();
  const lastExportCaption = useLastExportCaption();
  const exportTask = useArchiveTask(services.system, (monitor) => exportArchive(services, monitor));
  const restoreArchive = useRestoreArchive();
  const deleteAllData = useDeleteAllData(exportTask.startTask);

  return (
    <>
      <ListGroup>
        <ListRow
          title="Export all data"
          caption={lastExportCaption}
          icon="file-export"
          color="success"
          onPress={exportTask.startTask}
        />
        <RestoreFlow
          adapters={services}
          replacementWarning="Anything that isn’t in this export is deleted. This can’t be undone."
          onRestore={restoreArchive}
        >
          {(startRestore) => (
            <ListRow title="Restore from an export" icon="history" color="info" onPress={startRestore} />
          )}
        </RestoreFlow>
        <ListRow
          title="Delete all data"
          icon="trash-alt"
          color="danger"
          trailing={null}
          onPress={deleteAllData}
        />
      </ListGroup>
      <Footnote
        icon="lock"
        text="Your phone’s own backup holds your records, but never your document photos. Only an export includes the photos."
      />
      <ExportOverlay task={exportTask} />
    </>
  );
}
