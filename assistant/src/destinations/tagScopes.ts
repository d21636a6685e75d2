import { type LinearModel, scoreLinear } from '../understanding/model/linear';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { isWord } from '../understanding/text/tokens';
import { getAreaKind, getOperator, type Phrase } from './findPhrases';
import { getRarity } from './rarity';
import { createScopeFeatureExtractor } from './scopeFeatures';
import { findRuleScope } from './scopeRules';

/** The role of Spain in "to Spain", "not Spain", "from Spain", "like Spain" and "my ex is Spanish". */
export const SCOPES = ['affirmed', 'negated', 'origin', 'example', 'background'] as const;

/** Added to the score of 'affirmed', which is more common in real moods than in the examples. */
const AFFIRMED_BIAS = 2;
const MIN_TAGGED_RARITY = 0.4;
const NEGATIVE_OPERATOR = /^(negate|complaint)/;

export type Scope = (typeof SCOPES)[number];

export type ScopedPhrase = Phrase & { scope: Scope };

/** The tagger decides each scope, except in the plain cases that a rule gets right every time. */
export function tagScopes(
  phrases: Phrase[],
  tagger: LinearModel,
  vocabulary: Vocabulary,
): ScopedPhrase[] {
  const getFeatures = createScopeFeatureExtractor(phrases, vocabulary);
  const hasNegativeOperator = phrases.some((phrase) =>
    NEGATIVE_OPERATOR.test(getOperator(phrase) ?? ''),
  );

  function predictScope(phrase: Phrase, index: number): Scope {
    const [affirmedScore = 0, ...otherScores] = scoreLinear(tagger, getFeatures(index));
    const scores = [affirmedScore + AFFIRMED_BIAS, ...otherScores];
    const scope = SCOPES[scores.indexOf(Math.max(...scores))] ?? 'affirmed';
    // Negating a wish by mistake is the costliest error, so it needs explicit evidence.
    const isUnsupported =
      scope === 'negated' && !hasNegativeOperator && getAreaKind(phrase) !== 'destination';
    return isUnsupported ? 'affirmed' : scope;
  }

  const tagged: ScopedPhrase[] = [];
  for (const [index, phrase] of phrases.entries()) {
    const scope = isTaggable(phrase, vocabulary)
      ? (findRuleScope(phrase, tagged, phrases.slice(index + 1)) ?? predictScope(phrase, index))
      : 'affirmed';
    tagged.push({ ...phrase, scope });
  }
  return tagged;
}

/** Operators, punctuation and the commonest words have no scope of their own. */
export function isTaggable({ text, meanings }: Phrase, vocabulary: Vocabulary): boolean {
  if (meanings.length > 0) return meanings.some(({ type }) => type !== 'operator');
  return isWord(text) && getRarity(text, vocabulary) >= MIN_TAGGED_RARITY;
}
