import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf, venueIdOf } from '@daymark/core/plan/item';

import type { Candidate } from '../choosing/candidate';
import { freshSupply } from '../choosing/freshSupply';
import type { Supply } from '../fillDays';
import type { Stretch } from '../frames/frame';
import type { OutingDays } from '../outings/outingDays';
import type { Ground } from '../setting/locale';
import { findSight, type Setting } from '../setting/setting';
import { isSubstance } from './itemKinds';
import type { Reframed } from './reframe';
import type { DayRequest, ReplanRequest } from './request';
import { standingCandidate, standingMeal } from './standingSteps';

export type OpenDay = Reframed & DayRequest;

/** The items of the days under repair, and of the guide's others only those that were asked for. */
export function repairSupply(
  setting: Setting,
  plan: Day[],
  openDays: OpenDay[],
  outings: OutingDays,
  { mustSee = [], leaveOut = [], searchEffort }: ReplanRequest,
): Supply {
  const items = plan.flatMap((day) => day.items);
  const fresh = freshSupply(setting, items);
  const taken = new Set([...leaveOut, ...items.map((item) => venueIdOf(item) ?? item.title)]);

  const takesNewSights = ({ day }: Stretch): boolean =>
    outings.has(day.id) !== day.items.some(({ role }) => role === 'outing') ||
    openDays.some((each) => each.dayId === day.id && each.takesNewSights);
  const whereWanted = (candidate: Candidate): Candidate =>
    mustSee.includes(candidate.entry.sightId ?? '')
      ? candidate
      : {
          ...candidate,
          windowsIn: (stretch) => (takesNewSights(stretch) ? candidate.windowsIn(stretch) : []),
        };

  const isRepeatedIdea = ({ entry }: Candidate): boolean =>
    !entry.sightId && taken.has(entry.title);

  const standingIn = (ground: Ground, stretches: Stretch[]): Candidate[] =>
    openDays.flatMap((open) =>
      open.day.items
        .filter((item) => isSubstance(item) && !(item.meal && item.origin === 'planner'))
        .filter((item) => !leaveOut.includes(item.sightId ?? ''))
        .filter((item) => liesIn(setting, ground, item, open, outings))
        .map((item) => standingCandidate(setting, item, stretches, open)),
    );

  return {
    candidates: (ground, stretches, ration) => [
      ...standingIn(ground, stretches),
      ...fresh
        .candidates(ground, stretches, ration)
        .filter(({ entry }) => !(entry.sightId && taken.has(entry.sightId)))
        .map((candidate) => (isRepeatedIdea(candidate) ? limitToEmptyDays(candidate) : candidate))
        .map(whereWanted),
    ],
    meal: (stretch, meal) => standingMeal(setting, stretch, meal),
    taken,
    searchEffort,
  };
}

/** A long stay uses up the outline's ideas, and a repeated one is better than an empty day. */
function limitToEmptyDays(candidate: Candidate): Candidate {
  return {
    ...candidate,
    windowsIn: (stretch) =>
      stretch.day.items.some(({ kind }) => kind === 'sight') ? [] : candidate.windowsIn(stretch),
  };
}

/** A sight lies where its guide says. Anything else lies wherever the travellers were at its time. */
function liesIn(
  setting: Setting,
  ground: Ground,
  item: PlanItem,
  { day, frame }: OpenDay,
  outings: OutingDays,
): boolean {
  const sight = findSight(setting, item.sightId);
  if (sight && item.origin === 'planner') return ground.sights.includes(sight);
  const start = startOf(item);
  const journeysBegun = day.items.filter(
    (each) => each.role === 'outing' && startOf(each) <= start,
  );
  const outing = journeysBegun.length === 1 ? outings.get(day.id) : undefined;
  if (outing) return outing === ground;
  const own = setting.brief.ownSights.find(({ id }) => id === item.sightId);
  if (own) return own.placeId === ground.id;
  if (item.origin === 'planner') return item.placeName === ground.name;
  const stretch = frame.stretches.find(({ span }) => start < span[1]) ?? frame.stretches.at(-1);
  return (stretch?.ground.id ?? day.placeId) === ground.id;
}
