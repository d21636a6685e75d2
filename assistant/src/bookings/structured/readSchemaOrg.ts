import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Draft, End, Moment } from '../draft';
import { FIT, locate, type Reading } from '../places/locate';
import { chooseRoute, toEnd } from '../places/route';
import { tidyName } from '../text/tidyName';

/** Each kind of reservation, and how its properties are named. Keys are compared in lower case. */
const KINDS = new Map<string, { type: TransportType; stop: string; number: string }>([
  ['flightreservation', { type: 'flight', stop: 'airport', number: 'flightnumber' }],
  ['trainreservation', { type: 'train', stop: 'station', number: 'trainnumber' }],
  ['busreservation', { type: 'bus', stop: 'busstop', number: 'busnumber' }],
  ['boatreservation', { type: 'ferry', stop: 'boatterminal', number: 'identifier' }],
]);
const DEEPEST_NESTING = 5;

const textSchema = z
  .union([z.string().trim(), z.number().transform(String)])
  .optional()
  .catch(undefined);
const thingSchema = z
  .preprocess(
    (value) => (typeof value === 'string' ? { name: value } : value),
    z.object({ name: textSchema, iatacode: textSchema }),
  )
  .catch({});
const reservationSchema = z.object({
  '@type': z.string().toLowerCase(),
  reservationnumber: textSchema,
  reservationid: textSchema,
  reservationstatus: textSchema,
  reservationfor: z.record(z.string(), z.unknown()),
});

type Reservation = z.infer<typeof reservationSchema>;

/** Reads the schema.org reservations that many carriers put in their mail, as JSON-LD. */
export function readSchemaOrg(atlas: Atlas, json: string): Draft[] {
  return findReservations(parseJson(json), 0).flatMap(
    (reservation) => toDraft(atlas, reservation) ?? [],
  );
}

function parseJson(json: string): unknown {
  const withSmallKeys = (_: string, value: unknown): unknown =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).map(([key, inner]) => [key.toLowerCase(), inner]))
      : value;
  try {
    return JSON.parse(json.replace(/\s+/g, ' '), withSmallKeys);
  } catch {
    // Broken markup leaves the words of the mail to be read.
    return undefined;
  }
}

function findReservations(value: unknown, depth: number): Reservation[] {
  if (!value || typeof value !== 'object' || depth > DEEPEST_NESTING) return [];
  const { data } = 'reservationfor' in value ? reservationSchema.safeParse(value) : {};
  return data
    ? [data]
    : Object.values(value).flatMap((inner) => findReservations(inner, depth + 1));
}

function toDraft(atlas: Atlas, reservation: Reservation): Draft | undefined {
  const kind = KINDS.get(reservation['@type']);
  if (!kind || /cancelled/i.test(reservation.reservationstatus ?? '')) return undefined;
  const { type } = kind;
  const trip = reservation.reservationfor;
  const provider = thingSchema.parse(
    trip.airline ?? trip.provider ?? trip.traincompany ?? trip.buscompany,
  );

  const stopAt = (end: string): { name: string; code?: string; readings: Reading[] } => {
    const { name, iatacode } = thingSchema.parse(trip[end + kind.stop]);
    const airport = atlas.findAirport(iatacode ?? '');
    const readings = airport
      ? [{ terminal: airport, fit: FIT.terminal, isExact: true }]
      : locate(atlas, type, name ?? '');
    return { name: name ?? iatacode ?? '', code: airport?.code ?? undefined, readings };
  };
  const [origin, destination] = [stopAt('departure'), stopAt('arrival')];
  const route = chooseRoute(type, origin.readings, destination.readings);
  const [from, to] = [toEnd(type, origin, route.from), toEnd(type, destination, route.to)];
  const number = textSchema.parse(trip[kind.number])?.toUpperCase();
  const airline = provider.iatacode?.toUpperCase() ?? '';

  return {
    type,
    carrier:
      atlas.findAirlineName(airline) ??
      (provider.name && (type === 'flight' ? tidyName(provider.name) : provider.name)),
    number:
      type === 'flight'
        ? number?.replace(/^([A-Z]\w|\d[A-Z])? ?0*(?=\d)/, (_, code?: string) => code ?? airline)
        : number,
    reference: (reservation.reservationnumber ?? reservation.reservationid)?.toUpperCase(),
    from,
    to,
    depart: toMoment(trip.departuretime, from),
    arrive: toMoment(trip.arrivaltime, to),
    doubtful: [],
  };
}

/** A time with an offset is already on the local clock. One in UTC has to be put on it. */
function toMoment(value: unknown, { zone }: End): Moment {
  const iso = textSchema.parse(value)?.toUpperCase() ?? '';
  const written = DateTime.fromISO(iso, { zone: 'UTC', setZone: true });
  const local = iso.endsWith('Z') && zone ? written.setZone(zone) : written;
  const { data: date } = calendarDateSchema.safeParse(/^\d{4}-/.test(iso) && local.toISODate());
  return { date, minutes: date && iso.includes('T') ? local.hour * 60 + local.minute : undefined };
}
