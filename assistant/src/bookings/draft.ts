import type { LegField } from '@daymark/core/bookings/parsedLeg';
import type { TransportType } from '@daymark/core/bookings/transport';
import type { Point } from '@daymark/core/geo/point';
import { toClockTime } from '@daymark/core/time/clock';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { getMinutesBetween } from '@daymark/core/time/instants';
import { instantAt } from '@daymark/core/time/zones';

/** Across the date line, a flight lands on the day before it leaves or two days after. */
const DAYS_TO_ARRIVAL = [-1, 0, 1, 2];

/** `isGuess` says that the zone rests on something other than the place's own name. */
export type End = { name?: string; code?: string; zone?: string; point?: Point; isGuess?: boolean };

/** A wall-clock reading, or what is known of one. */
export type Moment = { date?: CalendarDate; minutes?: number };

/** A leg as the text gives it, before its times become instants. */
export type Draft = {
  type?: TransportType;
  carrier?: string;
  number?: string;
  reference?: string;
  from: End;
  to: End;
  depart: Moment;
  arrive: Moment;
  /** The day of leaving with its day and month exchanged, when the text does not rule that out. */
  otherDate?: CalendarDate;
  doubtful: LegField[];
};

export function instantOf(date: CalendarDate, minutes: number, zone: string): string {
  return instantAt({ date, time: toClockTime(minutes) }, zone);
}

/** The first instant after a departure at which the clocks at the other end read so. */
export function firstInstantAfter(departAt: string, minutes: number, zone: string): string {
  for (const days of DAYS_TO_ARRIVAL) {
    const instant = instantOf(addDays(departAt.slice(0, 10), days), minutes, zone);
    if (getMinutesBetween(departAt, instant) > 0) return instant;
  }
  return departAt;
}
