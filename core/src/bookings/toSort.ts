import { type Country, entryFor, type EntryKind } from '../places/country';
import type { Place } from '../places/place';
import type { Venue } from '../places/venue';
import { type Day, everyDay, everyItem } from '../plan/day';
import type { PlanItem } from '../plan/item';
import { venueOf } from '../plan/surroundings';
import { addDays, type CalendarDate, daysBetween } from '../time/dates';
import { daysUntil } from '../trips/timeline';
import type { TripDetail } from '../trips/trip';
import { ticketTimesOf } from './dates';
import { stayForNight } from './stay';
import type { TransportBooking } from './transport';

/** Whoever is aboard between these times needs no bed that night. */
const DEAD_OF_NIGHT = { from: '03:00', until: '04:00' };
const PERMITS: EntryKind[] = ['eta', 'e-visa', 'visa'];

/** A run of nights at one place. Nights are numbered from 1. */
export type MissingStay = {
  kind: 'stay';
  firstNight: number;
  checkIn: CalendarDate;
  checkOut: CalendarDate;
  placeName: string;
};
export type MissingJourney = { kind: 'journey'; date: CalendarDate; from: Place; to: Place };
export type MissingWayBack = { kind: 'way-back'; day: Day; after: TransportBooking };

/** Daymark cannot tell when these two are done, so each has a key by which it can be ticked off. */
export type VisitToBook = {
  kind: 'book-ahead';
  key: string;
  day: Day;
  item: PlanItem;
  venue: Venue;
};
export type PermitToGet = { kind: 'permit'; key: string; country: Country; entry: EntryKind };

export type LooseEnd = MissingStay | MissingJourney | MissingWayBack | VisitToBook | PermitToGet;

/** What is still to be arranged for the days that are not over. */
export function listToSort(trip: TripDetail, now: Date, passport: string | null): LooseEnd[] {
  const days = everyDay(trip).filter((day) => daysUntil(day, now) >= 0);
  const hasBegun = daysUntil({ date: trip.startDate, timeZone: trip.timeZone }, now) < 0;
  return [
    ...(passport && !hasBegun ? findPermits(trip, passport) : []),
    ...findMissingStays(trip, days),
    ...findMissingTravel(trip, days),
    ...findVisitsToBook(trip, days),
  ];
}

export function findMissingStays(trip: TripDetail, days: Day[]): MissingStay[] {
  const runs: MissingStay[] = [];
  for (const { date, placeName } of days) {
    const morning = addDays(date, 1);
    if (date >= trip.endDate || stayForNight(trip.stays, date) || isAboard(trip, morning)) continue;
    const run = runs.at(-1);
    const firstNight = daysBetween(trip.startDate, morning);
    if (run?.checkOut === date && run.placeName === placeName) run.checkOut = morning;
    else runs.push({ kind: 'stay', firstNight, checkIn: date, checkOut: morning, placeName });
  }
  return runs;
}

export function findMissingTravel(
  trip: TripDetail,
  days: Day[],
): (MissingJourney | MissingWayBack)[] {
  return [...findMissingJourneys(trip, days), ...findMissingWaysBack(trip, days)];
}

export function findVisitsToBook(trip: TripDetail, days: Day[]): VisitToBook[] {
  return days.flatMap((day) =>
    day.items.flatMap((item): VisitToBook | [] => {
      const venue = venueOf(item, trip);
      if (venue?.bookAhead !== 'required') return [];
      // A ticket is for a date, so a visit that moves is to be sorted again.
      return { kind: 'book-ahead', key: `${venue.id}/${day.date}`, day, item, venue };
    }),
  );
}

function isAboard({ bookings }: TripDetail, morning: CalendarDate): boolean {
  return bookings
    .map(ticketTimesOf)
    .some(
      ({ departs, arrives }) =>
        departs.date + departs.time <= morning + DEAD_OF_NIGHT.from &&
        arrives.date + arrives.time >= morning + DEAD_OF_NIGHT.until,
    );
}

/** The planner, which knows what station serves what town, keeps an estimate in the plan until the journey is booked. */
function findMissingJourneys(trip: TripDetail, days: Day[]): MissingJourney[] {
  const departures = trip.bookings.map((booking) => ticketTimesOf(booking).departs.date);
  let date = trip.startDate;
  return trip.stops.flatMap(({ place: from, nights }, index): MissingJourney | [] => {
    date = addDays(date, nights);
    const to = trip.stops[index + 1]?.place;
    const day = days.find((each) => each.date === date);
    if (!to || !day || to.id === from.id) return [];
    const isEstimated = day.items.some(
      ({ role, placeName }) => role === 'journey' && placeName === to.name,
    );
    const hasTravel = departures.some((other) => Math.abs(daysBetween(date, other)) <= 1);
    return isEstimated || !hasTravel ? { kind: 'journey', date, from, to } : [];
  });
}

/** A booking leaves them away from the trip's stops, and the next one, if any, sets out from a stop. */
export function findMissingWaysBack(trip: TripDetail, days: Day[]): MissingWayBack[] {
  const items = everyItem(trip);
  const setsOutFromStop = ({ id }: TransportBooking): boolean =>
    items.find(({ bookingId, servesId }) => (bookingId ?? servesId) === id)?.role === 'transfer';
  return trip.bookings.flatMap((after, index): MissingWayBack | [] => {
    const next = trip.bookings[index + 1];
    const day = days.find((each) =>
      each.items.some(({ role, servesId }) => role === 'free' && servesId === after.id),
    );
    return day && (!next || setsOutFromStop(next)) ? { kind: 'way-back', day, after } : [];
  });
}

function findPermits({ info }: TripDetail, passport: string): PermitToGet[] {
  return (info?.countries ?? []).flatMap((country): PermitToGet | [] => {
    const { entry } = entryFor(country.entryPolicy, passport);
    return PERMITS.includes(entry)
      ? { kind: 'permit', key: `${country.code}/${passport}`, country, entry }
      : [];
  });
}
