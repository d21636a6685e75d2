import { z } from 'zod';

import { distanceKm, type Spot } from './point';

/** Streets are this much longer than the straight line. */
const STREET_DETOUR = 1.25;
const WALKING_MINUTES_A_KM = 13;
const LONGEST_WALK_MINUTES = 20;
const LONGEST_SHORT_WALK_MINUTES = 9;
/** A `walk` link of at least this duration marks a footpath that no ride replaces. */
const MIN_FOOTPATH_MINUTES = 35;

/** A ride is at town speed for this far, and on fast roads or rails after that. */
const TOWN_KM = 10;
const OPEN_ROAD_KMH = 55;

export const travelModeSchema = z.enum([
  'walk',
  'metro',
  'tram',
  'bus',
  'train',
  'ferry',
  'taxi',
  'car',
  'cable-car',
]);

/** How people get about in one place. */
export const transportSchema = z.object({
  /** The usual ride when it is too far to walk. */
  mode: travelModeSchema,
  /** Its speed in town, stops included. */
  kmh: z.number(),
  /** The walk at both ends of a ride, and the wait. */
  accessMinutes: z.number(),
  /** Door-to-door times between two areas, where the straight line would mislead. */
  links: z.array(
    z.object({
      areaIds: z.tuple([z.string(), z.string()]),
      mode: travelModeSchema,
      minutes: z.number(),
    }),
  ),
  /** The ride within an area that the usual one does not reach, by area id. */
  localModes: z.record(z.string(), travelModeSchema),
});

export type TravelMode = z.infer<typeof travelModeSchema>;
export type Transport = z.infer<typeof transportSchema>;
export type Mobility = { transport: Transport; lessWalking: boolean };
export type Leg = { mode: TravelMode; minutes: number; km: number };

/** For a place whose public transport Daymark does not know. */
export const TAXI_TRANSPORT: Transport = {
  mode: 'taxi',
  kmh: 25,
  accessMinutes: 8,
  links: [],
  localModes: {},
};

/** The one estimate of a journey in town, so that the planner and the phone always agree. */
export function estimateLeg(from: Spot, to: Spot, { transport, lessWalking }: Mobility): Leg {
  const km = distanceKm(from, to) * STREET_DETOUR;
  const link = from.areaId === to.areaId ? undefined : findLink(transport, from, to);
  if (link && link.mode !== 'walk') return { mode: link.mode, minutes: link.minutes, km };

  const walk = Math.max(Math.ceil(km * WALKING_MINUTES_A_KM), link?.minutes ?? 0);
  const isFootpath = link !== undefined && link.minutes >= MIN_FOOTPATH_MINUTES;
  if (isFootpath) return { mode: 'walk', minutes: walk, km };

  const hoursRiding =
    Math.min(km, TOWN_KM) / transport.kmh +
    Math.max(km - TOWN_KM, 0) / Math.max(OPEN_ROAD_KMH, transport.kmh);
  const ride = Math.ceil(transport.accessMinutes + hoursRiding * 60);
  const longestWalk = lessWalking
    ? LONGEST_SHORT_WALK_MINUTES
    : Math.max(LONGEST_WALK_MINUTES, ride);
  if (walk <= longestWalk) return { mode: 'walk', minutes: walk, km };

  // Nobody goes down to a platform for a hop that others would walk.
  if (walk <= LONGEST_WALK_MINUTES) return { mode: 'taxi', minutes: Math.min(walk, ride), km };
  const localMode = to.areaId ? transport.localModes[to.areaId] : undefined;
  return { mode: localMode ?? transport.mode, minutes: ride, km };
}

function findLink(
  { links }: Transport,
  from: Spot,
  to: Spot,
): Transport['links'][number] | undefined {
  return links.find(
    ({ areaIds: [one, other] }) =>
      (one === from.areaId && other === to.areaId) || (one === to.areaId && other === from.areaId),
  );
}
