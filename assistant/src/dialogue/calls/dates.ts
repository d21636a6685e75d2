import { addDays, type CalendarDate, weekdayOf } from '@daymark/core/time/dates';

import type { Mention } from '../../understanding/entities/entity';
import { foremost, mentionsOf, type Request } from '../../understanding/request';
import { sayDay } from '../../wording/days';
import { sayCount } from '../../wording/sentences';
import { type Scene, tripToday } from '../scene';
import { dayOptions, Unclear, whichDay } from '../unclear';

/** The days that a request is for, leaving out those of "not Tuesday" and "except Friday". */
export function daysAsked(request: Request): Mention<'day'>[] {
  const all = mentionsOf(request, 'day');
  const isExcepted = ({ words }: Mention): boolean =>
    all.some((day) => day.role === 'except' && day.words === words);
  const days = all.filter((day) => !isRuledOut(day) && !isExcepted(day));
  // In "remove that day's lunch, the 11th", the explicit day says which is meant.
  const explicit = days.filter(({ offset }) => offset !== 0);
  return explicit.length > 0 ? explicit : days;
}

function isRuledOut({ role }: Mention): boolean {
  return role === 'except' || role === 'instead';
}

export function datesRuledOut(request: Request): CalendarDate[] {
  return mentionsOf(request, 'day')
    .filter(isRuledOut)
    .flatMap(({ dates }) => dates);
}

/** The day under discussion, or else today during the trip. */
export function dateInMind(scene: Scene): CalendarDate | undefined {
  const { date } = scene.memory;
  return date && scene.calendar.all.includes(date) ? date : tripToday(scene);
}

/** A mention's dates, inside the trip or not. "The day after" counts from `base`. */
export function datesNamed(
  { dates, offset }: Mention<'day'>,
  scene: Scene,
  base = dateInMind(scene),
): CalendarDate[] {
  if (offset === undefined) return dates;
  return base ? [addDays(base, offset)] : [];
}

/** The days of the trip that a mention means. It asks if there are none, or a choice. */
export function tripDates(day: Mention<'day'>, scene: Scene, base?: CalendarDate): CalendarDate[] {
  const named = datesNamed(day, scene, base);
  if (day.offset !== undefined && named.length === 0)
    throw whichDay('Which day do you mean?', scene, day);
  const dates = named.filter((date) => scene.calendar.all.includes(date));
  if (dates.length === 0) throw outsideTrip(scene, day);
  if (!day.isOneOf || dates.length === 1 || isAnyDay(day, scene)) return dates;
  // With "Tuesday or Wednesday" either will do, whereas "Tuesday" on a long trip is ambiguous.
  if (new Set(dates.map(weekdayOf)).size === dates.length) return dates.slice(0, 1);
  if (scene.memory.date && dates.includes(scene.memory.date)) return [scene.memory.date];
  throw new Unclear({
    text: 'Which of these days do you mean?',
    wants: 'day',
    options: dayOptions(dates, scene),
    about: day,
  });
}

export function isAnyDay({ dates, isOneOf }: Mention<'day'>, { calendar }: Scene): boolean {
  return Boolean(isOneOf) && dates.length === calendar.numbered.length;
}

/** Every day of the trip that the request's own clause names. A stop of several stands for its days. */
export function datesAsked(request: Request, scene: Scene): CalendarDate[] {
  const named = [...new Set(foremost(daysAsked(request)).flatMap((day) => tripDates(day, scene)))];
  if (named.length > 0 || scene.trip.stops.length < 2) return named;
  const stops = mentionsOf(request, 'here').flatMap(({ anchors }) => anchors);
  return scene.trip.days
    .filter(({ placeId }) => stops.some((stop) => stop.is === 'place' && stop.placeId === placeId))
    .map(({ date }) => date);
}

/** For a question that can be answered without one: the trip's day that it names, if it does. */
export function dateIfAny(request: Request, scene: Scene): CalendarDate | undefined {
  const [day] = daysAsked(request);
  const dates = day
    ? datesNamed(day, scene).filter((date) => scene.calendar.all.includes(date))
    : [];
  return dates.length === 1 || day?.isOneOf ? dates[0] : undefined;
}

export function outsideTrip(scene: Scene, about?: Mention): Unclear {
  const { trip } = scene;
  const span = `${sayCount(trip.days.length, 'day')}, from ${sayDay(trip.startDate)} until you leave on ${sayDay(trip.endDate)}`;
  return whichDay(
    `That day is outside this trip, which has ${span}. Which day do you mean?`,
    scene,
    about,
  );
}
