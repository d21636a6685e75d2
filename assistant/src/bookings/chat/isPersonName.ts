import type { Phrase } from '../tokens/findPhrases';
import type { Scan } from '../tokens/scan';
import { means } from '../tokens/token';

const EARLIER_NAMES = String.raw`(?:(?:\p{L}+, )*\p{L}+ (?:and|&) )?$`;
const PERSON_PREFIX = new RegExp(
  String.raw`\b(?:with|meet|meeting|wife|husband|partner|friend|sister|brother|daughter) ${EARLIER_NAMES}`,
  'iu',
);
const FOR_PREFIX = new RegExp(String.raw`\bfor ${EARLIER_NAMES}`, 'iu');
const PERSON_SUFFIX = /^ (?:(?:and|&) (?:me|i|myself|us)|booked|bought|has|says)\b/i;

/** Whether the wording marks `phrase` as a person, as in "for Nancy and me", though a town has that name. */
export function isPersonName(phrase: Phrase, { text, phrases }: Scan): boolean {
  const { words, side, next } = phrase;
  const hasDestination = phrases.some((other) => other.side === 'to');
  const isInRoute = side !== undefined || means(next, 'to') || /[→>-]/.test(next?.lead ?? '');
  if (isInRoute || words.length > 1) return false;
  const prefix = text.slice(0, words[0]?.start);
  const suffix = text.slice(words.at(-1)?.end);
  return (
    PERSON_PREFIX.test(prefix) ||
    (hasDestination && (FOR_PREFIX.test(prefix) || PERSON_SUFFIX.test(suffix)))
  );
}
