import { getDisplayTime } from '@daymark/core/bookings/displayTime';
import type { Leg } from '@daymark/core/geo/travel';
import { type Conflict, findConflicts } from '@daymark/core/plan/conflicts';
import type { Day, Plan } from '@daymark/core/plan/day';
import { durationOf, type ItemTimes, type PlanItem } from '@daymark/core/plan/item';
import { approachesOf } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { ClockTime } from '@daymark/core/time/clock';
import { pickedIds } from '@daymark/core/trips/picks';
import type { TripDetail } from '@daymark/core/trips/trip';
import { joinDetails } from '@daymark/core/wording/grammar';

import type { Emblem } from '@/components/views/IconBadge';
import { planWords } from '@/words/plan';

import { describeJourney } from './bookingText';
import { emblemOfItem } from './emblems';
import { formatDuration, type Formatter } from './format';
import { describeSpans } from './openingHours';

export type PlanRow = {
  item: PlanItem;
  time: ClockTime;
  emblem: Emblem;
  detail: string;
  warnings: string[];
  isPicked: boolean;
  /** The way from here to the next item. */
  onward: Leg | undefined;
};

export function planRowsOf(trip: TripDetail, day: Day, format: Formatter): PlanRow[] {
  const conflicts = findConflicts(day, trip);
  const approaches = approachesOf(day.items, trip);
  return day.items.map((item, index) => {
    const booking = trip.bookings.find(({ id }) => id === item.bookingId);
    return {
      item,
      time: getDisplayTime(item, day.date, trip.bookings),
      emblem: emblemOfItem(item, venueOf(item, trip), booking?.type),
      detail: booking ? describeJourney(booking, day.date, format) : describeItem(item),
      warnings: conflicts
        .filter(({ itemId }) => itemId === item.id)
        .map((conflict) => describeConflict(conflict, format)),
      isPicked: pickedIds(trip).some((id) => id === item.sightId),
      onward: approaches[index + 1],
    };
  });
}

export function describeItem(
  item: ItemTimes & Pick<PlanItem, 'title' | 'hint' | 'placeName'>,
): string {
  return joinDetails(
    durationOf(item) > 0 && formatDuration(durationOf(item)),
    item.hint || (!item.title.includes(item.placeName) && item.placeName),
  );
}

/** "Day 2", or "Departure" for the unnumbered last one. */
export function nameOfDay({ days }: Plan, day: Day): string {
  const index = days.findIndex(({ id }) => id === day.id);
  return index < 0 ? planWords.departure : planWords.day(index + 1);
}

export function describeLeg({ minutes, mode }: Leg): string {
  return `${formatDuration(minutes)} ${planWords.modes[mode]}`;
}

export function describeConflict(conflict: Conflict, format: Formatter): string {
  const words = planWords.conflicts;
  switch (conflict.kind) {
    case 'overlap':
      return words.overlap(conflict.other.title);
    case 'too-far':
      return words.tooFar(conflict.other.title, formatDuration(conflict.minutesNeeded));
    case 'closed':
      return conflict.open.length === 0
        ? words.closedAllDay
        : words.closed(describeSpans(conflict.open, format));
    case 'dark':
      return words.dark;
  }
}
