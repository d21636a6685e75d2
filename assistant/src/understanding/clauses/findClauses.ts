import { editIntentSchema, type Intent, isEdit, isQuestion } from '../intents';
import type { Guess } from '../model/model';
import { phrases } from '../text/phrases';
import { isFragment } from './fragments';
import { isSelfCorrection } from './mentions';
import type { Message } from './message';
import type { Range } from './segments';
import { hasCommand, hasEditVerb, isInterrogative } from './stance';

/** A stretch that asks for one thing. A gapped one takes its verb from the clause before. */
export type Clause = { range: Range; guesses: Guess[]; isGapped?: boolean };

const LIKELY = 0.55;
const PROBABLE = 0.7;
const SURE = 0.85;
const CERTAIN = 0.95;
/** Past this, a message is a story or a paste, and is read as one. */
const MOST_SEGMENTS = 16;

const ITEM_EDITS = editIntentSchema.extract([
  'add',
  'swap',
  'remove',
  'move',
  'earlier',
  'later',
  'longer',
  'shorter',
  'length',
  'note',
  'closed',
]).options;
const DAY_EDITS = editIntentSchema.exclude(ITEM_EDITS).options;
const RESIZES: Intent[] = ['longer', 'shorter', 'length'];
/** Questions that are never the reason for an edit in the same message. */
const SEPARATE_QUESTIONS: Intent[] = [
  'weather',
  'packing',
  'visa',
  'plugs',
  'money',
  'phrases',
  'time-zone',
  'schedule',
];
/** These run over commas and "and" as a matter of course. */
const UNSPLIT: Intent[] = ['booking', 'note', 'plan-around', 'find-hotels', 'musing'];

const PLANNED = phrases('@item, @meal, @nth');
const SUBJECTS = [...PLANNED, ...phrases('@venue, @choice, @outing, @town, @kind, @food')];
const RETRACTIONS = phrases('never mind, actually never mind, just kidding, jk, ignore that');
const PRONOUNS = phrases('it, them, that, there');

/** One clause for each thing asked. Reasons, courtesies and asides stay with the request that they go with. */
export function findClauses(message: Message): Clause[] {
  const whole = { range: message.whole, guesses: message.guesses(message.whole) };
  const { segments } = message;
  if (
    segments.length < 2 ||
    segments.length > MOST_SEGMENTS ||
    message.chance(message.whole, UNSPLIT) > SURE
  )
    return [whole];

  const clauses = withGapping(message, rejoin(message, groupBySubject(message)));
  const edits = clauses.filter((clause) => asksForEdit(message, clause));
  if (edits.length === 0)
    return [
      findFinalCommand(message) ?? favourFinalQuestion(message, whole),
      ...furtherQuestions(message, whole),
    ];
  if (isRetracted(message))
    return [{ range: message.whole, guesses: [{ intent: 'keep', chance: 1 }] }];

  const asked = clauses.filter(
    (clause) =>
      edits.includes(clause) ||
      chanceOf(clause, ['keep']) > LIKELY ||
      isSeparateQuestion(message, clause.range),
  );
  if (asked.length > 1) return asked;
  return [{ range: message.whole, guesses: blend(whole.guesses, edits[0]?.guesses ?? []) }];
}

/** A question that ends a message says more about the intent than the story that leads up to it. */
function favourFinalQuestion(message: Message, whole: Clause): Clause {
  const range = message.segments.at(-1);
  if (!range || !isInterrogative(message.symbols(range))) return whole;
  const guesses = message.guesses(range);
  const [best] = guesses;
  const isSpecific =
    best &&
    best.chance > SURE &&
    isQuestion(best.intent) &&
    !['out-of-scope', 'abilities', 'identity', 'next'].includes(best.intent);
  const isEditLikely = chanceOf(whole, editIntentSchema.options) > LIKELY;
  return isSpecific && !isEditLikely ? { ...whole, guesses: blend(whole.guesses, guesses) } : whole;
}

/** The last segment of "no, that one stays, cancel the zoo", which the words before it would outweigh. */
function findFinalCommand(message: Message): Clause | undefined {
  const range = message.segments.at(-1);
  if (!range || message.chance(message.whole, ['keep', 'no', 'remark']) < LIKELY) return undefined;
  const isCommand =
    hasEditVerb(message.symbols(range).slice(0, 1)) && message.isAbout(range, PLANNED);
  const isNegated = message
    .symbols([0, range[0]])
    .some((word) => word === 'not' || word === 'never');
  return isCommand && !isNegated && message.chance(range, ITEM_EDITS) > SURE
    ? { range, guesses: message.guesses(range) }
    : undefined;
}

/** Among several, a clause is an edit only if it is plainly one. "We'll be full from breakfast" adds no breakfast. */
function asksForEdit(message: Message, clause: Clause): boolean {
  const [best, next] = clause.guesses;
  if (!best || !isEdit(best.intent)) return false;
  const symbols = message.symbols(clause.range);
  const isBareAdd =
    best.intent === 'add' &&
    !clause.isGapped &&
    !hasCommand(symbols) &&
    !symbols.includes('@venue') &&
    !symbols.includes('@time');
  const isOfThing = message.isAbout(clause.range, [...PLANNED, '@venue']);
  // Without a verb, a comment on a sight or a day is easily taken for a removal or a reshape.
  const mayBeComment =
    ['remove', ...DAY_EDITS].includes(best.intent) && !clause.isGapped && !hasEditVerb(symbols);
  if (mayBeComment) return best.chance > PROBABLE;
  return (
    best.chance + (isOfThing && next && isEdit(next.intent) ? next.chance : 0) >
    (isBareAdd ? CERTAIN : LIKELY)
  );
}

function chanceOf({ guesses }: Clause, intents: readonly Intent[]): number {
  return guesses.reduce(
    (sum, { intent, chance }) => sum + (intents.includes(intent) ? chance : 0),
    0,
  );
}

/** A new group starts at each segment with a subject of its own. */
function groupBySubject(message: Message): Range[] {
  const groups: Range[] = [];
  let isOpenToSubject = true;
  message.segments.forEach((segment, i) => {
    const group = groups.at(-1);
    const next = message.segments[i + 1];
    const isHeading = isHeadingOf(message, segment, next);
    const hasOwn =
      hasSubject(message, segment) ||
      (group !== undefined && isFurtherRequest(message, group, segment));
    if (!group || (!isOpenToSubject && (hasOwn || isHeading))) {
      groups.push([...segment]);
      isOpenToSubject = !hasOwn;
    } else {
      group[1] = segment[1];
      isOpenToSubject &&= !hasOwn;
    }
  });
  return groups;
}

/** The "make it shorter" of "move the zoo to Friday and make it shorter": a second request with no new subject. */
function isFurtherRequest(message: Message, group: Range, segment: Range): boolean {
  const [previous] = message.guesses(group);
  const [next] = message.guesses(segment);
  if (
    !previous ||
    !next ||
    !isEdit(previous.intent) ||
    Math.min(previous.chance, next.chance) < SURE
  )
    return false;
  if (!hasCommand(message.symbols(group))) return false;
  if (isSeparateQuestion(message, segment)) return true;
  if (RESIZES.includes(next.intent)) return previous.intent === 'move';
  return (
    message.chance(group, ITEM_EDITS) > SURE &&
    message.chance(segment, DAY_EDITS) > SURE &&
    message.symbols(segment).includes('@day')
  );
}

/** The "what's the weather like" of "drop the zoo, and what's the weather like". */
function isSeparateQuestion(message: Message, range: Range): boolean {
  return (
    message.chance(range, SEPARATE_QUESTIONS) > SURE && isInterrogative(message.symbols(range))
  );
}

/** The "on Friday" of "…, and on Friday, add the zoo". */
function isHeadingOf(message: Message, segment: Range, next: Range | undefined): boolean {
  const opensSentence = ['.', 'and', 'then', 'also', ';'].includes(
    message.terms[segment[0] - 1]?.symbol ?? '',
  );
  return (
    next !== undefined &&
    opensSentence &&
    isFragment(message.symbols(segment)) &&
    message.isAbout(next, SUBJECTS)
  );
}

function hasSubject(message: Message, segment: Range): boolean {
  if (message.isAbout(segment, SUBJECTS)) return true;
  const symbols = message.symbols(segment);
  // "That day" refers back to the previous segment, so it is not a new subject.
  const namesDay = message.terms
    .slice(...segment)
    .some(({ entity }) => entity?.type === 'day' && entity.offset !== 0);
  if (namesDay && message.chance(segment, [...DAY_EDITS, 'keep']) > LIKELY) return true;
  if (isFragment(symbols))
    return (
      symbols.includes('@day') &&
      symbols.includes('@time') &&
      message.symbols([0, segment[0]]).includes('@time')
    );
  return (
    !symbols.some((symbol) => PRONOUNS.includes(symbol)) &&
    message.chance(segment, ['add']) > SURE &&
    message.phrase(segment) !== undefined
  );
}

/** "Not the zoo. Put a park there" is one swap, and "the zoo first and the park after" one move. */
function rejoin(message: Message, groups: Range[]): Range[] {
  const joined: Range[] = [];
  for (const group of groups) {
    const previous = joined.at(-1);
    if (previous && isOneRequest(message, previous, group)) previous[1] = group[1];
    else joined.push(group);
  }
  return joined;
}

function isOneRequest(message: Message, first: Range, second: Range): boolean {
  const both: Range = [first[0], second[1]];
  const lastIndex = message.terms.findLastIndex(({ entity }, index) => entity && index < first[1]);
  const nextIndex = message.terms.findIndex(({ entity }, index) => entity && index >= second[0]);
  const hasSameType = message.terms[lastIndex]?.symbol === message.terms[nextIndex]?.symbol;
  if (
    hasSameType &&
    isFragment(message.symbols(second)) &&
    isSelfCorrection(message.symbols([lastIndex + 1, nextIndex]))
  )
    return true;

  const hasOwnTime = (range: Range): boolean =>
    message
      .symbols(range)
      .some((symbol) => ['@day', '@time', '@part', '@minutes'].includes(symbol));
  const isSwap =
    message.isAbout(first, PLANNED) !== message.isAbout(second, PLANNED) ||
    !message.isAbout(both, PLANNED);
  const newThings = message.symbols(both).filter((symbol) => symbol === '@venue').length;
  if (!message.isAbout(both, SUBJECTS) && message.chance(both, ['exchange']) > LIKELY) return true;
  // "She is only free on Tuesday, so move the zoo there": the day is the destination of the move.
  const isDestinationOf = (day: Range, move: Range): boolean =>
    hasOwnTime(day) &&
    !message.isAbout(day, SUBJECTS) &&
    message.isAbout(move, PLANNED) &&
    message.chance(move, ['remove', ...RESIZES]) < PROBABLE &&
    (!hasOwnTime(move) ||
      (!hasEditVerb(message.symbols(move)) &&
        message.chance(day, DAY_EDITS) < 1 - SURE &&
        !hasCommand(message.symbols(day)) &&
        day === second &&
        message.symbols(day).includes('is')));
  if (
    (isDestinationOf(first, second) || isDestinationOf(second, first)) &&
    message.chance(both, ['move']) > PROBABLE
  )
    return true;
  const keepsFirst = message.chance(first, ['shorter', 'longer', 'length', 'move']) > SURE;
  if (
    isSwap &&
    !keepsFirst &&
    newThings < 2 &&
    !hasOwnTime(message.isAbout(first, ['@venue']) ? both : second) &&
    message.chance(both, ['swap', 'closed']) > LIKELY
  )
    return true;
  const things = message.symbols(both).filter((symbol) => PLANNED.includes(symbol)).length;
  return things === 2 && !hasOwnTime(both) && message.chance(both, ['move', 'exchange']) > SURE;
}

function withGapping(message: Message, groups: Range[]): Clause[] {
  const clauses: Clause[] = [];
  const shapeOf = (range: Range): string[] =>
    message
      .symbols(range)
      .filter((symbol) => symbol.startsWith('@'))
      .map((symbol) => (SUBJECTS.includes(symbol) ? 'subject' : symbol));
  for (const range of groups) {
    const previous = clauses.at(-1);
    const symbols = message.symbols(range);
    const isGapped =
      previous !== undefined &&
      isFragment(symbols) &&
      shapeOf(range).every((type) => type === '@day' || shapeOf(previous.range).includes(type)) &&
      ['to', '@venue'].every(
        (symbol) => !symbols.includes(symbol) || message.symbols(previous.range).includes(symbol),
      ) &&
      (!symbols.includes('@day') ||
        symbols.includes('@meal') ||
        shapeOf(previous.range).includes('@day'));
    clauses.push(
      isGapped
        ? { range, guesses: previous.guesses, isGapped }
        : { range, guesses: message.guesses(range) },
    );
  }
  return clauses;
}

/** "…actually, never mind". */
function isRetracted(message: Message): boolean {
  const lastMention = message.terms.findLastIndex(({ entity }) => entity);
  const tail = message.segments.find(([from]) => from > lastMention);
  if (!tail || lastMention < 0) return false;
  const range: Range = [tail[0], message.terms.length];
  if (RETRACTIONS.includes(message.symbols(message.segments.at(-1) ?? range).join(' ')))
    return true;
  return (
    message.chance(range, ['no']) > SURE && message.chance(message.whole, ['keep', 'no']) > 1 - SURE
  );
}

/** The second question of "What's the weather like, and do I need a visa?". */
function furtherQuestions(message: Message, whole: Clause): Clause[] {
  const questions = message.segments
    .filter(
      ([from, to]) =>
        to - from > 2 &&
        (from === 0 || ['and', 'also', '?'].includes(message.terms[from - 1]?.symbol ?? '')),
    )
    .map((range) => ({ range, guesses: message.guesses(range) }))
    .filter(
      ({ guesses: [best] }) =>
        best &&
        best.chance > SURE &&
        isQuestion(best.intent) &&
        !['thanks', 'greeting', 'out-of-scope'].includes(best.intent),
    );
  const others = questions.filter(({ guesses }) => guesses[0]?.intent !== whole.guesses[0]?.intent);
  return others.length < questions.length ? others : [];
}

function blend(first: Guess[], second: Guess[]): Guess[] {
  const chances = new Map(second.map(({ intent, chance }) => [intent, chance]));
  return first
    .map(({ intent, chance }) => ({ intent, chance: (chance + (chances.get(intent) ?? 0)) / 2 }))
    .sort((a, b) => b.chance - a.chance);
}
