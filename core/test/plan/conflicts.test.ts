import { expect, it } from 'vitest';

import { findConflicts } from '../../src/plan/conflicts';
import { findItem } from '../../src/plan/day';
import { north, sampleTrip, sight } from './sampleTrip';

const SIGHTS = [
  sight('museum', { hours: [{ spans: [[600, 1080]] }] }),
  sight('bar', { hours: [{ spans: [[1200, 1560]] }] }),
  sight('park', { needsDaylight: true }),
];

function conflictsOf(...rows: Parameters<typeof sampleTrip>[0][number]) {
  const trip = sampleTrip([rows], SIGHTS);
  return findConflicts(trip.days[0]!, trip).map(
    ({ itemId, kind }) => `${findItem(trip, itemId)!.title} ${kind}`,
  );
}

it('flags every item that starts before a long one ends', () => {
  expect(
    conflictsOf(['Tour', '09:00-13:00'], ['Coffee', '10:00-10:30'], ['Shop', '11:00-12:00']),
  ).toEqual(['Coffee overlap', 'Shop overlap']);
});

it('flags the item that can move, not the train', () => {
  expect(
    conflictsOf(['Tour', '09:00-11:30'], ['Train', '11:00-12:00', { kind: 'booking' }]),
  ).toEqual(['Tour overlap']);
});

it('flags too little time to get there', () => {
  expect(
    conflictsOf(['Castle', '09:00-10:00', north(0)], ['Tower', '10:10-11:00', north(6)]),
  ).toEqual(['Tower too-far']);
});

it('measures the way on from where a journey ends', () => {
  const train = { kind: 'transit', ...north(300) } as const;
  expect(
    conflictsOf(
      ['Castle', '09:00-10:00', north(0)],
      ['Train', '10:00-13:00', train],
      ['Bridge', '13:10-14:00', north(300.3)],
    ),
  ).toEqual([]);
});

it('flags a visit that outlasts the hours or the light', () => {
  expect(
    conflictsOf(
      ['Museum', '17:30-18:30', { sightId: 'museum' }],
      ['Park', '20:30-21:30', { sightId: 'park' }],
    ),
  ).toEqual(['Museum closed', 'Park dark']);
});

it('accepts an evening that runs past midnight', () => {
  expect(conflictsOf(['Bar', '23:00-01:00', { sightId: 'bar' }])).toEqual([]);
});
