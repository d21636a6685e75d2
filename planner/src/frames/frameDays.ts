import { randomUUID } from 'node:crypto';

import type { Day } from '@daymark/core/plan/day';
import type { Span } from '@daymark/core/time/clock';
import { type CalendarDate, monthOf } from '@daymark/core/time/dates';

import { type Setting, stopOn } from '../setting/setting';
import { daylightAt } from '../setting/sun';
import { longestMention } from '../travel/gateways';
import { listMoves } from '../travel/listMoves';
import { midnightOf } from '../travel/tripClock';
import { DAY, PAUSES } from '../tuning';
import { awayEntry } from '../wording/travel';
import { withoutClashes } from './clashes';
import { errandsOf } from './errands';
import type { Frame } from './frame';
import { type Spell, traceWhereabouts, type Whereabouts } from './spells';
import { outingStretch, townStretch, usualStart } from './stretches';

/** One frame for each date of the trip. The days of a plan that stands keep their ids and places. */
export function frameDays(setting: Setting, standing: Day[] = []): Frame[] {
  const moves = listMoves(setting);
  const { spells, absences } = traceWhereabouts(setting, moves, (dayIndex) =>
    standing.slice(dayIndex + 1).some(({ items }) => items.some(({ kind }) => kind === 'sight')),
  );
  const frames = setting.dates.map((date, dayIndex): Frame => ({
    day: standing[dayIndex] ?? blankDay(setting, spells, date, dayIndex),
    fixed: [],
    opening: [],
    closing: [],
    stretches: [],
  }));

  for (const draft of moves.flatMap(({ drafts }) => drafts))
    frames[draft.dayIndex]?.fixed.push(draft);
  for (const spell of spells) addSpell(setting, frames, spell);
  for (const absence of absences) addAbsence(setting, frames, absence);
  return frames.map((frame) => withoutClashes(setting, frame));
}

function blankDay(setting: Setting, spells: Spell[], date: CalendarDate, dayIndex: number): Day {
  const tonight = spells.findLast(({ arrival }) => arrival && arrival.departureDay <= dayIndex);
  const { place, guide } = (tonight ?? stopOn(setting, 0)).locale;
  return {
    id: randomUUID(),
    tripId: setting.brief.id,
    date,
    summary: '',
    placeId: place.id,
    placeName: place.name,
    timeZone: place.timeZone,
    daylight: daylightAt(place, date),
    climate: guide?.climate[monthOf(date) - 1] ?? null,
    holiday: setting.atlas.holidayOn(place, date) ?? null,
    items: [],
  };
}

function addSpell(setting: Setting, frames: Frame[], spell: Spell): void {
  const { fixed, opening, closing, free } = errandsOf(setting, spell);
  for (const draft of fixed) frames[draft.dayIndex]?.fixed.push(draft);
  for (const { dayIndex, entry } of opening) {
    const errands = frames[dayIndex]?.opening;
    if (!errands?.some(({ role }) => role === entry.role)) errands?.push(entry);
  }
  for (const { dayIndex, entry } of closing) frames[dayIndex]?.closing.push(entry);
  frames.forEach((frame, dayIndex) => {
    const stretch = townStretch(setting, { ...spell, free }, frame, dayIndex);
    if (stretch) frame.stretches.push(stretch);
  });
}

/** Time away is planned if the guide knows the place as a day trip, and otherwise only named. */
function addAbsence(
  setting: Setting,
  frames: Frame[],
  { after, from, until, locale }: Whereabouts['absences'][number],
): void {
  const outing = locale.outings.find(
    ({ name, aliases }) => longestMention([name, ...aliases], after.toName) > 0,
  );
  frames.forEach(({ day, fixed, stretches }, dayIndex) => {
    const span: Span = [
      Math.max(from - midnightOf(dayIndex), usualStart(setting, locale)),
      Math.min(until - midnightOf(dayIndex), DAY.bedtime.child),
    ];
    if (span[1] - span[0] < PAUSES.leastFreeTime) return;
    if (outing) stretches.push(outingStretch(setting, { day, dayIndex, locale }, outing, span));
    else fixed.push({ entry: awayEntry(after), span });
  });
}
