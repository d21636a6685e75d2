import type { Day } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { bestOf } from '@daymark/planner/collections';
import { DAY } from '@daymark/planner/tuning';
import { AFTERNOONS, EXTRAS, type Idea, MORNINGS } from '@daymark/planner/wording/ideas';

import { mentionsIn } from '../../answers/cues';
import { type Draft, itemsOf } from '../draft/draft';
import { journeysOf } from '../draft/grounds';
import { ownItem } from './ownItem';

/** Where the guide has nothing, the kind of thing to do that the plan has least of. */
export function ideaFor(
  draft: Draft,
  day: Day,
  replaced?: PlanItem,
  staysIn = false,
): PlanItem | undefined {
  if (journeysOf(day)) return undefined;
  const titleOf = ({ title }: Idea): string => title.replace('{town}', day.placeName);
  const usesIn = (items: PlanItem[], idea: Idea): number =>
    items.filter(({ title }) => title === titleOf(idea)).length;
  const isMorning = replaced && startOf(replaced) < DAY.noon && !staysIn;
  const ideas = (isMorning ? MORNINGS : replaced ? AFTERNOONS : [...EXTRAS, ...AFTERNOONS]).filter(
    (idea) =>
      !idea.needsDaylight &&
      !(staysIn && soundsOutdoors(idea.title)) &&
      usesIn([...day.items, ...draft.unwanted.filter(({ dayId }) => dayId === day.id)], idea) === 0,
  );
  const planned = itemsOf(draft);
  const idea = bestOf(ideas, (each) => -usesIn(planned, each));
  return (
    idea && {
      ...ownItem(titleOf(idea), 'sight', idea.minutes),
      origin: 'planner',
      placeName: day.placeName,
      hint: idea.hint,
    }
  );
}

/** An outline says nothing of roofs, so its words must. */
export function soundsOutdoors(title: string): boolean {
  return mentionsIn(title)(
    'walk, bike, park, sunset, streets, camera, district, buildings, twilight, aurora',
  );
}
