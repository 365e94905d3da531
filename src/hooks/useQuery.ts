import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SqlReader } from '../db/database';
import { useServices } from './useRuntime';

export type QueryState<Data> =
  { status: 'loading' } | { status: 'loaded'; data: Data } | { status: 'failed'; retryQuery: () => void };

/**
 * Runs `query` when the screen gains focus, and after each write while it has focus. The previous data
 * stays on screen during a reload. `query` must be memoized, since a new function also causes a reload.
 */
export function useQuery<Data>(query: (sql: SqlReader) => Promise<Data>): QueryState<Data> {
  const { database, system } = useServices();
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      // Reads complete in call order, so an earlier result cannot overwrite a later one.
      async function runQuery(): Promise<void> {
        try {
          setState({ status: 'loaded', data: await database.read(query) });
        } catch (error) {
          system.logError(error);
          setState({ status: 'failed', retryQuery: runQuery });
        }
      }

      void runQuery();
      return database.subscribeToWrites(runQuery);
    }, [database, query, system]),
  );

  return state;
}
