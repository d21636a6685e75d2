import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { EMPTY_DAY } from '../tuning';
import type { Candidate, Step } from './candidate';
import { chooseSteps } from './chooseSteps';
import type { Ration } from './ration';

export type ListCandidates = (stretches: Stretch[], ration: Ration) => Candidate[];

/**
 * The solver leaves a day without sights when each remaining one is closed or scores less than its
 * travel time. Those days are solved again: first with inflated scores, then with outline ideas.
 */
export function fillEmptyDays(
  setting: Setting,
  stretches: Stretch[],
  solvedSteps: Step[][],
  ration: Ration,
  listCandidates: ListCandidates,
): Step[][] {
  const stepsByStretch = new Map(
    stretches.map((stretch, index) => [stretch, solvedSteps[index] ?? []]),
  );

  for (const usesIdeas of [false, true]) {
    const emptyDays = stretches.filter((stretch) =>
      isEmptyDay(stretch, stepsByStretch.get(stretch) ?? []),
    );
    if (emptyDays.length === 0) break;

    const retryRation: Ration = {
      ...ration,
      isScarce: true,
      eagerness: EMPTY_DAY.scoreFactor,
      ideaDays: usesIdeas ? emptyDays : [],
    };
    const plannedIds = new Set(
      [...stepsByStretch.values()].flat().flatMap((step) => getVisitId(step) ?? []),
    );
    const candidates = listCandidates(emptyDays, retryRation).filter(
      (candidate) => !plannedIds.has(getVisitId(candidate) ?? ''),
    );
    const retrySteps = chooseSteps(setting, emptyDays, candidates, retryRation);
    emptyDays.forEach((stretch, index) => stepsByStretch.set(stretch, retrySteps[index] ?? []));
  }
  return [...stepsByStretch.values()];
}

/** A day that already has items is under repair, and its content is the caller's decision. */
function isEmptyDay(
  { day, ground, locale, sightMinutes, isUnsure }: Stretch,
  steps: Step[],
): boolean {
  return (
    day.items.length === 0 &&
    ground === locale.town &&
    !isUnsure &&
    sightMinutes >= EMPTY_DAY.minSightMinutes &&
    !steps.some(({ entry }) => entry.kind === 'sight')
  );
}

function getVisitId({ entry }: Pick<Step, 'entry'>): string | undefined {
  return entry.sightId ?? entry.id;
}
