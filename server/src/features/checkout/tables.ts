import type { BookedHotel, CheckoutFailure, Guest } from '@daymark/core/hotels/checkout';
import type { Quote } from '@daymark/core/hotels/rates';
import type { Money } from '@daymark/core/money/money';
import { isNotNull } from 'drizzle-orm';
import { date, index, integer, json, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import type { Mail } from '../../mailer';
import { users } from '../users/tables';
import type { CheckoutState } from './states';

export const checkouts = pgTable(
  'checkouts',
  {
    /** The client's idempotency key. */
    id: uuid().primaryKey(),
    /** Null after account deletion. The row is purged once its payment has settled. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The id of the stay, which is inserted once the payment is authorised. */
    stayId: uuid().notNull().unique().defaultRandom(),
    /** The trip to link on confirmation. Not a foreign key, since the trip can be deleted meanwhile. */
    targetTripId: uuid(),
    /** Identifies the reservation at the supplier. The payment and refund ids derive from it. */
    reference: text().notNull(),
    state: text().$type<CheckoutState>().notNull(),
    failure: text().$type<CheckoutFailure>(),
    hotel: json().$type<BookedHotel>().notNull(),
    checkIn: date().notNull(),
    checkOut: date().notNull(),
    guest: json().$type<Guest>().notNull(),
    quote: json().$type<Quote>().notNull(),
    quoteToken: text().notNull(),
    reservationSentAt: timestamp(WITH_ZONE),
    reservationId: text(),
    refund: json().$type<Money>(),
    /** The quota period that received the bonus. */
    bonusPeriod: text(),
    /** When the runner next runs this checkout's step. Null in a settled state. */
    dueAt: timestamp(WITH_ZONE),
    attemptCount: integer().notNull().default(0),
    ...creationTime,
  },
  (table) => [
    index('checkouts_by_owner').on(table.ownerId),
    index('checkouts_due').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

/** An outbox, written in the transaction of the state change that each e-mail reports. */
export const checkoutMails = pgTable('checkout_mails', {
  id: uuid().primaryKey().defaultRandom(),
  mail: json().$type<Mail>().notNull(),
  dueAt: timestamp(WITH_ZONE).notNull(),
  attemptCount: integer().notNull().default(0),
});
