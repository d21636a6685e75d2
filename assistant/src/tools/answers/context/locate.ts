import type { Area, Hub } from '@daymark/atlas/guides/guide';
import type { Stay } from '@daymark/core/bookings/stay';
import { isLocated, nearestTo, type Spot } from '@daymark/core/geo/point';
import type { Venue } from '@daymark/core/places/venue';
import { type Day, findDay, findItem } from '@daymark/core/plan/day';
import { endOf, type PlanItem, startOf, venueIdOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { foldText } from '@daymark/core/text';
import type { CalendarDate } from '@daymark/core/time/dates';
import { type Locale, type Outing, spotIn } from '@daymark/planner/setting/locale';
import { midSentence } from '@daymark/planner/wording/phrases';

import type { Situation } from '../../../situation';
import type { Anchor } from '../../arguments';
import { baseOn } from './base';
import { localeOf } from './localeOf';
import { type Visit, visitsWhere } from './visits';
import { placeOn, usualDate } from './whereabouts';

/** An anchor, with all that is known of it. */
export type Thing = {
  is: Anchor['is'];
  name: string;
  locale: Locale;
  spot?: Spot;
  caveat?: string;
  visit?: Visit;
  venue?: Venue;
  area?: Area;
  /** The day trip that it is, or is part of. */
  outing?: Outing;
  hub?: Hub;
  stay?: Stay;
};

export const AIRPORT_REACH_KM = 120;

/** For this long after an item ends, they are taken to be still near it. */
const LINGERING_MINUTES = 90;

export const LOST_THING = "I can't find that in your plan or my guide. Which place do you mean?";

export function locate(
  situation: Situation,
  anchor: Anchor,
  date = usualDate(situation),
): Thing | undefined {
  const { atlas, trip } = situation;
  if (anchor.is === 'stay') return locateStay(situation, date);
  if (anchor.is === 'item') {
    const item = findItem(trip, anchor.itemId);
    const day = item && findDay(trip, item.dayId);
    return day && locateItem(situation, day, item);
  }
  if (anchor.is === 'place') {
    const place = atlas.findPlace(anchor.placeId);
    const locale = place && localeOf(situation, place);
    return locale && { is: 'place', name: locale.place.name, locale, spot: locale.town.centre };
  }
  for (const place of new Set([placeOn(situation, date), ...trip.places])) {
    const locale = localeOf(situation, place);
    const thing = locateIn(situation, locale, anchor, date);
    const isAnotherStop = trip.places.some(({ id }) => id === thing?.outing?.id);
    if (thing && !isAnotherStop) return { is: anchor.is, locale, ...thing };
  }
  return undefined;
}

export function locateStay(situation: Situation, date: CalendarDate): Thing & { spot: Spot } {
  const locale = localeOf(situation, placeOn(situation, date));
  return { is: 'stay', locale, ...baseOn(situation, locale, date) };
}

export function locateItem(situation: Situation, day: Day, item: PlanItem): Thing {
  const { trip } = situation;
  const spot = isLocated(item) ? item : undefined;
  // The morning of a moving day is spent in another town than its night.
  const place =
    (spot && !item.dayTrip && nearestTo(spot, trip.places)) || placeOn(situation, day.date);
  const locale = localeOf(situation, place);
  const venue = venueOf(item, trip);
  const outing = venue && item.dayTrip ? outingWith(locale, venue) : undefined;
  return {
    is: 'item',
    name: venue?.name ?? item.title,
    locale,
    spot,
    venue,
    outing,
    visit: { day, item },
  };
}

/** The last sight or meal that the plan has them at by then. */
export function whereThen(situation: Situation, day: Day, minute: number): Thing | undefined {
  const item = day.items.findLast(
    (each) => startOf(each) <= minute && (isLocated(each) || each.kind !== 'rest'),
  );
  const isStillThere =
    item && ['sight', 'meal'].includes(item.kind) && minute <= endOf(item) + LINGERING_MINUTES;
  return isStillThere ? locateItem(situation, day, item) : undefined;
}

function locateIn(
  situation: Situation,
  locale: Locale,
  anchor: Extract<Anchor, { is: 'venue' | 'area' | 'hub' }>,
  date: CalendarDate,
): Omit<Thing, 'is' | 'locale'> | undefined {
  const { town, outings } = locale;
  if (anchor.is === 'hub') return locateHub(situation, locale, anchor.name);
  if (anchor.is === 'area') {
    const outing = outings.find(({ id }) => id === anchor.areaId);
    const area = (outing ?? town).areas.find(({ id }) => id === anchor.areaId);
    if (outing) return { name: midSentence(outing.name), spot: outing.centre, outing, area };
    return area && { name: midSentence(area.name), spot: spotIn(town.areas, area), area };
  }
  const venue = [town, ...outings]
    .flatMap(({ sights, eateries }) => [...sights, ...eateries])
    .find(({ id }) => id === anchor.venueId);
  if (!venue) return undefined;
  const visits = visitsWhere(situation, (item) => venueIdOf(item) === venue.id);
  const visit = visits.find(({ day }) => day.date >= date) ?? visits[0];
  return { name: venue.name, spot: venue, venue, visit, outing: outingWith(locale, venue) };
}

function locateHub(
  { atlas }: Situation,
  { guide, place, town }: Locale,
  name: string,
): Omit<Thing, 'is' | 'locale'> | undefined {
  const isNamed = (...names: (string | null | undefined)[]): boolean =>
    names.some((each) => each && foldText(each) === foldText(name));
  const hub = guide?.hubs.find((each) => isNamed(each.name, each.code, ...each.aliases));
  if (hub)
    return { name: hub.name, spot: hub.kind === 'airport' ? hub : spotIn(town.areas, hub), hub };
  const airport = atlas
    .airportsNear(place, AIRPORT_REACH_KM)
    .find((each) => isNamed(each.name, each.code));
  return airport && { name: airport.name, spot: airport };
}

function outingWith({ town, outings }: Locale, { id }: Venue): Outing | undefined {
  const holds = ({ sights, eateries }: Locale['town']): boolean =>
    [...sights, ...eateries].some((venue) => venue.id === id);
  return holds(town) ? undefined : outings.find(holds);
}
