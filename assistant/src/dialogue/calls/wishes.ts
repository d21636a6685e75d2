import type { Diet } from '@daymark/core/places/venue';

import type { SightKind } from '../../tools/arguments';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';

const CHEAP =
  phrases(`cheap, cheaper, cheapest, cheaply, budget, inexpensive, affordable, bargain, not expensive, too expensive,
  less expensive, least expensive, too pricey, less pricey, too fancy, nothing fancy, less fancy, break the bank, low cost, lower price, lowest price, reasonably priced, broke, hostel, hostels`);
const SPECIAL =
  phrases(`fancy, fancier, special, romantic, splurge, splash, upscale, upmarket, posh, luxury, luxurious,
  fine dining, michelin, high end, celebrate, anniversary, nicer, elegant, tasting menu, classy`);
const CHILDREN = phrases(
  'kids, kid, children, child, toddler, toddlers, family friendly, teenagers, teens, year old, little ones',
);
const FREE = phrases(
  'something free, anything free, for free, free things, free stuff, free @kind, free attractions, free sights, free activities, costs nothing, free entry, is free to',
);
const INDOORS = phrases('inside, rainy, rains, raining, rain, wet, dry');

/** The price that was asked for most lately: a correction's words come first in a gist. */
export function priceAsked(request: Request): 'cheap' | 'special' | undefined {
  const position = (list: string[]): number =>
    Math.min(
      ...list.map((phrase) => ` ${request.gist} `.indexOf(` ${phrase} `)).filter((at) => at >= 0),
    );
  const [cheap, special] = [position(CHEAP), position(SPECIAL)];
  if (cheap === special) return undefined;
  return cheap < special ? 'cheap' : 'special';
}

export function foodAsked(request: Request): {
  words: string;
  diets: Diet[];
  price?: 'cheap' | 'special';
} {
  const named = foremost(
    mentionsOf(request, 'food', 'nationality').filter(
      ({ role }) => role !== 'instead' && role !== 'except',
    ),
  );
  const words = named.map((food) => food.words).join(' ') || (request.phrase ?? '');
  return {
    words,
    diets: [...new Set(mentionsOf(request, 'diet').map(({ diet }) => diet))],
    price: priceAsked(request),
  };
}

/** A kind of sight, narrowed by "for the kids", "free" or "if it rains". */
export function kindAsked(request: Request, named?: SightKind): SightKind | undefined {
  const setting = mentionsOf(request, 'kind').find(({ kind }) => kind.setting)?.kind.setting;
  const traits = [
    says(request, CHILDREN) && { words: 'something for children', isForChildren: true },
    says(request, FREE) && { words: 'something free', isFree: true },
    !named && says(request, INDOORS) && { words: 'something indoors', setting: 'indoor' as const },
    !named &&
      says(request, ['outside']) && { words: 'something outdoors', setting: 'outdoor' as const },
    setting && { words: `something ${setting}s`, setting },
  ].flatMap((trait) => trait || []);
  if (!named && traits.length === 0) return undefined;
  return [...traits, named].reduce<SightKind>((kind, trait) => ({ ...kind, ...trait }), {
    words: '',
    categories: [],
    tags: [],
  });
}
