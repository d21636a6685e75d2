import type { Venue } from '@daymark/core/places/venue';
import { type Day, findItem, type Plan } from '@daymark/core/plan/day';
import { applyEdits, diffItems, type PlanEdit, PlanEditError } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import { addItemWhereItFits, moveItemToDay, reorderItem } from '@daymark/core/plan/moves';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';
import { useAtomValue } from 'jotai';

import { tripLibraryAtom } from '@/atoms/trips';
import { showErrorToast, showUndoToast } from '@/services/toasts';
import { commonWords } from '@/words/common';
import { spoken } from '@/words/grammar';
import { planWords } from '@/words/plan';

import { useFormat } from './useFormat';

/** Each answers whether the plan now reads as asked. If not, the traveller has been told why. */
export type PlanEditor = {
  reorder: (item: PlanItem, toIndex: number) => boolean;
  moveToDay: (item: PlanItem, day: Day) => boolean;
  add: (item: PlanItem, options: { keepsItsTime?: boolean; venue?: Venue }) => boolean;
  update: (before: PlanItem, after: PlanItem) => boolean;
  remove: (item: PlanItem) => boolean;
};

export function usePlanEditor(trip: TripDetail): PlanEditor {
  const library = useAtomValue(tripLibraryAtom);
  const format = useFormat();

  function enqueue(edits: PlanEdit[], venue: Venue | undefined): boolean {
    const key = library?.queue.add({
      kind: 'edit',
      tripId: trip.id,
      edits,
      venues: venue ? [venue] : [],
    });
    if (!key) showErrorToast(commonWords.notSaved);
    return key !== undefined;
  }

  function commit(
    makeEdits: (current: TripDetail) => PlanEdit[],
    report: (edited: Plan) => string,
    venue?: Venue,
  ): boolean {
    try {
      const edits = makeEdits(
        venue ? { ...trip, venues: { ...trip.venues, [venue.id]: venue } } : trip,
      );
      if (edits.length === 0) return true;
      const { plan, undo } = applyEdits(trip, edits);
      if (!enqueue(edits, venue)) return false;
      showUndoToast(report(plan), () => enqueue(undo, venue));
      return true;
    } catch (error) {
      if (!(error instanceof PlanEditError)) throw error;
      showErrorToast(error.message);
      return false;
    }
  }

  const timeIn = (plan: Plan, item: PlanItem): string =>
    format.time((findItem(plan, item.id) ?? item).startTime);

  return {
    reorder: (item, toIndex) =>
      commit(
        (current) => reorderItem(current, item.id, toIndex),
        (plan) => planWords.moved(item.title, timeIn(plan, item)),
      ),
    moveToDay: (item, day) =>
      commit(
        (current) => moveItemToDay(current, item.id, day.id),
        (plan) =>
          planWords.moved(item.title, spoken(format.dateWithWeekday(day.date), timeIn(plan, item))),
      ),
    add: (item, { keepsItsTime, venue }) =>
      commit(
        (current) => (keepsItsTime ? [{ op: 'add', item }] : addItemWhereItFits(current, item)),
        (plan) => planWords.added(item.title, timeIn(plan, item)),
        venue,
      ),
    update: (before, after) =>
      commit(
        () => diffItems([before], [after]),
        () => planWords.saved(after.title),
      ),
    remove: (item) =>
      commit(
        () => [{ op: 'remove', itemId: item.id }],
        () => planWords.deleted(item.title),
        venueOf(item, trip),
      ),
  };
}
