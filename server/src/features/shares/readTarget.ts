import type { Stay } from '@daymark/core/bookings/stay';
import {
  type SharedContent,
  sharedHotelSchema,
  sharedStaySchema,
} from '@daymark/core/sharing/sharedContent';
import type { ShareLink } from '@daymark/core/sharing/shareLink';
import { toSharedTrip } from '@daymark/core/sharing/toSharedTrip';

import type { Database } from '../../db/database';
import { notFound } from '../../http/apiError';
import { findBookedStay } from '../checkout/bookedStays';
import type { HotelService } from '../hotels/service';
import { findTripOfStay, readStay } from '../stays/store';
import type { TripService } from '../trips/service';

const SHAREABLE_STAY_STATUSES: Stay['status'][] = ['confirmed', 'cancelled'];

export type TargetSources = {
  db: Database;
  trips: Pick<TripService, 'read'>;
  hotels: Pick<HotelService, 'readHotel'>;
};

type OwnedTarget = Pick<ShareLink, 'targetType' | 'targetId'> & { ownerId: string };

/** Reads the public fields of a link's target. Rejects with `not_found` if `ownerId` does not own it. */
export async function readTarget(
  sources: TargetSources,
  { targetType, targetId, ownerId }: OwnedTarget,
): Promise<SharedContent> {
  const key = { id: targetId, ownerId };
  switch (targetType) {
    case 'trip':
      return { targetType, trip: toSharedTrip(await sources.trips.read(key)) };
    case 'hotel':
      return {
        targetType,
        hotel: sharedHotelSchema.parse(await sources.hotels.readHotel(targetId)),
      };
    case 'stay':
      return { targetType, stay: sharedStaySchema.parse(await readShareableStay(sources.db, key)) };
  }
}

async function readShareableStay(
  db: Database,
  { id, ownerId }: { id: string; ownerId: string },
): Promise<Stay> {
  const stay =
    (await findBookedStay(db, { id, ownerId })) ??
    (await readStay(db, await findTripOfStay(db, ownerId, id), id));
  if (!SHAREABLE_STAY_STATUSES.includes(stay.status)) throw notFound('stay');
  return stay;
}
