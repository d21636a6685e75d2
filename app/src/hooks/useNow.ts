import type { CalendarDate } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { phoneTimeZone } from '@/lib/settings';

const TICK_MS = 20_000;

/** The present, kept current while the screen is up and when the app comes back. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    const unsubscribe = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);

  return now;
}

/** The date on the phone. A trip's own "today" is judged at its destination instead. */
export function usePhoneDate(): CalendarDate {
  const now = useNow();
  return useMemo(() => wallClockAt(now, phoneTimeZone()).date, [now]);
}
