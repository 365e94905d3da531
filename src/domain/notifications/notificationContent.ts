import type { CalendarDate } from '../common/calendarDate';
import { formatCount } from '../common/text';

/** A notification's day and text, before its vehicle and the time zone are applied. */
export interface NotificationContent {
  /** Unique among the notifications of one reminder on one day. */
  kind: 'due' | 'estimate' | 'snooze' | 'followUp';
  /** The reminder that a tap opens. */
  reminderId: string;
  date: CalendarDate;
  title: string;
  body: string;
}

/** Returns `Due in 7 days.` for a positive `remainingDays`, and `7 days overdue.` for a negative one. */
export function describeDueDays(remainingDays: number): string {
  if (remainingDays === 0) return 'Due today.';
  const dayCountText = formatCount(Math.abs(remainingDays), 'day');
  return remainingDays > 0 ? `Due in ${dayCountText}.` : `${dayCountText} overdue.`;
}
