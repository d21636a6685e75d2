import type { Atlas } from '@daymark/atlas/atlas';
import type { Journey } from '@daymark/atlas/guides/guide';
import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { roundUpToFive } from '@daymark/core/time/clock';

import { bestOf } from '../collections';
import { OUTINGS } from '../tuning';

/** Door to door: the minutes spent at both ends, and the speed made good along the straight line. */
const WAYS = {
  fastTrain: { mode: 'train', endMinutes: 65, kmh: 175 },
  mainLine: { mode: 'train', endMinutes: 55, kmh: 115 },
  train: { mode: 'train', endMinutes: 35, kmh: 80 },
  road: { mode: 'bus', endMinutes: 20, kmh: 58 },
  ferry: { mode: 'ferry', endMinutes: 75, kmh: 38 },
  flight: { mode: 'flight', endMinutes: 270, kmh: 780 },
} as const;

const FAST_RAIL = new Set('BE CN ES FR IT JP KR NL TW'.split(' '));
const MAIN_LINE_RAIL = new Set([...FAST_RAIL, ...'AT DE DK FI GB SE'.split(' ')]);
const RAIL = new Set([...MAIN_LINE_RAIL, ...'CH CZ HU IE IN LU NO PL PT SI SK'.split(' ')]);
const CHANNEL_TUNNEL = new Set(['BE', 'FR', 'NL']);

/** People put up with this much longer on the ground to be spared two airports. */
const GROUND_PREFERENCE_MINUTES = 75;

/** Lines seldom run straight or fast across a border. */
const LONGEST_GROUND_KM = { domestic: 750, abroad: 450 };
const TOWN_NEARBY_KM = 20;

export type EstimatedJourney = Omit<Journey, 'mode'> & { mode: Journey['mode'] | 'flight' };

/** The likeliest way between two places, for as long as none is booked. */
export function estimateJourney(atlas: Atlas, from: Place, to: Place): EstimatedJourney {
  const known = guidedJourney(atlas, from, to) ?? guidedJourney(atlas, to, from);
  if (known) return { ...known, how: '' };

  const km = distanceKm(from, to);
  const by = (way: keyof typeof WAYS): EstimatedJourney => ({
    mode: WAYS[way].mode,
    minutes: minutesFor(WAYS[way], km),
    how: '',
  });
  const flight = by('flight');
  const beatsFlying = ({ minutes }: EstimatedJourney): boolean =>
    km <= LONGEST_GROUND_KM[from.country === to.country ? 'domestic' : 'abroad'] &&
    minutes <= flight.minutes + GROUND_PREFERENCE_MINUTES;
  const countries = [from.country, to.country];
  const hasTunnel = countries.includes('GB') && countries.some((code) => CHANNEL_TUNNEL.has(code));
  const overland = bestOf(landWays(countries).map(by), ({ minutes }) => -minutes);
  if (!overland || !beatsFlying(overland)) return flight;
  if (hasTunnel || !isAcrossSea(atlas, from, to)) return overland;
  return beatsFlying(by('ferry')) ? by('ferry') : flight;
}

/** The way to somewhere that is known to be within a day's reach by land. */
export function estimateOuting(atlas: Atlas, from: Place, to: Place): Journey {
  const known = guidedJourney(atlas, to, from);
  if (known) return { ...known, how: '' };
  const way = WAYS[RAIL.has(from.country) ? 'train' : 'road'];
  return { mode: way.mode, minutes: minutesFor(way, distanceKm(from, to)), how: '' };
}

function minutesFor(way: { endMinutes: number; kmh: number }, km: number): number {
  return roundUpToFive(way.endMinutes + (km / way.kmh) * 60);
}

function guidedJourney(atlas: Atlas, from: Place, to: Place): Journey | undefined {
  return atlas
    .findGuide(from.id)
    ?.dayTrips.find((trip) => distanceKm(trip, to) < OUTINGS.samePlaceKm)?.journey;
}

function landWays(countries: string[]): (keyof typeof WAYS)[] {
  if (countries.every((code) => FAST_RAIL.has(code))) return ['fastTrain', 'train'];
  if (countries.every((code) => MAIN_LINE_RAIL.has(code))) return ['mainLine', 'train'];
  return [countries.every((code) => RAIL.has(code)) ? 'train' : 'road'];
}

/** The atlas lists only the towns that can be reached by land, here from half-way. */
function isAcrossSea(atlas: Atlas, from: Place, to: Place): boolean {
  const halfWay = { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 };
  const reached = atlas.townsNear(halfWay, distanceKm(from, to) / 2 + TOWN_NEARBY_KM);
  return [from, to].some((end) => {
    const [town] = atlas.townsNear(end, TOWN_NEARBY_KM / 2);
    return town !== undefined && !reached.some(({ id }) => id === town.id);
  });
}
