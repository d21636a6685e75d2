import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';

import type { When } from '../../tools/edits/editCall';
import type { Mention, Role } from '../../understanding/entities/entity';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { dateOf, plannedItems, type Scene } from '../scene';
import { datesNamed, daysAsked, isAnyDay, outsideTrip, tripDates } from './dates';
import { itemsMeant } from './items';
import { clockTimeAsked, partAsked, USUAL_TIMES } from './times';

const FIRST = phrases(
  'first, start the day, start @day with, begin the day, begin @day with, start with, begin with, start of, beginning of, kick off, top of, open the day',
);
const LAST = phrases(
  'last, end the day, finish the day, end @day, finish @day, end with, finish with, end of, round off, finale',
);
const NOT_A_POSITION = phrases(
  'whatever, last time, first time, last year, last minute, last @part, last week, last month, last trip, first trip, first visit, at last, at first, first of all',
);
const EARLIER = phrases('earlier, before, sooner, forward, up, ahead, early');
const AFTER_DARK =
  /\b(bar|club|show|concert|gig|drinks|opera|theatre|ballet|karaoke|party|cabaret|comedy|film|movie|cinema|pub|flamenco|fado|jazz|musical|match|game)\b/i;

/** Where in the trip a request puts something. `item` is what moves, if it is in the plan already. */
export function whenAsked(request: Request, scene: Scene, item?: PlanItem): When {
  const reference = (role: Role): PlanItem | undefined => referenceItem(role, request, scene, item);
  const [before, after, beside] = [
    reference('before'),
    reference('after'),
    reference('beside') ?? reference('near'),
  ];
  const neighbour = before ?? after ?? beside;
  const day = destinationDay(request, scene, item);

  if (day?.offset && neighbour) return { date: tripDates(day, scene, dateOf(neighbour, scene))[0] };
  const base = day?.offset && item ? dateOf(item, scene) : undefined;
  const time = clockTimeAsked(request, usualTime(request, item));
  return {
    date:
      shiftedDate(request, scene, item) ??
      (day && resolveDate(day, request, scene, base)) ??
      (neighbour && dateOf(neighbour, scene)),
    time,
    partOfDay: time || before || after ? undefined : partAsked(request),
    position: time || before || after || item?.meal ? undefined : positionAsked(request),
    beforeItemId: before?.id,
    afterItemId: after?.id,
  };
}

export function isBlank(when: When): boolean {
  return Object.values(when).every((value) => value === undefined);
}

export function isEarlier(request: Request): boolean {
  return request.intent === 'earlier' || (request.intent !== 'later' && says(request, EARLIER));
}

export function usualTime(request: Request, item?: PlanItem): number {
  const meal = item ? item.meal : mentionsOf(request, 'meal')[0]?.meal;
  if (meal) return USUAL_TIMES[meal];
  if (/\b(breakfast|run|jog|yoga)\b/i.test(item?.title ?? request.text))
    return USUAL_TIMES.morning + 3 * 60;
  const isEvening = item
    ? startOf(item) >= USUAL_TIMES.evening - 60
    : AFTER_DARK.test(request.text);
  return isEvening ? USUAL_TIMES.evening - 2.5 * 60 : USUAL_TIMES.sightseeing;
}

/** Of "Tuesday's museum belongs on Friday", Friday: the day that the item is not on. */
function destinationDay(
  request: Request,
  scene: Scene,
  item?: PlanItem,
): Mention<'day'> | undefined {
  const hasSource = item !== undefined || daysAsked(request).length > 1;
  const days = daysAsked(request).filter(
    (day) => !(hasSource && day.role === 'from') && !isAnyDay(day, scene),
  );
  const elsewhere = days.filter(
    (day) => !item || day.offset || !datesNamed(day, scene).includes(dateOf(item, scene)),
  );
  const own = foremost(elsewhere);
  return own.findLast(({ role }) => role === 'to') ?? own.at(-1);
}

/** "After Tuesday" resolves to Wednesday and "before Friday" to Thursday, but "not before Friday" to Friday. */
function resolveDate(
  day: Mention<'day'>,
  request: Request,
  scene: Scene,
  base?: CalendarDate,
): CalendarDate | undefined {
  const [date] = tripDates(day, scene, base);
  const isExclusiveBound =
    (day.role === 'after' || day.role === 'before') &&
    !says(
      request,
      ['not', 'or', 'no'].map((word) => `${word} ${day.role} @day`),
    ) &&
    !says(request, phrases('@day s, @day @meal, @day @part'));
  return date && isExclusiveBound ? addDays(date, day.role === 'after' ? 1 : -1) : date;
}

/** "A day later", "two days before". */
function shiftedDate(request: Request, scene: Scene, item?: PlanItem): CalendarDate | undefined {
  const [days] = mentionsOf(request, 'days');
  if (!days || !item || destinationDay(request, scene, item)) return undefined;
  const date = addDays(
    dateOf(item, scene),
    Math.min(Math.round(days.amount), scene.calendar.all.length) * (isEarlier(request) ? -1 : 1),
  );
  if (!scene.calendar.all.includes(date)) throw outsideTrip(scene, days);
  return date;
}

function referenceItem(
  role: Role,
  request: Request,
  scene: Scene,
  item?: PlanItem,
): PlanItem | undefined {
  const mention = mentionsOf(request, 'item', 'meal', 'nth', 'kind').find(
    (each) => each.role === role && (each.type !== 'kind' || (each.isDefinite && role !== 'near')),
  );
  if (!mention) {
    const inFocus = plannedItems(scene.memory.focus, scene).find((each) => each !== item);
    return says(request, [`${role} it`, `${role} that`]) ? inFocus : undefined;
  }
  // "After lunch" is lunch on the day where the item is going, or else where it is.
  const day = destinationDay(request, scene, item);
  const narrowed = {
    ...request,
    intent: 'add' as const,
    mentions: day && !day.offset ? [mention, day] : [mention],
  };
  const memory = item ? { ...scene.memory, date: dateOf(item, scene) } : scene.memory;
  return itemsMeant(mention, narrowed, { ...scene, memory }).find((each) => each !== item);
}

function positionAsked(request: Request): When['position'] {
  const [nth] = mentionsOf(request, 'nth');
  if (nth && mentionsOf(request, 'item', 'venue').length > 0 && nth.index <= 0)
    return nth.index === 0 ? 'first' : 'last';
  if (
    mentionsOf(request, 'food').some(({ words, role }) => words === 'breakfast' && role === 'after')
  )
    return 'first';
  if (says(request, NOT_A_POSITION)) return undefined;
  if (says(request, FIRST)) return 'first';
  return says(request, LAST) ? 'last' : undefined;
}
