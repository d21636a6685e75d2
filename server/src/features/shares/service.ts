import { getSharedTitle, type SharedContent } from '@daymark/core/sharing/sharedContent';
import {
  MAX_ACTIVE_LINKS_PER_USER,
  SHARED_PATH,
  type ShareLink,
  type ShareTarget,
} from '@daymark/core/sharing/shareLink';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import { onlyRow } from '../../db/database';
import { ApiError, notFound } from '../../http/apiError';
import { randomToken } from '../sessions/tokens';
import { trips } from '../trips/tables';
import { lockUser } from '../users/store';
import { readTarget, type TargetSources } from './readTarget';
import { type ActiveLink, readActiveLink, type ShareLinkRow } from './store';
import { shareLinks } from './tables';

export type ShareService = {
  createLink(ownerId: string, target: ShareTarget): Promise<ShareLink>;
  listLinks(ownerId: string): Promise<ShareLink[]>;
  revokeLink(ownerId: string, linkId: string): Promise<void>;
  readLink(token: string): Promise<ActiveLink>;
  readContent(link: ActiveLink): Promise<SharedContent>;
  getUrl(token: string): string;
};

export function createShareService(
  sources: TargetSources,
  getPublicUrl: () => string,
): ShareService {
  const { db } = sources;
  const getUrl = (token: string): string => `${getPublicUrl()}${SHARED_PATH}/${token}`;

  function toShareLink(row: ShareLinkRow): ShareLink {
    const { id, targetType, targetId, title, token, revoked } = row;
    const createdAt = row.createdAt.toISOString();
    return { id, targetType, targetId, title, token, revoked, createdAt, url: getUrl(token) };
  }

  return {
    getUrl,

    async createLink(ownerId, { targetType, targetId }) {
      const content = await readTarget(sources, { targetType, targetId, ownerId });
      const link = {
        ownerId,
        token: randomToken(),
        targetType,
        targetId,
        tripId: targetType === 'trip' ? targetId : null,
        stayId: targetType === 'stay' ? targetId : null,
        title: getSharedTitle(content),
      };
      return db.transaction(async (tx) => {
        await lockUser(tx, ownerId);
        if ((await tx.$count(shareLinks, matchActiveLinks(ownerId))) >= MAX_ACTIVE_LINKS_PER_USER) {
          throw new ApiError(
            'conflict',
            `You can have ${MAX_ACTIVE_LINKS_PER_USER} links at once. Stop sharing one in Account first`,
          );
        }
        return toShareLink(onlyRow(await tx.insert(shareLinks).values(link).returning()));
      });
    },

    async listLinks(ownerId) {
      const rows = await db
        .select({ link: shareLinks, tripTitle: trips.title })
        .from(shareLinks)
        .leftJoin(trips, eq(trips.id, shareLinks.tripId))
        .where(matchActiveLinks(ownerId))
        .orderBy(desc(shareLinks.createdAt));
      return rows.map(({ link, tripTitle }) =>
        toShareLink({ ...link, title: tripTitle ?? link.title }),
      );
    },

    async revokeLink(ownerId, linkId) {
      const revokedRows = await db
        .update(shareLinks)
        .set({ revoked: true })
        .where(and(eq(shareLinks.id, linkId), eq(shareLinks.ownerId, ownerId)))
        .returning({ id: shareLinks.id });
      if (revokedRows.length === 0) throw notFound('link');
    },

    readLink: (token) => readActiveLink(db, token),
    readContent: (link) => readTarget(sources, link),
  };
}

function matchActiveLinks(ownerId: string): SQL | undefined {
  return and(eq(shareLinks.ownerId, ownerId), eq(shareLinks.revoked, false));
}
