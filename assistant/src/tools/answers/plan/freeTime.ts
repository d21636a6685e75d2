import type { Day } from '@daymark/core/plan/day';
import { endOf, startOf } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { roundDownToFive, type Span } from '@daymark/core/time/clock';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { bullets, lines, sayList, sentences } from '../../../wording/sentences';
import { saySpan, sayTime } from '../../../wording/times';
import { daysLeft, sayWhen } from '../context/whereabouts';

const SHORTEST_FREE_MINUTES = 45;
const MOST_GAPS_SHOWN = 5;

export function sayFreeTimeOn(situation: Situation, day: Day): string {
  const { traveller } = situation;
  const when = sayWhen(situation, day.date);
  const busy = day.items.filter(isCommitment);
  if (busy.length === 0) return sentences(`You're free all day ${when}`);
  const gaps = freeSpans(situation, day).map((span) => `from ${saySpan(span, traveller)}`);
  return sentences(
    gaps.length > 0 ? `${when} you're free ${sayList(gaps)}` : `There's no real gap ${when}`,
    `Nothing is planned before ${sayTime(Math.min(...busy.map(startOf)), traveller)} or after ${sayTime(Math.max(...busy.map(endOf)), traveller)}`,
  );
}

export function sayFreeTime(situation: Situation): string {
  const gaps = daysLeft(situation).flatMap((day) =>
    freeSpans(situation, day).map((span) => ({ day, span })),
  );
  if (gaps.length === 0)
    return "The days are full, with no real gaps. Name a morning or afternoon and I'll clear it.";
  const longest = gaps
    .toSorted((one, other) => lengthOf(other.span) - lengthOf(one.span))
    .slice(0, MOST_GAPS_SHOWN);
  return lines(
    gaps.length > longest.length ? 'Your longest free stretches:' : "You're free at these times:",
    bullets(
      gaps
        .filter((gap) => longest.includes(gap))
        .map(({ day, span }) => `${sayDay(day.date)}, ${saySpan(span, situation.traveller)}`),
    ),
  );
}

/** The stretches between commitments, less the time that it takes to reach the next. */
function freeSpans({ trip }: Situation, day: Day): Span[] {
  const busy = day.items.filter(isCommitment);
  const approaches = approachesOf(busy, trip);
  return busy
    .map((item, index): Span => [
      Math.max(...busy.slice(0, index).map(endOf)),
      roundDownToFive(startOf(item) - (approaches[index]?.minutes ?? 0)),
    ])
    .slice(1)
    .filter((span) => lengthOf(span) >= SHORTEST_FREE_MINUTES);
}

function isCommitment({ role }: Day['items'][number]): boolean {
  return role !== 'free' && role !== 'break';
}

function lengthOf([from, to]: Span): number {
  return to - from;
}
