import type { Bytes } from '@daymark/core/api/binary';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { detectMime } from '@daymark/core/attachments/fileType';
import type { TripDetail } from '@daymark/core/trips/trip';

import { saveTrip } from './fakeTrips';
import { found, refusal, type World } from './world';

export function createFakeAttachments(world: World): Partial<ApiClient> {
  const files = new Map<string, Bytes>();
  const requireTrip = (predicate: (trip: TripDetail) => boolean): TripDetail =>
    found([...world.trips.values()].find(predicate));

  return {
    addAttachment: async ({ query: { kind = 'ticket', ...fields }, body }) => {
      const trip = requireTrip(({ bookings, stays }) =>
        [...bookings, ...stays].some(({ id }) => id === fields.bookingId),
      );
      if (files.has(fields.id)) return trip;
      const mime = detectMime(body);
      if (!mime) throw refusal('invalid_request', 'Attach a JPEG, PNG, WebP or PDF file');
      files.set(fields.id, body);
      const attachment = { ...fields, kind, mime, byteLength: body.length };
      return saveTrip(world, { ...trip, attachments: [...trip.attachments, attachment] });
    },
    downloadAttachment: async ({ params }) => ({ bytes: found(files.get(params.id)) }),
    deleteAttachment: async ({ params }) => {
      const trip = requireTrip(({ attachments }) => attachments.some(({ id }) => id === params.id));
      files.delete(params.id);
      const attachments = trip.attachments.filter(({ id }) => id !== params.id);
      return saveTrip(world, { ...trip, attachments });
    },
  };
}
