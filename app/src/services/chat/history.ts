import { type ChatMessage, chatMessageSchema } from '@daymark/core/chat/message';
import { z } from 'zod';

/** An unbroken run of a trip's messages up to the latest known, oldest first. */
export const chatHistorySchema = z.object({
  messages: z.array(chatMessageSchema),
  hasEarlier: z.boolean(),
});

export type ChatHistory = z.infer<typeof chatHistorySchema>;

export const NO_HISTORY: ChatHistory = { messages: [], hasEarlier: false };

/** A proposal only ever moves along this list, so a late reply cannot turn it back. */
const STATES_IN_ORDER: ChatMessage['proposalState'][] = ['none', 'pending', 'applied', 'discarded'];

/** Where messages are missing in between, those before the gap go, and are fetched again on scrolling. */
export function mergeHistory(known: ChatHistory, page: ChatHistory): ChatHistory {
  if (page.messages.length === 0) return { ...known, hasEarlier: false };
  const progress = (message?: ChatMessage): number =>
    STATES_IN_ORDER.indexOf(message?.proposalState ?? 'none');
  const byPosition = new Map(known.messages.map((message) => [message.position, message]));
  for (const message of page.messages) {
    const held = byPosition.get(message.position);
    if (!held || progress(message) > progress(held)) byPosition.set(message.position, message);
  }
  const all = [...byPosition.values()].sort((one, other) => one.position - other.position);
  const messages = all.slice(all.findLastIndex(({ position }) => !byPosition.has(position - 1)));
  const first = messages[0]?.position;
  const isStart = (run: ChatHistory): boolean =>
    !run.hasEarlier && run.messages[0]?.position === first;
  return { messages, hasEarlier: first !== 1 && ![known, page].some(isStart) };
}

export function latestOf(history: ChatHistory, count: number): ChatHistory {
  return history.messages.length > count
    ? { messages: history.messages.slice(-count), hasEarlier: true }
    : history;
}
