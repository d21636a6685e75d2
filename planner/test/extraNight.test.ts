import { everyDay, everyItem } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { addDays } from '@daymark/core/time/dates';
import type { TripDetail } from '@daymark/core/trips/trip';
import { describe, expect, it } from 'vitest';

import { changeTrip, type NewFacts } from '../src/changeTrip';
import { atlas, conflictsIn, guideOf, plan, skeletonOf } from './support/plans';
import { booking, tripFor, type Wish } from './support/trips';

function applyChange(trip: TripDetail, change: Pick<NewFacts, 'dates' | 'extendedStopIndex'>) {
  const { bookings, stays } = trip;
  const { carried, edits, unplaced } = changeTrip(atlas, trip, { bookings, stays, ...change });
  return { ...applyEdits(carried, edits).plan, unplaced };
}

function createExtraNight({ startDate, endDate, unplaced }: TripDetail) {
  return {
    dates: { startDate, endDate: addDays(endDate, 1) },
    extendedStopIndex: unplaced[0]!.extendableStopIndex,
  };
}

describe('an extra night for picks at the first of two stops', () => {
  const request: Wish = {
    stops: [
      ['rome', 1],
      ['florence', 2],
    ],
    pickedSights: guideOf('rome')
      .sights.slice(0, 12)
      .map(({ id }) => id),
  };
  const trip = tripFor(atlas, request);
  const change = createExtraNight(trip);
  const extended = applyChange(trip, change);

  it('goes to that stop', () => {
    expect(extended.stops.map(({ nights }) => nights)).toEqual([2, 2]);
  });

  it('places the picks', () => {
    expect(extended.unplaced).toEqual([]);
  });

  it('moves the journey one day later', () => {
    const hasJourney = everyDay(extended).map((day) => skeletonOf(day).includes('journey'));
    expect(hasJourney).toEqual([false, false, true, false, false]);
  });

  it('leaves no conflict', () => {
    expect(conflictsIn(extended)).toEqual([]);
  });

  it('is idempotent', () => {
    expect(applyChange(extended, change).stops).toEqual(extended.stops);
  });

  it('is not offered when the onward train is booked', () => {
    const train = booking(
      'train',
      ['Rome', '2027-04-14T10:00', 'Europe/Rome'],
      ['Florence', '2027-04-14T11:35', 'Europe/Rome'],
    );
    const [pick] = tripFor(atlas, { ...request, bookings: [train] }).unplaced;
    expect(pick!.remedy).toBe('Give up another pick to make room');
    expect(pick!.extendableStopIndex).toBeUndefined();
  });
});

it('uses an extra night for a pick that needs a day trip', () => {
  const { sights, dayTrips } = guideOf('paris');
  const versaillesId = dayTrips[0]!.sights[0]!.id;
  const trip = plan('paris', 1, { pickedSights: [sights[0]!.id, sights[2]!.id, versaillesId] });
  expect(trip.unplaced).toMatchObject([{ sightId: versaillesId }]);

  expect(applyChange(trip, createExtraNight(trip)).unplaced).toEqual([]);
});

it('places a closed pick when the trip moves to a date on which it is open', () => {
  const orsayId = guideOf('paris').sights.find(({ name }) => name.includes('Orsay'))!.id;
  const mondayTrip = plan('paris', 0, { startDate: '2027-04-12', pickedSights: [orsayId] });
  const moved = applyChange(mondayTrip, {
    dates: { startDate: '2027-04-14', endDate: '2027-04-14' },
  });
  expect(everyItem(moved).map(({ sightId }) => sightId)).toContain(orsayId);
});
