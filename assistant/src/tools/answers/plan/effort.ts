import type { Day } from '@daymark/core/plan/day';
import { durationOf, isTravel } from '@daymark/core/plan/item';
import { approachesOf, walkingKm } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import { bestOf, sumOf } from '@daymark/planner/collections';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { sayDistance } from '../../../wording/measures';
import { type Part, sayCount, sayList, sentences } from '../../../wording/sentences';
import { sayDuration } from '../../../wording/times';
import { sightsOn } from '../context/visits';
import { sayWhen } from '../context/whereabouts';
import { nameOf } from './sayItems';

const UNMEASURED = "I can't measure the walking, because these plans have no positions on the map.";

export function sayWalkingOn(situation: Situation, day: Day): string {
  const { trip, traveller } = situation;
  const legs = approachesOf(day.items, trip).flatMap((leg) => leg ?? []);
  if (legs.length === 0) return UNMEASURED;
  const walks = legs.filter(({ mode }) => mode === 'walk');
  const longest = bestOf(walks, ({ minutes }) => minutes);
  const when = sayWhen(situation, day.date);
  return sentences(
    longest
      ? `${when} you walk about ${sayDistance(walkingKm(day.items, trip), traveller)} between stops, plus whatever you cover at the sights`
      : `${when} you ride between all the stops, so the walking is at the sights themselves`,
    longest &&
      `The longest stretch is ${sayDuration(longest.minutes)}, after ${nameOf(longest.from)}`,
    sayHardWork(situation, [day]),
  );
}

export function sayWalking(situation: Situation): string {
  const { trip, traveller } = situation;
  const kmOn = ({ items }: Day): number => walkingKm(items, trip);
  const days = trip.days.filter(({ items }) => approachesOf(items, trip).some(Boolean));
  const most = bestOf(days, kmOn);
  if (!most) return UNMEASURED;
  if (days.length === 1) return sayWalkingOn(situation, most);
  return sentences(
    `You walk about ${sayDistance(sumOf(days, kmOn) / days.length, traveller)} a day between stops, plus whatever you cover at the sights`,
    `The most is ${sayDistance(kmOn(most), traveller)}, ${sayWhen(situation, most.date)}`,
    sayHardWork(situation, days),
  );
}

export function sayExtremeDay({ trip }: Situation, which: 'busiest' | 'lightest'): string {
  const load = ({ items }: Day): number =>
    sumOf(
      items.filter((item) => item.kind === 'sight' || isTravel(item)),
      durationOf,
    );
  const day = bestOf(trip.days, (each) => (which === 'busiest' ? load(each) : -load(each)));
  if (!day || trip.days.length === 1)
    return 'This trip has only one full day, so there is nothing to compare it with.';
  const sights = sightsOn(day);
  const travel = sumOf(day.items.filter(isTravel), durationOf);
  const parts = [
    sights.length > 0
      ? `${sayCount(sights.length, 'sight')} taking ${sayDuration(sumOf(sights, durationOf))}`
      : 'no sights',
    ...(travel > 0 ? [`${sayDuration(travel)} of travel`] : []),
  ];
  return sentences(
    `${sayDay(day.date)} is the ${which}, with ${sayList(parts)}`,
    sights.length > 0 && `That's ${sayList(sights.map(nameOf))}`,
  );
}

function sayHardWork({ trip }: Situation, days: Day[]): Part {
  const hard = days.flatMap(sightsOn).filter((item) => {
    const venue = venueOf(item, trip);
    return venue?.kind === 'sight' && venue.effort === 'hard';
  });
  return hard.length > 0 && `Expect hard going at ${sayList(hard.map(nameOf))}`;
}
