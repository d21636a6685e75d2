import { capitalise } from '../../../wording/sentences';
import type { CallOf } from '../answerCall';
import { foodWordsIn } from './foodWords';

/** Endings that need "a" or "an". */
const COUNTED =
  /\b(meal|breakfast|lunch|dinner|snack|steakhouse|restaurant|place|caf[eé]|bakery|pub|bar|bistro|trattoria|pizzeria|croissant|burger|sandwich|bagel|kebab|pint|cocktail)$/i;
const NATIONALITY = /^(\w+(ian|can|ean|ese|[klnt]ish)|french|greek|thai|roman|catalan)$/i;

/** "cheap vegan ramen", "a special dinner" or "Thai food". */
export function sayFood({ words, serving, diets, price }: CallOf<'findFood'>): string {
  const named = foodWordsIn(words).length > 0 && words.trim().replace(/^with /i, 'somewhere with ');
  const food =
    named && NATIONALITY.test(named) ? `${capitalise(named)} food` : named || serving || 'meal';
  const phrase = [price, ...diets, food].filter(Boolean).join(' ');
  const isBareMeal = phrase === serving && serving !== 'snack';
  const isCounted = COUNTED.test(phrase) && !isBareMeal && !/^(an?|the|some) /i.test(food);
  return isCounted ? `${/^[aeiou]/i.test(phrase) ? 'an' : 'a'} ${phrase}` : phrase;
}
