import { LINK_UNAVAILABLE_MESSAGE } from '@daymark/core/sharing/shareLink';
import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { prepareKeyedSelect } from '../../db/prepareKeyedSelect';
import { ApiError } from '../../http/apiError';
import { trips } from '../trips/tables';
import { shareLinks } from './tables';

const BASE64URL_PATTERN = /^[\w-]+$/;

export type ShareLinkRow = typeof shareLinks.$inferSelect;
/** `tripRevision` is null unless the link's target is a trip. */
export type ActiveLink = ShareLinkRow & { tripRevision: number | null };

const selectLinks = prepareKeyedSelect('select_share_links', (db, tokens) =>
  db
    .select({ ...getTableColumns(shareLinks), tripRevision: trips.revision })
    .from(shareLinks)
    .leftJoin(trips, eq(trips.id, shareLinks.tripId))
    .where(inArray(shareLinks.token, tokens)),
);

/** Rejects with `gone` if the link of `token` is revoked, and with `not_found` if there is none. */
export async function readActiveLink(db: Database, token: string): Promise<ActiveLink> {
  const [link] = BASE64URL_PATTERN.test(token) ? await selectLinks(db, [token]) : [];
  if (!link) throw new ApiError('not_found', LINK_UNAVAILABLE_MESSAGE);
  if (link.revoked) throw new ApiError('gone', LINK_UNAVAILABLE_MESSAGE);
  return link;
}
