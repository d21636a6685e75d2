import type { Reply } from '@daymark/core/chat/message';
import { distanceKm, type Point } from '@daymark/core/geo/point';
import {
  ASSUMED_CHILD_AGE,
  countGuests,
  hasAssumedAges,
  isValidStayLength,
  STAY_LENGTH_MESSAGE,
  type StayQuery,
  toStayCriteria,
} from '@daymark/core/hotels/criteria';
import type { HotelResult } from '@daymark/core/hotels/hotel';
import type { HotelCard } from '@daymark/core/hotels/hotelCard';
import { filterHotels, type HotelSort, sortHotels } from '@daymark/core/hotels/refine';
import { getTripSearch } from '@daymark/core/hotels/tripSearch';
import { formatMoney } from '@daymark/core/money/money';

import type { Situation } from '../../situation';
import { sayDay } from '../../wording/days';
import { sayDistance } from '../../wording/measures';
import { sayCount, sentences } from '../../wording/sentences';
import { locate } from '../answers/context/locate';
import type { HotelCall } from './hotelCall';
import type { SearchHotels } from './hotelSearch';

const CARD_COUNT = 4;
const NEARBY_KM = 1.2;
const DAY_TRIP_TOWN_KM = 8;
const UNAVAILABLE_TEXT =
  'Hotel search is unavailable at the moment. If you book elsewhere, add the stay under Bookings.';

type NamedPoint = Point & { name: string };

export async function findHotels(
  situation: Situation,
  call: HotelCall,
  searchHotels?: SearchHotels,
): Promise<Reply> {
  const { atlas, trip, traveller, now } = situation;
  const location = call.near && locate(situation, call.near, call.checkIn);
  const { checkIn, checkOut } = call;
  const tripSearch = getTripSearch(trip, now, {
    placeId: location?.locale.place.id,
    checkIn,
    checkOut,
  });
  const { query } = tripSearch;
  if (!isValidStayLength(query.in, query.out)) return createReply(sentences(STAY_LENGTH_MESSAGE));

  const dayTripTown =
    location?.outing && atlas.townsNear(location.outing.centre, DAY_TRIP_TOWN_KM)[0];
  const place = dayTripTown ?? location?.locale.place ?? tripSearch.place;
  // The server logs the cause of a failure.
  const results = await searchHotels?.({ traveller, place, query, trip }).catch(() => undefined);
  if (!results) return createReply(UNAVAILABLE_TEXT);

  const anchor =
    location?.spot && location.is !== 'place'
      ? { ...location.spot, name: location.name }
      : undefined;
  const { hotels, isMatch } = selectHotels(results, call, anchor);
  const cards = hotels.map((hotel): HotelCard => ({
    ...hotel,
    placeId: place.id,
    query,
    anchorDistance: anchor && { name: anchor.name, km: distanceKm(hotel, anchor) },
  }));
  const [firstCard] = cards;
  if (!firstCard) {
    return createReply(
      sentences(`I found no rooms in ${place.name} ${describeStay(query)}`, 'Try other dates'),
    );
  }

  const conditions = describeConditions(call, firstCard.price.nightly.currency);
  const area = anchor ? `around ${anchor.name}` : `in ${place.name}`;
  const text = sentences(
    location?.caveat,
    isMatch
      ? `Here ${cards.length === 1 ? 'is' : 'are'} ${sayCount(cards.length, 'hotel')} ${area}${conditions} ${describeStay(query)}`
      : `I found nothing ${area}${conditions} ${describeStay(query)}. These come closest`,
    describeHotel(firstCard, situation),
    hasAssumedAges(query) &&
      `Prices assume that children are ${ASSUMED_CHILD_AGE}; open a hotel to set their ages`,
  );
  return { ...createReply(text), hotels: cards };
}

function createReply(text: string): Reply {
  return { topic: 'find-hotels', text };
}

/** If no result passes the call's filters, returns the closest ones with `isMatch` false. */
function selectHotels(
  results: HotelResult[],
  call: HotelCall,
  anchor?: NamedPoint,
): { hotels: HotelResult[]; isMatch: boolean } {
  const { maxNightlyPrice, minStars, sort = 'recommended' } = call;
  const matches = filterHotels(results, { maxNightlyPrice, minStars });
  if (matches.length > 0) return { hotels: rankHotels(matches, sort, anchor), isMatch: true };

  const starMatches = filterHotels(results, { minStars });
  const hotels =
    starMatches.length > 0
      ? rankHotels(starMatches, 'price', anchor)
      : rankHotels(results, 'luxury', anchor);
  return { hotels, isMatch: false };
}

function rankHotels(hotels: HotelResult[], sort: HotelSort, anchor?: NamedPoint): HotelResult[] {
  if (!anchor) return sortHotels(hotels, sort).slice(0, CARD_COUNT);
  const nearbyHotels = hotels
    .toSorted((left, right) => distanceKm(left, anchor) - distanceKm(right, anchor))
    .filter((hotel, index) => index < CARD_COUNT || distanceKm(hotel, anchor) <= NEARBY_KM);
  return (sort === 'distance' ? nearbyHotels : sortHotels(nearbyHotels, sort)).slice(0, CARD_COUNT);
}

function describeStay(query: StayQuery): string {
  const criteria = toStayCriteria(query);
  const rooms = criteria.roomCount > 1 ? ` in ${criteria.roomCount} rooms` : '';
  return `for ${sayCount(countGuests(criteria), 'guest')}${rooms} from ${sayDay(query.in)} to ${sayDay(query.out)}`;
}

/** Names the currency, because the price limit is applied in the hotels' own. */
function describeConditions({ minStars, maxNightlyPrice }: HotelCall, currency: string): string {
  const stars = minStars
    ? ` with ${sayCount(minStars, 'star')}${minStars < 5 ? ' or more' : ''}`
    : '';
  if (!maxNightlyPrice) return stars;
  return `${stars} at up to ${formatMoney({ amount: String(maxNightlyPrice), currency }, 'en')} a night`;
}

function describeHotel(
  { name, areaName, price, anchorDistance, planDistance }: HotelCard,
  { traveller }: Situation,
): string {
  const summary = `${name} in ${areaName} is ${formatMoney(price.nightly, 'en')} a night`;
  if (anchorDistance) return `${summary}, ${sayDistance(anchorDistance.km, traveller)} away`;
  if (planDistance)
    return `${summary}, about ${sayCount(planDistance.meanMinutes, 'minute')} from the sights in your plan`;
  return summary;
}
