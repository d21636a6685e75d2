import type { Phrase } from './findPhrases';
import type { Operator } from './phraseTables';

/** An operator stops applying after this many consecutive words that have no meaning. */
const MAX_GAP_WORDS = { affirmed: Infinity, negated: 5, origin: 1, example: 2 };
const LIST_SEPARATORS = [',', 'and', 'or'];
const CLAUSE_END = /^[.;:?(),-]$/;
/** Negations that always have an object, unlike "escape" or "done". */
const TRANSITIVE_NEGATION =
  /^(not|nowhere|nothing|avoid|hate|not (want|like|need|fancy|looking for))$/;
/** Words that may separate a negation from its object, as in "not somewhere with crowds". */
const FILLER_WORD =
  /^(somewhere|anywhere|anything|something|a|places?|think|i|we|to|go|be|that|very|really|particularly|especially|even|want|need|with|lots of)$/;

export type Scope = keyof typeof MAX_GAP_WORDS;

export type ScopedPhrase = Phrase & { scope: Scope };

const FORWARD_SCOPES: Partial<Record<Operator, Scope>> = {
  negate: 'negated',
  origin: 'origin',
  example: 'example',
  reset: 'affirmed',
};
const BACKWARD_SCOPES: Partial<Record<Operator, Scope>> = {
  'negate-previous': 'negated',
  'example-previous': 'example',
};

/** Marks each phrase with the operator that governs it, such as "not", "from" or "like". */
export function resolveScopes(phrases: Phrase[]): ScopedPhrase[] {
  const resolved: ScopedPhrase[] = [];
  const clauses = splitClauses(phrases);
  let scope: Scope = 'affirmed';
  for (const [index, clause] of clauses.entries()) {
    const isListContinued = scope === 'negated' && continuesList(clauses, index);
    const scoped = applyForwardOperators(clause, isListContinued ? 'negated' : 'affirmed');
    scope = scoped.at(-1)?.scope ?? 'affirmed';
    resolved.push(...applyBackwardOperators(scoped));
  }
  return negateLastPlaces(resolved);
}

/** Applies "not those" or "anywhere else" to the last list of places before it. */
function negateLastPlaces(phrases: ScopedPhrase[]): ScopedPhrase[] {
  const operatorIndex = phrases.findIndex((phrase) => getOperator(phrase) === 'negate-last-places');
  if (operatorIndex < 0) return phrases;
  const endIndex = phrases.slice(0, operatorIndex).findLastIndex(getAreaKind);
  const startIndex = phrases
    .slice(0, endIndex + 1)
    .findLastIndex((phrase) => !getAreaKind(phrase) && !LIST_SEPARATORS.includes(phrase.text));
  return phrases.map((phrase, index) =>
    index > startIndex && index <= endIndex ? { ...phrase, scope: 'negated' } : phrase,
  );
}

/** Each clause ends with its punctuation. "Beaches? No thanks" is one clause. */
function splitClauses(phrases: Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [[]];
  for (const [index, phrase] of phrases.entries()) {
    clauses.at(-1)?.push(phrase);
    if (CLAUSE_END.test(phrase.text) && !isStandaloneNegation(phrases, index + 1)) clauses.push([]);
  }
  return clauses;
}

/** True if the phrase at `index` is a 'negate-previous' operator that ends its clause. */
function isStandaloneNegation(phrases: Phrase[], index: number): boolean {
  const nextText = phrases[index + 1]?.text ?? '.';
  return getOperator(phrases[index]) === 'negate-previous' && CLAUSE_END.test(nextText);
}

/** A negation crosses the commas of "not Paris, Rome or Venice", but not that of "no beaches, museums". */
function continuesList(clauses: Phrase[][], index: number): boolean {
  const [previousItem, separator] = clauses[index - 1]?.slice(-2) ?? [];
  const [item, conjunction] = clauses[index] ?? [];
  if (isAfterthought(clauses[index] ?? [])) return true;
  if (separator?.text !== ',') return false;
  const areaKind = getAreaKind(item);
  if (areaKind) return areaKind === getAreaKind(previousItem) || conjunction?.text === 'or';
  return conjunction?.text === 'or';
}

/** The second sentence of "I hate sand. And heat." */
function isAfterthought(clause: Phrase[]): boolean {
  const [conjunction, ...items] = clause.filter(({ text }) => !CLAUSE_END.test(text));
  return ['and', 'or'].includes(conjunction?.text ?? '') && items.length === 1;
}

function applyForwardOperators(clause: Phrase[], initialScope: Scope): ScopedPhrase[] {
  let scope = initialScope;
  let gapWordCount = 0;
  return clause.map((phrase, index) => {
    const isFiller = scope === 'negated' && isNegationPending(clause.slice(0, index + 1));
    if (isFiller) return { ...phrase, scope };

    const nextScope = FORWARD_SCOPES[getOperator(phrase)];
    // "Nowhere like Ibiza" stays negated.
    if (nextScope && !(scope === 'negated' && nextScope === 'example')) scope = nextScope;
    gapWordCount = phrase.meanings.length > 0 ? 0 : gapWordCount + 1;
    if (gapWordCount > MAX_GAP_WORDS[scope]) scope = 'affirmed';

    const isNegated = ['negate-next', 'negate-previous'].includes(getOperator(clause[index - 1]));
    const scoped: ScopedPhrase = { ...phrase, scope: isNegated ? 'negated' : scope };
    if (scope === 'origin' && !nextScope && phrase.meanings.length > 0) scope = 'affirmed';
    return scoped;
  });
}

/** True if `phrases` ends with a negation followed only by filler words. */
function isNegationPending(phrases: Phrase[]): boolean {
  const index = phrases.findLastIndex(({ text }) => !FILLER_WORD.test(text));
  return index < phrases.length - 1 && TRANSITIVE_NEGATION.test(phrases[index]?.text ?? '');
}

function applyBackwardOperators(clause: ScopedPhrase[]): ScopedPhrase[] {
  const operatorIndex = clause.findIndex((phrase) => BACKWARD_SCOPES[getOperator(phrase)]);
  const scope = BACKWARD_SCOPES[getOperator(clause[operatorIndex])];
  if (!scope) return clause;
  const startIndex = clause
    .slice(0, operatorIndex)
    .findLastIndex((phrase) => getOperator(phrase) === 'reset');
  return clause.map((phrase, index) =>
    index > startIndex && index < operatorIndex && phrase.scope === 'affirmed'
      ? { ...phrase, scope }
      : phrase,
  );
}

function getOperator(phrase: Phrase | undefined): Operator {
  return phrase?.meanings.find((meaning) => meaning.type === 'operator')?.operator ?? 'ignore';
}

function getAreaKind(phrase: Phrase | undefined): string | undefined {
  return phrase?.meanings.find((meaning) => meaning.type === 'area')?.area.kind;
}
