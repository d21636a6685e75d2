import { randomUUID } from 'node:crypto';

import type { Sight } from '../../src/places/venue';
import { everyDay, type Plan, toPlan } from '../../src/plan/day';
import { createItem, type PlanItem } from '../../src/plan/item';
import type { Surroundings } from '../../src/plan/surroundings';
import { addDays } from '../../src/time/dates';
import { preferencesSchema } from '../../src/trips/preferences';

export const MONDAY = '2027-05-10';

type Row = [title: string, times: string, fields?: Partial<PlanItem>];

/** A point this many kilometres north of the centre. */
export const north = (km: number) => ({ lat: 38.7 + km / 111.2, lng: -9.14 });

export function sight(id: string, fields: Partial<Sight>): Sight {
  return {
    kind: 'sight',
    id,
    name: id,
    aliases: [],
    ...north(0),
    areaId: 'centre',
    areaName: 'Centre',
    hours: [{ spans: [[0, 1440]] }],
    price: 0,
    bookAhead: 'no',
    why: '',
    category: 'museum',
    tags: [],
    fame: 3,
    minutes: 60,
    setting: 'indoor',
    needsDaylight: false,
    children: 'fine',
    effort: 'easy',
    about: '',
    ...fields,
  };
}

/** A trip that starts on a Monday, with one list of rows for each day. */
export function sampleTrip(rowsByDay: Row[][], sights: Sight[] = []): Plan & Surroundings {
  const days = rowsByDay.map((rows, index) => {
    const dayId = randomUUID();
    const items = rows.map(([title, times, fields], sortOrder) => {
      const [startTime = '', endTime = null] = times.split('-');
      return createItem({
        id: randomUUID(),
        dayId,
        kind: 'sight',
        origin: 'planner',
        title,
        startTime,
        endTime,
        sortOrder,
        ...fields,
      });
    });
    return {
      id: dayId,
      tripId: 'trip',
      date: addDays(MONDAY, index),
      summary: `Day ${index + 1}`,
      placeId: 'lisbon',
      placeName: 'Lisbon',
      timeZone: 'Europe/Lisbon',
      daylight: [390, 1230] as [number, number],
      climate: null,
      holiday: null,
      items,
    };
  });
  return {
    ...toPlan(days),
    stops: [],
    preferences: preferencesSchema.parse({}),
    venues: Object.fromEntries(sights.map((each) => [each.id, each])),
  };
}

export const itemNamed = (plan: Plan, title: string) =>
  everyDay(plan)
    .flatMap((day) => day.items)
    .find((item) => item.title === title)!;

export const outline = (plan: Plan, dayIndex = 0) =>
  everyDay(plan)[dayIndex]!.items.map(
    ({ title, startTime, endTime }) => `${title} ${startTime}${endTime ? `-${endTime}` : ''}`,
  );
