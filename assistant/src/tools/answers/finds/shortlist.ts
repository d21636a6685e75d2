import type { PlaceCard } from '@daymark/core/chat/message';
import type { Leg } from '@daymark/core/geo/travel';
import { earliestOpenStart, openSpansOn } from '@daymark/core/places/hours';
import type { Venue } from '@daymark/core/places/venue';
import { usableLight } from '@daymark/core/plan/conflicts';
import { legBetween } from '@daymark/core/plan/legs';
import { MINUTES_A_DAY } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Situation } from '../../../situation';
import { sayHours } from '../../../wording/hours';
import { sayLeg } from '../../../wording/measures';
import { bullets, lines, type Part, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import { dayOn, sayWhen } from '../context/whereabouts';
import { type Search, searchOnMap, SHORTEST_CALL_MINUTES } from './search';

const MOST_SHOWN = 3;

/** Merit is counted in minutes: how much further it is worth going. */
const SHUT_PENALTY = 30;
const ACROSS_TOWN_WEIGHT = 0.3;

/** Something asked for, and what to admit if nowhere has it. */
export type Wish<Kind extends Venue> = { holds: (venue: Kind) => boolean; otherwise?: string };

export type Brief<Kind extends Venue> = {
  venues: Kind[];
  /** The most important first. */
  wishes: (Wish<Kind> | false | undefined)[];
  merit: (venue: Kind) => number;
  /** Opens the list when every wish is met. */
  heading: string;
  mapQuery: string;
  footnote?: Part;
};

type Find = { venue: Venue; leg: Leg; openDate: CalendarDate | undefined };

/** The best few, as text and cards. A wish that nothing meets is dropped, and the reply says so. */
export function shortlist<Kind extends Venue>(
  situation: Situation,
  search: Search,
  brief: Brief<Kind>,
): Said {
  const { origin, isLocal, when } = search;
  const openDateOf = (venue: Venue): CalendarDate | undefined =>
    search.dates.find((date) => isOpenOn(situation, search, venue, date));
  const openThen = when !== '' && {
    holds: (venue: Venue) => openDateOf(venue) !== undefined,
    otherwise: `None that I know is usually open ${when}`,
  };
  const { venues, admissions } = narrow(brief.venues, [...brief.wishes, openThen]);

  const ranked = venues
    .map((venue) => {
      const leg = legBetween(origin.spot, venue, situation.trip);
      const openDate = openDateOf(venue);
      const cost = leg.minutes * (isLocal ? 1 : ACROSS_TOWN_WEIGHT) + (openDate ? 0 : SHUT_PENALTY);
      return { venue, leg, openDate, score: brief.merit(venue) - cost };
    })
    .sort((one, other) => other.score - one.score);
  // Somewhere that is shut just then earns a mention only by being the best of all.
  const isAnyOpen = ranked.some(({ openDate }) => openDate);
  const finds = ranked
    .filter(({ openDate }, index) => openDate || index === 0 || !isAnyOpen)
    .slice(0, MOST_SHOWN);

  const isWidened = isLocal && finds.every(({ leg }) => leg.mode !== 'walk');
  const opening =
    admissions.length > 0
      ? [...admissions, `The closest I can offer ${search.where}:`]
      : [
          isWidened
            ? `I have nothing to suggest within a short walk of ${origin.name}, so I looked further:`
            : `${brief.heading}:`,
        ];
  return {
    text: lines(
      sentences(isLocal && origin.caveat, ...opening),
      bullets(finds.map((find) => sayFind(situation, search, find))),
      brief.footnote,
    ),
    places: finds.map((find) => toCard(search, find)),
    links: isWidened || admissions.length > 0 ? [searchOnMap(search, brief.mapQuery)] : undefined,
  };
}

function narrow<Kind extends Venue>(
  all: Kind[],
  wishes: Brief<Kind>['wishes'],
): { venues: Kind[]; admissions: string[] } {
  const admissions: string[] = [];
  let venues = all;
  for (const { holds, otherwise } of wishes.flatMap((wish) => wish || [])) {
    if (venues.some(holds)) venues = venues.filter(holds);
    else if (otherwise) admissions.push(otherwise);
  }
  return { venues, admissions };
}

function isOpenOn(
  situation: Situation,
  { span }: Search,
  venue: Venue,
  date: CalendarDate,
): boolean {
  const open = openSpansOn(venue.hours, date);
  if (!span) return open.length > 0;
  const day = dayOn(situation, date);
  const [dawn, dusk] =
    day && venue.kind === 'sight' && venue.needsDaylight ? usableLight(day) : [0, Infinity];
  // "At 1 am" is met by an evening's hours that run past midnight.
  return [0, MINUTES_A_DAY].some((shift) => {
    const start = earliestOpenStart(open, Math.max(span[0] + shift, dawn), SHORTEST_CALL_MINUTES);
    return start !== undefined && start + SHORTEST_CALL_MINUTES <= Math.min(span[1] + shift, dusk);
  });
}

function sayFind(situation: Situation, search: Search, { venue, leg, openDate }: Find): string {
  const [date] = search.dates;
  const hours = sayHours(openSpansOn(venue.hours, date), situation.traveller);
  const about = sentences(
    venue.why,
    !openDate && `Mind the hours: it's usually ${hours} ${sayWhen(situation, date)}`,
  );
  return `${venue.name} (${search.isLocal ? sayLeg(leg) : venue.areaName}). ${about}`;
}

function toCard({ origin, isLocal, dates }: Search, { venue, leg, openDate }: Find): PlaceCard {
  const isFromHotel = origin.is === 'stay' && !origin.caveat;
  return {
    name: venue.name,
    venue,
    date: openDate ?? dates[0],
    distance: isLocal || isFromHotel ? { from: origin.name, ...leg } : undefined,
  };
}
