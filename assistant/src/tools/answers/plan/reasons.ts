import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight, Venue } from '@daymark/core/places/venue';
import { type Day, everyDay } from '@daymark/core/plan/day';
import { endOf, startOf } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import { midSentence } from '@daymark/planner/wording/phrases';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { sayLeg } from '../../../wording/measures';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import { sayPart, spanOfPart } from '../context/partsOfDay';
import { sightsOn, type Visit } from '../context/visits';
import { nameOf } from './sayItems';

const TOP_FAME = 5;
const MOST_CLOSURES_NAMED = 2;

// The planner keeps no record of its choices, so these give only what can be read off the plan.

export function sayWhyDay(situation: Situation, day: Day): string {
  const sights = sightsOn(day).flatMap((item) => {
    const sight = venueOf(item, situation.trip);
    return sight?.kind === 'sight' ? { sight, visit: { day, item } } : [];
  });
  if (sights.length === 0) {
    return situation.atlas.findGuide(day.placeId)
      ? `${sayDay(day.date)} has none of my guide's sights, so there was nothing for me to weigh up.`
      : `I have no guide to ${day.placeName}, so ${sayDay(day.date)} is an outline built round daylight and local meal times.`;
  }
  const areas = [...new Set(sights.map(({ sight }) => midSentence(sight.areaName)))];
  return sentences(
    `${sayDay(day.date)} ${areas.length > 2 ? 'runs through' : 'keeps to'} ${sayList(areas)}, in an order that fits the opening hours with little travel`,
    sights.map(({ sight }) => sayClosures(situation, sight, day)).find(Boolean),
    sights.map(({ sight, visit }) => sayGoodTiming(sight, visit)).find(Boolean),
  );
}

export function sayWhyVisit(situation: Situation, visit: Visit): string {
  const { trip } = situation;
  const { day, item } = visit;
  const venue = venueOf(item, trip);
  if (item.origin === 'traveller')
    return sentences(`You added ${nameOf(item)} yourself`, venue?.why);
  if (!venue)
    return sentences(
      `${nameOf(item)} isn't from my guide: it's there to give the day its shape`,
      item.hint,
    );

  return sentences(
    `${venue.name}: ${venue.why}`,
    venue.kind === 'sight' && sayAppeal(situation, venue),
    sayHandiness(situation, visit),
    venue.kind === 'sight' && sayGoodTiming(venue, visit, 'It'),
    sayClosures(situation, venue, day, 'It'),
  );
}

function sayHandiness({ trip }: Situation, { day, item }: Visit): Part {
  const index = day.items.indexOf(item);
  const [inward, onward] = approachesOf(day.items, trip).slice(index);
  const next = day.items[index + 1];
  if (inward?.mode === 'walk')
    return `It's ${sayLeg(inward)} from ${inward.from.placeName || inward.from.title}, where you are just before`;
  return (
    next &&
    onward?.mode === 'walk' &&
    `It's ${sayLeg(onward)} from ${nameOf(next)}, which comes next`
  );
}

function sayAppeal({ trip }: Situation, { id, tags, fame }: Sight): Part {
  if (trip.pickedSights.includes(id)) return "It's one of your picks";
  const shared = tags.filter((tag) => trip.preferences.interests.includes(tag));
  if (shared.length > 0) return `It suits your interest in ${sayList(shared).replace('-', ' ')}`;
  return fame === TOP_FAME && "It's one of the sights that people come for";
}

function sayGoodTiming({ name, bestTime }: Sight, { day, item }: Visit, subject = name): Part {
  if (!bestTime) return undefined;
  const [from, to] = spanOfPart(bestTime, day);
  return (
    startOf(item) < to && endOf(item) > from && `${subject} is at its best ${sayPart(bestTime)}`
  );
}

function sayClosures(
  { trip }: Situation,
  { name, hours }: Venue,
  { placeId }: Day,
  subject = name,
): Part {
  const closed = everyDay(trip).filter(
    (day) => day.placeId === placeId && openSpansOn(hours, day.date).length === 0,
  );
  if (closed.length === 0) return undefined;
  const days =
    closed.length > MOST_CLOSURES_NAMED
      ? `${closed.length} of your days`
      : sayList(closed.map(({ date }) => sayDay(date)));
  return `${subject} is usually closed on ${days}`;
}
