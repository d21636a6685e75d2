import { listDates } from '@daymark/core/time/dates';
import { sumOf } from '@daymark/planner/collections';
import type { Random } from '@daymark/planner/solver/random';

import type { Finder } from '../understanding/entities/cursor';
import { nameTypeSchema } from '../understanding/entities/entity';
import { allFinders, findTerms } from '../understanding/entities/findTerms';
import { type Intent, isEdit, isQuestion } from '../understanding/intents';
import { type Input, toInputs } from '../understanding/model/features';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { isWord, tokenise } from '../understanding/text/tokens';
import type { Corpus, Example } from './examples';
import { TemplateFiller } from './templates';

type TaggedTerm = Input & { isInPhrase: boolean };

/** One way of saying an example. */
export type Sample = { intent: Intent; terms: TaggedTerm[] };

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
const CHOICES_A_DRAW = { question: 7, edit: 4.5, talk: 3 };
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
  private readonly filler: TemplateFiller;

  constructor(
    private readonly corpus: Corpus,
    private readonly vocabulary: Vocabulary,
    private readonly random: Random,
  ) {
    this.filler = new TemplateFiller(corpus.slots, random);
    for (const [name, values] of corpus.slots) {
      const useCount = corpus.examples.filter(({ template }) =>
        template.includes(`{${name}}`),
      ).length;
      const variety = values.join('|').split('|').length / useCount;
      this.slotVariety.set(`{${name}}`, Math.min(variety, MAX_SLOT_VARIETY));
    }
  }

  drawEpoch(): Sample[] {
    return this.corpus.examples.flatMap((example) =>
      Array.from({ length: this.getDrawCount(example) }, () =>
        this.parse(example.template),
      ).flatMap((terms) =>
        [terms, this.embellish(terms, example.intent)].map((variant) => ({
          intent: example.intent,
          terms: roughen(variant, this.random),
        })),
      ),
    );
  }

  /** A template with more alternatives stands for more sentences, so it is drawn more often. */
  private getDrawCount({ intent, template }: Example): number {
    const variety = sumOf(
      template.match(/\||\{[\w-]+\}/g) ?? [],
      (choice) => this.slotVariety.get(choice) ?? 1,
    );
    const family = isQuestion(intent) ? 'question' : isEdit(intent) ? 'edit' : 'talk';
    return Math.ceil((1 + variety) / CHOICES_A_DRAW[family]);
  }

  private parse(template: string): TaggedTerm[] {
    const text = this.filler.fill(template).replaceAll('@', NAME_MARK);
    const terms = findTerms(tokenise(text), FINDERS);
    return toInputs(terms, this.vocabulary).map((input, index) => {
      const start = terms[index]?.start;
      return Object.assign(input, {
        isInPhrase: text.lastIndexOf('[', start) > text.lastIndexOf(']', start),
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

  private embellish(terms: TaggedTerm[], intent: Intent): TaggedTerm[] {
    if (SAID_BARE.includes(intent)) return terms;
    const reasonChance = isQuestion(intent) ? CHANCES.reason / 2 : CHANCES.reason;
    return [
      ...this.drawOptional('{opening}', CHANCES.opening),
      ...this.drawOptional('{reason} (so|,|.|.|and|)', reasonChance),
      ...this.drawOptional(
        '(for|on|about|) {day}(,|:|)',
        ON_ONE_ITEM.includes(intent) ? CHANCES.dayFirst : 0,
      ),
      ...terms,
      ...this.drawOptional('in @here', intent === 'out-of-scope' ? 0 : CHANCES.stopName),
      ...this.drawOptional('. {disclaimer}', TEMPTING.includes(intent) ? CHANCES.disclaimer : 0),
      ...this.drawOptional('(because|,|.|as|) {reason}', reasonChance / 2),
      ...this.drawOptional(isEdit(intent) ? '({closing}|{urging})' : '{closing}', CHANCES.closing),
    ];
  }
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
