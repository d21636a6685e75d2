import { between } from '../nearness';
import type { Meaning } from '../words/language';
import { isFree, isTime, means, type Role, splitBy, type TimeToken, type Token } from './token';

const LABEL_REACH_WORDS = 10;
const LONGEST_LABEL_LINE = 4;
/** A date and a time this close are one moment, as in "on 4 May at 18:00". */
const SAME_MOMENT_WORDS = 3;
const NOTICE_WORDS = 60;
const FEWEST_PROSE_WORDS = 6;
const STATUS_BAR_INDICATOR = /^(?:[345]g|lte|wifi|\d{1,3})$/;

/** Says of each date and time whether it is a departure, an arrival or beside the point. */
export function findRoles(tokens: Token[]): void {
  let carried: Role | undefined;
  for (const line of splitBy('line', tokens)) {
    let unused: Role | undefined;
    for (const sentence of splitBy('sentence', line)) unused = labelSentence(sentence);
    for (const [index, token] of line.entries()) {
      if ((!token.date && !token.time) || token.isInProse) continue;
      const above =
        token.heading.length > 0 ? roleOf(token.heading) : index < 2 ? carried : undefined;
      token.role ??= above === 'aside' ? 'unlikely' : above;
    }
    const isLoneDate = line.length === 1 && line[0]?.date !== undefined;
    const isLoneLabel = line.length <= LONGEST_LABEL_LINE && line.at(-1)?.cell === 0;
    if (!isLoneDate) carried = isLoneLabel ? unused : undefined;
  }
  setAsideFormerTimes(tokens);
  setAsideAmounts(tokens.filter(isTime));
  excludeStatusBarTime(tokens);
  promoteBoardingTimes(tokens);
}

function roleOf(meanings: Meaning[]): Role | undefined {
  return (['aside', 'depart', 'arrive'] as const).find((role) => meanings.includes(role));
}

/** The time of boarding is beside the point, but its day is the day of leaving. */
function roleGiven(label: Token, value: Token): Role | undefined {
  return value.date && isBoardingLabel(label) ? undefined : roleOf(label.meanings);
}

/** Returns the role of a label that was left without a value. */
function labelSentence(sentence: Token[]): Role | undefined {
  let label: Token | undefined;
  let value: Token | undefined;
  const isInProse = isProse(sentence);
  for (const [index, token] of sentence.entries()) {
    token.isInProse = isInProse;
    if (token.date ?? token.time) {
      const isInReach = label && token.at - label.at <= LABEL_REACH_WORDS;
      // "16:45 (4:45 PM)" is one time.
      const isEcho =
        token.time &&
        token.time.minutes === sentence[index - 1]?.time?.minutes &&
        /[(/]/.test(token.lead);
      if (isEcho || means(sentence[index - 1], 'limit')) token.role = 'aside';
      else if (isRescheduleLabel(sentence[index - 3])) token.role = undefined;
      else if (label && isInReach) token.role = roleGiven(label, token);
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
      (token.service ?? (token.isDuration || means(token, 'outward', 'return')))
    ) {
      label = undefined;
    }
  }
  const isLabelledAfter =
    label && value?.time && label.at - value.at <= 2 && label.cell - value.cell <= 1;
  if (value && isLabelledAfter && means(label, 'aside') && sentence[0] === value)
    value.role ??= 'aside';
  const hasOwnValue = means(label, 'aside') && sentence.some(({ isSpent }) => isSpent);
  return label && !value && !hasOwnValue ? roleOf(label.meanings) : undefined;
}

/** The other half of a moment, or the end of a range such as "open 09:00-17:30". */
function continues(value: Token, next: Token): boolean {
  if (next.at - value.at > SAME_MOMENT_WORDS) return false;
  const isSameKind = Boolean(value.date) === Boolean(next.date);
  return (
    !isSameKind || (value.role === 'aside' && value.cell === next.cell && !/[,;)]/.test(next.lead))
  );
}

function isProse(sentence: Token[]): boolean {
  const words = sentence.filter((token) => isFree(token) || means(token, 'plain', 'from', 'to'));
  return (
    sentence[0]?.cell === sentence.at(-1)?.cell &&
    words.length >= FEWEST_PROSE_WORDS &&
    words.filter((word) => !isFree(word)).length > 2
  );
}

/** Where the times have colons, "6.50" is a price. */
function setAsideAmounts(times: TimeToken[]): void {
  if (times.filter(({ time, role }) => time.style !== '.' && role !== 'aside').length < 2) return;
  for (const token of times)
    if (/^\d+\.\d+$/.test(token.text) && !token.text.startsWith('0')) token.role ??= 'unlikely';
}

/** In a notice of change, all from "previous" to its one or two times is no longer the leg's. */
function setAsideFormerTimes(tokens: Token[]): void {
  const revisions = tokens.filter((token) => means(token, 'revised'));
  for (const { at } of tokens.filter((token) => means(token, 'former'))) {
    if (between(revisions, at - NOTICE_WORDS, at + NOTICE_WORDS).length === 0) continue;
    const [revision] = between(revisions, at, at + NOTICE_WORDS);
    const stretch = between(tokens, at, revision?.at ?? at + NOTICE_WORDS / 2);
    const lastAt = stretch.filter(isTime).slice(0, 2).at(-1)?.at ?? at;
    for (const token of between(stretch, at, lastAt + 1)) {
      if (token.time) token.role = 'aside';
      if (token.date) token.role = 'unlikely';
      if (token.service) token.service.isSure = false;
    }
  }
}

/** Text copied from a screenshot starts with the phone's clock, which pairs with no other time. */
function excludeStatusBarTime(tokens: Token[]): void {
  const [first, ...others] = tokens.filter(({ line }) => line === tokens[0]?.line);
  if (!first?.time || !others.every(({ key }) => STATUS_BAR_INDICATOR.test(key))) return;
  const timeCount = tokens.filter(
    ({ time, role }) => time && role !== 'aside' && role !== 'unlikely',
  ).length;
  if (timeCount > 1 && timeCount % 2 === 1) first.role = 'aside';
}

/** A boarding time is the departure when the arrival after it has no other. */
function promoteBoardingTimes(tokens: Token[]): void {
  let boardingTime: Token | undefined;
  let hasDeparture = false;
  tokens.forEach((token, index) => {
    if (!token.time) return;
    if (token.role === 'arrive') {
      if (boardingTime && !hasDeparture) boardingTime.role = 'depart';
      boardingTime = undefined;
      hasDeparture = false;
    } else if (token.role !== 'aside') {
      hasDeparture = true;
    } else if (tokens.slice(Math.max(0, index - SAME_MOMENT_WORDS), index).some(isBoardingLabel)) {
      boardingTime = token;
    }
  });
}

function isBoardingLabel(token: Token): boolean {
  return means(token, 'aside') && means(token, 'from');
}

/** In "moved from 10:30 to 11:45", the second value replaces the first. It does not end a range. */
function isRescheduleLabel(token: Token | undefined): boolean {
  return token !== undefined && means(token, 'limit') && token.key.endsWith(' from');
}
