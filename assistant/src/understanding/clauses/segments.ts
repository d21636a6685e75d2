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

/** Each run of punctuation and conjunctions inside a message. The range is empty where only a verb marks the break. */
export function findSeparators(symbols: string[]): Range[] {
  const separators: Range[] = [];
  symbols.forEach((symbol, index) => {
    const previous = separators.at(-1);
    if (BREAKS.has(symbol)) {
      if (previous?.[1] === index) previous[1] = index + 1;
      else separators.push([index, index + 1]);
    } else if (
      (symbol === '@meal' && symbols[index - 1] === '@item') ||
      (COMMANDS.includes(symbol) && startsNewCommand(symbols.slice(previous?.[1] ?? 0, index)))
    ) {
      separators.push([index, index]);
    }
  });
  return separators.filter(([from, to]) => from > 0 && to < symbols.length);
}

/** Cuts at every separator, except inside a list such as "the Louvre and the Orsay". */
export function splitSegments(symbols: string[]): Range[] {
  const isContent = (symbol: string): boolean => !BREAKS.has(symbol);
  if (!symbols.some(isContent)) return [];
  const separators = findSeparators(symbols).filter(([from]) => !joinsList(symbols, from));
  const starts = [symbols.findIndex(isContent), ...separators.map(([, to]) => to)];
  const end = symbols.findLastIndex(isContent) + 1;
  return starts.map((start, index) => [start, separators[index]?.[0] ?? end]);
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
