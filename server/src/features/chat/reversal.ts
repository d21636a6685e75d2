import { isDeepStrictEqual } from 'node:util';

import type { TripDates } from '@daymark/core/bookings/dates';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import { everyDay, everyItem, findDay } from '@daymark/core/plan/day';
import { applyEdits, diffItems, type PlanEdit } from '@daymark/core/plan/edits';
import {
  type Flaws,
  flawsAdded,
  type PlanChange,
  proposeEdits,
  stillHolds,
} from '@daymark/core/plan/proposal';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';

export type PickState = Pick<TripDetail, 'pickedSights' | 'ownSights' | 'unplaced'>;

type Changed<Value> = { was: Value; became: Value };

/** How to take back an applied proposal, and what must be as it left it for that to be safe. */
export type Reversal = {
  change: PlanChange;
  /** The flaws that the proposal mended, and that taking it back may therefore restore. */
  tolerated: Flaws;
  titles: (Changed<string> & { dayId: string })[];
  picks?: Changed<PickState>;
  addedBooking?: TransportBooking;
  /** Where the trip was extended to take that booking in. */
  dates?: Changed<TripDates>;
};

export function reversalOf(before: TripDetail, after: TripDetail): Reversal {
  const change = proposeEdits(after, diffItems(everyItem(after), everyItem(before)), {});
  const venues = change.after.flatMap((item) => venueOf(item, before) ?? []);
  const picks = { was: pickStateOf(before), became: pickStateOf(after) };
  const dates = { was: datesOf(before), became: datesOf(after) };
  return {
    change: { ...change, venues: Object.fromEntries(venues.map((venue) => [venue.id, venue])) },
    tolerated: flawsAdded(
      after,
      applyEdits({ ...after, venues: before.venues }, change.edits).plan,
    ),
    titles: everyDay(before).flatMap(({ id, summary }) => {
      const became = findDay(after, id)?.summary ?? summary;
      return became === summary ? [] : { dayId: id, was: summary, became };
    }),
    picks: isDeepStrictEqual(picks.was, picks.became) ? undefined : picks,
    dates: isDeepStrictEqual(dates.was, dates.became) ? undefined : dates,
    addedBooking: after.bookings.find(({ id }) => !before.bookings.some((old) => old.id === id)),
  };
}

export function canReverse(
  trip: TripDetail,
  { change, tolerated, picks, addedBooking, dates }: Reversal,
): boolean {
  const chosen = ({ pickedSights, ownSights }: PickState): unknown => [pickedSights, ownSights];
  return (
    (!picks || isDeepStrictEqual(chosen(trip), chosen(picks.became))) &&
    (!addedBooking || trip.bookings.some((booking) => isDeepStrictEqual(booking, addedBooking))) &&
    (!dates || isDeepStrictEqual(datesOf(trip), dates.became)) &&
    stillHolds(trip, change, tolerated)
  );
}

/** A day that has been given another title since keeps that one. */
export function reversingEdits(trip: TripDetail, { change, titles }: Reversal): PlanEdit[] {
  const retitles = titles
    .filter(({ dayId, became }) => findDay(trip, dayId)?.summary === became)
    .map(({ dayId, was }): PlanEdit => ({ op: 'retitle', dayId, summary: was }));
  return [...change.edits, ...retitles];
}

function pickStateOf({ pickedSights, ownSights, unplaced }: TripDetail): PickState {
  return { pickedSights, ownSights, unplaced };
}

function datesOf({ startDate, endDate }: TripDetail): TripDates {
  return { startDate, endDate };
}
