import type { Atlas } from '@daymark/atlas/atlas';
import { toDestination } from '@daymark/atlas/guides/guide';
import { findRouteArea } from '@daymark/atlas/search/routeArea';
import type { ReplyOf } from '@daymark/core/api/endpoint';
import type { endpoints } from '@daymark/core/api/endpoints';
import type { Destination } from '@daymark/core/places/destination';
import { openSpansOn } from '@daymark/core/places/hours';
import type { Place } from '@daymark/core/places/place';
import type { Sight } from '@daymark/core/places/venue';
import { type ClockTime, MINUTES_A_DAY, type Span, toClockTime } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';

import { notFound } from '../../http/apiError';

export function searchPlaces(atlas: Atlas, text: string): ReplyOf<typeof endpoints.searchPlaces> {
  const results = atlas.listSearchResults(text);
  return { places: results.map(({ place }) => place), area: findRouteArea(atlas, results) };
}

export function getDestination(atlas: Atlas, placeId: string): Destination {
  const guide = atlas.findGuide(placeId);
  if (!guide) throw notFound('guide');
  return toDestination(guide);
}

export function describePlace(atlas: Atlas, placeId: string): ReplyOf<typeof endpoints.getPlace> {
  const place = requirePlace(atlas, placeId);
  const guide = atlas.findGuide(place.id);
  if (!guide) return { ...place, areas: [], nearbyGuides: atlas.guidesNear(place) };
  const areas = guide.areas.map(({ aliases, ...area }) => area);
  return { ...place, climate: guide.climate, areas, nearbyGuides: [] };
}

export function listSights(
  atlas: Atlas,
  placeId: string,
  date?: CalendarDate,
): ReplyOf<typeof endpoints.listSights>['sights'] {
  const sights = atlas.findGuide(requirePlace(atlas, placeId).id)?.sights ?? [];
  if (!date) return sights;
  return sights.map((sight) => ({
    ...sight,
    open: openSpansOn(sight.hours, date).map(onTheClock),
  }));
}

/** The day trips of a place without a guide are the guided places nearby. */
export function listDayTripSights(atlas: Atlas, placeId: string): Sight[] {
  const place = requirePlace(atlas, placeId);
  const guide = atlas.findGuide(place.id);
  if (guide) return guide.dayTrips.flatMap(({ sights }) => sights);
  return atlas.guidesNear(place).flatMap(({ id, name }) =>
    (atlas.findGuide(id)?.sights ?? []).map((sight) => ({
      ...sight,
      areaId: id,
      areaName: name,
    })),
  );
}

function requirePlace(atlas: Atlas, placeId: string): Place {
  const place = atlas.findPlace(placeId);
  if (!place) throw notFound('place');
  return place;
}

function onTheClock([from, to]: Span): [ClockTime, ClockTime] {
  return [toClockTime(from), to >= MINUTES_A_DAY ? '24:00' : toClockTime(to)];
}
