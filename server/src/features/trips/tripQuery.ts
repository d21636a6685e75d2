import type { TripDetail } from '@daymark/core/trips/trip';
import { eq, inArray, sql } from 'drizzle-orm';

import { aggregateRows } from '../../db/aggregateRows';
import { prepareKeyedSelect } from '../../db/prepareKeyedSelect';
import type { AttachmentRow } from '../attachments/store';
import { attachments } from '../attachments/tables';
import type { BookingRow } from '../bookings/store';
import { bookings } from '../bookings/tables';
import { tripInfos } from '../info/tables';
import { plans } from '../plans/tables';
import { stays } from '../stays/tables';
import type { TripRow } from './store';
import { trips } from './tables';

/** A trip and its related rows. The nullable fields are null until it has a plan. */
export type StoredTrip = {
  trip: TripRow;
  /** The large documents stay JSON text, so that a response can include them without parsing. */
  daysJson: string | null;
  departureJson: string | null;
  infoJson: string | null;
  unplaced: TripDetail['unplaced'] | null;
  venueIds: string[] | null;
  bookings: BookingRow[];
  stays: TripDetail['stays'];
  attachments: AttachmentRow[];
};

const FIELDS = {
  trip: trips,
  daysJson: sql<string | null>`${plans.days}::text`,
  departureJson: sql<string | null>`${plans.departure}::text`,
  infoJson: sql<string | null>`${tripInfos.contents}::text`,
  unplaced: plans.unplaced,
  venueIds: plans.venueIds,
  bookings: aggregateRows(bookings, eq(bookings.tripId, trips.id), [
    bookings.departAt,
    bookings.id,
  ]),
  stays: aggregateRows(stays, eq(stays.tripId, trips.id), [stays.checkIn, stays.id]),
  attachments: aggregateRows(attachments, eq(attachments.tripId, trips.id), [
    attachments.createdAt,
  ]),
};

/** It does not check the owner. */
export const selectStoredTrips = prepareKeyedSelect<StoredTrip>('select_trips', (db, ids) =>
  db
    .select(FIELDS)
    .from(trips)
    .leftJoin(plans, eq(plans.tripId, trips.id))
    .leftJoin(tripInfos, eq(tripInfos.tripId, trips.id))
    .where(inArray(trips.id, ids)),
);
