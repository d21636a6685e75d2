import { type Stay, stayForNight } from '@daymark/core/bookings/stay';
import { isLocated, type Spot } from '@daymark/core/geo/point';
import { everyItem } from '@daymark/core/plan/day';
import { durationOf } from '@daymark/core/plan/item';
import { addDays, type CalendarDate } from '@daymark/core/time/dates';
import { bestOf, sumOf } from '@daymark/planner/collections';
import { type Locale, spotIn } from '@daymark/planner/setting/locale';
import { midSentence } from '@daymark/planner/wording/phrases';

import type { Situation } from '../../../situation';

/** What "the hotel" means. With a `caveat`, its position is a stand-in, and the reply must say so. */
export type Base = { name: string; spot: Spot; stay?: Stay; caveat?: string };

export function baseOn({ trip }: Situation, { town }: Locale, date: CalendarDate): Base {
  const stay = stayForNight(trip.stays, date === trip.endDate ? addDays(date, -1) : date);
  if (stay && isLocated(stay))
    return { name: stay.hotelName, spot: spotIn(town.areas, stay), stay };

  const lack = stay ? `I don't know where ${stay.hotelName} is` : 'You have no hotel saved';
  const standIn = (name: string, spot: Spot, why = ''): Base => ({
    name,
    spot,
    stay,
    caveat: `${lack}, so I've used ${name}${why}.`,
  });
  const chosen = town.areas.find(({ id }) => trip.preferences.stayAreaIds.includes(id));
  if (chosen)
    return standIn(
      midSentence(chosen.name),
      spotIn(town.areas, chosen),
      ', where you plan to stay',
    );

  const items = everyItem(trip);
  const minutesIn = ({ id }: { id: string }): number =>
    sumOf(
      items.filter(({ areaId }) => areaId === id),
      durationOf,
    );
  const busiest = bestOf(town.areas, minutesIn);
  return busiest && minutesIn(busiest) > 0
    ? standIn(
        midSentence(busiest.name),
        spotIn(town.areas, busiest),
        ', where your plan spends most time',
      )
    : standIn(`the centre of ${town.name}`, town.centre);
}
