import type { DialogueMemory } from '@daymark/assistant/dialogue/memory';
import type { ChatMessage, Reply } from '@daymark/core/chat/message';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { creationTime, WITH_ZONE } from '../../db/columns';
import { trips } from '../trips/tables';
import type { Reversal } from './reversal';

/** A traveller's message has only its text. */
export type Content = Pick<Reply, 'text'> & Partial<Reply>;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    role: text().$type<ChatMessage['role']>().notNull(),
    content: json().$type<Content>().notNull(),
    /** On a reply: the key of the request that it answered. */
    key: uuid(),
    proposalState: text().$type<ChatMessage['proposalState']>().notNull().default('none'),
    isUndone: boolean().notNull().default(false),
    /** When its proposal was made or applied, until it is discarded. "Undo that" means the latest. */
    activeSince: timestamp(WITH_ZONE),
    reversal: json().$type<Reversal>(),
    ...creationTime,
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.tripId, table.position),
    uniqueIndex('messages_by_key').on(table.tripId, table.key),
    index('active_proposals')
      .on(table.tripId, table.activeSince)
      .where(isNotNull(table.activeSince)),
  ],
);

/** What the Assistant keeps of each trip's conversation, so that a reply never reads the history. */
export const dialogues = pgTable('dialogues', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  memory: json().$type<DialogueMemory>().notNull(),
});
