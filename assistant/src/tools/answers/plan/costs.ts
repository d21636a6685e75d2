import type { Place } from '@daymark/core/places/place';
import type { Venue } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { venueOf } from '@daymark/core/plan/surroundings';
import { bestOf, sumOf } from '@daymark/planner/collections';

import type { Situation } from '../../../situation';
import { sayCount, sentences } from '../../../wording/sentences';

/** A guide's price bands for one adult's ticket, in euros. The top one has no upper limit. */
const TICKET_EUROS: [least: number, most: number][] = [
  [0, 0],
  [0, 10],
  [10, 25],
  [25, 60],
  [60, Infinity],
];
const MEAL_PRICES = ['free', 'cheap', 'mid-priced', 'on the expensive side', 'a splurge'];

export function sayPriceOf(situation: Situation, venue: Venue, place: Place): string {
  if (venue.kind === 'eatery')
    return `${venue.name} is ${MEAL_PRICES[venue.price]}. I don't have its menu prices.`;
  if (venue.price === 0) return `${venue.name} is free.`;
  return `${venue.name} costs ${sayTickets(situation, [venue], [place])} for an adult. I only have a price band, so check the exact price before you go.`;
}

/** `when` is "on Tuesday 11 May" or "for the whole trip". */
export function sayCosts(situation: Situation, days: Day[], when: string): string {
  const { trip } = situation;
  const venues = days.flatMap(({ items }) => items.flatMap((item) => venueOf(item, trip) ?? []));
  if (venues.length === 0)
    return `I have no prices for what is planned ${when}, so I can't add it up.`;
  const sights = venues.filter(({ kind }) => kind === 'sight');
  const paid = sights.filter(({ price }) => price > 0);
  const mealBands = venues.flatMap(({ kind, price }) => (kind === 'eatery' ? price : []));
  const usualBand = bestOf(mealBands, (band) => mealBands.filter((each) => each === band).length);
  const free = sights.length - paid.length;
  return sentences(
    paid.length > 0
      ? `Tickets ${when} come to ${sayTickets(situation, paid, trip.places)} an adult, for ${sayCount(paid.length, 'paid sight')}${free > 0 ? ` (${free} more ${free === 1 ? 'is' : 'are'} free)` : ''}`
      : `I know of no tickets to pay for ${when}`,
    usualBand !== undefined && `The meals are mostly ${MEAL_PRICES[usualBand]}`,
    'That is from rough price bands, and leaves out hotels and transport',
  );
}

function sayTickets({ atlas }: Situation, sights: Venue[], places: Place[]): string {
  const least = sumOf(sights, ({ price }) => TICKET_EUROS[price]?.[0] ?? 0);
  const most = sumOf(sights, ({ price }) => TICKET_EUROS[price]?.[1] ?? 0);
  const usesEuros = places.every(
    ({ country }) => atlas.findCountry(country)?.currency?.code === 'EUR',
  );
  const euros = usesEuros ? '€' : 'the equivalent of €';
  if (most === Infinity) return `more than ${euros}${least}`;
  return least === 0 ? `under ${euros}${most}` : `${euros}${least} to €${most}`;
}
