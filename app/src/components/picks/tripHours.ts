import { type Hours, openSpansOn } from '@daymark/core/places/hours';
import { type CalendarDate, weekdayOf } from '@daymark/core/time/dates';
import { joinDetails } from '@daymark/core/wording/grammar';

import { type Formatter, weekdayName } from '@/lib/format';
import { describeSpans } from '@/lib/openingHours';
import { spoken } from '@/words/grammar';
import { pickWords } from '@/words/picks';
import { venueWords } from '@/words/venue';

const MAX_NAMED_DAYS = 3;

export function isClosedThroughout(hours: Hours, dates: CalendarDate[]): boolean {
  return dates.length > 0 && dates.every((date) => openSpansOn(hours, date).length === 0);
}

/** The commonest hours on some dates, and the days that differ: "10:00 – 18:00 · Closed Mon". */
export function describeHoursOn(hours: Hours, dates: CalendarDate[], format: Formatter): string {
  const open = dates.filter((date) => openSpansOn(hours, date).length > 0);
  if (open.length === 0) return pickWords.openSomeDays;
  const texts = open.map((date) => describeSpans(openSpansOn(hours, date), format));
  const countOccurrences = (text: string): number => texts.filter((other) => other === text).length;
  const [usual, ...others] = [...new Set(texts)].sort(
    (one, other) => countOccurrences(other) - countOccurrences(one),
  );
  const closed = dates.filter((date) => !open.includes(date));
  return closed.length > 0
    ? joinDetails(usual, describeClosures(open, closed, format))
    : joinDetails(usual, others.length > 0 && pickWords.hoursVary);
}

function describeClosures(open: CalendarDate[], closed: CalendarDate[], format: Formatter): string {
  const [openDays, closedDays] = [nameDays(open, closed, format), nameDays(closed, open, format)];
  if (Math.min(openDays.length, closedDays.length) > MAX_NAMED_DAYS) return pickWords.openSomeDays;
  return closedDays.length <= openDays.length
    ? venueWords.closedOn(spoken(...closedDays))
    : pickWords.openOnly(spoken(...openDays));
}

/** By weekday, unless one of the other dates shares it, as happens with a holiday. */
function nameDays(dates: CalendarDate[], others: CalendarDate[], format: Formatter): string[] {
  const otherWeekdays = others.map(weekdayOf);
  const names = dates.map((date) =>
    otherWeekdays.includes(weekdayOf(date))
      ? format.date(date)
      : weekdayName(weekdayOf(date), 'short'),
  );
  return [...new Set(names)];
}
