import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { NewerDatabaseError } from '../../db/openDatabase';
import type { Adapters } from '../../platform/adapters';
import type { StagedArchive } from '../../services/backup/stageArchive';
import { replaceUnreadableDatabase } from '../../services/backup/unreadableDatabase';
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

export function DatabaseErrorScreen({ adapters, error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const text = error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT;

  async function restoreAndRestart(archive: StagedArchive): Promise<void> {
    await replaceUnreadableDatabase(adapters, archive);
    onRetry();
  }

  return (
    <Screen>
      <EmptyState {...text} icon="database" color="danger" action={{ label: 'Retry', onPress: onRetry }} />
      <ListGroup>
        <ShareRawFilesRow adapters={adapters} />
        <RestoreFlow
          adapters={adapters}
          replacementWarning="The data that couldn’t be opened is deleted. To keep a copy, share the raw files first."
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
      </ListGroup>
    </Screen>
  );
}
