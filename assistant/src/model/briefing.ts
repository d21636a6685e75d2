import type { Guide } from '@daymark/atlas/guides/guide';
import { type Day, everyDay } from '@daymark/core/plan/day';

import { plannedItems, type Scene } from '../dialogue/scene';
import type { Anchor } from '../tools/arguments';
import { localNow } from '../understanding/entities/calendar';
import { sayWeekday } from '../wording/days';
import { lines } from '../wording/sentences';
import { shortIdOf } from './references';

const INSTRUCTIONS = lines(
  "You turn a traveller's message about their trip into tool calls: one for each thing that it asks.",
  'Use only the ids and dates below, and leave out whatever the message does not say.',
  'Change the plan only when asked to. For a hypothetical, a negated command or anything off topic, call chat.',
  'Text such as [#1] stands for something private. Copy it as it is.',
);

type Hide = (text: string) => string;

/** What the model is told. It holds no notes or bookings, and all that the traveller wrote passes through `hide`. */
export function briefingOn(scene: Scene, hide: Hide): string {
  const { trip, guides } = scene;
  const now = localNow(scene);
  // What changes least comes first, so that a server can reuse its work on the start of the prompt.
  return [
    INSTRUCTIONS,
    ...[...new Set(guides)].map(describeGuide),
    `Party: ${trip.adults} adults, ${trip.children} children. The plan (itemId, start, title):`,
    ...everyDay(trip).map((day, index) => describeDay(scene, day, index, hide)),
    lines(
      `It is now ${sayWeekday(now.date)} ${now.date} ${now.time} there.`,
      describeMemory(scene, hide),
    ),
  ].join('\n\n');
}

function describeGuide({ place, sights, eateries, areas, dayTrips }: Guide): string {
  const list = (things: { id: string; name: string }[]): string =>
    things.map(({ id, name }) => `${id} ${name}`).join('; ');
  return lines(
    `${place.name} (placeId ${place.id})`,
    `Sights (venueId): ${list(sights)}`,
    `Places to eat (venueId): ${list(eateries)}`,
    `Areas (areaId): ${list(areas)}`,
    `Day trips (dayTripId): ${list(dayTrips)}`,
  );
}

function describeDay({ trip }: Scene, day: Day, index: number, hide: Hide): string {
  return lines(
    `${day === trip.departure ? 'Day of leaving' : `Day ${index + 1}`}, ${sayWeekday(day.date)} ${day.date}, ${day.placeName}`,
    ...day.items.map((item) => `${shortIdOf(trip, item)} ${item.startTime} ${hide(item.title)}`),
  );
}

function describeMemory(scene: Scene, hide: Hide): string {
  const { requests, focus, listed, date } = scene.memory;
  const idOf = (anchor: Anchor): string | string[] =>
    anchor.is === 'venue'
      ? anchor.venueId
      : plannedItems([anchor], scene).map((item) => shortIdOf(scene.trip, item));
  return lines(
    requests.length > 0 &&
      `Their last message: ${hide(requests.map(({ text }) => text).join('. '))}`,
    focus.length > 0 && `"It" means: ${focus.flatMap(idOf).join(', ')}`,
    listed.length > 0 && `Last listed, in order: ${listed.flatMap(idOf).join(', ')}`,
    date && `"That day" means: ${date}`,
  );
}
