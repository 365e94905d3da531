import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { formatCount } from '../../domain/common/text';
import { getNextDate, hasEnded, listDueDates, type Schedule } from '../../domain/recurring/recurringExpense';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';

/** States how many past occurrences saving `schedule` adds, and the date of the next one. */
export function ScheduleHint({ schedule }: { schedule: Schedule }): ReactNode {
  const { formatDate } = useFormatter();
  const dueDates = listDueDates(schedule, useToday());
  const savedSchedule = { ...schedule, lastOccurrenceDate: dueDates.at(-1) ?? schedule.lastOccurrenceDate };
  return (
    <AppText variant="caption">
      {dueDates.length > 0 && `Saving also adds ${formatCount(dueDates.length, 'payment')} up to today. `}
      {hasEnded(savedSchedule)
        ? 'No more payments follow.'
        : `The next payment is added for you on ${formatDate(getNextDate(savedSchedule))}.`}
    </AppText>
  );
}
