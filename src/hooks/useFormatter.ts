import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../domain/common/formatter';
import { useToday } from './useAppState';
import { useServices } from './useRuntime';

export function useFormatter(): Formatter {
  const { region } = useServices();
  const today = useToday();
  return useMemo(() => createFormatter(region, today), [region, today]);
}
