import { everyItem, type Plan } from '@daymark/core/plan/day';
import type { ItemChanges, PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';

/** Fields that make sense only together win or lose together. Edits of different facets do not conflict. */
const FACET_OF = {
  dayId: 'time',
  startTime: 'time',
  endTime: 'time',
  afterMidnight: 'time',
  title: 'title',
  notes: 'notes',
  placeName: 'place',
  lat: 'place',
  lng: 'place',
  areaId: 'place',
  sightId: 'place',
  eateryId: 'place',
  hint: 'place',
  dayTrip: 'place',
  origin: 'place',
  kind: 'kind',
  meal: 'kind',
  role: 'kind',
  bookingId: 'kind',
  servesId: 'kind',
} as const satisfies Record<keyof ItemChanges, string>;

const FIELDS = Object.keys(FACET_OF) as (keyof ItemChanges)[];

type Facet = (typeof FACET_OF)[keyof ItemChanges] | 'presence';

/** The session that made a write, and when, in milliseconds on the server's clock. */
export type Stamp = { sessionId: string; madeAt: number };

/** The last writes to one item or day. A removed item is kept, since a later edit brings it back. */
export type History = { stamps: Partial<Record<Facet, Stamp>>; tombstone?: PlanItem };

export function subjectOf(edit: PlanEdit): string {
  if (edit.op === 'retitle') return edit.dayId;
  return edit.op === 'add' ? edit.item.id : edit.itemId;
}

/** What is left of some edits once all that a later write has overtaken is taken out. */
export function winningEdits(
  plan: Plan,
  edits: PlanEdit[],
  stamp: Stamp,
  histories: Map<string, History>,
): PlanEdit[] {
  const present = new Set(everyItem(plan).map(({ id }) => id));
  return edits.flatMap((edit): PlanEdit[] => {
    const id = subjectOf(edit);
    const { stamps, tombstone }: History = histories.get(id) ?? { stamps: {} };
    if (edit.op !== 'update') {
      if (!Object.values(stamps).every((other) => follows(stamp, other))) return [];
      if (edit.op === 'add') present.add(id);
      return [edit];
    }

    const fields = fieldsOf(edit.changes).filter((name) => follows(stamp, stamps[FACET_OF[name]]));
    if (fields.length === 0) return [];
    const changes = Object.fromEntries(fields.map((name) => [name, edit.changes[name]]));
    if (present.has(id)) return [{ ...edit, changes }];

    // A device's own removal stands: it knew that the item had gone.
    const isRemovedByAnother = tombstone && stamps.presence?.sessionId !== stamp.sessionId;
    if (!isRemovedByAnother || !follows(stamp, stamps.presence)) return [];
    present.add(id);
    return [
      { op: 'add', item: tombstone },
      { ...edit, changes },
    ];
  });
}

/** A history after an edit was applied. `undo` is the edit that would take it back. */
export function recordEdit(
  history: History | undefined,
  { edit, undo, stamp }: { edit: PlanEdit; undo?: PlanEdit; stamp: Stamp },
): History {
  const stamps = { ...history?.stamps };
  for (const facet of facetsOf(edit)) {
    stamps[facet] = { ...stamp, madeAt: Math.max(stamp.madeAt, stamps[facet]?.madeAt ?? 0) };
  }
  return { stamps, tombstone: edit.op === 'remove' && undo?.op === 'add' ? undo.item : undefined };
}

/** One device sends its edits in order, so a slow request cannot make its next one seem the older. */
function follows(stamp: Stamp, other: Stamp | undefined): boolean {
  return !other || other.sessionId === stamp.sessionId || other.madeAt <= stamp.madeAt;
}

function fieldsOf(changes: ItemChanges): (keyof ItemChanges)[] {
  return FIELDS.filter((name) => changes[name] !== undefined);
}

function facetsOf(edit: PlanEdit): Facet[] {
  if (edit.op === 'update') return fieldsOf(edit.changes).map((name) => FACET_OF[name]);
  return [edit.op === 'retitle' ? 'title' : 'presence'];
}
