import { getAreaKind, getOperator, isClauseEnd, type Phrase } from './findPhrases';
import type { Scope, ScopedPhrase } from './tagScopes';

/** Words that may separate any negation from its object, as in "not a very hot place". */
const MODIFIER = /^(a|an|the|any|another|so|very|really)$/;
/** Negations that always have an object, unlike the "no" of "no, I want a beach". */
const TRANSITIVE_NEGATION = /^(not|nowhere|nothing|avoid|hate|not (want|like|need|looking for))$/;
/** Further words that may follow one of those, as in "not somewhere with crowds". */
const FILLER_WORD =
  /^(somewhere|anywhere|anything|something|places?|think|i|we|to|go|be|that|especially|want|need|with|lots of)$/;
const LIST_SEPARATOR = /^(,|and|or)$/;

/** The scope of `phrase` in the plain cases that need no model, or else undefined. */
export function findRuleScope(
  phrase: Phrase,
  preceding: ScopedPhrase[],
  following: Phrase[],
): Scope | undefined {
  const isNegated =
    followsNegation(preceding) ||
    precedesNegation(following) ||
    extendsNegation(preceding, following);
  return isNegated ? 'negated' : findPlaceListScope(phrase, preceding, following);
}

function followsNegation(preceding: Phrase[]): boolean {
  const candidates = preceding.filter(({ text }) => !MODIFIER.test(text));
  const previous = candidates.at(-1);
  if (!previous) return false;
  const operator = getOperator(previous);
  if (operator === 'negate' || operator === 'negate-next' || previous.text.endsWith(' too'))
    return true;
  const governor = candidates.findLast(({ text }) => !FILLER_WORD.test(text));
  return TRANSITIVE_NEGATION.test(governor?.text ?? '');
}

/** "Museums bore me", or "Beaches? No thanks". */
function precedesNegation(following: Phrase[]): boolean {
  const next = following.find(({ text }) => text !== '?');
  return next !== undefined && getOperator(next) === 'negate-previous';
}

/** The last item of "no beaches or museums", or of "I hate sand. And heat." */
function extendsNegation(preceding: ScopedPhrase[], [next]: Phrase[]): boolean {
  const [item, conjunction] = preceding.filter((phrase) => !isClauseEnd(phrase)).slice(-2);
  if (item?.scope !== 'negated') return false;
  const isAfterthought = preceding.at(-2)?.text === '.' && (!next || isClauseEnd(next));
  return conjunction?.text === 'or' || (conjunction?.text === 'and' && isAfterthought);
}

/** The places of "not Paris, Rome and Venice" share one scope, unlike those of "not Spain, Italy please". */
function findPlaceListScope(
  phrase: Phrase,
  preceding: ScopedPhrase[],
  [next]: Phrase[],
): Scope | undefined {
  if (preceding.at(-1)?.text === ',' && next && getOperator(next) === 'reset') return undefined;
  const previousItem = preceding.findLast(({ text }) => !LIST_SEPARATOR.test(text));
  const areaKind = getAreaKind(phrase);
  if (!previousItem || !areaKind || areaKind !== getAreaKind(previousItem)) return undefined;
  return ['negated', 'example'].includes(previousItem.scope) ? previousItem.scope : undefined;
}
