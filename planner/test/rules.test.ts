import { findConflicts } from '@daymark/core/plan/conflicts';
import { daySchema, everyDay, everyItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { startOf, venueIdOf } from '@daymark/core/plan/item';
import { listDates } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import type { TripDetail } from '@daymark/core/trips/trip';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { auditPlan } from '../src/audit';
import { frameDays } from '../src/frames/frameDays';
import { isSubstance } from '../src/repair/itemKinds';
import { createSetting } from '../src/setting/setting';
import { anyTravel, anyWish } from './support/arbitraries';
import { atlas, mealOn, plan, refit, visitsOn } from './support/plans';
import { tripFor } from './support/trips';

const SEED = 20270413;

function expectSound(trip: TripDetail) {
  const days = everyDay(trip);
  expect(days.map((day) => daySchema.parse(day).date)).toEqual(
    listDates(trip.startDate, trip.endDate),
  );
  expect(everyDay(applyEdits(trip, []).plan)).toEqual(days);
  for (const day of days) {
    const isBooking = (id: string) => day.items.some((item) => item.id === id && item.bookingId);
    expect(findConflicts(day, trip).filter(({ itemId }) => !isBooking(itemId))).toEqual([]);
    const due = trip.bookings.filter(({ departAt, departTz, arriveAt, arriveTz }) =>
      [wallClockAt(departAt, departTz).date, wallClockAt(arriveAt, arriveTz).date].includes(
        day.date,
      ),
    );
    expect(day.items.map(({ bookingId }) => bookingId)).toEqual(
      expect.arrayContaining(due.map(({ id }) => id)),
    );
  }
  const venueIds = everyItem(trip).flatMap((item) => venueIdOf(item) ?? []);
  expect(new Set(venueIds).size).toBe(venueIds.length);
}

describe('the rules that are never broken', () => {
  it('hold for any brief, and account for every pick', () => {
    fc.assert(
      fc.property(anyWish(atlas), (wish) => {
        const trip = tripFor(atlas, wish);
        expectSound(trip);
        const accounted = [...everyItem(trip), ...trip.unplaced].map(({ sightId }) => sightId);
        expect(accounted).toEqual(expect.arrayContaining(trip.pickedSights));
        expect(everyItem(trip).filter((item) => startOf(item) % 5 !== 0)).toEqual([]);
      }),
      { seed: SEED, numRuns: 40, endOnFailure: true },
    );
  });

  it('hold with any bookings and stays, and again when those are changed', () => {
    const cases = anyWish(atlas).chain((wish) =>
      fc.tuple(fc.constant(wish), anyTravel(atlas, wish), anyTravel(atlas, wish)),
    );
    fc.assert(
      fc.property(cases, ([wish, travel, later]) => {
        const trip = tripFor(atlas, { ...wish, ...travel });
        expectSound(trip);
        expect(refit(trip, travel).edits).toEqual([]);

        const { trip: after, dropped } = refit(trip, later);
        expectSound(after);
        const accounted = [...everyItem(after), ...dropped].map(({ id }) => id);
        expect(accounted).toEqual(
          expect.arrayContaining(
            everyDay(trip)
              .flatMap(visitsOn)
              .filter(isSubstance)
              .map(({ id }) => id),
          ),
        );
      }),
      { seed: SEED, numRuns: 40, endOnFailure: true },
    );
  });

  it.each(atlas.destinations)(
    'give $name whole days with meals at its hours, even at Christmas',
    (place) => {
      const { lunch, dinner } = atlas.mealTimesIn(place.country);
      for (const day of plan(place.id, 3, { startDate: '2027-12-24' }).days) {
        expect(day.items[0]!.startTime <= '10:30').toBe(true);
        expect(startOf(mealOn(day, 'lunch'))).toBeGreaterThanOrEqual(lunch[0]);
        expect(startOf(mealOn(day, 'lunch'))).toBeLessThanOrEqual(lunch[1]);
        expect(startOf(mealOn(day, 'dinner'))).toBeGreaterThanOrEqual(dinner[0] - 45);
        expect(startOf(mealOn(day, 'dinner'))).toBeLessThanOrEqual(dinner[1]);
      }
    },
  );

  it('give the same plan for the same brief', () => {
    const read = () => everyItem(plan('rome', 3)).map(({ startTime, title }) => startTime + title);
    expect(read()).toEqual(read());
  });
});

describe('the audit', () => {
  const trip = plan('paris', 2, { arrivalTime: '15:00' });
  const setting = createSetting(atlas, trip);
  const faultsAfter = (...edits: Parameters<typeof applyEdits>[1]) =>
    auditPlan(setting, frameDays(setting), everyDay(applyEdits(trip, edits).plan)).join();
  const visit = visitsOn(trip.days[1]!)[0]!;

  it('finds a sight before the arrival', () => {
    const changes = { dayId: trip.days[0]!.id };
    expect(faultsAfter({ op: 'update', itemId: visit.id, changes })).toMatch('while they are away');
  });

  it('finds a missing meal', () => {
    expect(faultsAfter({ op: 'remove', itemId: mealOn(trip.days[1]!, 'lunch').id })).toMatch(
      'no lunch',
    );
  });

  it('finds a sight that comes twice', () => {
    expect(faultsAfter({ op: 'add', item: { ...visit, id: trip.id } })).toMatch(
      /overlap.*comes twice/,
    );
  });
});
