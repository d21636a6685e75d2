import type { Atlas, MealTimes } from '@daymark/atlas/atlas';
import type { Area, DayTrip, Guide, Journey } from '@daymark/atlas/guides/guide';
import { distanceKm, nearestTo, type Point, type Spot } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';
import type { Eatery, Sight } from '@daymark/core/places/venue';
import { foldText } from '@daymark/core/text';

import { estimateOuting } from '../travel/estimateJourney';
import { OUTINGS } from '../tuning';

/** Somewhere that part of a day can be spent: a stop's own town, or a day trip from it. */
export type Ground = {
  id: string;
  name: string;
  aliases: string[];
  centre: Spot;
  areas: Area[];
  sights: Sight[];
  eateries: Eatery[];
};

export type Outing = Ground & { journey: Journey };

/** All that is known of one stop. Its outings come best first. */
export type Locale = {
  place: Place;
  guide?: Guide;
  mealTimes: MealTimes;
  town: Ground;
  outings: Outing[];
};

/** One for each place. Where one stop is another's day trip, its sights belong to that stop alone. */
export function createLocales(atlas: Atlas, places: Place[]): Map<string, Locale> {
  const locales = new Map<string, Locale>();
  const isClaimed = ({ sights }: Ground): boolean =>
    sights.length > 0 &&
    [...locales.values()].some(({ town }) => town.sights[0]?.id === sights[0]?.id);
  for (const place of places) {
    if (locales.has(place.id)) continue;
    const locale = createLocale(atlas, place);
    locales.set(place.id, isClaimed(locale.town) ? { ...locale, town: bareGround(place) } : locale);
  }
  for (const locale of locales.values())
    locale.outings = locale.outings.filter((outing) => !isClaimed(outing));
  return locales;
}

export function createLocale(atlas: Atlas, place: Place): Locale {
  const guide = atlas.findGuide(place.id);
  const mealTimes = atlas.mealTimesIn(place.country);
  const nearby = atlas.guidesNear(place).flatMap(({ id }) => atlas.findGuide(id) ?? []);
  const town = guide ? guidedGround(guide) : unguidedGround(place, nearby);
  const outings = [
    ...(guide?.dayTrips.map(dayTripOuting) ?? []),
    ...nearby.map((other) => ({
      ...guidedGround(other),
      journey: estimateOuting(atlas, place, other.place),
    })),
    ...(guide ? [] : townOutings(atlas, place)),
  ];
  return { place, guide, mealTimes, town, outings };
}

/** A point, in the neighbourhood that is nearest to it. */
export function spotIn(areas: Area[], { lat, lng }: Point): Spot {
  return { lat, lng, areaId: nearestTo({ lat, lng }, areas)?.id ?? null };
}

export function areaNameAt(ground: Ground, spot: Spot | undefined): string {
  return ground.areas.find(({ id }) => id === spot?.areaId)?.name ?? ground.name;
}

export function isSamePlace(one: Point, other: Point): boolean {
  return distanceKm(one, other) < OUTINGS.samePlaceKm;
}

function guidedGround({ place, aliases, areas, sights, eateries }: Guide): Ground {
  return { ...bareGround(place), aliases, centre: spotIn(areas, place), areas, sights, eateries };
}

/** A town with no guide of its own may still be a day trip in another's. */
function unguidedGround(place: Place, nearby: Guide[]): Ground {
  const known = nearby
    .flatMap(({ dayTrips }) => dayTrips)
    .find(
      (trip) =>
        isSamePlace(trip, place) &&
        [trip.name, ...trip.aliases].some((name) => foldText(name) === foldText(place.name)),
    );
  return { ...bareGround(place), sights: known?.sights ?? [], eateries: known?.eateries ?? [] };
}

function bareGround({ id, name, lat, lng }: Place): Ground {
  return { id, name, aliases: [], centre: { lat, lng }, areas: [], sights: [], eateries: [] };
}

function dayTripOuting(trip: DayTrip): Outing {
  return { ...trip, centre: spotIn([trip], trip), areas: [trip] };
}

function townOutings(atlas: Atlas, place: Place): Outing[] {
  return atlas
    .townsNear(place, OUTINGS.townsWithinKm)
    .filter(
      (town) =>
        !town.guide &&
        town.country === place.country &&
        distanceKm(town, place) >= OUTINGS.townsBeyondKm,
    )
    .slice(0, OUTINGS.mostTowns)
    .map((town) => ({ ...bareGround(town), journey: estimateOuting(atlas, place, town) }));
}
