import type { Atlas } from '@daymark/atlas/atlas';
import type { Journey } from '@daymark/atlas/guides/guide';
import { distanceKm } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import { roundUpToFive } from '@daymark/core/time/clock';

import { OUTINGS } from '../tuning';

/** Door to door: the minutes spent at both ends, and the speed made good along the straight line. */
const WAYS = {
  fastTrain: { mode: 'train', endMinutes: 65, kmh: 175 },
  train: { mode: 'train', endMinutes: 35, kmh: 80 },
  road: { mode: 'bus', endMinutes: 20, kmh: 58 },
  ferry: { mode: 'ferry', endMinutes: 75, kmh: 38 },
  flight: { mode: 'flight', endMinutes: 270, kmh: 780 },
} as const;

const FAST_RAIL = new Set('BE CN ES FR IT JP KR NL TW'.split(' '));
const RAIL = new Set([
  ...FAST_RAIL,
  ...'AT CH CZ DE DK FI GB HU IE IN LU MA NO PL PT SE SI SK'.split(' '),
]);
const CHANNEL_TUNNEL = new Set(['BE', 'FR', 'NL']);

/** People put up with this much longer on the ground to be spared two airports. */
const GROUND_PREFERENCE_MINUTES = 75;

/** With no town this near to a point on the way, the way crosses a sea or a wilderness. */
const EMPTY_KM = 30;
const CROSSING_SAMPLES = [0.2, 0.35, 0.5, 0.65, 0.8];
const LONGEST_GROUND_KM = 900;

/** Where an empty stretch between two towns is far likelier to be water than desert or mountain. */
const FERRY_COUNTRIES = new Set('DK EE ES FI GR HR ID IT JP MT PH PT TH'.split(' '));

export type EstimatedJourney = Omit<Journey, 'mode'> & { mode: Journey['mode'] | 'flight' };

/** The likeliest way between two places, for as long as none is booked. */
export function estimateJourney(atlas: Atlas, from: Place, to: Place): EstimatedJourney {
  const known = guidedJourney(atlas, from, to) ?? guidedJourney(atlas, to, from);
  if (known) return { ...known, how: '' };

  const km = distanceKm(from, to);
  const by = (way: keyof typeof WAYS): EstimatedJourney => {
    const { mode, endMinutes, kmh } = WAYS[way];
    return { mode, minutes: roundUpToFive(endMinutes + (km / kmh) * 60), how: '' };
  };
  const flight = by('flight');
  const [ground] = (km > LONGEST_GROUND_KM ? [] : groundWays(atlas, from, to))
    .map(by)
    .sort((one, other) => one.minutes - other.minutes);
  return ground && ground.minutes <= flight.minutes + GROUND_PREFERENCE_MINUTES ? ground : flight;
}

function guidedJourney(atlas: Atlas, from: Place, to: Place): Journey | undefined {
  return atlas
    .findGuide(from.id)
    ?.dayTrips.find((trip) => distanceKm(trip, to) < OUTINGS.samePlaceKm)?.journey;
}

function groundWays(atlas: Atlas, from: Place, to: Place): (keyof typeof WAYS)[] {
  const countries = [from.country, to.country];
  const areBothIn = (set: Set<string>): boolean => countries.every((code) => set.has(code));
  if (countries.includes('GB') && countries.some((code) => CHANNEL_TUNNEL.has(code)))
    return ['train'];
  if (crossesEmptiness(atlas, from, to)) {
    const isOverland = from.country === to.country && !areBothIn(FERRY_COUNTRIES);
    return [isOverland ? 'road' : 'ferry'];
  }
  if (areBothIn(FAST_RAIL)) return ['fastTrain', 'train'];
  return [areBothIn(RAIL) ? 'train' : 'road'];
}

function crossesEmptiness(atlas: Atlas, from: Place, to: Place): boolean {
  if (distanceKm(from, to) < 2 * EMPTY_KM) return false;
  const isEmpty = (share: number): boolean => {
    const lat = from.lat + (to.lat - from.lat) * share;
    const lng = from.lng + (to.lng - from.lng) * share;
    return atlas.townsNear({ lat, lng }, EMPTY_KM).length === 0;
  };
  // A long way along a coast may cut across one bay.
  const allowed = distanceKm(from, to) < 5 * EMPTY_KM ? 0 : 1;
  return CROSSING_SAMPLES.filter(isEmpty).length > allowed;
}
