import { isFree, means, splitBy, type Token } from './token';

/** "NX 230". No carriage is numbered like this. */
const PREFIXED_SERVICE_NUMBER = /^[a-z]{2,3} ?\d{2,5}\b/;
/** "230" or "N700". Some night trains also number their carriages like this. */
const LONG_SERVICE_NUMBER = /^[a-z]?\d{3,5}\b/;
const PICKUP_LABEL = /^pick ?up$/;
const MAX_RENTAL_LINE_GAP = 4;

/** Sets, in place, the meanings of the cues that depend on their context, such as "coach" and "for". */
export function resolveAmbiguousCues(tokens: Token[]): void {
  if (isBusTicket(tokens)) resolveBusStopLabels(tokens);
  else resolveRentalLabels(tokens);

  const hasTrain = tokens.some(
    (token) => token.brand ?? (token.carrier?.type === 'train' || means(token, 'train')),
  );
  for (const sentence of splitBy('sentence', tokens)) {
    resolveCoachLabel(sentence, hasTrain);
    resolveDestinationPreposition(sentence);
  }
}

function isBusTicket(tokens: Token[]): boolean {
  return (
    tokens.some(({ key, carrier }) => carrier?.type === 'bus' || /^(?:bus|coach)\b/.test(key)) &&
    !tokens.some(({ key }) => /^(?:car|rental|hire)$/.test(key))
  );
}

/** On a bus ticket, "pick up" and "drop off" label the departure and the arrival. */
function resolveBusStopLabels(tokens: Token[]): void {
  for (const token of tokens) {
    if (PICKUP_LABEL.test(token.key)) token.meanings = ['depart'];
    if (token.key === 'drop off') token.meanings = ['arrive'];
  }
}

/** "Return:" soon after "Pick up:" labels the end of a car rental. */
function resolveRentalLabels(tokens: Token[]): void {
  let pickupLine = -Infinity;
  tokens.forEach((token, index) => {
    if (!/[:\n\t]/.test(tokens[index + 1]?.lead ?? '')) return;
    if (PICKUP_LABEL.test(token.key)) pickupLine = token.line;
    if (token.key === 'return' && token.line - pickupLine <= MAX_RENTAL_LINE_GAP)
      token.meanings = ['aside'];
  });
}

/** "Coach" labels a carriage in "coach 12, seat 45" and a bus service in "coach NX 230". */
function resolveCoachLabel(sentence: Token[], hasTrain: boolean): void {
  const index = sentence.findIndex(({ key }) => key === 'coach');
  const [label, first, second] = index < 0 ? [] : sentence.slice(index);
  if (!label || !first || !isFree(first)) return;
  const isCabinClass = sentence
    .slice(0, index)
    .some((token) => means(token, 'flight') || /^(class|cabin)$/.test(token.key));
  const value = `${first.key} ${second?.key ?? ''}`;
  const isServiceNumber =
    PREFIXED_SERVICE_NUMBER.test(value) || (!hasTrain && LONG_SERVICE_NUMBER.test(value));
  if (isServiceNumber && !isCabinClass) label.meanings = ['bus'];
}

/** "For" means "to" in "leaves IJmuiden for Newcastle", unless the sentence has another destination. */
function resolveDestinationPreposition(sentence: Token[]): void {
  const departureIndex = sentence.findIndex((token) => means(token, 'depart'));
  if (departureIndex < 0) return;
  const beforeNames = sentence.filter((_, index) => isNameWord(sentence[index + 1]));
  if (beforeNames.some((token) => means(token, 'to'))) return;
  const preposition = sentence
    .slice(departureIndex)
    .find((token) => token.key === 'for' && beforeNames.includes(token));
  if (preposition) preposition.meanings = ['to'];
}

function isNameWord(token: Token | undefined): boolean {
  return token !== undefined && isFree(token) && !/\d/.test(token.key);
}
