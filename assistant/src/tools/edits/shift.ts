import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { toClockTime } from '@daymark/core/time/clock';
import { DAY } from '@daymark/planner/tuning';

import type { Draft, Outcome } from './draft/draft';
import type { Asked } from './editCall';
import { leastHarmful } from './fitting/leastHarmful';
import { move } from './move';
import { sayItem } from './wording/say';

/** What "earlier" or "later" is taken to mean, the likeliest first. */
const USUAL_SHIFTS = [60, 30, 15];

export function shift(
  draft: Draft,
  item: PlanItem,
  { direction, minutes }: Asked<'shift'>,
): Outcome {
  const starts = (minutes ? [minutes] : USUAL_SHIFTS)
    .map((amount) => startOf(item) + (direction === 'later' ? amount : -amount))
    .filter((start) => start >= DAY.smallHoursEnd && start < DAY.endsAt);
  return (
    leastHarmful(draft, starts, (start) => move(draft, item, { time: toClockTime(start) })) ?? {
      draft,
      text: `That would take ${sayItem(item)} out of its day. Tell me the day and time that you'd like`,
    }
  );
}
