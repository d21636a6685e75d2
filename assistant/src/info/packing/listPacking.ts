import { everyItem } from '@daymark/core/plan/day';
import { venueOf } from '@daymark/core/plan/surroundings';
import { daysBetween } from '@daymark/core/time/dates';
import type { PackingGroup, PackingItem } from '@daymark/core/trips/info';

import { type Needs, pack, type Suggestion } from './needs';
import { packForChildren } from './packForChildren';
import { packForCountries } from './packForCountries';
import { packForPlan } from './packForPlan';
import { packForWeather } from './packForWeather';

const MOST_DAYS_OF_CLOTHES = 8;

/** What to take, from the climate, the countries, the party and what is in the plan. */
export function listPacking(needs: Needs): PackingGroup[] {
  const { trip } = needs;
  const countries = packForCountries(needs);
  const weather = packForWeather(needs);
  const plan = packForPlan(needs);
  const days = daysBetween(trip.startDate, trip.endDate) + 1;
  const ticketed = everyItem(trip).find(
    (item) => item.kind === 'sight' && venueOf(item, trip)?.bookAhead === 'required',
  );

  return [
    group('documents', 'Documents and money', [
      ...countries.documents,
      pack(
        'tickets',
        'Tickets and confirmations',
        ticketed && `${ticketed.title} must be booked ahead`,
      ),
    ]),
    group('clothes', 'Clothes', [
      days > 1 && packClothes(days),
      pack('walking-shoes', 'Comfortable shoes', 'You will be on your feet for much of the day'),
      ...weather.clothes,
      ...plan.clothes,
    ]),
    group('gear', 'Gear', [
      pack('charger', 'Phone charger and power bank', 'A power bank must fly in hand luggage'),
      ...countries.gear,
      ...weather.gear,
      ...plan.gear,
    ]),
    group('health', 'Health', [
      ...countries.health,
      days > 1 && pack('toiletries', 'Toiletries'),
      pack('first-aid', 'Plasters and painkillers'),
      ...weather.health,
    ]),
    group('children', 'For the children', packForChildren(needs)),
  ].filter(({ items }) => items.length > 0);
}

function packClothes(days: number): PackingItem {
  return days > MOST_DAYS_OF_CLOTHES
    ? pack('clothes', 'Clothes for a week', `Wash them rather than pack for ${days} days`)
    : pack('clothes', `Clothes for ${days} days`);
}

/** Two countries may call for the same thing, which is listed once. */
function group(id: PackingGroup['id'], title: string, suggestions: Suggestion[]): PackingGroup {
  const items = suggestions.flatMap((item) => item || []);
  return { id, title, items: [...new Map(items.map((item) => [item.id, item])).values()] };
}
