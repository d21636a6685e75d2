import { z } from 'zod';

import { chatMessageSchema } from '../chat/message';
import { bookedStaySchema } from '../hotels/checkout';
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
  trips: z.array(tripDetailSchema.extend({ messages: z.array(chatMessageSchema) })),
});

export type AccountExport = z.infer<typeof accountExportSchema>;
