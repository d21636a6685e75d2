import type { Locale } from '../setting/locale';
import { type Setting, stopOn } from '../setting/setting';
import type { Layover, Move } from '../travel/move';
import { midnightOf, type TripTime } from '../travel/tripClock';

/** Unbroken time at one stop. It is open at an end for which no time of travel is known. */
export type Spell = {
  locale: Locale;
  from: TripTime;
  until: TripTime;
  /** The moves at its ends, where they are made with luggage and so not for a day out. */
  arrival?: Move;
  departure?: Move;
};

export type Whereabouts = { spells: Spell[]; absences: (Layover & { locale: Locale })[] };

/**
 * Follows the travellers from move to move. `hasPlansAfter` says whether a plan that stands goes on
 * after a day. If it does, a short journey away on that day is taken to lack only its way back.
 */
export function traceWhereabouts(
  setting: Setting,
  moves: Move[],
  hasPlansAfter: (dayIndex: number) => boolean,
): Whereabouts {
  const lastDay = setting.dates.length - 1;
  const { spells, absences }: Whereabouts = { spells: [], absences: [] };
  const wayIn = findWayIn(setting, moves);
  let spell: Spell | undefined = wayIn
    ? undefined
    : { locale: setting.stops[0].locale, from: -Infinity, until: Infinity };

  for (const [index, move] of moves.entries()) {
    if (wayIn && index < moves.indexOf(wayIn)) continue;
    const planned = stopOn(setting, move.arrivalDay).locale;
    const left = spell?.locale;
    const isExpectedBack =
      move.arrivalDay < lastDay &&
      (!move.from ||
        moves.slice(index + 1).some(({ from }) => from) ||
        (move.mayBeDayOut && hasPlansAfter(move.arrivalDay)));
    const locale = move.to ?? (isExpectedBack || move === wayIn ? planned : undefined);
    const keepsRoom = locale === left && move.arrivalDay === move.departureDay;
    const backAt = move.to || !move.from ? move.arrivesAt : midnightOf(move.arrivalDay + 1);

    if (spell)
      spells.push({ ...spell, until: leftAt(move), departure: keepsRoom ? undefined : move });
    if (left && move.to) absences.push(...move.layovers.map((each) => ({ ...each, locale: left })));
    if (move.from && move.looseEnd && move.arrivalDay < lastDay) {
      const until = locale ? backAt : midnightOf(lastDay + 1);
      absences.push({ after: move.looseEnd, from: move.arrivesAt, until, locale: move.from });
    }
    const from = Math.max(backAt, spell?.from ?? -Infinity);
    spell = locale && { locale, from, until: Infinity, arrival: keepsRoom ? undefined : move };
  }
  return { spells: spell ? [...spells, spell] : spells, absences };
}

/** The move that first brings them to a stop, unless they are there from the start. */
function findWayIn(setting: Setting, moves: Move[]): Move | undefined {
  const first = moves.find(({ from, to }) => from ?? to);
  if (!first || first.from) {
    // A journey on the first day between two unknown places is still likeliest to be the way in.
    const [earliest] = moves;
    return earliest && earliest !== first && earliest.departureDay <= 0 ? earliest : undefined;
  }
  const isWayBack = first.mayBeDayOut && first.arrivalDay >= Math.max(2, setting.dates.length / 2);
  const isToLaterStop = first.to !== setting.stops[0].locale && first.arrivalDay > 0;
  return isWayBack || isToLaterStop ? undefined : first;
}

/** With only the way back booked, they have been out since the morning. */
function leftAt({ from, to, leavesAt, departureDay }: Move): TripTime {
  return to && !from ? Math.min(leavesAt, midnightOf(departureDay)) : leavesAt;
}
