import type { PlanItem } from '@daymark/core/plan/item';

import { cancelDayTrip } from './cancelDayTrip';
import { dayOf, type Draft, type Outcome, withUnwanted } from './draft/draft';
import { journeysOf } from './draft/grounds';
import { hasBegun, visitsIn, without } from './draft/items';
import { tidy } from './fitting/settle';
import { sayDate, sayItem } from './wording/say';

export function remove(draft: Draft, item: PlanItem): Outcome {
  const day = dayOf(draft, item);
  const [out] = journeysOf(day) ?? [];
  const [first, second] = visitsIn(day).filter(({ dayTrip }) => dayTrip);
  const endsOuting = item.role === 'outing' || (first === item && !second);
  if (out && !hasBegun(draft, out) && endsOuting) return cancelDayTrip(draft, day);
  return {
    draft: tidy(withUnwanted(without(draft, [item]), [item]), day.id),
    text: `${sayItem(item)} comes off ${sayDate(draft, day)}`,
  };
}
