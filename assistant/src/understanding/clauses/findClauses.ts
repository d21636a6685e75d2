import { editIntentSchema, type Intent, isEdit, isQuestion } from '../intents';
import type { Guess } from '../model/model';
import { phrases } from '../text/phrases';
import { isFragment } from './fragments';
import type { Message } from './message';
import type { Range } from './segments';
import { hasCommand, hasEditVerb, isInterrogative } from './stance';

/** A stretch that asks for one thing. A gapped one takes its verb from the clause before. */
export type Clause = { range: Range; guesses: Guess[]; isGapped?: boolean };

const LIKELY = 0.55;
const PROBABLE = 0.7;
const SURE = 0.85;
const CERTAIN = 0.95;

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

/** One clause for each thing asked. Reasons, courtesies and asides stay with the request that they go with. */
export function findClauses(message: Message, splitThreshold: number): Clause[] {
  const whole = { range: message.whole, guesses: message.guesses(message.whole) };
  if (message.chance(message.whole, UNSPLIT) > SURE) return [whole];

  const ranges = message
    .findRequestRanges(splitThreshold)
    .flatMap((range) => splitOffQuestion(message, range));
  const clauses = withGapping(message, ranges);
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
      isUnsureEdit(message, clause) ||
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
  if (mayBeComment) return best.chance > (best.intent === 'remove' ? SURE : PROBABLE);
  return (
    best.chance + (isOfThing && next && isEdit(next.intent) ? next.chance : 0) >
    (isBareAdd ? CERTAIN : LIKELY)
  );
}

/** A clause that is some edit, though not clearly which, is asked about and never silently dropped. */
function isUnsureEdit(message: Message, clause: Clause): boolean {
  return chanceOf(clause, ITEM_EDITS) > SURE && message.isAbout(clause.range, ['@item', '@venue']);
}

function chanceOf({ guesses }: Clause, intents: readonly Intent[]): number {
  return guesses.reduce(
    (sum, { intent, chance }) => sum + (intents.includes(intent) ? chance : 0),
    0,
  );
}

/** The "what's the weather like" of "drop the zoo, and what's the weather like". */
function isSeparateQuestion(message: Message, range: Range): boolean {
  return (
    message.chance(range, SEPARATE_QUESTIONS) > SURE && isInterrogative(message.symbols(range))
  );
}

/** Cuts a closing question off a request. The splitter is trained on edits, and rarely finds these. */
function splitOffQuestion(message: Message, range: Range): Range[] {
  const [previous, last] = message.segmentsIn(range).slice(-2);
  return previous &&
    last &&
    isSeparateQuestion(message, last) &&
    hasEditVerb(message.symbols([range[0], previous[1]]))
    ? [[range[0], previous[1]], last]
    : [range];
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
