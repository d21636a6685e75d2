import type { Spot } from '@daymark/core/geo/point';
import { endOf, type Meal } from '@daymark/core/plan/item';
import { type Span, toMinutes } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';
import type { Ground } from '@daymark/planner/setting/locale';

import type { Situation } from '../../../situation';
import { sayTime } from '../../../wording/times';
import type { Link } from '../answer';
import type { CallOf } from '../answerCall';
import { locate, locateStay, type Thing, whereThen } from '../context/locate';
import { sayPart, spanOfPart } from '../context/partsOfDay';
import type { Visit } from '../context/visits';
import { dayOn, daysLeft, placeOn, presentOf, sayWhen, usualDate } from '../context/whereabouts';
import { coordinatesOf, mapSearchLink } from '../links';

/** The least time for which somewhere must stay open to be worth going to. */
export const SHORTEST_CALL_MINUTES = 30;
const SOON_MINUTES = 90;

type Request = Pick<CallOf<'findErrand'>, 'date' | 'time' | 'partOfDay' | 'near'>;

/** Where and when to look. */
export type Search = {
  origin: Thing & { spot: Spot };
  ground: Ground;
  /** They want it close by, rather than the best in town. */
  isLocal: boolean;
  /** "near Hotel Central" or "in Paris". */
  where: string;
  /** It should be open on one of these dates, within the span if there is one. */
  dates: [CalendarDate, ...CalendarDate[]];
  span?: Span;
  /** The time as they asked for it, such as "on Tuesday 11 May at 15:00". Empty if they named none. */
  when: string;
};

export function frameSearch(situation: Situation, request: Request, meal?: Meal): Search {
  const { time, partOfDay, near } = request;
  const named = near && locate(situation, near, request.date);
  const visit =
    named?.visit && named.visit.day.date >= usualDate(situation) ? named.visit : undefined;
  const date = request.date ?? visit?.day.date ?? presentOf(situation)?.day.date;
  const day = dayOn(situation, date);

  const span =
    askedSpan(situation, { ...request, date }, meal) ?? likelySpan(situation, date, visit);

  const onTheWay = day && span && whereThen(situation, day, span[0]);
  const wanted = [named, onTheWay].find(hasSpot);
  const origin = wanted ?? locateStay(situation, date ?? usualDate(situation));
  const ground = origin.outing ?? origin.locale.town;
  const isLocal = wanted !== undefined && wanted.is !== 'place';
  const [first = usualDate(situation), ...others] = date
    ? [date]
    : daysLeft(situation).flatMap((each) =>
        each.placeId === origin.locale.place.id ? each.date : [],
      );

  return {
    origin,
    ground,
    isLocal,
    where: isLocal
      ? `${origin.is === 'area' ? 'around' : 'near'} ${origin.name}`
      : `in ${ground.name}`,
    dates: [first, ...others],
    span,
    when: [
      request.date && sayWhen(situation, request.date),
      time ? `at ${sayTime(time, situation.traveller)}` : partOfDay && sayPart(partOfDay),
    ]
      .filter(Boolean)
      .join(' '),
  };
}

export function searchOnMap({ origin, isLocal, ground }: Search, words: string): Link {
  const where = isLocal
    ? `near ${coordinatesOf(origin.spot)}`
    : `in ${ground.name}, ${origin.locale.place.countryName}`;
  return mapSearchLink('Search the map', `${words} ${where}`);
}

function askedSpan(
  situation: Situation,
  { date, time, partOfDay }: Request,
  meal: Meal | undefined,
): Span | undefined {
  if (time) return [toMinutes(time), toMinutes(time) + SHORTEST_CALL_MINUTES];
  if (meal) return situation.atlas.mealTimesIn(placeOn(situation, date).country)[meal];
  return partOfDay && spanOfPart(partOfDay, dayOn(situation, date));
}

/** With no time named, they mean when they come out of that sight, or else now. */
function likelySpan(
  situation: Situation,
  date: CalendarDate | undefined,
  visit: Visit | undefined,
): Span | undefined {
  const present = presentOf(situation);
  const moments = [visit && { day: visit.day, minute: endOf(visit.item) }, present];
  const minutes = moments.flatMap((moment) =>
    moment && moment.day.date === date ? moment.minute : [],
  );
  return minutes.length > 0
    ? [Math.max(...minutes), Math.max(...minutes) + SOON_MINUTES]
    : undefined;
}

function hasSpot(thing: Thing | undefined): thing is Thing & { spot: Spot } {
  return thing?.spot !== undefined;
}
