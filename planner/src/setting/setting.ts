import type { Atlas } from '@daymark/atlas/atlas';
import type { Spot } from '@daymark/core/geo/point';
import type { Sight } from '@daymark/core/places/venue';
import { everyDay, type Plan } from '@daymark/core/plan/day';
import { venueIdOf } from '@daymark/core/plan/item';
import { legBetween } from '@daymark/core/plan/legs';
import type { Surroundings } from '@daymark/core/plan/surroundings';
import { roundUpToFive } from '@daymark/core/time/clock';
import { type CalendarDate, listDates } from '@daymark/core/time/dates';
import {
  type AgeBand,
  isBigGroup,
  sightMinutesADay,
  youngestOf,
} from '@daymark/core/trips/capacity';

import type { Brief } from '../brief';
import { SLACK } from '../tuning';
import { createLocales, type Locale } from './locale';

export type Party = {
  youngest: AgeBand;
  hasYoungChildren: boolean;
  isBigGroup: boolean;
  sightMinutes: number;
};

/** One stop of the trip. Its days are counted from the trip's first, which is 0. */
export type Stop = { locale: Locale; firstDay: number; nights: number };

/** The brief, with everything looked up that the stages of planning share. */
export type Setting = {
  atlas: Atlas;
  brief: Brief;
  dates: CalendarDate[];
  party: Party;
  stops: [Stop, ...Stop[]];
  surroundings: Surroundings;
  /** When regenerating: the date of each venue in the last plan. */
  lastPlan: Map<string, CalendarDate>;
  /** It differs from one regeneration to the next, and is 0 for a first plan. */
  variation: number;
  /** The minutes to allow between two spots: the phone's estimate, with slack, on a five-minute mark. */
  travelMinutes: (from: Spot, to: Spot) => number;
};

export function createSetting(atlas: Atlas, brief: Brief, previous?: Plan): Setting {
  const stops = lookUpStops(atlas, brief);
  const venues = stops
    .flatMap(({ locale }) => [locale.town, ...locale.outings])
    .flatMap(({ sights, eateries }) => [...sights, ...eateries]);
  const surroundings: Surroundings = {
    stops: brief.stops,
    preferences: brief.preferences,
    venues: Object.fromEntries(venues.map((venue) => [venue.id, venue])),
  };
  const party = describeParty(brief);
  const lastVisits = (previous ? everyDay(previous) : []).flatMap(({ date, items }) =>
    items.map((item) => [venueIdOf(item) ?? item.title, date] as const),
  );
  return {
    atlas,
    brief,
    dates: listDates(brief.startDate, brief.endDate),
    party,
    stops,
    surroundings,
    lastPlan: new Map(lastVisits),
    variation: hashOf(lastVisits.join()),
    travelMinutes: createTravelTimer(surroundings, party),
  };
}

/** The stop where a day's night is spent, or the last stop on the day of leaving. */
export function stopOn({ stops }: Setting, dayIndex: number): Stop {
  return stops.findLast(({ firstDay }) => firstDay <= dayIndex) ?? stops[0];
}

export function findSight({ surroundings }: Setting, id?: string | null): Sight | undefined {
  const venue = id ? surroundings.venues[id] : undefined;
  return venue?.kind === 'sight' ? venue : undefined;
}

function lookUpStops(atlas: Atlas, brief: Brief): Setting['stops'] {
  const locales = createLocales(
    atlas,
    brief.stops.map(({ place }) => place),
  );
  let nextDay = 0;
  const [first, ...later] = brief.stops.flatMap(({ place, nights }): Stop | [] => {
    const locale = locales.get(place.id);
    nextDay += nights;
    return locale ? { locale, firstDay: nextDay - nights, nights } : [];
  });
  if (!first) throw new RangeError('A trip needs at least one stop');
  return [first, ...later];
}

function describeParty({ adults, children, preferences }: Brief): Party {
  const travellers = { adults, children, ...preferences };
  const youngest = youngestOf(travellers);
  return {
    youngest,
    hasYoungChildren: youngest === 'toddler' || youngest === 'child',
    isBigGroup: isBigGroup(travellers),
    sightMinutes: sightMinutesADay(travellers),
  };
}

function createTravelTimer(surroundings: Surroundings, party: Party): Setting['travelMinutes'] {
  const known = new Map<Spot, Map<Spot, number>>();
  const estimate = (from: Spot, to: Spot): number => {
    const { mode, minutes } = legBetween(from, to, surroundings);
    const slack = (mode === 'walk' ? 0 : SLACK.ride) + (party.isBigGroup ? SLACK.bigGroup : 0);
    return minutes === 0 ? 0 : roundUpToFive(minutes + slack);
  };
  return (from, to) => {
    let row = known.get(from);
    if (!row) known.set(from, (row = new Map<Spot, number>()));
    let minutes = row.get(to);
    if (minutes === undefined) row.set(to, (minutes = estimate(from, to)));
    return minutes;
  };
}

function hashOf(text: string): number {
  return [...text].reduce((hash, letter) => (Math.imul(hash, 31) + letter.charCodeAt(0)) >>> 0, 0);
}
