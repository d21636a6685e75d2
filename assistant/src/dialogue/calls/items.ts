import { everyItem } from '@daymark/core/plan/day';
import { type PlanItem, startOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { foldText } from '@daymark/core/text';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Anchor, PartOfDay, SightKind } from '../../tools/arguments';
import type { Mention } from '../../understanding/entities/entity';
import { mentionsOf, type Request } from '../../understanding/request';
import { sayDay } from '../../wording/days';
import { sayList } from '../../wording/sentences';
import { dateOf, isSight, itemsOn, plannedItems, type Scene } from '../scene';
import { itemOptions, Unclear, whichDay, whichOne } from '../unclear';
import { dateInMind, datesNamed, daysAsked, tripDates } from './dates';

const PART_STARTS: Record<PartOfDay, [from: number, to: number]> = {
  morning: [0, 12],
  midday: [11, 14],
  afternoon: [12, 18],
  sunset: [17, 24],
  evening: [17, 24],
  night: [18, 30],
};

/** The items of the plan that a mention means. It asks when it cannot tell. */
export function itemsMeant(mention: Mention, request: Request, scene: Scene): PlanItem[] {
  switch (mention.type) {
    case 'meal':
      return mealsMeant(mention, request, scene);
    case 'kind':
      return sightsOfKind(mention, request, scene);
    case 'choice':
    case 'nth': {
      const chosen = listedAt(mention, scene);
      return chosen ? plannedItems([chosen], scene) : nthSights(mention, request, scene);
    }
    default:
      return 'anchors' in mention
        ? onlyOne(narrow(plannedItems(mention.anchors, scene), request, scene), mention, scene)
        : [];
  }
}

/** What "the second one" picks from the list last shown. */
export function listedAt(mention: Mention, { memory }: Scene): Anchor | undefined {
  const isChoice =
    mention.type === 'choice' || (mention.type === 'nth' && /place|spot/.test(mention.words));
  return isChoice ? memory.listed.at(mention.index) : undefined;
}

export function startsIn(part: PartOfDay, item: PlanItem): boolean {
  const [from, to] = PART_STARTS[part];
  return startOf(item) >= from * 60 && startOf(item) < to * 60;
}

/** The day that says which lunch or museum is meant, as against where it is to go. */
export function dayOfMention(mention: Mention, request: Request): Mention<'day'> | undefined {
  const position = (each: Mention): number => request.mentions.indexOf(each);
  const remoteness = (day: Mention): number =>
    (day.role === 'from' ? -100 : 0) +
    (day.rank === mention.rank ? 0 : 50) +
    Math.abs(position(day) - position(mention) + 0.1);
  const days = daysAsked(request).sort((a, b) => remoteness(a) - remoteness(b));
  if (request.intent !== 'move' || (mention.type === 'meal' && days.length < 2)) return days[0];
  const isDestination =
    days.length === 1 &&
    mention.type === 'kind' &&
    days[0]?.role !== 'from' &&
    request.mentions.length === 2;
  return isDestination ? undefined : days.find(({ role }) => role !== 'to');
}

export function isOfKind(
  item: PlanItem,
  { categories, tags, setting }: SightKind,
  scene: Scene,
): boolean {
  const sight = venueOf(item, scene.trip);
  return (
    sight?.kind === 'sight' &&
    (categories.length === 0 || categories.includes(sight.category)) &&
    (tags.length === 0 || tags.some((tag) => sight.tags.includes(tag))) &&
    (!setting || sight.setting === setting)
  );
}

function datesOfMention(mention: Mention, request: Request, scene: Scene): CalendarDate[] {
  const day = dayOfMention(mention, request);
  const [companion] = plannedItems(
    mentionsOf(request, 'item').flatMap(({ anchors }) => anchors),
    scene,
  );
  const date = (companion && dateOf(companion, scene)) ?? dateInMind(scene);
  if (day) return tripDates(day, scene, date);
  if (date) return [date];
  if (scene.calendar.numbered.length === 1) return scene.calendar.numbered;
  throw whichDay(
    `Which day's ${mention.type === 'meal' ? mention.meal : 'sight'} do you mean?`,
    scene,
  );
}

function mealsMeant(mention: Mention<'meal'>, request: Request, scene: Scene): PlanItem[] {
  const isEvery = mention.isEvery && !dayOfMention(mention, request);
  const dates = isEvery ? scene.calendar.numbered : datesOfMention(mention, request, scene);
  const meals = itemsOn(dates, scene).filter(({ meal }) => meal === mention.meal);
  if (meals.length > 0) return meals;
  throw whichDay(
    `There is no ${mention.meal} in the plan on ${sayList(dates.map(sayDay))}. Do you mean another day?`,
    scene,
    dayOfMention(mention, request),
  );
}

function nthSights(mention: Mention<'nth' | 'choice'>, request: Request, scene: Scene): PlanItem[] {
  return datesOfMention(mention, request, scene).map((date) => {
    const sights = itemsOn([date], scene).filter(isSight);
    const sight = sights.at(mention.index);
    if (sight) return sight;
    const text = `${sayDay(date)} doesn't have that many sights. Which do you mean?`;
    throw new Unclear({
      text,
      wants: 'thing',
      options: itemOptions(sights, scene),
      about: mention,
    });
  });
}

function sightsOfKind(mention: Mention<'kind'>, request: Request, scene: Scene): PlanItem[] {
  const day = dayOfMention(mention, request);
  const dates = day && tripDates(day, scene);
  const bearsWord = (item: PlanItem): boolean =>
    ` ${foldText(item.title)} `.includes(` ${mention.words} `);
  const matching = (items: PlanItem[]): PlanItem[] =>
    items.filter(
      (item) => isSight(item) && (bearsWord(item) || isOfKind(item, mention.kind, scene)),
    );
  const everywhere = matching(everyItem(scene.trip));
  const matches = dates ? matching(itemsOn(dates, scene)) : everywhere;

  if (matches.length === 0) {
    const others = everywhere.length > 0 ? everywhere : itemsOn(dates ?? [], scene).filter(isSight);
    const where = dates ? `on ${sayList(dates.map(sayDay))}` : 'in the plan';
    const text = `There is no ${mention.words} ${where}. ${others.length > 0 ? 'Do you mean one of these?' : 'What is it called?'}`;
    throw new Unclear({
      text,
      wants: 'thing',
      options: itemOptions(others, scene),
      about: mention,
    });
  }
  if (
    /[^s]s$/.test(mention.words) &&
    request.intent === 'remove' &&
    (dates || !matches.some(bearsWord))
  )
    return matches;
  // "The tower" means a tower, and not any landmark; but any museum can be "the museum".
  const isCategory = mention.kind.categories.some((category) => category === mention.words);
  const named = isCategory ? [] : matches.filter(bearsWord);
  return onlyOne(narrow(named.length > 0 ? named : matches, request, scene), mention, scene);
}

/** Of several candidates, those that the rest of the request, or the conversation, points to. */
function narrow(items: PlanItem[], request: Request, scene: Scene): PlanItem[] {
  const dates = mentionsOf(request, 'day')
    .filter(({ role }) => role !== 'to')
    .flatMap((day) => datesNamed(day, scene));
  const part = mentionsOf(request, 'part').find(({ role }) => role !== 'to');
  const inFocus = plannedItems(scene.memory.focus, scene);
  const tests = [
    (item: PlanItem) => dates.includes(dateOf(item, scene)),
    (item: PlanItem) => part !== undefined && startsIn(part.partOfDay, item),
    (item: PlanItem) => inFocus.includes(item),
    isSight,
  ];
  return tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), items);
}

function onlyOne(items: PlanItem[], mention: Mention, scene: Scene): PlanItem[] {
  if (items.length > 1) throw whichOne(itemOptions(items, scene), mention);
  return items;
}
