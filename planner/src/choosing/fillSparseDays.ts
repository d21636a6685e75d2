import { sumOf } from '../collections';
import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { SPARSE_DAY } from '../tuning';
import type { Candidate, Step } from './candidate';
import { chooseSteps } from './chooseSteps';
import type { Ration } from './ration';

export type ListCandidates = (stretches: Stretch[], ration: Ration) => Candidate[];

/**
 * The solver leaves a day sparse or empty when each remaining sight is closed or scores less than
 * its travel time. Such days are solved again with inflated scores, and at last with outline ideas.
 */
export function fillSparseDays(
  setting: Setting,
  stretches: Stretch[],
  solvedSteps: Step[][],
  ration: Ration,
  listCandidates: ListCandidates,
): Step[][] {
  const stepsByStretch = new Map(
    stretches.map((stretch, index) => [stretch, solvedSteps[index] ?? []]),
  );

  for (const { maxFillRatio, scoreFactor, usesIdeas } of SPARSE_DAY.retries) {
    const sparseDays = stretches.filter((stretch) => {
      const visits = (stepsByStretch.get(stretch) ?? []).filter(
        ({ entry }) => entry.kind === 'sight',
      );
      const capacityMinutes = Math.min(stretch.sightMinutes, ration.minutesADay);
      const hasIdeas = visits.some(({ entry }) => !entry.sightId);
      return (
        canRefill(stretch) &&
        !hasIdeas &&
        sumOf(visits, getFullMinutes) <= maxFillRatio * capacityMinutes
      );
    });
    if (sparseDays.length === 0) break;

    for (const stretch of sparseDays) stepsByStretch.set(stretch, []);
    const plannedIds = new Set(
      [...stepsByStretch.values()].flat().flatMap((step) => getVisitId(step) ?? []),
    );
    const retryRation: Ration = {
      ...ration,
      isScarce: true,
      eagerness: scoreFactor,
      ideaDays: usesIdeas ? sparseDays : [],
    };
    const candidates = listCandidates(sparseDays, retryRation).filter(
      (candidate) => !plannedIds.has(getVisitId(candidate) ?? ''),
    );
    const retrySteps = chooseSteps(setting, sparseDays, candidates, retryRation);
    sparseDays.forEach((stretch, index) => stepsByStretch.set(stretch, retrySteps[index] ?? []));
  }
  return [...stepsByStretch.values()];
}

/** A day that already has items is under repair, and its content is the caller's decision. */
function canRefill({ day, ground, locale, sightMinutes, isUnsure }: Stretch): boolean {
  return (
    day.items.length === 0 &&
    ground === locale.town &&
    !isUnsure &&
    sightMinutes >= SPARSE_DAY.minSightMinutes
  );
}

/** A step holds only the part before lunch of a visit that takes all day. */
function getFullMinutes({ sight, minutes }: Step): number {
  return sight?.minutes ?? minutes;
}

function getVisitId({ entry }: Pick<Step, 'entry'>): string | undefined {
  return entry.sightId ?? entry.id;
}
