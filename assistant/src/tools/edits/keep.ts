import { dayAt, type Draft, type Outcome, withHold } from './draft/draft';
import type { Asked } from './editCall';

export function keep(draft: Draft, { itemIds, dates }: Asked<'keep'>): Outcome {
  const keptDayIds = [
    ...draft.keptDayIds,
    ...dates.flatMap((date) => dayAt(draft, date)?.id ?? []),
  ];
  const held = itemIds.reduce(
    (sofar, id) => withHold(sofar, id, { keepsLength: true, keepsTime: true }),
    draft,
  );
  return { draft: { ...held, keptDayIds }, text: '' };
}
