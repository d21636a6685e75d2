import { z } from 'zod';

import { supplierIdSchema } from '../hotels/hotel';

export const SHARED_PATH = '/shared';
export const MAX_ACTIVE_LINKS_PER_USER = 200;
export const LINK_UNAVAILABLE_MESSAGE = 'Link no longer available';

export const shareTargetSchema = z.discriminatedUnion(
  'targetType',
  [
    z.object({ targetType: z.enum(['trip', 'stay']), targetId: z.uuid().toLowerCase() }),
    z.object({ targetType: z.literal('hotel'), targetId: supplierIdSchema }),
  ],
  'Share a trip, a hotel or a stay',
);

export const shareLinkSchema = z.object({
  id: z.uuid(),
  targetType: z.enum(['trip', 'hotel', 'stay']),
  targetId: z.string(),
  /** The name of the trip or hotel. */
  title: z.string(),
  token: z.string(),
  url: z.string(),
  createdAt: z.string(),
  revoked: z.boolean(),
});

export type ShareTarget = z.infer<typeof shareTargetSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
