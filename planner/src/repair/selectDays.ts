import { durationOf, type PlanItem } from '@daymark/core/plan/item';

import { capacitiesOf, loadsOf } from '../choosing/loads';
import { sumOf } from '../collections';
import { spotOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { findSight, type Setting } from '../setting/setting';
import { REPAIR } from '../tuning';
import { isSubstance } from './itemKinds';
import type { OpenDay } from './repairSupply';
import type { ReplanRequest } from './request';
import { canKeepTime, standingCandidate } from './standingSteps';

/**
 * Selects the days that must change, and for each item that they may lose, the days likeliest to
 * receive it. This keeps the time of a repair independent of the length of the trip.
 */
export function selectDaysToSolve(
  setting: Setting,
  openDays: OpenDay[],
  { mustSee = [], leaveOut = [] }: ReplanRequest,
): OpenDay[] {
  if (mustSee.length + leaveOut.length > 0) return openDays;

  const affectedDays = openDays.filter(
    ({ fits, hasNewTravel, takesNewSights }) => !fits || hasNewTravel || takesNewSights,
  );
  const otherDays = openDays.filter(
    (open) => !affectedDays.includes(open) && !open.day.items.some(({ role }) => role === 'outing'),
  );
  const displacedItems = affectedDays.flatMap((open) => listDisplacedItems(setting, open));
  const dayCountPerItem = Math.ceil(REPAIR.targetDayCount / displacedItems.length);

  const selectedDays = new Set(affectedDays);
  for (const item of displacedItems) {
    const remainingDays = otherDays.filter((open) => !selectedDays.has(open));
    const targetDays = rankTargetDays(setting, item, remainingDays).slice(0, dayCountPerItem);
    for (const open of targetDays) selectedDays.add(open);
  }
  return openDays.filter((open) => selectedDays.has(open));
}

function listDisplacedItems(setting: Setting, { fits, day, frame }: OpenDay): PlanItem[] {
  if (fits) return [];
  return day.items.filter(
    (item) =>
      isSubstance(item) &&
      !item.meal &&
      !frame.stretches.some(
        (stretch) => isInGround(setting, stretch, item) && canKeepTime(setting, stretch, item),
      ),
  );
}

/** The days on which `item` can be done, the most suitable first. */
function rankTargetDays(setting: Setting, item: PlanItem, days: OpenDay[]): OpenDay[] {
  const { windowsIn } = standingCandidate(setting, item, []);
  return days
    .flatMap((open) =>
      open.frame.stretches
        .filter((stretch) => isInGround(setting, stretch, item) && windowsIn(stretch).length > 0)
        .map((stretch) => ({ open, score: scoreTarget(setting, item, stretch) })),
    )
    .sort((left, right) => right.score - left.score)
    .map(({ open }) => open);
}

function isInGround(setting: Setting, { ground }: Stretch, item: PlanItem): boolean {
  const sight = findSight(setting, item.sightId);
  return !sight || ground.sights.includes(sight);
}

/** The spare minutes of `stretch`, less the round trip from its nearest visit to `item`. */
function scoreTarget(setting: Setting, item: PlanItem, stretch: Stretch): number {
  const visits = stretch.day.items.filter(({ kind }) => kind === 'sight');
  const destination = spotOf(item) ?? stretch.from;
  const origins = [stretch.from, ...visits.flatMap((visit) => spotOf(visit) ?? [])];
  const travelMinutes = Math.min(
    ...origins.map((origin) => setting.travelMinutes(origin, destination)),
  );
  const penalty = exceedsVariety(setting, stretch, [...visits, item]) ? stretch.sightMinutes : 0;
  return stretch.sightMinutes - sumOf(visits, durationOf) - 2 * travelMinutes - penalty;
}

/** True if `visits` hold more of some kind of sight than one day may. */
function exceedsVariety(setting: Setting, stretch: Stretch, visits: PlanItem[]): boolean {
  const loads = visits.map((entry) =>
    loadsOf(
      { entry, sight: findSight(setting, entry.sightId), minutes: durationOf(entry) },
      stretch.sightMinutes,
    ),
  );
  return capacitiesOf(setting, stretch, { minutes: Infinity, highlights: Infinity }).some(
    (capacity, kindIndex) => sumOf(loads, (load) => load[kindIndex] ?? 0) > capacity,
  );
}
