import type { User } from '@daymark/core/accounts/user';
import type { Bytes, FileReply } from '@daymark/core/api/binary';
import {
  type Attachment,
  MAX_ATTACHMENTS_PER_BOOKING,
  STORAGE_LIMITS_MB,
} from '@daymark/core/attachments/attachment';
import { detectMime } from '@daymark/core/attachments/fileType';
import type { TripDetail } from '@daymark/core/trips/trip';
import { eq } from 'drizzle-orm';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import { ApiError, notFound } from '../../http/apiError';
import type { TripService } from '../trips/service';
import { reviseTrip } from '../trips/store';
import { lockUser } from '../users/store';
import type { BlobStore } from './blobStore';
import {
  type AttachmentRow,
  findAttachment,
  type OwnedAttachment,
  requireTripId,
  sumStoredBytes,
} from './store';
import { attachments } from './tables';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

type Upload = Pick<Attachment, 'id' | 'bookingId' | 'kind' | 'name'> & { bytes: Bytes };

export type AttachmentService = {
  /** Idempotent per `upload.id`. */
  add(user: User, upload: Upload): Promise<TripDetail>;
  download(ownerId: string, id: string): Promise<FileReply>;
  remove(ownerId: string, id: string): Promise<TripDetail>;
};

type Dependencies = { db: Database; blobs: BlobStore; trips: Pick<TripService, 'lock' | 'read'> };

export function createAttachmentService({ db, blobs, trips }: Dependencies): AttachmentService {
  async function requireAttachment(ownerId: string, id: string): Promise<OwnedAttachment> {
    const row = await findAttachment(db, ownerId, id);
    if (!row) throw notFound('attachment');
    return row;
  }

  /** The row is inserted first, as an orphan, so that a crash cannot leave an untracked file. */
  async function storeFile({ id, kind, name, bytes }: Upload): Promise<string> {
    const mime = detectMime(bytes);
    if (!mime) throw new ApiError('invalid_request', 'Attach a JPEG, PNG, WebP or PDF file');
    const uploadDeadline = new Date(Date.now() + UPLOAD_TIMEOUT_MS);
    const row = { id, kind, name, mime, byteLength: bytes.length, uploadDeadline };
    const { blobKey } = onlyRow(await db.insert(attachments).values(row).returning());
    await blobs.put(blobKey, bytes);
    return blobKey;
  }

  async function updateAttachment(
    tx: Transaction,
    trip: TripDetail,
    blobKey: string,
    changes: Partial<AttachmentRow>,
  ): Promise<TripDetail> {
    await tx.update(attachments).set(changes).where(eq(attachments.blobKey, blobKey));
    await reviseTrip(tx, trip.id);
    return trips.read(trip, tx);
  }

  return {
    async add(user, upload) {
      const tripKey = { id: await requireTripId(db, user.id, upload.bookingId), ownerId: user.id };
      const isDuplicate = (trip: TripDetail): boolean =>
        trip.attachments.some(({ id }) => id === upload.id);

      // The checks run before the write to refuse early, and again under the locks to be exact.
      const unlockedTrip = await trips.read(tripKey);
      if (isDuplicate(unlockedTrip)) return unlockedTrip;
      await checkUpload(db, user, unlockedTrip, upload);
      const blobKey = await storeFile(upload);

      return db.transaction(async (tx) => {
        await lockUser(tx, user.id);
        const trip = await trips.lock(tripKey, tx);
        if (isDuplicate(trip)) return trip;
        await checkUpload(tx, user, trip, upload);
        const parent = getParentColumns(trip, upload.bookingId);
        return updateAttachment(tx, trip, blobKey, { ...parent, uploadDeadline: null });
      });
    },

    async download(ownerId, id) {
      const { blobKey, name, mime } = await requireAttachment(ownerId, id);
      return { name, mime, bytes: await blobs.get(blobKey) };
    },

    async remove(ownerId, id) {
      const { blobKey, tripId } = await requireAttachment(ownerId, id);
      return db.transaction(async (tx) => {
        const trip = await trips.lock({ id: tripId, ownerId }, tx);
        return updateAttachment(tx, trip, blobKey, { tripId: null });
      });
    },
  };
}

function getParentColumns(trip: TripDetail, parentId: string): Partial<AttachmentRow> {
  if (trip.bookings.some(({ id }) => id === parentId))
    return { tripId: trip.id, bookingId: parentId };
  if (trip.stays.some(({ id }) => id === parentId)) return { tripId: trip.id, stayId: parentId };
  throw notFound('booking');
}

async function checkUpload(
  db: Database,
  user: User,
  trip: TripDetail,
  upload: Upload,
): Promise<void> {
  const sameId = await findAttachment(db, user.id, upload.id);
  if (sameId && sameId.tripId !== trip.id) {
    throw new ApiError('conflict', 'That attachment is in another of your trips');
  }
  const siblings = trip.attachments.filter(({ bookingId }) => bookingId === upload.bookingId);
  if (siblings.length >= MAX_ATTACHMENTS_PER_BOOKING) {
    throw new ApiError('conflict', `A booking holds up to ${MAX_ATTACHMENTS_PER_BOOKING} tickets`);
  }
  const limitMb = STORAGE_LIMITS_MB[user.tier];
  if ((await sumStoredBytes(db, user.id)) + upload.bytes.length > limitMb * 2 ** 20) {
    throw new ApiError(
      'too_large',
      `Your tickets can take up to ${limitMb} MB. Remove some old ones`,
    );
  }
}
