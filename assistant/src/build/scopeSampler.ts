import type { Random } from '@daymark/planner/solver/random';

import { findPhrases, type Phrase } from '../destinations/findPhrases';
import { buildLexicon, type Lexicon } from '../destinations/lexicon';
import type { Scope } from '../destinations/tagScopes';
import { THEMES } from '../destinations/themes/themes';
import { phrases } from '../understanding/text/phrases';
import { tokenise } from '../understanding/text/tokens';
import type { MoodCorpus } from './examples';
import { TemplateFiller } from './templates';

const MAX_CLAUSES = 3;
/** A template is drawn once more for each this many of its choices, so that every choice is seen. */
const CHOICES_PER_WEIGHT = 8;
const SEPARATORS = [', ', ', ', ', ', '. ', '. ', '. ', ' but ', ', but ', ' so ', ', and '];

const SCOPES_BY_SIGN: Record<string, Scope> = {
  '': 'affirmed',
  // The sampler's own sign, for text in which only the lexicon's phrases are known to be affirmed.
  '*': 'affirmed',
  '-': 'negated',
  '@': 'origin',
  '=': 'example',
  '~': 'background',
};
const SLOT = /\{\w+\}/g;
const SPAN = /([-@=~*]?)\[[^\]]*\]/g;
const MARKUP = /[-@=~*[\]]/g;
const LONG_WORD = /\b\w{5,}\b/;
const NEGATION = /\b(no|not|never|nothing|nobody|without|hate|sick|too|enough|from)\b/;

/** `scopes` has an entry for each phrase, which is undefined if the phrase has no label. */
export type ScopeSample = { phrases: Phrase[]; scopes: (Scope | undefined)[] };

/** Returns a function that draws a few examples and joins them, so that the tagger learns where a scope ends. */
export function createScopeSampler(
  { scopeTemplates, sentences, slots, clausesByWishLabel }: MoodCorpus,
  noiseWords: string[],
  random: Random,
): () => ScopeSample {
  const lexicon = buildTrainingLexicon(slots.get('city') ?? []);
  const themeTerms = [...THEMES.values()].flatMap(({ terms = '' }) => phrases(terms));
  const filler = new TemplateFiller(
    new Map(slots).set('theme', themeTerms).set('noun', noiseWords),
    random,
  );
  const weightedTemplates = scopeTemplates.flatMap((template) =>
    Array.from(
      { length: Math.ceil(template.split('|').length / CHOICES_PER_WEIGHT) },
      () => template,
    ),
  );
  const neutralClauses = [...clausesByWishLabel.values()]
    .flat()
    .filter((clause) => !NEGATION.test(clause));

  const drawTemplate = (): string =>
    filler.fill(random.pick(weightedTemplates).replace(SLOT, '[$&]'));
  const drawSentence = (): string => `*[${random.pick(sentences).replace(SPAN, ']$&*[')}]`;
  // A theme in an arbitrary context is affirmed.
  const drawNeutralClause = (): string =>
    `*[${random.pick(neutralClauses).replace(LONG_WORD, random.pick(themeTerms))}]`;
  const sources = [drawTemplate, drawTemplate, drawSentence, drawSentence, drawNeutralClause];

  return () => {
    const clauses = Array.from({ length: 1 + random.below(MAX_CLAUSES) }, () =>
      random.pick(sources)(),
    );
    return parseSample(
      clauses.reduce((text, clause) => text + random.pick(SEPARATORS) + clause),
      lexicon,
    );
  };
}

function parseSample(markedText: string, lexicon: Lexicon): ScopeSample {
  const spans = [...markedText.matchAll(SPAN)];
  // Replacing the markup with spaces keeps the offsets of the phrases equal to those of the spans.
  const samplePhrases = findPhrases(tokenise(markedText.replace(MARKUP, ' ')), lexicon);
  const scopes = samplePhrases.map(({ start, meanings }) => {
    const span = spans.find((each) => start > each.index && start < each.index + each[0].length);
    const sign = span?.[1];
    if (sign === undefined || (sign === '*' && meanings.length === 0)) return undefined;
    return SCOPES_BY_SIGN[sign];
  });
  return { phrases: samplePhrases, scopes };
}

/** The build does not read the atlas, so `cityNames` stand in for the names of the guides. */
function buildTrainingLexicon(cityNames: string[]): Lexicon {
  const lexicon = buildLexicon([]);
  for (const name of cityNames)
    lexicon.set(name, [
      { type: 'area', area: { name, kind: 'destination', contains: () => false } },
    ]);
  return lexicon;
}
