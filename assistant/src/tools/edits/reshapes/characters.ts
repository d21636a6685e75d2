import type { Sight } from '@daymark/core/places/venue';
import type { PlanItem } from '@daymark/core/plan/item';
import { AMUSEMENTS, isHighlight } from '@daymark/planner/choosing/worth';

import { stemsOf } from '../../answers/cues';
import type { SightKind } from '../../arguments';
import { isOfKind } from '../../sightKinds';
import { soundsOutdoors } from '../choosing/ideas';
import { ANY_SIGHT, type Taste } from '../choosing/sights';
import type { Draft } from '../draft/draft';
import { sightAt, worthAt } from '../draft/items';
import type { Reshaping } from '../editCall';

/** How much more a child makes of a zoo or a funfair than of anything else that suits them, in minutes of travel. */
const TREAT_MERIT = 45;
const MOST_REPLACED_FOR_CHILDREN = 2;
const ON_FOOT: Sight['category'][] = ['quarter', 'hike', 'nature', 'park'];

export type CharacterWish = Exclude<
  Reshaping,
  { is: 'slower' | 'free' | `${string}-${'start' | 'finish' | 'night'}` }
>;

/** What a wish has against some sights, and what it would rather have. */
export type Character = {
  isAgainst: (item: PlanItem) => boolean;
  /** Which go, of each day's sights that are against it. Those come least valuable first. */
  choose: (against: PlanItem[][]) => PlanItem[];
  taste: Taste;
  /** What goes may still be seen on another day. */
  suitsOtherDays?: boolean;
  addsAnyway?: boolean;
  staysIn?: boolean;
  aim: string;
  already: string;
};

export function characterOf(draft: Draft, wish: CharacterWish): Character {
  const where =
    (holds: (sight: Sight) => boolean) =>
    (item: PlanItem): boolean => {
      const sight = sightAt(draft, item);
      return sight !== undefined && holds(sight);
    };
  // A highlight is given up only when the days have nothing lesser to give.
  const lesserFirst = (against: PlanItem[][]): PlanItem[] => {
    const lesser = against
      .flat()
      .filter(where((sight) => !isHighlight(sight) || sight.effort === 'hard'));
    return lesser.length > 0 ? lesser : leastValuable(draft, against).slice(0, 1);
  };
  if ('kind' in wish) return againstKind(draft, wish.kind, wish.is === 'none-of');
  switch (wish.is) {
    case 'rain':
      return {
        isAgainst: (item) =>
          item.sightId ? sightAt(draft, item)?.setting === 'outdoor' : soundsOutdoors(item.title),
        choose: (against) => against.flat(),
        taste: ({ setting }) => Number(setting === 'indoor'),
        suitsOtherDays: true,
        staysIn: true,
        aim: 'planned for rain, with the sights indoors',
        already: 'as much indoors as I can make it',
      };
    case 'children':
      return {
        isAgainst: where(({ children }) => children !== 'great'),
        choose: (against) =>
          against.flatMap((items) => {
            const dull = items.filter(where(({ children }) => children !== 'fine'));
            return dull.length > 0
              ? dull
              : items
                  .filter(where((sight) => !isHighlight(sight)))
                  .slice(0, MOST_REPLACED_FOR_CHILDREN);
          }),
        taste: ({ children, category, bestTime }) =>
          children === 'great' && bestTime !== 'evening'
            ? AMUSEMENTS.includes(category)
              ? TREAT_MERIT
              : 1
            : 0,
        suitsOtherDays: true,
        addsAnyway: true,
        aim: 'with more for children',
        already: 'as good for children as I can make it',
      };
    case 'less-walking': {
      const isTiring = ({ effort, category }: Sight): boolean =>
        effort !== 'easy' || ON_FOOT.includes(category);
      return {
        isAgainst: where(isTiring),
        choose: lesserFirst,
        taste: (sight) => Number(!isTiring(sight)),
        aim: 'with less time on your feet',
        already: 'as easy on the feet as I can make it',
      };
    }
    case 'cheaper':
      return {
        isAgainst: where(({ price }) => price > 0),
        choose: lesserFirst,
        taste: ({ price }) => Number(price === 0),
        aim: 'with fewer tickets to buy',
        already: 'as cheap as I can make it',
      };
    default:
      return {
        isAgainst: () => true,
        choose: (against) => against.flat(),
        taste: ANY_SIGHT,
        aim: 'done differently',
        already: 'all that I can offer',
      };
  }
}

function againstKind(draft: Draft, kind: SightKind, wantsNone: boolean): Character {
  const words = stemsOf(kind.words);
  const isCalledSo = (name: string): boolean =>
    words.length > 0 && words.every((word) => stemsOf(name).includes(word));
  const isSuch = (sight: Sight): boolean => isOfKind(sight, kind) || isCalledSo(sight.name);
  return {
    isAgainst: (item) => {
      const sight = sightAt(draft, item);
      return sight ? isSuch(sight) : isCalledSo(item.title);
    },
    choose: (against) => {
      const all = leastValuable(draft, against);
      return wantsNone ? all : all.slice(0, Math.ceil(all.length / 2));
    },
    taste: (sight) => Number(!isSuch(sight)),
    aim: `with ${wantsNone ? 'no' : kind.words.endsWith('s') ? 'fewer' : 'less in the way of'} ${kind.words}`,
    already: `as free of ${kind.words} as I can make it`,
  };
}

function leastValuable(draft: Draft, against: PlanItem[][]): PlanItem[] {
  return against.flat().sort((one, other) => worthAt(draft, one) - worthAt(draft, other));
}
