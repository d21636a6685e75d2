import { z } from 'zod';

import { groupBy } from '../groupBy';
import { typedText } from '../text';
import { type Day, everyDay, everyItem, type Plan, toPlan } from './day';
import { durationOf, MAX_TITLE_LENGTH, type PlanItem, planItemSchema, startOf } from './item';

export const MAX_ITEMS_A_DAY = 60;

const REFUSALS = {
  missing_item: 'That item is no longer in the plan',
  missing_day: 'That day is no longer in the trip',
  day_full: `A day holds at most ${MAX_ITEMS_A_DAY} items`,
};

const itemChangesSchema = planItemSchema.omit({ id: true, sortOrder: true }).partial();

const CHANGEABLE_FIELDS = itemChangesSchema.keyof().options;

export const planEditSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('add'), item: planItemSchema }),
  z.object({ op: z.literal('update'), itemId: z.uuid(), changes: itemChangesSchema }),
  z.object({ op: z.literal('remove'), itemId: z.uuid() }),
  z.object({ op: z.literal('retitle'), dayId: z.uuid(), summary: typedText(MAX_TITLE_LENGTH) }),
]);

export type ItemChanges = z.infer<typeof itemChangesSchema>;
export type PlanEdit = z.infer<typeof planEditSchema>;

type Draft = { items: Map<string, PlanItem>; summaries: Map<string, string> };

export class PlanEditError extends Error {
  constructor(readonly reason: keyof typeof REFUSALS) {
    super(REFUSALS[reason]);
  }
}

/**
 * The one way to change a plan, on the phone and on the server. It is all or nothing, and also
 * gives the edits that undo it. Items always stand in the order of their times, and days and items
 * that did not change keep their identity.
 */
export function applyEdits<Edited extends Plan>(
  plan: Edited,
  edits: PlanEdit[],
): { plan: Edited; undo: PlanEdit[] } {
  const draft: Draft = {
    items: new Map(everyItem(plan).map((item) => [item.id, item])),
    summaries: new Map(everyDay(plan).map((day) => [day.id, day.summary])),
  };
  const undo = edits.map((edit) => applyEdit(draft, edit)).reverse();
  const itemsByDayId = groupBy([...draft.items.values()], ({ dayId }) => dayId);
  const days = everyDay(plan).map((day) =>
    updateDay(day, itemsByDayId.get(day.id) ?? [], draft.summaries.get(day.id) ?? day.summary),
  );
  return { plan: { ...plan, ...toPlan(days) }, undo };
}

/** Leaves out edits whose item or day has gone, for edits that were made on an older copy of the plan. */
export function stillApplicable(plan: Plan, edits: PlanEdit[]): PlanEdit[] {
  const dayIds = new Set(everyDay(plan).map(({ id }) => id));
  const itemIds = new Set(everyItem(plan).map(({ id }) => id));
  return edits.filter((edit) => {
    switch (edit.op) {
      case 'add':
        return dayIds.has(edit.item.dayId) && itemIds.add(edit.item.id);
      case 'update':
        return itemIds.has(edit.itemId) && (!edit.changes.dayId || dayIds.has(edit.changes.dayId));
      case 'remove':
        return itemIds.delete(edit.itemId);
      case 'retitle':
        return dayIds.has(edit.dayId);
    }
  });
}

/** The smallest edits that turn one set of items into another. */
export function diffItems(before: PlanItem[], after: PlanItem[]): PlanEdit[] {
  const gone = new Map(before.map((item) => [item.id, item]));
  const edits = after.flatMap((item): PlanEdit[] => {
    const old = gone.get(item.id);
    if (!old) return [{ op: 'add', item }];
    gone.delete(item.id);
    const changes = pickFields(item, (field) => item[field] !== old[field]);
    return Object.keys(changes).length > 0 ? [{ op: 'update', itemId: item.id, changes }] : [];
  });
  return [...[...gone.keys()].map((itemId): PlanEdit => ({ op: 'remove', itemId })), ...edits];
}

function applyEdit({ items, summaries }: Draft, edit: PlanEdit): PlanEdit {
  if (edit.op === 'retitle') {
    const summary = summaries.get(edit.dayId);
    if (summary === undefined) throw new PlanEditError('missing_day');
    summaries.set(edit.dayId, edit.summary);
    return { ...edit, summary };
  }

  const store = (item: PlanItem): void => {
    if (!summaries.has(item.dayId)) throw new PlanEditError('missing_day');
    items.set(item.id, item);
  };
  if (edit.op === 'add') {
    const replaced = items.get(edit.item.id);
    store(edit.item);
    return replaced ? { op: 'add', item: replaced } : { op: 'remove', itemId: edit.item.id };
  }

  const item = items.get(edit.itemId);
  if (!item) throw new PlanEditError('missing_item');
  if (edit.op === 'remove') {
    items.delete(item.id);
    return { op: 'add', item };
  }
  const isChanged = (field: keyof ItemChanges): boolean => edit.changes[field] !== undefined;
  store({ ...item, ...pickFields(edit.changes, isChanged) });
  return { ...edit, changes: pickFields(item, isChanged) };
}

function updateDay(day: Day, unsortedItems: PlanItem[], summary: string): Day {
  const items = unsortedItems
    .sort(byTime)
    .map((item, sortOrder) => (item.sortOrder === sortOrder ? item : { ...item, sortOrder }));
  if (items.length > MAX_ITEMS_A_DAY) throw new PlanEditError('day_full');
  const isSame =
    summary === day.summary &&
    items.length === day.items.length &&
    items.every((item, index) => item === day.items[index]);
  return isSame ? day : { ...day, summary, items };
}

function byTime(one: PlanItem, other: PlanItem): number {
  return (
    startOf(one) - startOf(other) ||
    durationOf(one) - durationOf(other) ||
    (one.id < other.id ? -1 : 1)
  );
}

function pickFields(
  source: ItemChanges,
  isWanted: (field: keyof ItemChanges) => boolean,
): ItemChanges {
  return Object.fromEntries(
    CHANGEABLE_FIELDS.filter(isWanted).map((field) => [field, source[field]]),
  );
}
