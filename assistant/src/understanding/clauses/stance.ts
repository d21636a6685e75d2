import { type Intent, isEdit } from '../intents';
import { cueOf } from '../model/cues';
import { type Guess, reweigh } from '../model/model';
import { phrases } from '../text/phrases';

/** What is left of an edit's chance when the grammar says that it was not asked for. */
const NOT_ASKED = 0.004;
const COMMANDED = 3;
const MIN_FALLBACK_CHANCE = 0.01;
const REACH_OF_NEGATION = 5;

const VERBS = new Map<string | undefined, Intent[]>([
  ['#remove', ['remove', 'cancel-day-trip']],
  ['#add', ['add']],
  ['#put', []],
  ['#booked', ['booking']],
  ['#move', ['move', 'earlier', 'later']],
  ['#swap', ['swap', 'exchange']],
]);

const ASKS =
  phrases(`did, does, do we, do i, do you, have we, have you, has, is, are, am, was, were, will we, should we, should i,
  what, when, where, which, who, why, how, anything on, anything planned, tell me`);
/** Questions in form only. */
const SUGGESTS =
  phrases(`how about, what about, why not, why do not, what do you say, is it possible, is possible, is better, is too, is not,
  is it ok, is it alright, is there any, is there a way, is there room, is there time, is there space, is there a chance, are you able, are we able,
  do you think you, do you mind, when you, where you, who needs, who wants, are you trying, is that all, is that it, how could you`);
const NARRATORS = phrases(
  'he, she, they, friend, friends, sister, brother, parents, colleague, neighbour, cousin, who',
);
/** Before a verb, these mark an edit that was considered and not chosen. */
const ABANDONED =
  phrases(`was going to, were going to, was about to, were about to, nearly, almost, toy with, toyed with,
  thought about, thought of, i considered, we considered, considering, was tempted to, were tempted to, nobody is, no one is, nobody said, would have,
  not saying, not asking, not telling, hold off, refrain from, decided against, no point`);
const REPORTS = phrases('said, says, saying, told, tells, suggested, suggests, thinks, reckons');
const REJECTIONS = phrases('no, nope, nah, wrong, disagree, nonsense');
const IMPERATIVES = phrases(
  'fix, please, change, make, do, get, just, give, set, sort, go, book, lighten, fill, can, could, let, find, if, pick, more, less',
);

/** The classifier sees "remove" and a sight. This sees "did you remove", "never remove" and "he says remove, but no". */
export function weighByStance(guesses: Guess[], segments: string[][]): Guess[] {
  const verbs = segments.flatMap((segment, place) =>
    segment.flatMap((word, at) => {
      const intents = VERBS.get(cueOf(word));
      return intents
        ? [
            {
              intents,
              hasNamedObject: /^(the )?@(item|venue)/.test(segment.slice(at + 1, at + 3).join(' ')),
              isLive:
                isLive(segment, at) && !isDisowned(segment.slice(0, at), segments.slice(place + 1)),
            },
          ]
        : [];
    }),
  );
  const isOnlyAsking =
    !verbs.some((verb) => verb.isLive && verb.intents.length > 0) && asksOnly(segments);
  const isUnasked = (intent: Intent): boolean => {
    const own = verbs.filter(({ intents }) => intents.includes(intent));
    return (
      (isOnlyAsking && isEdit(intent)) ||
      (own.length > 0 && !own.some((verb) => verb.isLive) && !hasLaterOrder(segments))
    );
  };
  // The classifier may have given the right intent no chance at all, and then no reweighing could raise it.
  const asksAboutPast = ['has', 'did', 'was'].includes(segments[0]?.[0] ?? '');
  const fallback =
    guesses[0] && isUnasked(guesses[0].intent) && (isOnlyAsking ? asksAboutPast && 'when' : 'keep');
  const floored = guesses.map((guess) =>
    guess.intent === fallback
      ? { ...guess, chance: Math.max(guess.chance, MIN_FALLBACK_CHANCE) }
      : guess,
  );
  const isCommanded = (intent: Intent): boolean =>
    verbs.some((verb) => verb.isLive && verb.hasNamedObject && verb.intents.includes(intent));
  // The boost is only against talk and questions: "drop the zoo for a park" is still a swap.
  const hasCommandedEdit =
    guesses.slice(0, 2).some(({ intent }) => isCommanded(intent)) && segments.length === 1;
  return reweigh(floored, (intent) =>
    isUnasked(intent) ? NOT_ASKED : hasCommandedEdit && isEdit(intent) ? COMMANDED : 1,
  );
}

/** Whether a stretch tells the Assistant to do something, in so many words. */
export function hasCommand(symbols: string[]): boolean {
  return (
    hasEditVerb(symbols) ||
    symbols.some(
      (word) =>
        cueOf(word) === '#want' || ['like', 'love', 'let', 'book', 'make', 'give'].includes(word),
    )
  );
}

export function hasEditVerb(symbols: string[]): boolean {
  return symbols.some((word) => VERBS.has(cueOf(word)) || word === 'take');
}

function isLive(segment: string[], at: number): boolean {
  const lead = segment.slice(Math.max(at - REACH_OF_NEGATION, 0), at);
  const isNegated =
    /\b(not|never|no need|refuse|no reason)( (ever|to|you|want|dare|going|need|even|be|get|getting|being))*$/.test(
      lead.join(' '),
    ) && !lead.includes('why');
  const isNarrated = (segment[at] ?? '').endsWith('ed') && NARRATORS.includes(lead.at(-1) ?? '');
  const isAbandoned = ABANDONED.some((phrase) => ` ${lead.join(' ')} `.includes(` ${phrase} `));
  return !isNegated && !isNarrated && !isAbandoned && !isInterrogative(segment);
}

function isDisowned(lead: string[], later: string[][]): boolean {
  const last = later.at(-1) ?? [];
  return lead.some((word) => REPORTS.includes(word)) && REJECTIONS.includes(last.at(-1) ?? '');
}

export function isInterrogative(segment: string[]): boolean {
  const opens = (openers: string[]): boolean =>
    openers.some((opener) => `${segment.join(' ')} `.startsWith(`${opener} `));
  return opens(ASKS) && !opens(SUGGESTS);
}

function asksOnly(segments: string[][]): boolean {
  if (segments.length > 1 && ['right', 'correct'].includes(segments.at(-1)?.join() ?? ''))
    return true;
  const telling = segments.filter((segment) => segment.some((symbol) => symbol.startsWith('@')));
  return telling.length > 0 && telling.every(isInterrogative) && !hasLaterOrder(segments);
}

/** The "put it on Friday" of "Why did you move it? Put it on Friday". */
function hasLaterOrder(segments: string[][]): boolean {
  return segments
    .slice(1)
    .some(
      ([first = '', second]) =>
        second !== 'not' && (hasEditVerb([first]) || IMPERATIVES.includes(first)),
    );
}
