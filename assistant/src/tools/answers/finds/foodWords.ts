import type { Dish } from '@daymark/atlas/guides/guide';
import type { Eatery } from '@daymark/core/places/venue';

import { stemsOf } from '../cues';

/** Words that come with a request for food and name none. */
const FILLER = new Set(
  stemsOf(
    `a an the some and or of with for to e de du la al alla good best great nice decent proper real authentic local
    traditional typical romantic quick food cuisine dish restaurant place spot joint shop house somewhere something eat
    meal bite breakfast lunch dinner supper snack drink glass cup bowl slice`,
  ),
);

/** Things that people ask for, and the cuisines under which a guide would list them. */
const SOLD_BY: [asked: string, cuisines: string][] = [
  ['coffee espresso cappuccino latte caffeine cafe', 'cafe coffee'],
  ['tea matcha', 'tea afternoon-tea'],
  ['brunch pancakes eggs', 'cafe diner'],
  ['croissant baguette bread pastry boulangerie bakery patisserie', 'bakery patisserie'],
  ['cake dessert pudding sweet macaron chocolate', 'patisserie sweets bakery ice-cream'],
  ['gelato gelateria icecream sorbet', 'ice-cream'],
  ['beer pint ale craft pub', 'pub beer beer-hall brewery izakaya'],
  ['bar', 'pub cocktails izakaya beer-hall'],
  ['cocktail aperitivo aperitif spritz nightcap', 'cocktails bar wine-bar'],
  ['sake', 'izakaya yakitori'],
  ['fish oyster shellfish lobster prawn mussel crab', 'seafood fish-and-chips'],
  ['sashimi', 'sushi'],
  ['noodle', 'ramen soba udon'],
  ['dumpling', 'gyoza dim-sum chinese'],
  ['curry', 'indian pakistani'],
  ['pasta spaghetti lasagne risotto trattoria', 'italian roman pasta'],
  ['italian', 'roman pizza pasta'],
  ['pizzeria', 'pizza'],
  ['spanish', 'tapas catalan paella basque'],
  ['tapas', 'small-plates'],
  ['crepe galette', 'creperie'],
  ['meat beef barbecue bbq steakhouse', 'steak grill'],
  ['hamburger', 'burgers diner'],
  ['taco burrito', 'mexican'],
  ['hummus shawarma kebab falafel', 'middle-eastern lebanese kebab'],
  ['sandwich picnic takeaway', 'sandwiches deli bakery'],
  ['asian', 'japanese chinese thai vietnamese korean'],
  ['michelin tasting gourmet', 'fine-dining kaiseki'],
];

export const PRICE_BANDS = { cheap: [1, 2], special: [3, 4] };

/** How surely a place has what one word asks for. */
const FIT = { listed: 3, mentioned: 2, likely: 1, none: 0 };

export function foodWordsIn(words: string): string[] {
  return stemsOf(words).filter((word) => !FILLER.has(word));
}

export function foodFit({ cuisines, name, aliases, why }: Eatery, word: string): number {
  if (stemsOf(cuisines.join(' ')).includes(word)) return FIT.listed;
  if (stemsOf([name, ...aliases, why].join(' ')).includes(word)) return FIT.mentioned;
  const isLikely = SOLD_BY.some(
    ([asked, sellers]) =>
      sellers.split(' ').some((seller) => cuisines.includes(seller)) &&
      stemsOf(asked).includes(word),
  );
  return isLikely ? FIT.likely : FIT.none;
}

export function dishNamed(dishes: Dish[], words: string[]): Dish | undefined {
  if (words.length === 0) return undefined;
  return dishes.find(({ name }) => words.every((word) => stemsOf(name).includes(word)));
}
