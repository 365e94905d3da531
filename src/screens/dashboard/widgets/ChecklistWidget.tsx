import { useCallback, type ReactNode } from 'react';
import { findLastChecklistRun } from '../../../db/checklist/checklistRepository';
import { formatProgress, isRunComplete, type ChecklistRunSummary } from '../../../domain/checklist/checklist';
import { toCalendarDate } from '../../../domain/common/calendarDate';
import { joinDetails } from '../../../domain/common/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './ShortcutCard';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function ChecklistWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatRelativeDate } = useFormatter();
  const query = useQuery(useCallback((sql) => findLastChecklistRun(sql, vehicle.id), [vehicle.id]));

  function describeRun(run: ChecklistRunSummary): string {
    return joinDetails([formatRelativeDate(toCalendarDate(run.finishedAt)), formatProgress(run)]);
  }

  return (
    <WidgetQueryView query={query} placeholderHeight={64}>
      {(lastRun) => (
        <ShortcutCard
          icon="clipboard-check"
          color={lastRun && !isRunComplete(lastRun) ? 'warning' : 'success'}
          title="Checklist"
          caption={lastRun ? describeRun(lastRun) : 'Not run yet'}
          onPress={() => navigation.navigate('Checklist')}
        />
      )}
    </WidgetQueryView>
  );
}
