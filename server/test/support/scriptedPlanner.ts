import { randomUUID } from 'node:crypto';

import type { Atlas } from '@daymark/atlas/atlas';
import { type Day, toPlan } from '@daymark/core/plan/day';
import { createItem, type PlanItem, timesOf } from '@daymark/core/plan/item';
import { listDates } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import type { Brief } from '@daymark/planner/brief';

import type { Planner, PlanTask } from '../../src/features/generation/plannerPool';

/** Makes plain days at once, and can be told to wait or to fail. */
export function createScriptedPlanner(atlas: Atlas) {
  const script = { tasks: [] as PlanTask[], fails: false, gate: Promise.resolve() };
  const planner: Planner = {
    threads: 2,
    async plan(task, onStage) {
      script.tasks.push(task);
      onStage('routing');
      await script.gate;
      if (script.fails) throw new Error('The planner was told to fail');
      const dates = listDates(task.brief.startDate, task.brief.endDate);
      return { ...toPlan(dates.map((date) => plainDay(atlas, task.brief, date))), unplaced: [] };
    },
    close: async () => {},
  };
  /** Plans wait at the stage `routing` until the returned function is called. */
  const hold = () => {
    let release = () => {};
    script.gate = new Promise((resolve) => (release = resolve));
    return release;
  };
  return Object.assign(script, planner, { hold });
}

/** Sights of an hour at 10:00, 13:00 and 16:00, after any booking that leaves that day. */
function plainDay(atlas: Atlas, brief: Brief, date: string): Day {
  const { place } = brief.stops[0]!;
  const guide = atlas.findGuide((place.guide ? place : (atlas.guidesNear(place)[0] ?? place)).id);
  const dayId = randomUUID();
  const item = (fields: Pick<PlanItem, 'kind' | 'title' | 'startTime'> & Partial<PlanItem>) =>
    createItem({ id: randomUUID(), dayId, origin: 'planner', ...fields });

  const booked = brief.bookings.flatMap(({ id, toName, departAt, departTz }) => {
    const leaves = wallClockAt(departAt, departTz);
    if (leaves.date !== date) return [];
    return item({ kind: 'booking', title: toName, startTime: leaves.time, bookingId: id });
  });
  const visits = [600, 780, 960].map((start, index) =>
    item({
      kind: 'sight',
      title: guide?.sights[index]?.name ?? 'A walk',
      sightId: guide?.sights[index]?.id ?? null,
      ...timesOf([start, start + 60]),
    }),
  );
  return {
    id: dayId,
    tripId: brief.id,
    date,
    summary: place.name,
    placeId: place.id,
    placeName: place.name,
    timeZone: place.timeZone,
    daylight: [360, 1260],
    climate: null,
    holiday: null,
    items: [...booked, ...visits].map((each, sortOrder) => ({ ...each, sortOrder })),
  };
}
