import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { addDays, type CalendarDate } from '../../../domain/common/calendarDate';
import { findPendingSnoozeDate, type Reminder } from '../../../domain/maintenance/reminder';
import { useToday } from '../../../hooks/useAppState';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotificationStatus } from '../../../hooks/useNotificationStatus';
import { useServices } from '../../../hooks/useRuntime';
import { snoozeReminder } from '../../../services/maintenance/reminderService';
import { NotificationsOffBanner } from '../NotificationsOffBanner';

const SNOOZE_OPTIONS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In a month', dayCount: 30 },
];

export function SnoozeSheet({ reminder, onClose }: { reminder: Reminder; onClose: () => void }): ReactNode {
  const services = useServices();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { runAction, showSuccess } = useFeedback();
  const { areNotificationsOff } = useNotificationStatus();

  function describeResult(snoozeDate: CalendarDate | null): string {
    if (areNotificationsOff) return 'Saved, but notifications are off';
    return snoozeDate === null ? 'Back to the usual days' : `You’ll be reminded on ${formatDate(snoozeDate)}`;
  }

  function saveSnoozeDate(snoozeDate: CalendarDate | null): Promise<void> {
    onClose();
    return runAction(async () => {
      await snoozeReminder(services, reminder.id, snoozeDate);
      showSuccess(describeResult(snoozeDate));
    });
  }

  return (
    <Sheet title="Remind me later" onClose={onClose}>
      <AppText color="textMuted">
        This moves the next notification. It doesn’t change when the job is due.
      </AppText>
      <NotificationsOffBanner />
      <ListGroup>
        {SNOOZE_OPTIONS.map(({ label, dayCount }) => {
          const date = addDays(today, dayCount);
          return (
            <ListRow
              key={label}
              title={label}
              value={formatDate(date)}
              trailing={null}
              onPress={() => saveSnoozeDate(date)}
            />
          );
        })}
        {findPendingSnoozeDate(reminder, today) !== null && (
          <ListRow title="On the usual days" trailing={null} onPress={() => saveSnoozeDate(null)} />
        )}
      </ListGroup>
    </Sheet>
  );
}
