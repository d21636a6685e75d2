import type { ApiClient } from '@daymark/core/api/endpoints';
import { findItem } from '@daymark/core/plan/day';
import { applyEdits, diffItems, type PlanEdit, stillApplicable } from '@daymark/core/plan/edits';
import { reorderItem } from '@daymark/core/plan/moves';
import { reviseItem } from '@daymark/core/plan/revise';
import type { TripDetail } from '@daymark/core/trips/trip';

import { saveTrip } from './fakeTrips';
import { found, type World } from './world';

export function fakePlan(world: World): Partial<ApiClient> {
  const edit = (trip: TripDetail, edits: PlanEdit[]): TripDetail =>
    saveTrip(world, applyEdits(trip, stillApplicable(trip, edits)).plan);
  const tripWithItem = (itemId: string): TripDetail =>
    found([...world.trips.values()].find((trip) => findItem(trip, itemId)));

  return {
    editPlan: async ({ params, body }) => {
      const trip = found(world.trips.get(params.id));
      if (world.usedKeys.has(body.key)) return trip;
      world.usedKeys.set(body.key, trip.id);
      return edit(trip, body.edits);
    },
    reviseItem: async ({ params: { id }, body: { sortOrder, ...revision } }) => {
      let trip = tripWithItem(id);
      const item = found(findItem(trip, id));
      trip = edit(trip, diffItems([item], [reviseItem(item, revision)]));
      if (sortOrder !== undefined) trip = edit(trip, reorderItem(trip, id, sortOrder));
      return found(findItem(trip, id));
    },
    deleteItem: async ({ params: { id } }) => {
      edit(tripWithItem(id), [{ op: 'remove', itemId: id }]);
      return {};
    },
  };
}
