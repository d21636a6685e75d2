import type { Reply } from '@daymark/core/chat/message';

import type { DialogueMemory } from './dialogue/memory';
import type { ToolCall } from './dialogue/toolCall';
import type { Situation } from './situation';

/** A second opinion on a message that the built-in understanding is unsure of. */
export type LanguageModel = (
  situation: Situation,
  text: string,
  memory: DialogueMemory,
) => Promise<ToolCall[] | undefined>;

export type Turn = {
  reply: Reply;
  /** To be stored beside the trip, and passed in with the next message. */
  memory: DialogueMemory;
  /** A typed "yes", "no" or "undo that", for the caller to carry out on the latest proposal. */
  act?: 'apply' | 'discard' | 'undo';
  /** The country of the traveller's passport, when they have just said it. */
  passport?: string;
};

export type Assistant = {
  reply(situation: Situation, text: string, memory: DialogueMemory): Promise<Turn>;
};
