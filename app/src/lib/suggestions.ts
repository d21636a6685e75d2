import { type Day, everyItem } from '@daymark/core/plan/day';
import { durationOf, type PlanItem } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import { daysUntil, findToday } from '@daymark/core/trips/timeline';
import type { TripDetail } from '@daymark/core/trips/trip';

import { assistantWords } from '@/words/assistant';

const FEWEST_DAYS_FOR_A_DAY_TRIP = 3;

/** Things worth asking about this trip just now. None names a day that is over. */
export function suggestionsFor(trip: TripDetail, now: Date): string[] {
  const words = assistantWords.suggestions;
  const coming = trip.days.filter((day) => daysUntil(day, now) >= 0);
  const isUnderWay = findToday(trip, now) !== undefined;

  const aboutDayWithMost = (
    say: (day: number) => string,
    counts: (item: PlanItem) => boolean,
  ): string | undefined => {
    const minutesOf = ({ items }: Day): number =>
      items.filter(counts).reduce((sum, item) => sum + durationOf(item), 0);
    const [day] = coming.filter(minutesOf).sort((one, other) => minutesOf(other) - minutesOf(one));
    return day && say(trip.days.indexOf(day) + 1);
  };
  const isOutdoorsInTown = (item: PlanItem): boolean => {
    const venue = venueOf(item, trip);
    return venue?.kind === 'sight' && venue.setting === 'outdoor' && !item.dayTrip;
  };

  return [
    isUnderWay && words.next,
    isUnderWay && words.late,
    words.dinner,
    aboutDayWithMost(words.slower, ({ kind }) => kind === 'sight'),
    aboutDayWithMost(words.rain, isOutdoorsInTown),
    trip.children > 0 &&
      aboutDayWithMost(words.children, (item) => venueOf(item, trip)?.children === 'dull'),
    coming.length > 0 && trip.stays.length === 0 && words.hotel,
    coming.length >= FEWEST_DAYS_FOR_A_DAY_TRIP &&
      !everyItem(trip).some(({ dayTrip }) => dayTrip) &&
      words.dayTrip,
    Object.values(trip.venues).some(({ bookAhead }) => bookAhead !== 'no') && words.bookAhead,
    coming.length > 0 && !isUnderWay && words.packing,
  ].flatMap((suggestion) => suggestion || []);
}
