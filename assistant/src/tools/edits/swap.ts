import type { PlanItem } from '@daymark/core/plan/item';

import { add } from './add';
import { dayOf, type Draft, type Outcome } from './draft/draft';
import type { Asked } from './editCall';
import { sayDate } from './wording/say';

export function swap(draft: Draft, item: PlanItem, { activity }: Asked<'swap'>): Outcome {
  const day = dayOf(draft, item);
  if (item.role === 'outing')
    return {
      draft,
      text: "The day trip can't do without that journey",
      choices: [`Cancel the day trip on ${sayDate(draft, day)}`],
    };
  return add(draft, { activity, when: { date: day.date }, replaced: item });
}
