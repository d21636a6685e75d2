import { roundDownToFive, roundUpToFive, toClockTime, toMinutes } from '@daymark/core/time/clock';
import { addDays } from '@daymark/core/time/dates';
import { addMinutes } from '@daymark/core/time/instants';
import { instantAt } from '@daymark/core/time/zones';

import { positionOf } from '../draft';
import { lodgingFor } from '../setting/lodging';
import { type Setting, type Stop, stopOn } from '../setting/setting';
import { JOURNEYS, LODGING } from '../tuning';
import { journeyEntry, roughTimeEntry } from '../wording/travel';
import { blocksOf, endsOf, repeatsTheDate } from './blocks';
import { bookedMoves } from './bookedMoves';
import { estimateJourney } from './estimateJourney';
import type { Move } from './move';
import { dated, dayIndexOf, midnightOf, type TripTime } from './tripClock';

/** Every move of the trip in order: what is booked, and estimates for what is not. */
export function listMoves(setting: Setting): Move[] {
  const lastDay = setting.dates.length - 1;
  // An arrival on the eve of the trip still tires, and an early start the day after still cuts it short.
  const moves = bookedMoves(setting).filter(
    ({ to, arrivalDay, drafts }) =>
      (to && arrivalDay === -1) ||
      drafts.some(({ dayIndex }) => dayIndex >= 0 && dayIndex <= lastDay),
  );
  moves.push(...roughArrival(setting, moves));
  setting.stops.forEach((stop, index) => {
    const next = setting.stops[index + 1];
    if (!next || next.locale === stop.locale || isBooked(moves, stop, next)) return;
    moves.push(estimatedMove(setting, stop, next, moves));
  });
  moves.push(...roughDeparture(setting, moves));
  return moves.sort((one, other) => one.leavesAt - other.leavesAt);
}

function isBooked(moves: Move[], stop: Stop, next: Stop): boolean {
  return moves.some(({ from, to, departureDay, arrivalDay }) => {
    if (to !== next.locale || from === to) return false;
    return from === stop.locale
      ? departureDay >= stop.firstDay && departureDay < next.firstDay + next.nights
      : arrivalDay === next.firstDay;
  });
}

function estimatedMove(setting: Setting, stop: Stop, next: Stop, others: Move[]): Move {
  const [from, to] = [stop.locale.place, next.locale.place];
  const journey = estimateJourney(setting.atlas, from, to);
  // The morning goes to whichever place has less time.
  const staysForLunch = stop.nights < next.nights && journey.minutes <= JOURNEYS.longestAfterLunch;
  const wanted =
    midnightOf(next.firstDay) + (staysForLunch ? JOURNEYS.afterLunch : JOURNEYS.afterBreakfast);
  const leavesAt = firstClearTime(wanted, journey.minutes, others);
  const departAt = instantAt(
    { date: addDays(setting.brief.startDate, dayIndexOf(leavesAt)), time: toClockTime(leavesAt) },
    from.timeZone,
  );
  const arriveAt = addMinutes(departAt, journey.minutes);
  const passage = { departAt, departTz: from.timeZone, arriveAt, arriveTz: to.timeZone };
  const [, arrives] = endsOf(setting, passage);
  // Going west, the block ends when the clock there says so, or the evening there would be lost.
  const spans = blocksOf(setting, passage, from.timeZone).map(([start, end]): [number, number] => [
    start,
    start < arrives && !repeatsTheDate([start, arrives]) ? Math.min(end, arrives) : end,
  ]);
  const arrivesAt = roundUpToFive(Math.max(arrives, ...spans.map(([, end]) => end)));
  const entry = {
    ...journeyEntry(journey, to, arrives - leavesAt - journey.minutes),
    ...positionOf(lodgingFor(setting, next.locale, dayIndexOf(arrivesAt)).spot),
  };
  return {
    ...plainMove(leavesAt, arrivesAt),
    from: stop.locale,
    to: next.locale,
    isLongFlight: journey.minutes >= JOURNEYS.tiringMinutes,
    drafts: spans.map((span) => dated(entry, span)),
  };
}

function firstClearTime(wanted: TripTime, minutes: number, others: Move[]): TripTime {
  return others
    .toSorted((one, other) => one.leavesAt - other.leavesAt)
    .reduce((time, { from, leavesAt, arrivesAt, arrivalDay }) => {
      const isWayIn = !from && arrivalDay <= dayIndexOf(wanted);
      const clearAt = arrivesAt + LODGING.settleInMinutes;
      return isWayIn || leavesAt < time + minutes ? Math.max(time, clearAt) : time;
    }, wanted);
}

function roughArrival({ brief, stops: [{ locale }] }: Setting, moves: Move[]): Move[] {
  const { arrivalTime } = brief.preferences;
  if (!arrivalTime) return [];
  const time = roundUpToFive(toMinutes(arrivalTime));
  const isOutranked = moves.some(
    ({ from, to, leavesAt }) => (to && !from) || leavesAt < time + LODGING.fromRoughArrival,
  );
  if (isOutranked) return [];
  const drafts = [dated(roughTimeEntry(`Arrive in ${locale.place.name}`), [time, time], 0)];
  const move = plainMove(time, time + LODGING.fromRoughArrival);
  return [{ ...move, arrivalDay: 0, to: locale, drafts }];
}

function roughDeparture(setting: Setting, moves: Move[]): Move[] {
  const { departureTime } = setting.brief.preferences;
  if (!departureTime) return [];
  const lastDay = setting.dates.length - 1;
  const time = midnightOf(lastDay) + roundDownToFive(toMinutes(departureTime));
  const isOutranked = moves.some(
    ({ to, departureDay, arrivesAt }) => (!to && departureDay >= lastDay) || arrivesAt >= time,
  );
  if (isOutranked) return [];
  const { locale } = stopOn(setting, lastDay);
  const drafts = [dated(roughTimeEntry(`Leave ${locale.place.name}`), [time, time])];
  return [{ ...plainMove(time, time), from: locale, drafts }];
}

function plainMove(leavesAt: TripTime, arrivesAt: TripTime): Move {
  return {
    leavesAt,
    arrivesAt,
    departureDay: dayIndexOf(leavesAt),
    arrivalDay: dayIndexOf(arrivesAt),
    isLongFlight: false,
    drafts: [],
    layovers: [],
    mayBeDayOut: false,
  };
}
