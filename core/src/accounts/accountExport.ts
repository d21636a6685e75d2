import { z } from 'zod';

import { chatMessageSchema } from '../chat/message';
import { bookedStaySchema } from '../hotels/checkout';
import { shareLinkSchema } from '../sharing/shareLink';
import { tripDetailSchema } from '../trips/trip';
import { quotaSchema } from './quota';
import { providerSchema } from './signIn';
import { subscriptionSchema } from './subscription';
import { userSchema } from './user';

export const accountExportSchema = z.object({
  exportedAt: z.string(),
  user: userSchema,
  quota: quotaSchema,
  signIns: z.array(z.object({ provider: providerSchema, subject: z.string() })),
  subscriptions: z.array(subscriptionSchema),
  bookedStays: z.array(bookedStaySchema),
  /** Without tokens, so that a copy of the export opens no link. */
  shareLinks: z.array(shareLinkSchema.omit({ token: true, url: true })),
  trips: z.array(tripDetailSchema.extend({ messages: z.array(chatMessageSchema) })),
});

export type AccountExport = z.infer<typeof accountExportSchema>;
