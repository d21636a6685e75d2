import { venueSchema } from '@daymark/core/places/venue';
import { planEditSchema } from '@daymark/core/plan/edits';
import { z } from 'zod';

const tripChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('edit'),
    tripId: z.uuid(),
    edits: z.array(planEditSchema),
    /** Guide entries for what the edits add, which the server's copy lacks until it has them. */
    venues: z.array(venueSchema),
  }),
  z.object({ kind: z.literal('delete'), tripId: z.uuid() }),
]);

export const queuedChangeSchema = z.object({
  /** The idempotency key. */
  key: z.uuid(),
  position: z.int(),
  madeAtMs: z.number(),
  change: tripChangeSchema,
});

export type TripChange = z.infer<typeof tripChangeSchema>;
export type QueuedChange = z.infer<typeof queuedChangeSchema>;
