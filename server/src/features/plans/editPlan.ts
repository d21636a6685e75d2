import type { Plan } from '@daymark/core/plan/day';
import { applyEdits, type PlanEdit, stillApplicable } from '@daymark/core/plan/edits';
import type { TripDetail } from '@daymark/core/trips/trip';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { reviseTrip } from '../trips/store';
import { type History, recordEdit, type Stamp, subjectOf, winningEdits } from './lastWriteWins';
import { updatePlan } from './store';
import { editHistories } from './tables';

/**
 * The one way to change a stored plan, for a trip that `TripService.lock` gave. Edits that a later
 * write has overtaken, or whose item or day has gone, are left out. Resolves to the edited plan.
 */
export async function editPlan(
  tx: Transaction,
  trip: TripDetail,
  edits: PlanEdit[],
  stamp: Stamp,
): Promise<Plan> {
  const histories = await readHistories(tx, trip.id, edits.map(subjectOf));
  const winners = stillApplicable(trip, winningEdits(trip, edits, stamp, histories));
  if (winners.length === 0) return trip;

  const { plan, undo } = applyEdits(trip, winners);
  winners.forEach((edit, index) => {
    const id = subjectOf(edit);
    histories.set(id, recordEdit(histories.get(id), { edit, undo: undo.at(-1 - index), stamp }));
  });
  await updatePlan(tx, trip.id, plan);
  await saveHistories(tx, trip.id, histories);
  await reviseTrip(tx, trip.id);
  return plan;
}

async function readHistories(
  tx: Transaction,
  tripId: string,
  subjectIds: string[],
): Promise<Map<string, History>> {
  const rows = await tx
    .select()
    .from(editHistories)
    .where(and(eq(editHistories.tripId, tripId), inArray(editHistories.subjectId, subjectIds)));
  return new Map(rows.map(({ subjectId, history }) => [subjectId, history]));
}

async function saveHistories(
  tx: Transaction,
  tripId: string,
  histories: Map<string, History>,
): Promise<void> {
  await tx
    .insert(editHistories)
    .values([...histories].map(([subjectId, history]) => ({ tripId, subjectId, history })))
    .onConflictDoUpdate({
      target: [editHistories.tripId, editHistories.subjectId],
      set: { history: sql`excluded.history` },
    });
}
