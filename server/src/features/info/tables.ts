import type { TripInfo } from '@daymark/core/trips/info';
import { json, pgTable, uuid } from 'drizzle-orm/pg-core';

import { trips } from '../trips/tables';

export const tripInfos = pgTable('trip_infos', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  contents: json().$type<TripInfo>().notNull(),
});
