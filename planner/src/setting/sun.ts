import type { Place } from '@daymark/core/places/place';
import { MINUTES_A_DAY, type Span } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import { MS_PER_MINUTE } from '@daymark/core/time/units';
import { instantAt } from '@daymark/core/time/zones';
import { getTimes } from 'suncalc';

import { DAY } from '../tuning';

/** Sunrise and sunset on the place's clock. A northern summer's sun may set after midnight. */
export function daylightAt({ lat, lng, timeZone }: Place, date: CalendarDate): Span {
  const noon = new Date(instantAt({ date, time: '12:00' }, timeZone));
  const { sunrise, sunset, solarNoon, alwaysUp } = getTimes(noon, lat, lng);
  const onClock = (instant: Date): number =>
    DAY.noon + Math.round((instant.getTime() - noon.getTime()) / MS_PER_MINUTE);
  if (sunrise && sunset) return [Math.max(0, onClock(sunrise)), onClock(sunset)];
  return alwaysUp ? [0, MINUTES_A_DAY] : [onClock(solarNoon), onClock(solarNoon)];
}

/** There is none in polar night or under the midnight sun. */
export function sunsetOf([sunrise, sunset]: Span): number | undefined {
  const minutes = sunset - sunrise;
  return minutes > 0 && minutes < MINUTES_A_DAY ? sunset : undefined;
}
