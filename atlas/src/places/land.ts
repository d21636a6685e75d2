import { distanceKm, type Point } from '@daymark/core/geo/point';

export const LINES_A_DEGREE = 20;

/** A bridge or a short ferry crosses this much. */
const WIDEST_STRAIT_KM = 25;
const SAMPLE_KM = 2;
/** How far a route may swing aside to go round a bay, as shares of the straight distance. */
const DETOURS = [0, 0.2, -0.2, 0.45, -0.45];

export type Stretch = [west: number, east: number];

/** The stretches of land along each line of latitude. */
export type Land = Map<number, Stretch[]>;

/** Whether every fairly direct way between two points crosses more than a strait. */
export function isAcrossOpenSea(land: Land, from: Point, to: Point): boolean {
  const squeeze = Math.cos((from.lat * Math.PI) / 180);
  const north = to.lat - from.lat;
  const east = degreesEast(from, to) * squeeze;
  return DETOURS.every((detour) => {
    const via = {
      lat: from.lat + north / 2 + east * detour,
      lng: from.lng + (east / 2 - north * detour) / squeeze,
    };
    return meetsOpenSea(land, [...pointsAlong(from, via), ...pointsAlong(via, to)]);
  });
}

function meetsOpenSea(land: Land, route: Point[]): boolean {
  let waterKm = 0;
  return route.some(({ lat, lng }) => {
    const stretches = land.get(Math.round(lat * LINES_A_DEGREE)) ?? [];
    const isLand = stretches.some(([west, east]) => west <= lng && lng <= east);
    waterKm = isLand ? 0 : waterKm + SAMPLE_KM;
    return waterKm > WIDEST_STRAIT_KM;
  });
}

function pointsAlong(from: Point, to: Point): Point[] {
  const length = Math.ceil(distanceKm(from, to) / SAMPLE_KM);
  return Array.from({ length }, (_, step) => ({
    lat: from.lat + ((to.lat - from.lat) * step) / length,
    lng: from.lng + (degreesEast(from, to) * step) / length,
  }));
}

/** The short way round, which may be over the date line. */
function degreesEast(from: Point, to: Point): number {
  return ((to.lng - from.lng + 540) % 360) - 180;
}
