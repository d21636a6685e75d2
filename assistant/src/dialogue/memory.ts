import { z } from 'zod';

import { anchorSchema } from '../tools/arguments';
import { requestSchema } from '../understanding/request';

/** What a question of the Assistant's waits for. */
export const wantSchema = z.enum([
  'thing',
  'day',
  'time',
  'length',
  'phrase',
  'passport',
  'booking',
  'consent',
]);

/** All that the Assistant keeps of a conversation, so that the history is never read again. */
export const dialogueMemorySchema = z.object({
  /** What the last message asked for, which the next may correct or complete. */
  requests: z.array(requestSchema).default([]),
  asked: z
    .object({
      wants: wantSchema,
      /** Which of the requests the question is about, and which of its mentions the answer replaces. */
      request: z.int(),
      mention: z.int().optional(),
    })
    .optional(),
  /** What "it" and "them" mean. */
  focus: z.array(anchorSchema).default([]),
  /** What "that day" means. */
  date: z.iso.date().optional(),
  /** What "the second one" counts along. */
  listed: z.array(anchorSchema).default([]),
  /** The last reply proposed a change, so "yes" applies it. */
  hasProposed: z.boolean().default(false),
  /** The trip's revision then. Another one now means that the plan has changed since. */
  revision: z.int().optional(),
});

export type Want = z.infer<typeof wantSchema>;
export type DialogueMemory = z.infer<typeof dialogueMemorySchema>;

export const EMPTY_MEMORY: DialogueMemory = dialogueMemorySchema.parse({});
