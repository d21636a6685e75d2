import type { Vocabulary } from '../model/vocabulary';
import { phrases } from '../text/phrases';
import { isCapitalised, isWord } from '../text/tokens';
import { COUNTRIES, NATIONALITIES } from './countries';
import type { Cursor } from './cursor';
import { type Entity, nameTypeSchema } from './entity';
import { type Entry, type Gazetteer, isNameWord } from './gazetteer';
import { LEXICON } from './lexicon';

type Match = { entries: Entry[]; length: number };

const MOST_TOKENS = 14;
/** Words commoner than this need a capital or "the" before they are taken for a name. */
const COMMON_RANK = 8000;
/** Words commoner than this, such as "and" and "in", end part of a name. */
const FUNCTION_WORD_RANK = 150;
const JOINERS = new Set(phrases('of, the, de, du, des, di, del, della, dei, da, do, la, le, s'));
const INDEFINITE = phrases('a, an, some, any, another');
/** So many names start with these that they identify none. */
const NAME_PREFIXES = phrases(
  'mount, mont, monte, lake, saint, san, santa, sant, sao, port, cape, isle, villa',
);
const STAY_OWNERS = phrases('the, our, my, this');
const STAY_NOUNS = phrases('hotel, hostel, apartment, airbnb, accommodation, flat, lodging');
const STAY_PHRASES = phrases(
  'where we are staying, where i am staying, where we stay, the place we are staying, our place',
);

/** A name of the trip's, whole ("Musée d'Orsay") or in part ("the Orsay", "Sagrada"). */
export function findName(
  cursor: Cursor,
  gazetteer: Gazetteer,
  vocabulary: Vocabulary,
): Entity | undefined {
  if (!isNameWord(cursor.peek())) return undefined;
  const whole = matchWhole(cursor, gazetteer, vocabulary);
  const part = matchPart(cursor, gazetteer, vocabulary);
  const match = part && part.length > (whole?.length ?? 0) ? part : whole;
  if (!match) return undefined;

  const order = nameTypeSchema.options;
  const entries = match.entries.toSorted((a, b) => order.indexOf(a.type) - order.indexOf(b.type));
  const isArea =
    cursor.peek(-1) === 'in' &&
    !phrases(
      'fit, put, squeeze, pencil, slot, work, add, throw, sub, swap, time, longer, long, hour, hours, minutes, foot, interest, interested',
    ).includes(cursor.peek(-2));
  const first = (isArea ? entries.find(({ type }) => type === 'area') : undefined) ?? entries[0];
  cursor.at += match.length;
  const anchors = new Map(entries.map(({ anchor }) => [JSON.stringify(anchor), anchor]));
  return first && { type: first.type, anchors: [...anchors.values()] };
}

/** "Our hotel", "where we're staying". */
export function findStay(cursor: Cursor): Entity | undefined {
  const isBare = ['near', 'by', 'from', 'around', 'to'].includes(cursor.peek(-1));
  const isStay =
    (isBare ? cursor.take(['hotel']) : undefined) ??
    cursor.take(STAY_PHRASES) ??
    (cursor.take(STAY_OWNERS) && cursor.take(STAY_NOUNS));
  return isStay ? { type: 'stay', anchors: [{ is: 'stay' }] } : undefined;
}

export function findDish(cursor: Cursor, { dishes }: Gazetteer): Entity | undefined {
  return cursor.lookUp(dishes, 4) && { type: 'food' };
}

function matchWhole(
  cursor: Cursor,
  { byKey }: Gazetteer,
  vocabulary: Vocabulary,
): Match | undefined {
  const ahead = cursor.ahead(MOST_TOKENS);
  for (let length = ahead.length; length > 0; length--) {
    const words = ahead.slice(0, length).filter(isNameWord);
    const key = words.join('');
    const entries = isNameWord(ahead[length - 1] ?? '') ? byKey.get(key) : undefined;
    // Keys have no spaces, but "a Roma match" does not name a restaurant called Aroma.
    if (!entries || (words[0] === 'a' && !entries.some((entry) => entry.words.has('a')))) continue;
    const bearers = entries.filter(({ keys }) => keys[0] === key);
    const isOwnName = bearers.some(({ type }) => type === 'item' || type === 'here');
    const isEveryday = words.every(
      (word) =>
        vocabulary.familiar.has(word) &&
        !(COUNTRIES.has(word) && bearers.some(({ type }) => type === 'outing')),
    );
    // "A boat trip" is any boat trip, and "born" is no neighbourhood.
    const isAnyOne = INDEFINITE.includes(cursor.peek(-1)) && !hasCapital(cursor, 0);
    if (isEveryday && (isAnyOne || (length === 1 && !isOwnName && !isMarked(cursor, 0)))) continue;
    // One sight's own name outranks the same words as another's nickname.
    const isSight = ({ type }: Entry): boolean => type === 'item' || type === 'venue';
    return {
      entries: bearers.some(isSight)
        ? entries.filter((each) => !isSight(each) || bearers.includes(each))
        : entries,
      length,
    };
  }
  return undefined;
}

/** The longest run of words that all belong to one thing's names, one of which must be telling. */
function matchPart(
  cursor: Cursor,
  gazetteer: Gazetteer,
  vocabulary: Vocabulary,
): Match | undefined {
  const startsName =
    !JOINERS.has(cursor.peek()) &&
    (LEXICON.has(cursor.peek()) || vocabulary.rankOf(cursor.peek()) > FUNCTION_WORD_RANK);
  let entries = startsName ? (gazetteer.byWord.get(cursor.peek()) ?? []) : [];
  let best: Match | undefined;
  let isTold = false;
  for (let offset = 0; entries.length > 0 && isNameWord(cursor.peek(offset)); offset++) {
    const word = cursor.peek(offset);
    if (JOINERS.has(word)) continue;
    if (!LEXICON.has(word) && vocabulary.rankOf(word) <= FUNCTION_WORD_RANK) break;
    entries = entries.filter(({ words }) => words.has(word) || words.has(`${word}s`));
    isTold ||= isTelling(cursor, offset, gazetteer, vocabulary);
    const isUnheardOf = vocabulary.rankOf(word) === Infinity || hasCapital(cursor, offset);
    const usable = entries.filter(({ needsWholeName }) => !needsWholeName);
    const eateries = entries.filter(
      ({ type }) => isUnheardOf && (type === 'item' || type === 'venue'),
    );
    const found = usable.length > 0 ? usable : eateries;
    if (isTold && found.length > 0) best = { entries: found, length: offset + 1 };
  }
  return best;
}

function isTelling(
  cursor: Cursor,
  offset: number,
  gazetteer: Gazetteer,
  vocabulary: Vocabulary,
): boolean {
  const word = cursor.peek(offset);
  const isGeneric = [LEXICON, COUNTRIES, NATIONALITIES, gazetteer.dishes].some((table) =>
    table.has(word),
  );
  const isTheCity = gazetteer.byKey.get(word)?.some(({ type }) => type === 'here');
  if (isGeneric || isTheCity || NAME_PREFIXES.includes(word) || !isWord(word) || word.length < 3)
    return false;
  if (vocabulary.familiar.has(word)) return cursor.peek(-1) === 'the' && hasCapital(cursor, offset);
  return vocabulary.rankOf(word) > COMMON_RANK || isMarked(cursor, offset);
}

function isMarked(cursor: Cursor, offset: number): boolean {
  return ['the', 'that'].includes(cursor.peek(-1)) || hasCapital(cursor, offset);
}

/** A capital that is not there for the start of a sentence, or for shouting. */
function hasCapital({ tokens, at }: Cursor, offset: number): boolean {
  const token = tokens[at + offset];
  return (
    at + offset > 0 &&
    !['.', '?'].includes(tokens[at + offset - 1]?.word ?? '') &&
    token !== undefined &&
    isCapitalised(token) &&
    token.typed !== token.typed.toUpperCase()
  );
}
