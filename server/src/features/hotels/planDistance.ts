import { distanceKm, isLocated, nearestTo, type Point } from '@daymark/core/geo/point';
import { estimateLeg, type Mobility } from '@daymark/core/geo/travel';
import type { StayQuery } from '@daymark/core/hotels/criteria';
import type { HotelResult } from '@daymark/core/hotels/hotel';
import type { Place } from '@daymark/core/places/place';
import { everyDay } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';

export type PlannedSights = { points: Point[]; mobility: Mobility };
export type HotelDistances = Pick<HotelResult, 'centreKm' | 'planDistance'>;

export function measureDistances(
  hotel: Point,
  centre: Point,
  sights: PlannedSights | undefined,
): HotelDistances {
  return {
    centreKm: Math.round(distanceKm(hotel, centre) * 100) / 100,
    planDistance: sights ? measurePlanDistance(hotel, sights) : null,
  };
}

/** The sights that `trip` plans at `place` on the dates of `query`. */
export function findPlannedSights(
  trip: TripDetail,
  place: Place,
  query: StayQuery,
): PlannedSights | undefined {
  const stop = trip.stops.find((candidate) => candidate.place.id === place.id);
  const points = everyDay(trip)
    .filter(({ date }) => query.in <= date && date <= query.out)
    .flatMap(({ items }) => items.filter(isLocated))
    // A day of travel between two stops has sights at both.
    .filter(
      (item) =>
        item.kind === 'sight' && !item.dayTrip && nearestTo(item, trip.places)?.id === place.id,
    )
    .map(({ lat, lng }) => ({ lat, lng }));
  if (!stop || points.length === 0) return undefined;
  return {
    points,
    mobility: { transport: stop.transport, lessWalking: trip.preferences.lessWalking },
  };
}

function measurePlanDistance(
  hotel: Point,
  { points, mobility }: PlannedSights,
): HotelResult['planDistance'] {
  let totalMinutes = 0;
  let walkableCount = 0;
  for (const point of points) {
    const { mode, minutes } = estimateLeg(hotel, point, mobility);
    totalMinutes += minutes;
    if (mode === 'walk') walkableCount += 1;
  }
  return {
    meanMinutes: Math.round(totalMinutes / points.length),
    walkableCount,
    sightCount: points.length,
  };
}
