import { randomUUID } from 'node:crypto';

import { everyDay, everyItem, findItem } from '@daymark/core/plan/day';
import { applyEdits, type PlanEdit } from '@daymark/core/plan/edits';
import { createItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { replanDays } from '../src/replanDays';
import { atlas, conflictsIn, hoursOn, plan, refit, skeletonOf, visitsOn } from './support/plans';
import { booking, stay, tripFor } from './support/trips';

const PARIS = 'Europe/Paris';

const trip = plan('paris', 4);
const landing = booking(
  'flight',
  ['Oslo', '2027-04-13 12:30', PARIS],
  ['Orly', '2027-04-13 15:00', PARIS],
);

const edited = (base: TripDetail, ...edits: PlanEdit[]) => applyEdits(base, edits).plan;
const timetableOf = (some: TripDetail) =>
  everyDay(some).map((day) => visitsOn(day).map(({ id, startTime }) => id + startTime));
const ownItem = (dayIndex: number, startTime: string, endTime: string) =>
  createItem({
    id: randomUUID(),
    dayId: trip.days[dayIndex]!.id,
    kind: 'sight',
    title: 'See Ana',
    startTime,
    endTime,
    origin: 'traveller',
  });

describe('a stay', () => {
  const hotel = stay('Le Perchoir', '2027-04-13', '2027-04-17', { lat: 48.89, lng: 2.33 });
  const { trip: lodged } = refit(trip, { stays: [hotel] });

  it('adds its check-in and check-out, and moves no sight', () => {
    expect(timetableOf(lodged)).toEqual(timetableOf(trip));
    const errands = everyItem(lodged).filter(({ servesId }) => servesId === hotel.id);
    expect(errands.map(({ role }) => role)).toEqual(['check-in', 'check-out', 'bags']);
    expect(conflictsIn(lodged)).toEqual([]);
  });

  it('leaves no trace when it is cancelled', () => {
    const { trip: after } = refit(lodged, { stays: [{ ...hotel, status: 'cancelled' }] });
    expect(JSON.stringify(everyItem(after))).not.toMatch('Perchoir');
  });
});

describe('a booking added later', () => {
  it('moves what it displaces, with its id and notes, or lists it', () => {
    const notes = visitsOn(trip.days[0]!).map(({ id }): PlanEdit => ({
      op: 'update',
      itemId: id,
      changes: { notes: id },
    }));
    const lateLanding = booking(
      'flight',
      ['Oslo', '2027-04-13 17:30', PARIS],
      ['Orly', '2027-04-13 20:00', PARIS],
    );
    const { trip: after, dropped } = refit(edited(trip, ...notes), { bookings: [lateLanding] });
    expect(skeletonOf(after.days[0]!)).toEqual(['booking', 'transfer', 'check-in']);
    expect([...everyItem(after), ...dropped].filter((item) => item.notes === item.id)).toHaveLength(
      notes.length,
    );
    expect(
      everyDay(after)
        .slice(1)
        .flatMap(visitsOn)
        .some((item) => item.notes),
    ).toBe(true);
    expect(conflictsIn(after)).toEqual([]);
  });

  it('keeps each sight of the other days on its day, or lists it', () => {
    const { trip: after, dropped } = refit(trip, { bookings: [landing] });
    const keptItems = trip.days
      .slice(1)
      .flatMap(visitsOn)
      .filter((item) => !dropped.includes(item));
    expect(keptItems).not.toEqual([]);
    for (const { id, dayId } of keptItems) expect(findItem(after, id)?.dayId).toBe(dayId);
  });

  it('keeps what the traveller added, at its time if that is still free', () => {
    const [morning, night] = [ownItem(0, '07:00', '08:00'), ownItem(0, '23:00', '23:45')];
    const before = edited(trip, { op: 'add', item: morning }, { op: 'add', item: night });
    const { trip: after } = refit(before, { bookings: [landing] });
    expect(findItem(after, night.id)).toMatchObject({ dayId: night.dayId, startTime: '23:00' });
    expect(findItem(after, morning.id)!.startTime > '08:00').toBe(true);
    expect(conflictsIn(after)).toEqual([]);
  });

  it('retitles its day, unless the traveller has named it', () => {
    const named = edited(trip, { op: 'retitle', dayId: trip.days[0]!.id, summary: 'Birthday' });
    const titles = [trip, named].map(
      (each) => refit(each, { bookings: [landing] }).trip.days[0]!.summary,
    );
    expect(titles).toEqual([expect.stringMatching(/^Arrive in Paris/), 'Birthday']);
  });

  it('fills the last day when the flight home is late', () => {
    const home = booking(
      'flight',
      ['Paris', '2027-04-17 21:00', PARIS],
      ['Oslo', '2027-04-17 23:20', PARIS],
    );
    expect(hoursOn(refit(trip, { bookings: [home] }).trip.departure!)).toBeGreaterThan(3.5);
  });

  it('leaves the later days alone while a train away lacks its way back', () => {
    const away = booking(
      'train',
      ['Paris', '2027-04-15 09:00', PARIS],
      ['Lyon', '2027-04-15 11:00', PARIS],
    );
    const { days } = refit(trip, { bookings: [away] }).trip;
    expect([days[2]!.summary, visitsOn(days[2]!)]).toEqual(['A day in Lyon', []]);
    expect(hoursOn(days[3]!)).toBeGreaterThanOrEqual(hoursOn(trip.days[3]!));
  });

  it('replaces the estimated journey between two stops', () => {
    const train = booking(
      'train',
      ['Tokyo', '2027-04-15 17:00', 'Asia/Tokyo'],
      ['Kyoto', '2027-04-15 19:15', 'Asia/Tokyo'],
    );
    const move = refit(
      tripFor(atlas, {
        stops: [
          ['tokyo', 2],
          ['kyoto', 2],
        ],
      }),
      { bookings: [train] },
    ).trip.days[2]!;
    expect(skeletonOf(move)).not.toContain('journey');
    expect(visitsOn(move)[0]!.sightId).toMatch(/^tokyo:/);
  });
});

describe('a booking in the plan', () => {
  const flown = plan('paris', 3, { bookings: [landing] });
  const [flight, transfer] = flown.days[0]!.items;

  it('gives its time back when it is removed', () => {
    const [first] = refit(flown, { bookings: [] }).trip.days;
    expect(skeletonOf(first!)).toEqual([]);
    expect(hoursOn(first!)).toBeGreaterThan(4);
    expect(first!.items[0]!.startTime <= '10:30').toBe(true);
  });

  it('takes its note along to another date', () => {
    const noted = edited(flown, {
      op: 'update',
      itemId: flight!.id,
      changes: { notes: 'Seat 4A' },
    });
    const later = {
      ...landing,
      departAt: '2027-04-14T08:00:00+02:00',
      arriveAt: '2027-04-14T10:30:00+02:00',
    };
    const { trip: after } = refit(noted, { bookings: [later] });
    expect(after.days[0]!.items).toEqual([]);
    expect(after.days[1]!.items[0]).toMatchObject({ id: flight!.id, notes: 'Seat 4A' });
  });

  it('keeps a transfer as the traveller re-timed it', () => {
    const byTaxi = edited(flown, {
      op: 'update',
      itemId: transfer!.id,
      changes: { startTime: '15:55' },
    });
    expect(refit(byTaxi, {}).edits).toEqual([]);
  });
});

describe('re-planning named days', () => {
  it('swaps a sight out of one day, and touches no other', () => {
    const day = trip.days[2]!;
    const { sightId } = visitsOn(day)[0]!;
    const { edits } = replanDays(atlas, trip, {
      days: [{ dayId: day.id, takesNewSights: true }],
      leaveOut: [sightId!],
    });
    const after = edited(trip, ...edits);
    expect(everyItem(after).map((item) => item.sightId)).not.toContain(sightId);
    expect(hoursOn(after.days[2]!)).toBeGreaterThan(4);
    expect(everyDay(after).toSpliced(2, 1)).toEqual(everyDay(trip).toSpliced(2, 1));
  });
});
