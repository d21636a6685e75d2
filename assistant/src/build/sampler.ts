import { listDates } from '@daymark/core/time/dates';
import { sumOf } from '@daymark/planner/collections';
import type { Random } from '@daymark/planner/solver/random';

import type { Finder } from '../understanding/entities/cursor';
import { nameTypeSchema } from '../understanding/entities/entity';
import { allFinders, findTerms } from '../understanding/entities/findTerms';
import { type Intent, isEdit, isQuestion } from '../understanding/intents';
import { type Input, toInputs } from '../understanding/model/features';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { repairSpelling } from '../understanding/text/spelling';
import { isWord, type Token, tokenise } from '../understanding/text/tokens';
import type { Corpus, Example } from './examples';
import { TemplateFiller } from './templates';

type TaggedTerm = Input & { isInPhrase: boolean; isDistractor: boolean };

/** One way of saying an example. */
export type Sample = { intent: Intent; terms: TaggedTerm[] };

const NO_NAMES = new Set<string>();
const REASON = '({reason}|{backstory})';
const DATES = listDates('2027-05-10', '2027-05-16');
/** A name's symbol, such as `@item`, passes through the tokeniser as a word with this before it. */
const NAME_MARK = 'zzname';
const STAND_IN = new RegExp(`^${NAME_MARK}(.+)$`);

const CHANCES = {
  dayFirst: 0.1,
  disclaimer: 0.15,
  opening: 0.35,
  closing: 0.35,
  reason: 0.45,
  stopName: 0.06,
  noPunctuation: 0.3,
  noArticles: 0.1,
  lostWord: 0.04,
};
/** Edits differ from each other by less than questions do, so they need more practice. */
const CHOICES_A_DRAW = { question: 8, edit: 5.5, talk: 3.5 };
/** An intent with few whole messages has its templates drawn more often, so that common intents do not swamp it. */
const RARE_INTENT = { maxMessages: 40, drawFactor: 3 };
const MAX_SLOT_VARIETY = 25;
const POOL_SIZE = 1000;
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

/** Generates training samples: fills the templates, then adds the noise that real messages have. */
export class Sampler {
  /** For each slot, its alternatives divided among the templates that use it. */
  private readonly slotVariety = new Map<string, number>();
  /** Finding terms is the slowest step of training, so text that surrounds a request is parsed once and reused. */
  private readonly pools = new Map<string, TaggedTerm[][]>();
  private readonly messageCounts = new Map<Intent, number>();
  private readonly filler: TemplateFiller;
  /** The corpus's whole messages, parsed once. */
  readonly messages: Sample[];

  constructor(
    private readonly corpus: Corpus,
    private readonly vocabulary: Vocabulary,
    private readonly random: Random,
  ) {
    this.filler = new TemplateFiller(corpus.slots, random);
    this.messages = corpus.messages.map(({ intent, template }) => {
      const text = markNames(template);
      return {
        intent,
        terms: this.toTerms(text, repairSpelling(tokenise(text), vocabulary, NO_NAMES)),
      };
    });
    for (const { intent } of corpus.messages)
      this.messageCounts.set(intent, (this.messageCounts.get(intent) ?? 0) + 1);
    for (const [name, values] of corpus.slots) {
      const useCount = corpus.examples.filter(({ template }) =>
        template.includes(`{${name}}`),
      ).length;
      const variety = values.join('|').split('|').length / useCount;
      this.slotVariety.set(`{${name}}`, Math.min(variety, MAX_SLOT_VARIETY));
    }
  }

  /** Every template and message, both as written and with courtesies and reasons added. */
  drawEpoch(): Sample[] {
    const filled = this.corpus.examples.flatMap((example) =>
      Array.from({ length: this.getDrawCount(example) }, () => ({
        intent: example.intent,
        terms: this.parse(example.template),
      })),
    );
    return [...filled, ...this.messages].flatMap(({ intent, terms }) =>
      [terms, this.embellish(terms, intent)].map((variant) => ({
        intent,
        terms: roughen(variant, this.random),
      })),
    );
  }

  /** The terms of one random expansion of `template`. */
  parse(template: string): TaggedTerm[] {
    const text = markNames(this.filler.fill(template));
    return this.toTerms(text, tokenise(text));
  }

  /** A template with more alternatives stands for more sentences, so it is drawn more often. */
  private getDrawCount({ intent, template }: Example): number {
    const variety = sumOf(
      template.match(/\||\{[\w-]+\}/g) ?? [],
      (choice) => this.slotVariety.get(choice) ?? 1,
    );
    const family = isQuestion(intent) ? 'question' : isEdit(intent) ? 'edit' : 'talk';
    const isRare = (this.messageCounts.get(intent) ?? 0) < RARE_INTENT.maxMessages;
    return (
      Math.ceil((1 + variety) / CHOICES_A_DRAW[family]) * (isRare ? RARE_INTENT.drawFactor : 1)
    );
  }

  private toTerms(text: string, tokens: Token[]): TaggedTerm[] {
    const terms = findTerms(tokens, FINDERS);
    return toInputs(terms, this.vocabulary).map((input, index) => {
      const start = terms[index]?.start ?? 0;
      return Object.assign(input, {
        isInPhrase: text.lastIndexOf('[', start) > text.lastIndexOf(']', start),
        isDistractor: text[start - 1] === '~',
      });
    });
  }

  /** With probability `chance`, the terms of a template. Otherwise none. */
  private drawOptional(template: string, chance: number): TaggedTerm[] {
    if (!this.random.chance(chance)) return [];
    const pool = this.pools.get(template) ?? [];
    this.pools.set(template, pool);
    if (pool.length === POOL_SIZE) return this.random.pick(pool);
    const terms = this.parse(template);
    pool.push(terms);
    return terms;
  }

  embellish(terms: TaggedTerm[], intent: Intent): TaggedTerm[] {
    if (SAID_BARE.includes(intent)) return terms;
    const reasonChance = isQuestion(intent) ? CHANCES.reason / 2 : CHANCES.reason;
    return [
      ...this.drawOptional('{opening}', CHANCES.opening),
      ...this.drawOptional(`${REASON} (so|, so|,|.|.|.|and|)`, reasonChance),
      ...this.drawOptional(
        '(for|on|about|) {day}(,|:|)',
        ON_ONE_ITEM.includes(intent) ? CHANCES.dayFirst : 0,
      ),
      ...terms,
      ...this.drawOptional('in @here', intent === 'out-of-scope' ? 0 : CHANCES.stopName),
      ...this.drawOptional('. {disclaimer}', TEMPTING.includes(intent) ? CHANCES.disclaimer : 0),
      ...this.drawOptional(`(because|,|.|.|as|) ${REASON}`, reasonChance / 2),
      ...this.drawOptional(isEdit(intent) ? '({closing}|{urging})' : '{closing}', CHANCES.closing),
    ];
  }
}

function markNames(text: string): string {
  return text.replace(/@(?=[a-z])/g, NAME_MARK);
}

function roughen(terms: TaggedTerm[], random: Random): TaggedTerm[] {
  const dropped = [
    ...(random.chance(CHANCES.noPunctuation) ? [',', ':'] : []),
    ...(random.chance(CHANCES.noArticles) ? ['the', 'a', 'an'] : []),
  ];
  const isLost = ({ symbol }: Input): boolean =>
    terms.length >= FEWEST_TERMS_TO_LOSE_ONE &&
    isWord(symbol) &&
    !VITAL.has(symbol) &&
    random.chance(CHANCES.lostWord);
  return terms.filter((term) => !dropped.includes(term.symbol) && !isLost(term));
}
