import { atom } from 'jotai';

import type { NotificationPermissionState, ReminderNotification } from '@/services/reminders/types';
import { reminderFlagsFormat } from '@/storage/formats';

import { deviceAtom } from './deviceAtom';

export const areRemindersEnabledAtom = deviceAtom(reminderFlagsFormat, true, { key: 'enabled' });

/** Android reports the same permission before the first prompt as after one refusal. */
export const hasRequestedPermissionAtom = deviceAtom(reminderFlagsFormat, false, {
  key: 'requested',
});

/** Undefined until the system has been queried. */
export const notificationPermissionAtom = atom<NotificationPermissionState | undefined>(undefined);

export const nextReminderAtom = atom<ReminderNotification | undefined>(undefined);
