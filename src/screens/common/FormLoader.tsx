import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { SqlReader } from '../../db/database';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';
import { QueryView } from './QueryView';
import { StackHeader } from './StackHeader';

interface FormLoaderProps<Data> {
  /** Resolves to null when a row that the form needs does not exist. It must be memoized, as for `useQuery`. */
  loadData: (sql: SqlReader) => Promise<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Loads the rows of a form by their ids, and again after each write, so that the form never saves outdated rows. */
export function FormLoader<Data>({ loadData, children }: FormLoaderProps<Data>): ReactNode {
  const navigation = useAppNavigation();
  const latestQuery = useQuery(loadData);
  // A form that deleted its own row keeps its content during the closing transition.
  const [query, setQuery] = useState(latestQuery);
  const isFocused = useIsFocused();
  // A failed reload must not unmount a form, which holds the owner's input.
  const isReloadFailure = query.status === 'loaded' && latestQuery.status === 'failed';
  if (query !== latestQuery && isFocused && !isReloadFailure) setQuery(latestQuery);

  if (query.status === 'loaded' && query.data !== null) return children(query.data);
  return (
    <Screen header={<StackHeader title="" isModal />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash"
            title="This was deleted"
            message="There is nothing left to change."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
