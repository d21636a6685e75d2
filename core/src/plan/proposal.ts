import { z } from 'zod';

import { venueSchema } from '../places/venue';
import { type Conflict, findConflicts } from './conflicts';
import { everyDay, everyItem, findItem, type Plan } from './day';
import { applyEdits, diffItems, type PlanEdit, PlanEditError, planEditSchema } from './edits';
import { type PlanItem, planItemSchema } from './item';
import type { Surroundings } from './surroundings';

/** Edits that wait for a yes, with what is needed to show them and to tell whether they still hold. */
export const planChangeSchema = z.object({
  edits: z.array(planEditSchema),
  /** The items that the edits touch, as they were and as they would be. */
  before: z.array(planItemSchema),
  after: z.array(planItemSchema),
  /** The guide's entries for the items in `after`. */
  venues: z.record(z.string(), venueSchema),
});

export type PlanChange = z.infer<typeof planChangeSchema>;

export function proposeEdits(
  plan: Plan,
  edits: PlanEdit[],
  venues: PlanChange['venues'],
): PlanChange {
  const touchedIds = new Set(
    edits.map((edit) => (edit.op === 'add' ? edit.item.id : edit.op !== 'retitle' && edit.itemId)),
  );
  const touchedIn = (state: Plan): PlanItem[] =>
    everyItem(state).filter(({ id }) => touchedIds.has(id));
  return { edits, before: touchedIn(plan), after: touchedIn(applyEdits(plan, edits).plan), venues };
}

type ConflictKey = Pick<Conflict, 'itemId' | 'kind'>;

export type Flaws = { conflicts: ConflictKey[]; repeatedSights: number };

/**
 * False once a touched item was deleted or changed, or the edits would spoil a day. An undo may
 * bring back the `tolerated` flaws, which the plan had before.
 */
export function stillHolds(
  trip: Plan & Surroundings,
  change: PlanChange,
  tolerated: Flaws = { conflicts: [], repeatedSights: 0 },
): boolean {
  const current = change.before.flatMap(({ id }) => findItem(trip, id) ?? []);
  if (diffItems(change.before, current).length > 0) return false;
  try {
    const { plan } = applyEdits(
      { ...trip, venues: { ...trip.venues, ...change.venues } },
      change.edits,
    );
    const { conflicts, repeatedSights } = flawsAdded(trip, plan);
    return (
      conflicts.every((conflict) => isAmong(tolerated.conflicts, conflict)) &&
      repeatedSights <= tolerated.repeatedSights
    );
  } catch (error) {
    if (error instanceof PlanEditError) return false;
    throw error;
  }
}

export function flawsAdded(before: Plan & Surroundings, after: Plan & Surroundings): Flaws {
  return {
    conflicts: conflictsAdded(before, after).map(({ itemId, kind }) => ({ itemId, kind })),
    repeatedSights: Math.max(0, countRepeatedSights(after) - countRepeatedSights(before)),
  };
}

/** The conflicts of a changed plan that it did not have before. */
export function conflictsAdded(
  before: Plan & Surroundings,
  after: Plan & Surroundings,
): Conflict[] {
  const conflictsOf = (trip: Plan & Surroundings): Conflict[] =>
    everyDay(trip).flatMap((day) => findConflicts(day, trip));
  const known = conflictsOf(before);
  return conflictsOf(after).filter((conflict) => !isAmong(known, conflict));
}

function isAmong(conflicts: ConflictKey[], { itemId, kind }: ConflictKey): boolean {
  return conflicts.some((other) => other.itemId === itemId && other.kind === kind);
}

function countRepeatedSights(plan: Plan): number {
  const sightIds = everyItem(plan).flatMap(({ sightId }) => sightId ?? []);
  return sightIds.length - new Set(sightIds).size;
}
