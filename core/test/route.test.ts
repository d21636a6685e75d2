import { describe, expect, it } from 'vitest';

import { planRoute, type Stop } from '../src/places/route';

/** A degree of latitude is 111 km. */
function createStop(id: string, lat: number, nights = 2): Stop {
  const locale = { regionName: null, country: 'PT', countryName: 'Portugal', timeZone: 'UTC' };
  return { place: { id, name: id, lat, lng: 0, guide: 'full', ...locale }, nights };
}

function planRouteIds(candidates: Stop[], maxNights = 30) {
  return planRoute(candidates, maxNights).map(({ place }) => place.id);
}

describe('planRoute', () => {
  it('orders the stops so that it does not double back', () => {
    const candidates = [createStop('middle', 2), createStop('north', 4), createStop('south', 0)];
    expect(planRouteIds(candidates)).toEqual(['south', 'middle', 'north']);
  });

  it('skips a stop that needs more nights than remain', () => {
    const candidates = [createStop('a', 0, 3), createStop('b', 1, 4), createStop('c', 2, 2)];
    expect(planRouteIds(candidates, 5)).toEqual(['a', 'c']);
  });

  it('skips a stop that is only a day trip from another', () => {
    expect(planRouteIds([createStop('city', 0), createStop('suburb', 0.3)])).toEqual(['city']);
  });

  it('skips a stop that is far from every other', () => {
    expect(planRouteIds([createStop('city', 0), createStop('island', 15)])).toEqual(['city']);
  });

  it('has at most five stops', () => {
    const candidates = [0, 1, 2, 3, 4, 5, 6].map((lat) => createStop(`town-${lat}`, lat));
    expect(planRouteIds(candidates)).toHaveLength(5);
  });
});
