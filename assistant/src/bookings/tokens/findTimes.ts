import { MINUTES_A_DAY } from '@daymark/core/time/clock';

import { entriesOf, type Language } from '../words/language';
import type { Groups, Sheet } from './sheet';
import { isFree, means, type Token, type WrittenTime } from './token';

export const HALF_A_DAY = MINUTES_A_DAY / 2;
const START = String.raw`(?<![a-z\d]|\d[:.])`;
const HALF = String.raw`(?:[ \t]?(?<half>[ap])\.? ?m\b|(?<letter>[ap])\b)`;
const COMPACT = /^(?<hour>[01]\d|2[0-3])(?<minute>[0-5]\d)(?<unit>h|hrs?)?$/;

export function findTimes(sheet: Sheet, languages: Language[]): void {
  const nextDay = languages.flatMap((language) => entriesOf(language.nextDay)).join('|');
  const later = String.raw`(?:\s?\(?j?\+ ?(?<days>[12])(?![\d:]|[ -]\(?\d{3})(?: ?(?:days?|tag|jour|dia|giorno)\b)?\)?|,? \(?(?<nextDay>${nextDay})\)?)?`;
  const take = (style: WrittenTime['style'], form: string): void =>
    sheet.take(new RegExp(START + form + later, 'g'), (groups) => {
      const time = readTime(groups, style);
      return time && { time };
    });

  take('meridiem', String.raw`(?<hour>\d\d?)[:.]?(?<minute>\d\d)(?::\d\d)?${HALF}`);
  take('meridiem', String.raw`(?<hour>\d\d?) ?(?<half>[ap])\.?m\b(?! ¤)`);
  take('meridiem', String.raw`(?<hour>\d\d?)(?<half>[ap])\.?m\b`);
  take(
    ':',
    String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::\d\d(?:[+-]\d\d:\d\d)?)?(?!\d)(?: ?(?:uhr|hrs?|hs?)\b)?`,
  );
  take('h', String.raw`(?<hour>\d\d?) ?h ?(?<minute>\d\d)(?![a-z\d])`);
  take(
    '.',
    String.raw`(?<hour>\d\d?)\.(?<minute>\d\d)(?:(?: ?(?:uhr|hrs?|h))\b|(?![a-z\d%]|\.\d))`,
  );
  take('h', String.raw`(?<hour>\d\d?)(?: uhr|(?<=\bat? \d\d?)h)\b`);
}

/** "0735" is a time only where one is expected: after a label or a date, before "hrs", or in a pair. */
export function findCompactTimes(tokens: Token[]): void {
  const compactOf = (token: Token | undefined): Groups | undefined =>
    token && isFree(token) ? COMPACT.exec(token.key)?.groups : undefined;

  tokens.forEach((token, index) => {
    const groups = compactOf(token);
    if (!groups) return;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isInLongerNumber =
      previous && isFree(previous) && /^\d+$/.test(previous.key) && token.lead.length === 1;
    const isAfterDateAndWeekday =
      means(previous, 'plain') && tokens[index - 2]?.date && tokens[index - 2]?.line === token.line;
    const isExpected =
      isAfterDateAndWeekday ||
      groups.unit !== undefined ||
      /^(hrs?|hours)$/.test(next?.key ?? '') ||
      means(previous, 'depart', 'arrive') ||
      previous?.key === 'at' ||
      token.heading.some((meaning) => meaning === 'depart' || meaning === 'arrive') ||
      (previous?.line === token.line &&
        (previous.date !== undefined || previous.time?.style === 'compact')) ||
      (next?.line === token.line && !isInLongerNumber && compactOf(next) !== undefined);
    if (isExpected) token.time = readTime(groups, 'compact');
  });
}

/** In "2:35 - 4:20pm", the one "pm" serves both. */
export function shareMeridiems(tokens: Token[]): void {
  tokens.forEach(({ time: second, lead }, index) => {
    const first = tokens[index - 1]?.time;
    if (!first || first.isHalfKnown || second?.style !== 'meridiem' || !lead.includes('-')) return;
    const afternoon = (first.minutes % HALF_A_DAY) + HALF_A_DAY;
    const isMorning = afternoon > second.minutes && afternoon - HALF_A_DAY <= second.minutes;
    Object.assign(first, {
      minutes: afternoon - (isMorning ? HALF_A_DAY : 0),
      style: 'meridiem',
      isHalfKnown: true,
    });
  });
}

function readTime(groups: Groups, style: WrittenTime['style']): WrittenTime | undefined {
  const [hour, minute] = [Number(groups.hour), Number(groups.minute ?? 0)];
  if (hour > 23 || minute > 59) return undefined;
  const half = groups.half ?? groups.letter;
  const hourOfDay = half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return {
    minutes: hourOfDay * 60 + minute,
    style,
    isHalfKnown:
      (style !== ':' && style !== '.') ||
      hour > 12 ||
      Boolean(groups.nextDay?.endsWith('morning')) ||
      /^0/.test(groups.hour ?? ''),
    daysLater: groups.nextDay ? 1 : groups.days ? Number(groups.days) : undefined,
  };
}
