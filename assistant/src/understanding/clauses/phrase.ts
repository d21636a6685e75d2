import { cueOf } from '../model/cues';
import type { Input } from '../model/features';
import { findPhrase, type Model } from '../model/model';
import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';
import type { Range } from './segments';

const QUALIFIERS = phrases('@food, @kind, @nationality');
const LOOSE_ENDS = phrases('the, a, an, some, my, our, to, in, on, at, for, and, of, up, it, with');

/** The words of a title, dish or note: the tagger's best run, grown to a whole noun phrase. */
export function phraseIn(inputs: Input[], { tagger, vocabulary }: Model): Range | undefined {
  const symbolAt = (at: number): string => inputs[at]?.symbol ?? '';
  const isEvent = (at: number): boolean => cueOf(symbolAt(at)) === '#event';
  const isStrange = (at: number): boolean =>
    isWord(symbolAt(at)) && !vocabulary.familiar.has(symbolAt(at)) && !/ly$/.test(symbolAt(at));

  const event = inputs.findIndex(
    (_, at) =>
      isEvent(at) && !['@item', '@venue', '@outing', 'the', 'our'].includes(symbolAt(at - 1)),
  );
  const found =
    findPhrase(tagger, inputs) ?? (event < 0 ? undefined : ([event, event + 1] as const));
  if (!found) return undefined;

  let [from, to] = found;
  while (isStrange(from - 1) || QUALIFIERS.includes(symbolAt(from - 1))) from -= 1;
  while (isStrange(to) || isEvent(to) || (symbolAt(to) === 'with' && isStrange(to + 1))) to += 1;
  while (from < to && LOOSE_ENDS.includes(symbolAt(from))) from += 1;
  while (from < to && LOOSE_ENDS.includes(symbolAt(to - 1))) to -= 1;
  return from < to ? [from, to] : undefined;
}
