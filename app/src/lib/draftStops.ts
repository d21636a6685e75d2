import type { Place } from '@daymark/core/places/place';
import { planRoute, type RouteArea, type Stop } from '@daymark/core/places/route';
import { MAX_NIGHTS, MAX_NIGHTS_TO_PICK } from '@daymark/core/trips/limits';

import { addNights, limitNights, moveStop, sumNights, transferNights } from './stops';
import { getFixedDates, getStops, getTotalNights, type TripDraft } from './tripDraft';

const DEFAULT_STOP_NIGHTS = 2;
const DEFAULT_ROUTE_NIGHTS = 12;

type StopFields = Pick<TripDraft, 'place' | 'laterStops' | 'nights'>;

/** With fixed dates the stops share the trip's nights. Otherwise each one lengthens the trip. */
export function addStop(draft: TripDraft, place: Place): StopFields {
  const stops = getStops(draft);
  const equalShare = Math.max(1, Math.floor(getTotalNights(draft) / (stops.length + 1)));
  const nights = getFixedDates(draft) ? equalShare : DEFAULT_STOP_NIGHTS;
  return toStopFields(limitNights([...stops, { place, nights }], getMaxTotalNights(draft)));
}

/** A route that fills the draft's fixed dates or, without any, takes the nights that it needs. */
export function planDraftRoute(draft: TripDraft, area: RouteArea): Stop[] {
  if (!getFixedDates(draft)) return planRoute(area.stops, DEFAULT_ROUTE_NIGHTS);
  const totalNights = getTotalNights(draft);
  let route = planRoute(area.stops, totalNights);
  const spareNights = totalNights - sumNights(route);
  for (let night = 0; night < spareNights; night++)
    route = addNights(route, night % route.length, 1);
  return route;
}

export function removeStop(draft: TripDraft, index: number): StopFields {
  return toStopFields(getStops(draft).filter((_, stopIndex) => stopIndex !== index));
}

export function replaceStopPlace(draft: TripDraft, index: number, place: Place): StopFields {
  return toStopFields(
    getStops(draft).map((stop, stopIndex) => (stopIndex === index ? { ...stop, place } : stop)),
  );
}

export function reorderStop(draft: TripDraft, fromIndex: number, toIndex: number): StopFields {
  return toStopFields(moveStop(getStops(draft), fromIndex, toIndex));
}

/** `nightCount` is the number of nights to add, and may be negative. */
export function changeStopNights(draft: TripDraft, index: number, nightCount: number): StopFields {
  const applyChange = getFixedDates(draft) ? transferNights : addNights;
  return toStopFields(applyChange(getStops(draft), index, nightCount));
}

export function getMaxStopNights(draft: TripDraft, index: number): number {
  const otherStops = getStops(draft).filter((_, stopIndex) => stopIndex !== index);
  const reservedNights = getFixedDates(draft) ? otherStops.length : sumNights(otherStops);
  return getMaxTotalNights(draft) - reservedNights;
}

function getMaxTotalNights(draft: TripDraft): number {
  if (getFixedDates(draft)) return getTotalNights(draft);
  return draft.timing === 'flexible' ? MAX_NIGHTS_TO_PICK : MAX_NIGHTS;
}

export function toStopFields(stops: Stop[]): StopFields {
  const [firstStop, ...laterStops] = mergeRepeatedStops(stops);
  return { place: firstStop?.place ?? null, laterStops, nights: sumNights(stops) };
}

/** Consecutive stops at one place would plan a journey from that place to itself. */
function mergeRepeatedStops(stops: Stop[]): Stop[] {
  const merged: Stop[] = [];
  for (const stop of stops) {
    const previous = merged.at(-1);
    if (previous?.place.id === stop.place.id) previous.nights += stop.nights;
    else merged.push({ ...stop });
  }
  return merged;
}
