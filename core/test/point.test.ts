import fc from 'fast-check';
import { expect, it } from 'vitest';

import { distanceKm, isWithinKm } from '../src/geo/point';

const points = fc.record({
  lat: fc.integer({ min: -90, max: 90 }),
  lng: fc.integer({ min: -180, max: 180 }),
});

it('isWithinKm agrees with distanceKm', () => {
  fc.assert(
    fc.property(points, points, fc.nat(20_000), (from, to, km) => {
      expect(isWithinKm(from, to, km)).toBe(distanceKm(from, to) <= km);
    }),
    { seed: 1 },
  );
});
