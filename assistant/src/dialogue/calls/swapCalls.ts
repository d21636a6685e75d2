import { type PlanItem, venueIdOf } from '@daymark/core/plan/item';

import type { Activity, EditCall } from '../../tools/edits/editCall';
import type { Mention } from '../../understanding/entities/entity';
import { mentionsOf, type Request, says } from '../../understanding/request';
import { phrases } from '../../understanding/text/phrases';
import { dateOf, findOuting, isSight, itemsOn, plannedItems, type Scene } from '../scene';
import { Unclear, whichDay } from '../unclear';
import { activitiesAsked } from './activities';
import { dateIfAny, dateInMind, daysAsked, tripDates } from './dates';
import { cancelDayTripCalls, dayTripCalls, namesOuting } from './dayTripCalls';
import { itemsMeant } from './items';
import { currentItem, PRONOUNS, subjectsOf, targetsOf } from './targets';
import { foodAsked } from './wishes';

const FIRST_TWO = phrases('first @sights, first @number');
const REPLACES = phrases('replace, instead, place of, than, drop, ditch');

export function removeCalls(request: Request, scene: Scene): EditCall[] {
  const isOuting = ({ anchors }: Mention<'item' | 'outing'>): boolean =>
    anchors.some((anchor) => anchor.is === 'area' && findOuting(anchor, scene));
  if (mentionsOf(request, 'item', 'outing').some(isOuting))
    return cancelDayTripCalls(request, scene);
  return targetsOf(request, scene).map(({ id }) => ({ tool: 'remove', itemId: id }));
}

export function swapCalls(request: Request, scene: Scene): EditCall[] {
  if (says(request, FIRST_TWO) && !says(request, [...REPLACES, 'with', 'something']))
    return exchangeCalls(request, scene);
  const subjects = subjectsOf(request, scene);
  const outgoing =
    subjects.find(({ role }) => role === 'instead') ??
    subjects.find(({ role }) => role !== 'to') ??
    subjects[0];
  const isSameItem = (mention: Mention): boolean =>
    mention.type === 'meal' && outgoing?.type !== 'meal';
  const incoming = subjects.find(
    (each) =>
      each !== outgoing &&
      !isSameItem(each) &&
      (each.role === 'to' || outgoing?.role === 'instead'),
  );
  const asked = activitiesAsked(request, scene, subjects);
  if (
    incoming &&
    asked.length === 0 &&
    !says(request, REPLACES) &&
    outgoing?.type === incoming.type
  )
    return exchangeCalls(request, scene);
  if (
    !outgoing &&
    asked.length === 0 &&
    daysAsked(request).flatMap(({ dates }) => dates).length === 2
  )
    return exchangeCalls(request, scene);

  const standing =
    request.intent === 'closed' && !outgoing && scene.memory.focus.length === 0
      ? currentItem(scene)
      : undefined;
  const targets = standing
    ? [standing]
    : targetsOf(
        { ...request, mentions: request.mentions.filter((each) => each !== incoming) },
        scene,
      );
  if (namesOuting(request)) {
    return dayTripCalls(request, scene).map((call) => ({
      ...call,
      ...(targets[0] && { date: dateOf(targets[0], scene) }),
    }));
  }
  const planned = incoming
    ? itemsMeant(incoming, request, scene).flatMap((item) => venueIdOf(item) ?? [])
    : [];
  const activities = [...asked, ...planned.map((venueId): Activity => ({ is: 'venue', venueId }))];
  return targets.map((item, position) => {
    const activity =
      activities[position] ??
      (activities[0]?.is === 'venue' ? undefined : replacementFor(item, request, activities[0]));
    return activity
      ? { tool: 'swap', itemId: item.id, activity }
      : { tool: 'remove', itemId: item.id };
  });
}

/** Two items, or two days, trade places. */
export function exchangeCalls(request: Request, scene: Scene): EditCall[] {
  const subjects = subjectsOf({ ...request, intent: 'exchange' }, scene);
  const inFocus =
    subjects.length < 2 && says(request, PRONOUNS) ? plannedItems(scene.memory.focus, scene) : [];
  const dates = says(request, FIRST_TWO)
    ? [dateIfAny(request, scene) ?? dateInMind(scene) ?? []].flat()
    : [];
  const [item, other] = new Set([
    ...itemsOn(dates, scene).filter(isSight),
    ...inFocus,
    ...subjects.flatMap((mention) => itemsMeant(mention, request, scene)),
  ]);
  if (item && other) return [{ tool: 'exchangeItems', itemId: item.id, otherItemId: other.id }];
  if (
    item &&
    request.intent === 'exchange' &&
    !says(request, ['places', 'order', 'round', 'around'])
  )
    return swapCalls({ ...request, intent: 'swap' }, scene);
  if (item)
    throw new Unclear({ text: `What should ${item.title} trade places with?`, wants: 'thing' });

  const named = daysAsked(request).flatMap((day) => tripDates(day, scene));
  const [date, otherDate] = new Set([
    ...named,
    ...(says(request, PRONOUNS) ? [dateInMind(scene)] : []),
  ]);
  if (date && otherDate) return [{ tool: 'exchangeDays', date, otherDate }];
  throw whichDay(
    date ? 'Which day should it trade places with?' : 'Which two days should trade places?',
    scene,
  );
}

function replacementFor(item: PlanItem, request: Request, asked?: Activity): Activity {
  return (
    asked ?? (item.kind === 'meal' ? { is: 'food', ...foodAsked(request) } : { is: 'anything' })
  );
}
