import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findConflicts } from '../../src/plan/conflicts';
import { applyEdits } from '../../src/plan/edits';
import { durationOf } from '../../src/plan/item';
import { moveItemToDay, reorderItem } from '../../src/plan/moves';
import { itemNamed, north, outline, sampleTrip, sight } from './sampleTrip';

type Sample = ReturnType<typeof sampleTrip>;

const LUNCH = { kind: 'meal', meal: 'lunch' } as const;
const drag = (trip: Sample, title: string, index: number) =>
  applyEdits(trip, reorderItem(trip, itemNamed(trip, title).id, index)).plan;

describe('reorderItem', () => {
  const withTrain = sampleTrip([
    [
      ['Market', '09:00-10:00'],
      ['Train', '11:00-11:40', { kind: 'booking' }],
      ['Palace', '12:30-14:30', north(0)],
      ['Garden', '15:00-16:00', north(0.5)],
    ],
  ]);

  it('F8: re-times the day round a booking, with time to walk', () => {
    expect(outline(drag(withTrain, 'Garden', 2))).toEqual([
      'Market 09:00-10:00',
      'Train 11:00-11:40',
      'Garden 12:30-13:30',
      'Palace 13:40-15:40',
    ]);
  });

  it('starts the morning earlier to make a train', () => {
    expect(outline(drag(withTrain, 'Palace', 1)).slice(0, 3)).toEqual([
      'Market 08:00-09:00',
      'Palace 09:00-11:00',
      'Train 11:00-11:40',
    ]);
  });

  it('does not pull lunch into the morning', () => {
    const trip = sampleTrip([
      [
        ['Castle', '09:30-11:00'],
        ['View', '11:15-11:45'],
        ['Lunch', '12:45-14:00', LUNCH],
      ],
    ]);
    expect(outline(drag(trip, 'Castle', 2))).toEqual([
      'View 09:30-10:00',
      'Lunch 12:45-14:00',
      'Castle 14:00-15:30',
    ]);
  });

  it('waits for a door that opens soon', () => {
    const trip = sampleTrip(
      [
        [
          ['Walk', '09:00-10:00'],
          ['Museum', '10:30-11:30', { sightId: 'museum' }],
        ],
      ],
      [sight('museum', { hours: [{ spans: [[600, 1080]] }] })],
    );
    expect(outline(drag(trip, 'Museum', 0))).toEqual(['Museum 10:00-11:00', 'Walk 11:00-12:00']);
  });

  it('always leaves an item where it was dropped, with lengths and bookings unchanged', () => {
    const drags = fc.array(fc.tuple(fc.constantFrom('Market', 'Palace', 'Garden'), fc.nat(3)));
    fc.assert(
      fc.property(drags, (steps) => {
        let trip = withTrain;
        for (const [title, index] of steps) {
          trip = drag(trip, title, index);
          expect(itemNamed(trip, title).sortOrder).toBe(index);
          expect(durationOf(itemNamed(trip, title))).toBe(durationOf(itemNamed(withTrain, title)));
          expect(outline(trip)).toContain('Train 11:00-11:40');
        }
      }),
      { seed: 1 },
    );
  });
});

describe('moveItemToDay', () => {
  const museum = sight('museum', { hours: [{ weekdays: [1, 2], spans: [[600, 1080]] }] });
  const trip = sampleTrip(
    [
      [['Museum', '10:00-12:00', { sightId: 'museum' }]],
      [
        ['Castle', '09:30-12:00'],
        ['Lunch', '12:30-13:30', LUNCH],
      ],
      [['Park', '14:00-15:00']],
    ],
    [museum],
  );
  const moveTo = (dayId: string) =>
    applyEdits(trip, moveItemToDay(trip, itemNamed(trip, 'Museum').id, dayId)).plan;

  it('uses the free time rather than shift the day', () => {
    const moved = moveTo(trip.days[1]!.id);
    expect(outline(moved, 0)).toEqual([]);
    expect(outline(moved, 1)).toEqual([
      'Castle 09:30-12:00',
      'Lunch 12:30-13:30',
      'Museum 13:30-15:30',
    ]);
  });

  it('shortens a free-time item instead of delaying dinner', () => {
    const fullDay = sampleTrip(
      [
        [['Museum', '10:00-12:00', { sightId: 'museum' }]],
        [
          ['Castle', '09:30-15:00'],
          ['Free time', '15:00-19:00', { kind: 'rest', role: 'free' }],
          ['Dinner', '19:00-20:15', { kind: 'meal', meal: 'dinner' }],
        ],
        [],
      ],
      [museum],
    );
    const edits = moveItemToDay(fullDay, itemNamed(fullDay, 'Museum').id, fullDay.days[1]!.id);
    expect(outline(applyEdits(fullDay, edits).plan, 1)).toEqual([
      'Castle 09:30-15:00',
      'Museum 15:00-17:00',
      'Free time 17:00-19:00',
      'Dinner 19:00-20:15',
    ]);
  });

  it('keeps a move that lands on a closed door, which is then flagged', () => {
    const moved = moveTo(trip.departure!.id);
    expect(findConflicts(moved.departure!, moved)).toMatchObject([{ kind: 'closed', open: [] }]);
  });
});
