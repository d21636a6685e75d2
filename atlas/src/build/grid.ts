import { distanceKm, nearestTo, type Point } from '@daymark/core/geo/point';
import { groupBy } from '@daymark/core/groupBy';

import { KM_A_DEGREE } from '../places/placeTable';
import type { Entry } from './entry';

const CELLS_A_DEGREE = 4;
const CELLS_A_ROW = 360 * CELLS_A_DEGREE;
const WIDENING_KM = [15, 60, 250, 1000];

/** Finds the places within a distance of a point. */
export type Grid = (point: Point, km: number) => Entry[];

export function createGrid(entries: Entry[]): Grid {
  const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_A_DEGREE);
  const keyOf = (row: number, column: number): number =>
    row * CELLS_A_ROW + ((column + CELLS_A_ROW) % CELLS_A_ROW);
  const cells = groupBy(entries, ({ lat, lng }) => keyOf(cellOf(lat), cellOf(lng)));

  return (point, km) => {
    const height = km / KM_A_DEGREE;
    const width = Math.min(179, height / Math.cos((point.lat * Math.PI) / 180));
    const found: Entry[] = [];
    for (let row = cellOf(point.lat - height); row <= cellOf(point.lat + height); row++) {
      for (let column = cellOf(point.lng - width); column <= cellOf(point.lng + width); column++) {
        const cell = cells.get(keyOf(row, column)) ?? [];
        found.push(...cell.filter((entry) => distanceKm(point, entry) <= km));
      }
    }
    return found;
  };
}

/** The nearest place in a country, or in one region of it. */
export function nearestIn(
  grid: Grid,
  point: Point,
  country: string,
  regionName?: string,
): Entry | undefined {
  for (const km of WIDENING_KM) {
    const found = grid(point, km).filter(
      ({ locale }) =>
        locale.country === country && (!regionName || locale.regionName === regionName),
    );
    if (found.length > 0) return nearestTo(point, found);
  }
  return undefined;
}
