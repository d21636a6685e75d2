import type { Reminder } from '@daymark/core/reminders/reminders';

import type { Formatter } from '@/lib/format';
import { reminderWords } from '@/words/reminders';

import type { ReminderNotification } from './types';

export function toNotification(reminder: Reminder, format: Formatter): ReminderNotification {
  const { tripId, tripTitle, date, dayNumber, firstItem, fireAtLocal } = reminder;
  return {
    id: getNotificationId(reminder),
    title: reminderWords.title(tripTitle, dayNumber),
    body: firstItem
      ? reminderWords.firstItem(firstItem.title, format.time(firstItem.time))
      : reminderWords.emptyDay,
    fireAt: new Date(fireAtLocal),
    target: { tripId, day: date },
  };
}

/** Includes the time, because iOS reports a pending date trigger only as a relative interval. */
export function getNotificationId({ tripId, date, fireAtLocal }: Reminder): string {
  return `${tripId}/${date}/${Date.parse(fireAtLocal)}`;
}
