import { sumOf } from '@daymark/planner/collections';

import { between } from '../nearness';
import type { Token } from '../tokens/token';
import type { Group } from './scoreGroup';

const REPEAT_WORDS = 15;

/**
 * Gives each leg the token that belongs to it, such as its flight number. One inside the leg or on
 * its lines is its own. The rest stand either all before their legs or all after, whichever is nearer.
 */
export function shareOut(
  groups: Group[],
  tokensFor: (group: Group) => Token[],
  reach: number,
): (Token | undefined)[] {
  const lineSpans = groups.map(({ from, to, depart, arrive = depart }) => {
    const lines = [from, to, depart, arrive].map(({ line }) => line);
    return { first: Math.min(...lines), last: Math.max(...lines) };
  });
  const choices = groups.map((group, index) => {
    const { start, end } = group;
    const near = between(
      tokensFor(group),
      Math.max(groups[index - 1]?.end ?? 0, start - reach),
      Math.min(groups[index + 1]?.start ?? Infinity, end + reach),
    );
    const isOnLinesOf = ({ line }: Token, leg: number): boolean =>
      line >= (lineSpans[leg]?.first ?? Infinity) && line <= (lineSpans[leg]?.last ?? -1);
    const isShared = (token: Token): boolean =>
      isOnLinesOf(token, index - 1) || isOnLinesOf(token, index + 1);
    const own =
      near.find(({ at }) => at > start && at < end) ??
      near.find((token) => isOnLinesOf(token, index) && !isShared(token));
    const free = near.filter((token) => isOnLinesOf(token, index) || !isShared(token));
    const toChoice = (token: Token | undefined): { token?: Token; cost: number } => {
      if (!token) return { cost: 2 * reach };
      const distance = Math.max(0, start - token.at, token.at - end);
      return {
        token,
        cost: distance + (isRepeatedService(token, tokensFor(group)) ? REPEAT_WORDS : 0),
      };
    };
    return {
      before: toChoice(own ?? free.findLast(({ at }) => at < start)),
      after: toChoice(own ?? free.find(({ at }) => at > end)),
    };
  });
  const sumCosts = (side: 'before' | 'after'): number =>
    sumOf(choices, (choice) => choice[side].cost);
  const side = sumCosts('after') < sumCosts('before') ? 'after' : 'before';
  return choices.map((choice) => choice[side].token);
}

/** Two legs seldom have one number, but a footnote may repeat it. */
function isRepeatedService(token: Token, tokens: Token[]): boolean {
  const number = token.service?.number;
  return number !== undefined && tokens.find(({ service }) => service?.number === number) !== token;
}
