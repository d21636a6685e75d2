import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { everyDay, everyItem } from '../../src/plan/day';
import {
  applyEdits,
  diffItems,
  MAX_ITEMS_A_DAY,
  type PlanEdit,
  stillApplicable,
} from '../../src/plan/edits';
import { timesOf } from '../../src/plan/item';
import { reviseItem } from '../../src/plan/revise';
import { itemNamed, north, outline, sampleTrip } from './sampleTrip';

const trip = sampleTrip([
  [
    ['Castle', '09:30-11:00', { ...north(0), placeName: 'Alfama', sightId: 'castle' }],
    ['Dinner', '20:00-21:30', { kind: 'meal', meal: 'dinner' }],
  ],
  [['Tower', '10:00-11:00']],
  [['Check out', '11:00', { kind: 'rest' }]],
]);
const castle = itemNamed(trip, 'Castle');

describe('applyEdits', () => {
  it('keeps items in time order and numbers them', () => {
    const { plan } = applyEdits(trip, [
      { op: 'update', itemId: castle.id, changes: { dayId: trip.departure!.id } },
    ]);
    expect(outline(plan, 2)).toEqual(['Castle 09:30-11:00', 'Check out 11:00']);
    expect(everyItem(plan).map(({ sortOrder }) => sortOrder)).toEqual([0, 0, 0, 1]);
    expect(plan.days[1]).toBe(trip.days[1]);
  });

  it('refuses an edit to an item or day that has gone', () => {
    const remove: PlanEdit = { op: 'remove', itemId: castle.id };
    expect(() => applyEdits(trip, [remove, remove])).toThrow('That item is no longer in the plan');
    expect(() =>
      applyEdits(trip, [{ op: 'update', itemId: castle.id, changes: { dayId: randomUUID() } }]),
    ).toThrow('That day');
  });

  it('refuses to overfill a day', () => {
    const adds = Array.from({ length: MAX_ITEMS_A_DAY }, (): PlanEdit => ({
      op: 'add',
      item: { ...castle, id: randomUUID() },
    }));
    expect(() => applyEdits(trip, adds)).toThrow('at most 60 items');
  });

  it('can undo any edits, and diffItems reproduces them', () => {
    const item = fc.constantFrom(...everyItem(trip), { ...castle, id: randomUUID(), title: 'New' });
    const dayId = fc.constantFrom(...everyDay(trip).map(({ id }) => id));
    const times = fc
      .tuple(fc.nat(26), fc.nat(3))
      .map(([hour, hours]) => timesOf([hour * 60, (hour + hours) * 60]));
    const edit = fc.oneof(
      item.map((each): PlanEdit => ({ op: 'add', item: each })),
      item.map(({ id }): PlanEdit => ({ op: 'remove', itemId: id })),
      fc.tuple(item, dayId, times).map(([{ id }, day, time]): PlanEdit => ({
        op: 'update',
        itemId: id,
        changes: { dayId: day, ...time },
      })),
    );
    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        const { plan, undo } = applyEdits(trip, stillApplicable(trip, edits));
        expect(applyEdits(plan, undo).plan).toEqual(trip);
        expect(applyEdits(trip, diffItems(everyItem(trip), everyItem(plan))).plan).toEqual(plan);
      }),
      { seed: 1 },
    );
  });
});

describe('reviseItem', () => {
  it('keeps the length when only the start changes', () => {
    expect(reviseItem(castle, { startTime: '15:00' })).toMatchObject({
      startTime: '15:00',
      endTime: '16:30',
    });
  });

  it('puts the small hours at the end of the day', () => {
    const late = reviseItem(castle, { startTime: '00:30', endTime: '01:30' });
    expect(outline(applyEdits(trip, diffItems([castle], [late])).plan)).toEqual([
      'Dinner 20:00-21:30',
      'Castle 00:30-01:30',
    ]);
  });

  it('forgets the old position when the place changes, but not when the title does', () => {
    expect(reviseItem(castle, { placeName: 'Cascais' })).toMatchObject({
      lat: null,
      sightId: null,
    });
    expect(reviseItem(castle, { title: 'The castle' })).toMatchObject({
      lat: castle.lat,
      sightId: 'castle',
    });
  });
});
