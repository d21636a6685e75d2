import { timestamp } from 'drizzle-orm/pg-core';

export const WITH_ZONE = { withTimezone: true } as const;

export const creationTime = { createdAt: timestamp(WITH_ZONE).notNull().defaultNow() };
