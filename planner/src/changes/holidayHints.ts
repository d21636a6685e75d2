import { type Day, everyDay, toPlan } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';

import { HOLIDAY_HINT, venueHint } from '../wording/hints';
import { updateOpenMealHint } from '../wording/meals';

/** Adds the holiday warning to the items that now fall on a holiday, and removes it from the others. */
export function updateHolidayHints(trip: TripDetail): TripDetail {
  const days = everyDay(trip).map((day) => ({
    ...day,
    items: day.items.map((item) => {
      const hint = getHint(trip, day, item);
      return hint === item.hint ? item : { ...item, hint };
    }),
  }));
  return { ...trip, ...toPlan(days) };
}

function getHint(trip: TripDetail, day: Day, item: PlanItem): string {
  if (item.origin === 'traveller') return item.hint;
  const venue = venueOf(item, trip);
  if (!venue) return item.meal ? updateOpenMealHint(item.hint, day) : item.hint;
  return day.holiday || item.hint.includes(HOLIDAY_HINT) ? venueHint(venue, day) : item.hint;
}
