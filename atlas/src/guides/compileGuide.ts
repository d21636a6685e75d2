import { type Hours, isAllDay } from '@daymark/core/places/hours';
import type { Eatery, Sight, SightCategory, Venue } from '@daymark/core/places/venue';
import { foldText } from '@daymark/core/text';
import { getCountryData, type TCountryCode } from 'countries-list';

import type { Guide } from './guide';
import type { GuideFile, WrittenEatery, WrittenSight } from './guideFile';

const DAYLIGHT_CATEGORIES: SightCategory[] = [
  'park',
  'garden',
  'nature',
  'hike',
  'beach',
  'ruins',
  'zoo',
];

type VenueFields = Omit<Pick<Sight, keyof Venue>, 'kind'>;

/** Turns a guide as it is written into the form that the rest of Daymark reads. */
export function compileGuide(guideId: string, file: GuideFile): Guide {
  const idOf = (name: string): string => `${guideId}:${foldText(name).replaceAll(' ', '-')}`;

  const toVenue = (venue: WrittenSight | WrittenEatery, areaName: string): VenueFields => ({
    id: idOf(venue.id ?? venue.name),
    name: venue.name,
    aliases: venue.aka,
    ...venue.at,
    areaId: idOf(areaName),
    areaName,
    hours: venue.hours,
    price: venue.price,
    bookAhead: venue.book,
    children: venue.kids,
    why: venue.why,
    tip: venue.tip,
  });

  const toSight = (sight: WrittenSight, areaName: string): Sight => ({
    kind: 'sight',
    ...toVenue(sight, areaName),
    hours: sight.everyDay ? sight.hours : withClosingDays(sight.hours, file.closingDays),
    category: sight.is,
    tags: sight.tags,
    fame: sight.fame,
    minutes: sight.minutes,
    bestTime: sight.best,
    setting: sight.setting,
    needsDaylight:
      sight.daylight ?? (sight.setting !== 'indoor' && DAYLIGHT_CATEGORIES.includes(sight.is)),
    effort: sight.effort,
    about: sight.about,
  });

  const toEatery = (eatery: WrittenEatery, areaName: string): Eatery => ({
    kind: 'eatery',
    ...toVenue(eatery, areaName),
    hours: withClosingDays(eatery.hours, file.closingDays),
    cuisines: eatery.cuisine,
    serves: eatery.serves,
    diets: eatery.diets,
  });

  const { advice, links, ...usualRide } = file.transport;
  return {
    place: {
      id: guideId,
      name: file.name,
      regionName: null,
      country: file.country,
      countryName: getCountryData(file.country as TCountryCode).name,
      ...file.at,
      timeZone: file.timeZone,
      guide: file.depth,
    },
    aliases: file.aka,
    region: file.region,
    categories: file.categories,
    rhythm: file.rhythm,
    tagline: file.tagline,
    expect: file.expect,
    highlights: file.highlights,
    bestMonths: file.bestMonths,
    nights: file.nights,
    climate: file.climate.highC.map((highC, month) => ({
      highC,
      lowC: file.climate.lowC[month] ?? highC,
      rainDays: file.climate.rainDays[month] ?? 0,
    })),
    transport: {
      ...usualRide,
      links: links.map(([one, other, mode, minutes]) => ({
        areaIds: [idOf(one), idOf(other)],
        mode,
        minutes,
      })),
      localModes: Object.fromEntries(file.dayTrips.map(({ name, around }) => [idOf(name), around])),
    },
    transportAdvice: advice,
    areas: file.areas.map(({ name, aka, at, stay, about }) => ({
      id: idOf(name),
      name,
      aliases: aka,
      ...at,
      isGoodBase: stay,
      about,
    })),
    hubs: file.hubs.map(({ is, name, aka, code, at, by, minutes, how }) => ({
      kind: is,
      name,
      aliases: aka,
      code,
      ...at,
      journey: { mode: by, minutes, how },
    })),
    dishes: file.dishes.map(({ for: course, ...dish }) => ({ ...dish, course })),
    sights: bestFirst(file.sights.map((sight) => toSight(sight, sight.area))),
    eateries: file.eateries.map((eatery) => toEatery(eatery, eatery.area)),
    dayTrips: file.dayTrips.map(({ name, aka, at, by, minutes, how, about, sights, eateries }) => ({
      id: idOf(name),
      name,
      aliases: aka,
      ...at,
      about,
      journey: { mode: by, minutes, how },
      sights: bestFirst(sights.map((sight) => toSight(sight, name))),
      eateries: eateries.map((eatery) => toEatery(eatery, name)),
    })),
  };
}

/** A street or a square has no door to shut on Christmas Day. */
function withClosingDays(hours: Hours, closingDays: Hours): Hours {
  const hasNoDoor = hours.every(({ spans }) => spans.some(isAllDay));
  return hasNoDoor ? hours : [...hours, ...closingDays];
}

/** Sights of equal fame keep the order in which they are written. */
function bestFirst(sights: Sight[]): Sight[] {
  return sights.toSorted((one, other) => other.fame - one.fame);
}
