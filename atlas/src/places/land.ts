import { distanceKm, type Point } from '@daymark/core/geo/point';

export const LINES_A_DEGREE = 20;

/** The outline is coarse, so a harbour town may seem to lie a little out to sea. */
const COAST_MARGIN_DEGREES = 0.1;
const LINES_TO_TRY = [0, -1, 1, -2, 2];
/** A bridge or a short ferry crosses this much. */
const WIDEST_STRAIT_KM = 25;
const SAMPLE_KM = 2;

export type Stretch = [west: number, east: number, landmass: number];

/** The stretches of land along each line of latitude. */
export type Land = Map<number, Stretch[]>;

/** Whether two points are on different landmasses with more than a strait between them. */
export function isAcrossOpenSea(land: Land, from: Point, to: Point): boolean {
  const landmass = landmassNear(land, from);
  if (landmass !== undefined && landmass === landmassNear(land, to)) return false;

  const samples = Math.ceil(distanceKm(from, to) / SAMPLE_KM);
  const degreesEast = ((to.lng - from.lng + 540) % 360) - 180;
  let waterKm = 0;
  for (let sample = 1; sample < samples && waterKm <= WIDEST_STRAIT_KM; sample++) {
    const lat = from.lat + ((to.lat - from.lat) * sample) / samples;
    const lng = from.lng + (degreesEast * sample) / samples;
    waterKm = landmassOn(land, lineOf(lat), lng, 0) === undefined ? waterKm + SAMPLE_KM : 0;
  }
  return waterKm > WIDEST_STRAIT_KM;
}

function landmassNear(land: Land, { lat, lng }: Point): number | undefined {
  return [
    landmassOn(land, lineOf(lat), lng, 0),
    ...LINES_TO_TRY.map((step) => landmassOn(land, lineOf(lat) + step, lng, COAST_MARGIN_DEGREES)),
  ].find((landmass) => landmass !== undefined);
}

function landmassOn(land: Land, line: number, lng: number, margin: number): number | undefined {
  return land.get(line)?.find(([west, east]) => west - margin <= lng && lng <= east + margin)?.[2];
}

function lineOf(lat: number): number {
  return Math.round(lat * LINES_A_DEGREE);
}
