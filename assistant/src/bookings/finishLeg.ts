import type { LegField, ParsedLeg } from '@daymark/core/bookings/parsedLeg';
import { distanceKm } from '@daymark/core/geo/point';
import { addDays, type CalendarDate, daysBetween } from '@daymark/core/time/dates';
import { getMinutesBetween } from '@daymark/core/time/instants';

import { type Draft, type End, firstInstantAfter, instantOf } from './draft';
import { isBelievable } from './timeAboard';

const LONGEST = { name: 90, carrier: 80, number: 20, reference: 40 };
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

type Times = Pick<ParsedLeg, 'departAt' | 'arriveAt'>;

/** Turns a draft's wall clocks into instants, and marks what the traveller should check. */
export function finishLeg(written: Draft): ParsedLeg {
  const draft = withSharedZone(written);
  const { from, to, depart, otherDate } = draft;
  const times = depart.date ? timesOn(depart.date, draft) : {};

  const leg: ParsedLeg = {
    type: draft.type,
    carrier: draft.carrier?.slice(0, LONGEST.carrier),
    number: draft.number?.slice(0, LONGEST.number),
    fromCode: from.code,
    fromName: from.name?.slice(0, LONGEST.name),
    toCode: to.code,
    toName: to.name?.slice(0, LONGEST.name),
    ...times,
    departTz: from.zone,
    arriveTz: to.zone,
    reference: draft.reference?.slice(0, LONGEST.reference),
    departDate: times.departAt ? undefined : depart.date,
    dateReadings:
      depart.date && otherDate
        ? [
            { date: depart.date, ...times },
            { date: otherDate, ...timesOn(otherDate, draft) },
          ]
        : undefined,
    doubtful: [],
  };
  const found = Object.fromEntries(Object.entries(leg).filter(([, value]) => value));
  return {
    ...found,
    doubtful: [...new Set(doubtsOf(draft, times))].filter((field) => field in found),
  };
}

/** A stop that the atlas lacks is taken to keep the other end's time, unless the way there is long. */
export function withSharedZone(draft: Draft): Draft {
  if (draft.type === 'flight' || draft.type === 'cruise') return draft;
  const zoned = (end: End, other: End): End =>
    end.zone ? end : { ...end, zone: other.zone, isGuess: true };
  return { ...draft, from: zoned(draft.from, draft.to), to: zoned(draft.to, draft.from) };
}

function timesOn(date: CalendarDate, { type, from, to, depart, arrive }: Draft): Times {
  // Times in an unknown zone are worked out on the other end's clock, and given with no offset.
  const [here, there] = [from.zone ?? to.zone ?? 'UTC', to.zone ?? from.zone ?? 'UTC'];
  const shown = (instant: string, { zone }: End): string =>
    zone ? instant : instant.slice(0, WALL_CLOCK_LENGTH);
  if (depart.minutes === undefined) return {};
  const departAt = instantOf(date, depart.minutes, here);
  if (arrive.minutes === undefined) return { departAt: shown(departAt, from) };

  const stated =
    depart.date &&
    arrive.date &&
    instantOf(addDays(date, daysBetween(depart.date, arrive.date)), arrive.minutes, there);
  const soonest = firstInstantAfter(departAt, arrive.minutes, there);
  const fits = (arriveAt: string): boolean =>
    isDurationSound({ type, from, to }, departAt, arriveAt);
  const isStatedRight =
    stated &&
    getMinutesBetween(departAt, stated) > 0 &&
    (fits(stated) || (!fits(soonest) && type !== 'flight'));
  return { departAt: shown(departAt, from), arriveAt: shown(isStatedRight ? stated : soonest, to) };
}

function isDurationSound(
  { type, from, to }: Pick<Draft, 'type' | 'from' | 'to'>,
  departAt: string,
  arriveAt: string,
): boolean {
  if (!type || type === 'cruise' || !from.point || !to.point) return true;
  return isBelievable(
    type,
    distanceKm(from.point, to.point),
    getMinutesBetween(departAt, arriveAt),
  );
}

function doubtsOf(draft: Draft, { departAt, arriveAt }: Times): LegField[] {
  const doubts = [...draft.doubtful];
  if (draft.from.isGuess) doubts.push('departTz');
  if (draft.to.isGuess) doubts.push('arriveTz');
  if (!draft.from.point) doubts.push('fromName');
  if (!draft.to.point) doubts.push('toName');
  if (draft.otherDate || (departAt && arriveAt && !isDurationSound(draft, departAt, arriveAt)))
    doubts.push('departAt', 'arriveAt');
  return doubts;
}
