import type { Atlas } from '@daymark/atlas/atlas';
import { venuesOf } from '@daymark/atlas/guides/guide';
import { openSpansOn } from '@daymark/core/places/hours';
import type { Venue } from '@daymark/core/places/venue';
import { addDays, type CalendarDate, listDates, weekdayOf } from '@daymark/core/time/dates';
import { joinWithAnd } from '@daymark/core/wording/grammar';

import type { Brief } from './brief';
import { bestOf, sumOf } from './collections';
import { DATES } from './tuning';
import { capitalise } from './wording/phrases';

const LONGEST_MONTH = 31;
const SATURDAY = 6;

export type DatesWanted = Pick<Brief, 'stops' | 'pickedSights'> & {
  /** YYYY-MM. */
  month: string;
  nights: number;
  today: CalendarDate;
};

export type PickedDates = { startDate: CalendarDate; endDate: CalendarDate; reason: string };

type Option = {
  startDate: CalendarDate;
  closures: number;
  missedPicks: number;
  holidays: number;
  hasWeekend: boolean;
};

/** The best run of nights inside a month, or undefined if what is left of the month is too short. */
export function pickDates(atlas: Atlas, wanted: DatesWanted): PickedDates | undefined {
  const { month, nights, today } = wanted;
  const options = listDates(`${month}-01`, addDays(`${month}-01`, LONGEST_MONTH - 1))
    .filter((date) => date >= today && addDays(date, nights).startsWith(month))
    .map((date) => weigh(atlas, wanted, date));
  const best = bestOf(
    options,
    ({ startDate, closures, missedPicks, holidays, hasWeekend }) =>
      (hasWeekend ? DATES.weekend : 0) -
      closures * DATES.closure -
      missedPicks * DATES.missedPick -
      holidays * DATES.holiday -
      (startDate < addDays(today, DATES.noticeDays) ? DATES.shortNotice : 0),
  );
  if (!best) return undefined;
  const reason = reasonFor(best, options);
  return { startDate: best.startDate, endDate: addDays(best.startDate, nights), reason };
}

function weigh(atlas: Atlas, wanted: DatesWanted, startDate: CalendarDate): Option {
  const nights = listDates(startDate, addDays(startDate, wanted.nights - 1));
  const hasWeekend = nights.some((date) => weekdayOf(date) === SATURDAY);
  const option = { startDate, closures: 0, missedPicks: 0, holidays: 0, hasWeekend };
  for (const stop of wanted.stops) {
    const dates = nights.splice(0, stop.nights);
    const guide = atlas.findGuide(stop.place.id);
    const closedDays = ({ hours }: Venue): number =>
      dates.filter((date) => openSpansOn(hours, date).length === 0).length;
    const picks = (guide ? venuesOf(guide) : []).filter(({ id }) =>
      wanted.pickedSights.includes(id),
    );
    option.closures += sumOf(guide?.sights.slice(0, DATES.mainSights) ?? [], closedDays);
    option.missedPicks += picks.filter((pick) => closedDays(pick) === dates.length).length;
    option.holidays += dates.filter((date) => atlas.holidayOn(stop.place, date)).length;
  }
  return option;
}

function reasonFor(best: Option, options: Option[]): string {
  const closures = options.map((option) => option.closures);
  const hasFewestClosures =
    best.closures === Math.min(...closures) && best.closures < Math.max(...closures);
  const merits = [
    best.hasWeekend && 'takes in a weekend',
    best.missedPicks === 0 &&
      options.some(({ missedPicks }) => missedPicks > 0) &&
      'finds all your picks open',
    hasFewestClosures && 'has the fewest closures',
    best.holidays === 0 && 'avoids public holidays',
  ].filter((merit) => merit !== false);
  return merits.length > 0
    ? capitalise(joinWithAnd(merits))
    : 'The best fit in what is left of the month';
}
