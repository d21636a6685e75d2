import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';

const SMALL_WORDS = new Set(
  phrases(
    'the, a, an, our, s, on, at, in, to, for, by, from, with, of, and, also, too, as, well, please, thanks, one, ok, then, same, likewise, ditto, that, better, works, maybe',
  ),
);

/** Nothing but mentions and small words, as in "and dinner on Friday": its verb is in what came before. */
export function isFragment(symbols: readonly string[]): boolean {
  return (
    symbols.some((symbol) => symbol.startsWith('@')) &&
    symbols.every((symbol) => !isWord(symbol) || SMALL_WORDS.has(symbol))
  );
}
