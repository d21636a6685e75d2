import { cueOf } from '../model/cues';
import type { Input } from '../model/features';
import { findPhrase, type Model } from '../model/model';
import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';
import type { Range } from './segments';

/** The threshold for a clause that asks to add something and names no known entity. */
const MIN_SCORE_IF_REQUIRED = -2.5;
const QUALIFIERS = phrases('@food, @kind, @nationality');
const OBJECT_MARKERS = phrases('for, with, in, into, to, do, add, try');
const LOOSE_ENDS = phrases(
  '@stay, the, a, an, some, my, our, to, in, on, at, for, and, of, up, it, with',
);

/** The words of a title, dish or note: the tagger's best run, grown to a whole noun phrase. */
export function phraseIn(
  inputs: Input[],
  { tagger, vocabulary }: Model,
  isRequired: boolean,
): Range | undefined {
  const symbolAt = (at: number): string => inputs[at]?.symbol ?? '';
  const isEvent = (at: number): boolean => cueOf(symbolAt(at)) === '#event';
  const isStrange = (at: number): boolean =>
    isWord(symbolAt(at)) && !vocabulary.familiar.has(symbolAt(at)) && !/ly$/.test(symbolAt(at));

  const isNewEvent = (at: number): boolean =>
    isEvent(at) && !['@item', '@venue', '@outing', 'the', 'our'].includes(symbolAt(at - 1));
  // The "arcade" of "swap the zoo for an arcade".
  const isUnknownObject = (at: number): boolean =>
    isStrange(at) &&
    ['a', 'an', 'some'].includes(symbolAt(at - 1)) &&
    OBJECT_MARKERS.includes(symbolAt(at - 2));
  const nounIndex = inputs.findIndex((_, at) => isNewEvent(at) || isUnknownObject(at));
  const found =
    findPhrase(tagger, inputs, 0) ??
    (nounIndex < 0 ? undefined : ([nounIndex, nounIndex + 1] as const)) ??
    (isRequired ? findPhrase(tagger, inputs, MIN_SCORE_IF_REQUIRED) : undefined);
  if (!found) return undefined;

  let [from, to] = found;
  while (isStrange(from - 1) || QUALIFIERS.includes(symbolAt(from - 1))) from -= 1;
  while (
    isStrange(to) ||
    isEvent(to) ||
    symbolAt(to) === '@food' ||
    (symbolAt(to) === 'of' && isEvent(to + 1)) ||
    (symbolAt(to) === 'with' && isStrange(to + 1))
  )
    to += 1;
  while (from < to && LOOSE_ENDS.includes(symbolAt(from))) from += 1;
  while (from < to && LOOSE_ENDS.includes(symbolAt(to - 1))) to -= 1;
  return from < to ? [from, to] : undefined;
}
