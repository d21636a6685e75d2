import { isOpenThroughout } from '@daymark/core/places/hours';
import { findConflicts, usableLight } from '@daymark/core/plan/conflicts';
import { type Day, everyDay } from '@daymark/core/plan/day';
import { type PlanItem, spanOf, venueIdOf } from '@daymark/core/plan/item';
import { conflictsAdded } from '@daymark/core/plan/proposal';
import type { Surroundings } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';

import { getIdeaHours } from '../choosing/ideas';
import { findIdea, type Idea } from '../wording/ideas';
import { isBeachTime } from '../wording/pauses';
import { isSequel } from './itemKinds';

/**
 * True if the opening hours and daylight of `day` allow `item` at its time. Unlike `findConflicts`,
 * it also covers the planner's items that have no venue id: ideas, sequels and beach time.
 */
export function isAvailableOn(day: Day, item: PlanItem, surroundings: Surroundings): boolean {
  if (venueIdOf(item)) return findConflicts({ ...day, items: [item] }, surroundings).length === 0;
  if (item.origin === 'traveller') return true;
  if (isSequel(item)) {
    const sight = Object.values(surroundings.venues).find(
      ({ name, lat }) => name === item.placeName && lat === item.lat,
    );
    return !sight || isAvailableOn(day, { ...item, sightId: sight.id }, surroundings);
  }
  if (isBeachTime(item)) return isOpenThroughout([usableLight(day)], spanOf(item));
  const idea = findIdeaOfItem(item);
  return !idea || isOpenThroughout([getIdeaHours(idea, day)], spanOf(item));
}

/** The ids of the items that have a conflict or are unavailable in `after`, but not in `before`. */
export function findNewlyInfeasibleIds(before: TripDetail, after: TripDetail): Set<string> {
  const knownIds = listUnavailableIdsWithoutVenue(before);
  return new Set([
    ...conflictsAdded(before, after).map(({ itemId }) => itemId),
    ...listUnavailableIdsWithoutVenue(after).filter((id) => !knownIds.includes(id)),
  ]);
}

export function findIdeaOfItem(item: PlanItem): Idea | undefined {
  const isOutline = item.kind === 'sight' && item.origin === 'planner' && !item.sightId;
  return isOutline ? findIdea(item.title, item.placeName) : undefined;
}

function listUnavailableIdsWithoutVenue(trip: TripDetail): string[] {
  return everyDay(trip)
    .flatMap((day) =>
      day.items.filter((item) => !venueIdOf(item) && !isAvailableOn(day, item, trip)),
    )
    .map(({ id }) => id);
}
