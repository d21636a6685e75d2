import { type User, userSchema } from '@daymark/core/accounts/user';
import { ERROR_STATUS, type ErrorCode } from '@daymark/core/api/errors';
import type { BookedStay } from '@daymark/core/hotels/checkout';
import type { Money } from '@daymark/core/money/money';
import type { TripDetail } from '@daymark/core/trips/trip';
import { randomUUID } from 'expo-crypto';

import { ApiError, problemForStatus } from '@/services/api/problem';

import { sampleQuote } from './sampleHotels';

/** Everything that the fake remembers. */
export type World = {
  user: User;
  trips: Map<string, TripDetail>;
  /** The trip that each idempotency key was used on. */
  usedKeys: Map<string, string>;
  plansUsed: number;
  bookedStays: Map<string, BookedStay>;
  /** The total of every quote. Changing it during a checkout gives `price_changed`. */
  hotelTotal: Money;
  isHotelSoldOut: boolean;
  isReservationPending: boolean;
  failsToPlan: boolean;
  accessToken: string;
};

export function createWorld(): World {
  return {
    user: userSchema.parse({
      id: randomUUID(),
      email: null,
      tier: 'guest',
      trialEndsAt: null,
      homeTimeZone: 'UTC',
      createdAt: new Date().toISOString(),
    }),
    trips: new Map(),
    usedKeys: new Map(),
    plansUsed: 0,
    bookedStays: new Map(),
    hotelTotal: sampleQuote.total,
    isHotelSoldOut: false,
    isReservationPending: false,
    failsToPlan: false,
    accessToken: randomUUID(),
  };
}

export function refusal(code: ErrorCode, message: string): ApiError {
  return new ApiError(problemForStatus(ERROR_STATUS[code], { code, message }));
}

export function found<Thing>(thing: Thing | undefined): Thing {
  if (thing === undefined) throw refusal('not_found', 'That could not be found');
  return thing;
}
