import { z } from 'zod';

/** `requestable`: the system prompt can still be shown. `blocked`: only the system settings can grant it. */
export type NotificationPermissionState = 'granted' | 'requestable' | 'blocked' | 'unsupported';

/** The params of the Trip route that a reminder opens. */
export const reminderTargetSchema = z.object({ tripId: z.uuid(), day: z.iso.date() });

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export type ScheduledNotification = { id: string; title: string | null; body: string | null };

export type ReminderNotification = {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  target: ReminderTarget;
};

export type Notifications = {
  getPermission: () => Promise<NotificationPermissionState>;
  requestPermission: () => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  schedule: (notification: ReminderNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  watchTaps: (onTap: (target: ReminderTarget) => void) => () => void;
};
