import type { Atlas } from '@daymark/atlas/atlas';
import type { TripDates } from '@daymark/core/bookings/dates';
import { type Day, everyDay, toPlan } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { daysBetween } from '@daymark/core/time/dates';
import type { TripDetail, TripStop } from '@daymark/core/trips/trip';

import { withItems } from '../assembleDay';
import { sumOf } from '../collections';
import { frameDays } from '../frames/frameDays';
import { createSetting } from '../setting/setting';

/**
 * Lays a trip's days on new dates, with nothing re-timed. Days that the dates cut off are gone,
 * new ones are empty, and the departure card follows the last date.
 */
export function carryDays(
  atlas: Atlas,
  trip: TripDetail,
  dates: TripDates,
  extendedStopIndex = trip.stops.length - 1,
): TripDetail {
  const lead = daysAddedInFront(trip, dates);
  const nights = daysBetween(dates.startDate, dates.endDate);
  // Nights added to an earlier stop are inserted after its last night, and shift the later days.
  const addedNights = Math.max(0, nights - lead - daysBetween(trip.startDate, trip.endDate));
  const insertedCount = extendedStopIndex < trip.stops.length - 1 ? addedNights : 0;
  const insertIndex = sumOf(trip.stops.slice(0, extendedStopIndex + 1), (stop) => stop.nights);
  const findSource = (sourceDays: Day[], dayIndex: number): Day | undefined => {
    const index = dayIndex - lead;
    if (index < insertIndex) return sourceDays[index];
    return index < insertIndex + insertedCount ? undefined : sourceDays[index - insertedCount];
  };
  const stops = trip.stops.map((stop, index) =>
    index === extendedStopIndex ? { ...stop, nights: stop.nights + insertedCount } : stop,
  );

  const brief = { ...trip, ...dates, stops: carryStops(stops, lead, nights) };
  const standing = everyDay(trip);
  const blanks = frameDays(createSetting(atlas, brief)).map(({ day }) => day);

  // What the traveller added belongs to its day, even when the departure card comes or goes.
  const ownItems = blanks.map((_, index) => findSource(standing, index)?.items.filter(isOwn) ?? []);
  const anchored = new Set(ownItems.flat());

  const days = blanks.map((blank, index): Day => {
    const isCard = index === nights && nights > 0 && trip.departure?.placeId === blank.placeId;
    const source = isCard ? trip.departure : findSource(trip.days, index);
    const day = source ? { ...blank, id: source.id, summary: source.summary } : blank;
    const carried = source?.items.filter((item) => !anchored.has(item)) ?? [];
    return withItems(
      day,
      [...carried, ...(ownItems[index] ?? [])].map((item) => ({ ...item, dayId: day.id })),
    );
  });
  return { ...brief, departure: undefined, ...toPlan(days) };
}

/** A trip that only grows or shrinks keeps each day on its date. One that moves takes its days along. */
function daysAddedInFront(old: TripDates, next: TripDates): number {
  const inFront = daysBetween(next.startDate, old.startDate);
  const behind = daysBetween(old.endDate, next.endDate);
  return inFront * behind < 0 ? 0 : inFront;
}

/** New nights go to the stop at that end of the trip. A stop whose nights are all cut goes with them. */
function carryStops(stops: TripStop[], lead: number, nights: number): TripStop[] {
  const within = (night: number): number => Math.min(nights, Math.max(0, night));
  let nextNight = lead;
  const spans = stops.map((stop, index) => {
    const from = index === 0 ? -Infinity : nextNight;
    nextNight += stop.nights;
    return { stop, from, until: index === stops.length - 1 ? Infinity : nextNight };
  });
  return spans
    .filter(({ from, until }) => from < Math.max(1, nights) && until > 0)
    .map(({ stop, from, until }) => ({ ...stop, nights: within(until) - within(from) }));
}

function isOwn({ origin }: PlanItem): boolean {
  return origin === 'traveller';
}
