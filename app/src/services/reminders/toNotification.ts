import type { Reminder } from '@daymark/core/reminders/reminders';

import type { Formatter } from '@/lib/format';
import { reminderWords } from '@/words/reminders';

import type { ReminderNotification } from './types';

export function toNotification(
  { trip, day, dayNumber, fireAtLocal }: Reminder,
  format: Formatter,
): ReminderNotification {
  const [firstItem] = day.items;
  return {
    title: reminderWords.title(trip.title, dayNumber),
    body: firstItem
      ? reminderWords.firstItem(firstItem.title, format.time(firstItem.startTime))
      : reminderWords.emptyDay,
    fireAt: new Date(fireAtLocal),
    target: { tripId: trip.id, day: day.date },
  };
}
