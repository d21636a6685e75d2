import { everyDay, everyItem, findDay, findItem } from '@daymark/core/plan/day';
import { applyEdits, type ItemChanges } from '@daymark/core/plan/edits';
import { endOf, startOf } from '@daymark/core/plan/item';
import { addDays, daysBetween } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { isSubstance } from '../src/repair/itemKinds';
import { anyWish } from './support/arbitraries';
import { atlas, conflictsIn, plan, shiftDates, visitsOn } from './support/plans';
import { tripFor } from './support/trips';

const LOUVRE_ID = 'paris:louvre-museum';
const MONDAY = '2027-04-12';
const TUESDAY = '2027-04-13';

function moveTrip(trip: TripDetail, startDate: string) {
  const offset = daysBetween(trip.startDate, startDate);
  return shiftDates(trip, offset, offset);
}

function updateItem(trip: TripDetail, itemId: string, changes: ItemChanges) {
  return applyEdits(trip, [{ op: 'update', itemId, changes }]).plan;
}

describe('random trips with random new dates', () => {
  const anyCase = fc.tuple(
    anyWish(atlas),
    fc.noBias(fc.integer({ min: 1, max: 400 })),
    fc.integer({ min: -2, max: 2 }),
  );
  const results = fc
    .sample(anyCase, { seed: 1, numRuns: 30 })
    .map(([wish, offset, addedNights]) => {
      const trip = tripFor(atlas, wish);
      const nightCount = daysBetween(trip.startDate, trip.endDate);
      return { trip, ...shiftDates(trip, offset, offset + Math.max(addedNights, -nightCount)) };
    });

  it('have no conflict', () => {
    expect(results.flatMap(({ after }) => conflictsIn(after))).toEqual([]);
  });

  it('keep each sight or list it as left out', () => {
    for (const { trip, after, leftOut } of results) {
      const expectedTitles = everyDay(trip)
        .flatMap(visitsOn)
        .filter(isSubstance)
        .map(({ title }) => title);
      const titles = [...everyItem(after), ...leftOut.map(({ item }) => item)].map(
        ({ title }) => title,
      );
      expect(titles).toEqual(expect.arrayContaining(expectedTitles));
    }
  });
});

describe('a sight that is closed on every new date', () => {
  const trip = plan('paris', 0, { startDate: MONDAY, pickedSights: [LOUVRE_ID] });
  const louvre = everyItem(trip).find(({ sightId }) => sightId === LOUVRE_ID)!;

  it('is listed as left out, with no offer', () => {
    expect(moveTrip(trip, TUESDAY).leftOut).toContainEqual({ item: louvre, offer: null });
  });

  it('keeps its time if the traveller added it', () => {
    const { after } = moveTrip(updateItem(trip, louvre.id, { origin: 'traveller' }), TUESDAY);
    expect(findItem(after, louvre.id)?.startTime).toBe(louvre.startTime);
  });
});

describe('a day trip that new dates put on its closing day', () => {
  const trip = plan('paris', 6);
  const dayTrip = trip.days.find(({ summary }) => summary === 'Day trip to Versailles')!;
  const startDate = addDays(MONDAY, -trip.days.indexOf(dayTrip));

  it('moves to another day with all its sights', () => {
    const { after } = moveTrip(trip, startDate);
    const movedDay = after.days.find(({ summary }) => summary === dayTrip.summary)!;
    expect(movedDay.date).not.toBe(MONDAY);
    expect(visitsOn(movedDay).map(({ id }) => id)).toEqual(visitsOn(dayTrip).map(({ id }) => id));
  });

  it('does not move an item that the traveller added to that day', () => {
    const dinner = dayTrip.items.find(({ meal }) => meal === 'dinner')!;
    const { after } = moveTrip(updateItem(trip, dinner.id, { origin: 'traveller' }), startDate);
    expect(findItem(after, dinner.id)?.dayId).toBe(dayTrip.id);
  });

  it('is not swapped with a day that has a note', () => {
    const listNoteDayIds = (state: TripDetail) =>
      everyItem(state).flatMap(({ id, notes, dayId }) => (notes ? { id, dayId } : []));
    const annotatedTrip = everyItem(trip)
      .filter(({ meal }) => meal === 'dinner')
      .reduce((state, { id }) => updateItem(state, id, { notes: 'Bring cash' }), trip);
    const { after } = moveTrip(annotatedTrip, startDate);
    expect(listNoteDayIds(after)).toEqual(listNoteDayIds(annotatedTrip));
  });
});

describe('new dates in another season', () => {
  it('refill the days whose sights are closed for the winter', () => {
    const { after } = moveTrip(plan('yellowstone', 4, { startDate: '2027-07-13' }), '2027-12-01');
    expect(after.days.map((day) => visitsOn(day).length)).not.toContain(0);
  });

  it('move a sunset idea to the new time of sunset', () => {
    const trip = plan('Hereford', 3, { startDate: '2027-01-12', dayTrips: false });
    const { id } = everyItem(trip).find(({ title }) => /sunset/i.test(title))!;
    const { after } = moveTrip(trip, TUESDAY);
    const item = findItem(after, id)!;
    const [, sunset] = findDay(after, item.dayId)!.daylight;
    expect(startOf(item)).toBeLessThanOrEqual(sunset);
    expect(endOf(item)).toBeGreaterThanOrEqual(sunset);
  });
});

describe('the holiday warning', () => {
  const BASTILLE_DAY = '2027-07-14';
  const ORDINARY_WEDNESDAY = '2027-07-21';
  const hasWarning = (trip: TripDetail) =>
    everyItem(trip).some(({ hint }) => hint.includes('Holiday:'));

  it('is added when a day moves to a holiday', () => {
    const trip = plan('paris', 0, { startDate: ORDINARY_WEDNESDAY });
    expect(hasWarning(moveTrip(trip, BASTILLE_DAY).after)).toBe(true);
  });

  it('is removed when a day moves off a holiday', () => {
    const trip = plan('paris', 0, { startDate: BASTILLE_DAY });
    expect(hasWarning(moveTrip(trip, ORDINARY_WEDNESDAY).after)).toBe(false);
  });
});
