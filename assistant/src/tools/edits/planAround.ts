import type { Sight } from '@daymark/core/places/venue';
import { type Day, everyDay, toPlan } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import { MAX_PICKS } from '@daymark/core/trips/limits';
import { replanDays } from '@daymark/planner/replanDays';
import { findSight } from '@daymark/planner/setting/setting';

import { sentences } from '../../wording/sentences';
import { visitTo } from './choosing/sights';
import { type Draft, itemsOf, openDays, type Outcome, withDisplaced } from './draft/draft';
import { frameOf, hasVenue, journeysOf } from './draft/grounds';
import { visitsIn } from './draft/items';
import type { Asked } from './editCall';
import { likeliestDays } from './fitting/placeItem';
import { addsConflict } from './fitting/settle';
import { agree, sayFew, sayItem, sayItems, saySlot } from './wording/say';

/** The planner takes its time over each day, so a long trip has only its likeliest days planned again. */
const MOST_DAYS_REPLANNED = 5;

export function planAround(draft: Draft, { sightIds }: Asked<'planAround'>): Outcome {
  const { atlas, trip, traveller } = draft.situation;
  if (traveller.tier !== 'premium')
    return {
      draft,
      text: 'Pick what to see, which plans the days around the sights that you choose, is part of Premium. I can still add any sight that you name',
      opens: 'paywall-picks',
    };
  const sights = [...new Set(sightIds)].flatMap((id) => findSight(draft.setting, id) ?? []);
  if (sights.length === 0)
    return {
      draft,
      text: "Pick the sights that you want, and I'll plan the days around them",
      opens: 'picker',
    };

  const isWanted = ({ sightId }: { sightId: string | null }): boolean =>
    sightIds.includes(sightId ?? '');
  const planned = itemsOf(draft).filter(isWanted);
  const missing = sights.filter(({ id }) => !planned.some(({ sightId }) => sightId === id));
  if (missing.length === 0)
    return {
      draft,
      text: `${sayItems(planned)} ${agree(planned, 'is', 'are')} already in your plan`,
    };
  const pickedSights = [
    ...new Set([...(draft.picks ?? trip).pickedSights, ...sights.map(({ id }) => id)]),
  ];
  if (pickedSights.length > MAX_PICKS)
    return {
      draft,
      text: `A trip holds at most ${MAX_PICKS} picks, so give some up first`,
      opens: 'picker',
    };

  const current = { ...trip, ...toPlan(draft.days), pickedSights };
  const { edits, dropped, unplaced } = replanDays(atlas, current, {
    days: daysFor(draft, missing).map(({ id }) => ({ dayId: id })),
    mustSee: missing.map(({ id }) => id),
  });
  const days = everyDay(applyEdits(current, edits).plan);
  if (days.some((day) => addsConflict(draft, day)))
    return {
      draft,
      text: "I can't plan around those without a clash with what you've added. Try adding them one at a time",
    };

  const picks = { pickedSights, ownSights: trip.ownSights, unplaced };
  const replanned = withDisplaced({ ...draft, days, picks }, visitsIn({ items: dropped }));
  const slots = days
    .flatMap(visitsIn)
    .filter(isWanted)
    .map((item) => `${sayItem(item)} (${saySlot(replanned, item)})`);
  return {
    draft: replanned,
    text: sentences(
      slots.length > 0 && `Here are your days planned around ${sayFew(slots, 'other pick')}`,
      ...unplaced
        .filter(isWanted)
        .map(({ name, reason, remedy }) => sentences(`${name} doesn't fit`, reason, remedy)),
    ),
  };
}

/** The best days for each sight in turn, leaving out those that are under way or that this message has settled. */
function daysFor(draft: Draft, sights: Sight[]): Day[] {
  const free = openDays(draft).filter(
    ({ id, date, items }) =>
      !draft.shapedDayIds.includes(id) &&
      !draft.unwanted.some(({ dayId }) => dayId === id) &&
      !items.some((item) => draft.holds.has(item.id)) &&
      date !== draft.present?.date,
  );
  const rankings = sights.map((sight) => {
    const direct = free[0] ? likeliestDays(draft, visitTo(sight, free[0]), free) : [];
    const canGoThere = (day: Day): boolean =>
      frameOf(draft, day).stretches.some(({ locale }) =>
        locale.outings.some((outing) => hasVenue(outing, sight)),
      );
    if (direct.length === 0) return free.filter((day) => !journeysOf(day) && canGoThere(day));
    return direct.filter((day) => !journeysOf(day) || canGoThere(day));
  });
  const inTurn = free.flatMap((_, rank) => rankings.flatMap((days) => days[rank] ?? []));
  return [...new Set(inTurn)].slice(0, Math.max(MOST_DAYS_REPLANNED, sights.length));
}
