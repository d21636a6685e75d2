import type { Meaning } from '../words/language';
import { linesOf, means, type Role, type Token } from './token';

const LABEL_REACH_WORDS = 10;
const LONGEST_LABEL_LINE = 4;
/** A date and a time this close are one moment, as in "on 4 May at 18:00". */
const SAME_MOMENT_WORDS = 3;
const SHORTEST_WHOLE_WORD = 5;

/** Says of each date and time whether it is a departure, an arrival or beside the point. */
export function findRoles(tokens: Token[]): void {
  let carried: Role | undefined;
  for (const line of linesOf(tokens)) {
    let unused: Role | undefined;
    for (const sentence of sentencesOf(line)) unused = labelSentence(sentence);
    for (const [index, token] of line.entries()) {
      if (!token.date && !token.time) continue;
      const above =
        token.heading.length > 0 ? roleOf(token.heading) : index < 2 ? carried : undefined;
      token.role ??= above === 'aside' ? 'unlikely' : above;
    }
    const isLoneDate = line.length === 1 && line[0]?.date !== undefined;
    const isLoneLabel = line.length <= LONGEST_LABEL_LINE && line.at(-1)?.cell === 0;
    if (!isLoneDate) carried = isLoneLabel ? unused : undefined;
  }
  setAsideFormerTimes(tokens);
}

export function roleOf(meanings: Meaning[]): Role | undefined {
  return (['aside', 'depart', 'arrive'] as const).find((role) => meanings.includes(role));
}

/** Returns the role of a label that was left without a value. */
function labelSentence(sentence: Token[]): Role | undefined {
  let label: Token | undefined;
  let value: Token | undefined;
  for (const [index, token] of sentence.entries()) {
    if (token.date ?? token.time) {
      const isInReach = label && token.at - label.at <= LABEL_REACH_WORDS;
      // "16:45 (4:45 PM)" is one time.
      const isEcho =
        token.time &&
        token.time.minutes === sentence[index - 1]?.time?.minutes &&
        token.lead.includes('(');
      if (isEcho || means(sentence[index - 1], 'limit')) token.role = 'aside';
      else if (label && isInReach) token.role = roleOf(label.meanings);
      else if (value && continues(value, token)) token.role = value.role;
      [label, value] = [undefined, token];
    } else if (roleOf(token.meanings)) {
      // In "check-in for this departure ends at", the first label is the one that counts.
      const isWithinAside =
        means(label, 'aside') && label?.cell === token.cell && token.lead === ' ';
      if (!isWithinAside || means(token, 'aside') || sentence[index + 1]?.lead.includes(':'))
        label = token;
    } else if (
      means(label, 'aside') &&
      (token.service ?? (token.isClutter || means(token, 'outward', 'return')))
    ) {
      label = undefined;
    }
  }
  const isLabelledAfter =
    label && value?.time && label.at - value.at <= 2 && label.cell - value.cell <= 1;
  if (value && isLabelledAfter && means(label, 'aside') && sentence[0] === value)
    value.role ??= 'aside';
  return label && !value ? roleOf(label.meanings) : undefined;
}

/** The other half of a moment, or the end of a range such as "open 09:00-17:30". */
function continues(value: Token, next: Token): boolean {
  if (next.at - value.at > SAME_MOMENT_WORDS) return false;
  const isSameKind = Boolean(value.date) === Boolean(next.date);
  return (
    !isSameKind || (value.role === 'aside' && value.cell === next.cell && !/[,;)]/.test(next.lead))
  );
}

function sentencesOf(line: Token[]): Token[][] {
  const sentences: Token[][] = [[]];
  line.forEach((token, index) => {
    const previous = line[index - 1];
    const isAbbreviation = previous && !previous.time && previous.key.length < SHORTEST_WHOLE_WORD;
    if (/[!?;]/.test(token.lead) || (/^\)?\. $/.test(token.lead) && !isAbbreviation))
      sentences.push([]);
    sentences.at(-1)?.push(token);
  });
  return sentences;
}

/** In a notice of change, the one or two times after "previous" are no longer the leg's. */
function setAsideFormerTimes(tokens: Token[]): void {
  if (!tokens.some((token) => means(token, 'revised') || token.key === 'new')) return;
  let former: { at: number; timesLeft: number } | undefined;
  for (const token of tokens) {
    if (means(token, 'former')) former = { at: token.at, timesLeft: 2 };
    else if (means(token, 'revised') || (token.key === 'new' && /[\n\t.]/.test(token.lead)))
      former = undefined;
    else if (
      former &&
      token.time &&
      former.timesLeft > 0 &&
      token.at - former.at <= 2 * LABEL_REACH_WORDS
    ) {
      token.role = 'aside';
      former = { at: token.at, timesLeft: former.timesLeft - 1 };
    }
  }
}
