import { randomUUID } from 'node:crypto';

import { everyDay, everyItem, findItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { createItem, venueIdOf } from '@daymark/core/plan/item';
import { describe, expect, it } from 'vitest';

import { changeTrip } from '../src/changeTrip';
import { isSubstance } from '../src/repair/itemKinds';
import { atlas, conflictsIn, plan, shiftDates, skeletonOf, visitsOn } from './support/plans';
import { booking, tripFor } from './support/trips';

const paris = plan('paris', 4);

describe('changed dates', () => {
  it.each([1, 2, 3, 4, 5, 6, 14])(
    'keep every item when moved by %i days, and get round closures',
    (days) => {
      for (const trip of [paris, plan('lisbon', 3)]) {
        const { after, leftOut } = shiftDates(trip, days, days);
        const gone = everyItem(trip).filter(
          (item) => isSubstance(item) && !findItem(after, item.id),
        );
        expect([leftOut, gone, conflictsIn(after)]).toEqual([[], [], []]);
      }
    },
  );

  it.each([
    [0, 2],
    [-2, 0],
    [-1, 1],
  ])(
    'plan new days (%i, %i) with no repeats, and leave the others on their dates',
    (first, last) => {
      const { after, leftOut } = shiftDates(paris, first, last);
      const venueIds = everyItem(after).flatMap((item) => venueIdOf(item) ?? []);
      expect(new Set(venueIds).size).toBe(venueIds.length);
      expect(
        after.days
          .slice(Math.abs(first))
          .slice(0, 4)
          .map(({ id, date }) => id + date),
      ).toEqual(paris.days.map(({ id, date }) => id + date));
      for (const day of after.days) {
        expect(visitsOn(day).length).toBeGreaterThan(0);
        expect([day.items.filter(({ meal }) => meal).length, day.summary === '']).toEqual([
          2,
          false,
        ]);
      }
      expect(skeletonOf(after.departure!)).toEqual(['check-out', 'bags']);
      expect([leftOut, conflictsIn(after)]).toEqual([[], []]);
    },
  );

  it('leave a booking on its real date', () => {
    const zone = 'Europe/Paris';
    const landing = booking(
      'flight',
      ['Oslo', '2027-04-13 07:00', zone],
      ['Orly', '2027-04-13 09:30', zone],
    );
    const { after } = shiftDates(plan('paris', 4, { bookings: [landing] }), -1, -1);
    const dates = everyDay(after).filter(({ items }) => items.some(({ bookingId }) => bookingId));
    expect(dates.map(({ date }) => date)).toEqual(['2027-04-13']);
  });

  it.each([
    [7, 7, [3, 2]],
    [-1, 2, [4, 4]],
    [2, -1, [1, 1]],
    [3, 0, [2]],
    [0, -5, [0]],
  ])("keep each stop's nights as far as they can (%i, %i)", (first, last, nights) => {
    const trip = tripFor(atlas, {
      stops: [
        ['lisbon', 3],
        ['porto', 2],
      ],
    });
    const { after } = shiftDates(trip, first, last);
    expect([after.stops.map((stop) => stop.nights), conflictsIn(after)]).toEqual([nights, []]);
  });

  it("keep the traveller's own item on a day that becomes the last", () => {
    const item = createItem({
      id: randomUUID(),
      dayId: paris.days[2]!.id,
      kind: 'rest',
      title: 'Coffee with Ana',
      startTime: '10:00',
      endTime: '10:45',
      origin: 'traveller',
    });
    const { after } = shiftDates(applyEdits(paris, [{ op: 'add', item }]).plan, 0, -2);
    expect(findItem(after, item.id)).toMatchObject({
      dayId: after.departure!.id,
      startTime: '10:00',
    });
  });
});

describe('new days in a place with no guide', () => {
  it.each([
    [1, 0, 3],
    [4, -1, 0],
    [12, 0, 3],
  ])('get an outline when %i nights are extended by (%i, %i)', (nights, startOffset, endOffset) => {
    const { after } = shiftDates(
      plan('Hereford', nights, { dayTrips: false }),
      startOffset,
      endOffset,
    );
    expect(after.days.map((day) => visitsOn(day).length)).not.toContain(0);
  });

  it('start with ideas that the trip has not used', () => {
    const { after } = shiftDates(plan('Hereford', 3, { dayTrips: false }), 0, 2);
    const morningTitles = after.days.map((day) => visitsOn(day)[0]?.title);
    expect(new Set(morningTitles).size).toBe(5);
  });
});

describe('a late arrival on a short trip', () => {
  const trip = plan('rome', 3, { dayTrips: false });
  const flight = booking(
    'flight',
    ['London', `${trip.startDate}T17:00`, 'Europe/London'],
    ['Rome', `${trip.startDate}T20:30`, 'Europe/Rome'],
  );
  const listLeftOutItems = (days: typeof trip.days) =>
    changeTrip(atlas, { ...trip, days }, { bookings: [flight], stays: [] }).leftOut.map(
      ({ item }) => item,
    );

  it("keeps the first day's most famous sights in preference to minor ones", () => {
    const famousItems = visitsOn(trip.days[0]!).filter(
      ({ sightId }) => trip.venues[sightId!]?.fame === 5,
    );
    expect(famousItems).not.toEqual([]);
    expect(listLeftOutItems(trip.days).filter((item) => famousItems.includes(item))).toEqual([]);
  });

  it('keeps the sights with notes on other days', () => {
    const [firstDay, ...laterDays] = trip.days;
    const annotatedDays = laterDays.map((day) => ({
      ...day,
      items: day.items.map((item) =>
        item.kind === 'sight' ? { ...item, notes: 'Tickets bought' } : item,
      ),
    }));
    expect(listLeftOutItems([firstDay!, ...annotatedDays]).filter(({ notes }) => notes)).toEqual(
      [],
    );
  });
});

describe('a late arrival on a long trip', () => {
  const trip = plan('rome', 21);
  const flight = booking(
    'flight',
    ['London', `${trip.startDate}T17:00`, 'Europe/London'],
    ['Rome', `${trip.startDate}T20:30`, 'Europe/Rome'],
  );
  const { carried, edits, leftOut } = changeTrip(atlas, trip, { bookings: [flight], stays: [] });
  const laterDays = applyEdits(carried, edits).plan.days.slice(1);

  it("moves each of the first day's sights, or offers another day for it", () => {
    expect(leftOut.filter(({ offer }) => offer === null)).toEqual([]);
  });

  it('changes no more other days than it has sights to move', () => {
    const changedDayCount = laterDays.filter((day) => !trip.days.includes(day)).length;
    expect(changedDayCount).toBeGreaterThan(0);
    expect(changedDayCount).toBeLessThanOrEqual(visitsOn(trip.days[0]!).length);
  });
});
