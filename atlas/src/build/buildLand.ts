import { createRequire } from 'node:module';

import { groupBy } from '@daymark/core/groupBy';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { type Land, LINES_A_DEGREE, type Stretch } from '../places/land';

type Crossing = { line: number; lng: number };

/** Cuts Natural Earth's coastlines along lines of latitude. Lakes count as land, since roads go round. */
export function buildLand(): Land {
  const world: Topology<{ land: GeometryCollection }> = createRequire(import.meta.url)(
    'world-atlas/land-50m.json',
  );
  const coasts = feature(world, world.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.map(([coast = []]) => coast) : [],
  );

  const land: Land = new Map();
  for (const coast of coasts) {
    for (const [line, crossings] of groupBy(crossingsOf(coast), ({ line }) => line)) {
      const lngs = crossings.map(({ lng }) => lng).sort((one, other) => one - other);
      const stretches = lngs.flatMap((west, position): Stretch[] =>
        position % 2 === 0 ? [[west, lngs[position + 1] ?? west]] : [],
      );
      land.set(line, [...(land.get(line) ?? []), ...stretches]);
    }
  }
  return land;
}

function crossingsOf(coast: number[][]): Crossing[] {
  // A coast that runs over the date line, as Asia's does, carries on past 180° east.
  const wraps = coast.some(([lng = 0]) => lng > 179) && coast.some(([lng = 0]) => lng < -179);
  const points = coast.map(([lng = 0, lat = 0]) => ({
    lng: wraps && lng < -90 ? lng + 360 : lng,
    line: lat * LINES_A_DEGREE,
  }));

  return points.flatMap((from, position) => {
    const to = points[position + 1] ?? from;
    const first = Math.ceil(Math.min(from.line, to.line));
    const length = Math.ceil(Math.max(from.line, to.line)) - first;
    return Array.from({ length }, (_, step) => {
      const share = (first + step - from.line) / (to.line - from.line);
      return { line: first + step, lng: from.lng + (to.lng - from.lng) * share };
    });
  });
}
