import { relations } from 'drizzle-orm';

import { attachments } from '../features/attachments/tables';
import { bookings } from '../features/bookings/tables';
import { tripInfos } from '../features/info/tables';
import { plans } from '../features/plans/tables';
import { stays } from '../features/stays/tables';
import { trips } from '../features/trips/tables';

/** The tables that are read together with a trip, in one query. */
export const schema = {
  trips,
  plans,
  tripInfos,
  bookings,
  stays,
  attachments,
  tripRelations: relations(trips, ({ one, many }) => ({
    plan: one(plans),
    info: one(tripInfos),
    bookings: many(bookings),
    stays: many(stays),
    attachments: many(attachments),
  })),
  planRelations: relations(plans, ({ one }) => ({
    trip: one(trips, { fields: [plans.tripId], references: [trips.id] }),
  })),
  infoRelations: relations(tripInfos, ({ one }) => ({
    trip: one(trips, { fields: [tripInfos.tripId], references: [trips.id] }),
  })),
  bookingRelations: relations(bookings, ({ one }) => ({
    trip: one(trips, { fields: [bookings.tripId], references: [trips.id] }),
  })),
  attachmentRelations: relations(attachments, ({ one }) => ({
    trip: one(trips, { fields: [attachments.tripId], references: [trips.id] }),
  })),
  stayRelations: relations(stays, ({ one }) => ({
    trip: one(trips, { fields: [stays.tripId], references: [trips.id] }),
  })),
};
