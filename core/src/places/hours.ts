import { z } from 'zod';

import { MINUTES_A_DAY, type Span } from '../time/clock';
import { type CalendarDate, weekdayOf } from '../time/dates';

const hoursRuleSchema = z.object({
  /** Ranges of MM-DD, which may run over New Year. Absent means all year. */
  dates: z.array(z.tuple([z.string(), z.string()])).optional(),
  /** 1 for Monday to 7 for Sunday. Absent means every day. */
  weekdays: z.array(z.number()).optional(),
  /** Empty when closed. */
  spans: z.array(z.tuple([z.number(), z.number()])),
});

/** Usual hours. The last rule that covers a date decides it, and a date with no rule is closed. */
export const hoursSchema = z.array(hoursRuleSchema);

export type HoursRule = z.infer<typeof hoursRuleSchema>;
export type Hours = z.infer<typeof hoursSchema>;

export function openSpansOn(hours: Hours, date: CalendarDate): Span[] {
  const monthDay = date.slice(5);
  const weekday = weekdayOf(date);
  const isInSeason = ([from, to]: [string, string]): boolean =>
    from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;
  const covers = ({ dates, weekdays }: HoursRule): boolean =>
    (dates?.some(isInSeason) ?? true) && (weekdays?.includes(weekday) ?? true);
  return hours.findLast(covers)?.spans ?? [];
}

export function isAllDay([from, to]: Span): boolean {
  return from === 0 && to >= MINUTES_A_DAY;
}

/** The first minute, at or after `notBefore`, at which a whole visit fits within the open spans. */
export function earliestOpenStart(
  spans: Span[],
  notBefore: number,
  minutes: number,
): number | undefined {
  const span = spans.find(
    (open) => isAllDay(open) || Math.max(open[0], notBefore) + minutes <= open[1],
  );
  return span && Math.max(span[0], notBefore);
}

export function isOpenThroughout(spans: Span[], [start, end]: Span): boolean {
  return earliestOpenStart(spans, start, end - start) === start;
}
