import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import { trips } from '../trips/tables';
import { users } from '../users/tables';

/** A job that has ended is kept, so that its request is still known if it is sent again. */
export const generationJobs = pgTable(
  'generation_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    /** With `period`, the quota that the plan was reserved from. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    period: text().notNull(),
    requestKey: uuid(),
    /** Rises with each claim, and so tells the job's present holder from an earlier one. */
    tries: integer().notNull().default(0),
    leasedUntil: timestamp(WITH_ZONE),
    ...creationTime,
    endedAt: timestamp(WITH_ZONE),
  },
  (table) => [
    uniqueIndex('generation_jobs_by_request').on(table.userId, table.requestKey),
    index('generation_jobs_by_trip').on(table.tripId),
    index('generation_jobs_waiting').on(table.createdAt).where(isNull(table.endedAt)),
  ],
);
