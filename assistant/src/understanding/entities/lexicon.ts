import type { Diet } from '@daymark/core/places/venue';

import type { PartOfDay } from '../../tools/arguments';
import { phrases, phraseTable } from '../text/phrases';
import { CURRENCIES } from './amounts';
import type { Cursor } from './cursor';
import type { Entity } from './entity';
import { KINDS } from './kinds';

const MOST_WORDS = 4;

const PARTS = phraseTable<PartOfDay>({
  morning: 'morning, mornings, sunrise',
  midday: 'lunchtime, middle of the day',
  afternoon: 'afternoon, afternoons, teatime',
  sunset: 'sunset, dusk, sundown, golden hour',
  evening: 'evening, evenings',
  night: 'night, nighttime, after dark',
});

const DIETS = phraseTable<Diet>({
  vegetarian:
    'vegetarian, vegetarians, veggie, veg, meat free, meatless, no meat, not eat meat, without meat',
  vegan: 'vegan, vegans, plant based, no animal products',
  'gluten-free':
    'gluten free, gluten, coeliac, celiac, coeliacs, celiacs, wheat free, not eat wheat',
  halal: 'halal, muslim, muslims',
  kosher: 'kosher',
});

const FOODS = `pizza, pizzeria, pasta, carbonara, sushi, ramen, noodle, udon, soba, tempura, yakitori, tonkatsu, gyoza, izakaya,
  dumpling, dim sum, curry, taco, burrito, burger, hamburger, steak, steakhouse, barbecue, bbq, grill, seafood, fish, oyster,
  fish and chips, tapas, paella, kebab, falafel, sandwich, bagel, crepe, pancake, waffle, salad, soup, pho, chicken, hot dog,
  street food, bistro, brasserie, trattoria, diner, deli, bakery, patisserie, croissant, pastry, cake, dessert, sweets, doughnut,
  chocolate, hot chocolate, gelato, gelateria, ice cream, coffee, coffee shop, espresso, cappuccino, cafe, tea, afternoon tea, matcha,
  wine, wine bar, beer, craft beer, cocktail, cocktail bar, sake, bar, rooftop bar, pub, drinks, aperitivo, breakfast, brunch, snack`;

const ERRANDS = `pharmacy, farmacy, chemist, drugstore, drug store, supermarket, grocery, grocery store, convenience store, corner shop, minimarket,
  atm, cash machine, cashpoint, post office, laundry, laundromat, launderette, dry cleaner, toilet, restroom, bathroom, loo, gym,
  petrol station, gas station, sim card, phone shop, barber, hairdresser, optician, liquor store, tourist office, newsagent`;

function plural(noun: string): string {
  if (/[^aeiou]y$/.test(noun)) return `${noun.slice(0, -1)}ies`;
  return /(ch|sh|s|x)$/.test(noun) ? `${noun}es` : `${noun}s`;
}

function entries(list: string, entityOf: (words: string) => Entity): [string, Entity][] {
  return phrases(list)
    .flatMap((noun) => [noun, plural(noun)])
    .map((words) => [words, entityOf(words)]);
}

/** The everyday words that stand for an entity on any trip. */
export const LEXICON = new Map<string, Entity>([
  ...KINDS.flatMap(([names, traits]) =>
    entries(names, (words) => ({ type: 'kind', kind: { words, ...traits }, isDefinite: false })),
  ),
  ...entries(FOODS, () => ({ type: 'food' })),
  ...entries(ERRANDS, () => ({ type: 'errand' })),
  ...entries('lunch, luncheon, midday meal', (words) => ({
    type: 'meal',
    meal: 'lunch',
    isEvery: words.endsWith('s'),
  })),
  ...entries('dinner, supper, evening meal, dine', (words) => ({
    type: 'meal',
    meal: 'dinner',
    isEvery: words.endsWith('s'),
  })),
  ...CURRENCIES.map((words): [string, Entity] => [words, { type: 'currency' }]),
  ...[...PARTS].map(([words, partOfDay]): [string, Entity] => [words, { type: 'part', partOfDay }]),
  ...[...DIETS].map(([words, diet]): [string, Entity] => [words, { type: 'diet', diet }]),
]);

const IDIOMS = phrases(
  'my cup of tea, our cup of tea, his cup of tea, her cup of tea, their cup of tea, my point of view, our point of view',
);
const DEFINITE = phrases('the, that, this, those, these, s, our, both');
const INDEFINITE = phrases(
  'a, an, some, any, another, of, for, with, to, more, nearest, best, closest',
);

export function findEverydayWord(cursor: Cursor): Entity | undefined {
  if (
    cursor.peek(-1) === 'of' &&
    IDIOMS.includes([-3, -2, -1, 0].map((offset) => cursor.peek(offset)).join(' '))
  )
    return undefined;
  const determiner = [-1, -2, -3]
    .map((offset) => cursor.peek(offset))
    .find((word) => DEFINITE.includes(word) || INDEFINITE.includes(word));
  const entity = cursor.lookUp(LEXICON, MOST_WORDS);
  return entity?.type === 'kind'
    ? { ...entity, isDefinite: DEFINITE.includes(determiner ?? '') }
    : entity;
}
