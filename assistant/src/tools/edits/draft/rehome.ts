import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { isHighlight } from '@daymark/planner/choosing/worth';
import { REPAIR } from '@daymark/planner/tuning';

import { TOLL } from '../fitting/costs';
import { fitFirmly, fitGently } from '../fitting/fitDay';
import { entrantsFor, likeliestDays, loadOf } from '../fitting/placeItem';
import { settle } from '../fitting/settle';
import { type Draft, openDays } from './draft';
import { journeysOf } from './grounds';
import { sightAt, without, worthAt } from './items';

/** So many sights are tried, each on so many days, and the very best with every means short of pushing out. */
const MOST_TRIED = { sights: 8, days: 4, firmly: 2 };
/** A day may run this far over the trip's pace rather than lose a highlight. */
const HIGHLIGHT_LEEWAY = 1.65;

/** Moves each displaced sight, the best first, to a day that can take it in without losing anything. */
export function rehome(draft: Draft): Draft {
  return draft.displaced
    .toSorted((one, other) => worthAt(draft, other) - worthAt(draft, one))
    .slice(0, MOST_TRIED.sights)
    .reduce((sofar, item, rank) => findHome(sofar, item, rank) ?? sofar, draft);
}

function findHome(draft: Draft, item: PlanItem, rank: number): Draft | undefined {
  const sight = sightAt(draft, item);
  if (!sight) return undefined;
  const leeway = isHighlight(sight) ? HIGHLIGHT_LEEWAY : REPAIR.leeway;
  const roomy = openDays(draft).filter((day) => {
    const { minutes, usual } = loadOf(draft, day);
    const isAvailable =
      day.id !== item.dayId && !draft.shapedDayIds.includes(day.id) && !journeysOf(day);
    return isAvailable && minutes + durationOf(item) <= usual * leeway;
  });

  const rest = without(draft, [item]);
  const days = likeliestDays(rest, item, roomy).slice(0, MOST_TRIED.days);
  const mostCost = worthAt(draft, item) + (isHighlight(sight) ? TOLL.bearable : 0);
  const by = (fit: typeof fitGently): Draft | undefined =>
    settle(
      ...days
        .map((day) => fit(rest, day.id, entrantsFor(rest, day, item)))
        .filter((found) => found && found.displaced.length === 0 && found.cost <= mostCost),
    );
  return (
    by(fitGently) ?? (isHighlight(sight) && rank < MOST_TRIED.firmly ? by(fitFirmly) : undefined)
  );
}
