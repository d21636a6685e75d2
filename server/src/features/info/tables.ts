import type { TripInfo } from '@daymark/core/trips/info';
import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { asciiJson } from '../../db/columns';
import { trips } from '../trips/tables';

export const tripInfos = pgTable('trip_infos', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  contents: asciiJson().$type<TripInfo>().notNull(),
});
