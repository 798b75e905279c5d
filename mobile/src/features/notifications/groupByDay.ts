import type { Notification } from '@/lib/api/generated';
import { countDaysUntil, formatDate, formatIsoDate } from '@/lib/formatting';

export interface NotificationItem {
  notification: Notification;
  /** The heading above the first notification of a day; null for the others. */
  dayLabel: string | null;
}

function formatDayLabel(dateTime: string): string {
  const dayCount = countDaysUntil(dateTime);
  if (dayCount >= 0) return 'Today';
  return dayCount === -1 ? 'Yesterday' : formatDate(dateTime);
}

/** `notifications` are sorted by time. Days are Pakistan's. */
export function groupByDay(notifications: readonly Notification[]): NotificationItem[] {
  const days = notifications.map(({ createdAt }) => formatIsoDate(createdAt));
  return notifications.map((notification, index) => ({
    notification,
    dayLabel: days[index] === days[index - 1] ? null : formatDayLabel(notification.createdAt),
  }));
}
