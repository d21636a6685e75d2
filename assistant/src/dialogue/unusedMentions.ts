import { startOf } from '@daymark/core/plan/item';

import type { Mention } from '../understanding/entities/entity';
import { type Request, says } from '../understanding/request';
import { daysAsked } from './calls/dates';
import { dateOf, plannedItems, type Scene } from './scene';
import type { ToolCall } from './toolCall';

const MINUTES_PER_HALF_DAY = 720;

/** The names, days and times of `request` that `calls` neither use nor agree with. They suggest a misreading. */
export function findUnusedMentions(request: Request, calls: ToolCall[], scene: Scene): Mention[] {
  const json = JSON.stringify(calls);
  const items = plannedItems(
    [
      ...calls.flatMap((call) =>
        'itemId' in call ? { is: 'item' as const, itemId: call.itemId } : [],
      ),
      ...request.mentions.flatMap((mention) => (mention.type === 'item' ? mention.anchors : [])),
    ],
    scene,
  );
  const isUsed = (mention: Mention): boolean => {
    switch (mention.type) {
      case 'item':
        return plannedItems(mention.anchors, scene).some(({ id, sightId, eateryId }) =>
          [id, sightId, eateryId].some((each) => each && json.includes(each)),
        );
      case 'venue':
        return (
          /dayTrip|"own"/.test(json) ||
          mention.anchors.some((anchor) => anchor.is === 'venue' && json.includes(anchor.venueId))
        );
      case 'meal':
        // Clearing a day leaves its meals.
        return !json.includes('{"is":"free"}');
      case 'kind':
        return (
          mention.rank === 0 || !says(request, ['a @kind']) || /activity|kind|dayTrip/.test(json)
        );
      case 'outing':
        return /dayTrip/i.test(json);
      case 'day':
        return (
          mention.dates.length !== 1 ||
          !daysAsked(request).includes(mention) ||
          mention.dates.some(
            (date) => json.includes(date) || items.some((item) => dateOf(item, scene) === date),
          )
        );
      case 'time':
        return (
          /"(time|minutes)"/.test(json) ||
          items.some(
            (item) => (startOf(item) - (mention.minutes ?? 0)) % MINUTES_PER_HALF_DAY === 0,
          )
        );
      default:
        return true;
    }
  };
  return request.mentions.filter(
    (mention) =>
      (['main', 'to'].includes(mention.role) ||
        (mention.role === 'instead' && mention.type === 'item')) &&
      !isUsed(mention),
  );
}
