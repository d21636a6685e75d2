import { isLocated, nearestTo, type Spot } from '../geo/point';
import { estimateLeg, type Leg, TAXI_TRANSPORT } from '../geo/travel';
import { isTravel, type PlanItem } from './item';
import type { Surroundings } from './surroundings';

type Stop = Surroundings['stops'][number];

/** The way to an item from the last one whose position is known. */
export type Approach = Leg & { from: PlanItem };

export function legBetween(from: Spot, to: Spot, { stops, preferences }: Surroundings): Leg {
  return estimateLeg(from, to, {
    transport: findNearestStop(to, stops)?.transport ?? TAXI_TRANSPORT,
    lessWalking: preferences.lessWalking,
  });
}

/** One entry for each item. Travel items have none, since their own time covers the way. */
export function approachesOf(
  items: PlanItem[],
  surroundings: Surroundings,
): (Approach | undefined)[] {
  let whereabouts: (PlanItem & Spot) | undefined;
  return items.map((item) => {
    const from = isTravel(item) ? undefined : whereabouts;
    whereabouts = isLocated(item) ? item : from;
    if (!from || !isLocated(item)) return undefined;
    const leg = legBetween(from, item, surroundings);
    return leg.minutes > 0 ? { ...leg, from } : undefined;
  });
}

/** The distance walked between a day's items, without the walking done inside them. */
export function walkingKm(items: PlanItem[], surroundings: Surroundings): number {
  return approachesOf(items, surroundings).reduce(
    (km, leg) => km + (leg?.mode === 'walk' ? leg.km : 0),
    0,
  );
}

function findNearestStop(spot: Spot, stops: Stop[]): Stop | undefined {
  if (stops.length === 1) return stops[0];
  const nearestPlace = nearestTo(
    spot,
    stops.map(({ place }) => place),
  );
  return stops.find(({ place }) => place === nearestPlace);
}
