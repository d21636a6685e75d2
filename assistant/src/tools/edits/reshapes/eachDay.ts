import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { isHighlight } from '@daymark/planner/choosing/worth';

import { suggestSights, type Taste, visitTo } from '../choosing/sights';
import { dayOf, type Draft, withDisplaced, withUnwanted } from '../draft/draft';
import { sightAt, visitsIn, without } from '../draft/items';
import { TOLL } from '../fitting/costs';
import { fitGently } from '../fitting/fitDay';
import { entrantsFor } from '../fitting/placeItem';
import { settle } from '../fitting/settle';

const MOST_TRIED = 4;

/** A reshaped draft, with the days that changed, the visits that came in, and those that are given up. */
export type Reshaped = { draft: Draft; changed: Day[]; added: PlanItem[]; removed: PlanItem[] };

/** Reshapes days in turn. One for which `change` has no answer stays as it is. */
export function eachDay(
  start: Draft,
  days: Day[],
  change: (draft: Draft, day: Day) => Draft | undefined,
): Reshaped {
  const current = (draft: Draft, { id }: Day): Day => dayOf(draft, { dayId: id });
  const draft = days.reduce((sofar, day) => change(sofar, current(sofar, day)) ?? sofar, start);
  const changed = days.filter((day) => current(draft, day) !== day);
  const added = changed.flatMap((day) =>
    visitsIn(current(draft, day)).filter((item) => !day.items.some(({ id }) => id === item.id)),
  );
  return { draft, changed, added, removed: draft.unwanted.slice(start.unwanted.length) };
}

/** Takes visits off their day. The highlights among them are then found another, if one has room. */
export function setAside(draft: Draft, visits: PlanItem[]): Draft {
  const highlights = visits.filter((item) => {
    const sight = sightAt(draft, item);
    return sight && isHighlight(sight);
  });
  return withUnwanted(
    withDisplaced(without(draft, visits), highlights),
    visits.filter((item) => !highlights.includes(item)),
  );
}

/** The best few sights for a day, as the planner's own choices, which later edits are free to undo. */
export function candidatesFor(
  draft: Draft,
  day: Day,
  taste: Taste,
  replaced?: PlanItem,
): PlanItem[] {
  return suggestSights(draft, day, taste, replaced)
    .slice(0, MOST_TRIED)
    .map(({ sight }) => ({ ...visitTo(sight, day), origin: 'planner' }));
}

/** Adds the first of some visits that the day can take with little trouble. */
export function slipIn(
  draft: Draft,
  day: Day,
  visits: PlanItem[],
  replaced?: PlanItem,
): Draft | undefined {
  for (const visit of visits) {
    const fit = fitGently(
      draft,
      day.id,
      entrantsFor(draft, day, visit, replaced && startOf(replaced)),
    );
    const fuller = fit && fit.cost <= TOLL.bearable && settle(fit);
    if (fuller) return fuller;
  }
  return undefined;
}
