import type { Trip, TripDetail } from '@daymark/core/trips/trip';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { notFound } from '../../http/apiError';
import { attachments } from '../attachments/tables';
import { bookings } from '../bookings/tables';
import { stays } from '../stays/tables';
import { isTrip, lockTripRow, type TripKey } from './store';
import type { Guides } from './surroundings';
import { trips } from './tables';
import { toTrip, toTripDetail, type TripWithParts } from './views';

export type TripService = {
  list(ownerId: string): Promise<Trip[]>;
  read(key: TripKey, tx?: Transaction): Promise<TripDetail>;
  /** Reads a trip that nothing else can then change until the transaction ends. */
  lock(key: TripKey, tx: Transaction): Promise<TripDetail>;
  remove(key: TripKey): Promise<void>;
};

type TripQuery = { execute(key: TripKey): Promise<TripWithParts | undefined> };

export function createTripService(db: Database, guides: Guides): TripService {
  const tripQuery = prepareTripQuery(db);

  async function read(key: TripKey, tx?: Transaction): Promise<TripDetail> {
    const row = await (tx ? prepareTripQuery(tx) : tripQuery).execute(key);
    if (!row) throw notFound('trip');
    return toTripDetail(guides, row);
  }

  return {
    read,

    async list(ownerId) {
      const rows = await db
        .select()
        .from(trips)
        .where(eq(trips.ownerId, ownerId))
        .orderBy(trips.startDate, trips.createdAt);
      return rows.map(toTrip);
    },

    async lock(key, tx) {
      // A statement that waits for a lock still sees the other tables as they were, so read afterwards.
      await lockTripRow(tx, key);
      return read(key, tx);
    },

    remove: (key) =>
      db.transaction(async (tx) => {
        await lockTripRow(tx, key);
        // Stays booked through Daymark are unlinked first, so that the cascade does not delete them.
        await tx
          .update(stays)
          .set({ tripId: null })
          .where(and(eq(stays.tripId, key.id), isNotNull(stays.hotelId)));
        await tx.delete(trips).where(isTrip(key));
      }),
  };
}

function prepareTripQuery(db: Database): TripQuery {
  return db.query.trips
    .findFirst({
      where: and(
        eq(trips.id, sql.placeholder('id')),
        eq(trips.ownerId, sql.placeholder('ownerId')),
      ),
      with: {
        plan: { columns: { days: true, unplaced: true } },
        info: { columns: { contents: true } },
        attachments: { orderBy: [attachments.createdAt] },
        bookings: { orderBy: [bookings.departAt, bookings.id] },
        stays: { orderBy: [stays.checkIn, stays.id] },
      },
    })
    .prepare('read_trip');
}
