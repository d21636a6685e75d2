import { distanceKm, isWithinKm, nearestTo, type Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import type { Town } from '../atlas';
import { isBorderClosed } from '../countries/borders';
import { isAcrossOpenSea, type Land } from './land';
import { placeAt, type PlaceTable, rowsNear } from './placeTable';

/** About two hours each way. */
const DAY_TRIP_KM = 120;

/** Those of the other places that can be visited in a day, nearest first. */
export function withinDayTrip(land: Land, from: Place, others: Place[]): Place[] {
  return others
    .filter((to) => to.id !== from.id && isWithinKm(from, to, DAY_TRIP_KM))
    .filter((to) => isReachable(land, from, to))
    .sort((one, other) => distanceKm(from, one) - distanceKm(from, other));
}

/** The towns that can be reached from a point, its own among them, largest first. */
export function townsNear(table: PlaceTable, land: Land, point: Point, km: number): Town[] {
  const places = rowsNear(table, point, km).map((row) => ({
    ...placeAt(table, row),
    population: table.townPopulations[row] ?? 0,
  }));
  const here = nearestTo(point, places);
  return places
    .filter((place) => here && place.population > 0 && isReachable(land, here, place))
    .sort((one, other) => other.population - one.population);
}

function isReachable(land: Land, from: Place, to: Place): boolean {
  return !isBorderClosed(from.country, to.country) && !isAcrossOpenSea(land, from, to);
}
