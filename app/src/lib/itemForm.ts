import { type Day, everyDay, type Plan } from '@daymark/core/plan/day';
import {
  createItem,
  durationOf,
  itemKindSchema,
  type PlanItem,
  planItemSchema,
  timesOf,
} from '@daymark/core/plan/item';
import { reviseItem } from '@daymark/core/plan/revise';
import { splitTitleTime } from '@daymark/core/plan/titleTime';
import { MINUTES_A_DAY, toMinutes } from '@daymark/core/time/clock';
import { calendarDateSchema } from '@daymark/core/time/dates';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

const { title, startTime, placeName, notes } = planItemSchema.shape;

export const itemFormSchema = z.object({
  title,
  kind: itemKindSchema,
  date: calendarDateSchema,
  hasTime: z.boolean(),
  startTime,
  minutes: z.int().min(0).max(MINUTES_A_DAY),
  placeName,
  notes,
});

export type ItemFormValues = z.infer<typeof itemFormSchema>;

/** What the form starts from when the traveller adds something of their own. */
export function blankItem(day: Day, name: string): PlanItem {
  return createItem({
    id: randomUUID(),
    dayId: day.id,
    kind: 'sight',
    title: name,
    startTime: '15:00',
    endTime: '16:00',
    origin: 'traveller',
  });
}

export function toFormValues(item: PlanItem, day: Day, isNew: boolean): ItemFormValues {
  const typed = isNew ? splitTitleTime(item.title) : undefined;
  return {
    title: typed?.title ?? item.title,
    kind: item.kind,
    date: day.date,
    hasTime: !isNew || typed !== undefined,
    startTime: typed?.time ?? item.startTime,
    minutes: durationOf(item),
    placeName: item.placeName,
    notes: item.notes,
  };
}

export function fromFormValues(item: PlanItem, values: ItemFormValues, plan: Plan): PlanItem {
  if (values.kind === 'booking') return reviseItem(item, { notes: values.notes });
  const typed = values.title === item.title ? undefined : splitTitleTime(values.title);
  const start = toMinutes(values.startTime);
  return reviseItem(item, {
    // A time that was typed into the name has become the start, and would go stale there.
    title: values.hasTime && typed?.time === values.startTime ? typed.title : values.title,
    kind: values.kind,
    dayId: everyDay(plan).find(({ date }) => date === values.date)?.id ?? item.dayId,
    startTime: values.startTime,
    endTime: timesOf([start, start + values.minutes]).endTime,
    placeName: values.placeName,
    notes: values.notes,
  });
}
