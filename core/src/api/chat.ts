import { z } from 'zod';

import { answerSchema, chatMessageSchema, messageTextSchema } from '../chat/message';
import { instantSchema } from '../time/zones';
import { picksSchema } from '../trips/picks';
import { emptySchema, type Endpoints, idParamsSchema } from './endpoint';

export const MESSAGES_A_PAGE = 40;

const askingFields = {
  /** A request sent again under the same key gets its first reply, and does nothing twice. */
  key: z.uuid().optional(),
  clock: z.enum(['12h', '24h']).default('24h'),
  units: z.enum(['metric', 'imperial']).default('metric'),
};

export const chatEndpoints = {
  sendMessage: {
    summary: 'Say something to the Trip Assistant',
    method: 'POST',
    path: '/trips/:id/chat',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: z.object({ text: messageTextSchema, ...askingFields }),
    reply: answerSchema,
  },
  listMessages: {
    summary: "A trip's latest messages, or those before a position, oldest first",
    method: 'GET',
    path: '/trips/:id/chat',
    access: 'member',
    params: idParamsSchema,
    query: z.object({ before: z.coerce.number<number>().pipe(z.int32().min(1)).optional() }),
    reply: z.object({ messages: z.array(chatMessageSchema), hasEarlier: z.boolean() }),
  },
  proposePicks: {
    summary: 'Pick what to see: propose days that are planned around some sights',
    method: 'POST',
    path: '/trips/:id/picks',
    access: 'premium',
    rate: 'costly',
    params: idParamsSchema,
    body: picksSchema.extend(askingFields),
    reply: chatMessageSchema,
  },
  applyProposal: {
    summary: "Make a message's proposed change, or add its booking to the trip",
    method: 'POST',
    path: '/messages/:id/apply',
    access: 'member',
    rate: 'costly',
    params: idParamsSchema,
    body: z.object({
      /** For a booking: its real arrival, in place of the one proposed. */
      arriveAt: instantSchema.optional(),
      /** For a booking outside the trip's dates: lengthen the trip to take it in. */
      extendTrip: z.boolean().optional(),
    }),
    reply: chatMessageSchema,
  },
  discardProposal: {
    summary: "Turn down a message's proposal",
    method: 'POST',
    path: '/messages/:id/discard',
    access: 'member',
    params: idParamsSchema,
    body: emptySchema,
    reply: chatMessageSchema,
  },
  undoProposal: {
    summary: 'Take back an applied proposal, unless that would spoil a later change',
    method: 'POST',
    path: '/messages/:id/undo',
    access: 'member',
    params: idParamsSchema,
    body: emptySchema,
    reply: chatMessageSchema,
  },
} as const satisfies Endpoints;
