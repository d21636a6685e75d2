import { z } from 'zod';

import { planEditSchema } from '../plan/edits';
import { planItemSchema } from '../plan/item';
import { itemRevisionSchema } from '../plan/revise';
import { tripDetailSchema } from '../trips/trip';
import { emptySchema, type Endpoints, idParamsSchema } from './endpoint';

const MAX_EDITS_A_REQUEST = 2000;

export const planEndpoints = {
  editPlan: {
    summary: 'Apply plan edits, which may have been made offline',
    method: 'POST',
    path: '/trips/:id/edits',
    access: 'guest',
    params: idParamsSchema,
    body: z.object({
      /** Edits sent again under the same key are not applied again. */
      key: z.uuid(),
      /** How long ago they were made. Unlike a timestamp, this is right on a phone whose clock is wrong. */
      ageMs: z.int().min(0).default(0),
      edits: z.array(planEditSchema).min(1).max(MAX_EDITS_A_REQUEST),
    }),
    reply: tripDetailSchema,
  },
  reviseItem: {
    summary: 'Change an item. A new `sortOrder` re-times its day',
    method: 'PATCH',
    path: '/items/:id',
    access: 'guest',
    params: idParamsSchema,
    body: itemRevisionSchema.extend({ sortOrder: planItemSchema.shape.sortOrder.optional() }),
    reply: planItemSchema,
  },
  deleteItem: {
    summary: 'Remove an item from the plan',
    method: 'DELETE',
    path: '/items/:id',
    access: 'guest',
    params: idParamsSchema,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
