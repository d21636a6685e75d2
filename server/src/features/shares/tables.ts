import type { ShareLink } from '@daymark/core/sharing/shareLink';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { creationTime } from '../../db/columns';
import { stays } from '../stays/tables';
import { trips } from '../trips/tables';
import { users } from '../users/tables';

export const shareLinks = pgTable(
  'share_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Stored unhashed, because the owner can list a link and send it again. */
    token: text().notNull().unique(),
    targetType: text().$type<ShareLink['targetType']>().notNull(),
    targetId: text().notNull(),
    // These two repeat `targetId` as a foreign key, so that deleting the target deletes its links.
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    stayId: uuid().references(() => stays.id, { onDelete: 'cascade' }),
    /** The target's name when the link was created. */
    title: text().notNull(),
    revoked: boolean().notNull().default(false),
    ...creationTime,
  },
  (table) => [
    index('share_links_by_owner').on(table.ownerId),
    index('share_links_by_trip').on(table.tripId),
    index('share_links_by_stay').on(table.stayId),
  ],
);
