import { distanceKm } from '@daymark/core/geo/point';
import type { Sight, Venue } from '@daymark/core/places/venue';

import { type Guide, venuesOf } from './guide';

const FULL_GUIDE = { citySights: 35, otherSights: 20, eateries: 16, dayTrips: 3, eveningSights: 2 };
const FURTHEST_FROM_AREA_KM = { city: 4, other: 40 };
const EVENING_ENDS_AFTER = 21 * 60;

/** The faults that no single field shows: broken references, stray coordinates, impossible hours, filler. */
export function lintGuide(guide: Guide): string[] {
  const venues = venuesOf(guide);
  const areaIds = guide.areas.map(({ id }) => id);
  const sentences = venues.flatMap((venue) => [
    venue.why,
    venue.tip,
    venue.kind === 'sight' ? venue.about : undefined,
  ]);
  return [
    ...repeated(venues.map(({ id }) => id)).map((id) => `${id} is listed twice`),
    ...repeated(sentences).map((sentence) => `"${sentence}" is written twice`),
    ...guide.transport.links
      .flatMap((link) => link.areaIds)
      .filter((id) => !areaIds.includes(id))
      .map((id) => `transport.links: ${id} is not one of the areas`),
    ...venues.flatMap((venue) =>
      [
        ...findPositionFaults(venue, guide),
        ...(venue.kind === 'sight' ? findHoursFaults(venue) : []),
      ].map((fault) => `${venue.name}: ${fault}`),
    ),
    ...(guide.place.guide === 'full' ? findDepthFaults(guide) : []),
  ];
}

function findPositionFaults(venue: Venue, guide: Guide): string[] {
  const neighbourhood = guide.areas.find(({ id }) => id === venue.areaId);
  const area = neighbourhood ?? guide.dayTrips.find(({ id }) => id === venue.areaId);
  if (!area) return [`area: "${venue.areaName}" is not one of the areas`];
  const km = distanceKm(venue, area);
  const limit = FURTHEST_FROM_AREA_KM[neighbourhood && guide.rhythm === 'city' ? 'city' : 'other'];
  return km > limit ? [`at: ${km.toFixed(1)} km from ${area.name}`] : [];
}

function findHoursFaults(sight: Sight): string[] {
  const spans = sight.hours
    .flatMap((rule) => rule.spans)
    .filter(([from, to]) => to - from >= sight.minutes);
  if (spans.length === 0) return ['hours: never open long enough for its visit'];
  const isOpenLate = spans.some(([, to]) => to >= EVENING_ENDS_AFTER);
  return sight.bestTime === 'evening' && !isOpenLate
    ? ['best: it is never open in the evening']
    : [];
}

function findDepthFaults({ rhythm, sights, eateries, dayTrips }: Guide): string[] {
  const counts: [string, number, number][] = [
    ['sights', sights.length, rhythm === 'city' ? FULL_GUIDE.citySights : FULL_GUIDE.otherSights],
    [
      'evening sights',
      sights.filter(({ bestTime }) => bestTime === 'evening').length,
      FULL_GUIDE.eveningSights,
    ],
    ['eateries', eateries.length, FULL_GUIDE.eateries],
    ['day trips', dayTrips.length, FULL_GUIDE.dayTrips],
  ];
  return counts
    .filter(([, count, fewest]) => count < fewest)
    .map(([what, count, fewest]) => `a full guide needs ${fewest} ${what}, and this has ${count}`);
}

function repeated(values: (string | undefined)[]): string[] {
  return values.filter(
    (value, index): value is string => value !== undefined && values.indexOf(value) < index,
  );
}
