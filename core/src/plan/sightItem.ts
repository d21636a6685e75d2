import type { Sight } from '../places/venue';
import { roundDownToFive } from '../time/clock';
import type { Day } from './day';
import { createItem, type PlanItem, timesOf } from './item';

const USUAL_STARTS = { morning: 10 * 60, afternoon: 15 * 60, evening: 21 * 60 };

/** A visit that the traveller adds, at the time that suits it best. `addItemWhereItFits` settles the real time. */
export function itemForSight(id: string, sight: Sight, day: Day): PlanItem {
  const start = idealStart(sight, day);
  return createItem({
    id,
    dayId: day.id,
    kind: 'sight',
    title: sight.name,
    placeName: sight.name,
    lat: sight.lat,
    lng: sight.lng,
    areaId: sight.areaId,
    hint: sight.why,
    sightId: sight.id,
    origin: 'traveller',
    ...timesOf([start, start + sight.minutes]),
  });
}

function idealStart(
  { bestTime = 'afternoon', minutes }: Sight,
  { daylight: [, sunset] }: Day,
): number {
  if (bestTime !== 'sunset') return USUAL_STARTS[bestTime];
  return Math.min(
    Math.max(roundDownToFive(sunset - minutes), USUAL_STARTS.morning),
    USUAL_STARTS.evening,
  );
}
