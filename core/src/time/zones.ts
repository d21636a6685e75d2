import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';

import { type ClockTime, toClockTime } from './clock';
import type { CalendarDate } from './dates';

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((zone) => IANAZone.isValidZone(zone), 'Use a time zone such as Europe/Lisbon');

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use a date and time with its offset, such as 2027-05-10T09:00:00+01:00',
});

export type WallClock = { date: CalendarDate; time: ClockTime };

/** The date and time that people in a zone read at an instant. */
export function wallClockAt(instant: Date | string, zone: string): WallClock {
  const local = checked(DateTime.fromJSDate(new Date(instant), { zone }));
  return { date: local.toISODate(), time: toClockTime(local.hour * 60 + local.minute) };
}

/** The instant, as ISO 8601 with the zone's offset, at which a zone's clocks read so. */
export function instantAt({ date, time }: WallClock, zone: string): string {
  return checked(DateTime.fromISO(`${date}T${time}`, { zone })).toISO({
    suppressMilliseconds: true,
  });
}

/** The city in an IANA zone's name: "New York" for America/New_York. */
export function getZoneCity(zone: string): string {
  return zone.replace(/.*\//, '').replaceAll('_', ' ');
}

function checked(value: DateTime<true> | DateTime<false>): DateTime<true> {
  if (!value.isValid) throw new RangeError(value.invalidExplanation ?? value.invalidReason);
  return value;
}
