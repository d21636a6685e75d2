import { listDates } from '@daymark/core/time/dates';
import type { Random } from '@daymark/planner/solver/random';

import type { Finder } from '../understanding/entities/cursor';
import { nameTypeSchema } from '../understanding/entities/entity';
import { allFinders, findTerms, type Term } from '../understanding/entities/findTerms';
import { type Intent, isEdit, isQuestion } from '../understanding/intents';
import { isWord, tokenise } from '../understanding/text/tokens';
import type { Corpus, Example } from './examples';

/** One way of saying an example. */
export type Sample = { intent: Intent; terms: Term[]; isInPhrase: boolean[] };

const DATES = listDates('2027-05-10', '2027-05-16');
/** A name's symbol, such as `@item`, passes through the tokeniser as a word with this before it. */
const NAME_MARK = 'zzname';
const STAND_IN = new RegExp(`^${NAME_MARK}(.+)$`);

const CHANCES = {
  dayFirst: 0.06,
  disclaimer: 0.1,
  opening: 0.2,
  closing: 0.2,
  reason: 0.18,
  noPunctuation: 0.3,
  noArticles: 0.1,
  lostWord: 0.04,
};
/** Edits differ from each other by less than questions do, so they need more practice. */
const CHOICES_A_DRAW = { question: 7, other: 3.5 };
const FEWEST_TERMS_TO_LOSE_ONE = 6;
/** Words that decide what is asked, and so are never left out. */
const VITAL = new Set(['not', 'no', 'never', 'if', 'more', 'less']);
/** With a courtesy or a reason added, these would be something else. */
const SAID_BARE: Intent[] = ['greeting', 'thanks', 'goodbye', 'yes', 'no', 'amend', 'remark'];

const ON_ONE_ITEM: Intent[] = ['remove', 'swap', 'longer', 'shorter', 'earlier', 'later', 'length'];
/** Questions that come near to being edits, so that people say that they are not. */
const TEMPTING: Intent[] = ['find-food', 'find-sights', 'what', 'musing', 'day-trips'];

const findStandIn: Finder = (cursor) => {
  const [type] = cursor.match(STAND_IN) ?? [];
  return type ? { type: nameTypeSchema.parse(type), anchors: [] } : undefined;
};

const FINDERS = allFinders({ numbered: DATES.slice(0, -1), all: DATES, today: '2027-05-11' }, [
  findStandIn,
]);

/** An example with more choices of words stands for more sentences, so it is drawn more often. */
export function drawSamples(example: Example, slots: Corpus['slots'], random: Random): Sample[] {
  const draws = Math.ceil(
    example.template.split(/[|{]/).length /
      CHOICES_A_DRAW[isQuestion(example.intent) ? 'question' : 'other'],
  );
  return Array.from({ length: draws }, () => drawSample(example, slots, random));
}

/** Fills an example's slots and roughens it, differently each time, as people would. */
function drawSample({ intent, template }: Example, slots: Corpus['slots'], random: Random): Sample {
  const text = fill(
    SAID_BARE.includes(intent) ? template : embellish(template, intent, random),
    slots,
    random,
  ).replaceAll('@', NAME_MARK);
  const terms = roughen(findTerms(tokenise(text), FINDERS), random);
  const isInPhrase = terms.map(
    ({ start }) => text.lastIndexOf('[', start) > text.lastIndexOf(']', start),
  );
  return { intent, terms, isInPhrase };
}

export function fill(template: string, slots: Corpus['slots'], random: Random): string {
  return template
    .replace(/\(([^()]*\|[^()]*)\)/g, (_, choices: string) => random.pick(choices.split('|')))
    .replace(/\{([\w-]+)\}/g, (_, name: string) => {
      const values = slots.get(name);
      if (!values)
        throw new Error(`"${template}" has a slot {${name}} that examples/slots does not fill`);
      return fill(random.pick(values), slots, random);
    });
}

function embellish(template: string, intent: Intent, random: Random): string {
  let text =
    ON_ONE_ITEM.includes(intent) && random.chance(CHANCES.dayFirst)
      ? `(for|on|about|) {day}(,|:|) ${template}`
      : template;
  if (TEMPTING.includes(intent) && random.chance(CHANCES.disclaimer))
    text = `${text}. {disclaimer}`;
  if (random.chance(isEdit(intent) || intent === 'keep' ? CHANCES.reason : CHANCES.reason / 3)) {
    text = random.chance(0.6) ? `{reason} (so|,|.) ${text}` : `${text} (because|,|.) {reason}`;
  }
  if (random.chance(CHANCES.opening)) text = `{opening} ${text}`;
  if (random.chance(CHANCES.closing))
    text = `${text} ${isEdit(intent) ? '({closing}|{urging})' : '{closing}'}`;
  return text;
}

function roughen(terms: Term[], random: Random): Term[] {
  const dropped = [
    ...(random.chance(CHANCES.noPunctuation) ? [',', '.', '?', ':'] : []),
    ...(random.chance(CHANCES.noArticles) ? ['the', 'a', 'an'] : []),
  ];
  const isLost = ({ symbol }: Term): boolean =>
    terms.length >= FEWEST_TERMS_TO_LOSE_ONE &&
    isWord(symbol) &&
    !VITAL.has(symbol) &&
    random.chance(CHANCES.lostWord);
  return terms.filter((term) => !dropped.includes(term.symbol) && !isLost(term));
}
