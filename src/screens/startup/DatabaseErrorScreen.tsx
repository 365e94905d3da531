import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { NewerDatabaseError } from '../../db/openDatabase';
import type { Adapters } from '../../platform/adapters';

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

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const text = error instanceof NewerDatabaseError ? NEWER_DATABASE_TEXT : UNREADABLE_DATABASE_TEXT;
  return (
    <Screen>
      <EmptyState {...text} icon="database" color="danger" action={{ label: 'Retry', onPress: onRetry }} />
    </Screen>
  );
}
