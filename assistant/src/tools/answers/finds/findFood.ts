import type { Diet, Eatery } from '@daymark/core/places/venue';
import { everyItem } from '@daymark/core/plan/day';
import { bestOf, sumOf } from '@daymark/planner/collections';

import type { Situation } from '../../../situation';
import { type Part, sayList, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import { mentionsIn } from '../cues';
import { dishNamed, foodFit, foodWordsIn, PRICE_BANDS } from './foodWords';
import { sayFood } from './sayFood';
import { frameSearch, type Search, searchOnMap } from './search';
import { type Brief, shortlist } from './shortlist';

type Call = CallOf<'findFood'>;

/** In minutes that it is worth going further. */
const MERIT = {
  eachFit: 4,
  cheapest: 12,
  fullMeal: 12,
  localCooking: 10,
  partyDiet: 20,
  notForChildren: -25,
  alreadyPlanned: -10,
};

export function findFood(situation: Situation, call: Call): Said {
  const { serving, diets, exceptVenueIds = [] } = call;
  const search = frameSearch(
    situation,
    call,
    serving === 'lunch' || serving === 'dinner' ? serving : undefined,
  );
  const wanted = sayFood(call);
  // A diet is never widened: a near miss is no use to someone who cannot eat there.
  const suitable = search.ground.eateries.filter(
    (eatery) => eatery.id !== search.origin.venue?.id && caters(eatery, diets),
  );
  const venues = suitable.filter(({ id }) => !exceptVenueIds.includes(id));
  if (venues.length === 0) {
    const lack = `I know of nowhere ${suitable.length > 0 ? 'else ' : ''}for ${wanted} in ${search.ground.name}`;
    const isUnguided = search.ground.eateries.length === 0;
    return {
      text: sentences(
        isUnguided
          ? `I have no guide to eating in ${search.ground.name}, and I won't make places up`
          : lack,
        `A map search will show what there is ${search.where}`,
      ),
      links: [searchOnMap(search, mapQueryOf(call))],
    };
  }
  return shortlist(situation, search, {
    venues,
    wishes: wishesOf(call, search),
    merit: meritOf(situation, call, search),
    heading: `${`For ${wanted} ${search.where} ${search.when}`.trim()}, try`,
    mapQuery: mapQueryOf(call),
    footnote: dietWarning(diets) || dishesToTry(call, search),
  });
}

function wishesOf(call: Call, { ground }: Search): Brief<Eatery>['wishes'] {
  const { serving, price, exceptVenueIds } = call;
  const words = foodWordsIn(call.words);
  const isEither = mentionsIn(call.words)('or');
  const none = exceptVenueIds?.length ? 'no other match' : 'no match';
  return [
    words.length > 0 && {
      holds: (eatery) => words[isEither ? 'some' : 'every']((word) => foodFit(eatery, word) > 0),
      otherwise: `My ${ground.name} guide has ${none} for ${sayFood({ ...call, price: undefined })}`,
    },
    { holds: (eatery) => words.some((word) => foodFit(eatery, word) > 0) },
    serving && {
      holds: ({ serves }) => serves.includes(serving),
      otherwise: `None that I know is listed for ${serving === 'snack' ? 'snacks' : serving}`,
    },
    price && {
      holds: (eatery) => PRICE_BANDS[price].includes(eatery.price),
      otherwise: `None that I know is ${price === 'cheap' ? 'cheap' : 'a place for a big occasion'}`,
    },
  ];
}

function meritOf(
  { trip }: Situation,
  call: Call,
  { ground, origin }: Search,
): (eatery: Eatery) => number {
  const words = foodWordsIn(call.words);
  const isOpenEnded = words.length === 0 && !call.serving;
  const wantsLocal =
    mentionsIn(call.words)('local, traditional, authentic, typical') ||
    dishNamed(origin.locale.guide?.dishes ?? [], words);
  const cuisines = ground.eateries.flatMap((eatery) => eatery.cuisines[0] ?? []);
  const localCuisine =
    wantsLocal && bestOf(cuisines, (cuisine) => cuisines.filter((each) => each === cuisine).length);
  const plannedIds = new Set(everyItem(trip).map(({ eateryId }) => eateryId));

  return (eatery) => {
    const reasons: [holds: unknown, merit: number][] = [
      [call.price === 'cheap' && eatery.price <= 1, MERIT.cheapest],
      [
        isOpenEnded && eatery.serves.some((each) => each === 'lunch' || each === 'dinner'),
        MERIT.fullMeal,
      ],
      [localCuisine && eatery.cuisines.includes(localCuisine), MERIT.localCooking],
      [caters(eatery, trip.preferences.diets), MERIT.partyDiet],
      [trip.children > 0 && eatery.children === 'no', MERIT.notForChildren],
      [plannedIds.has(eatery.id), MERIT.alreadyPlanned],
    ];
    return (
      sumOf(reasons, ([holds, merit]) => (holds ? merit : 0)) +
      sumOf(words, (word) => foodFit(eatery, word) * MERIT.eachFit)
    );
  };
}

function caters(eatery: Pick<Eatery, 'diets'>, diets: Diet[]): boolean {
  return diets.every(
    (diet) =>
      eatery.diets.includes(diet) || (diet === 'vegetarian' && eatery.diets.includes('vegan')),
  );
}

function mapQueryOf({ words, serving, diets }: Call): string {
  return [...diets, words.trim() || serving || 'restaurants'].join(' ');
}

function dietWarning(diets: Diet[]): Part {
  if (diets.includes('gluten-free'))
    return "I can't vouch for cross-contamination, so tell the staff before you order.";
  return (
    diets.some((diet) => diet === 'halal' || diet === 'kosher') &&
    'Certification can change, so ask when you go.'
  );
}

function dishesToTry(call: Call, { origin, isLocal }: Search): Part {
  if (isLocal || call.serving || foodWordsIn(call.words).length > 0) return undefined;
  const dishes = (origin.locale.guide?.dishes ?? []).filter(
    (dish) => dish.course !== 'drink' && caters(dish, call.diets),
  );
  return (
    dishes.length > 0 &&
    `Local things to try: ${sayList(dishes.slice(0, 3).map(({ name }) => name))}.`
  );
}
