import { durationOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { toClockTime } from '@daymark/core/time/clock';

import type { EditCall } from '../../tools/edits/editCall';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { dateOf, plannedItems, type Scene } from '../scene';
import { dayOptions, Unclear } from '../unclear';
import { activitiesAsked, unplannedVenues } from './activities';
import { addCalls } from './addCalls';
import { datesRuledOut, daysAsked, isAnyDay } from './dates';
import { namesOuting } from './dayTripCalls';
import { itemsMeant } from './items';
import { exchangeCalls } from './swapCalls';
import { isSubject, PRONOUNS, subjectsOf, targetsOf } from './targets';
import { clampLength, lengthAsked, minutesOf, spanAsked, timeAsked } from './times';
import { isBlank, isEarlier, usualTime, whenAsked } from './when';

const ANY_OTHER_DAY = phrases(
  'another day, different day, other day, off @day, out of @day, from @day, elsewhere, somewhere else, wherever',
);
const FROM_ONE_TIME_TO_ANOTHER = phrases(
  'move, change, shift, push, switch, reschedule, moved, changed, bump',
);
const ONE_ITEM = phrases(
  'sight, stop, thing, visit, activity, something, first, second, last, restaurant',
);
const REVERSALS = phrases(
  'reverse, reversed, invert, the order of, change order, other way, trade places, swap places',
);
const IN_THE_TRIP = phrases('in the week, in the trip, in our stay, in the holiday');

export function moveCalls(given: Request, scene: Scene): EditCall[] {
  const request = markCompanion(given);
  const subjects = subjectsOf(request, scene);
  // In "can the first one be Friday's dinner", the dinner does not move: it gets a restaurant.
  const namesNewVenue = mentionsOf(request, 'choice', 'nth', 'venue').some(
    (each) => isSubject(each) && unplannedVenues(each, scene).length > 0,
  );
  if (namesNewVenue && subjects.length > 0 && subjects.every(({ type }) => type === 'meal'))
    return addCalls({ ...request, intent: 'add' }, scene);
  if (subjects.length === 2 && says(request, REVERSALS)) return exchangeCalls(request, scene);
  if (subjects.length === 0) {
    const meansItem =
      says(request, PRONOUNS) &&
      plannedItems(scene.memory.focus, scene).length > 0 &&
      mentionsOf(request, 'venue').length === 0;
    if (
      namesOuting(request) ||
      (!meansItem &&
        !says(request, ['move my', 'move our', 'reschedule my']) &&
        activitiesAsked(request, scene).length > 0)
    )
      return addCalls(request, scene);
    if (
      !meansItem &&
      !says(request, ONE_ITEM) &&
      request.mentions.length === 2 &&
      daysAsked(request).length === 2
    )
      return exchangeCalls(request, scene);
  }
  return (
    reorderCalls(request, scene) ??
    targetsOf({ ...request, intent: 'move' }, scene).flatMap((item) =>
      moveItem(item, request, scene),
    )
  );
}

export function resizeCalls(request: Request, scene: Scene): EditCall[] {
  return targetsOf(request, scene).map((item) => {
    const call = { tool: 'resize', itemId: item.id } as const;
    const end = timeAsked(request);
    const minutes = lengthAsked(request);
    const untilEnd =
      end && !minutes
        ? minutesOf(end, request, startOf(item) + durationOf(item)) - startOf(item)
        : 0;
    if (untilEnd > 0) return { ...call, direction: 'exactly', minutes: clampLength(untilEnd) };
    if (!minutes && says(request, ['halve', 'half']))
      return {
        ...call,
        direction: 'shorter',
        minutes: clampLength(Math.floor(durationOf(item) / 10) * 5),
      };
    if (!minutes && says(request, ['double', 'twice']))
      return { ...call, direction: 'longer', minutes: clampLength(durationOf(item)) };

    if (request.intent !== 'longer' && request.intent !== 'shorter') {
      if (!minutes)
        throw new Unclear({
          text: `How long would you like at ${item.title}?`,
          wants: 'length',
          options: ['30 minutes', '1 hour', '2 hours'].map((label) => ({ label })),
        });
      return { ...call, direction: 'exactly', minutes };
    }
    // "An hour isn't enough" names the length that it has now.
    const isComplaint = says(request, [
      '@minutes is',
      '@minutes at @item is',
      '@minutes for @item is',
      'only @minutes',
      '@minutes seems',
    ]);
    const isTotal =
      minutes !== undefined &&
      says(request, [
        'to @minutes',
        'to just @minutes',
        '@minutes is plenty',
        '@minutes is enough',
        '@minutes max',
      ]);
    return isTotal
      ? { ...call, direction: 'exactly', minutes }
      : { ...call, direction: request.intent, minutes: isComplaint ? undefined : minutes };
  });
}

/** In "put the zoo with the park", the park only says which day. */
function markCompanion(request: Request): Request {
  if (!says(request, ['with @item', 'with the @item'])) return request;
  const mentions = request.mentions.map((each) =>
    each.type === 'item' && each.role === 'to' ? { ...each, role: 'beside' as const } : each,
  );
  return mentionsOf({ mentions }, 'item').some(({ role }) => role === 'main') &&
    !says(request, ['start', 'begin', 'open', 'lead', 'end', 'finish', 'off'])
    ? { ...request, mentions }
    : request;
}

/** "The zoo first and then the park": two items, and no word of when. */
function reorderCalls(request: Request, scene: Scene): EditCall[] | undefined {
  const subjects = request.mentions.filter(
    (mention) => subjectsOf(request, scene).includes(mention) && mention.role !== 'instead',
  );
  const saysWhen = request.mentions.some(
    ({ type, role }) =>
      ['time', 'part', 'days', 'minutes'].includes(type) ||
      ['before', 'after'].includes(role) ||
      (type === 'day' && role === 'to'),
  );
  if (
    subjects.length !== 2 ||
    saysWhen ||
    !says(request, phrases('first, then, after, afterwards, second, last, before, followed'))
  )
    return undefined;
  const items = subjects.flatMap((mention) => itemsMeant(mention, request, scene));
  const endsWithFirst = /@\w+ .*@\w+ (\w+ )?(first|before)\b[^@]*$/.test(request.gist);
  const [first, second] = endsWithFirst ? items.toReversed() : items;
  return first && second
    ? [
        {
          tool: 'move',
          itemId: first.id,
          when: { date: dateOf(second, scene), beforeItemId: second.id },
        },
      ]
    : undefined;
}

function moveItem(item: PlanItem, request: Request, scene: Scene): EditCall[] {
  const itemId = item.id;
  const when = whenAsked(request, scene, item);
  const span =
    says(request, FROM_ONE_TIME_TO_ANOTHER) && says(request, ['from @time'])
      ? undefined
      : spanAsked(request, usualTime(request, item));
  if (span && span[1] > span[0]) {
    return [
      { tool: 'resize', itemId, direction: 'exactly', minutes: clampLength(span[1] - span[0]) },
      { tool: 'move', itemId, when: { ...when, time: toClockTime(span[0]) } },
    ];
  }
  const minutes = lengthAsked(request);
  const isShift =
    request.intent === 'earlier' || request.intent === 'later' || minutes !== undefined;
  if (!isBlank({ ...when, ...(isShift && (minutes || item.meal) && { partOfDay: undefined }) }))
    return [{ tool: 'move', itemId, when }];

  const date = dateOf(item, scene);
  if (isShift && !says(request, IN_THE_TRIP))
    return [
      { tool: 'shift', itemId, direction: isEarlier(request) ? 'earlier' : 'later', minutes },
    ];
  const isUpToUs =
    says(request, ANY_OTHER_DAY) ||
    datesRuledOut(request).includes(date) ||
    daysAsked(request).some((day) => isAnyDay(day, scene));
  if (isUpToUs && !item.meal) return [{ tool: 'move', itemId, when: {} }];
  if (item.meal || says(request, ['time']))
    throw new Unclear({ text: `What time would you like for ${item.title}?`, wants: 'time' });
  if (daysAsked(request).some(({ role }) => role === 'to'))
    return [{ tool: 'move', itemId, when: { date } }];
  const others = scene.calendar.numbered.filter(
    (other) => (isShift ? other < date === isEarlier(request) : true) && other !== date,
  );
  throw new Unclear({
    text: `Which day should ${item.title} move to?`,
    wants: 'day',
    options: dayOptions(others, scene),
  });
}
