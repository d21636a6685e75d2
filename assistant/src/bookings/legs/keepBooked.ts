import { distanceKm } from '@daymark/core/geo/point';
import type { CalendarDate } from '@daymark/core/time/dates';

import { SAME_CITY_KM } from '../places/stop';
import type { GroupDates } from './dateGroups';
import type { Description } from './describeGroups';
import type { Group } from './scoreGroup';

/** A leg's own date is within this many words of its time. */
const DATE_WITHIN_WORDS = { field: 70, prose: 35 };

const CLEARLY_BETTER_POINTS = 2;

export type Candidate = { group: Group; dates: GroupDates; description: Description };

/** Places and times also turn up together in offers, opening hours and small talk. This leaves the legs. */
export function keepBooked(candidates: Candidate[], today: CalendarDate): Candidate[] {
  const dated = candidates.filter(hasOwnDate);
  const hasFullLegs = candidates.some(
    (each) =>
      each.group.arrive &&
      !isWeak(each.group) &&
      (hasOwnDate(each) || each.group.depart.role === 'depart'),
  );
  const hasLaterLegs = dated.some(({ dates: { date = '' } }) => date > today);

  const kept: Candidate[] = [];
  for (const candidate of candidates) {
    const { group, dates, description } = candidate;
    const { depart, arrive, route } = group;
    const isNamed = description.number !== undefined || depart.role === 'depart';
    const signs = [
      dates.date,
      arrive,
      description.number ?? description.carrier,
      description.reference,
    ];
    if (
      signs.filter(Boolean).length < 2 ||
      (depart.role === 'unlikely' && arrive?.role === 'unlikely' && depart.isInProse)
    )
      continue;
    if (
      isWeak(group) &&
      !description.number &&
      (!description.reference || description.doubtful.includes('reference'))
    )
      continue;
    if (
      group.isUnbelievable &&
      !isNamed &&
      dated.some((other) => other.group.arrive && !other.group.isUnbelievable)
    )
      continue;
    if (
      !arrive &&
      hasFullLegs &&
      !(hasOwnDate(candidate) && isNamed && depart.role !== 'unlikely' && route.km !== undefined)
    )
      continue;

    const isTimely = !hasLaterLegs || (dates.date ?? '') > today || (isNamed && !isWeak(group));
    const followsOn =
      !isWeak(group) && kept.slice(-2).some((earlier) => continues(earlier.group, group));
    const standsAlone = isNamed && !isWeak(group) && route.km !== undefined;
    if ((hasOwnDate(candidate) && isTimely) || followsOn || standsAlone) kept.push(candidate);
  }
  return kept.filter((candidate) => !kept.some((other) => isBetterCopy(other, candidate)));
}

function isBetterCopy(one: Candidate, other: Candidate): boolean {
  return (
    one.group.score > other.group.score + CLEARLY_BETTER_POINTS &&
    one.dates.date === other.dates.date &&
    one.group.depart.time.minutes === other.group.depart.time.minutes &&
    one.group.arrive?.time.minutes === other.group.arrive?.time.minutes &&
    one.group.route.from.terminal?.townName !== other.group.route.from.terminal?.townName
  );
}

function hasOwnDate({ group, dates: { wordsAway = Infinity } }: Candidate): boolean {
  return (
    wordsAway <=
    (isWeak(group) ? DATE_WITHIN_WORDS.prose / (group.arrive ? 2 : 1) : DATE_WITHIN_WORDS.field)
  );
}

function isWeak({ depart }: Group): boolean {
  return depart.role === 'unlikely' || (depart.role !== 'depart' && Boolean(depart.isInProse));
}

/** It starts where the earlier one ends, or spells out the journey that the earlier one sums up. */
function continues(earlier: Group, { from, depart, route }: Group): boolean {
  const [there, here] = [earlier.route.to.terminal, route.from.terminal];
  return (
    earlier.to.name === from.name ||
    earlier.depart.time.minutes === depart.time.minutes ||
    Boolean(there && here && distanceKm(there, here) < SAME_CITY_KM)
  );
}
