import { z } from 'zod';

import { typedText } from '../text';

export const tokenSchema = typedText(500).min(1);

export const tierSchema = z.enum(['guest', 'free', 'premium']);

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  tier: tierSchema,
  trialEndsAt: z.string().nullable(),
  homeTimeZone: z.string(),
  /** The country that issued it, once the traveller has said. */
  passport: z.string().nullable().default(null),
  createdAt: z.string(),
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export type Tier = z.infer<typeof tierSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
