import { useSyncExternalStore, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ArchiveScope } from '../../domain/backup/archivePaths';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import type { TaskMonitor } from '../../lib/taskMonitor';
import { useAppNavigation } from '../../navigation/routes';
import { exportArchive } from '../../services/backup/exportArchive';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { ExportOverlay } from './ExportOverlay';
import { RecoveredPhotosBanner } from './RecoveredPhotosBanner';
import { RestoreFlow } from './RestoreFlow';
import { ShareRawFilesRow } from './ShareRawFilesRow';
import { UnexportedPhotosNote } from './UnexportedPhotosNote';
import { useArchiveTask } from './useArchiveTask';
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
  const exportTask = useArchiveTask(services.system, (monitor: TaskMonitor, scope?: ArchiveScope) =>
    exportArchive(services, monitor, scope),
  );
  const restoreArchive = useRestoreArchive();
  const navigation = useAppNavigation();
  const isDamaged = useSyncExternalStore(services.database.subscribeToDamage, services.database.isDamaged);

  return (
    <>
      {isDamaged && (
        <Banner
          icon="database"
          color="danger"
          title="Your database is damaged"
          message="Some records can’t be read or saved. Share the raw files to keep a copy, then restore an export or delete all data."
        />
      )}
      <RecoveredPhotosBanner />
      <ListGroup>
        {isDamaged && <ShareRawFilesRow services={services} />}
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
        <DeleteAllDataRow
          services={services}
          onExport={isDamaged ? undefined : exportTask.startTask}
          onDeleted={() => navigation.reset({ routes: [{ name: 'Onboarding' }] })}
        />
      </ListGroup>
      <UnexportedPhotosNote />
      <Footnote
        icon="lock"
        text="Your phone’s own backup holds your records, but never your photos. Only an export includes the photos and PDFs."
      />
      <ExportOverlay task={exportTask} />
    </>
  );
}
