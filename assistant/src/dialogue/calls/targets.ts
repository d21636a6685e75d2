import { endOf, type Meal, type PlanItem, startOf } from '@daymark/core/plan/item';
import { toMinutes } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';

import { localNow } from '../../understanding/entities/calendar';
import type { Mention, Role } from '../../understanding/entities/entity';
import { foremost, mentionsOf, type Request, says } from '../../understanding/request';
import { phrases, phraseTable } from '../../understanding/text/phrases';
import { dateOf, isSight, itemsOn, plannedItems, type Scene, tripToday } from '../scene';
import { itemOptions, Unclear, whichOne } from '../unclear';
import { dateInMind, daysAsked, tripDates } from './dates';
import { itemsMeant, listedAt, startsIn } from './items';
import { minutesOf, partAsked, timeAsked, USUAL_TIMES } from './times';

const BYSTANDERS: Role[] = ['before', 'after', 'near', 'beside', 'except', 'until'];
export const PRONOUNS = phrases('it, that, this, there, them, those, both, they, one');
const PLURAL_PRONOUNS = phrases('them, those, both, they, all');
const UNNAMED_ITEM = phrases('sight, stop, one, thing, the visit, place, activity, whatever, what');
const THE_NEXT = phrases('next stop, next sight, next one, next thing, next place');

const LATEST_LUNCH = toMinutes('16:30');
const APPROVED_EXCEPT = ['great', 'good', 'fine', 'perfect', 'ok'].flatMap((word) => [
  `${word} except`,
  `${word} apart`,
]);
const MEAL_WORDS = phrases('restaurant, table, meal, eat, eating, feed, food');
/** Maps a phrase to an index into a day's sights. */
const POSITIONS = phraseTable({
  '0': 'first, start with, starts with, begin with, begins with, opens, opener, kicks off',
  '1': 'second',
  '2': 'third',
  '-1': 'last, end with, ends with, finish with, finishes with',
});

/** False for the zoo of "after the zoo" or "but keep the zoo". */
export function isSubject({ role }: Mention): boolean {
  return !BYSTANDERS.includes(role);
}

/** The mentions of things in the plan that the request is about. "The museum" counts only if nothing is named. */
export function subjectsOf(request: Request, scene: Scene): Mention[] {
  const isPlanned = (mention: Mention): boolean => {
    const anchors =
      'anchors' in mention
        ? mention.anchors
        : [listedAt(mention, scene)].flatMap((anchor) => anchor ?? []);
    return anchors.length === 0 || plannedItems(anchors, scene).length > 0;
  };
  const all = mentionsOf(request, 'item', 'venue', 'meal', 'nth', 'choice').filter(
    (each) => isSubject(each) && isPlanned(each),
  );
  const hasName = all.some(({ type }) => type === 'item');
  // In "make the zoo the first stop", the first stop is only a position.
  const named = all.filter(
    ({ type }) =>
      !hasName ||
      (type === 'choice'
        ? scene.memory.listed.length > 0
        : type !== 'nth' || ['exchange', 'swap'].includes(request.intent)),
  );
  if (named.length > 0) return named;
  const kinds = mentionsOf(request, 'kind').filter(
    (kind) => isSubject(kind) && isDefiniteEnough(kind, request),
  );
  if (
    kinds.length > 0 ||
    request.intent === 'add' ||
    (request.intent === 'move' && mentionsOf(request, 'venue').length > 0)
  )
    return kinds;
  // In "no more walking round the zoo", the only item named is the subject despite its preposition.
  const items = mentionsOf(request, 'item');
  const isOverruled = ({ role }: Mention): boolean =>
    role === 'near' ||
    (role === 'except' &&
      (!['remove', 'swap'].includes(request.intent) ||
        says(request, ['avoid', 'love', 'like']) ||
        says(request, APPROVED_EXCEPT)));
  return items.length === 1 && scene.memory.focus.length === 0 ? items.filter(isOverruled) : [];
}

/** The items that a request is to act on. It asks if there is no telling. */
export function targetsOf(request: Request, scene: Scene): PlanItem[] {
  const subjects = subjectsOf(request, scene);
  const meant = subjects.filter(({ role }) => role !== 'instead');
  const items = foremost(meant.length > 0 ? meant : subjects).flatMap((mention) =>
    itemsMeant(mention, request, scene),
  );
  if (items.length > 0) return [...new Set(items)];

  // In a swap, a name that is not in the plan is the replacement.
  const stranger = mentionsOf(request, 'venue', 'outing', 'town', 'area').find(
    (each) =>
      isSubject(each) &&
      (request.intent !== 'swap' ||
        each.role === 'instead' ||
        (each.role === 'main' && says(request, ['@venue for', '@venue with']))),
  );
  const implied = stranger ? [] : impliedItems(request, scene);
  if (implied.length > 0) return implied;
  const date = dateInMind(scene);
  throw new Unclear({
    text: `${stranger ? "That isn't in your plan. " : ''}Which part of the plan do you mean?`,
    wants: 'thing',
    options: itemOptions(itemsOn(date ? [date] : [], scene).filter(isSight), scene),
    about: stranger,
  });
}

/** What is under way now, or else comes next today. */
export function currentItem(scene: Scene, isYetToStart = false): PlanItem | undefined {
  const today = tripToday(scene);
  const now = toMinutes(localNow(scene).time);
  return itemsOn(today ? [today] : [], scene).find(
    (item) =>
      (isSight(item) || item.kind === 'meal') && (isYetToStart ? startOf(item) : endOf(item)) > now,
  );
}

/** Terse messages leave out "the": "swap museum for park". */
function isDefiniteEnough(kind: Mention<'kind'>, request: Request): boolean {
  if (request.intent === 'add') return false;
  if (!['swap', 'closed', 'exchange'].includes(request.intent))
    return kind.isDefinite || !says(request, ['a @kind', 'an @kind']);
  const isReplacement =
    kind.role === 'to' ||
    request.mentions.some(
      (other) => other !== kind && other.type === 'kind' && other.role === 'instead',
    );
  return (
    !isReplacement &&
    (kind.isDefinite ||
      kind.role === 'instead' ||
      says(request, ['@kind for', '@kind with', '@kind ->']))
  );
}

/** "It", "the next stop", or "whatever is on Tuesday morning". */
function impliedItems(request: Request, scene: Scene): PlanItem[] {
  const next = says(request, THE_NEXT) ? currentItem(scene, true) : undefined;
  if (next) return [next];

  const days = daysAsked(request);
  // A move names its source before its destination.
  const day =
    request.intent === 'move' && !says(request, MEAL_WORDS)
      ? days
          .toSorted((a, b) => request.mentions.indexOf(a) - request.mentions.indexOf(b))
          .find(({ role }) => role !== 'to')
      : days[0];
  const dates = day ? tripDates(day, scene) : getNeighbourDates(request, scene);
  const focus = plannedItems(scene.memory.focus, scene);
  const isElsewhere =
    dates &&
    request.intent !== 'move' &&
    !focus.some((item) => dates.includes(dateOf(item, scene)));
  const namesSomethingElse =
    /\bthe (?!@|plan|list|itinerary|schedule|trip|time|day|visit|same|duration|slot)/.test(
      request.gist,
    );
  if (focus.length > 0 && (says(request, PRONOUNS) || !namesSomethingElse) && !isElsewhere) {
    if (focus.length > 1 && !says(request, PLURAL_PRONOUNS))
      throw whichOne(itemOptions(focus, scene));
    return focus;
  }
  if (!dates) return [];
  if (says(request, ['meals'])) return itemsOn(dates, scene).filter(({ meal }) => meal);
  if (says(request, MEAL_WORDS))
    return itemsOn(dates, scene).filter(({ meal }) => meal === inferMeal(request));

  const sights = itemsOn(dates, scene).filter(
    (item) => isSight(item) && isInSlot(item, request, scene),
  );
  const index = [...POSITIONS].find(([phrase]) => says(request, [phrase]))?.[1];
  const sightAtIndex = index === undefined ? undefined : sights.at(Number(index));
  const count = says(request, ['first @sights', 'last @sights'])
    ? mentionsOf(request, 'sights')[0]?.amount
    : undefined;
  if (count) return index === '0' ? sights.slice(0, count) : sights.slice(-count);
  if (sightAtIndex) return [sightAtIndex];
  if (request.intent === 'remove' && says(request, ['everything'])) {
    const exceptions = plannedItems(
      mentionsOf(request, 'item').flatMap(({ anchors }) => anchors),
      scene,
    );
    return sights.filter((item) => !exceptions.includes(item));
  }
  if (sights.length > 1) throw whichOne(itemOptions(sights, scene));
  return sights;
}

/** In "drop the stop after the zoo", the zoo gives the day. */
function getNeighbourDates(request: Request, scene: Scene): CalendarDate[] | undefined {
  const anchors = mentionsOf(request, 'item')
    .filter(({ role }) => role === 'before' || role === 'after')
    .flatMap((mention) => mention.anchors);
  const [neighbour] = plannedItems(anchors, scene);
  return neighbour && request.intent !== 'move' && says(request, UNNAMED_ITEM)
    ? [dateOf(neighbour, scene)]
    : undefined;
}

/** "The restaurant" means dinner, unless the time or the part of the day points to lunch. */
function inferMeal(request: Request): Meal {
  const time = timeAsked(request);
  const usual = USUAL_TIMES[partAsked(request) ?? 'dinner'];
  const minutes = time ? minutesOf(time, request, LATEST_LUNCH) : usual;
  return minutes < LATEST_LUNCH ? 'lunch' : 'dinner';
}

function isInSlot(item: PlanItem, request: Request, scene: Scene): boolean {
  return request.mentions.every((mention) => {
    if (mention.role === 'to' || mention.role === 'until') return true;
    if (mention.type === 'part') return startsIn(mention.partOfDay, item);
    if (mention.type === 'time') {
      const time = minutesOf(mention, request, USUAL_TIMES.sightseeing);
      return startOf(item) <= time && time < endOf(item);
    }
    if (mention.role !== 'before' && mention.role !== 'after') return true;
    const day = itemsOn([dateOf(item, scene)], scene).filter(
      (each) => isSight(each) || (mention.type === 'meal' && each.meal),
    );
    const neighbour = day[day.indexOf(item) + (mention.role === 'before' ? 1 : -1)];
    return neighbour !== undefined && itemsMeant(mention, request, scene).includes(neighbour);
  });
}
