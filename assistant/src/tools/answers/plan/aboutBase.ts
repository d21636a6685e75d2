import { nearestTo } from '@daymark/core/geo/point';
import { daysBetween } from '@daymark/core/time/dates';
import { midSentence } from '@daymark/planner/wording/phrases';

import { describeStops } from '../../../info/describeStops';
import type { Situation } from '../../../situation';
import { sayCountry } from '../../../wording/countries';
import { sayDay } from '../../../wording/days';
import { sayCount, sentences } from '../../../wording/sentences';
import type { Said } from '../answer';
import type { CallOf } from '../answerCall';
import type { Thing } from '../context/locate';
import { coordinatesOf, mapSearchLink } from '../links';
import { sayStays } from './aboutTrip';

export function aboutStay(
  situation: Situation,
  { stay, spot, caveat, locale }: Thing,
  asks: CallOf<'aboutThing'>['asks'],
): Said {
  if (!stay) return sayStays(situation);
  const { hotelName, checkIn, checkOut, totalPrice, currency } = stay;
  const nights = sayCount(daysBetween(checkIn, checkOut), 'night');
  const dates = `You check in to ${hotelName} on ${sayDay(checkIn)} and out on ${sayDay(checkOut)}, after ${nights}`;
  switch (asks) {
    case 'where': {
      const position = caveat ? undefined : spot;
      const area = position && nearestTo(position, locale.town.areas);
      return {
        text: position
          ? `${hotelName} is in ${midSentence((area ?? locale.place).name)}.`
          : `I have no position saved for ${hotelName}, but a map search should find it.`,
        links: [
          mapSearchLink(
            'Show on the map',
            position ? coordinatesOf(position) : `${hotelName}, ${locale.place.name}`,
          ),
        ],
      };
    }
    case 'price':
      return {
        text: totalPrice
          ? `${hotelName} comes to ${totalPrice} ${currency} for ${nights}.`
          : `${hotelName} was booked elsewhere, so I don't have its price.`,
      };
    case 'when':
    case 'hours':
      return {
        text: sentences(dates, "I don't have the hotel's own times, so look on your confirmation"),
      };
    case 'children':
    case 'effort':
      return { text: `I don't know the facilities at ${hotelName}, so it's best to ask them.` };
    default:
      return { text: sentences(dates) };
  }
}

export function aboutPlace(
  { trip, traveller }: Situation,
  { locale: { place, guide } }: Thing,
  asks: CallOf<'aboutThing'>['asks'],
): Said {
  const stays = describeStops(trip, traveller.homeTimeZone)
    .filter(({ placeId }) => placeId === place.id)
    .map(({ startDate, endDate }) =>
      startDate === endDate
        ? `on ${sayDay(startDate)}`
        : `from ${sayDay(startDate)} to ${sayDay(endDate)} (${sayCount(daysBetween(startDate, endDate), 'night')})`,
    );
  const outings = trip.days
    .filter(({ items }) => items.find(({ role }) => role === 'outing')?.placeName === place.name)
    .map(({ date }) => `for the day on ${sayDay(date)}`);
  const times = [...stays, ...outings];
  return {
    text: sentences(
      times.length > 0
        ? `You're in ${place.name} ${times.join(', and again ')}`
        : `${place.name}, in ${sayCountry({ name: place.countryName })}, isn't part of this trip`,
      !['when', 'how-long', 'before', 'after'].includes(asks) &&
        (guide?.expect ?? "I have no guide to it, so I can't tell you more"),
    ),
  };
}
