import { countGuests, type Occupancy, type StayDates } from '@daymark/core/hotels/criteria';
import type { Price, Quote, RateTier, RefundWindow } from '@daymark/core/hotels/rates';
import { fromMinorUnits } from '@daymark/core/money/money';
import { addDays, daysBetween, listDates, weekdayOf } from '@daymark/core/time/dates';
import { instantAt } from '@daymark/core/time/zones';
import { sumOf } from '@daymark/planner/collections';

import type { SandboxHotel } from './catalogue';
import { convertFromUsd, roundMinorUnits } from './currencies';
import type { RoomType } from './roomTypes';
import { createRandom } from './seededRandom';

export type RatePlan = {
  id: string;
  priceFactor: number;
  isRefundable: boolean;
  hasBreakfast: boolean;
};

/** In ascending order of price. */
const RATE_PLANS: RatePlan[] = [
  { id: 'saver', priceFactor: 0.9, isRefundable: false, hasBreakfast: false },
  { id: 'flexible', priceFactor: 1, isRefundable: true, hasBreakfast: false },
  { id: 'breakfast', priceFactor: 1.14, isRefundable: true, hasBreakfast: true },
];
const DISCOUNT_PERCENTS: Record<RateTier, number>[] = [
  { standard: 0, member: 5, premium: 10 },
  { standard: 0, member: 10, premium: 15 },
  { standard: 0, member: 12, premium: 20 },
  { standard: 0, member: 15, premium: 25 },
];
const TAX_PERCENTS = [6, 7, 10, 12];
const WEEKEND_NIGHTS = [5, 6];
const WEEKEND_FACTOR = 1.15;
const CITY_TAX_USD = 3;
const REFUND_STEPS = [
  { daysBeforeCheckIn: 3, refundShare: 1 },
  { daysBeforeCheckIn: 1, refundShare: 0.5 },
];

export type PricedStay = StayDates & { hotel: SandboxHotel; tier: RateTier };
export type PricedRoom = { roomType: RoomType; ratePlan: RatePlan; occupancy: Occupancy };

/** In minor units. */
type Amounts = { subtotal: number; discount: number; taxes: number; total: number };

export function listRatePlans({ content }: SandboxHotel): RatePlan[] {
  return RATE_PLANS.slice(createRandom(`${content.id} plans`).pick([0, 1, 1, 2]));
}

export function calculatePrice(stay: PricedStay, rooms: PricedRoom[]): Price {
  const { currency } = stay.hotel;
  const nightCount = daysBetween(stay.checkIn, stay.checkOut);
  const { total } = calculateAmounts(stay, rooms);
  const standardTotal = calculateAmounts({ ...stay, tier: 'standard' }, rooms).total;
  return {
    tier: stay.tier,
    total: fromMinorUnits(total, currency),
    nightly: fromMinorUnits(roundMinorUnits(total / nightCount, currency), currency),
    standardNightly: fromMinorUnits(
      roundMinorUnits(standardTotal / nightCount, currency),
      currency,
    ),
    savingPercent: getDiscountPercent(stay),
  };
}

export function calculateQuote(stay: PricedStay, rooms: (PricedRoom & { beds: string })[]): Quote {
  const { currency, country } = stay.hotel;
  const { subtotal, discount, taxes, total } = calculateAmounts(stay, rooms);
  const adultNightCount =
    sumOf(rooms, ({ occupancy }) => occupancy.adults) * daysBetween(stay.checkIn, stay.checkOut);
  const cityTax = fromMinorUnits(
    convertFromUsd(CITY_TAX_USD, currency) * adultNightCount,
    currency,
  );
  const hasCityTax = currency === 'EUR' || createRandom(`${country} city tax`).chance(0.4);
  return {
    rooms: rooms.map(({ roomType, ratePlan, occupancy, beds }) => ({
      roomId: roomType.id,
      name: roomType.name,
      beds,
      guests: countGuests(occupancy),
      hasBreakfast: ratePlan.hasBreakfast,
    })),
    tier: stay.tier,
    subtotal: fromMinorUnits(subtotal, currency),
    discount: fromMinorUnits(discount, currency),
    taxes: fromMinorUnits(taxes, currency),
    total: fromMinorUnits(total, currency),
    dueAtHotel: hasCityTax ? [{ label: 'City tax', amount: cityTax }] : [],
    refundWindows: listRefundWindows(stay, rooms),
  };
}

/** Lists the windows that are still open. Only rooms on a refundable plan are refunded. */
export function listRefundWindows(stay: PricedStay, rooms: PricedRoom[]): RefundWindow[] {
  const { currency, content } = stay.hotel;
  const refundableRooms = rooms.filter(({ ratePlan }) => ratePlan.isRefundable);
  if (refundableRooms.length === 0) return [];
  const { total } = calculateAmounts(stay, refundableRooms);
  return REFUND_STEPS.map(({ daysBeforeCheckIn, refundShare }) => ({
    until: instantAt(
      { date: addDays(stay.checkIn, -daysBeforeCheckIn), time: '18:00' },
      content.timeZone,
    ),
    refund: fromMinorUnits(roundMinorUnits(total * refundShare, currency), currency),
  })).filter(({ until }) => Date.parse(until) > Date.now());
}

function calculateAmounts(stay: PricedStay, rooms: PricedRoom[]): Amounts {
  const { currency, country, nightlyUsd } = stay.hotel;
  const nights = listDates(stay.checkIn, addDays(stay.checkOut, -1));
  const subtotal = sumOf(rooms, ({ roomType, ratePlan }) =>
    sumOf(nights, (night) => {
      const dayFactor = WEEKEND_NIGHTS.includes(weekdayOf(night)) ? WEEKEND_FACTOR : 1;
      return convertFromUsd(
        nightlyUsd * roomType.priceFactor * ratePlan.priceFactor * dayFactor,
        currency,
      );
    }),
  );
  const taxPercent = createRandom(`${country} tax`).pick(TAX_PERCENTS);
  const discount = roundMinorUnits((subtotal * getDiscountPercent(stay)) / 100, currency);
  const taxes = roundMinorUnits(((subtotal - discount) * taxPercent) / 100, currency);
  return { subtotal, discount, taxes, total: subtotal - discount + taxes };
}

function getDiscountPercent({ hotel, tier }: PricedStay): number {
  return createRandom(`${hotel.content.id} discount`).pick(DISCOUNT_PERCENTS)[tier];
}
