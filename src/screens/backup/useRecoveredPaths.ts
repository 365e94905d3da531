import { useCallback } from 'react';
import { useQuery, type QueryState } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { listRecoveredPaths } from '../../services/common/storedFiles';

export function useRecoveredPaths(): QueryState<string[]> {
  const { fileStore } = useServices();
  return useQuery(useCallback((sql) => listRecoveredPaths(fileStore, sql), [fileStore]));
}
