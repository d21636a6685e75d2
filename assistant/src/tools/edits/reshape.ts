import type { Day } from '@daymark/core/plan/day';

import { type Draft, openDays, type Outcome } from './draft/draft';
import type { Asked, Reshaping } from './editCall';
import { changeCharacter } from './reshapes/character';
import { clearTime, startEarly } from './reshapes/hours';
import { fillUp, slowDown } from './reshapes/pace';
import { reduceCost } from './reshapes/reduceCost';

export function reshape(draft: Draft, { dates, reshaping }: Asked<'reshape'>): Outcome {
  const days = openDays(draft).filter(({ date }) => dates.includes(date));
  if (days.length === 0)
    return { draft, text: "That day is over or outside your trip, so I've left the plan as it is" };
  return reshapeDays(
    { ...draft, shapedDayIds: [...draft.shapedDayIds, ...days.map(({ id }) => id)] },
    days,
    reshaping,
  );
}

function reshapeDays(draft: Draft, days: Day[], reshaping: Reshaping): Outcome {
  switch (reshaping.is) {
    case 'slower':
      return slowDown(draft, days, reshaping.mostSights);
    case 'fuller':
      return fillUp(draft, days);
    case 'more-of':
      return fillUp(draft, days, reshaping.kind);
    case 'cheaper':
      return reduceCost(draft, days);
    case 'early-start':
      return startEarly(draft, days, reshaping.time);
    case 'late-start':
    case 'early-finish':
    case 'early-night':
    case 'free':
      return clearTime(draft, days, reshaping);
    default:
      return changeCharacter(draft, days, reshaping);
  }
}
