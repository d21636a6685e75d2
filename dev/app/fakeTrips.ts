import { PLAN_LIMITS } from '@daymark/core/accounts/quota';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { tripRequestSchema } from '@daymark/core/trips/request';
import { stageSchema, type Trip, type TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { placeWithId } from './fakePlaces';
import { queuedTrip, withSamplePlan } from './sampleTrip';
import { found, refusal, type World } from './world';

export function fakeTrips(world: World): Partial<ApiClient> {
  return {
    generateTrip: async ({ body }) => {
      const request = tripRequestSchema.parse(body);
      return startPlanning(
        world,
        queuedTrip(request, placeWithId(request.placeId), world.user.id),
        request.requestKey,
      );
    },
    suggestDates: async ({ body }) => {
      const request = tripRequestSchema.parse({ ...body, adults: 1 });
      const trip = queuedTrip(request, placeWithId(request.placeId), world.user.id);
      return { startDate: trip.startDate, endDate: trip.endDate, reason: trip.datesReason ?? '' };
    },
    regenerateTrip: async ({ params, body }) =>
      startPlanning(world, found(world.trips.get(params.id)), body.requestKey),
    listTrips: async () => ({
      trips: [...world.trips.values()].map((trip) => advance(world, trip)),
    }),
    getTrip: async ({ params }) => advance(world, found(world.trips.get(params.id))),
    deleteTrip: async ({ params }) => {
      world.trips.delete(found(world.trips.get(params.id)).id);
      return {};
    },
  };
}

export function saveTrip(world: World, trip: TripDetail): TripDetail {
  const saved = { ...trip, revision: trip.revision + 1 };
  world.trips.set(trip.id, saved);
  return saved;
}

function startPlanning(
  world: World,
  trip: TripDetail,
  key: string = randomUUID(),
): Pick<Trip, 'id' | 'status'> {
  const earlierId = world.usedKeys.get(key);
  if (earlierId) return found(world.trips.get(earlierId));
  const { tier } = world.user;
  if (world.plansUsed >= PLAN_LIMITS[tier]) {
    throw tier === 'guest'
      ? refusal('sign_in_required', 'Sign in to plan another trip')
      : refusal('quota_exceeded', "You have used this month's plans");
  }
  world.plansUsed += 1;
  world.usedKeys.set(key, trip.id);
  return saveTrip(world, {
    ...trip,
    status: 'generating',
    stage: 'queued',
    generationFailed: false,
  });
}

/** A generation moves on by one stage each time that it is looked at. */
function advance(world: World, trip: TripDetail): TripDetail {
  if (!trip.stage) return trip;
  const stage = stageSchema.options[stageSchema.options.indexOf(trip.stage) + 1];
  if (stage) return saveTrip(world, { ...trip, stage });
  if (!world.failsToPlan) return saveTrip(world, withSamplePlan(trip));
  world.plansUsed -= 1;
  return saveTrip(world, {
    ...trip,
    status: trip.days.length > 0 ? 'ready' : 'failed',
    stage: null,
    generationFailed: true,
  });
}
