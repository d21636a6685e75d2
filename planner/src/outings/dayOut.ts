import type { Span } from '@daymark/core/time/clock';

import { type Draft, spotOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { outingStretch } from '../frames/stretches';
import type { Outing } from '../setting/locale';
import type { Setting } from '../setting/setting';
import { transferMinutes } from '../travel/gateways';
import { DAY, MEALS, OUTINGS } from '../tuning';
import { outingEntries } from '../wording/travel';

/** A day in town turned into time away, and the evening that is left after the latest return. */
export type DayOut = { outing: Outing; minutesEachWay: number; away: Stretch; evening: Stretch };

export function splitForOuting(setting: Setting, town: Stretch, outing: Outing): DayOut {
  const { locale, hours, span } = town;
  const gateway = { locale, name: outing.name, point: outing.centre, ...outing.journey };
  const minutesEachWay = Math.max(
    outing.journey.minutes,
    transferMinutes(setting, gateway, town.to),
  );
  const [firstDinner, lastDinner] = locale.mealTimes.dinner;
  const staysLate = outing.sights.some(
    ({ id, bestTime }) => bestTime === 'evening' && setting.brief.pickedSights.includes(id),
  );
  const forDinner = setting.party.hasYoungChildren
    ? Math.min(firstDinner, MEALS.childrenDineBy)
    : Math.min(lastDinner - OUTINGS.backBeforeLastDinner, OUTINGS.backBy);
  const backAt = staysLate ? Math.min(span[1], OUTINGS.lateReturn) : forDinner;
  const preferredStart = Math.min(
    hours[0] - OUTINGS.leavesEarlier,
    OUTINGS.arrivesBy - minutesEachWay,
  );
  const leavesAt = Math.max(span[0], OUTINGS.earliestStart, preferredStart);
  const there: Span = [leavesAt + minutesEachWay, backAt - minutesEachWay];
  return {
    outing,
    minutesEachWay,
    away: {
      ...outingStretch(setting, town, outing, there),
      isElastic: true,
      canStayOut: staysLate,
    },
    evening: startingAt({ ...town, from: town.to, sightMinutes: 0, hasNightOut: false }, backAt),
  };
}

/** The journeys out and back around what is done there, or undefined if nothing is. */
export function journeysAround(
  { travelMinutes }: Setting,
  { outing, minutesEachWay, away, evening }: DayOut,
  drafts: Draft[],
): [out: Draft, back: Draft] | undefined {
  const [first, last] = [drafts[0], drafts.at(-1)];
  if (!first || !last || !drafts.some(({ entry }) => entry.kind === 'sight')) return undefined;
  const spots = drafts.flatMap(({ entry }) => spotOf(entry) ?? []);
  const { centre } = outing;
  const latest = Math.max(away.span[0], DAY.latestStart + minutesEachWay);
  const thereAt = Math.min(latest, first.span[0] - travelMinutes(centre, spots[0] ?? centre));
  const backAt = last.span[1] + travelMinutes(spots.at(-1) ?? centre, centre) + minutesEachWay;
  const [out, back] = outingEntries(outing, evening.locale.place, evening.to);
  return [
    { entry: out, span: [thereAt - minutesEachWay, thereAt] },
    { entry: back, span: [last.span[1], backAt] },
  ];
}

export function startingAt(stretch: Stretch, start: number): Stretch {
  return { ...stretch, span: [start, stretch.span[1]], hours: [start, stretch.hours[1]] };
}
