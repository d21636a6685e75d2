import { expect, it } from 'vitest';

import { applyEdits, type PlanEdit } from '../../src/plan/edits';
import { proposeEdits, stillHolds } from '../../src/plan/proposal';
import { itemNamed, sampleTrip } from './sampleTrip';

const trip = sampleTrip([
  [
    ['Castle', '09:00-10:00'],
    ['Tower', '15:00-16:00'],
  ],
]);
const [castle, tower] = [itemNamed(trip, 'Castle'), itemNamed(trip, 'Tower')];
const NOON = { startTime: '12:00', endTime: '13:00' };
const change = proposeEdits(trip, [{ op: 'update', itemId: castle.id, changes: NOON }], {});

it('records the touched items before and after', () => {
  expect(change).toMatchObject({ before: [castle], after: [{ ...castle, ...NOON }] });
});

it.each<[string, PlanEdit, boolean]>([
  [
    'another item gets a note',
    { op: 'update', itemId: tower.id, changes: { notes: 'north gate' } },
    true,
  ],
  [
    'its item gets a note',
    { op: 'update', itemId: castle.id, changes: { notes: 'north gate' } },
    false,
  ],
  ['its item is deleted', { op: 'remove', itemId: castle.id }, false],
  ['another item takes the time', { op: 'update', itemId: tower.id, changes: NOON }, false],
])('knows whether it holds after %s', (_, edit, holds) => {
  expect(stillHolds(applyEdits(trip, [edit]).plan, change)).toBe(holds);
});
