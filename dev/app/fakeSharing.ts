import type { ApiClient } from '@daymark/core/api/endpoints';
import {
  getSharedTitle,
  type SharedContent,
  sharedStaySchema,
} from '@daymark/core/sharing/sharedContent';
import { LINK_UNAVAILABLE_MESSAGE, type ShareLink } from '@daymark/core/sharing/shareLink';
import { toSharedTrip } from '@daymark/core/sharing/toSharedTrip';
import { randomUUID } from 'expo-crypto';

import { saveTrip } from './fakeTrips';
import { sampleHotel } from './sampleHotels';
import { withSamplePlan } from './sampleTrip';
import { found, refusal, type World } from './world';

export function createFakeSharing(world: World): Partial<ApiClient> {
  const links: ShareLink[] = [];

  function readActiveLink(token: string): ShareLink {
    const link = found(links.find((candidate) => candidate.token === token));
    if (link.revoked) throw refusal('gone', LINK_UNAVAILABLE_MESSAGE);
    return link;
  }

  function readTarget({
    targetType,
    targetId,
  }: Pick<ShareLink, 'targetType' | 'targetId'>): SharedContent {
    switch (targetType) {
      case 'trip':
        return { targetType, trip: toSharedTrip(found(world.trips.get(targetId))) };
      case 'hotel':
        return { targetType, hotel: sampleHotel };
      case 'stay':
        return { targetType, stay: sharedStaySchema.parse(found(world.bookedStays.get(targetId))) };
    }
  }

  return {
    createShareLink: async ({ body }) => {
      const token = randomUUID();
      const link = {
        ...body,
        id: randomUUID(),
        title: getSharedTitle(readTarget(body)),
        token,
        url: `https://daymark.test/shared/${token}`,
        createdAt: new Date().toISOString(),
        revoked: false,
      };
      links.unshift(link);
      return link;
    },
    listShareLinks: async () => ({ links: links.filter(({ revoked }) => !revoked) }),
    revokeShareLink: async ({ params }) => {
      found(links.find(({ id }) => id === params.id)).revoked = true;
      return {};
    },
    getSharedContent: async ({ params }) => readTarget(readActiveLink(params.token)),
    copySharedTrip: async ({ body: { token, tripId = randomUUID() } }) => {
      const original = found(world.trips.get(readActiveLink(token).targetId));
      return saveTrip(world, withSamplePlan({ ...original, id: tripId, bookings: [], stays: [] }));
    },
    exportCalendar: async () => ({
      bytes: new TextEncoder().encode('BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n'),
    }),
    exportPrintablePlan: async () => ({ bytes: new TextEncoder().encode('<h1>Sample plan</h1>') }),
  };
}
