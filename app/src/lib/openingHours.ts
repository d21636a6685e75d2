import { type Hours, isAllDay, openSpansOn } from '@daymark/core/places/hours';
import type { Span } from '@daymark/core/time/clock';
import { type CalendarDate, weekdayOf } from '@daymark/core/time/dates';

import { venueWords } from '@/words/venue';

import type { DateRange } from './calendar';
import { type Formatter, weekdayName } from './format';

export function describeSpans(spans: Span[], format: Formatter): string {
  if (spans.length === 0) return venueWords.closed;
  return spans.some(isAllDay) ? venueWords.allDay : spans.map(format.span).join(', ');
}

export type HoursLine = { days: string; hours: string; dates: DateRange };

/** A week's hours, with days in a row that share them on one line. */
export function describeWeek(hours: Hours, week: CalendarDate[], format: Formatter): HoursLine[] {
  const runs: Omit<HoursLine, 'days'>[] = [];
  for (const date of week) {
    const text = describeSpans(openSpansOn(hours, date), format);
    const run = runs.at(-1);
    if (run?.hours === text) run.dates.last = date;
    else runs.push({ hours: text, dates: { first: date, last: date } });
  }
  return runs.map((run) => {
    const ends = [...new Set([run.dates.first, run.dates.last])].map((date) =>
      weekdayName(weekdayOf(date), 'short'),
    );
    return { ...run, days: runs.length === 1 ? venueWords.everyDay : ends.join(' – ') };
  });
}
