import { openAtlas } from '@daymark/atlas/openAtlas';
import type { Eatery, Sight } from '@daymark/core/places/venue';
import { findConflicts } from '@daymark/core/plan/conflicts';
import { type Day, everyDay } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { durationOf, type Meal } from '@daymark/core/plan/item';
import { addDays } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import { inject } from 'vitest';

import type { PlanOptions } from '../../src/brief';
import { changeTrip } from '../../src/changeTrip';
import { sumOf } from '../../src/collections';
import { fitTravel } from '../../src/fitTravel';
import { createSetting } from '../../src/setting/setting';
import { tripFor, type Wish } from './trips';

export const atlas = openAtlas(inject('atlasDir'));

export const guideOf = (id: string) => atlas.findGuide(id)!;

export const plan = (
  place: string,
  nights: number,
  wish: Partial<Wish> = {},
  options?: PlanOptions,
) => tripFor(atlas, { stops: [[place, nights]], ...wish }, options);

export const visitsOn = (day: Day) => day.items.filter(({ kind }) => kind === 'sight');

export const hoursOn = (day: Day) => sumOf(visitsOn(day), durationOf) / 60;

export const hoursADay = ({ days }: TripDetail) => sumOf(days, hoursOn) / days.length;

export const mealOn = (day: Day, meal: Meal) => day.items.find((item) => item.meal === meal)!;

/** A day's travel and errands, in order. */
export const skeletonOf = (day: Day) =>
  day.items
    .map(({ kind, role }) => role ?? kind)
    .filter((name) => !['sight', 'meal', 'break', 'free'].includes(name));

export const sightsIn = (trip: TripDetail, days = everyDay(trip)) =>
  days.flatMap(visitsOn).flatMap(({ sightId }) => (trip.venues[sightId!] as Sight) ?? []);

export const eateriesIn = (trip: TripDetail) =>
  everyDay(trip)
    .flatMap(({ items }) => items.filter(({ meal }) => meal))
    .flatMap(({ eateryId }) => (trip.venues[eateryId!] as Eatery) ?? []);

export const conflictsIn = (trip: TripDetail) =>
  everyDay(trip).flatMap((day) => findConflicts(day, trip));

/** The trip after its bookings or stays have changed and the plan has followed. */
export function refit(trip: TripDetail, change: Partial<Pick<TripDetail, 'bookings' | 'stays'>>) {
  const changed = { ...trip, ...change };
  const replan = fitTravel(createSetting(atlas, changed), changed);
  return { ...replan, trip: applyEdits(changed, replan.edits).plan };
}

/** Moves the start date by `startOffset` days and the end date by `endOffset` days. */
export function shiftDates(trip: TripDetail, startOffset: number, endOffset: number) {
  const dates = {
    startDate: addDays(trip.startDate, startOffset),
    endDate: addDays(trip.endDate, endOffset),
  };
  const { bookings, stays } = trip;
  const { carried, edits, leftOut } = changeTrip(atlas, trip, { bookings, stays, dates });
  return { leftOut, after: applyEdits(carried, edits).plan };
}
