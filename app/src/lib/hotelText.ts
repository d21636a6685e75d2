import { type StayDates, type StayQuery, toStayCriteria } from '@daymark/core/hotels/criteria';
import type { HotelResult, HotelSummary } from '@daymark/core/hotels/hotel';
import type { Price } from '@daymark/core/hotels/rates';
import { formatMoney, type Money } from '@daymark/core/money/money';
import { daysBetween } from '@daymark/core/time/dates';
import { wallClockAt } from '@daymark/core/time/zones';
import { joinDetails } from '@daymark/core/wording/grammar';

import { spoken } from '@/words/grammar';
import { hotelWords } from '@/words/hotels';
import { measureWords } from '@/words/measures';
import { tripsWords } from '@/words/trips';

import type { Formatter } from './format';
import { getPhoneLocale } from './settings';

export function formatPrice(money: Money): string {
  return formatMoney(money, getPhoneLocale());
}

/** Always has its decimals, so that a column of amounts lines up. */
export function formatColumnPrice(money: Money): string {
  return formatMoney(money, getPhoneLocale(), { keepZeros: true });
}

export function formatDeadline(instant: string, timeZone: string, format: Formatter): string {
  const { date, time } = wallClockAt(instant, timeZone);
  return `${format.dateWithWeekday(date)}, ${format.time(time)}`;
}

export function describeStayDates({ checkIn, checkOut }: StayDates, format: Formatter): string {
  return joinDetails(
    format.dateRange(checkIn, checkOut),
    measureWords.nights(daysBetween(checkIn, checkOut)),
  );
}

export function describeParty(query: StayQuery): string {
  const { adults, childAges, roomCount } = toStayCriteria(query);
  return joinDetails(tripsWords.party(adults, childAges.length), hotelWords.roomCount(roomCount));
}

export function describeDistance(
  { planDistance, centreKm }: HotelResult,
  format: Formatter,
): string {
  return planDistance
    ? hotelWords.planDistance(planDistance.meanMinutes)
    : hotelWords.centreDistance(format.distance(centreKm));
}

export function describeSaving({ tier, savingPercent }: Price): string | undefined {
  return tier === 'standard' || savingPercent === 0
    ? undefined
    : hotelWords.saving(tier, savingPercent);
}

/** The accessibility label of a hotel, without its price. */
export function describeHotel({
  name,
  stars,
  areaName,
  rating,
  reviewCount,
  isSandbox,
}: HotelSummary): string {
  return spoken(
    name,
    stars > 0 && hotelWords.stars(stars),
    areaName,
    rating !== null && `${hotelWords.rating(rating)}, ${hotelWords.reviewCount(reviewCount)}`,
    isSandbox && hotelWords.sandbox,
  );
}
