import { cheapest } from '../nearness';
import { HALF_A_DAY } from '../tokens/findTimes';
import {
  type DateToken,
  gapBetween,
  isDate,
  isTime,
  means,
  type TimeToken,
  type Token,
} from '../tokens/token';

/** "The 5:40" is likelier to be in the afternoon, and "the 6:10" in the morning. */
const EARLIEST_USUAL_MINUTES = 6 * 60;
const SMALL_HOURS_MINUTES = 5 * 60;
const CORRECTION = /^(?:no|actually|sorry|meant|mean|oops|wait|rather|instead|changed|moved|now)$/;
const PART_OF_DAY = /^(?:morning|early|afternoon|evening|night|overnight|late|sleeper|red ?eye)$/;

/** `minutes` has both readings of a time without am or pm, the likelier first. */
export type Said = { date?: DateToken; minutes: number[] };

/** When a message says that its journey leaves and arrives. A correction replaces what came before it. */
export function findMoments(allTokens: Token[]): { depart: Said; arrive: Said } {
  const tokens = withoutWayBack(allTokens);
  const meant = tokens.filter((_, index) => tokens[index - 1]?.key !== 'not');
  const times = toThePoint(meant.filter(isTime));
  const [dates, clock] = [split(toThePoint(meant.filter(isDate)), tokens), split(times, tokens)];
  const said = (end: 'depart' | 'arrive'): Said => ({
    date: dates[end],
    minutes: clock[end] ? readingsOf(clock[end], times, tokens) : [],
  });
  return { depart: said('depart'), arrive: said('arrive') };
}

export function isCorrection({ key }: Token): boolean {
  return CORRECTION.test(key);
}

/** "Out at 9, back at 6" is two journeys, and the offer is of the first. */
function withoutWayBack(tokens: Token[]): Token[] {
  const firstTime = tokens.findIndex(isTime);
  const turn = tokens.findIndex(
    (token, index) =>
      index > firstTime &&
      means(token, 'return') &&
      token.key !== 'home' &&
      !means(tokens[index - 1], 'arrive') &&
      !tokens[index - 1]?.time,
  );
  const isWayBack =
    firstTime >= 0 &&
    turn >= 0 &&
    tokens.slice(turn).find(isTime)?.role !== 'arrive' &&
    tokens.slice(turn).some(isTime);
  return isWayBack ? tokens.slice(0, turn) : tokens;
}

function split<Value extends Token>(
  values: Value[],
  tokens: Token[],
): { depart?: Value; arrive?: Value } {
  const found: { depart?: Value; arrive?: Value } = {};
  let last: { end: 'depart' | 'arrive'; at: number } | undefined;
  for (const value of values) {
    const since = tokens.filter(({ at }) => at > (last?.at ?? 0) && at < value.at);
    const label = since.findLast((token) => means(token, 'depart', 'arrive'));
    const labelled = label && (means(label, 'arrive') ? 'arrive' : 'depart');
    const corrected = since.some(isCorrection) ? last?.end : undefined;
    last = { end: labelled ?? corrected ?? (found.depart ? 'arrive' : 'depart'), at: value.at };
    found[last.end] = value;
  }
  return found;
}

function readingsOf(token: TimeToken, times: TimeToken[], tokens: Token[]): number[] {
  const { minutes, isHalfKnown } = token.time;
  if (isHalfKnown) return [minutes];
  const [early, late] = [minutes % HALF_A_DAY, (minutes % HALF_A_DAY) + HALF_A_DAY];
  const parts = tokens.filter(
    (each) =>
      PART_OF_DAY.test(each.key) && cheapest(times, (time) => gapBetween(time, each)) === token,
  );
  const part = parts.at(-1)?.key;
  if (part === 'morning' || part === 'early') return [early];
  if (part === 'afternoon' || part === 'evening') return [late];
  if (part)
    return [
      early < SMALL_HOURS_MINUTES || (token.role === 'arrive' && !/^(?:night|late)$/.test(part))
        ? early
        : late,
    ];
  return early < EARLIEST_USUAL_MINUTES ? [late, early] : [early, late];
}

/** "Booked on the 9:15" reads like an aside, and is one only if the message has another time. */
function toThePoint<Value extends Token>(values: Value[]): Value[] {
  const kept = values.filter(({ role }) => role !== 'aside');
  return kept.length > 0 ? kept : values;
}
