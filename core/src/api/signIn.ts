import { z } from 'zod';

import { emailSchema, providerSchema, signInCodeSchema } from '../accounts/signIn';
import { sessionSchema, tokenSchema } from '../accounts/user';
import { typedText } from '../text';
import { timeZoneSchema } from '../time/zones';
import { emptySchema, type Endpoints } from './endpoint';

/** A secret that only the app which began a sign-in holds. Its code is of no use without it. */
const ticket = tokenSchema;

/** Used only if the sign-in makes a new account. */
const homeTimeZone = timeZoneSchema.default('UTC');

const providerExchange = {
  method: 'POST',
  access: 'public',
  rate: 'sign-in',
  body: z.object({ ticket, code: tokenSchema, homeTimeZone }),
  reply: sessionSchema,
} as const;

export const signInEndpoints = {
  getSignInOptions: {
    summary: 'The ways to sign in that this server has, and its legal pages',
    method: 'GET',
    path: '/auth/options',
    access: 'public',
    reply: z.object({
      hasEmail: z.boolean(),
      providers: z.array(providerSchema),
      termsUrl: z.string(),
      privacyUrl: z.string(),
    }),
  },
  sendSignInEmail: {
    summary: 'E-mail a sign-in link and code. Give the ticket to send another',
    method: 'POST',
    path: '/auth/email-link',
    access: 'public',
    rate: 'sign-in',
    body: z.object({ email: emailSchema, ticket: ticket.optional() }),
    reply: z.object({ ticket }),
  },
  readSignInLink: {
    summary: 'Whose account a link opens. This does not spend it',
    method: 'POST',
    path: '/auth/email-link/read',
    access: 'public',
    rate: 'sign-in',
    body: z.object({ token: tokenSchema }),
    reply: z.object({ email: z.string() }),
  },
  signInWithLink: {
    summary: 'Spend an e-mailed link on a session',
    method: 'POST',
    path: '/auth/email-link/confirm',
    access: 'public',
    rate: 'sign-in',
    body: z.object({ token: tokenSchema, homeTimeZone }),
    reply: sessionSchema,
  },
  signInWithCode: {
    summary: 'Spend an e-mailed code on a session',
    method: 'POST',
    path: '/auth/email-code',
    access: 'public',
    rate: 'sign-in',
    body: z.object({ ticket, code: signInCodeSchema, homeTimeZone }),
    reply: sessionSchema,
  },
  visitProvider: {
    summary: "Begin signing in with Apple or Google, and get the address of the provider's page",
    method: 'POST',
    path: '/auth/visits',
    access: 'public',
    rate: 'sign-in',
    body: z.object({ provider: providerSchema, returnUrl: typedText(500) }),
    reply: z.object({ ticket, url: z.string() }),
  },
  signInWithApple: {
    ...providerExchange,
    summary: 'Spend the code from a visit to Apple on a session',
    path: '/auth/apple',
  },
  signInWithGoogle: {
    ...providerExchange,
    summary: 'Spend the code from a visit to Google on a session',
    path: '/auth/google',
  },
  migrateGuest: {
    summary: "Take over a guest's trip, and end that guest. Safe to repeat",
    method: 'POST',
    path: '/auth/migrate-guest',
    access: 'member',
    body: z.object({ guestRefreshToken: tokenSchema }),
    reply: z.object({ tripIds: z.array(z.uuid()) }),
  },
  signOut: {
    summary: "End this device's session",
    method: 'POST',
    path: '/auth/sign-out',
    access: 'public',
    body: z.object({ refreshToken: tokenSchema }),
    reply: emptySchema,
  },
} as const satisfies Endpoints;
