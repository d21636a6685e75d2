import { useEffect } from 'react';

import { notifications } from '@/services/reminders/notifications';
import type { ReminderTarget } from '@/services/reminders/types';

import { navigatorRef } from './navigator';

/** Opens the plan on the day of a tapped reminder, also on a cold start. */
export function useReminderTaps(): void {
  useEffect(() => notifications.watchTaps(openDay), []);
}

function openDay(target: ReminderTarget): void {
  if (navigatorRef.isReady()) {
    navigatorRef.navigate('Trip', { ...target, tab: 'plan' });
    return;
  }
  const unsubscribe = navigatorRef.addListener('ready', () => {
    unsubscribe();
    openDay(target);
  });
}
