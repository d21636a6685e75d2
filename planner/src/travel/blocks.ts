import type { TransportBooking } from '@daymark/core/bookings/transport';
import type { Span } from '@daymark/core/time/clock';
import { getMinutesBetween } from '@daymark/core/time/instants';

import type { Setting } from '../setting/setting';
import { dayIndexOf, midnightOf, tripTimeAt } from './tripClock';

/** A clock that goes back by more than this has crossed the date line, and lives the date twice. */
const DATE_LINE_MINUTES = 180;

export type Passage = Pick<TransportBooking, 'departAt' | 'departTz' | 'arriveAt' | 'arriveTz'>;

/** A passage's two ends, each on its own clock. */
export function endsOf(setting: Setting, passage: Passage): Span {
  return [
    tripTimeAt(setting, passage.departAt, passage.departTz),
    tripTimeAt(setting, passage.arriveAt, passage.arriveTz),
  ];
}

export function repeatsTheDate([departs, arrives]: Span): boolean {
  return arrives < departs - DATE_LINE_MINUTES;
}

/**
 * The trip times that a passage fills, one span for each of its dates. Within one date both times
 * are read on one clock: that of `zone` if it shows the same date, or else that of the departure.
 */
export function blocksOf(setting: Setting, passage: Passage, zone: string): Span[] {
  const [departs, arrives] = endsOf(setting, passage);
  const [firstDay, lastDay] = [dayIndexOf(departs), dayIndexOf(arrives)];
  const [midnight, nextMidnight] = [midnightOf(firstDay), midnightOf(firstDay + 1)];
  if (lastDay < firstDay) {
    // It lands the day before it leaves. On the date that is spent elsewhere, it is only marked.
    return passage.arriveTz === zone
      ? [
          [midnightOf(lastDay), arrives],
          [midnight, midnight],
        ]
      : [
          [midnight - 1, midnight - 1],
          [departs, nextMidnight],
        ];
  }
  if (firstDay < lastDay) {
    const aboard = setting.dates.flatMap((_, day): Span[] =>
      firstDay < day && day < lastDay ? [[midnightOf(day), midnightOf(day + 1)]] : [],
    );
    return [[departs, nextMidnight], ...aboard, [midnightOf(lastDay), arrives]];
  }
  const minutes = getMinutesBetween(passage.departAt, passage.arriveAt);
  const inZone = tripTimeAt(setting, passage.departAt, zone);
  const start = inZone + minutes > midnight && inZone < nextMidnight ? inZone : departs;
  // On the night that the clocks change, the ticket's two times are not its length apart.
  const end = passage.arriveTz === zone ? arrives : start + minutes;
  return [[Math.max(midnight, Math.min(start, end)), Math.min(nextMidnight, end)]];
}
