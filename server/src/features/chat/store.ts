import {
  type DialogueMemory,
  dialogueMemorySchema,
  EMPTY_MEMORY,
} from '@daymark/assistant/dialogue/memory';
import type { ChatMessage, Reply } from '@daymark/core/chat/message';
import { and, desc, eq, getTableColumns, isNotNull, lt, lte, max } from 'drizzle-orm';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import { trips } from '../trips/tables';
import { dialogues, messages } from './tables';

export const MAX_MESSAGES_KEPT = 5000;

/** A proposal can be hundreds of kilobytes, so an insert does not read it back. */
const { content: _content, ...COLUMNS_WITHOUT_CONTENT } = getTableColumns(messages);

export type MessageRow = typeof messages.$inferSelect;

export type Exchange = { question: string; reply: Reply; memory: DialogueMemory; key?: string };

export function toMessage({
  content,
  key,
  activeSince,
  reversal,
  createdAt,
  ...row
}: MessageRow): ChatMessage {
  return { ...row, ...content, createdAt: createdAt.toISOString() };
}

/** The latest messages before a position, latest first. */
export function readMessages(
  db: Database,
  tripId: string,
  { before, limit }: { before?: number; limit: number },
): Promise<MessageRow[]> {
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.tripId, tripId), before ? lt(messages.position, before) : undefined))
    .orderBy(desc(messages.position))
    .limit(limit);
}

export async function findTripOfMessage(
  db: Database,
  messageId: string,
  ownerId: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ id: trips.id })
    .from(messages)
    .innerJoin(trips, eq(trips.id, messages.tripId))
    .where(and(eq(messages.id, messageId), eq(trips.ownerId, ownerId)));
  return row?.id;
}

export async function readMessage(db: Database, messageId: string): Promise<MessageRow> {
  return onlyRow(await db.select().from(messages).where(eq(messages.id, messageId)));
}

export async function findReplyTo(
  db: Database,
  tripId: string,
  key: string | undefined,
): Promise<ChatMessage | undefined> {
  if (!key) return undefined;
  const [row] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.tripId, tripId), eq(messages.key, key)));
  return row && toMessage(row);
}

/** The proposal that was last made or applied, of those that have not been discarded. */
export async function findActiveProposal(
  db: Database,
  tripId: string,
): Promise<MessageRow | undefined> {
  const [row] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.tripId, tripId), isNotNull(messages.activeSince)))
    .orderBy(desc(messages.activeSince))
    .limit(1);
  return row;
}

export async function updateMessage(
  tx: Transaction,
  messageId: string,
  changes: Partial<MessageRow>,
): Promise<MessageRow> {
  return onlyRow(
    await tx.update(messages).set(changes).where(eq(messages.id, messageId)).returning(),
  );
}

/** A memory that another version of the Assistant wrote may no longer fit, and is then forgotten. */
export async function readMemory(db: Database, tripId: string): Promise<DialogueMemory> {
  const [row] = await db.select().from(dialogues).where(eq(dialogues.tripId, tripId));
  return dialogueMemorySchema.safeParse(row?.memory).data ?? EMPTY_MEMORY;
}

/** Adds a question and its reply to the chat of a locked trip, and gives the reply. */
export async function saveExchange(
  tx: Transaction,
  tripId: string,
  { question, reply, memory, key }: Exchange,
): Promise<ChatMessage> {
  const isInTrip = eq(messages.tripId, tripId);
  const { last } = onlyRow(
    await tx
      .select({ last: max(messages.position) })
      .from(messages)
      .where(isInTrip),
  );
  const position = (last ?? 0) + 2;
  const proposed = reply.proposal && { proposalState: 'pending' as const, activeSince: new Date() };
  const rows = await tx
    .insert(messages)
    .values([
      { tripId, position, role: 'assistant', content: reply, key, ...proposed },
      { tripId, position: position - 1, role: 'user', content: { text: question } },
    ])
    .returning(COLUMNS_WITHOUT_CONTENT);
  await tx
    .insert(dialogues)
    .values({ tripId, memory })
    .onConflictDoUpdate({ target: dialogues.tripId, set: { memory } });
  if (position > MAX_MESSAGES_KEPT) {
    await tx
      .delete(messages)
      .where(and(isInTrip, lte(messages.position, position - MAX_MESSAGES_KEPT)));
  }
  return toMessage({ ...onlyRow(rows.filter(({ role }) => role === 'assistant')), content: reply });
}
