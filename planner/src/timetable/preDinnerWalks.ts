import type { SightCategory } from '@daymark/core/places/venue';
import { roundDownToFive } from '@daymark/core/time/clock';

import type { Candidate, Step } from '../choosing/candidate';
import { areAlike } from '../choosing/loads';
import type { Ration } from '../choosing/ration';
import { isHighlight } from '../choosing/worth';
import { sumOf } from '../collections';
import type { Setting } from '../setting/setting';
import { PAUSES, PRE_DINNER_WALK } from '../tuning';
import { neighboursOf } from './dining';
import { stepsOf, timeSteps, type Timetable } from './timeSteps';

const WALK_CATEGORIES: SightCategory[] = [
  'quarter',
  'square',
  'viewpoint',
  'park',
  'garden',
  'landmark',
  'beach',
];

type Insertion = { original: Timetable; updated: Timetable; candidate: Candidate; gain: number };

/**
 * Inserts one unused outdoor sight before dinner on each day that has a long gap there, so that the
 * gap becomes a rest and a walk. Insertions are applied greedily, highest gain first.
 */
export function addPreDinnerWalks(
  setting: Setting,
  timetables: Timetable[],
  candidates: Candidate[],
  ration: Ration,
): Timetable[] {
  const plannedSights = new Set(timetables.flatMap(stepsOf).map(({ sight }) => sight));
  const unusedWalks = new Set(
    candidates.filter((candidate) => isWalk(candidate) && !plannedSights.has(candidate.sight)),
  );
  const insertions = timetables
    // A lower limit marks a day that was lightened on purpose.
    .filter(({ stretch }) => stretch.sightMinutes >= ration.minutesADay)
    .flatMap((timetable) =>
      [...unusedWalks].flatMap((candidate) => listInsertions(setting, timetable, candidate)),
    )
    .sort((left, right) => right.gain - left.gain);

  const updates = new Map<Timetable, Timetable>();
  for (const { original, updated, candidate } of insertions) {
    if (updates.has(original) || !unusedWalks.has(candidate)) continue;
    updates.set(original, updated);
    unusedWalks.delete(candidate);
  }
  return timetables.map((timetable) => updates.get(timetable) ?? timetable);
}

/** An entry with a `dayId` is an existing plan item, whose duration must not change. */
function isWalk({ sight, entry }: Candidate): boolean {
  return (
    sight !== undefined &&
    entry.dayId === undefined &&
    WALK_CATEGORIES.includes(sight.category) &&
    sight.setting !== 'indoor' &&
    sight.effort !== 'hard' &&
    sight.price === 0 &&
    sight.bookAhead === 'no' &&
    sight.bestTime !== 'morning' &&
    sight.bestTime !== 'evening'
  );
}

/** Returns one insertion for each of the candidate's time windows that is feasible and has a positive gain. */
function listInsertions(setting: Setting, original: Timetable, candidate: Candidate): Insertion[] {
  const { stretch, timed } = original;
  const { sight } = candidate;
  const dinnerIndex = timed.findIndex(({ step }) => step.entry.meal === 'dinner');
  const dinner = timed[dinnerIndex];
  const previousSight = timed[dinnerIndex - 1]?.step.sight;
  if (!sight || !dinner || dinner.wait < PRE_DINNER_WALK.minGapMinutes) return [];
  if (previousSight && areAlike(previousSight, sight)) return [];

  const minutes = Math.min(sight.minutes, getSpareSightMinutes(original));
  if (minutes < sight.minutes * PRE_DINNER_WALK.minDurationRatio) return [];

  const { travelMinutes } = setting;
  const [previous, next] = neighboursOf(original, dinnerIndex);
  const detourMinutes =
    travelMinutes(previous, sight) + travelMinutes(sight, next) - travelMinutes(previous, next);
  const hasEveningStep = dinnerIndex < timed.length - 1;
  if (hasEveningStep && detourMinutes > PRE_DINNER_WALK.maxEveningDetourMinutes) return [];
  if (!isHighlight(sight) && detourMinutes > PAUSES.longestDetour) return [];

  const latestStart = dinner.start - dinner.step.leadMinutes - minutes;

  const windows = candidate.windowsIn(stretch).filter(({ searchBonus }) => !searchBonus);
  return windows.flatMap(({ earliest, latest, worth }) => {
    const start = Math.min(latest, latestStart);
    const gain =
      worth -
      detourMinutes * PRE_DINNER_WALK.detourCost -
      (latestStart - start) * PRE_DINNER_WALK.earlyStartCost;
    if (start < earliest || gain <= 0) return [];
    const step: Step = {
      ...candidate,
      minutes,
      windows: [{ earliest: start, latest: start, worth }],
    };
    const updated = timeSteps(setting, stretch, stepsOf(original).toSpliced(dinnerIndex, 0, step));
    return updated ? { original, updated, candidate, gain } : [];
  });
}

function getSpareSightMinutes(timetable: Timetable): number {
  const visits = stepsOf(timetable).filter(({ entry }) => entry.kind === 'sight');
  const { sightMinutes } = timetable.stretch;
  const maxMinutes = Math.min(
    sightMinutes * PRE_DINNER_WALK.capacityRatio,
    Math.max(sightMinutes, PRE_DINNER_WALK.maxDayMinutes),
  );
  return roundDownToFive(maxMinutes - sumOf(visits, ({ minutes }) => minutes));
}
