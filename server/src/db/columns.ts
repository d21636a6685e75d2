import { customType, timestamp } from 'drizzle-orm/pg-core';

export const WITH_ZONE = { withTimezone: true } as const;

export const creationTime = { createdAt: timestamp(WITH_ZONE).notNull().defaultNow() };

/** A json column that escapes all but ASCII, which Node decodes and encodes several times faster. */
export const asciiJson = customType<{ data: unknown }>({
  dataType: () => 'json',
  toDriver: (value) =>
    JSON.stringify(value).replace(
      /[\u0080-\uffff]/g,
      (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    ),
});
