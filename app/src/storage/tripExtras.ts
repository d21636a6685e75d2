import { z } from 'zod';

import { type ChatHistory, chatHistorySchema } from '@/services/chat/history';
import { type Unsent, unsentSchema } from '@/services/chat/outbox';

import { openStore, type StoreFormat } from './store';

export const chatFormat: StoreFormat<ChatHistory> = { name: 'chats', schema: chatHistorySchema };

export const chatDraftFormat: StoreFormat<string> = { name: 'chat-drafts', schema: z.string() };

export const unsentFormat: StoreFormat<Unsent | null> = {
  name: 'unsent-messages',
  schema: unsentSchema.nullable(),
};

export const packedFormat: StoreFormat<string[]> = { name: 'packed', schema: z.array(z.string()) };

export const completedTasksFormat: StoreFormat<string[]> = {
  name: 'completed-tasks',
  schema: z.array(z.string()),
};

const FORMATS: StoreFormat<unknown>[] = [
  chatFormat,
  chatDraftFormat,
  unsentFormat,
  packedFormat,
  completedTasksFormat,
];

/** Removes what the device keeps beside a trip. */
export function forgetTripExtras(tripId: string): void {
  for (const format of FORMATS) openStore(format, 'device').remove(tripId);
}
