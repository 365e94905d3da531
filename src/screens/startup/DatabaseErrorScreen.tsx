import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { isDamageError } from '../../db/databaseDamage';
import { NewerDatabaseError } from '../../db/openDatabase';
import type { TaskMonitor } from '../../lib/taskMonitor';
import type { Adapters } from '../../platform/adapters';
import { restoreArchive } from '../../services/backup/restoreArchive';
import type { StagedArchive } from '../../services/backup/stageArchive';
import { DeleteAllDataRow } from '../backup/DeleteAllDataRow';
import { RestoreFlow } from '../backup/RestoreFlow';
import { ShareRawFilesRow } from '../backup/ShareRawFilesRow';

interface DatabaseErrorScreenProps {
  adapters: Adapters;
  error: unknown;
  onRetry: () => void;
}

const NEWER_DATABASE_TEXT = {
  title: 'Update Dashkeep',
  message:
    'Your data was saved by a newer version of the app. It is untouched, and opens again after the update.',
};

const UNREADABLE_DATABASE_TEXT = {
  title: 'Couldn’t open your data',
  message: 'Nothing was changed or deleted. Check that your phone has free storage, then try again.',
};

const DAMAGED_DATABASE_TEXT = {
  title: 'Your database is damaged',
  message:
    'Your photos are safe. Share the raw files to keep a copy, then restore an export or delete all data.',
};

function getErrorText(error: unknown): { title: string; message: string } {
  if (error instanceof NewerDatabaseError) return NEWER_DATABASE_TEXT;
  return isDamageError(error) ? DAMAGED_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT;
}

export function DatabaseErrorScreen({ adapters, error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  async function restoreAndRestart(archive: StagedArchive, monitor: TaskMonitor): Promise<void> {
    await restoreArchive(adapters, archive, monitor);
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        {...getErrorText(error)}
        icon="database"
        color="danger"
        action={{ label: 'Retry', onPress: onRetry }}
      />
      <ListGroup>
        <ShareRawFilesRow services={adapters} />
        <RestoreFlow
          adapters={adapters}
          replacementWarning="The records that couldn’t be opened are deleted, and your photos stay. To keep a copy, share the raw files first."
          onRestore={restoreAndRestart}
        >
          {(startRestore) => (
            <ListRow
              title="Restore from an export"
              caption="Replaces the data on this phone"
              icon="history"
              color="info"
              onPress={startRestore}
            />
          )}
        </RestoreFlow>
        <DeleteAllDataRow services={adapters} onDeleted={onRetry} />
      </ListGroup>
    </Screen>
  );
}
