import { randomUUID } from 'node:crypto';

import { distanceKm, isLocated, type Point } from '@daymark/core/geo/point';
import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { durationOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { itemForSight } from '@daymark/core/plan/sightItem';
import { areAlike } from '@daymark/planner/choosing/loads';
import { sittingMinutes } from '@daymark/planner/choosing/windows';
import { seasonFactor, suitabilityOf } from '@daymark/planner/choosing/worth';
import { DAY } from '@daymark/planner/tuning';
import { venueHint } from '@daymark/planner/wording/hints';

import { mentionsIn, stemsOf } from '../../answers/cues';
import type { SightKind } from '../../arguments';
import { isOfKind } from '../../sightKinds';
import { type Draft, takenVenueIds } from '../draft/draft';
import { journeysOf, stretchesOf } from '../draft/grounds';
import { lasting, sightAt } from '../draft/items';

/** In minutes of travel. */
const MERIT = {
  eachFame: 16,
  eachKm: -11,
  namedSo: 45,
  selfExplanatory: 25,
  ofKind: 1,
  alike: -14,
  overrunMinute: -0.4,
  unusedMinute: -0.12,
  wrongEndOfDay: -70,
};

/** A sight whose name says what it is makes a preview that needs no explaining. */
const NAME_CUES: Partial<Record<Sight['category'], string>> = {
  market: 'market*, marche, merca*, markt, bazaar',
  park: 'park, parc*, parque',
  garden: 'garden*, jardi*, giardin*',
};

/** How well a sight answers a request: 0 or less if it does not. */
export type Taste = (sight: Sight) => number;

export type Suggestion = { sight: Sight; day: Day; merit: number };

export const ANY_SIGHT: Taste = () => MERIT.ofKind;

/** Any sight of the kind, and above all one that is called what the traveller called it. */
export function tasteFor(kind: SightKind): Taste {
  const words = stemsOf(kind.words);
  const isVague =
    kind.categories.length + kind.tags.length === 0 &&
    !kind.setting &&
    !kind.isForChildren &&
    !kind.isFree;
  return (sight) => {
    if (!isOfKind(sight, kind)) return 0;
    const names = stemsOf([sight.name, sight.category, ...sight.aliases].join(' '));
    const nameCues = NAME_CUES[sight.category];
    const bonus = nameCues && mentionsIn(sight.name)(nameCues) ? MERIT.selfExplanatory : 0;
    if (words.every((word) => names.includes(word))) return MERIT.namedSo + bonus;
    return isVague ? 0 : MERIT.ofKind + (kind.categories.length > 0 ? bonus : 0);
  };
}

/** The guide's sights that are not in the plan and would suit a day, or one item's place in it, best first. */
export function suggestSights(
  draft: Draft,
  day: Day,
  taste: Taste,
  replaced?: PlanItem,
): Suggestion[] {
  const taken = takenVenueIds(draft);
  const stretches = stretchesOf(draft, day);
  const isAway = journeysOf(day) && (replaced?.dayTrip ?? true);
  const others = day.items.filter(({ id }) => id !== replaced?.id);
  const planned = others.flatMap((item) => (item.sightId && sightAt(draft, item)) || []);

  return stretches
    .filter(({ ground, locale }) => isAway === undefined || isAway === (ground !== locale.town))
    .flatMap((stretch) => {
      const route = routeAround(others, replaced, stretch.from);
      return stretch.ground.sights.flatMap((sight): Suggestion | [] => {
        const liking = taken.has(sight.id) ? 0 : taste(sight);
        if (liking <= 0 || openSpansOn(sight.hours, day.date).length === 0) return [];
        const appeal = suitabilityOf(draft.setting, sight) * seasonFactor(sight, stretch);
        const merit =
          liking +
          sight.fame * MERIT.eachFame * Math.sqrt(appeal) +
          Math.min(...route.map((point) => distanceKm(point, sight))) * MERIT.eachKm +
          planned.filter((other) => areAlike(other, sight)).length * MERIT.alike +
          slotMerit(sight, replaced);
        return appeal > 0 ? { sight, day, merit } : [];
      });
    })
    .sort(byMerit);
}

export function byMerit(one: { merit: number }, other: { merit: number }): number {
  return other.merit - one.merit;
}

export function visitTo(sight: Sight, day: Day, minutes = sittingMinutes(sight)): PlanItem {
  return lasting(
    { ...itemForSight(randomUUID(), sight, day), hint: venueHint(sight, day) },
    minutes,
  );
}

/** Where they are just before and after an item or, without one, all through the day. */
export function routeAround(items: PlanItem[], slot: PlanItem | undefined, base: Point): Point[] {
  const stops = items
    .filter(({ id, kind }) => kind !== 'rest' && id !== slot?.id)
    .filter(isLocated);
  const around = slot
    ? [
        stops.findLast((stop) => startOf(stop) <= startOf(slot)),
        stops.find((stop) => startOf(stop) > startOf(slot)),
      ].flatMap((stop) => stop ?? [])
    : stops;
  return around.length > 0 ? around : [base];
}

function slotMerit({ minutes, bestTime }: Sight, replaced: PlanItem | undefined): number {
  const overrun = minutes - (replaced ? durationOf(replaced) : DAY.easyMorningMinutes);
  if (!replaced) return Math.max(0, overrun) * MERIT.overrunMinute;
  const isRightEnd = (bestTime === 'evening') === startOf(replaced) >= DAY.latestSightseeing;
  return (
    (overrun > 0 ? overrun * MERIT.overrunMinute : -overrun * MERIT.unusedMinute) +
    (isRightEnd ? 0 : MERIT.wrongEndOfDay)
  );
}
