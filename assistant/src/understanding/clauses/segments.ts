import type { Term } from '../entities/findTerms';
import { phrases } from '../text/phrases';

/** Some of a message's terms. */
export type Range = [from: number, to: number];

const BREAKS = new Set([
  ',',
  ...phrases('., ?, ;, +, -, (, ), and, but, so, then, also, plus, because, since, while'),
]);
/** Dictation has no commas, so one of these straight after a mention starts a new segment. */
const COMMANDS = phrases(
  'add, remove, move, drop, swap, delete, skip, put, cancel, replace, ditch',
);
const SINGULAR_VERBS = phrases('is, goes, needs, moves, stays, has, gets, comes');
const LISTED = [
  ['@item', '@venue', '@nth', '@outing'],
  ['@kind'],
  ['@meal'],
  ['@day'],
  ['@time'],
  ['@food'],
  ['@part'],
];

/** Cuts at punctuation and conjunctions, but not inside a list such as "the Louvre and the Orsay". */
export function splitSegments(terms: readonly Term[]): Range[] {
  const symbols = terms.map(({ symbol }) => symbol);
  const segments: Range[] = [];
  let from = 0;
  const cut = (to: number, next: number): void => {
    if (to > from) segments.push([from, to]);
    from = next;
  };
  symbols.forEach((symbol, at) => {
    if (BREAKS.has(symbol) && !joinsList(symbols, at)) cut(at, at + 1);
    else if (COMMANDS.includes(symbol) && startsNewCommand(symbols.slice(from, at))) cut(at, at);
  });
  cut(symbols.length, symbols.length);
  return segments;
}

/** Whether a command verb after `lead` begins a second request. */
function startsNewCommand(lead: string[]): boolean {
  if (lead.at(-1)?.startsWith('@')) return true;
  return (
    lead.at(-1) !== 'to' && lead.includes('@item') && lead.some((word) => COMMANDS.includes(word))
  );
}

function joinsList(symbols: string[], at: number): boolean {
  const next = at + (['the', 'a'].includes(symbols[at + 1] ?? '') ? 2 : 1);
  const isBetweenPeers = LISTED.some(
    (peers) => peers.includes(symbols[at - 1] ?? '') && peers.includes(symbols[next] ?? ''),
  );
  if (!isBetweenPeers) return false;
  const following = symbols[next + 1];
  if (symbols[at] === ',') return following === undefined || BREAKS.has(following);
  return (
    ['and', '+', '-', 'then'].includes(symbols[at] ?? '') &&
    !SINGULAR_VERBS.includes(following ?? '')
  );
}
