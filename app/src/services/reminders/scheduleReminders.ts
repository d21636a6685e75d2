import type { Reminder } from '@daymark/core/reminders/reminders';

import type { Formatter } from '@/lib/format';

import { notifications } from './notifications';
import { getNotificationId, toNotification } from './toNotification';
import type { ScheduledNotification } from './types';

/** Makes `reminders` the system's only pending notifications. Calls must not overlap. */
export async function scheduleReminders(reminders: Reminder[], format: Formatter): Promise<void> {
  const pending = await notifications.listScheduled();
  const checked = reminders.map((reminder) => markScheduled(reminder, pending, format));

  const currentIds = new Set(checked.filter(({ scheduled }) => scheduled).map(getNotificationId));
  for (const { id } of pending) {
    if (!currentIds.has(id)) await notifications.cancel(id);
  }
  for (const reminder of checked) {
    if (!reminder.scheduled) await notifications.schedule(toNotification(reminder, format));
  }
}

function markScheduled(
  reminder: Reminder,
  pending: ScheduledNotification[],
  format: Formatter,
): Reminder {
  const { id, title, body } = toNotification(reminder, format);
  const existing = pending.find((notification) => notification.id === id);
  return { ...reminder, scheduled: existing?.title === title && existing.body === body };
}
