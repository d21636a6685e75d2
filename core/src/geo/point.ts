import { z } from 'zod';

const EARTH_DIAMETER_KM = 12_742;
const RADIANS = Math.PI / 180;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

export type Point = z.infer<typeof pointSchema>;

/** A point, with the neighbourhood that it lies in when that is known. */
export type Spot = Point & { areaId?: string | null };

export function distanceKm(
  { lat: fromLat, lng: fromLng }: Point,
  { lat: toLat, lng: toLng }: Point,
): number {
  const north = Math.sin(((toLat - fromLat) * RADIANS) / 2);
  const east = Math.sin(((toLng - fromLng) * RADIANS) / 2);
  const haversine =
    north * north + Math.cos(fromLat * RADIANS) * Math.cos(toLat * RADIANS) * (east * east);
  return EARTH_DIAMETER_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Compares latitudes first, which rules out most points of a long list without trigonometry. */
export function isWithinKm(from: Point, to: Point, km: number): boolean {
  const latitudeKm = (Math.abs(to.lat - from.lat) * RADIANS * EARTH_DIAMETER_KM) / 2;
  return latitudeKm <= km && distanceKm(from, to) <= km;
}

export function isLocated<Thing extends { lat: number | null; lng: number | null }>(
  thing: Thing,
): thing is Thing & Point {
  return thing.lat !== null && thing.lng !== null;
}

export function nearestTo<Thing extends Point>(
  point: Point,
  things: readonly Thing[],
): Thing | undefined {
  let nearest: Thing | undefined;
  let shortest = Infinity;
  for (const thing of things) {
    const km = distanceKm(point, thing);
    if (km < shortest) [nearest, shortest] = [thing, km];
  }
  return nearest;
}
