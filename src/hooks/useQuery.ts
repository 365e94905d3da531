import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { SqlReader } from '../db/database';
import { reuseUnchangedValues } from '../lib/structuralSharing';
import { useServices } from './useRuntime';

type Query<Data> = (sql: SqlReader) => Promise<Data>;

export type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'loaded'; data: Data }
  | { status: 'failed'; error: unknown; retryQuery: () => void };

/**
 * Runs `query` while the screen has focus, and again after each write. A screen without focus runs nothing, and
 * reloads on its next focus only if a write happened meanwhile. The previous data stays on screen during a reload,
 * and its unchanged parts keep their identity.
 *
 * `query` must be memoized, since a new function also causes a reload. Its result must depend only on the database
 * and on the values that it captures, so pass it `today` instead of reading the clock.
 */
export function useQuery<Data>(query: Query<Data>): QueryState<Data> {
  const { database, system } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const lastReadRef = useRef<{ query: Query<Data>; writeCount: number } | null>(null);

  useFocusEffect(
    useCallback(() => {
      // Reads complete in call order, so an earlier result cannot overwrite a later one.
      async function runQuery(): Promise<void> {
        lastReadRef.current = { query, writeCount: database.getWriteCount() };
        try {
          const loadedState: QueryState<Data> = { status: 'loaded', data: await database.read(query) };
          setState((previousState) => reuseUnchangedValues(previousState, loadedState));
        } catch (error) {
          lastReadRef.current = null;
          system.logError(error);
          setState({ status: 'failed', error, retryQuery: runQuery });
        }
      }

      const lastRead = lastReadRef.current;
      const isCurrent = lastRead?.query === query && lastRead.writeCount === database.getWriteCount();
      if (!isCurrent) void runQuery();
      return database.subscribeToWrites(runQuery);
    }, [database, query, system]),
  );

  return state;
}
