import type { Trip, TripDetail, TripUpdate } from '@daymark/core/trips/trip';
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';

import { batchLookups } from '../../db/batchLookups';
import type { Database, Transaction } from '../../db/database';
import { notFound } from '../../http/apiError';
import { stays } from '../stays/tables';
import { encodeTrip } from './encodeTrip';
import { isTrip, lockTripRow, type TripKey } from './store';
import type { Guides } from './surroundings';
import { trips } from './tables';
import { selectStoredTrips, type StoredTrip } from './tripQuery';
import { updateTrip } from './updateTrip';
import { toTrip, toTripDetail } from './views';

export type TripService = {
  list(ownerId: string): Promise<Trip[]>;
  read(key: TripKey, tx?: Transaction): Promise<TripDetail>;
  /** The result of `read`, serialised. */
  readJson(key: TripKey, tx?: Transaction): Promise<Buffer>;
  /** Reads a trip that nothing else can then change until the transaction ends. */
  lock(key: TripKey, tx: Transaction): Promise<TripDetail>;
  /** Resolves to the updated trip's JSON. */
  update(key: TripKey, changes: TripUpdate): Promise<Buffer>;
  remove(key: TripKey): Promise<void>;
};

export function createTripService(db: Database, guides: Guides): TripService {
  const findStoredTrip = batchLookups(
    (ids) => selectStoredTrips(db, ids),
    ({ trip }) => trip.id,
  );

  async function readStoredTrip({ id, ownerId }: TripKey, tx?: Transaction): Promise<StoredTrip> {
    // A malformed id would fail the query for every request in its batch.
    if (!z.regexes.guid.test(id)) throw notFound('trip');
    const stored = tx
      ? (await selectStoredTrips(tx, [id]))[0]
      : await findStoredTrip(id.toLowerCase());
    if (stored?.trip.ownerId !== ownerId) throw notFound('trip');
    return stored;
  }

  async function read(key: TripKey, tx?: Transaction): Promise<TripDetail> {
    return toTripDetail(guides, await readStoredTrip(key, tx));
  }

  async function readJson(key: TripKey, tx?: Transaction): Promise<Buffer> {
    return encodeTrip(guides, await readStoredTrip(key, tx));
  }

  return {
    read,
    readJson,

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

    update: (key, changes) =>
      db.transaction(async (tx) => {
        await updateTrip(tx, key, changes);
        return readJson(key, tx);
      }),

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
