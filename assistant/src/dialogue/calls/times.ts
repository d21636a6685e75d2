import { type ClockTime, toClockTime } from '@daymark/core/time/clock';

import type { PartOfDay } from '../../tools/arguments';
import type { Mention } from '../../understanding/entities/entity';
import { foremost, mentionsOf, type Request } from '../../understanding/request';
import { Unclear } from '../unclear';

const HOUR = 60;
const HALF_A_DAY = 12 * HOUR;
const SHORTEST = 5;
const LONGEST = 24 * HOUR;
/** A longer duration outside the main clause, as in "after a 12 hour flight", is not the one requested. */
const MAX_ASIDE_MINUTES = 5 * HOUR;

/** The time of day near which a bare "8:30" is taken to lie. */
export const USUAL_TIMES = {
  morning: 8 * HOUR,
  midday: 13 * HOUR,
  afternoon: 15 * HOUR,
  sunset: 19 * HOUR,
  evening: 19 * HOUR,
  night: 21 * HOUR,
  lunch: 13 * HOUR,
  dinner: 19 * HOUR,
  sightseeing: 13.9 * HOUR,
};

/** The time wanted, and not the one of "from 10" or "instead of 10". */
export function timeAsked(request: Request): Mention<'time'> | undefined {
  const times = foremost(mentionsOf(request, 'time').filter(({ role }) => role !== 'instead'));
  return times.findLast(({ role }) => role !== 'from') ?? times[0] ?? bareHour(request);
}

/** Settles am or pm: by a part of the day that was named, or else by what is usual. */
export function minutesOf(time: Mention<'time'>, request: Request, usual: number): number {
  if (time.minutes === null) {
    throw new Unclear({
      text: `${time.words} isn't a time of day. What time do you mean?`,
      wants: 'time',
      about: time,
    });
  }
  if (time.isExact) return time.minutes;
  const part = mentionsOf(request, 'part').find(({ rank }) => rank === time.rank);
  const near = part ? USUAL_TIMES[part.partOfDay] : usual;
  const early = time.minutes % HALF_A_DAY;
  return Math.abs(early - near) < Math.abs(early + HALF_A_DAY - near) ? early : early + HALF_A_DAY;
}

export function clockTimeAsked(request: Request, usual: number): ClockTime | undefined {
  const time = timeAsked(request);
  return time && toClockTime(minutesOf(time, request, usual));
}

/** The start and end of "4-5pm" or "from 2 until 4". */
export function spanAsked(
  request: Request,
  usual: number,
): [start: number, end: number] | undefined {
  const [first, second] = foremost(mentionsOf(request, 'time'));
  if (!first || second?.role !== 'until') return undefined;
  const start = minutesOf(
    first,
    request,
    second.isExact && second.minutes ? second.minutes - 3 * HOUR : usual,
  );
  return [start, minutesOf(second, request, start + 5 * HOUR)];
}

export function partAsked(request: Request): PartOfDay | undefined {
  const parts = foremost(
    mentionsOf(request, 'part').filter(({ role }) => !['from', 'instead', 'except'].includes(role)),
  );
  return parts.at(-1)?.partOfDay;
}

export function lengthAsked(request: Request): number | undefined {
  const length = foremost(
    mentionsOf(request, 'minutes').filter(
      ({ role, rank, amount }) =>
        role !== 'from' && role !== 'instead' && (rank === 0 || amount <= MAX_ASIDE_MINUTES),
    ),
  ).at(-1);
  return length && clampLength(length.amount);
}

export function clampLength(minutes: number): number {
  return Math.min(Math.max(Math.round(minutes), SHORTEST), LONGEST);
}

/** The 8 of "dinner Friday 8". */
function bareHour(request: Request): Mention<'time'> | undefined {
  const last = request.mentions.at(-1);
  const isHour =
    last?.type === 'number' &&
    Number.isInteger(last.amount) &&
    last.amount < 24 &&
    /@number(( [.?]| please)*$| (would|works|suits|instead|then)\b)/.test(request.gist);
  return isHour
    ? { ...last, type: 'time', minutes: last.amount * HOUR, isExact: last.amount > 12 }
    : undefined;
}
