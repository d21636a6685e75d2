import { minutesAboard } from '@daymark/core/bookings/dates';
import type { TransportBooking } from '@daymark/core/bookings/transport';
import { MINUTES_A_DAY, roundDownToFive, roundUpToFive, type Span } from '@daymark/core/time/clock';
import { getMinutesBetween } from '@daymark/core/time/instants';

import { sumOf } from '../collections';
import { lodgingFor } from '../setting/lodging';
import type { Setting } from '../setting/setting';
import { TERMINALS } from '../tuning';
import { bookingEntry, wayInEntry, wayOutEntry } from '../wording/travel';
import { blocksOf, endsOf, repeatsTheDate } from './blocks';
import { findGateway, type Gateway, getBookingEnds, transferMinutes } from './gateways';
import type { Layover, Move } from './move';
import { dated, type DatedDraft, dayIndexOf, midnightOf } from './tripClock';

type Leg = { booking: TransportBooking; ends: Span; from?: Gateway; to?: Gateway };

/** Legs with no return to a stop between them. */
type Chain = { legs: Leg[]; first: Leg; last: Leg };

/** The bookings as moves, each with the way to and from its terminals. */
export function bookedMoves(setting: Setting): Move[] {
  const legs = setting.brief.bookings
    .toSorted((one, other) => getMinutesBetween(other.departAt, one.departAt))
    .map((booking): Leg => {
      const [fromEnd, toEnd] = getBookingEnds(booking);
      return {
        booking,
        ends: endsOf(setting, booking),
        from: findGateway(setting, fromEnd),
        to: findGateway(setting, toEnd),
      };
    });
  return chainsOf(legs).map((chain) => toMove(setting, chain));
}

function chainsOf(legs: Leg[]): Chain[] {
  const chains: Chain[] = [];
  for (const leg of legs) {
    const chain = chains.at(-1);
    if (chain && continues(chain, leg)) {
      chain.legs.push(leg);
      chain.last = leg;
    } else chains.push({ legs: [leg], first: leg, last: leg });
  }
  return chains;
}

function continues({ first, last }: Chain, leg: Leg): boolean {
  const wait = getMinutesBetween(last.booking.arriveAt, leg.booking.departAt);
  if (!last.to && !leg.from) return first.from !== undefined || wait < MINUTES_A_DAY;
  // A change with no time to go into town, or two bookings that clash.
  const intoTown = getOutMinutes(last.booking) + (last.to?.minutes ?? 0);
  const outAgain = (leg.from?.minutes ?? 0) + earlyMinutes(leg.booking);
  return wait < intoTown + TERMINALS.leastInTown + outAgain;
}

function toMove(setting: Setting, chain: Chain): Move {
  const { legs, first, last } = chain;
  const [departs, arrives] = [first.ends[0], last.ends[1]];
  const [departureDay, arrivalDay] = [dayIndexOf(departs), dayIndexOf(arrives)];
  const blocks = withoutOverlaps(legs.flatMap((leg) => blockDrafts(setting, chain, leg)));
  const aboard = blocks.filter(({ span }) => span[1] > span[0]);
  const offAt = Math.max(
    arrives,
    ...aboard.map(({ dayIndex, span }) => midnightOf(dayIndex) + span[1]),
  );
  // A date that is lived twice is shown as it is lived the second time.
  const isRelived = last.to !== undefined && repeatsTheDate([departs, arrives]);
  const wayOut = isRelived ? undefined : wayToTerminal(setting, first);
  const wayIn = wayFromTerminal(setting, last, offAt);
  const flights = legs.filter(({ booking }) => booking.type === 'flight');
  const minutesOf = (some: Leg[]): number => sumOf(some, ({ booking }) => minutesAboard(booking));
  const boardsAt = isRelived ? midnightOf(arrivalDay) : departs - earlyMinutes(first.booking);
  return {
    from: first.from?.locale,
    to: last.to?.locale,
    leavesAt: wayOut ? midnightOf(wayOut.dayIndex) + wayOut.span[0] : roundDownToFive(boardsAt),
    arrivesAt: wayIn
      ? midnightOf(wayIn.dayIndex) + wayIn.span[1]
      : roundUpToFive(offAt + getOutMinutes(last.booking)),
    departureDay: isRelived ? arrivalDay : departureDay,
    arrivalDay,
    isLongFlight: minutesOf(flights) >= TERMINALS.longFlightMinutes,
    drafts: [wayOut ?? [], blocks, wayIn ?? []].flat(),
    layovers: layoversOf(legs),
    looseEnd: last.to ? undefined : last.booking,
    mayBeDayOut: flights.length === 0 && minutesOf(legs) <= TERMINALS.longestDayOutLeg,
  };
}

function blockDrafts(setting: Setting, { first, last }: Chain, leg: Leg): DatedDraft[] {
  const { booking, ends } = leg;
  const isOnDateOf = (time: number): boolean => dayIndexOf(time) === dayIndexOf(ends[0]);
  const isLeaving = first.from && isOnDateOf(first.ends[0]);
  const isArriving = last.to && (isOnDateOf(last.ends[1]) || repeatsTheDate(ends));
  const zone =
    isArriving && (!isLeaving || repeatsTheDate([first.ends[0], last.ends[1]]))
      ? last.booking.arriveTz
      : (isLeaving ? first : leg).booking.departTz;
  return blocksOf(setting, booking, zone).map((span) => dated(bookingEntry(booking), span));
}

/** Connecting legs that are read on different clocks would otherwise seem to overlap. */
function withoutOverlaps(blocks: DatedDraft[]): DatedDraft[] {
  return blocks.map((block, index) => {
    const next = blocks[index + 1];
    const [start, end] = block.span;
    const overlaps =
      next?.dayIndex === block.dayIndex && start < next.span[0] && next.span[0] < end;
    return overlaps ? { ...block, span: [start, next.span[0]] } : block;
  });
}

function wayToTerminal(setting: Setting, { booking, ends, from }: Leg): DatedDraft | undefined {
  if (!from) return undefined;
  const lodging = lodgingFor(setting, from.locale, dayIndexOf(ends[0]) - 1);
  const thereAt = roundDownToFive(ends[0] - earlyMinutes(booking));
  const setsOutAt = thereAt - transferMinutes(setting, from, lodging.spot);
  const entry = wayOutEntry(from, earlyMinutes(booking), setsOutAt);
  return dated({ ...entry, servesId: booking.id }, [setsOutAt, thereAt]);
}

function wayFromTerminal(
  setting: Setting,
  { booking, ends, to }: Leg,
  offAt: number,
): DatedDraft | undefined {
  if (!to) return undefined;
  const day = dayIndexOf(ends[1]);
  const lodging = lodgingFor(setting, to.locale, day);
  const outAt = roundUpToFive(offAt + getOutMinutes(booking));
  const span: Span = [outAt, outAt + transferMinutes(setting, to, lodging.spot)];
  return dated({ ...wayInEntry(to, lodging, outAt), servesId: booking.id }, span, day);
}

function layoversOf(legs: Leg[]): Layover[] {
  return legs.flatMap(({ booking, ends }, index) => {
    const next = legs[index + 1];
    if (!next) return [];
    return {
      after: booking,
      from: roundUpToFive(ends[1] + getOutMinutes(booking)),
      until: roundDownToFive(next.ends[0] - earlyMinutes(next.booking)),
    };
  });
}

function isLongFlight(booking: TransportBooking): boolean {
  return booking.type === 'flight' && minutesAboard(booking) >= TERMINALS.longFlightMinutes;
}

function earlyMinutes(booking: TransportBooking): number {
  const hasChecks =
    booking.type === 'flight' ? isLongFlight(booking) : booking.departTz !== booking.arriveTz;
  return (hasChecks ? TERMINALS.arriveEarlier : TERMINALS.arriveEarly)[booking.type];
}

function getOutMinutes(booking: TransportBooking): number {
  return TERMINALS.getOut[booking.type] + (isLongFlight(booking) ? TERMINALS.passportControl : 0);
}
