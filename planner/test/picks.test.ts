import { randomUUID } from 'node:crypto';

import { everyItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { durationOf } from '@daymark/core/plan/item';
import { pickLoad, sightMinutesADay } from '@daymark/core/trips/capacity';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { sumOf } from '../src/collections';
import { planAroundPicks } from '../src/planAroundPicks';
import { atlas, conflictsIn, guideOf, plan, sightsIn, visitsOn } from './support/plans';

const paris = guideOf('paris');
const idOf = (guideId: string, name: string) => {
  const guide = guideOf(guideId);
  return [guide, ...guide.dayTrips]
    .flatMap(({ sights }) => sights)
    .find((sight) => sight.name.includes(name))!.id;
};
const placed = (trip: TripDetail) => everyItem(trip).flatMap(({ sightId }) => sightId ?? []);
const auntsHouse = {
  id: randomUUID(),
  name: 'Aunt Odile',
  minutes: 90,
  placeId: 'paris',
  areaId: null,
};

describe('picks', () => {
  it('bring in a day trip, a show and a sight of their own', () => {
    const pickedSights = [idOf('paris', 'Palace of Versailles'), idOf('paris', 'Moulin Rouge')];
    const trip = plan('paris', 2, { pickedSights, ownSights: [auntsHouse], dayTrips: false });
    expect(placed(trip)).toEqual(expect.arrayContaining([...pickedSights, auntsHouse.id]));
  });

  it('give a theme park its whole day, with lunch inside', () => {
    const { days } = plan('tokyo', 1, { pickedSights: [idOf('tokyo', 'DisneySea')] });
    const inPark = days[0]!.items.filter(({ placeName }) => placeName === 'Tokyo DisneySea');
    expect(inPark.map(({ kind }) => kind)).toEqual(['sight', 'meal', 'sight']);
    expect(sumOf(inPark, durationOf)).toBeGreaterThan(6 * 60);
  });

  it('say when a sight is closed throughout, and when it opens', () => {
    const monday = { startDate: '2027-04-12', pickedSights: [idOf('paris', 'Orsay')] };
    expect(plan('paris', 0, monday).unplaced).toMatchObject([
      {
        reason: 'It is closed on every day that you are there',
        remedy: 'Stay until Tuesday, when it is open',
      },
    ]);
  });

  it('say when a sight is open only while they travel', () => {
    const { unplaced } = plan('paris', 0, {
      arrivalTime: '18:00',
      pickedSights: [idOf('paris', 'Orsay')],
    });
    expect(unplaced[0]!.reason).toMatch('not open for long enough');
  });

  it('all fit when the meter says so, and ask for a night when far too many', () => {
    const travellers = { adults: 2, children: 0, pace: 'balanced', lessWalking: false } as const;
    const loadOf = (count: number) =>
      pickLoad(paris.sights.slice(0, count), 3, { ...travellers, childAges: [] });
    const unplacedOf = (count: number) =>
      plan('paris', 3, { pickedSights: paris.sights.slice(0, count).map(({ id }) => id) }).unplaced;
    expect([loadOf(9) <= 1, unplacedOf(9)]).toEqual([true, []]);
    expect(loadOf(40)).toBeGreaterThan(2);
    expect(unplacedOf(40)[0]!.remedy).toMatch('Add a night');
  });

  it('are measured against a day that the youngest traveller sets', () => {
    const minutes = (children: number, childAges: number[]) =>
      sightMinutesADay({ adults: 2, children, childAges, pace: 'balanced', lessWalking: false });
    expect([minutes(0, []), minutes(1, [15]), minutes(2, [15]), minutes(2, [15, 3])]).toEqual([
      345, 328, 276, 241,
    ]);
  });
});

describe('changing the picks of a plan that stands', () => {
  const repick = (
    trip: TripDetail,
    pickedSights: string[],
    ownSights: TripDetail['ownSights'] = [],
  ) => {
    const replan = planAroundPicks(atlas, trip, { pickedSights, ownSights });
    return { ...replan, trip: applyEdits({ ...trip, pickedSights, ownSights }, replan.edits).plan };
  };
  const trip = plan('paris', 4);

  it('changes nothing for a pick that is in the plan', () => {
    expect(repick(trip, [placed(trip)[0]!]).edits).toEqual([]);
  });

  it('makes room, but not at the cost of the best sights or of one with a note', () => {
    const minor = sightsIn(trip).findLast(({ fame }) => fame <= 3)!;
    const noted = everyItem(trip).find(({ sightId }) => sightId === minor.id)!;
    const edited = applyEdits(trip, [
      { op: 'update', itemId: noted.id, changes: { notes: 'Gift' } },
    ]).plan;
    const wanted = [idOf('paris', 'Palace of Versailles'), idOf('paris', 'Père Lachaise')];
    const { trip: after } = repick(edited, wanted, [auntsHouse]);
    const best = paris.sights.slice(0, 2).map(({ id }) => id);
    expect(placed(after)).toEqual(expect.arrayContaining([...wanted, auntsHouse.id, ...best]));
    expect(everyItem(after).find(({ id }) => id === noted.id)?.notes).toBe('Gift');
    expect(conflictsIn(after)).toEqual([]);
  });

  it('takes out a pick that is given up, and fills its time', () => {
    const before = plan('paris', 2, { ownSights: [{ ...auntsHouse, minutes: 200 }] });
    const { trip: after } = repick(before, []);
    expect(placed(after)).not.toContain(auntsHouse.id);
    expect(after.days.flatMap(visitsOn).length).toBeGreaterThanOrEqual(
      before.days.flatMap(visitsOn).length,
    );
  });
});

it('starts a day early for a picked sight that runs only at dawn', () => {
  const trip = plan('luang-prabang', 3, { pickedSights: ['luang-prabang:morning-alms-round'] });
  expect(trip.unplaced).toEqual([]);
});
