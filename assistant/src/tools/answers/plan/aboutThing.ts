import { nearestTo } from '@daymark/core/geo/point';
import { durationOf, spanOf, startOf } from '@daymark/core/plan/item';
import { approachesOf, legBetween } from '@daymark/core/plan/legs';
import type { CalendarDate } from '@daymark/core/time/dates';
import { sumOf } from '@daymark/planner/collections';
import { midSentence } from '@daymark/planner/wording/phrases';

import type { Situation } from '../../../situation';
import { sayLeg } from '../../../wording/measures';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import { sayDuration, saySpan, sayTime } from '../../../wording/times';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { locate, locateStay, LOST_THING, type Thing } from '../context/locate';
import { type Visit, visitsWhere } from '../context/visits';
import { dateAt, sayWhen } from '../context/whereabouts';
import { coordinatesOf, mapSearchLink, webSearchLink } from '../links';
import { aboutPlace, aboutStay } from './aboutBase';
import { aboutVenue, type VenueQuestion } from './aboutVenue';
import { sayWhyVisit } from './reasons';
import { nameOf, sayBookingOf, sayItemAt } from './sayItems';

type Question = CallOf<'aboutThing'>['asks'];

const UNKNOWNS: Record<Exclude<VenueQuestion, 'what'>, string> = {
  hours: 'opening hours',
  price: 'prices',
  'book-ahead': 'booking details',
  children: 'advice on children',
  effort: 'access details',
};

export function aboutThing(situation: Situation, call: CallOf<'aboutThing'>): Said {
  const thing = locate(situation, call.thing, call.date);
  if (!thing) return { text: LOST_THING };
  if (thing.is === 'stay') return aboutStay(situation, thing, call.asks);
  if (thing.is === 'place') return aboutPlace(situation, thing, call.asks);

  const { venue, visit } = thing;
  const date = call.date ?? visit?.day.date ?? dateAt(situation, thing.locale.place);
  const booking = visit && sayBookingOf(situation, visit.item);
  if (booking && call.asks !== 'before' && call.asks !== 'after')
    return { text: sentences(booking) };

  const said = answer(situation, thing, call.asks, date);
  // The card offers Add to plan, so it comes with anything that the plan lacks.
  return venue && (!visit || call.asks === 'what')
    ? { ...said, places: [{ name: venue.name, venue, date }] }
    : said;
}

function answer(situation: Situation, thing: Thing, asks: Question, date: CalendarDate): Said {
  const { name, venue, visit, spot, locale } = thing;
  const visits = visitsTo(situation, thing);
  const absent = `${name} isn't in your plan`;
  switch (asks) {
    case 'when':
      return { text: sentences(sayVisitTimes(situation, thing, visits) || absent) };
    case 'how-long':
      return { text: sentences(sayLength(situation, thing, visits) || absent) };
    case 'where':
      return {
        text: sayWhere(situation, thing, date),
        links: spot && [mapSearchLink('Show on the map', coordinatesOf(spot))],
      };
    case 'before':
    case 'after': {
      const edge = asks === 'before' ? visits[0] : visits.at(-1);
      return { text: edge ? sayNeighbour(situation, edge, asks) : sentences(absent) };
    }
    case 'why':
      return {
        text: visit
          ? sayWhyVisit(situation, visit)
          : sentences(
              visits.length === 0 && `${absent}, but I can add it`,
              venue?.why ?? thing.area?.about,
            ),
      };
    default:
      if (venue) return { text: aboutVenue(situation, { ...thing, venue }, asks, date) };
      if (asks === 'what') return { text: sayUnlisted(situation, thing, visits) };
      return {
        text: `I have no ${UNKNOWNS[asks]} for ${visit ? nameOf(visit.item) : name}.`,
        links: [webSearchLink('Search the web', `${name} ${locale.place.name}`)],
      };
  }
}

function visitsTo(situation: Situation, { is, visit, area, outing, name }: Thing): Visit[] {
  if (is === 'hub')
    return visitsWhere(situation, ({ role, title }) => role === 'transfer' && title.includes(name));
  if (is !== 'area') return visit ? [visit] : [];
  const areas = outing?.areas ?? [area];
  return visitsWhere(
    situation,
    ({ kind, areaId }) =>
      ['sight', 'meal'].includes(kind) && areas.some((each) => each?.id === areaId),
  );
}

function sayVisitTimes(situation: Situation, { name, visit }: Thing, visits: Visit[]): Part {
  const { traveller } = situation;
  if (visit) {
    const { day, item } = visit;
    const times =
      durationOf(item) > 0
        ? `from ${saySpan(spanOf(item), traveller)}`
        : `at ${sayTime(startOf(item), traveller)}`;
    return `${nameOf(item)} is ${sayWhen(situation, day.date)}, ${times}`;
  }
  const days = [...new Set(visits.map(({ day }) => day))].map((day) => {
    const names = visits.filter((each) => each.day === day).map(({ item }) => nameOf(item));
    return `${sayWhen(situation, day.date)} (${sayList(names)})`;
  });
  return days.length > 0 && `Your plan takes you to ${name} ${sayList(days)}`;
}

function sayLength(situation: Situation, { name, venue, visit }: Thing, visits: Visit[]): Part {
  const usual = venue?.kind === 'sight' ? venue.minutes : undefined;
  const minutes = sumOf(visits, ({ item }) => durationOf(item));
  if (visits.length === 0)
    return (
      usual !== undefined && `Allow about ${sayDuration(usual)} for ${name}. It isn't in your plan`
    );
  if (!visit) return `You have ${sayDuration(minutes)} in all at ${name}`;
  if (minutes === 0) return `No length is set for ${sayItemAt(situation, visit.item)}`;
  return sentences(
    `You have ${sayDuration(minutes)} for ${nameOf(visit.item)}, from ${saySpan(spanOf(visit.item), situation.traveller)} ${sayWhen(situation, visit.day.date)}`,
    usual !== undefined && usual !== minutes && `A usual visit takes ${sayDuration(usual)}`,
  );
}

function sayWhere(situation: Situation, thing: Thing, date: CalendarDate): string {
  const { name, spot, venue, visit, outing, hub, locale } = thing;
  if (!spot)
    return sentences(
      `I have no position for ${visit ? nameOf(visit.item) : name}`,
      visit?.item.placeName && `The plan says only “${visit.item.placeName}”`,
    );
  const journey = (outing ?? hub)?.journey;
  if (journey)
    return sentences(
      `${name} is about ${sayLeg(journey)} from the centre of ${locale.place.name}`,
      journey.how,
    );

  const hotel = locateStay(situation, date);
  const [from, fromName] = hotel.caveat
    ? [locale.town.centre, `the centre of ${locale.place.name}`]
    : [hotel.spot, hotel.name];
  const areaName =
    thing.is === 'area' ? undefined : (venue?.areaName ?? nearestTo(spot, locale.town.areas)?.name);
  return sentences(
    `${name} is ${areaName ? `in ${midSentence(areaName)}, ` : ''}about ${sayLeg(legBetween(from, spot, situation.trip))} from ${fromName}`,
  );
}

function sayNeighbour(
  situation: Situation,
  { day, item }: Visit,
  side: 'before' | 'after',
): string {
  const index = day.items.indexOf(item);
  const others =
    side === 'after' ? day.items.slice(index + 1) : day.items.slice(0, index).reverse();
  const [neighbour] = others;
  const when = sayWhen(situation, day.date);
  if (!neighbour)
    return sentences(`${nameOf(item)} is the ${side === 'after' ? 'last' : 'first'} thing ${when}`);
  const leg = approachesOf(day.items, situation.trip)[index + 1];
  const sight = others.find(({ kind }) => kind === 'sight');
  return sentences(
    `${side} ${nameOf(item)} ${when} comes ${sayItemAt(situation, neighbour)}`,
    side === 'after' && leg && `It's ${sayLeg(leg)}`,
    sight &&
      sight !== neighbour &&
      `The ${side === 'after' ? 'next sight' : 'sight before'} is ${sayItemAt(situation, sight)}`,
  );
}

function sayUnlisted(situation: Situation, thing: Thing, visits: Visit[]): string {
  const { name, area, hub, visit } = thing;
  return sentences(
    area && `${name}: ${area.about}`,
    hub && `${name} is about ${sayLeg(hub.journey)} from the centre. ${hub.journey.how}`,
    sayVisitTimes(situation, thing, visits) || (!hub && `${area ? 'It' : name} isn't in your plan`),
    visit?.item.hint,
    visit?.item.notes && `Your note says “${visit.item.notes}”`,
  );
}
