import { z } from 'zod';

import { emailSchema } from '../accounts/signIn';
import { staySchema } from '../bookings/stay';
import { moneySchema } from '../money/money';
import { typedText } from '../text';
import { wallClockAt } from '../time/zones';
import { hotelSchema } from './hotel';
import { quoteSchema } from './rates';

/** Where the browser returns to the app after a 3-D Secure challenge. */
export const PAYMENT_RETURN_PATH = 'app/payment-return';

const MAX_NAME_LENGTH = 60;

/** Normalises to E.164: "0044 (0)20 7946-0958" becomes "+442079460958". */
const phoneSchema = typedText(40)
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/\(0\)|[\s\p{Cf}\p{Pd}()./]/gu, '')
      .replace(/^00/, '+'),
  )
  .regex(/^\+[1-9]\d{6,14}$/, 'Include the country code, such as +44 20 7946 0958');

export const guestSchema = z.object({
  firstName: typedText(MAX_NAME_LENGTH).min(1, 'Enter a first name'),
  lastName: typedText(MAX_NAME_LENGTH).min(1, 'Enter a last name'),
  email: emailSchema,
  phone: phoneSchema,
});

/** What the app needs to send a card to Hyperswitch. It is valid for one payment. */
export const paymentSessionSchema = z.object({
  confirmUrl: z.url(),
  publishableKey: z.string(),
  clientSecret: z.string(),
});

export const checkoutFailureSchema = z.enum(['declined', 'refused', 'capture_failed', 'abandoned']);

/** The copy of a hotel that a stay keeps, so that it can be read without the supplier. */
export const bookedHotelSchema = hotelSchema.omit({
  description: true,
  photos: true,
  reviews: true,
});

/** A stay that was booked through Daymark. */
export const bookedStaySchema = staySchema.extend({
  hotel: bookedHotelSchema,
  guest: guestSchema,
  quote: quoteSchema,
  failure: checkoutFailureSchema.nullable(),
  /** Set once the traveller has asked to cancel. `requested` means that the hotel has not yet answered. */
  refund: z
    .object({ amount: moneySchema, status: z.enum(['requested', 'pending', 'paid', 'failed']) })
    .nullable(),
});

export const checkoutStatusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('needs_card') }),
  z.object({ status: z.literal('needs_challenge'), challengeUrl: z.url({ protocol: /^https?$/ }) }),
  z.object({
    status: z.literal('processing'),
    stay: bookedStaySchema
      .optional()
      .describe('Present once the reservation has started. The server then finishes it unprompted'),
  }),
  z.object({ status: z.literal('confirmed'), stay: bookedStaySchema }),
  z.object({ status: z.literal('failed'), failure: checkoutFailureSchema }),
]);

export type Guest = z.infer<typeof guestSchema>;
export type PaymentSession = z.infer<typeof paymentSessionSchema>;
export type CheckoutFailure = z.infer<typeof checkoutFailureSchema>;
export type BookedHotel = z.infer<typeof bookedHotelSchema>;
export type BookedStay = z.infer<typeof bookedStaySchema>;
export type CheckoutStatus = z.infer<typeof checkoutStatusSchema>;

/** A confirmed stay can be cancelled until its check-in date ends in the hotel's zone. */
export function isCancellable({ status, refund, checkIn, hotel }: BookedStay, now: Date): boolean {
  return status === 'confirmed' && !refund && wallClockAt(now, hotel.timeZone).date <= checkIn;
}
