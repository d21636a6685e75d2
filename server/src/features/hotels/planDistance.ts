import type { HotelSearch } from '@daymark/assistant/tools/hotels/hotelSearch';
import { distanceKm, isLocated, nearestTo, type Point } from '@daymark/core/geo/point';
import { estimateLeg, type Mobility } from '@daymark/core/geo/travel';
import type { StayQuery } from '@daymark/core/hotels/criteria';
import type { HotelOffer, HotelResult } from '@daymark/core/hotels/hotel';
import type { Place } from '@daymark/core/places/place';
import { everyDay } from '@daymark/core/plan/day';
import type { TripDetail } from '@daymark/core/trips/trip';

type PlannedSights = { points: Point[]; mobility: Mobility };

/** Adds each offer's distance from the centre of `place`, and from the sights that `trip` plans there during the stay. */
export function addDistances(
  offers: HotelOffer[],
  { place, query, trip }: HotelSearch,
): HotelResult[] {
  const sights = trip && findPlannedSights(trip, place, query);
  // The spread comes last, since V8 is slow to add properties to a copy that a spread has made.
  return offers.map((offer) => ({
    centreKm: Math.round(distanceKm(offer, place) * 100) / 100,
    planDistance: sights ? measurePlanDistance({ lat: offer.lat, lng: offer.lng }, sights) : null,
    ...offer,
  }));
}

function findPlannedSights(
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
