import {
  type DateReading,
  isSameLeg,
  type LegField,
  type ParsedLeg,
} from '@daymark/core/bookings/parsedLeg';
import type { BookingDraft, StayDraft } from '@daymark/core/bookings/tripChange';
import { addDays, type CalendarDate, daysBetween } from '@daymark/core/time/dates';
import { instantSchema, wallClockAt } from '@daymark/core/time/zones';
import { randomUUID } from 'expo-crypto';

import type { LegEndValues, LegValues, StayValues } from './bookingForm';

/** `departDate` prefills the date of a leg whose time is not known. */
export type LegDefaults = Partial<BookingDraft> & { departDate?: CalendarDate };

export type LegSide = 'departure' | 'arrival';

/** The parser's field that each row of a leg's end is filled from. */
export const PARSED_FIELDS = {
  departure: { name: 'fromName', code: 'fromCode', time: 'departAt', timeZone: 'departTz' },
  arrival: { name: 'toName', code: 'toCode', time: 'arriveAt', timeZone: 'arriveTz' },
} satisfies Record<LegSide, Partial<Record<keyof LegEndValues, LegField>>>;

export function createLegValues(defaults: LegDefaults = {}): LegValues {
  const { departDate = null, departTz = null, arriveTz = null } = defaults;
  return {
    id: defaults.id ?? randomUUID(),
    source: defaults.source ?? 'typed',
    type: defaults.type ?? 'flight',
    carrier: defaults.carrier ?? '',
    number: defaults.number ?? '',
    reference: defaults.reference ?? '',
    departure: {
      name: defaults.fromName ?? '',
      code: defaults.fromCode ?? '',
      date: departDate,
      time: null,
      timeZone: departTz,
      ...splitTimestamp(defaults.departAt, departTz),
    },
    arrival: {
      name: defaults.toName ?? '',
      code: defaults.toCode ?? '',
      date: departDate,
      time: null,
      timeZone: arriveTz,
      ...splitTimestamp(defaults.arriveAt, arriveTz),
    },
    doubtfulFields: [],
    dateReadings: null,
  };
}

/** A leg that duplicates one of `existing` takes its id, so that saving updates that booking. */
export function createPastedLegValues(
  parsed: ParsedLeg,
  existing: BookingDraft[],
  id?: string,
): LegValues {
  const duplicate = existing.find((booking) => isSameLeg(booking, parsed));
  return {
    ...createLegValues({ id, ...duplicate, ...parsed, source: 'pasted' }),
    doubtfulFields: parsed.type ? parsed.doubtful : [...parsed.doubtful, 'type'],
    dateReadings: duplicate ? null : (parsed.dateReadings ?? null),
  };
}

export function createStayValues(defaults: Partial<StayDraft> = {}): StayValues {
  const { id = randomUUID(), hotelName = '', checkIn, checkOut, lat = null, lng = null } = defaults;
  const dates = checkIn && checkOut ? { first: checkIn, last: checkOut } : null;
  return { id, hotelName, lat, lng, dates };
}

/** Applies `changes` to a leg. A field that the user has changed is no longer doubtful. */
export function updateLeg(leg: LegValues, changes: Partial<LegValues>): LegValues {
  const doubtfulFields = leg.doubtfulFields.filter((field) => !(field in changes));
  return { ...leg, ...changes, doubtfulFields };
}

/** As `updateLeg`, for one end. A new departure date moves the arrival date by the same number of days. */
export function updateLegEnd(
  leg: LegValues,
  side: LegSide,
  changes: Partial<LegEndValues>,
): LegValues {
  const checkedFields: LegField[] = Object.entries(PARSED_FIELDS[side])
    .filter(([key]) => key in changes)
    .map(([, field]) => field);
  const updated = {
    ...leg,
    [side]: { ...leg[side], ...changes },
    doubtfulFields: leg.doubtfulFields.filter((field) => !checkedFields.includes(field)),
  };
  if (side === 'arrival' || !changes.date) return updated;

  const { departure, arrival } = leg;
  const dayCount = departure.date && arrival.date ? daysBetween(departure.date, arrival.date) : 0;
  return {
    ...updated,
    arrival: { ...arrival, date: addDays(changes.date, dayCount) },
    dateReadings: null,
  };
}

export function applyDateReading(leg: LegValues, reading: DateReading): LegValues {
  const { departure, arrival, ...fields } = updateLegEnd(leg, 'departure', { date: reading.date });
  return {
    ...fields,
    doubtfulFields: leg.doubtfulFields.filter((field) => field !== 'departAt'),
    departure: { ...departure, ...splitTimestamp(reading.departAt, departure.timeZone) },
    arrival: { ...arrival, ...splitTimestamp(reading.arriveAt, arrival.timeZone) },
  };
}

/** A `timestamp` without an offset is already local, and must not pass through the phone's zone. */
function splitTimestamp(
  timestamp: string | undefined,
  timeZone: string | null,
): Partial<LegEndValues> {
  if (!timestamp) return {};
  if (timeZone && instantSchema.safeParse(timestamp).success) {
    return { ...wallClockAt(timestamp, timeZone), originalInstant: timestamp };
  }
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}
